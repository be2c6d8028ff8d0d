import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import {useShowError} from '../../hooks/useErrorMessage';
import {useSyncState} from '../../hooks/useSessionState';
import Dialog from '../common/Dialog';

/** Tells the vendor, once, that the phone took the account's currency. */
export default function AdoptedCurrencyDialog() {
  const {t} = useTranslation('account');
  const {sync} = useSession();
  const showError = useShowError();
  const currency = useSyncState(state => state.adoptedCurrency);

  if (!currency) {
    return null;
  }
  const handleDismiss = () => sync.dismissAdoptedCurrency().catch(showError);
  return (
    <Dialog
      title={t('adoptedCurrency.title', {currency})}
      message={t('adoptedCurrency.message', {currency})}
      actions={[{label: t('common:ok'), onPress: handleDismiss}]}
      onDismiss={handleDismiss}
    />
  );
}
