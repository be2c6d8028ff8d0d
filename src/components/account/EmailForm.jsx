import {useTranslation} from 'react-i18next';
import * as Yup from 'yup';
import {MAX_EMAIL_LENGTH, normalizeEmail} from '../../domain/signIn';
import {useCodeLock} from '../../hooks/useCodeLock';
import Form from '../forms/Form';
import SubmitButton from '../forms/SubmitButton';
import TextField from '../forms/TextField';
import CodeLockNotice from './CodeLockNotice';

function createSchema(t) {
  return Yup.object({
    email: Yup.string()
      .trim()
      .required(t('emailRequired'))
      .max(MAX_EMAIL_LENGTH, t('outcomes.invalidEmail'))
      .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {
        message: t('outcomes.invalidEmail'),
        excludeEmptyString: true,
      }),
  });
}

/** Starts with the address whose code entry is locked, or else with `ownerEmail`. */
export default function EmailForm({ownerEmail, onSubmit}) {
  const {t} = useTranslation('account');
  const codeLock = useCodeLock();

  return (
    <Form
      initialValues={{email: codeLock?.email ?? ownerEmail ?? ''}}
      validationSchema={createSchema(t)}
      onSubmit={onSubmit}>
      {({values, submitForm}) => {
        const isLocked = codeLock?.email === normalizeEmail(values.email);
        return (
          <>
            <TextField
              name="email"
              label={t('email')}
              autoCapitalize="none"
              autoComplete="email"
              autoCorrect={false}
              inputMode="email"
              returnKeyType="send"
              onSubmitEditing={isLocked ? undefined : submitForm}
            />
            {isLocked && (
              <CodeLockNotice remainingSeconds={codeLock.remainingSeconds} />
            )}
            <SubmitButton label={t('sendCode')} disabled={isLocked} />
          </>
        );
      }}
    </Form>
  );
}
