import {useTranslation} from 'react-i18next';
import EmptyState from './EmptyState';

export default function ErrorState({onRetry, retryLabel, ...props}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="negative"
      title={t('loadError.title')}
      message={t('loadError.message')}
      action={{label: retryLabel ?? t('retry'), onPress: () => onRetry()}}
      {...props}
    />
  );
}
