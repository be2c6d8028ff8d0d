import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import EmptyState from '../common/EmptyState';

export default function MissingSaleState() {
  const {t} = useTranslation('selling');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="receipt-text-remove-outline"
      title={t('missing.title')}
      message={t('missing.message')}
      action={{
        label: t('missing.action'),
        variant: 'tonal',
        onPress: () => navigation.goBack(),
      }}
    />
  );
}
