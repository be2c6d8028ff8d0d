import {getSale, listSales, listSalesWithDayTotals} from '../queries/saleLists';
import {deleteSale, updateSale} from '../queries/sales';
import {
  useDatabaseMutation,
  useDatabaseQuery,
  usePagedDatabaseQuery,
} from './useDatabase';

/** `filter` selects the sales, as in `listSales`. */
export function useSales(filter = {}) {
  return usePagedDatabaseQuery(['sales', filter], (connection, page) =>
    listSales(connection, {...filter, ...page}),
  );
}

export function useSalesByDay() {
  return usePagedDatabaseQuery(['salesByDay'], listSalesWithDayTotals);
}

export function useSale(id) {
  return useDatabaseQuery(['sale', id], connection => getSale(connection, id));
}

export function useUpdateSale() {
  return useDatabaseMutation(updateSale);
}

export function useDeleteSale() {
  return useDatabaseMutation(deleteSale);
}
