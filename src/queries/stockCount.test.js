import {
  addProduct,
  createTestDatabase,
  getStock,
  TEST_DATE,
} from '../../test/factories';
import {createProducts, listProducts, removeProduct} from './products';
import {selectRecords} from './records';
import {saveStockCount} from './stockCount';
import {EXPENSES} from './tables';

let database;
let honey;
let soap;

beforeEach(async () => {
  database = await createTestDatabase();
  honey = await addProduct(database, {stock: 10, unitCostMinor: 300});
  soap = await addProduct(database, {
    name: 'Soap',
    stock: 5,
    unitCostMinor: 180,
  });
});

function saveCounts(quantitiesById, expenseNote) {
  return database.write(saveStockCount, {
    quantities: new Map(Object.entries(quantitiesById)),
    expenseNote,
  });
}

function listExpenses() {
  return database.read(selectRecords, EXPENSES, '');
}

test('changes only the counted products', async () => {
  await saveCounts({[honey.id]: 7});

  expect(await database.read(listProducts)).toMatchObject([
    {stock: 7},
    {stock: 5},
  ]);
});

test('records no expense without expenseNote', async () => {
  await saveCounts({[honey.id]: 7});

  expect(await listExpenses()).toEqual([]);
});

test('records the missing units as one expense at cost', async () => {
  await saveCounts({[honey.id]: 7, [soap.id]: 4}, 'Spoiled');

  expect(await listExpenses()).toMatchObject([
    {
      amountMinor: 1080,
      category: 'other',
      date: TEST_DATE,
      eventId: null,
      note: 'Spoiled',
    },
  ]);
});

test('does not offset missing units with a surplus', async () => {
  await saveCounts({[honey.id]: 9, [soap.id]: 50}, 'Spoiled');

  expect(await listExpenses()).toMatchObject([{amountMinor: 300}]);
});

test('records no expense when no unit is missing', async () => {
  await saveCounts({[honey.id]: 10}, 'Spoiled');

  expect(await listExpenses()).toEqual([]);
});

test('skips a product that was deleted during the count', async () => {
  await database.write(removeProduct, soap.id);

  expect(await saveCounts({[honey.id]: 7, [soap.id]: 0})).toBe(1);
});

test('stores no count when the expense exceeds the amount limit', async () => {
  const ring = await addProduct(database, {
    stock: 1001,
    unitCostMinor: 100_000_000,
  });

  await expect(saveCounts({[ring.id]: 0}, 'Lost')).rejects.toMatchObject({
    code: 'shortageTooLarge',
  });
  expect(await getStock(database, ring)).toBe(1001);
});

test('counts 10,000 products at once', async () => {
  const ids = await database.write(
    createProducts,
    Array.from({length: 10_000}, (_, index) => ({
      name: `Bead ${index}`,
      priceMinor: 100,
      stock: 3,
    })),
  );

  await saveCounts(Object.fromEntries(ids.map(id => [id, 2])));

  const products = await database.read(listProducts);
  expect(products.filter(({stock}) => stock === 2)).toHaveLength(10_000);
});
