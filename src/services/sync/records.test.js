import {createNetworkError} from '../../../test/createTestPhone';
import {
  addActiveEvent,
  addEvent,
  addExpense,
  addProduct,
  addSale,
  buildLine,
  getStock,
} from '../../../test/factories';
import {
  addPhonePair,
  addSales,
  interceptResponse,
  listSaleIds,
  setUpPhones,
  syncPhones,
} from '../../../test/setUpPhones';
import {deleteEvent, listActiveEvents, updateEvent} from '../../queries/events';
import {getExpense, saveExpense} from '../../queries/expenses';
import {getProduct, removeProduct, updateProduct} from '../../queries/products';
import {findRecord, selectRecords} from '../../queries/records';
import {deleteSale, updateSale} from '../../queries/sales';
import {EVENTS, EXPENSES, STOCK_MOVES} from '../../queries/tables';
import {getUserSettings, setCardFee} from '../../queries/userSettings';

const HOUR_MS = 3_600_000;

const fixture = setUpPhones();
let first;
let second;
let product;

beforeEach(async () => {
  ({first, second, product} = await addPhonePair(fixture));
});

async function goOffline() {
  await first.setOnline(false);
  await second.setOnline(false);
}

function getStocks() {
  return Promise.all(
    [first, second].map(({database}) => getStock(database, product)),
  );
}

function changeQuantity({database}, {id}, qty) {
  return database.write(updateSale, {
    id,
    lines: [buildLine(product, qty)],
    method: 'cash',
  });
}

/** Adds a sale of 3, which the server purges while the second phone is offline and holds it. */
async function addPurgedSale() {
  const sale = await addSale(first.database, product, {qty: 3});
  await syncPhones(first, second);
  await second.setOnline(false);
  await first.database.write(deleteSale, sale.id);
  await first.sync.waitUntilIdle();
  await fixture.server.purge();
  return sale;
}

describe('stock', () => {
  test('is restored once when two offline phones delete the same edited sale', async () => {
    const sale = await addSale(first.database, product);
    await syncPhones(first, second);
    expect(await getStocks()).toEqual([9, 9]);
    await changeQuantity(first, sale, 2);
    await syncPhones(first, second);
    expect(await getStocks()).toEqual([8, 8]);

    await goOffline();
    await first.database.write(deleteSale, sale.id);
    await second.database.write(deleteSale, sale.id);
    await syncPhones(first, second);

    expect(await getStocks()).toEqual([10, 10]);
  });

  test('counts the sales of two offline phones', async () => {
    await goOffline();
    await addSale(first.database, product, {qty: 3});
    await addSale(second.database, product, {qty: 2});
    await syncPhones(first, second);

    expect(await getStocks()).toEqual([5, 5]);
  });

  test('keeps a count when an earlier sale arrives after it', async () => {
    await goOffline();
    await addSale(first.database, product, {qty: 3});
    await addSale(second.database, product, {qty: 2});
    first.clock.advanceTime(HOUR_MS);
    await first.database.write(updateProduct, {id: product.id, stock: 5});
    await syncPhones(first, second);

    expect(await getStocks()).toEqual([5, 5]);
  });

  test('keeps a synced sale when a form that was open saves only the name', async () => {
    await addSale(second.database, product);
    await syncPhones(second, first);
    await first.database.write(updateProduct, {
      id: product.id,
      name: 'Raw honey',
    });
    await syncPhones(first, second);

    expect(await getStocks()).toEqual([9, 9]);
  });

  test('follows the newer of two edits of one sale', async () => {
    const sale = await addSale(first.database, product);
    await syncPhones(first, second);
    await goOffline();
    await changeQuantity(first, sale, 2);
    second.clock.advanceTime(HOUR_MS);
    await changeQuantity(second, sale, 4);
    await syncPhones(first, second);

    expect(await getStocks()).toEqual([6, 6]);
  });
});

