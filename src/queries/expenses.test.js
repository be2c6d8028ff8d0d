import {
  addEvent,
  addExpense,
  addProduct,
  addSale,
  createTestDatabase,
  TEST_DATE,
} from '../../test/factories';
import {getEvent} from './eventLists';
import {deleteEvent} from './events';
import {listExpenseMonths, listExpenses} from './expenseLists';
import {deleteExpense, getBoothFee, getExpense, saveExpense} from './expenses';
import {getRangeTotals} from './totals';
import {setCardFee} from './userSettings';

const TEST_DAY = {startDate: TEST_DATE, endDate: TEST_DATE};
const IN_UNIT_COST = {category: 'materials', includedInUnitCost: true};

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function getExpensesTotal() {
  return (await database.read(getRangeTotals, TEST_DAY)).expensesMinor;
}

test('keeps the fields that an edit does not pass', async () => {
  const id = await addExpense(database, {note: 'Fuel'});

  await database.write(saveExpense, {id, amountMinor: 3500});

  expect(await database.read(getExpense, id)).toMatchObject({
    amountMinor: 3500,
    category: 'travel',
    note: 'Fuel',
  });
});

test('removes a deleted expense from the totals', async () => {
  const id = await addExpense(database);

  await database.write(deleteExpense, id);

  expect(await getExpensesTotal()).toBe(0);
});

test('refuses an expense for a deleted event', async () => {
  const eventId = await addEvent(database);
  await database.write(deleteEvent, eventId);

  await expect(addExpense(database, {eventId})).rejects.toMatchObject({
    code: 'recordDeleted',
  });
});

describe('materials in unit costs', () => {
  test('are left out of the totals', async () => {
    await addExpense(database, IN_UNIT_COST);

    expect(await getExpensesTotal()).toBe(0);
  });

  test('count once they move to another category', async () => {
    const id = await addExpense(database, IN_UNIT_COST);

    await database.write(saveExpense, {id, category: 'supplies'});

    expect(await getExpensesTotal()).toBe(3000);
  });
});

describe('booth fee', () => {
  let eventId;

  beforeEach(async () => {
    eventId = await addEvent(database, {date: '2027-06-19'});
  });

  function addBoothFee(fields) {
    return addExpense(database, {category: 'booth_fee', eventId, ...fields});
  }

  test('takes the date of its event', async () => {
    await addBoothFee();

    expect((await database.read(getBoothFee, eventId)).date).toBe('2027-06-19');
  });

  test('exists once for an event', async () => {
    await addBoothFee();

    await addBoothFee({amountMinor: 4500});

    expect(await database.read(listExpenses, {eventId})).toMatchObject([
      {amountMinor: 4500},
    ]);
  });

  test('shows an edit on its event', async () => {
    const id = await addBoothFee();

    await database.write(saveExpense, {id, amountMinor: 3500});

    expect((await database.read(getEvent, eventId)).boothFeeMinor).toBe(3500);
  });

  test('is deleted by an amount of 0', async () => {
    const id = await addBoothFee();

    await database.write(saveExpense, {id, amountMinor: 0});

    expect(await database.read(getBoothFee, eventId)).toBeNull();
  });

  test('keeps the amount and note of an expense that becomes it', async () => {
    const id = await addExpense(database, {eventId, note: 'Corner pitch'});

    await database.write(saveExpense, {id, category: 'booth_fee'});

    expect(await database.read(listExpenses, {})).toMatchObject([
      {category: 'booth_fee', amountMinor: 3000, note: 'Corner pitch'},
    ]);
  });

  test('is an ordinary expense without an event', async () => {
    await addBoothFee({eventId: null});
    await addBoothFee({eventId: null});

    expect(await getExpensesTotal()).toBe(6000);
  });
});

describe('listExpenseMonths', () => {
  beforeEach(async () => {
    await addExpense(database, {date: '2027-03-31', amountMinor: 1200});
    await addExpense(database, {date: '2027-06-01', amountMinor: 900});
    await addExpense(database, {...IN_UNIT_COST, date: '2027-06-30'});
    await database.write(setCardFee, {
      cardFeeBasisPoints: 260,
      cardFeeFixedMinor: 10,
    });
    await addSale(database, await addProduct(database), {method: 'card'});
  });

  function listMonths(options) {
    return database.read(listExpenseMonths, {
      category: null,
      limit: 12,
      ...options,
    });
  }

  test('totals each month with card fees and without materials in unit costs', async () => {
    expect(await listMonths()).toMatchObject([
      {
        month: '2027-06',
        totalMinor: 931,
        cardFeeMinor: 31,
        expenses: [{date: '2027-06-30'}, {date: '2027-06-01'}],
      },
      {month: '2027-03', totalMinor: 1200, cardFeeMinor: 0},
    ]);
  });

  test('filters by category', async () => {
    expect(await listMonths({category: 'materials'})).toMatchObject([
      {month: '2027-06', cardFeeMinor: 0, expenses: [{category: 'materials'}]},
    ]);
  });

  test('filters by card fees', async () => {
    expect(await listMonths({category: 'card_fees'})).toEqual([
      {month: '2027-06', totalMinor: 31, cardFeeMinor: 31, expenses: []},
    ]);
  });

  test('continues after the last month of the previous page', async () => {
    const [after] = await listMonths({limit: 1});

    expect(await listMonths({after})).toMatchObject([
      {month: '2027-03', expenses: [{amountMinor: 1200}]},
    ]);
  });
});
