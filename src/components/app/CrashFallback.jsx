import {useTranslation} from 'react-i18next';
import ErrorState from '../common/ErrorState';

export default function CrashFallback({resetErrorBoundary}) {
  const {t} = useTranslation('common', {keyPrefix: 'crash'});
  return (
    <ErrorState
      title={t('title')}
      message={t('message')}
      retryLabel={t('action')}
      onRetry={resetErrorBoundary}
    />
  );
}
