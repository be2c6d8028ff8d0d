import {countDaysBetween} from './dateRange';
import {addCalendarDays} from './dates';
import {isOnSale} from './product';

const DAYS_PER_WEEK = 7;

/**
 * The event's dates moved by whole weeks, to the first start that is after its last day and not
 * before `today`.
 *
 * @param {{date: string, endDate: string|null}} event
 */
export function getRepeatDates({date, endDate}, today) {
  const minimumDayCount = Math.max(
    countDaysBetween(date, today),
    countDaysBetween(date, endDate ?? date) + 1,
  );
  const dayCount = Math.ceil(minimumDayCount / DAYS_PER_WEEK) * DAYS_PER_WEEK;
  return {
    date: addCalendarDays(date, dayCount),
    endDate: endDate && addCalendarDays(endDate, dayCount),
  };
}

/**
 * The revenue whose gross profit covers `expensesMinor`, rounded up. Null if past sales give no
 * positive gross margin.
 *
 * @param {{revenueMinor: number, costMinor: number}} pastTotals
 */
export function calculateSalesNeeded(expensesMinor, {revenueMinor, costMinor}) {
  if (expensesMinor === 0) {
    return 0;
  }
  const grossProfit = BigInt(revenueMinor - costMinor);
  if (grossProfit <= 0n) {
    return null;
  }
  const dividend = BigInt(expensesMinor) * BigInt(revenueMinor);
  return Number((dividend + grossProfit - 1n) / grossProfit);
}

/**
 * What to bring, highest quantity first. A product that did not sell at an event counts as 0 there.
 *
 * @param {object[]} products With their `stock`.
 * @param {Array<Map<string, number>>} quantitiesPerEvent Units sold by product id, for each past event.
 * @returns {Array<{product: object, minimumSold: number, maximumSold: number, shortCount: number}>}
 *   Empty if there are no past events.
 */
export function buildPackList(products, quantitiesPerEvent) {
  if (quantitiesPerEvent.length === 0) {
    return [];
  }
  return products
    .filter(isOnSale)
    .map(product => {
      const quantities = quantitiesPerEvent.map(
        quantitiesById => quantitiesById.get(product.id) ?? 0,
      );
      const maximumSold = Math.max(...quantities);
      const availableCount = Math.max(product.stock, 0);
      return {
        product,
        minimumSold: Math.min(...quantities),
        maximumSold,
        shortCount: product.trackStock
          ? Math.max(maximumSold - availableCount, 0)
          : 0,
      };
    })
    .sort((a, b) => b.maximumSold - a.maximumSold);
}
