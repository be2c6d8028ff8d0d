import {createNodeDriver} from '../../test/createNodeDriver';
import {buildCatalogText, mapText} from '../../test/csvFixtures';
import {createTestDatabase} from '../../test/factories';
import {importProducts} from './productImport';
import {listProducts} from './products';

async function importText(database, text, input) {
  const {candidates} = await mapText(text);
  return database.write(importProducts, {
    candidates,
    currency: 'USD',
    ...input,
  });
}

test('stores products with their opening stock', async () => {
  const database = await createTestDatabase();

  await importText(database, 'Name,Price,Stock\nBun,1.50,-2\nTea,3,');

  expect(await database.read(listProducts)).toMatchObject([
    {name: 'Bun', priceMinor: 150, stock: -2, trackStock: true, dirty: true},
    {name: 'Tea', priceMinor: 300, stock: 0, trackStock: false, dirty: true},
  ]);
});

test('adds nothing the second time, also with repeated names', async () => {
  const database = await createTestDatabase();
  const text = 'Name,Price\nCard,3\nCard,3\nCard,5';

  const counts = [
    await importText(database, text),
    await importText(database, text),
  ];

  expect(counts).toEqual([3, 0]);
});

test('adds nothing if a later batch fails', async () => {
  const driver = createNodeDriver();
  const database = await createTestDatabase({
    driver: {
      execute: (sql, parameters) =>
        String(parameters).includes('Product 599')
          ? Promise.reject(new Error('database or disk is full'))
          : driver.execute(sql, parameters),
    },
  });

  await expect(importText(database, buildCatalogText(600))).rejects.toThrow(
    'full',
  );

  expect(await database.read(listProducts)).toEqual([]);
});

test('reports progress after each batch', async () => {
  const fractions = [];

  await importText(await createTestDatabase(), buildCatalogText(1000), {
    onProgress: fraction => fractions.push(fraction),
  });

  expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
});

test('refuses amounts that were read for another currency', async () => {
  const database = await createTestDatabase({currency: 'JPY'});

  await expect(importText(database, 'Name,Price\nJam,8')).rejects.toMatchObject(
    {
      code: 'importCurrencyChanged',
    },
  );
});
