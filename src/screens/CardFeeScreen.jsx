import {useTranslation} from 'react-i18next';
import QueryState from '../components/common/QueryState';
import Screen from '../components/common/Screen';
import CardFeeForm from '../components/pricing/CardFeeForm';
import {useSetCardFee, useUserSettings} from '../hooks/useUserSettings';

export default function CardFeeScreen({navigation}) {
  const {t} = useTranslation('products', {keyPrefix: 'cardFee'});
  const query = useUserSettings();
  const setCardFee = useSetCardFee();

  return (
    <Screen title={t('title')}>
      <QueryState hasForm query={query}>
        {settings => (
          <CardFeeForm
            settings={settings}
            onSubmit={changes => setCardFee.mutateAsync(changes)}
            onSaved={() => navigation.goBack()}
          />
        )}
      </QueryState>
    </Screen>
  );
}
