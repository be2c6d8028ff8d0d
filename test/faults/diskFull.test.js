import {addSale} from '../factories';
import {setUpGoServer} from '../setUpGoServer';
import {addPhonePair, addSales, listSaleIds} from '../setUpPhones';

const UNLIMITED_PAGE_COUNT = 1_000_000;

const fixture = setUpGoServer();
let first;
let second;
let product;

beforeEach(async () => {
  ({first, second, product} = await addPhonePair(fixture, fixture.email));
});

function setFreePageCount({database}, freePageCount) {
  return database.read(async connection => {
    const [{pageCount}] = await connection.query('PRAGMA page_count');
    await connection.query(
      `PRAGMA max_page_count = ${pageCount + freePageCount}`,
    );
  });
}

async function sellUntilFailure({database}) {
  const confirmedIds = [];
  for (;;) {
    try {
      confirmedIds.push((await addSale(database, product)).id);
    } catch (error) {
      return {confirmedIds, error};
    }
  }
}

test.each([0, 3, 10])(
  'keeps exactly the confirmed sales when %i free pages run out',
  async freePageCount => {
    await setFreePageCount(first, freePageCount);

    const {confirmedIds, error} = await sellUntilFailure(first);
    await setFreePageCount(first, UNLIMITED_PAGE_COUNT);

    expect(error.code).toBe('SQLITE_FULL');
    expect(await fixture.verifyAccount(first, second)).toEqual(
      confirmedIds.sort(),
    );
  },
);

test('pulls a page again that did not fit on the disk', async () => {
  await addSales(second, product, 100);
  await second.sync.waitUntilIdle();
  await setFreePageCount(first, 3);

  await first.sync.syncNow();
  expect(first.sync.getState()).toMatchObject({
    status: 'failed',
    error: {code: 'SQLITE_FULL'},
  });
  await setFreePageCount(first, UNLIMITED_PAGE_COUNT);

  const saleIds = await listSaleIds(second);
  expect(await fixture.verifyAccount(first, second)).toEqual(saleIds);
});
