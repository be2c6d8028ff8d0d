/** @jest-environment ./test/TimeZoneEnvironment.js */
import {
  addActiveEvent,
  addEvent,
  addExpense,
  addProduct,
  addSale,
  createTestClock,
  createTestDatabase,
} from '../../test/factories';
import {endEvent} from './events';
import {listExpenses} from './expenseLists';
import {listProductSales} from './productSales';
import {updateProduct, removeProduct} from './products';
import {getReport} from './report';
import {listSales} from './saleLists';
import {setCardFee} from './userSettings';

const {setTimeZone} = globalThis;
const JUNE = {startDate: '2027-06-01', endDate: '2027-06-30'};

let clock;
let database;
let product;

beforeEach(async () => {
  setTimeZone('UTC');
  clock = createTestClock();
  database = await createTestDatabase({clock});
  product = await addProduct(database, {priceMinor: 800, unitCostMinor: 300});
});

function addSaleAt(timestamp, fields) {
  clock.setTime(timestamp);
  return addSale(database, product, fields);
}

async function listSaleCountsByDay(range) {
  const {days} = await database.read(getReport, range);
  return days.map(({day, saleCount}) => [day, saleCount]);
}

describe('days', () => {
  test('keeps an evening sale in Los Angeles with that day’s expense when viewed in Tokyo', async () => {
    setTimeZone('America/Los_Angeles');
    await addSaleAt('2027-06-12T19:30:00-07:00');
    await addExpense(database, {date: '2027-06-12', amountMinor: 200});
    setTimeZone('Asia/Tokyo');

    const {days} = await database.read(getReport, JUNE);

    expect(days).toMatchObject([
      {day: '2027-06-12', revenueMinor: 800, expensesMinor: 200},
    ]);
  });

  test.each([
    ['America/Los_Angeles', '-07:00'],
    ['Asia/Kathmandu', '+05:45'],
    ['Pacific/Kiritimati', '+14:00'],
  ])('splits sales at midnight in %s', async (timeZone, offset) => {
    setTimeZone(timeZone);
    await addSaleAt(`2027-06-12T23:59:59.999${offset}`);
    await addSaleAt(`2027-06-13T00:00:00.000${offset}`);

    expect(await listSaleCountsByDay(JUNE)).toEqual([
      ['2027-06-12', 1],
      ['2027-06-13', 1],
    ]);
  });

  test.each([
    ['2027-03-14', '-08:00', '-07:00'],
    ['2027-11-07', '-07:00', '-08:00'],
  ])(
    'keeps both ends of %s, when the clocks change, in one day',
    async (day, firstOffset, lastOffset) => {
      setTimeZone('America/Los_Angeles');
      await addSaleAt(`${day}T00:00:00${firstOffset}`);
      await addSaleAt(`${day}T23:59:59${lastOffset}`);

      expect(await listSaleCountsByDay({startDate: day, endDate: day})).toEqual(
        [[day, 2]],
      );
    },
  );

  test('totals the previous period separately', async () => {
    await addSaleAt('2027-05-01T12:00:00Z', {qty: 4});
    await addSaleAt('2027-05-31T12:00:00Z', {qty: 2});
    await addSaleAt('2027-06-01T12:00:00Z');

    expect(await database.read(getReport, JUNE)).toMatchObject({
      totals: {revenueMinor: 800},
      previousTotals: {revenueMinor: 1600},
    });
  });
});

describe('months', () => {
  test('are absent from a range of 92 days', async () => {
    const {months} = await database.read(getReport, {
      startDate: '2027-03-01',
      endDate: '2027-05-31',
    });

    expect(months).toBeNull();
  });

  test('include the empty ones between sales in a range of 93 days', async () => {
    await addSaleAt('2027-03-01T12:00:00Z');
    await addSaleAt('2027-03-31T12:00:00Z');
    await addSaleAt('2027-05-01T12:00:00Z');

    const {months} = await database.read(getReport, {
      startDate: '2027-03-01',
      endDate: '2027-06-01',
    });

    expect(months).toMatchObject([
      {month: '2027-03', profitMinor: 1000},
      {month: '2027-04', profitMinor: 0},
      {month: '2027-05', profitMinor: 500},
    ]);
  });
});

