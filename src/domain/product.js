import {filterBySearch, foldText} from './text';

/** @returns {'untracked'|'out'|'low'|'ok'} */
export function getStockLevel({trackStock, stock, lowStockAt}) {
  if (!trackStock) {
    return 'untracked';
  }
  if (stock <= 0) {
    return 'out';
  }
  return stock <= lowStockAt ? 'low' : 'ok';
}

export function isOnSale(product) {
  return product.active && !product.archived;
}

export function needsRestock(product) {
  return (
    isOnSale(product) &&
    product.trackStock &&
    product.stock <= product.lowStockAt
  );
}

/** @returns {{all: object[], restock: object[], archived: object[]}} `all` omits archived products. */
export function groupProductsByFilter(products) {
  return {
    all: products.filter(product => !product.archived),
    restock: products.filter(needsRestock),
    archived: products.filter(product => product.archived),
  };
}

export function searchProducts(products, searchText) {
  return filterBySearch(
    products,
    searchText,
    ({name, category}) => `${name} ${category ?? ''}`,
  );
}

/** Sorts by folded text. The sort is stable, so equal texts keep their order. */
export function sortByText(items, getText) {
  return items
    .map(item => ({item, key: foldText(getText(item))}))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({item}) => item);
}

/** The distinct categories, sorted. */
export function listCategories(products) {
  const categories = new Set(products.map(product => product.category));
  categories.delete(null);
  return sortByText([...categories], category => category);
}
