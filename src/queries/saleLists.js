import {combineFilters} from './filters';
import {encodeList, findRecord, JSON_LIST, selectRecords} from './records';
import {EVENTS, SALES} from './tables';
import {listDailyTotals} from './totals';

const SALES_PAGE_SIZE = 50;

/**
 * Returns each sale with its `lines`. A line has its product's `name`, `iconName` and `photoId`,
 * which are null for a custom amount and for a product that has not synced yet.
 */
export async function attachSaleLines(connection, sales) {
  const lines = await connection.query(
    `SELECT sale_lines.*, name, icon_name, photo_id
     FROM sale_lines LEFT JOIN products ON products.id = product_id
     WHERE sale_id IN ${JSON_LIST} ORDER BY sale_id, line_index`,
    [encodeList(sales.map(sale => sale.id))],
  );
  const linesBySaleId = new Map(sales.map(sale => [sale.id, []]));
  for (const line of lines) {
    linesBySaleId.get(line.saleId).push(line);
  }
  return sales.map(sale => ({...sale, lines: linesBySaleId.get(sale.id)}));
}

/** The sale with its `lines` and `event`, or null. */
export async function getSale(connection, id) {
  const record = await findRecord(connection, SALES, id);
  if (!record || record.deletedAt) {
    return null;
  }
  const [sale] = await attachSaleLines(connection, [record]);
  return {...sale, event: await findRecord(connection, EVENTS, sale.eventId)};
}

/**
 * One page of sales with their lines, newest first.
 *
 * @param {{eventId?: string, day?: string, range?: import('../domain/dateRange').DateRange,
 *   isDailyLog?: boolean, after?: object, limit?: number}} options
 *   `isDailyLog` selects the sales with no event. `after` is the last sale of the previous page.
 */
export async function listSales(
  connection,
  {eventId, day, range, isDailyLog, after, limit = SALES_PAGE_SIZE} = {},
) {
  const {condition, parameters} = combineFilters([
    ['deleted_at IS NULL'],
    eventId && ['event_id = ?', eventId],
    isDailyLog && ['event_id IS NULL'],
    day && ['day = ?', day],
    range && ['day BETWEEN ? AND ?', range.startDate, range.endDate],
    after && [
      '(day, sold_at, id) < (?, ?, ?)',
      after.day,
      after.soldAt,
      after.id,
    ],
  ]);
  const sales = await selectRecords(
    connection,
    SALES,
    `WHERE ${condition}
     ORDER BY day DESC, sold_at DESC, id DESC LIMIT ?`,
    [...parameters, limit],
  );
  return attachSaleLines(connection, sales);
}

/** A page of `listSales`, each sale with the `dayTotals` of all sales on its day. */
export async function listSalesWithDayTotals(connection, page) {
  const sales = await listSales(connection, page);
  if (sales.length === 0) {
    return sales;
  }
  const days = await listDailyTotals(connection, {
    startDate: sales.at(-1).day,
    endDate: sales[0].day,
  });
  const totalsByDay = new Map(days.map(totals => [totals.day, totals]));
  return sales.map(sale => ({...sale, dayTotals: totalsByDay.get(sale.day)}));
}
