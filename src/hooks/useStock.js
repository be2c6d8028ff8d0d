import {listStockMoves, restockProduct} from '../queries/stock';
import {saveStockCount} from '../queries/stockCount';
import {useDatabaseMutation, usePagedDatabaseQuery} from './useDatabase';

export function useStockMoves(productId) {
  return usePagedDatabaseQuery(['stockMoves', productId], (connection, page) =>
    listStockMoves(connection, {productId, ...page}),
  );
}

export function useRestockProduct() {
  return useDatabaseMutation(restockProduct);
}

export function useSaveStockCount() {
  return useDatabaseMutation(saveStockCount);
}
