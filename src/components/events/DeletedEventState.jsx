import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import EmptyState from '../common/EmptyState';

export default function DeletedEventState() {
  const {t} = useTranslation('events', {keyPrefix: 'deleted'});
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="calendar-remove-outline"
      title={t('title')}
      message={t('message')}
      action={{
        label: t('action'),
        variant: 'tonal',
        onPress: () => navigation.goBack(),
      }}
    />
  );
}
