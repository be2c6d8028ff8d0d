import {useTranslation} from 'react-i18next';
import CardList from '../common/CardList';
import ProductRow from './ProductRow';
import SwipeToRestock from './SwipeToRestock';

/** The products of one `filter`: 'all', 'restock' or 'archived'. Each callback gets the product. */
export default function ProductList({
  products,
  filter,
  onOpen,
  onRestock,
  onRestore,
}) {
  const {t} = useTranslation('products');

  function renderRow(product) {
    const {name} = product;
    const canRestock = product.trackStock && !product.archived;
    const handleRestock = () => onRestock(product);
    const actionsByFilter = {
      restock: {
        label: t('restock.action'),
        'aria-label': t('restock.title', {name}),
        onPress: handleRestock,
      },
      archived: {
        label: t('restore'),
        'aria-label': t('restoreNamed', {name}),
        onPress: () => onRestore(product),
      },
    };
    const restockProps = canRestock && {
      accessibilityActions: [{name: 'restock', label: t('restock.action')}],
      onAccessibilityAction: handleRestock,
      onLongPress: handleRestock,
    };

    return (
      <SwipeToRestock isEnabled={canRestock} onRestock={handleRestock}>
        <ProductRow
          product={product}
          action={actionsByFilter[filter]}
          showsStock={filter === 'restock'}
          onPress={() => onOpen(product)}
          {...restockProps}
        />
      </SwipeToRestock>
    );
  }

  return <CardList items={products} renderRow={renderRow} />;
}
