import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../components/common/EmptyState';
import FloatingButton from '../components/common/FloatingButton';
import OptionsSheet from '../components/common/OptionsSheet';
import QueryState from '../components/common/QueryState';
import Screen from '../components/common/Screen';
import ScreenBody from '../components/common/ScreenBody';
import ProductCatalog from '../components/products/ProductCatalog';
import RestockSheet from '../components/stock/RestockSheet';
import {useProducts, useRestoreProduct} from '../hooks/useProducts';
import {ROUTES} from '../navigation/routes';

const MENU_ITEMS = [
  {key: 'count', icon: 'clipboard-check-outline', route: ROUTES.stockCount},
  {key: 'import', icon: 'file-import-outline', route: ROUTES.productImport},
  {key: 'export', icon: 'export-variant', route: ROUTES.export},
];

export default function ProductsScreen({navigation}) {
  const {t} = useTranslation('products');
  const query = useProducts();
  const restoreProduct = useRestoreProduct();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [restockId, setRestockId] = useState(null);
  const productToRestock = query.data?.find(({id}) => id === restockId);

  const newProductAction = {
    icon: 'plus',
    label: t('newProduct'),
    onPress: () => navigation.navigate(ROUTES.productEdit),
  };

  function handleOpen({id}) {
    // With a mouse, the release that ends a swipe also presses the row.
    if (!productToRestock) {
      navigation.navigate(ROUTES.productEdit, {productId: id});
    }
  }

  function renderProducts(products) {
    return products.length === 0 ? (
      <EmptyState
        title={t('empty.all.title')}
        message={t('empty.all.message')}
        action={newProductAction}
        secondaryAction={{
          label: t('empty.all.import'),
          onPress: () => navigation.navigate(ROUTES.productImport),
        }}
      />
    ) : (
      <ProductCatalog
        products={products}
        onOpen={handleOpen}
        onRestock={({id}) => setRestockId(id)}
        onRestore={restoreProduct}
      />
    );
  }

  return (
    <Screen
      type="tab"
      title={t('title')}
      actions={[
        {
          icon: 'dots-vertical',
          label: t('common:moreOptions'),
          onPress: () => setIsMenuOpen(true),
        },
      ]}>
      <ScreenBody
        isScrollable={false}
        overlay={
          query.data?.length > 0 && <FloatingButton {...newProductAction} />
        }>
        <QueryState query={query}>{renderProducts}</QueryState>
      </ScreenBody>
      {isMenuOpen && (
        <OptionsSheet
          title={t('title')}
          options={MENU_ITEMS.map(({key, icon, route}) => ({
            icon,
            label: t(`menu.${key}`),
            onPress: () => navigation.navigate(route),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {productToRestock && (
        <RestockSheet
          product={productToRestock}
          onClose={() => setRestockId(null)}
        />
      )}
    </Screen>
  );
}
