import {listProducts} from '../queries/products';
import {useDatabaseQuery} from './useDatabase';

/** Every product with its stock, archived ones included, sorted by name. */
export function useProducts() {
  return useDatabaseQuery(['products'], listProducts);
}