describe('events', () => {
  test('have their whole profit when part of it is outside the range', async () => {
    await addActiveEvent(database, {date: '2027-05-31', boothFeeMinor: 300});
    await addSaleAt('2027-05-31T12:00:00Z');
    await addSaleAt('2027-06-01T12:00:00Z');

    expect(await database.read(getReport, JUNE)).toMatchObject({
      totals: {profitMinor: 500},
      events: [{totals: {profitMinor: 700}}],
    });
  });

  test('without sales are listed only if they were started in the range', async () => {
    await addEvent(database, {name: 'Planned'});
    await addActiveEvent(database, {name: 'Earlier', date: '2027-05-30'});
    await addActiveEvent(database, {name: 'Started'});

    const {events} = await database.read(getReport, JUNE);

    expect(events.map(event => event.name)).toEqual(['Started']);
  });
});

test('breaks expenses down by category, with card fees and without materials in unit costs', async () => {
  await database.write(setCardFee, {
    cardFeeBasisPoints: 260,
    cardFeeFixedMinor: 10,
  });
  await addSale(database, product, {method: 'card'});
  await addExpense(database, {category: 'travel', amountMinor: 1200});
  await addExpense(database, {category: 'supplies', amountMinor: 500});
  await addExpense(database, {category: 'materials', includedInUnitCost: true});

  const {expenseCategories} = await database.read(getReport, JUNE);

  expect(expenseCategories).toEqual([
    {category: 'supplies', amountMinor: 500},
    {category: 'travel', amountMinor: 1200},
    {category: 'card_fees', amountMinor: 31},
  ]);
});

describe('product sales', () => {
  const listJuneSales = () => database.read(listProductSales, {range: JUNE});

  test('use the copied cost, before discounts', async () => {
    await addSale(database, product, {qty: 2, discountMinor: 100});
    await database.write(updateProduct, {id: product.id, unitCostMinor: 700});

    expect(await listJuneSales()).toMatchObject([
      {quantity: 2, profitMinor: 1000},
    ]);
  });

  test('include an archived product', async () => {
    await addSale(database, product);
    await database.write(removeProduct, product.id);

    expect(await listJuneSales()).toMatchObject([{name: 'Honey jar'}]);
  });

  test('of an event leave out other sales of the same day', async () => {
    const eventId = await addActiveEvent(database);
    await addSale(database, product, {qty: 2});
    await database.write(endEvent, {id: eventId});
    await addSale(database, product, {qty: 5});

    expect(await database.read(listProductSales, {eventId})).toMatchObject([
      {quantity: 2},
    ]);
  });
});

describe('the daily log of a range', () => {
  const filter = {range: JUNE, isDailyLog: true};

  test('lists only its sales with no event', async () => {
    await addSaleAt('2027-05-31T12:00:00Z', {qty: 1});
    await addSaleAt('2027-06-05T12:00:00Z', {qty: 2});
    await addActiveEvent(database);
    await addSaleAt('2027-06-12T12:00:00Z', {qty: 3});

    const sales = await database.read(listSales, filter);

    expect(sales).toMatchObject([{totalMinor: 1600}]);
  });

  test('lists only its expenses with no event', async () => {
    await addExpense(database, {date: '2027-07-01', amountMinor: 100});
    await addExpense(database, {date: '2027-06-30', amountMinor: 200});
    await addEvent(database, {boothFeeMinor: 300});

    const expenses = await database.read(listExpenses, filter);

    expect(expenses).toMatchObject([{amountMinor: 200}]);
  });
});
