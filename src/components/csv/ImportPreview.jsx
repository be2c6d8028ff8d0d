import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {detectColumns, hasRequiredColumns} from '../../domain/csv/columns';
import {useImportPreview} from '../../hooks/useProductImport';
import Button from '../common/Button';
import ErrorState from '../common/ErrorState';
import ScreenBody from '../common/ScreenBody';
import ScreenFooter from '../common/ScreenFooter';
import ColumnChoices from './ColumnChoices';
import ImportErrorState from './ImportErrorState';
import ImportPreviewHeader from './ImportPreviewHeader';
import ImportPreviewList from './ImportPreviewList';
import TaskProgress from './TaskProgress';

/** `importProgress` is null until `onImport(preview)` has started the import. */
export default function ImportPreview({
  file,
  importProgress,
  onPickFile,
  onImport,
}) {
  const {t} = useTranslation('csv', {keyPrefix: 'import'});
  const {formatInteger} = useFormatter();
  const [choices, setChoices] = useState(() => ({
    columns: detectColumns(file.table.headers),
    decimalSeparator: null,
  }));
  const needsColumns = !hasRequiredColumns(choices.columns);
  const [tab, setTab] = useState(needsColumns ? 'columns' : 'products');
  const query = useImportPreview(file, choices);
  const preview = needsColumns ? undefined : query.data;
  const count = preview?.candidates.length ?? 0;

  function renderContent() {
    if (tab === 'columns') {
      return (
        <ColumnChoices
          table={file.table}
          choices={choices}
          onChange={setChoices}
        />
      );
    }
    return (
      query.mappingError && (
        <ImportErrorState isInline error={query.mappingError} />
      )
    );
  }

  function renderAction() {
    if (importProgress !== null) {
      return <TaskProgress label={t('adding')} fraction={importProgress} />;
    }
    if (query.mappingError || preview?.candidates.length === 0) {
      return (
        <Button
          icon="folder-open-outline"
          label={t('chooseAnother')}
          onPress={onPickFile}
        />
      );
    }
    if (!query.data && !needsColumns) {
      return <TaskProgress label={t('checking')} fraction={query.progress} />;
    }
    return (
      <Button
        label={
          needsColumns
            ? t('addNone')
            : t('add', {count, formattedCount: formatInteger(count)})
        }
        disabled={needsColumns}
        onPress={() => onImport(preview)}
      />
    );
  }

  if (query.isError) {
    return <ErrorState onRetry={query.refetch} />;
  }
  return (
    <>
      <ScreenBody isScrollable={false}>
        <ImportPreviewList
          tab={tab}
          preview={preview}
          content={renderContent()}
          header={
            <ImportPreviewHeader
              fileName={file.name}
              preview={preview}
              needsColumns={needsColumns}
              tab={tab}
              onTabChange={setTab}
              onPickFile={onPickFile}
            />
          }
        />
      </ScreenBody>
      <ScreenFooter>{renderAction()}</ScreenFooter>
    </>
  );
}