describe('versions', () => {
  test('a push that is repeated after a lost response makes one sale', async () => {
    interceptResponse(first, '/sync/push', () =>
      Promise.reject(createNetworkError()),
    );
    const sale = await addSale(first.database, product);
    await first.sync.waitUntilIdle();
    expect(first.sync.getState()).toMatchObject({
      status: 'failed',
      pendingCount: 1,
    });

    await syncPhones(first, second);

    expect(await listSaleIds(second)).toEqual([sale.id]);
  });

  test("a sale that is pushed late reaches a phone that synced after the sale's time", async () => {
    await first.setOnline(false);
    const sale = await addSale(first.database, product);
    second.clock.advanceTime(HOUR_MS);
    await addExpense(second.database);
    await second.sync.waitUntilIdle();
    first.clock.advanceTime(2 * HOUR_MS);
    await first.setOnline(true);

    await second.sync.syncNow();

    expect(await listSaleIds(second)).toEqual([sale.id]);
  });

  test('an expense that is edited during its push ends at the edited amount', async () => {
    await first.setOnline(false);
    const id = await addExpense(first.database, {amountMinor: 3000});
    interceptResponse(first, '/sync/push', () =>
      first.database.write(saveExpense, {id, amountMinor: 3500}),
    );
    await first.setOnline(true);

    await second.sync.syncNow();

    expect(await second.database.read(getExpense, id)).toMatchObject({
      amountMinor: 3500,
    });
  });

  test('the server wins when two edits have the same updatedAt', async () => {
    await goOffline();
    await first.database.write(updateProduct, {id: product.id, name: 'First'});
    await second.database.write(updateProduct, {
      id: product.id,
      name: 'Second',
    });
    await syncPhones(first, second);

    expect(await second.database.read(getProduct, product.id)).toMatchObject({
      name: 'First',
    });
  });

  test("a new phone's default card fee does not replace the account's", async () => {
    await first.database.write(setCardFee, {
      cardFeeBasisPoints: 275,
      cardFeeFixedMinor: 10,
    });
    await first.sync.waitUntilIdle();

    const third = await fixture.addSignedInPhone();

    expect(await third.database.read(getUserSettings)).toMatchObject({
      cardFeeBasisPoints: 275,
    });
  });

  test('a phone that returns after a purge drops the deleted sale and keeps its new one', async () => {
    await addPurgedSale();
    second.clock.advanceTime(45 * 24 * HOUR_MS);
    const newSale = await addSale(second.database, product);

    await syncPhones(second, first);

    expect(await listSaleIds(first)).toEqual([newSale.id]);
    expect(await listSaleIds(second)).toEqual([newSale.id]);
    expect(await getStocks()).toEqual([9, 9]);
  });

  test("a purged sale's newer edit replaces its moves on a phone that never held the sale", async () => {
    const sale = await addPurgedSale();
    const third = await fixture.addSignedInPhone();
    second.clock.advanceTime(HOUR_MS);
    await changeQuantity(second, sale, 5);

    await syncPhones(second, third);

    const moves = await third.database.read(
      selectRecords,
      STOCK_MOVES,
      'WHERE ref_id IS NOT NULL ORDER BY created_at',
    );
    expect(moves.map(({delta}) => delta)).toEqual([-3, -2]);
  });
});

describe('reconciliation', () => {
  test('leaves the later of two started events active', async () => {
    await goOffline();
    first.clock.advanceTime(HOUR_MS);
    await addActiveEvent(first.database, {name: 'Later'});
    await addActiveEvent(second.database, {name: 'Earlier'});
    await syncPhones(first, second);

    expect(await first.database.read(listActiveEvents)).toMatchObject([
      {name: 'Later'},
    ]);
  });

  test('restores as archived a deleted product that the other phone sold', async () => {
    const soap = await addProduct(first.database, {name: 'Soap'});
    await syncPhones(first, second);
    await goOffline();
    await first.database.write(removeProduct, soap.id);
    await addSale(second.database, soap);
    await syncPhones(first, second);

    expect(await first.database.read(getProduct, soap.id)).toMatchObject({
      archived: true,
      stock: 9,
    });
  });

  test('restores as ended a deleted event that the other phone sold at', async () => {
    const eventId = await addActiveEvent(first.database);
    await syncPhones(first, second);
    await goOffline();
    await first.database.write(deleteEvent, eventId);
    await addSale(second.database, product);
    await syncPhones(first, second);

    expect(
      await first.database.read(findRecord, EVENTS, eventId),
    ).toMatchObject({status: 'ended', deletedAt: null});
  });

  test('moves a booth fee that one phone edited while the other moved its event', async () => {
    const id = await addEvent(first.database, {boothFeeMinor: 3000});
    await syncPhones(first, second);
    await goOffline();
    await first.database.write(updateEvent, {id, date: '2027-07-03'});
    second.clock.advanceTime(HOUR_MS);
    await second.database.write(updateEvent, {id, boothFeeMinor: 4000});
    await syncPhones(first, second);

    expect(
      await first.database.read(selectRecords, EXPENSES, ''),
    ).toMatchObject([{amountMinor: 4000, date: '2027-07-03'}]);
  });

  test("keeps a booth fee's new amount that arrives a page after its event's new date", async () => {
    const id = await addEvent(first.database, {boothFeeMinor: 3000});
    await syncPhones(first, second);
    await first.setOnline(false);
    first.clock.advanceTime(HOUR_MS);
    const changes = {date: '2027-07-03', boothFeeMinor: 4000};
    await first.database.write(updateEvent, {id, ...changes});
    await addSales(first, product, 30);
    await first.sync.waitUntilIdle();
    second.clock.advanceTime(2 * HOUR_MS);
    interceptResponse(first, '/sync/push', second.sync.syncNow);
    await syncPhones(first, second);

    expect(
      await second.database.read(selectRecords, EXPENSES, ''),
    ).toMatchObject([{amountMinor: 4000, date: '2027-07-03'}]);
  });

  test('two phones that enter a booth fee end with one expense', async () => {
    const id = await addEvent(first.database);
    await syncPhones(first, second);
    await goOffline();
    await first.database.write(updateEvent, {id, boothFeeMinor: 3000});
    second.clock.advanceTime(HOUR_MS);
    await second.database.write(updateEvent, {id, boothFeeMinor: 4000});
    await syncPhones(first, second);

    expect(
      await first.database.read(selectRecords, EXPENSES, ''),
    ).toMatchObject([{amountMinor: 4000}]);
  });
});
