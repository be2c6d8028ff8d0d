import {CARD_FEES_CATEGORY} from '../domain/expense';
import {combineFilters} from './filters';
import {decodeRows} from './records';
import {EXPENSES} from './tables';

const END_OF_TIME = '9999-99';

/**
 * Expenses with their `eventName`, latest first.
 *
 * @param {{eventId?: string, range?: import('../domain/dateRange').DateRange, isDailyLog?: boolean,
 *   category?: string}} filter `isDailyLog` selects the expenses with no event.
 */
export async function listExpenses(
  connection,
  {eventId, range, isDailyLog, category},
) {
  const {condition, parameters} = combineFilters([
    ['deleted_at IS NULL'],
    eventId && ['event_id = ?', eventId],
    isDailyLog && ['event_id IS NULL'],
    range && ['date BETWEEN ? AND ?', range.startDate, range.endDate],
    category && ['category = ?', category],
  ]);
  const rows = await connection.query(
    `SELECT *, (SELECT name FROM events WHERE events.id = event_id) AS event_name
     FROM expenses WHERE ${condition}
     ORDER BY date DESC, created_at DESC, id DESC`,
    parameters,
  );
  return decodeRows(EXPENSES, rows);
}

/**
 * One page of the months that have expenses or card fees, latest first. `totalMinor` leaves out
 * what is already in unit costs.
 *
 * @param {{category: string|null, after?: {month: string}|null, limit: number}} options
 *   `category` may be CARD_FEES_CATEGORY, or null for all. `after` ends the previous page.
 * @returns {Promise<Array<{month: string, totalMinor: number, cardFeeMinor: number, expenses: object[]}>>}
 */
export async function listExpenseMonths(connection, {category, after, limit}) {
  const months = await connection.query(
    `SELECT substr(day, 1, 7) AS month, sum(amount_minor + card_fee_minor) AS total_minor,
       sum(card_fee_minor) AS card_fee_minor
     FROM (
       SELECT date AS day, category, iif(included_in_unit_cost, 0, amount_minor) AS amount_minor,
         0 AS card_fee_minor
       FROM expenses WHERE deleted_at IS NULL
       UNION ALL
       SELECT day, ?, 0, card_fee_minor FROM daily_sales WHERE card_fee_minor > 0
     )
     WHERE day < ? AND category = coalesce(?, category)
     GROUP BY month ORDER BY month DESC LIMIT ?`,
    [CARD_FEES_CATEGORY, after?.month ?? END_OF_TIME, category, limit],
  );
  if (months.length === 0) {
    return [];
  }
  const expenses = await listExpenses(connection, {
    category,
    range: {
      startDate: `${months.at(-1).month}-01`,
      endDate: `${months[0].month}-31`,
    },
  });
  return months.map(row => ({
    ...row,
    expenses: expenses.filter(({date}) => date.startsWith(row.month)),
  }));
}
