import {cleanText} from '../text';
import {unescapeFormulas} from './formulaEscape';

/**
 * @typedef {object} ImportRecord The text of one row, by field.
 * @property {number} rowNumber
 * @property {Record<string, string[]>} values The cells of each field that are not blank.
 * @property {string|null} firstCell
 * @property {boolean} hasExtraCells True if an unquoted delimiter may have shifted the cells.
 * @property {boolean} [isVariantRow] True if the name comes from another row.
 * @property {boolean} [hasVariantRows]
 */

// Exports give these only on the first row of an item.
const INHERITED_FIELDS = [
  'name',
  'category',
  'status',
  'archivedAtSource',
  'tracking',
];

function cleanCell(cell) {
  const text = cleanText(cell?.replace(/\n+/g, ' '));
  return text && unescapeFormulas(text);
}

/**
 * @param {import('./table').Table} table
 * @param {import('./columns').Columns} columns
 * @returns {(row: import('./table').Row) => ImportRecord}
 */
export function createRecordReader({headers, rows}, columns) {
  const fields = Object.entries(columns);
  // Some programs end every data row with a delimiter.
  const hasTrailingDelimiter = rows.every(
    ({cells}) => cells.length > headers.length,
  );
  return ({rowNumber, cells}) => {
    const extraCells = cells.slice(headers.length);
    const values = {};
    for (const [field, indexes] of fields) {
      values[field] = indexes.map(i => cleanCell(cells[i])).filter(Boolean);
    }
    return {
      rowNumber,
      values,
      firstCell: cleanCell(cells[0]),
      hasExtraCells: hasTrailingDelimiter
        ? extraCells.some(cleanCell)
        : extraCells.length > 0,
    };
  };
}

/** Fills in, in place, each row without a name from its item: by handle, else the named row above. */
export function linkVariantRecords(records) {
  const hasName = record => record.values.name.length > 0;
  const itemsByHandle = new Map(
    records.filter(hasName).map(record => [record.values.handle[0], record]),
  );
  let previousItem = null;
  for (const record of records) {
    if (hasName(record)) {
      previousItem = record;
      continue;
    }
    const {values} = record;
    const item =
      values.handle.length > 0
        ? itemsByHandle.get(values.handle[0])
        : values.variant.length > 0 && previousItem;
    if (item) {
      item.hasVariantRows = true;
      record.isVariantRow = true;
      for (const field of INHERITED_FIELDS) {
        if (values[field].length === 0) {
          values[field] = item.values[field];
        }
      }
    }
  }
}
