import Papa from 'papaparse';
import {getFractionDigits} from '../currencies';
import {formatDecimal} from '../money';
import {escapeFormulas} from './formulaEscape';

const NEWLINE = '\r\n';

/**
 * @typedef {[header: string, type: 'text'|'integer'|'amount'|'tenths'|'flag'|'currency',
 *   getValue?: (row: object) => unknown]} ExportColumn A null value gives a blank cell.
 */

/**
 * Spreadsheets that use a decimal comma expect semicolons between columns.
 *
 * @param {{currency: string, decimalSeparator: '.'|','}} options
 */
export function createCsvFormatter({currency, decimalSeparator}) {
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  const fractionDigits = getFractionDigits(currency);
  const cellFormatters = {
    text: escapeFormulas,
    integer: String,
    amount: value => formatDecimal(value, fractionDigits, decimalSeparator),
    tenths: value => formatDecimal(value, 1, decimalSeparator),
    flag: value => (value ? 'Yes' : 'No'),
  };

  function formatCell([, type, getValue], row) {
    if (type === 'currency') {
      return currency;
    }
    const value = getValue(row) ?? null;
    return value === null ? '' : cellFormatters[type](value);
  }

  function formatLines(cellRows) {
    return cellRows.length === 0
      ? ''
      : Papa.unparse(cellRows, {delimiter, newline: NEWLINE}) + NEWLINE;
  }

  return {
    /** @param {ExportColumn[]} columns */
    formatHeader: columns => formatLines([columns.map(([header]) => header)]),
    /** @param {ExportColumn[]} columns */
    formatRows: (columns, rows) =>
      formatLines(
        rows.map(row => columns.map(column => formatCell(column, row))),
      ),
  };
}
