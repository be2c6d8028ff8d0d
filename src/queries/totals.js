import {sumBy} from '../domain/money';
import {calculateProfit} from '../domain/profit';
import {encodeList, JSON_LIST} from './records';

/**
 * @typedef {object} Totals
 * @property {number} saleCount
 * @property {number} revenueMinor
 * @property {number} cashMinor
 * @property {number} cardMinor
 * @property {number} costMinor Cost of goods.
 * @property {number} cardFeeMinor
 * @property {number} recordedExpensesMinor Expense records that count towards profit.
 * @property {number} expensesMinor Recorded expenses plus card fees.
 * @property {number} profitMinor
 * @property {number|null} marginTenths
 *
 * @typedef {import('../domain/dateRange').DateRange} DateRange
 */

const SUMMED_FIELDS = [
  'saleCount',
  'revenueMinor',
  'cashMinor',
  'cardMinor',
  'costMinor',
  'cardFeeMinor',
  'recordedExpensesMinor',
];

/**
 * @param {Totals[]} rows
 * @returns {Totals} All zero for an empty list.
 */
export function combineTotals(rows) {
  const sums = Object.fromEntries(
    SUMMED_FIELDS.map(field => [field, sumBy(rows, row => row[field])]),
  );
  return {...sums, ...calculateProfit(sums)};
}

/** `groupColumn` and `condition` are constant SQL over `day` and `event_id`. */
async function selectTotals(connection, groupColumn, condition, parameters) {
  const rows = await connection.query(
    `SELECT ${groupColumn}, sum(sale_count) AS sale_count, sum(revenue_minor) AS revenue_minor,
       sum(cash_minor) AS cash_minor, sum(card_minor) AS card_minor, sum(cost_minor) AS cost_minor,
       sum(card_fee_minor) AS card_fee_minor, sum(expense_minor) AS recorded_expenses_minor
     FROM (
       SELECT day, event_id, sale_count, revenue_minor, cash_minor, card_minor, cost_minor,
         card_fee_minor, 0 AS expense_minor
       FROM daily_sales WHERE ${condition}
       UNION ALL
       SELECT date AS day, event_id, 0, 0, 0, 0, 0, 0, amount_minor
       FROM counted_expenses WHERE ${condition}
     )
     GROUP BY ${groupColumn} ORDER BY ${groupColumn}`,
    [...parameters, ...parameters],
  );
  return rows.map(row => ({...row, ...calculateProfit(row)}));
}

/**
 * @param {DateRange} range
 * @returns {Promise<Array<Totals & {day: string}>>} Days with a sale or an expense, oldest first.
 */
export function listDailyTotals(connection, {startDate, endDate}) {
  return selectTotals(connection, 'day', 'day BETWEEN ? AND ?', [
    startDate,
    endDate,
  ]);
}

/** @param {DateRange} range */
export async function getRangeTotals(connection, range) {
  return combineTotals(await listDailyTotals(connection, range));
}

/**
 * The sales and expenses of a range that belong to no event.
 *
 * @param {DateRange} range
 */
export async function getDailyLogTotals(connection, {startDate, endDate}) {
  // The unary plus makes SQLite use the date index instead of the event index.
  const condition = 'day BETWEEN ? AND ? AND +event_id IS NULL';
  return combineTotals(
    await selectTotals(connection, 'day', condition, [startDate, endDate]),
  );
}

/** Returns each event with `totals` for all its sales and expenses, whatever their dates. */
export async function attachEventTotals(connection, events) {
  const rows = await selectTotals(
    connection,
    'event_id',
    `event_id IN ${JSON_LIST}`,
    [encodeList(events.map(event => event.id))],
  );
  const totalsByEventId = new Map(
    rows.map(({eventId, ...totals}) => [eventId, totals]),
  );
  return events.map(event => ({
    ...event,
    totals: totalsByEventId.get(event.id) ?? combineTotals([]),
  }));
}

/** @returns {Promise<Totals>} */
export async function getEventTotals(connection, eventId) {
  const [{totals}] = await attachEventTotals(connection, [{id: eventId}]);
  return totals;
}
