import {scaleRounded} from './money';
import {
  BASIS_POINTS_PER_UNIT,
  calculateSubtotal,
  sumQuantitiesByProduct,
  validateLines,
} from './sale';

/**
 * @typedef {import('./sale').SaleLine & {key: string, name?: string, iconName?: string,
 *   photoId?: string, isPriceEdited?: boolean}} CartLine `key` is the product id, or a unique id.
 *
 * @typedef {{amountMinor: number} | {basisPoints: number} | null} Discount
 *
 * @typedef {object} Cart
 * @property {CartLine[]} lines
 * @property {Discount} discount
 * @property {'cash'|'card'|'mixed'} method As last chosen on the Payment screen.
 * @property {string} cashPart As last typed on the Payment screen.
 */

/** @type {Cart} */
export const EMPTY_CART = {
  lines: [],
  discount: null,
  method: 'cash',
  cashPart: '',
};

/** @returns {CartLine} */
export function createProductLine(product, qty = 1) {
  return {
    key: product.id,
    productId: product.id,
    name: product.name,
    iconName: product.iconName,
    photoId: product.photoId,
    qty,
    unitPriceMinor: product.priceMinor,
    unitCostMinor: product.unitCostMinor,
  };
}

export function getLineQuantity(lines, key) {
  return lines.find(line => line.key === key)?.qty ?? 0;
}

export function updateLine(lines, key, changes) {
  return lines.map(line => (line.key === key ? {...line, ...changes} : line));
}

/** Sets the quantity of the line with this key, appending it if it is new. 0 removes it. */
export function setLineQuantity(lines, line, qty) {
  if (qty === 0) {
    return lines.filter(({key}) => key !== line.key);
  }
  return getLineQuantity(lines, line.key) > 0
    ? updateLine(lines, line.key, {qty})
    : [...lines, {...line, qty}];
}

function mergeLine(lines, line) {
  return setLineQuantity(
    lines,
    line,
    getLineQuantity(lines, line.key) + line.qty,
  );
}

/** Adds a line's quantity to the line with its key, or appends it. Throws past a sale's limits. */
export function addLine(lines, line) {
  const nextLines = mergeLine(lines, line);
  validateLines(nextLines);
  return nextLines;
}

/** Puts an earlier cart back, together with whatever has been added since. */
export function mergeCarts(earlierCart, laterCart) {
  return {
    ...earlierCart,
    lines: laterCart.lines.reduce(mergeLine, earlierCart.lines),
  };
}

/**
 * Gives each line its product's current name, cost and price, but keeps a price that the vendor typed.
 *
 * @param {Map<string, object>} productsById
 */
export function refreshLines(lines, productsById) {
  return lines.map(line => {
    const product = productsById.get(line.productId);
    if (!product) {
      return line;
    }
    const {unitPriceMinor, isPriceEdited} = line;
    return {
      ...createProductLine(product, line.qty),
      ...(isPriceEdited && {unitPriceMinor, isPriceEdited}),
    };
  });
}

/** `totalMinor` is negative if the discount exceeds the subtotal. */
export function calculateCartTotals({lines, discount}) {
  const subtotalMinor = calculateSubtotal(lines);
  const discountMinor =
    discount?.amountMinor ??
    scaleRounded(
      subtotalMinor,
      discount?.basisPoints ?? 0,
      BASIS_POINTS_PER_UNIT,
    );
  return {
    subtotalMinor,
    discountMinor,
    totalMinor: subtotalMinor - discountMinor,
  };
}

/** @returns {import('./sale').SaleDraft} */
export function buildSaleDraft(cart, method, cashMinor) {
  return {
    lines: cart.lines,
    discountMinor: calculateCartTotals(cart).discountMinor,
    method,
    cashMinor,
  };
}

/**
 * The tracked products of which the lines take more than is in stock.
 *
 * @param {import('./sale').SaleLine[]} [savedLines] When editing, the lines that stock already reflects.
 * @returns {Array<{id: string, name: string, availableQuantity: number}>}
 */
export function findStockShortages(lines, productsById, savedLines = []) {
  const savedQuantities = sumQuantitiesByProduct(savedLines);
  return [...sumQuantitiesByProduct(lines)].flatMap(([id, quantity]) => {
    const product = productsById.get(id);
    if (!product?.trackStock) {
      return [];
    }
    const availableQuantity =
      Math.max(product.stock, 0) + (savedQuantities.get(id) ?? 0);
    return quantity > availableQuantity
      ? [{id, name: product.name, availableQuantity}]
      : [];
  });
}
