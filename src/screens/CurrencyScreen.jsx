import {useTranslation} from 'react-i18next';
import EmptyState from '../components/common/EmptyState';
import QueryState from '../components/common/QueryState';
import Screen from '../components/common/Screen';
import ScreenBody from '../components/common/ScreenBody';
import CurrencyList from '../components/pricing/CurrencyList';
import {useConfirm} from '../context/ConfirmContext';
import {useFormatter} from '../context/FormatterContext';
import {useServices} from '../context/ServicesContext';
import {useSnackbar} from '../context/SnackbarContext';
import {createFormatter} from '../domain/formatter';
import {convertToMinor, rescaleAmount} from '../domain/money';
import {useChangeCurrency} from '../hooks/useChangeCurrency';
import {useShowError} from '../hooks/useErrorMessage';
import {useIsCurrencyLocked} from '../hooks/useUserSettings';
import {ROUTES} from '../navigation/routes';
import {Outcome} from '../services/account/Outcome';

// In major units. Its fraction shows the rounding in a currency without decimals.
const EXAMPLE_PRICE = 8.5;

export default function CurrencyScreen({navigation}) {
  const {t} = useTranslation('products', {keyPrefix: 'currency'});
  const {deviceLocale} = useServices();
  const {currency, formatAmount} = useFormatter();
  const confirm = useConfirm();
  const {showSnackbar} = useSnackbar();
  const showError = useShowError();
  const lockQuery = useIsCurrencyLocked();
  const changeCurrency = useChangeCurrency();

  function confirmChange(code) {
    const priceMinor = Math.round(convertToMinor(EXAMPLE_PRICE, currency));
    const nextFormatter = createFormatter({...deviceLocale, currency: code});
    return confirm({
      title: t('confirmTitle', {currency: code}),
      message: t('confirmMessage', {
        before: formatAmount(priceMinor),
        after: nextFormatter.formatAmount(
          rescaleAmount(priceMinor, currency, code),
        ),
      }),
      confirmLabel: t('confirm'),
    });
  }

  function handleOutcome({outcome}) {
    if (outcome === Outcome.DONE) {
      navigation.goBack();
    } else if (outcome === Outcome.SESSION_EXPIRED) {
      showSnackbar({
        message: t('sessionExpired'),
        isError: true,
        action: {
          label: t('signIn'),
          onPress: () => navigation.navigate(ROUTES.signIn),
        },
      });
    } else {
      showSnackbar({message: t('syncFailed'), isError: true});
    }
  }

  async function handleSelect(code) {
    if (code === currency) {
      navigation.goBack();
    } else if (await confirmChange(code)) {
      changeCurrency.mutate(code, {
        onSuccess: handleOutcome,
        onError: showError,
      });
    }
  }

  function renderContent(isLocked) {
    return isLocked ? (
      <EmptyState
        icon="lock-outline"
        title={t('lockedTitle', {currency})}
        message={t('lockedMessage')}
      />
    ) : (
      <CurrencyList
        selectedCode={currency}
        pendingCode={changeCurrency.isPending ? changeCurrency.variables : null}
        onSelect={handleSelect}
      />
    );
  }

  return (
    <Screen title={t('title')}>
      <ScreenBody isScrollable={false} hasBottomInset>
        <QueryState query={lockQuery}>{renderContent}</QueryState>
      </ScreenBody>
    </Screen>
  );
}
