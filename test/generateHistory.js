import fc from 'fast-check';
import {EXPENSE_CATEGORIES} from '../src/domain/expense';
import {endEvent, startEvent, updateEvent} from '../src/queries/events';
import {deleteExpense} from '../src/queries/expenses';
import {createSale, deleteSale, updateSale} from '../src/queries/sales';
import {setCardFee} from '../src/queries/userSettings';
import {
  addEvent,
  addExpense,
  addProduct,
  createTestDatabase,
} from './factories';

export const HISTORY_DAYS = [
  '2027-05-30',
  '2027-05-31',
  '2027-06-01',
  '2027-06-02',
  '2027-06-03',
];

const day = fc.constantFrom(...HISTORY_DAYS);
const amount = fc.integer({min: 0, max: 100_000});
const anyEventIndex = fc.nat(2);
const optionalEventIndex = fc.option(anyEventIndex, {freq: 3});
const saleFields = {
  lines: fc.array(
    fc.record({
      productIndex: fc.option(fc.nat(2)),
      qty: fc.integer({min: 1, max: 20}),
      unitPriceMinor: fc.integer({min: 100, max: 100_000}),
      unitCostMinor: amount,
    }),
    {minLength: 1, maxLength: 3},
  ),
  method: fc.constantFrom('cash', 'card', 'mixed'),
  cashMinor: fc.integer({min: 1, max: 49}),
  discountMinor: fc.nat(50),
  saleTime: fc.record({
    soldAt: fc
      .tuple(day, fc.constantFrom('00:00', '06:59', '15:00', '23:59'))
      .map(([date, time]) => `${date}T${time}:00.000Z`),
    utcOffsetMinutes: fc.constantFrom(-420, 0, 345, 540),
  }),
};

function defineAction(type, weight, fields) {
  return {weight, arbitrary: fc.record({type: fc.constant(type), ...fields})};
}

/** A random sequence of a vendor's actions, for `applyHistory`. */
export const historyArbitrary = fc.array(
  fc.oneof(
    defineAction('sell', 8, saleFields),
    defineAction('editSale', 3, {
      ...saleFields,
      index: fc.nat(),
      eventIndex: optionalEventIndex,
    }),
    defineAction('deleteSale', 2, {index: fc.nat()}),
    defineAction('addExpense', 4, {
      amountMinor: fc.integer({min: 1, max: 100_000}),
      category: fc.constantFrom(...EXPENSE_CATEGORIES),
      date: day,
      includedInUnitCost: fc.boolean(),
      eventIndex: optionalEventIndex,
    }),
    defineAction('deleteExpense', 1, {index: fc.nat()}),
    defineAction('startEvent', 3, {eventIndex: anyEventIndex}),
    defineAction('endEvent', 1, {eventIndex: anyEventIndex}),
    defineAction('editEvent', 2, {
      eventIndex: anyEventIndex,
      date: day,
      boothFeeMinor: amount,
    }),
    defineAction('setCardFee', 1, {
      cardFeeBasisPoints: fc.nat(500),
      cardFeeFixedMinor: fc.nat(30),
    }),
  ),
  {minLength: 10, maxLength: 40},
);

/** Runs the actions on a new database with three products and three events. */
export async function applyHistory(actions) {
  // Sequential ids make a seed reproduce the same history.
  let idCount = 0;
  const database = await createTestDatabase({
    createId: () =>
      `00000000-0000-7000-8000-${String(idCount++).padStart(12, '0')}`,
  });
  const productIds = [];
  const eventIds = [];
  for (const name of ['First', 'Second', 'Third']) {
    productIds.push((await addProduct(database, {name})).id);
    eventIds.push(await addEvent(database, {name, date: HISTORY_DAYS[2]}));
  }

  const getEventId = index => eventIds[index] ?? null;
  const buildDraft = ({lines, ...fields}) => ({
    ...fields,
    lines: lines.map(({productIndex, ...line}) => ({
      ...line,
      productId: productIds[productIndex] ?? null,
    })),
  });
  async function writeExisting(table, index, write) {
    const rows = await database.read(connection =>
      connection.query(
        `SELECT id FROM ${table} WHERE deleted_at IS NULL ORDER BY id`,
      ),
    );
    if (rows.length > 0) {
      await write(rows[index % rows.length].id);
    }
  }

  const handlers = {
    sell: fields => database.write(createSale, buildDraft(fields)),
    editSale: ({index, eventIndex, ...fields}) =>
      writeExisting('sales', index, id =>
        database.write(updateSale, {
          ...buildDraft(fields),
          id,
          eventId: getEventId(eventIndex),
        }),
      ),
    deleteSale: ({index}) =>
      writeExisting('sales', index, id => database.write(deleteSale, id)),
    addExpense: ({eventIndex, ...fields}) =>
      addExpense(database, {...fields, eventId: getEventId(eventIndex)}),
    deleteExpense: ({index}) =>
      writeExisting('expenses', index, id => database.write(deleteExpense, id)),
    startEvent: ({eventIndex}) =>
      database.write(startEvent, eventIds[eventIndex]),
    endEvent: ({eventIndex}) =>
      database.write(endEvent, {id: eventIds[eventIndex]}),
    editEvent: ({eventIndex, ...fields}) =>
      database.write(updateEvent, {...fields, id: eventIds[eventIndex]}),
    setCardFee: fields => database.write(setCardFee, fields),
  };
  for (const {type, ...fields} of actions) {
    await handlers[type](fields);
  }
  return {database, eventIds};
}
