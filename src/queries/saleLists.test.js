import {addProduct, addSale, createTestDatabase} from '../../test/factories';
import {getSale, listSales} from './saleLists';

test('pages through sales of the same millisecond without a gap or repeat', async () => {
  const database = await createTestDatabase();
  const honey = await addProduct(database);
  for (const qty of [1, 2, 3]) {
    await addSale(database, honey, {qty});
  }

  const firstPage = await database.read(listSales, {limit: 2});
  const secondPage = await database.read(listSales, {
    limit: 2,
    after: firstPage.at(-1),
  });

  expect([...firstPage, ...secondPage].map(sale => sale.totalMinor)).toEqual([
    2400, 1600, 800,
  ]);
});

test('returns a line whose product has not synced yet, without a name', async () => {
  const database = await createTestDatabase();
  const {id} = await addSale(database, {
    id: 'unknown',
    priceMinor: 800,
    unitCostMinor: 300,
  });

  const sale = await database.read(getSale, id);

  expect(sale.lines).toMatchObject([{productId: 'unknown', name: null}]);
});
