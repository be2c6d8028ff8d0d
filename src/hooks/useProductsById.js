import {useMemo} from 'react';

/** @returns {Map<string, object>} */
export function useProductsById(products) {
  return useMemo(
    () => new Map(products.map(product => [product.id, product])),
    [products],
  );
}
