import {useTranslation} from 'react-i18next';
import * as Yup from 'yup';
import {isEventBoothFee} from '../../domain/expense';
import {MAX_NOTE_LENGTH} from '../../domain/limits';
import {useFieldSchemas} from '../../hooks/useFieldSchemas';
import ScreenBody from '../common/ScreenBody';
import ScreenFooter from '../common/ScreenFooter';
import Form from '../forms/Form';
import SubmitButton from '../forms/SubmitButton';
import ExpenseFields from './ExpenseFields';

/** Props other than `onOpenBoothFee` go to Form. */
export default function ExpenseForm({onOpenBoothFee, ...props}) {
  const {t} = useTranslation('expenses');
  const fields = useFieldSchemas();
  const isBoothFee = isEventBoothFee(props.initialValues);
  const schema = Yup.object({
    // A booth fee may be set to 0, which deletes it.
    amount: fields.amount({isRequired: true, isPositive: !isBoothFee}),
    note: fields.text({maxLength: MAX_NOTE_LENGTH}),
  });

  return (
    <Form validationSchema={schema} {...props}>
      <ScreenBody>
        <ExpenseFields isLocked={isBoothFee} onOpenBoothFee={onOpenBoothFee} />
      </ScreenBody>
      <ScreenFooter>
        <SubmitButton label={t('form.save')} />
      </ScreenFooter>
    </Form>
  );
}
