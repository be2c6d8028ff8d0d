import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import EmailForm from '../components/account/EmailForm';
import SignInHero from '../components/account/SignInHero';
import Button from '../components/common/Button';
import Screen from '../components/common/Screen';
import ScreenBody from '../components/common/ScreenBody';
import Text from '../components/common/Text';
import {useSession} from '../context/SessionContext';
import {normalizeEmail} from '../domain/signIn';
import {useShowError} from '../hooks/useErrorMessage';
import {useOutcomeMessage} from '../hooks/useOutcomeMessage';
import {ROUTES} from '../navigation/routes';
import {Outcome} from '../services/account/Outcome';

function Hint({children}) {
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {children}
    </Text>
  );
}

/** The key of the screen's strings in the `account` translations. */
function getVariant({ownerEmail, hasPassedWelcome}) {
  if (ownerEmail) {
    return 'expired';
  }
  return hasPassedWelcome ? 'firstSignIn' : 'welcome';
}

export default function SignInScreen({navigation}) {
  const {t} = useTranslation('account');
  const {account} = useSession();
  const showError = useShowError();
  const getOutcomeMessage = useOutcomeMessage();
  // Read once, so that the wording stays the same while the screen slides away.
  const [{email: ownerEmail, hasPassedWelcome}] = useState(account.getState);
  const variant = getVariant({ownerEmail, hasPassedWelcome});

  async function handleSubmit(values, {setFieldError, setStatus}) {
    const email = normalizeEmail(values.email);
    const result = await account.requestCode(email);
    if (result.outcome === Outcome.INVALID_EMAIL) {
      setFieldError('email', getOutcomeMessage(result));
    } else if (result.outcome !== Outcome.DONE) {
      setStatus({errorMessage: getOutcomeMessage(result)});
    } else if (navigation.isFocused()) {
      navigation.navigate(ROUTES.signInCode, {email});
    }
  }

  function handleDismiss() {
    if (hasPassedWelcome) {
      navigation.goBack();
    } else {
      account.skipWelcome().catch(showError);
    }
  }

  return (
    <Screen type={hasPassedWelcome ? 'close' : 'tab'}>
      <ScreenBody hasBottomInset>
        <SignInHero
          title={t(`${variant}.title`)}
          message={t(`${variant}.message`)}
        />
        <EmailForm ownerEmail={ownerEmail} onSubmit={handleSubmit} />
        {variant === 'welcome' && <Hint>{t('signInHint')}</Hint>}
        {variant === 'firstSignIn' && <Hint>{t('newAccountHint')}</Hint>}
        <View style={styles.footer}>
          <Button
            variant="outline"
            label={t(`${variant}.dismiss`)}
            onPress={handleDismiss}
          />
          <Hint>{t(`${variant}.hint`)}</Hint>
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {marginTop: 'auto', paddingTop: 8, gap: 12},
});
