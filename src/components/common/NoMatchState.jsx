import {useTranslation} from 'react-i18next';
import EmptyState from './EmptyState';

export default function NoMatchState({searchText, ...props}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      isInline
      icon="magnify"
      title={t('noMatch.title', {searchText: searchText.trim()})}
      message={t('noMatch.message')}
      {...props}
    />
  );
}
