import {useMutation} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import {Trans, useTranslation} from 'react-i18next';
import CodeInput from '../components/account/CodeInput';
import CodeLockNotice from '../components/account/CodeLockNotice';
import Button from '../components/common/Button';
import Notice from '../components/common/Notice';
import Screen from '../components/common/Screen';
import ScreenBody from '../components/common/ScreenBody';
import Text from '../components/common/Text';
import {useSession} from '../context/SessionContext';
import {useSnackbar} from '../context/SnackbarContext';
import {CODE_LENGTH} from '../domain/signIn';
import {useCodeLock} from '../hooks/useCodeLock';
import {useShowError} from '../hooks/useErrorMessage';
import {useOutcomeMessage} from '../hooks/useOutcomeMessage';
import {useVerifyCode} from '../hooks/useVerifyCode';
import {Outcome} from '../services/account/Outcome';

export default function SignInCodeScreen({navigation, route}) {
  const {email} = route.params;
  const {t} = useTranslation('account');
  const {account} = useSession();
  const {showSnackbar, dismissSnackbar} = useSnackbar();
  const showError = useShowError();
  const getOutcomeMessage = useOutcomeMessage();
  const verifyCode = useVerifyCode(email);
  const codeLock = useCodeLock();
  const isLocked = codeLock?.email === email;
  const [code, setCode] = useState('');
  // `codeError` marks the digits; `requestError` is about the request, and the code may be right.
  const [{codeError, requestError}, setErrors] = useState({});
  // A code is spent by its first use, and each wrong one counts towards the lock.
  const isVerifyingRef = useRef(false);

  function handleVerified(result) {
    if (result === null) {
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } else if (result.outcome === Outcome.DONE) {
      dismissSnackbar();
    } else if (result.outcome === Outcome.CODE_LOCKED) {
      setCode('');
    } else if (result.outcome === Outcome.INVALID_CODE) {
      setErrors({codeError: getOutcomeMessage(result)});
    } else {
      setErrors({requestError: getOutcomeMessage(result)});
    }
  }

  function handleResent(result) {
    if (result.outcome === Outcome.DONE) {
      setCode('');
      showSnackbar({message: t('code.resent')});
    } else {
      setErrors({requestError: getOutcomeMessage(result)});
    }
  }

  const verification = useMutation({
    mutationFn: verifyCode,
    onSuccess: handleVerified,
    onError: showError,
    onSettled: () => {
      isVerifyingRef.current = false;
    },
  });
  const resend = useMutation({
    mutationFn: () => account.requestCode(email),
    onMutate: () => setErrors({}),
    onSuccess: handleResent,
    onError: showError,
  });

  function submitCode(submittedCode) {
    if (submittedCode.length < CODE_LENGTH) {
      setErrors({codeError: t('code.incomplete')});
    } else if (!isVerifyingRef.current) {
      isVerifyingRef.current = true;
      setErrors({});
      verification.mutate(submittedCode);
    }
  }

  function handleChange(nextCode) {
    if (isVerifyingRef.current || nextCode === code) {
      return;
    }
    setCode(nextCode);
    setErrors({});
    if (nextCode.length === CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  return (
    <Screen>
      <ScreenBody hasBottomInset>
        <Text role="heading" variant="headline">
          {t('code.title')}
        </Text>
        <Text color="textSecondary">
          <Trans
            t={t}
            i18nKey="code.message"
            components={{address: <Address email={email} />}}
          />
        </Text>
        <CodeInput
          code={code}
          error={codeError}
          isLocked={isLocked}
          onChange={handleChange}
          onSubmit={() => submitCode(code)}
        />
        {isLocked && (
          <CodeLockNotice remainingSeconds={codeLock.remainingSeconds} />
        )}
        {requestError && (
          <Notice
            tone="negative"
            icon="alert-circle-outline"
            message={requestError}
          />
        )}
        <Button
          label={t('code.submit')}
          disabled={isLocked}
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
        />
        <Button
          variant="text"
          isCompact
          label={t('code.resend')}
          disabled={isLocked || verification.isPending}
          isLoading={resend.isPending}
          onPress={() => resend.mutate()}
        />
      </ScreenBody>
    </Screen>
  );
}

// A prop, because Trans would parse an interpolated address as markup.
function Address({email}) {
  return <Text variant="bodyStrong">{email}</Text>;
}
