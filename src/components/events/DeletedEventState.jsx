import {useTranslation} from 'react-i18next';
import EmptyState from '../common/EmptyState';

export default function DeletedEventState() {
  const {t} = useTranslation('events', {keyPrefix: 'deleted'});
  return (
    <EmptyState
      icon="calendar-remove-outline"
      title={t('title')}
      message={t('message')}
    />
  );
}
