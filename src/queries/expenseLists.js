import {decodeRows} from './records';
import {EXPENSES} from './tables';

/**
 * Expenses with their `eventName`, latest first.
 *
 * @param {{eventId?: string, day?: string, category?: string, after?: object, limit?: number}} options
 *   `after` is the last expense of the previous page. Without `limit`, all rows are returned.
 */
export async function listExpenses(
  connection,
  {eventId, day, category, after, limit = -1} = {},
) {
  const filters = [
    ['deleted_at IS NULL'],
    eventId && ['event_id = ?', eventId],
    day && ['date = ?', day],
    category && ['category = ?', category],
    after && [
      '(date, created_at, id) < (?, ?, ?)',
      after.date,
      after.createdAt,
      after.id,
    ],
  ].filter(Boolean);
  const rows = await connection.query(
    `SELECT *, (SELECT name FROM events WHERE events.id = event_id) AS event_name
     FROM expenses WHERE ${filters.map(([condition]) => condition).join(' AND ')}
     ORDER BY date DESC, created_at DESC, id DESC LIMIT ?`,
    [...filters.flatMap(([, ...parameters]) => parameters), limit],
  );
  return decodeRows(EXPENSES, rows);
}
