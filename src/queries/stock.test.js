import {
  addProduct,
  addSale,
  buildLine,
  createTestClock,
  createTestDatabase,
  getStock,
} from '../../test/factories';
import {getMoveType} from '../domain/stock';
import {removeProduct} from './products';
import {deleteSale, updateSale} from './sales';
import {listStockMoves, recordStockCounts, restockProduct} from './stock';

let clock;
let database;
let honey;

beforeEach(async () => {
  clock = createTestClock();
  database = await createTestDatabase({clock});
  honey = await addProduct(database, {stock: 10});
});

function restockHoney(quantity) {
  return database.write(restockProduct, {productId: honey.id, quantity});
}

function recordCount(countedQuantity) {
  return database.write(recordStockCounts, [
    {productId: honey.id, countedQuantity},
  ]);
}

function listMoves(page) {
  return database.read(listStockMoves, {
    productId: honey.id,
    limit: 10,
    ...page,
  });
}

describe('restockProduct', () => {
  test.each([
    [1, 11],
    [9999, 10009],
  ])('adds %i to the stock', async (quantity, expectedStock) => {
    await restockHoney(quantity);

    expect(await getStock(database, honey)).toBe(expectedStock);
  });

  test.each([0, -1, 10000])('rejects the quantity %i', async quantity => {
    await expect(restockHoney(quantity)).rejects.toMatchObject({
      code: 'restockQuantity',
    });
  });

  test('rejects a deleted product', async () => {
    await database.write(removeProduct, honey.id);

    await expect(restockHoney(5)).rejects.toMatchObject({
      code: 'recordDeleted',
    });
  });

  test('adds to the latest count when the clock was set back', async () => {
    clock.advanceTime(-3_600_000);

    await restockHoney(5);

    expect(await getStock(database, honey)).toBe(15);
  });
});

describe('recordStockCounts', () => {
  test('stores the difference from a negative stock', async () => {
    await addSale(database, honey, {qty: 12});

    await recordCount(4);

    expect((await listMoves())[0]).toMatchObject({
      countedQuantity: 4,
      delta: 6,
    });
  });

  test('is the base for later sales', async () => {
    await recordCount(4);

    await addSale(database, honey);

    expect(await getStock(database, honey)).toBe(3);
  });
});

describe('listStockMoves', () => {
  test('continues after the last move of the previous page', async () => {
    for (const quantity of [1, 2, 3]) {
      await restockHoney(quantity);
    }
    const firstPage = await listMoves({limit: 2});

    const secondPage = await listMoves({limit: 2, after: firstPage[1]});

    expect([...firstPage, ...secondPage].map(move => move.delta)).toEqual([
      3, 2, 1, 10,
    ]);
  });

  test('omits the moves of other products', async () => {
    await addProduct(database, {name: 'Soap'});

    expect(await listMoves()).toHaveLength(1);
  });

  test('distinguishes the edit of a sale from its deletion', async () => {
    const sale = await addSale(database, honey, {qty: 3});
    await database.write(updateSale, {
      id: sale.id,
      method: 'cash',
      lines: [buildLine(honey, 2)],
    });
    clock.advanceTime(1000);
    await database.write(deleteSale, sale.id);

    expect((await listMoves()).map(getMoveType)).toEqual([
      'sale_delete',
      'sale_edit',
      'sale',
      'adjust',
    ]);
  });
});
