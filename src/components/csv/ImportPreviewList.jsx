import {useTranslation} from 'react-i18next';
import CardList from '../common/CardList';
import EmptyState from '../common/EmptyState';
import CandidateRow from './CandidateRow';
import SkippedRow from './SkippedRow';

const NO_ROWS = [];

function getRowKey(row) {
  return String(row.rowNumber);
}

function renderRow(row) {
  return row.product ? (
    <CandidateRow product={row.product} />
  ) : (
    <SkippedRow row={row} />
  );
}

function getEmptyState(tab, {skippedRows, problemCount}) {
  if (tab === 'skipped') {
    return {key: 'noneSkipped', icon: 'check', tone: 'positive'};
  }
  const hasExisting = skippedRows.some(row => row.reason === 'exists');
  return hasExisting && problemCount === 0
    ? {key: 'allExist', icon: 'check', tone: 'positive'}
    : {key: 'noneAdded', icon: 'table-question'};
}

/** The rows of the 'products' or 'skipped' tab under `header`, or `content` in their place. */
export default function ImportPreviewList({tab, preview, header, content}) {
  const {t} = useTranslation('csv', {keyPrefix: 'import.empty'});

  function renderEmptyState() {
    const {key, ...props} = getEmptyState(tab, preview);
    return (
      <EmptyState
        isInline
        title={t(`${key}.title`)}
        message={t(`${key}.message`)}
        {...props}
      />
    );
  }

  const rows = tab === 'skipped' ? preview?.skippedRows : preview?.candidates;
  return (
    <CardList
      items={content || !rows ? NO_ROWS : rows}
      getKey={getRowKey}
      renderRow={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={content || (preview ? renderEmptyState() : null)}
    />
  );
}
