import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../components/common/EmptyState';
import Notice from '../components/common/Notice';
import QueryState from '../components/common/QueryState';
import Screen from '../components/common/Screen';
import FirstProductNotice from '../components/productForm/FirstProductNotice';
import ProductForm from '../components/productForm/ProductForm';
import {BLANK_PRODUCT} from '../components/productForm/productFormValues';
import {useConfirm} from '../context/ConfirmContext';
import {useSnackbar} from '../context/SnackbarContext';
import {useShowError} from '../hooks/useErrorMessage';
import {
  useCreateProduct,
  useProduct,
  useRemoveProduct,
  useRestoreProduct,
  useUpdateProduct,
} from '../hooks/useProducts';
import {ROUTES} from '../navigation/routes';

function NewProduct({original, navigation}) {
  const {t} = useTranslation('products');
  const createProduct = useCreateProduct();
  const product = original
    ? {
        ...original,
        id: null,
        trackStock: BLANK_PRODUCT.trackStock,
        name: t('form.copyName', {name: original.name}),
      }
    : BLANK_PRODUCT;

  return (
    <Screen title={t('newProduct')} type="close">
      <ProductForm
        product={product}
        notice={<FirstProductNotice />}
        confirmsDiscard
        onSubmit={fields => createProduct.mutateAsync(fields)}
        onSaved={() => navigation.goBack()}
      />
    </Screen>
  );
}

function StoredProduct({product, navigation}) {
  const {t} = useTranslation('products');
  const confirm = useConfirm();
  const {showSnackbar} = useSnackbar();
  const showError = useShowError();
  const updateProduct = useUpdateProduct();
  const removeProduct = useRemoveProduct();
  const restoreProduct = useRestoreProduct();
  const {id, name, archived, hasSales} = product;

  // Leaves one render after the removal, when the form no longer asks about unsaved changes.
  useEffect(() => {
    if (removeProduct.isSuccess) {
      navigation.goBack();
    }
  }, [removeProduct.isSuccess, navigation]);

  async function handleRemove() {
    const keyPrefix = hasSales ? 'remove.archived' : 'remove.deleted';
    const isConfirmed = await confirm({
      title: t(`${keyPrefix}.title`, {name}),
      message: t(`${keyPrefix}.message`),
      confirmLabel: t(`${keyPrefix}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) {
      removeProduct.mutate(id, {
        onSuccess: outcome =>
          showSnackbar({message: t(`remove.${outcome}.done`, {name})}),
        onError: showError,
      });
    }
  }

  return (
    <Screen
      title={name}
      actions={[
        {
          icon: 'content-copy',
          label: t('form.duplicate'),
          onPress: () =>
            navigation.replace(ROUTES.productEdit, {duplicateOfId: id}),
        },
        !(archived && hasSales) && {
          icon: 'trash-can-outline',
          label: t('form.delete'),
          onPress: handleRemove,
        },
      ]}>
      <ProductForm
        product={product}
        notice={
          archived &&
          !removeProduct.isSuccess && (
            <Notice
              icon="archive-outline"
              message={t('form.archivedNotice')}
              action={{
                label: t('restore'),
                onPress: () => restoreProduct(product),
              }}
            />
          )
        }
        confirmsDiscard={!removeProduct.isSuccess}
        onSubmit={(fields, changedFields) =>
          updateProduct.mutateAsync({id, ...changedFields})
        }
        onSaved={() => navigation.goBack()}
      />
    </Screen>
  );
}

export default function ProductEditScreen({route, navigation}) {
  const {t} = useTranslation('products');
  const {productId, duplicateOfId} = route.params ?? {};
  const sourceId = productId ?? duplicateOfId;
  const query = useProduct(sourceId);
  // The form keeps its input if the product is deleted, or a reload fails, while it is open.
  const [product, setProduct] = useState(null);
  if (query.data && query.data !== product) {
    setProduct(query.data);
  }

  if (sourceId && !product) {
    return (
      <Screen>
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon="tag-off-outline"
              title={t('form.missingTitle')}
              message={t('form.missingMessage')}
              action={{
                label: t('form.missingAction'),
                variant: 'tonal',
                onPress: () => navigation.goBack(),
              }}
            />
          )}
        </QueryState>
      </Screen>
    );
  }
  return productId ? (
    <StoredProduct product={product} navigation={navigation} />
  ) : (
    <NewProduct original={product} navigation={navigation} />
  );
}
