import {countRangeDays, getPreviousRange} from '../domain/dateRange';
import {CARD_FEES_CATEGORY, EXPENSE_CATEGORIES} from '../domain/expense';
import {groupDaysByMonth, MAX_DAILY_CHART_DAYS} from '../domain/report';
import {listProductSales} from './productSales';
import {
  attachEventTotals,
  combineTotals,
  getDailyLogTotals,
  getRangeTotals,
  listDailyTotals,
} from './totals';

/**
 * @typedef {import('../domain/dateRange').DateRange} DateRange
 * @typedef {import('./totals').Totals} Totals
 *
 * @typedef {object} Report
 * @property {DateRange} range
 * @property {Totals} totals
 * @property {Totals} previousTotals
 * @property {Array<Totals & {day: string}>} days With a sale or an expense, oldest first.
 * @property {Array<Totals & {month: string}>|null} months Null if the range is plotted by day.
 * @property {Array<{id: string, name: string, date: string, totals: Totals}>} events Oldest first.
 * @property {Totals} dailyLogTotals Of the sales and expenses with no event.
 * @property {Array<{category: string, amountMinor: number}>} expenseCategories
 * @property {import('./productSales').ProductSales[]} products
 */

/**
 * The events that have a sale in the range, or were started and have a day in it, oldest first.
 * Each has the totals of the whole event.
 *
 * @param {DateRange} range
 */
export async function listRangeEvents(connection, {startDate, endDate}) {
  const events = await connection.query(
    `SELECT id, name, date FROM events
     WHERE deleted_at IS NULL AND (
       id IN (SELECT event_id FROM daily_sales WHERE day BETWEEN ? AND ?)
       OR (status <> 'planned' AND coalesce(end_date, date) >= ? AND date <= ?)
     )
     ORDER BY date, started_at, id`,
    [startDate, endDate, startDate, endDate],
  );
  return attachEventTotals(connection, events);
}

/** The categories that have an amount, in the form's order, followed by card fees. */
async function listExpenseCategories(connection, range, cardFeeMinor) {
  const rows = await connection.query(
    `SELECT category, sum(amount_minor) AS amount_minor FROM counted_expenses
     WHERE date BETWEEN ? AND ? GROUP BY category`,
    [range.startDate, range.endDate],
  );
  return [
    ...EXPENSE_CATEGORIES.map(category =>
      rows.find(row => row.category === category),
    ),
    {category: CARD_FEES_CATEGORY, amountMinor: cardFeeMinor},
  ].filter(row => row?.amountMinor > 0);
}

function sumMonths(days) {
  return groupDaysByMonth(days).map(group => ({
    month: group.month,
    ...combineTotals(group.days),
  }));
}

/**
 * Every figure of the Reports tab. It reads the daily summaries and never the sales themselves.
 *
 * @param {DateRange} range
 * @returns {Promise<Report>}
 */
export async function getReport(connection, range) {
  const days = await listDailyTotals(connection, range);
  const totals = combineTotals(days);
  return {
    range,
    totals,
    previousTotals: await getRangeTotals(connection, getPreviousRange(range)),
    days,
    months:
      countRangeDays(range) > MAX_DAILY_CHART_DAYS ? sumMonths(days) : null,
    events: await listRangeEvents(connection, range),
    dailyLogTotals: await getDailyLogTotals(connection, range),
    expenseCategories: await listExpenseCategories(
      connection,
      range,
      totals.cardFeeMinor,
    ),
    products: await listProductSales(connection, {range}),
  };
}
