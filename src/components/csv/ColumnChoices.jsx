import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  listColumnChoices,
  REQUIRED_FIELDS,
  SELECTABLE_FIELDS,
} from '../../domain/csv/columns';
import Badge from '../common/Badge';
import RowCard from '../common/RowCard';
import ChoiceRow from './ChoiceRow';

const SAMPLE_ROW_COUNT = 20;
const DECIMAL_SEPARATORS = {automatic: null, point: '.', comma: ','};

function findSample(rows, index) {
  return rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({cells}) => cells[index]?.trim())
    .find(Boolean);
}

function ColumnRow({table, field, indexes, onSelect}) {
  const {t} = useTranslation('csv', {keyPrefix: 'import'});
  const {headers, rows} = table;
  const choices = useMemo(
    () => [[], ...listColumnChoices(headers, field)],
    [headers, field],
  );
  const getHeader = index =>
    headers[index] || t('unnamedColumn', {number: index + 1});
  const isMissing = indexes.length === 0 && REQUIRED_FIELDS.includes(field);

  return (
    <ChoiceRow
      title={t(`fields.${field}`)}
      options={choices.map(choice => ({
        value: choice.join(),
        label: choice.map(getHeader).join(' + ') || t('noColumn'),
        subtitle: findSample(rows, choice[0]),
      }))}
      value={indexes.join()}
      right={isMissing && <Badge label={t('required')} tone="negative" />}
      onSelect={key => onSelect(choices.find(choice => choice.join() === key))}
    />
  );
}

/** Lets the user choose each field's column, and the file's decimal separator. */
export default function ColumnChoices({table, choices, onChange}) {
  const {t} = useTranslation('csv', {keyPrefix: 'import.decimalMark'});
  const {columns, decimalSeparator} = choices;
  return (
    <RowCard>
      {SELECTABLE_FIELDS.map(field => (
        <ColumnRow
          key={field}
          table={table}
          field={field}
          indexes={columns[field]}
          onSelect={indexes =>
            onChange({...choices, columns: {...columns, [field]: indexes}})
          }
        />
      ))}
      <ChoiceRow
        title={t('title')}
        options={Object.entries(DECIMAL_SEPARATORS).map(([key, value]) => ({
          value,
          label: t(key),
        }))}
        value={decimalSeparator}
        onSelect={value => onChange({...choices, decimalSeparator: value})}
      />
    </RowCard>
  );
}
