import {MAX_AMOUNT, MAX_LINE_QUANTITY, MAX_SALE_LINES} from './limits';
import {convertToMinor, scaleRounded, sumBy} from './money';
import {RuleError} from './RuleError';

/**
 * @typedef {object} SaleLine
 * @property {string|null} productId Null for a custom amount.
 * @property {string|null} [description] For a custom amount.
 * @property {number} qty
 * @property {number} unitPriceMinor
 * @property {number} unitCostMinor
 *
 * @typedef {object} SaleDraft
 * @property {SaleLine[]} lines
 * @property {'cash'|'card'|'mixed'} method
 * @property {number} [discountMinor]
 * @property {number} [cashMinor] The cash part of a mixed payment.
 */

export const PAYMENT_METHODS = ['cash', 'card', 'mixed'];
export const BASIS_POINTS_PER_UNIT = 10_000;

export function calculateSubtotal(lines) {
  return sumBy(lines, line => line.qty * line.unitPriceMinor);
}

export function calculateCost(lines) {
  return sumBy(lines, line => line.qty * line.unitCostMinor);
}

export function countItems(lines) {
  return sumBy(lines, line => line.qty);
}

/** @returns {Map<string, number>} Units by product id, without custom amounts. */
export function sumQuantitiesByProduct(lines) {
  const quantities = new Map();
  for (const {productId, qty} of lines) {
    if (productId) {
      quantities.set(productId, (quantities.get(productId) ?? 0) + qty);
    }
  }
  return quantities;
}

export function calculateCardFee(
  cardMinor,
  {cardFeeBasisPoints, cardFeeFixedMinor},
) {
  return cardMinor === 0
    ? 0
    : scaleRounded(cardMinor, cardFeeBasisPoints, BASIS_POINTS_PER_UNIT) +
        cardFeeFixedMinor;
}

/** Throws a RuleError if the number of lines or a quantity is out of range. */
export function validateLines(lines) {
  if (lines.length < 1 || lines.length > MAX_SALE_LINES) {
    throw new RuleError(
      'lineCount',
      `lines.length is ${lines.length}; expected 1 to ${MAX_SALE_LINES}`,
    );
  }
  for (const {qty} of lines) {
    if (qty < 1 || qty > MAX_LINE_QUANTITY) {
      throw new RuleError(
        'lineQuantity',
        `qty is ${qty}; expected 1 to ${MAX_LINE_QUANTITY}`,
      );
    }
  }
}

function validateSubtotal(subtotalMinor, currency) {
  if (subtotalMinor > convertToMinor(MAX_AMOUNT, currency)) {
    throw new RuleError(
      'saleTooLarge',
      `subtotalMinor ${subtotalMinor} exceeds ${MAX_AMOUNT} ${currency}`,
    );
  }
}

/**
 * The stored amounts of a sale. Throws a RuleError if the draft is not a valid sale.
 *
 * @param {SaleDraft} draft
 * @param {string} currency
 */
export function calculatePayment(draft, currency) {
  const {lines, method, discountMinor = 0} = draft;
  const subtotalMinor = calculateSubtotal(lines);
  validateLines(lines);
  validateSubtotal(subtotalMinor, currency);

  const totalMinor = subtotalMinor - discountMinor;
  if (discountMinor < 0 || totalMinor < 0) {
    throw new RuleError(
      'discountRange',
      `discountMinor ${discountMinor} is outside 0 to the subtotal`,
    );
  }
  const cashMinor = {cash: totalMinor, card: 0, mixed: draft.cashMinor}[method];
  if (method === 'mixed' && !(cashMinor > 0 && cashMinor < totalMinor)) {
    throw new RuleError(
      'cashPartRange',
      `cashMinor ${cashMinor} must be above 0 and below totalMinor ${totalMinor}`,
    );
  }
  const cardMinor = totalMinor - cashMinor;
  return {method, discountMinor, totalMinor, cashMinor, cardMinor};
}
