import {listProductSales} from '../queries/productSales';
import {useDatabaseQuery} from './useDatabase';

/** @param {{range: import('../domain/dateRange').DateRange} | {eventId: string}} scope */
export function useProductSales(scope) {
  return useDatabaseQuery(['productSales', scope], connection =>
    listProductSales(connection, scope),
  );
}
