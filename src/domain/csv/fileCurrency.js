import {CURRENCIES, isCurrencyCode} from '../currencies';

// The names of the currencies that are written with each sign.
const SIGN_CURRENCY_NAMES = {
  $: /dollar|peso|real|cordoba|pa’anga|pataca|escudo|tala/i,
  '€': /euro/i,
  '£': /pound/i,
  '¥': /yen|yuan/i,
  '₹': /indian rupee/i,
  '₩': /won/i,
  '₱': /philippine/i,
  '₺': /lira/i,
  '₪': /sheqel/i,
  '฿': /baht/i,
};
const CURRENCY_MARK = new RegExp(
  `[${Object.keys(SIGN_CURRENCY_NAMES).join('')}]|\\b[A-Z]{3}\\b`,
  'g',
);

/**
 * A currency code or sign of the file that does not fit `currency`, or null.
 *
 * @param {import('./table').Table} table
 * @param {import('./mapProducts').MappingOptions} options
 */
export function findForeignCurrency({headers, rows}, {columns, currency}) {
  const {name} = CURRENCIES.find(({code}) => code === currency);
  const isForeign = mark =>
    mark in SIGN_CURRENCY_NAMES
      ? !SIGN_CURRENCY_NAMES[mark].test(name)
      : isCurrencyCode(mark) && mark !== currency;

  for (const index of [...columns.currency, ...columns.price]) {
    const cells = rows.map(row => row.cells[index]?.toUpperCase() ?? '');
    const marks = [headers[index], ...cells].join(' ').match(CURRENCY_MARK);
    const foreignMark = marks?.find(isForeign);
    if (foreignMark) {
      return foreignMark;
    }
  }
  return null;
}
