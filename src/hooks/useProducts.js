import {useTranslation} from 'react-i18next';
import {useSnackbar} from '../context/SnackbarContext';
import {
  createProduct,
  getCatalogSummary,
  getProductDetail,
  listProducts,
  removeProduct,
  updateProduct,
} from '../queries/products';
import {useDatabaseMutation, useDatabaseQuery} from './useDatabase';
import {useShowError} from './useErrorMessage';

/** Every product with its stock, archived ones included, sorted by name. */
export function useProducts() {
  return useDatabaseQuery(['products'], listProducts);
}

/** The product with `stock` and `hasSales`. Its data is null if it is deleted or `id` is missing. */
export function useProduct(id) {
  return useDatabaseQuery(['product', id], connection =>
    id ? getProductDetail(connection, id) : null,
  );
}

export function useCatalogSummary() {
  return useDatabaseQuery(['catalogSummary'], getCatalogSummary);
}

export function useCreateProduct() {
  return useDatabaseMutation(createProduct);
}

export function useUpdateProduct() {
  return useDatabaseMutation(updateProduct);
}

export function useRemoveProduct() {
  return useDatabaseMutation(removeProduct);
}

/** Returns a function that restores an archived product and shows the outcome in the snackbar. */
export function useRestoreProduct() {
  const {t} = useTranslation('products');
  const {showSnackbar} = useSnackbar();
  const showError = useShowError();
  const {mutate} = useUpdateProduct();

  return function restoreProduct({id, name}) {
    mutate(
      {id, archived: false},
      {
        onSuccess: () => showSnackbar({message: t('restored', {name})}),
        onError: showError,
      },
    );
  };
}
