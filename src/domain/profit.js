import {scaleRounded} from './money';

/** Profit ÷ revenue in tenths of a percent, or null without revenue. */
export function calculateMargin(profitMinor, revenueMinor) {
  return revenueMinor === 0
    ? null
    : scaleRounded(profitMinor, 1000, revenueMinor);
}

/**
 * The only definition of profit. `expensesMinor` in the result includes card fees.
 *
 * @param {{revenueMinor: number, costMinor: number, cardFeeMinor?: number,
 *   recordedExpensesMinor?: number}} sums
 * @returns {{expensesMinor: number, profitMinor: number, marginTenths: number|null}}
 */
export function calculateProfit({
  revenueMinor,
  costMinor,
  cardFeeMinor = 0,
  recordedExpensesMinor = 0,
}) {
  const expensesMinor = recordedExpensesMinor + cardFeeMinor;
  const profitMinor = revenueMinor - costMinor - expensesMinor;
  return {
    expensesMinor,
    profitMinor,
    marginTenths: calculateMargin(profitMinor, revenueMinor),
  };
}
