import {
  addActiveEvent,
  addEvent,
  addExpense,
  addProduct,
  addSale,
  createTestClock,
  createTestDatabase,
  TEST_DATE,
} from '../../test/factories';
import {
  getEvent,
  listEndedEvents,
  listEventNames,
  listLatestMarketEvents,
  listPlannedEvents,
} from './eventLists';
import {
  deleteEvent,
  endEvent,
  getActiveEvent,
  saveEvent,
  startEvent,
  updateEvent,
} from './events';
import {listExpenses} from './expenseLists';
import {getBoothFee} from './expenses';

let clock;
let database;

beforeEach(async () => {
  clock = createTestClock();
  database = await createTestDatabase({clock});
});

describe('booth fee', () => {
  let id;

  beforeEach(async () => {
    id = await addEvent(database, {boothFeeMinor: 3000});
  });

  test('is stored as an expense on the date of the event', async () => {
    expect(await database.read(listExpenses, {eventId: id})).toMatchObject([
      {category: 'booth_fee', amountMinor: 3000, date: '2027-06-12'},
    ]);
  });

  test('follows a changed date', async () => {
    await database.write(updateEvent, {id, date: '2027-06-19'});

    expect(await database.read(getBoothFee, id)).toMatchObject({
      amountMinor: 3000,
      date: '2027-06-19',
    });
  });

  test('is deleted when set to 0', async () => {
    await database.write(updateEvent, {id, boothFeeMinor: 0});

    expect(await database.read(listExpenses, {eventId: id})).toEqual([]);
  });

  test('is one expense after it is removed and set again', async () => {
    await database.write(updateEvent, {id, boothFeeMinor: 0});
    await database.write(updateEvent, {id, boothFeeMinor: 3500});

    expect(await database.read(listExpenses, {eventId: id})).toMatchObject([
      {amountMinor: 3500},
    ]);
  });

  test('counts against the profit of the event', async () => {
    await database.write(startEvent, id);
    await addSale(database, await addProduct(database), {qty: 2});

    expect((await database.read(getEvent, id)).totals).toMatchObject({
      profitMinor: -2000,
      marginTenths: -1250,
    });
  });
});

describe('starting and ending', () => {
  test('ends the active event when another starts', async () => {
    const firstId = await addActiveEvent(database);

    const secondId = await addActiveEvent(database);

    expect((await database.read(getEvent, firstId)).status).toBe('ended');
    expect((await database.read(getActiveEvent)).id).toBe(secondId);
  });

  test('creates and starts an event in one write', async () => {
    const id = await database.write(saveEvent, {
      name: 'Night Market',
      date: TEST_DATE,
      boothFeeMinor: 9000,
      startsNow: true,
    });

    expect(await database.read(getEvent, id)).toMatchObject({
      status: 'active',
      boothFeeMinor: 9000,
    });
  });

  test('stores a cash count without changing profit', async () => {
    const id = await addActiveEvent(database);
    await addSale(database, await addProduct(database));

    await database.write(endEvent, {
      id,
      paidOutCashMinor: 200,
      countedCashMinor: 100,
    });

    expect(await database.read(getEvent, id)).toMatchObject({
      status: 'ended',
      paidOutCashMinor: 200,
      countedCashMinor: 100,
      totals: {profitMinor: 500},
    });
  });

  test('keeps the end time of an event that is ended twice', async () => {
    const id = await addActiveEvent(database);
    await database.write(endEvent, {id});
    clock.advanceTime(60_000);

    await database.write(endEvent, {id});

    expect((await database.read(getEvent, id)).endedAt).toBe(
      '2027-06-12T12:00:00.000Z',
    );
  });

  test('clears only the count when an ended event starts again', async () => {
    const id = await addActiveEvent(database, {openingCashMinor: 5000});
    await database.write(endEvent, {
      id,
      paidOutCashMinor: 200,
      countedCashMinor: 4800,
    });

    await database.write(startEvent, id);

    expect(await database.read(getEvent, id)).toMatchObject({
      status: 'active',
      endedAt: null,
      openingCashMinor: 5000,
      paidOutCashMinor: 200,
      countedCashMinor: null,
    });
  });
});

test('drops a last day that a changed date has passed', async () => {
  const id = await addEvent(database, {endDate: '2027-06-13'});

  await database.write(updateEvent, {id, date: '2027-06-19'});

  expect((await database.read(getEvent, id)).endDate).toBeNull();
});

describe('deleting', () => {
  test('deletes the expenses of the event with it', async () => {
    const eventId = await addEvent(database, {boothFeeMinor: 3000});
    await addExpense(database, {eventId});
    await addExpense(database, {note: 'Unrelated'});

    await database.write(deleteEvent, eventId);

    expect(await database.read(listEventNames)).toEqual([]);
    expect(await database.read(listExpenses, {})).toMatchObject([
      {note: 'Unrelated'},
    ]);
  });

  test('refuses an event that has a sale', async () => {
    const id = await addActiveEvent(database);
    await addSale(database, await addProduct(database));

    await expect(database.write(deleteEvent, id)).rejects.toMatchObject({
      code: 'eventHasSales',
    });
  });

  test('refuses to save a deleted event', async () => {
    const id = await addEvent(database);
    await database.write(deleteEvent, id);

    await expect(
      database.write(saveEvent, {id, name: 'Fair'}),
    ).rejects.toMatchObject({
      code: 'recordDeleted',
    });
  });
});

describe('lists', () => {
  test('lists planned events by date with their booth fees', async () => {
    await addEvent(database, {date: '2027-07-01'});
    await addEvent(database, {date: '2027-06-20', boothFeeMinor: 4500});
    await addActiveEvent(database);

    expect(await database.read(listPlannedEvents)).toMatchObject([
      {date: '2027-06-20', boothFeeMinor: 4500},
      {date: '2027-07-01', boothFeeMinor: 0},
    ]);
  });

  test('pages ended events that share a date', async () => {
    for (const name of ['First', 'Second', 'Third', 'Active']) {
      await addActiveEvent(database, {name});
      clock.advanceTime(1000);
    }

    const firstPage = await database.read(listEndedEvents, {limit: 2});
    const secondPage = await database.read(listEndedEvents, {
      after: firstPage[1],
      limit: 2,
    });

    expect([...firstPage, ...secondPage].map(({name}) => name)).toEqual([
      'Third',
      'Second',
      'First',
    ]);
  });

  test('lists the latest event of each market', async () => {
    await addEvent(database, {
      name: 'Night Market',
      date: '2027-06-19',
      boothFeeMinor: 9500,
    });
    await addEvent(database, {name: 'night  market', boothFeeMinor: 9000});

    expect(await database.read(listLatestMarketEvents)).toMatchObject([
      {name: 'Night Market', boothFeeMinor: 9500},
    ]);
  });
});
