import fc from 'fast-check';
import {
  applyHistory,
  HISTORY_DAYS,
  historyArbitrary,
} from '../../test/generateHistory';
import {
  calculateReferenceCategories,
  calculateReferenceProducts,
  calculateReferenceTotals,
  filterRecords,
  readBaseRecords,
} from '../../test/referenceTotals';
import {listProductSales} from './productSales';
import {getReport} from './report';
import {getEventTotals, getRangeTotals} from './totals';

const RANGE = {startDate: '2027-06-01', endDate: '2027-06-02'};
const PREVIOUS_RANGE = {startDate: '2027-05-30', endDate: '2027-05-31'};

/** Calls `checkFigures({database, eventIds, records})` after each of many random histories. */
function assertForAnyHistory(checkFigures) {
  return fc.assert(
    fc.asyncProperty(historyArbitrary, async actions => {
      const {database, eventIds} = await applyHistory(actions);
      const records = await database.read(readBaseRecords);
      await checkFigures({database, eventIds, records});
    }),
    {seed: 2027, numRuns: 40},
  );
}

function selectRange(records, {startDate, endDate}) {
  return filterRecords(records, ({day}) => day >= startDate && day <= endDate);
}

function selectDay(records, day) {
  return filterRecords(records, record => record.day === day);
}

function selectEvent(records, eventId) {
  return filterRecords(records, record => record.eventId === eventId);
}

function expectTotals(totals, records) {
  expect(totals).toMatchObject(calculateReferenceTotals(records));
}

function expectProducts(products, records) {
  const figuresById = Object.fromEntries(
    products.map(({productId, quantity, profitMinor}) => [
      productId,
      {quantity, profitMinor},
    ]),
  );
  expect(figuresById).toEqual(calculateReferenceProducts(records));
}

describe('after any history, the base records agree with', () => {
  test('a day’s totals on Today', () =>
    assertForAnyHistory(async ({database, records}) => {
      for (const day of HISTORY_DAYS) {
        const range = {startDate: day, endDate: day};
        expectTotals(
          await database.read(getRangeTotals, range),
          selectDay(records, day),
        );
      }
    }));

  test('an event’s totals and products on Today and Event detail', () =>
    assertForAnyHistory(async ({database, eventIds, records}) => {
      for (const eventId of eventIds) {
        const eventRecords = selectEvent(records, eventId);
        expectTotals(
          await database.read(getEventTotals, eventId),
          eventRecords,
        );
        expectProducts(
          await database.read(listProductSales, {eventId}),
          eventRecords,
        );
      }
    }));

  test('a report’s totals, products and expense categories', () =>
    assertForAnyHistory(async ({database, records}) => {
      const report = await database.read(getReport, RANGE);
      const rangeRecords = selectRange(records, RANGE);

      expectTotals(report.totals, rangeRecords);
      expectTotals(report.previousTotals, selectRange(records, PREVIOUS_RANGE));
      expectProducts(report.products, rangeRecords);
      expect(
        Object.fromEntries(
          report.expenseCategories.map(row => [row.category, row.amountMinor]),
        ),
      ).toEqual(calculateReferenceCategories(rangeRecords));
    }));

  test('a report’s rows by day', () =>
    assertForAnyHistory(async ({database, records}) => {
      const {days} = await database.read(getReport, RANGE);
      const {sales, expenses} = selectRange(records, RANGE);
      const expectedDays = new Set([...sales, ...expenses].map(({day}) => day));

      expect(days.map(({day}) => day)).toEqual([...expectedDays].sort());
      days.forEach(totals =>
        expectTotals(totals, selectDay(records, totals.day)),
      );
    }));

  test('a report’s rows by event', () =>
    assertForAnyHistory(async ({database, records}) => {
      const {events, dailyLogTotals} = await database.read(getReport, RANGE);
      const rangeRecords = selectRange(records, RANGE);
      const soldEventIds = rangeRecords.sales.flatMap(
        sale => sale.eventId ?? [],
      );

      expect(events.map(({id}) => id)).toEqual(
        expect.arrayContaining(soldEventIds),
      );
      events.forEach(({id, totals}) =>
        expectTotals(totals, selectEvent(records, id)),
      );
      expectTotals(dailyLogTotals, selectEvent(rangeRecords, null));
    }));
});
