import {scaleRounded} from './money';
import {needsRestock} from './product';

const HOUR_MS = 3_600_000;
const HOURS_PER_DAY = 24;
const MIN_SELLING_DURATION_MS = HOUR_MS / 2;

/** Null without sales. */
export function calculateAverageSale({revenueMinor, saleCount}) {
  return saleCount > 0 ? scaleRounded(revenueMinor, 1, saleCount) : null;
}

/** Null for less than 30 minutes of selling, which is too short to extrapolate. */
export function calculateProfitPerHour(profitMinor, sellingDurationMs) {
  return sellingDurationMs >= MIN_SELLING_DURATION_MS
    ? scaleRounded(profitMinor, HOUR_MS, sellingDurationMs)
    : null;
}

/**
 * The shortest run of consecutive clock hours that contains every row, with zeros for the hours
 * without sales. The run may pass midnight.
 *
 * @param {Array<{hour: number, saleCount: number, revenueMinor: number}>} rows Sorted by hour.
 */
export function fillHourlySales(rows) {
  if (rows.length === 0) {
    return [];
  }
  const runLengths = rows.map(
    ({hour}, index) =>
      ((rows.at(index - 1).hour - hour + HOURS_PER_DAY) % HOURS_PER_DAY) + 1,
  );
  const length = Math.min(...runLengths);
  const firstHour = rows[runLengths.indexOf(length)].hour;
  return Array.from({length}, (_, index) => {
    const hour = (firstHour + index) % HOURS_PER_DAY;
    const emptyRow = {hour, saleCount: 0, revenueMinor: 0};
    return rows.find(row => row.hour === hour) ?? emptyRow;
  });
}

/**
 * @param {{openingCashMinor: number|null, paidOutCashMinor: number|null,
 *   countedCashMinor: number|null}} cashFields
 * @returns {{expectedMinor: number, differenceMinor: number|null}} The difference is positive when
 *   the box is over, and null without a count.
 */
export function calculateCashCount(cashFields, cashSalesMinor) {
  const {openingCashMinor, paidOutCashMinor, countedCashMinor} = cashFields;
  const expectedMinor =
    (openingCashMinor ?? 0) + cashSalesMinor - (paidOutCashMinor ?? 0);
  return {
    expectedMinor,
    differenceMinor:
      countedCashMinor === null ? null : countedCashMinor - expectedMinor,
  };
}

/**
 * The products that need restocking, those that sold most at the event first.
 *
 * @param {Map<string, number>} quantitiesById Units sold at the event.
 */
export function buildRestockList(products, quantitiesById) {
  return products
    .filter(needsRestock)
    .map(product => ({product, soldCount: quantitiesById.get(product.id) ?? 0}))
    .sort((a, b) => b.soldCount - a.soldCount);
}
