import {DEFAULT_LOW_STOCK_AT} from '../domain/limits';
import {listCategories, sortByText} from '../domain/product';
import {
  buildRecord,
  decodeRows,
  encodeList,
  JSON_LIST,
  requireRecord,
  selectRecords,
  softDeleteRecord,
  storeRecords,
  updateRecord,
} from './records';
import {recordStockCounts} from './stock';
import {PRODUCTS} from './tables';

const PRODUCT_DEFAULTS = {
  unitCostMinor: 0,
  lowStockAt: DEFAULT_LOW_STOCK_AT,
  category: null,
  active: true,
  archived: false,
  trackStock: true,
  iconName: null,
  photoId: null,
};

const SELECT_PRODUCTS = `
  SELECT products.*, coalesce(stock, 0) AS stock
  FROM products LEFT JOIN product_stock ON product_id = id
  WHERE deleted_at IS NULL`;

/** Every product with its `stock`, archived ones included, sorted by name. */
export async function listProducts(connection) {
  const rows = await connection.query(`${SELECT_PRODUCTS} ORDER BY id`);
  return sortByText(decodeRows(PRODUCTS, rows), product => product.name);
}

/** The product with its `stock`, or null. */
export async function getProduct(connection, id) {
  const rows = await connection.query(`${SELECT_PRODUCTS} AND id = ?`, [id]);
  return decodeRows(PRODUCTS, rows)[0] ?? null;
}

/** The distinct categories, archived products' included, and whether there is any product. */
export async function getCatalogSummary(connection) {
  const rows = await connection.query(
    'SELECT DISTINCT category FROM products WHERE deleted_at IS NULL',
  );
  return {categories: listCategories(rows), hasProducts: rows.length > 0};
}

/**
 * @param {Array<{name: string, priceMinor: number, stock?: number|null}>} drafts Product fields.
 *   `stock` is stored as the opening count.
 * @returns {Promise<string[]>} The new ids.
 */
export async function createProducts(connection, drafts) {
  const products = drafts.map(draft =>
    buildRecord(connection, {...PRODUCT_DEFAULTS, ...draft}),
  );
  await storeRecords(connection, PRODUCTS, products);
  await recordStockCounts(
    connection,
    products
      .filter(({stock}) => Number.isInteger(stock))
      .map(({id, stock}) => ({productId: id, countedQuantity: stock})),
  );
  return products.map(product => product.id);
}

export async function createProduct(connection, draft) {
  const [id] = await createProducts(connection, [draft]);
  return id;
}

/** Pass only the fields that the user changed. A `stock` is stored as a count. */
export async function updateProduct(connection, {id, stock, ...changes}) {
  const product = await requireRecord(connection, PRODUCTS, id);
  await updateRecord(connection, PRODUCTS, product, changes);
  if (Number.isInteger(stock)) {
    await recordStockCounts(connection, [
      {productId: id, countedQuantity: stock},
    ]);
  }
}

/** True if a non-deleted sale has a line for the product. */
async function hasProductSales(connection, productId) {
  const rows = await connection.query(
    `SELECT 1 FROM stock_moves
     JOIN sales ON sales.id = ref_id AND sales.deleted_at IS NULL
     JOIN sale_lines ON sale_id = sales.id AND sale_lines.product_id = stock_moves.product_id
     WHERE stock_moves.product_id = ? LIMIT 1`,
    [productId],
  );
  return rows.length > 0;
}

/** The product with its `stock` and `hasSales`, or null. */
export async function getProductDetail(connection, id) {
  const product = await getProduct(connection, id);
  return (
    product && {...product, hasSales: await hasProductSales(connection, id)}
  );
}

/** @returns {Promise<'archived'|'deleted'>} A product with sales is archived. */
export async function removeProduct(connection, id) {
  const product = await requireRecord(connection, PRODUCTS, id);
  if (await hasProductSales(connection, id)) {
    await updateRecord(connection, PRODUCTS, product, {archived: true});
    return 'archived';
  }
  await softDeleteRecord(connection, PRODUCTS, product);
  return 'deleted';
}

/** Restores as archived those of the products that are deleted, because a sale refers to them. */
export async function restoreSoldProducts(connection, productIds) {
  const deletedProducts = await selectRecords(
    connection,
    PRODUCTS,
    `WHERE id IN ${JSON_LIST} AND deleted_at IS NOT NULL`,
    [encodeList(productIds)],
  );
  for (const product of deletedProducts) {
    await updateRecord(connection, PRODUCTS, product, {
      deletedAt: null,
      archived: true,
    });
  }
}
