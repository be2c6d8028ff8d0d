import {
  DEFAULT_LOW_STOCK_AT,
  MAX_CATEGORY_LENGTH,
  MAX_STOCK_COUNT,
} from '../limits';
import {sumBy} from '../money';
import {findForeignCurrency} from './fileCurrency';
import {checkRowCount, MAX_PRODUCT_COUNT} from './importLimits';
import {createNumberParser} from './numberCells';
import {createNameBuilder, shortenText} from './productName';
import {createRecordReader, linkVariantRecords} from './records';

/**
 * @typedef {object} MappingOptions
 * @property {import('./columns').Columns} columns
 * @property {string} currency
 * @property {'.'|','|null} [decimalSeparator] The user's choice. By default the file's numbers decide.
 *
 * @typedef {{rowNumber: number, product: object}} Candidate `product` is a draft for createProducts.
 * @typedef {{rowNumber: number, name: string, reason: string, field?: string, value?: string}} SkippedRow
 *   `reason` is a key of the `import.reasons` translations.
 */

const ROWS_PER_BATCH = 500;
const MAX_QUOTED_LENGTH = 40;
const YES = /^(y|yes|true|1)$/i;
const NO = /^(n|no|false|0)$/i;
const INACTIVE_STATUS = /^(n|no|false|0|draft|archived|inactive|disabled)$/i;
const NO_NUMBER = /^([-–—]+|n\/?a|no|none|null)$/i;
const NO_VARIANT = /^(regular|default title)$/i;
const TOTALS_LABEL =
  /^((grand |sub-? ?)?totals?|sum|summe|gesamt)\s?(:|\(.*\))?$/i;
const ICON_NAME = /^[a-z0-9-]{1,60}$/;

/** A row with a status, or a variant of another row, is a product whatever its label. */
function isTotalsRow({values, firstCell, isVariantRow}) {
  return (
    TOTALS_LABEL.test(values.name[0] ?? firstCell) &&
    values.status.length === 0 &&
    !isVariantRow
  );
}

function findSkipReason(record) {
  const {values, hasExtraCells, isVariantRow} = record;
  const [name] = values.name;
  const [price] = values.price;
  if (hasExtraCells) {
    return 'extraCells';
  }
  if (isTotalsRow(record)) {
    return 'totals';
  }
  if (!name) {
    return 'noName';
  }
  if (!price) {
    return isVariantRow && values.variant.length === 0 ? 'detail' : 'noPrice';
  }
  return price.toLowerCase() === 'variable' ? 'variablePrice' : null;
}

/** @returns {{numbers: Record<string, number[]>}|{problem: object}} */
function parseNumbers(values, parseNumber) {
  const filterNumbers = cells => cells.filter(cell => !NO_NUMBER.test(cell));
  const cellsByField = {
    price: values.price.slice(0, 1),
    cost: filterNumbers(values.cost).slice(0, 1),
    stock: filterNumbers(values.stock),
    lowStockAt: filterNumbers(values.lowStockAt).slice(0, 1),
  };
  const numbers = {};
  for (const [field, cells] of Object.entries(cellsByField)) {
    const results = cells.map(cell => parseNumber(field, cell));
    const index = results.findIndex(result => result.error);
    if (index >= 0) {
      const value = shortenText(cells[index], MAX_QUOTED_LENGTH);
      return {problem: {reason: results[index].error, field, value}};
    }
    numbers[field] = results.map(result => result.value);
  }
  const stock = sumBy(numbers.stock, quantity => quantity);
  return Math.abs(stock) > MAX_STOCK_COUNT
    ? {problem: {reason: 'tooLarge', field: 'stock', value: String(stock)}}
    : {numbers};
}

function getStock(quantities, [tracking], columns) {
  const stock = sumBy(quantities, quantity => quantity);
  // Shopify writes 0 for an item whose tracker is blank.
  const isUntracked = tracking
    ? NO.test(tracking)
    : columns.tracking.length > 0 && stock === 0;
  return quantities.length === 0 || isUntracked ? null : stock;
}

function isActive({status, archivedAtSource}) {
  const isInactiveEverywhere =
    status.length > 0 && status.every(text => INACTIVE_STATUS.test(text));
  return !isInactiveEverywhere && !YES.test(archivedAtSource[0]);
}

function getVariant(values) {
  const variant = values.variant.join(' / ');
  return NO_VARIANT.test(variant) ? '' : variant;
}

function buildProduct(name, values, numbers, columns) {
  const stock = getStock(numbers.stock, values.tracking, columns);
  const [category] = values.category;
  return {
    name,
    priceMinor: numbers.price[0],
    unitCostMinor: numbers.cost[0] ?? 0,
    stock,
    trackStock: stock !== null,
    lowStockAt: numbers.lowStockAt[0] ?? DEFAULT_LOW_STOCK_AT,
    category: category ? shortenText(category, MAX_CATEGORY_LENGTH) : null,
    active: isActive(values),
    archived: YES.test(values.archived[0]),
    iconName: values.iconName.find(text => ICON_NAME.test(text)) ?? null,
  };
}

async function mapInBatches(items, mapItem, onProgress) {
  const results = [];
  for (let start = 0; start < items.length; start += ROWS_PER_BATCH) {
    results.push(...items.slice(start, start + ROWS_PER_BATCH).map(mapItem));
    await onProgress(results.length / items.length);
  }
  return results;
}

/**
 * Turns each row into a product or a reason to skip it. Rejects with an ImportFileError if there
 * are too many products.
 *
 * @param {import('./table').Table} table
 * @param {MappingOptions} options
 * @param {(fraction: number) => Promise<void>|void} [onProgress] Awaited after each batch of rows.
 * @returns {Promise<{candidates: Candidate[], skippedRows: SkippedRow[], foreignCurrency: string|null}>}
 */
export async function mapProducts(table, options, onProgress = () => {}) {
  const {columns} = options;
  const pricedRows = table.rows.filter(({cells}) =>
    columns.price.some(index => cells[index]?.trim()),
  );
  // Refuses before the slow steps. One priced row may be a totals row.
  checkRowCount(pricedRows.length - 1, MAX_PRODUCT_COUNT);

  const records = await mapInBatches(
    table.rows,
    createRecordReader(table, columns),
    fraction => onProgress(fraction / 2),
  );
  linkVariantRecords(records);
  const parseNumber = createNumberParser(table, options);
  const buildName = createNameBuilder();

  function mapRecord(record) {
    const {rowNumber, values} = record;
    const [item] = values.name;
    const name = item ? buildName(item, getVariant(values)) : '';
    const reason = findSkipReason(record);
    const {problem, numbers} = reason
      ? {problem: {reason}}
      : parseNumbers(values, parseNumber);
    return problem
      ? {rowNumber, name, ...problem}
      : {rowNumber, product: buildProduct(name, values, numbers, columns)};
  }

  // A row without a price that only names its variants is neither a product nor skipped.
  const results = await mapInBatches(
    records.filter(
      ({hasVariantRows, values}) =>
        !hasVariantRows || values.price.length + values.variant.length > 0,
    ),
    mapRecord,
    fraction => onProgress((1 + fraction) / 2),
  );
  const candidates = results.filter(result => result.product);
  checkRowCount(candidates.length, MAX_PRODUCT_COUNT);
  return {
    candidates,
    skippedRows: results.filter(result => result.reason),
    foreignCurrency: findForeignCurrency(table, options),
  };
}
