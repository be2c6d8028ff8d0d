import {getSaleLocalTime} from '../domain/dates';
import {selectRecords} from './records';
import {attachSaleLines} from './saleLists';
import {EVENTS} from './tables';
import {attachEventTotals, getDailyLogTotals} from './totals';

/**
 * The shortest range that has `today` and every sale, expense and event.
 *
 * @returns {Promise<import('../domain/dateRange').DateRange>}
 */
export async function getAllTimeRange(connection, today) {
  const [range] = await connection.query(
    `SELECT min(date) AS start_date, max(date) AS end_date FROM (
       SELECT ? AS date
       UNION ALL SELECT day FROM daily_sales
       UNION ALL SELECT date FROM expenses WHERE deleted_at IS NULL
       UNION ALL SELECT date FROM events WHERE deleted_at IS NULL
     )`,
    [today],
  );
  return range;
}

/**
 * One page of a range's sales, oldest first, each with its `lines`, `eventName`, `date` and `time`.
 *
 * @param {import('../domain/dateRange').DateRange} range
 * @param {{after?: object, limit: number}} page `after` is the last sale of the previous page.
 */
export async function listSalesForExport(connection, range, {after, limit}) {
  const sales = await connection.query(
    `SELECT sales.*, events.name AS event_name
     FROM sales INDEXED BY sales_by_day LEFT JOIN events ON events.id = event_id
     WHERE sales.deleted_at IS NULL AND (day, sold_at, sales.id) > (?, ?, ?) AND day <= ?
     ORDER BY day, sold_at, sales.id LIMIT ?`,
    [
      after?.day ?? range.startDate,
      after?.soldAt ?? '',
      after?.id ?? '',
      range.endDate,
      limit,
    ],
  );
  return attachSaleLines(
    connection,
    sales.map(sale => ({...sale, ...getSaleLocalTime(sale)})),
  );
}

/** A range's expenses, oldest first, with one `card_fees` row for each day and event that has fees. */
export function listExpensesForExport(connection, {startDate, endDate}) {
  return connection.query(
    `SELECT expense.*, events.name AS event_name
     FROM (
       SELECT id, date, event_id, category, note, amount_minor, included_in_unit_cost
       FROM expenses WHERE deleted_at IS NULL AND date BETWEEN ? AND ?
       UNION ALL
       SELECT NULL, day, event_id, 'card_fees', NULL, card_fee_minor, 0
       FROM daily_sales WHERE card_fee_minor > 0 AND day BETWEEN ? AND ?
     ) AS expense
     LEFT JOIN events ON events.id = event_id
     ORDER BY expense.date, expense.id NULLS LAST`,
    [startDate, endDate, startDate, endDate],
  );
}

/**
 * The events that are dated in a range or have a sale in it, each with all its `totals`. A last
 * row has only `totals`, for the range's records without an event, if there are any.
 */
export async function listEventsForExport(connection, range) {
  const {startDate, endDate} = range;
  const events = await selectRecords(
    connection,
    EVENTS,
    `WHERE deleted_at IS NULL AND (
       date BETWEEN ? AND ? OR id IN (SELECT event_id FROM daily_sales WHERE day BETWEEN ? AND ?)
     ) ORDER BY date, id`,
    [startDate, endDate, startDate, endDate],
  );
  const rows = await attachEventTotals(connection, events);
  const totals = await getDailyLogTotals(connection, range);
  return totals.saleCount > 0 || totals.expensesMinor > 0
    ? [...rows, {totals}]
    : rows;
}
