import {useTranslation} from 'react-i18next';
import ErrorState from '../common/ErrorState';

export default function StartupError({onRetry}) {
  const {t} = useTranslation('common', {keyPrefix: 'startupError'});
  return (
    <ErrorState title={t('title')} message={t('message')} onRetry={onRetry} />
  );
}
