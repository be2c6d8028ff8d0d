import {useTranslation} from 'react-i18next';
import {ImportFileError} from '../../domain/csv/ImportFileError';
import EmptyState from '../common/EmptyState';

/** Says why a file cannot be imported, and how to save one that can. */
export default function ImportErrorState({error, isInline}) {
  const {t} = useTranslation('csv', {keyPrefix: 'import.fileErrors'});
  const code = error instanceof ImportFileError ? error.code : 'unreadable';
  return (
    <EmptyState
      isInline={isInline}
      icon="file-alert-outline"
      tone="negative"
      title={t(`${code}.title`, {rowNumber: error.rowNumber})}
      message={t(`${code}.message`)}
    />
  );
}
