import {
  addProduct,
  addSale,
  buildLine,
  createTestDatabase,
  getStock,
} from '../../test/factories';
import {
  createProduct,
  getCatalogSummary,
  getProduct,
  getProductDetail,
  listProducts,
  removeProduct,
  updateProduct,
} from './products';
import {deleteSale, updateSale} from './sales';
import {listStockMoves} from './stock';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function listMoves(product) {
  return database.read(listStockMoves, {productId: product.id, limit: 10});
}

async function listNames() {
  return (await database.read(listProducts)).map(product => product.name);
}

describe('createProduct', () => {
  test('fills in the defaults', async () => {
    const id = await database.write(createProduct, {
      name: 'Soap',
      priceMinor: 650,
    });

    expect(await database.read(getProduct, id)).toMatchObject({
      unitCostMinor: 0,
      stock: 0,
      lowStockAt: 3,
      category: null,
      active: true,
      archived: false,
      trackStock: true,
      dirty: true,
    });
  });

  test('stores the opening stock as a count', async () => {
    const honey = await addProduct(database, {stock: 10});

    expect(await listMoves(honey)).toMatchObject([
      {reason: 'adjust', delta: 10, countedQuantity: 10},
    ]);
  });

  test.each([
    'Honey, "raw"',
    '50% off_',
    'Crème 🍯',
    '=1+1',
    "'); DROP TABLE products; --",
  ])('stores the name %s unchanged', async name => {
    await addProduct(database, {name});

    expect(await listNames()).toEqual([name]);
  });
});

describe('listProducts', () => {
  test('sorts by name, ignoring case and accents', async () => {
    for (const name of ['Fudge', 'Éclair', 'apple', 'Bread']) {
      await addProduct(database, {name});
    }

    expect(await listNames()).toEqual(['apple', 'Bread', 'Éclair', 'Fudge']);
  });
});

describe('getCatalogSummary', () => {
  test('lists each category once', async () => {
    for (const category of ['Pantry', null, 'Home', 'Pantry']) {
      await addProduct(database, {category});
    }

    expect(await database.read(getCatalogSummary)).toEqual({
      categories: ['Home', 'Pantry'],
      hasProducts: true,
    });
  });

  test('ignores deleted products', async () => {
    const honey = await addProduct(database, {category: 'Honey'});
    await database.write(removeProduct, honey.id);

    expect(await database.read(getCatalogSummary)).toEqual({
      categories: [],
      hasProducts: false,
    });
  });
});

describe('updateProduct', () => {
  test('writes no stock move without a stock', async () => {
    const honey = await addProduct(database);

    await database.write(updateProduct, {id: honey.id, name: 'Raw honey'});

    expect(await listMoves(honey)).toHaveLength(1);
  });

  test('sets the stock to a count of zero', async () => {
    const honey = await addProduct(database);

    await database.write(updateProduct, {id: honey.id, stock: 0});

    expect(await getStock(database, honey)).toBe(0);
  });

  test('keeps updatedAt when only the stock changes', async () => {
    const honey = await addProduct(database);

    await database.write(updateProduct, {id: honey.id, stock: 4});

    expect((await database.read(getProduct, honey.id)).updatedAt).toBe(
      '2027-06-12T12:00:00.000Z',
    );
  });

  test('increases updatedAt when the clock has not moved', async () => {
    const honey = await addProduct(database);

    await database.write(updateProduct, {id: honey.id, priceMinor: 900});

    expect((await database.read(getProduct, honey.id)).updatedAt).toBe(
      '2027-06-12T12:00:00.001Z',
    );
  });

  test('rejects a deleted product', async () => {
    const honey = await addProduct(database);
    await database.write(removeProduct, honey.id);

    await expect(
      database.write(updateProduct, {id: honey.id, name: 'Raw honey'}),
    ).rejects.toMatchObject({code: 'recordDeleted'});
  });
});

describe('removeProduct', () => {
  test('deletes a product without sales', async () => {
    const honey = await addProduct(database);

    await database.write(removeProduct, honey.id);

    expect(await database.read(getProductDetail, honey.id)).toBeNull();
  });

  test('archives a product with a sale', async () => {
    const honey = await addProduct(database);
    await addSale(database, honey);

    await database.write(removeProduct, honey.id);

    expect(await database.read(getProductDetail, honey.id)).toMatchObject({
      archived: true,
      hasSales: true,
    });
  });

  test('deletes a product whose only sale is deleted', async () => {
    const honey = await addProduct(database);
    const sale = await addSale(database, honey);
    await database.write(deleteSale, sale.id);

    expect(await database.write(removeProduct, honey.id)).toBe('deleted');
  });

  test('deletes a product that was edited out of its only sale', async () => {
    const honey = await addProduct(database);
    const soap = await addProduct(database, {name: 'Soap'});
    const sale = await addSale(database, honey);
    await database.write(updateSale, {
      id: sale.id,
      method: 'cash',
      lines: [buildLine(soap)],
    });

    expect(await database.write(removeProduct, honey.id)).toBe('deleted');
  });
});
