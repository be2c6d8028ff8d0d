import {
  addActiveEvent,
  addEvent,
  addProduct,
  addSale,
  createTestDatabase,
} from '../../test/factories';
import {getEventPlan, getEventTiming} from './eventAnalysis';
import {endEvent} from './events';
import {deleteSale} from './sales';

const MARGIN_RANGE = {startDate: '2026-07-01', endDate: '2027-06-12'};

let database;
let honey;

beforeEach(async () => {
  database = await createTestDatabase();
  honey = await addProduct(database);
});

function addSaleAt(soldAt, fields) {
  const saleTime = {soldAt: `${soldAt}:00.000Z`, utcOffsetMinutes: -420};
  return addSale(database, honey, {saleTime, ...fields});
}

describe('getEventPlan', () => {
  async function addPastEvent(name, date, qty) {
    const id = await addActiveEvent(database, {name, date});
    await addSaleAt(`${date}T17:00`, {qty});
    await database.write(endEvent, {id});
  }

  async function getNewEventPlan(name) {
    const id = await addEvent(database, {name, boothFeeMinor: 3000});
    return database.read(getEventPlan, {id, name}, MARGIN_RANGE);
  }

  test('packs from the last four events of the market', async () => {
    await addPastEvent('Riverside', '2027-05-01', 40);
    await addPastEvent('Riverside', '2027-05-08', 5);
    await addPastEvent('riverside', '2027-05-15', 9);
    await addPastEvent('River side', '2027-05-22', 7);
    await addPastEvent('Riverside', '2027-05-29', 6);
    await addPastEvent('Old Town', '2027-06-05', 20);

    expect(await getNewEventPlan('Riverside')).toMatchObject({
      isSameMarket: true,
      sourceEventCount: 4,
      packList: [{minimumSold: 5, maximumSold: 9}],
    });
  });

  test('packs from other markets for a first visit', async () => {
    await addPastEvent('Old Town', '2027-06-05', 4);

    expect(await getNewEventPlan('Riverside')).toMatchObject({
      isSameMarket: false,
      averageProfitMinor: null,
      packList: [{minimumSold: 4, maximumSold: 4}],
    });
  });

  test('has no pack list while the only other event is active', async () => {
    await addActiveEvent(database, {name: 'Riverside'});
    await addSale(database, honey);

    expect((await getNewEventPlan('Riverside')).packList).toEqual([]);
  });

  test('averages the profit of the market', async () => {
    await addPastEvent('Riverside', '2027-05-01', 2);
    await addPastEvent('Riverside', '2027-05-08', 5);
    await addPastEvent('Old Town', '2027-06-05', 20);

    expect((await getNewEventPlan('Riverside')).averageProfitMinor).toBe(1750);
  });

  test('takes the gross margin only from sales in the range', async () => {
    await addSaleAt('2026-06-30T17:00', {discountMinor: 400});
    await addSaleAt('2026-07-01T17:00');

    expect((await getNewEventPlan('Riverside')).salesNeededMinor).toBe(4800);
  });
});

describe('getEventTiming', () => {
  let eventId;

  beforeEach(async () => {
    eventId = await addActiveEvent(database);
  });

  test('sums the time from first to last sale of each day', async () => {
    await addSaleAt('2027-06-12T17:00');
    await addSaleAt('2027-06-12T19:00');
    await addSaleAt('2027-06-13T17:00');
    await addSaleAt('2027-06-13T17:30');

    expect(await database.read(getEventTiming, eventId)).toMatchObject({
      dayCount: 2,
      sellingDurationMs: 9_000_000,
    });
  });

  test('groups sales by the hour where they were made', async () => {
    await addSaleAt('2027-06-13T02:10');
    await addSaleAt('2027-06-13T02:59', {qty: 2});
    await addSaleAt('2027-06-13T03:00');

    expect((await database.read(getEventTiming, eventId)).hourlySales).toEqual([
      {hour: 19, saleCount: 2, revenueMinor: 2400},
      {hour: 20, saleCount: 1, revenueMinor: 800},
    ]);
  });

  test('leaves out a deleted sale', async () => {
    const sale = await addSaleAt('2027-06-12T17:00');

    await database.write(deleteSale, sale.id);

    expect(await database.read(getEventTiming, eventId)).toEqual({
      dayCount: 0,
      sellingDurationMs: 0,
      hourlySales: [],
    });
  });
});
