export const DISCOUNT_KINDS = ['amount', 'percent', 'total'];

/**
 * A percentage follows later changes to the lines. A new total becomes a fixed amount, so that an
 * item added afterwards is charged for.
 *
 * @param {'amount'|'percent'|'total'} kind
 * @param {number} value Basis points for a percentage, and otherwise minor units.
 * @returns {import('./cart').Discount}
 */
export function createDiscount(kind, value, subtotalMinor) {
  if (kind === 'percent') {
    return {basisPoints: value};
  }
  return {amountMinor: kind === 'total' ? subtotalMinor - value : value};
}
