import {getFractionDigits} from '../currencies';
import {MAX_PRICE, MAX_STOCK_COUNT} from '../limits';
import {convertToMinor} from '../money';
import {
  convertToAsciiDigits,
  MAX_NUMBER_LENGTH,
  parseDecimal,
} from '../parseNumber';

const AMOUNT_FIELDS = ['price', 'cost'];
const NUMBER_FIELDS = [...AMOUNT_FIELDS, 'stock', 'lowStockAt'];
// "1.234" is a thousand in some countries and a fraction in others.
const AMBIGUOUS_NUMBER = /^\D*[1-9]\d{0,2}[.,]\d{3}\D*$/;
const NUMBER = /[.,]?\d(?:[\d\s.,'’]*\d)?/;
const NEGATIVE_NUMBER = /^[-−–](.+)$|^(.+)-$|^\((.+)\)$/;
const ZERO_PADDING = {'.': /\.0+$/, ',': /,0+$/};

/** The decimal separator that a cell proves, or null. */
function findDecimalSeparator(cell) {
  if (cell.length > MAX_NUMBER_LENGTH || AMBIGUOUS_NUMBER.test(cell)) {
    return null;
  }
  const separators = NUMBER.exec(cell)?.[0].match(/[.,]/g) ?? [];
  const separator = separators.at(-1) ?? null;
  const isGrouping = separators.indexOf(separator) < separators.length - 1;
  return isGrouping ? {'.': ',', ',': '.'}[separator] : separator;
}

function collectSeparators(rows, indexes) {
  const separators = rows.flatMap(({cells}) =>
    indexes.map(index =>
      findDecimalSeparator(convertToAsciiDigits(cells[index] ?? '')),
    ),
  );
  return [...new Set(separators)].filter(Boolean);
}

/** A field's own cells decide, then the other fields'. Null where none decides, or they disagree. */
function inferSeparators(rows, columns, defaultSeparator) {
  const byField = NUMBER_FIELDS.map(field =>
    collectSeparators(rows, columns[field]),
  );
  const inFile = [...new Set(byField.flat())];
  return Object.fromEntries(
    NUMBER_FIELDS.map((field, index) => {
      const separators = [byField[index], inFile, [defaultSeparator]].find(
        list => list.length > 0,
      );
      return [field, separators.length === 1 ? separators[0] : null];
    }),
  );
}

function parseNumber(text, fractionDigits, decimalSeparator, maximum) {
  if (!decimalSeparator && AMBIGUOUS_NUMBER.test(text)) {
    return {error: 'ambiguous'};
  }
  const result = parseDecimal(text, {fractionDigits, decimalSeparator});
  return result.value > maximum ? {error: 'tooLarge'} : result;
}

/**
 * Reads numbers by the conventions of the file, never those of the phone.
 *
 * @param {import('./table').Table} table
 * @param {import('./mapProducts').MappingOptions} options
 * @returns {(field: string, text: string) => {value: number}|{error: string}} Amounts are in minor
 *   units. The errors are those of parseDecimal, and 'notWhole'.
 */
export function createNumberParser(table, options) {
  const {columns, currency, decimalSeparator: chosenSeparator} = options;
  const fractionDigits = getFractionDigits(currency);
  // Three decimals are normal in a currency such as KWD, so there the delimiter decides.
  const delimiterSeparator = table.delimiter === ';' ? ',' : '.';
  const inferredSeparators = inferSeparators(
    table.rows,
    columns,
    fractionDigits === 3 ? delimiterSeparator : null,
  );

  function parseAmount(text, separator) {
    const maximum = convertToMinor(MAX_PRICE, currency);
    // Without minor units, three digits after a lone separator can only be thousands.
    return !separator && fractionDigits === 0
      ? parseNumber(text, 0, text.includes(',') ? '.' : ',', maximum)
      : parseNumber(text, fractionDigits, separator, maximum);
  }

  function parseQuantity(text, separator) {
    const unpadded = separator
      ? text.replace(ZERO_PADDING[separator], '')
      : text;
    const result = parseNumber(unpadded, 0, separator, MAX_STOCK_COUNT);
    return result.error === 'decimalPlaces' ? {error: 'notWhole'} : result;
  }

  function parseStock(text, separator) {
    const match = NEGATIVE_NUMBER.exec(text);
    const result = parseQuantity(
      match ? match.slice(1).join('') : text,
      separator,
    );
    return match && result.value ? {value: -result.value} : result;
  }

  const parsers = {
    price: parseAmount,
    cost: parseAmount,
    stock: parseStock,
    lowStockAt: parseQuantity,
  };
  return (field, text) =>
    parsers[field](
      convertToAsciiDigits(text),
      chosenSeparator ?? inferredSeparators[field],
    );
}
