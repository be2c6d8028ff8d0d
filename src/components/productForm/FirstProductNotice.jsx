import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {useCatalogSummary} from '../../hooks/useProducts';
import {useIsCurrencyLocked} from '../../hooks/useUserSettings';
import {ROUTES} from '../../navigation/routes';
import Notice from '../common/Notice';

/** Shows the currency, which is only a guess from the phone's region, until there is a product. */
export default function FirstProductNotice() {
  const {t} = useTranslation('products', {keyPrefix: 'form'});
  const navigation = useNavigation();
  const {currency} = useFormatter();
  const {data: summary} = useCatalogSummary();
  const {data: isLocked} = useIsCurrencyLocked();
  if (summary?.hasProducts !== false || isLocked !== false) {
    return null;
  }
  return (
    <Notice
      icon="cash-multiple"
      message={t('currency', {currency})}
      action={{
        label: t('changeCurrency'),
        'aria-label': t('changeCurrencyLabel'),
        onPress: () => navigation.navigate(ROUTES.currency),
      }}
    />
  );
}
