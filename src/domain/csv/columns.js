import {foldText} from '../text';

/**
 * @typedef {Record<keyof typeof HEADER_ALIASES, number[]>} Columns The column indexes of each
 *   field. There are several for options, and for a value per location.
 */

// The first alias that a file has wins. "#" stands for a number, and a final "*" for a location.
// Case, accents, punctuation and anything in brackets are ignored.
const HEADER_ALIASES = {
  name: 'item name, product name, name, title, product title, product, item, items, products, description',
  variant:
    'variation name, variations, variation, variant name, variant, option # value, option value #, size',
  price:
    'price, variant price, selling price, retail price, unit price, sale price, sales price, sell price, price each, default price, regular price',
  cost: 'unit cost, default unit cost, cost per item, cost price, cost, cost each, cost per unit, cost to make, purchase cost, purchase price',
  stock:
    'stock, in stock, current quantity*, variant inventory qty, inventory quantity, quantity, qty, stock count, stock quantity, stock level, quantity in stock, on hand, inventory, count',
  category:
    'category, reporting category, categories, type, product type, product category',
  lowStockAt:
    'low stock at, low stock, low stock threshold, stock alert count*, reorder level, reorder point',
  status: 'status, active, available for sale',
  archivedAtSource: 'archived',
  archived: 'archived in awning',
  tracking:
    'track stock, track inventory, variant inventory tracker, inventory tracker',
  handle: 'handle, url handle',
  currency: 'currency, currency code',
  iconName: 'awning icon',
};

const MAX_HEADER_LENGTH = 120;
const IGNORED_HEADER_PARTS = /\(.*\)|\[.*\]|[\s!-"$-)+-/:-@[-`{-~€£¥]/g;

export const REQUIRED_FIELDS = ['name', 'price'];
/** The fields whose column the user can choose. */
export const SELECTABLE_FIELDS = [
  'name',
  'variant',
  'price',
  'cost',
  'stock',
  'category',
  'lowStockAt',
  'status',
];

function getHeaderKey(header) {
  return foldText(header.slice(0, MAX_HEADER_LENGTH))
    .replace(IGNORED_HEADER_PARTS, '')
    .replace(/\d+/g, '#');
}

const ALIAS_KEYS = Object.entries(HEADER_ALIASES).map(([field, aliases]) => [
  field,
  aliases.split(', ').map(getHeaderKey),
]);

function findIndexes(headerKeys, aliasKey) {
  const isMatch = aliasKey.endsWith('*')
    ? key => key.startsWith(aliasKey.slice(0, -1))
    : key => key.replace(/\*$/, '') === aliasKey;
  return headerKeys.flatMap((key, index) => (isMatch(key) ? [index] : []));
}

/** Beside a plain "Price", a "Price (old)" is something else rather than another location. */
function preferPlainHeaders(headers, indexes) {
  const plainIndexes = indexes.filter(index => !/[([]/.test(headers[index]));
  return plainIndexes.length > 0 ? plainIndexes : indexes;
}

/** @returns {Columns} */
export function detectColumns(headers) {
  const headerKeys = headers.map(getHeaderKey);
  return Object.fromEntries(
    ALIAS_KEYS.map(([field, aliasKeys]) => [
      field,
      aliasKeys
        .map(aliasKey => {
          const indexes = findIndexes(headerKeys, aliasKey);
          return aliasKey.endsWith('*')
            ? indexes
            : preferPlainHeaders(headers, indexes);
        })
        .find(indexes => indexes.length > 0) ?? [],
    ]),
  );
}

export function hasRequiredColumns(columns) {
  return REQUIRED_FIELDS.every(field => columns[field].length > 0);
}

/**
 * What the user can choose for a field: each set of columns that belong together, such as
 * "Lager [Nord]" and "Lager [Süd]", and then each single column.
 *
 * @returns {number[][]}
 */
export function listColumnChoices(headers, field) {
  const headerKeys = headers.map(getHeaderKey);
  const groups = [
    detectColumns(headers)[field],
    ...[...new Set(headerKeys.filter(Boolean))].map(key =>
      findIndexes(headerKeys, key),
    ),
  ].filter(indexes => indexes.length > 1);
  const distinctGroups = new Map(groups.map(group => [group.join(), group]));
  return [...distinctGroups.values(), ...headers.map((_, index) => [index])];
}
