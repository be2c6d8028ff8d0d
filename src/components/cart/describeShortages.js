/** One sentence about the result of `findStockShortages`. `t` must have the `selling` namespace. */
export function describeShortages(shortages, t) {
  if (shortages.length > 1) {
    return t('shortage.several', {count: shortages.length});
  }
  const [{name, availableQuantity}] = shortages;
  return availableQuantity === 0
    ? t('shortage.none', {name})
    : t('shortage.some', {name, count: availableQuantity});
}
