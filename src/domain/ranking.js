/** A copy of `items` from the highest value to the lowest. Ties keep their order. */
export function rankBy(items, getValue) {
  return [...items].sort((a, b) => getValue(b) - getValue(a));
}

/** @param {'quantity'|'profit'} metric */
export function rankProducts(productSales, metric) {
  return rankBy(productSales, product =>
    metric === 'profit' ? product.profitMinor : product.quantity,
  );
}

/** The length of a ranked item's bar, from 0 to 1, relative to the greatest gain or loss. */
export function getBarFraction(rankedItems, index, getValue) {
  const getMagnitude = item => Math.abs(getValue(item));
  const greatestMagnitude = Math.max(
    getMagnitude(rankedItems[0]),
    getMagnitude(rankedItems.at(-1)),
  );
  return greatestMagnitude === 0
    ? 0
    : getMagnitude(rankedItems[index]) / greatestMagnitude;
}
