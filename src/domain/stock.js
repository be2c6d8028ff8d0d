import {sumBy} from './money';

export function isCountable(product) {
  return product.trackStock && !product.archived;
}

/**
 * The units by which counts fall short of stock, and their cost. A surplus of one product does not
 * offset a shortage of another.
 *
 * @param {Array<{stock: number, countedQuantity: number, unitCostMinor: number}>} countedProducts
 * @returns {{unitCount: number, costMinor: number}}
 */
export function calculateShortage(countedProducts) {
  const getMissingCount = ({stock, countedQuantity}) =>
    Math.max(stock - countedQuantity, 0);
  return {
    unitCount: sumBy(countedProducts, getMissingCount),
    costMinor: sumBy(
      countedProducts,
      product => getMissingCount(product) * product.unitCostMinor,
    ),
  };
}

/**
 * A move's `reason`, or 'sale_delete' for the move that returned a deleted sale's stock.
 *
 * @returns {'sale'|'sale_edit'|'sale_delete'|'restock'|'adjust'}
 */
export function getMoveType({reason, delta, createdAt, saleDeletedAt}) {
  const isDeletion =
    saleDeletedAt !== null && createdAt >= saleDeletedAt && delta > 0;
  return isDeletion ? 'sale_delete' : reason;
}
