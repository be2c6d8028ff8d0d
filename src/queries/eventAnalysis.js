import {buildPackList, calculateSalesNeeded} from '../domain/eventPlan';
import {buildRestockList, fillHourlySales} from '../domain/eventResults';
import {calculateAverageProfit, filterByMarket} from '../domain/market';
import {sumBy} from '../domain/money';
import {listEventNames} from './eventLists';
import {listProducts} from './products';
import {listProductSales} from './productSales';
import {attachEventTotals, getEventTotals, getRangeTotals} from './totals';

const PACK_LIST_EVENT_COUNT = 4;

/** Units sold at an event, by product id. */
async function getSoldQuantities(connection, eventId) {
  const rows = await listProductSales(connection, {eventId});
  return new Map(rows.map(row => [row.productId, row.quantity]));
}

/**
 * What past sales suggest for a planned event.
 *
 * @param {{id: string, name: string}} event
 * @param {import('../domain/dateRange').DateRange} marginRange The sales that give the gross margin.
 */
export async function getEventPlan(connection, event, marginRange) {
  const endedEvents = (await listEventNames(connection)).filter(
    ({status}) => status === 'ended',
  );
  const marketEvents = filterByMarket(endedEvents, event.name);
  const isSameMarket = marketEvents.length > 0;
  const sourceEvents = isSameMarket ? marketEvents : endedEvents;

  const quantitiesPerEvent = [];
  for (const {id} of sourceEvents.slice(0, PACK_LIST_EVENT_COUNT)) {
    quantitiesPerEvent.push(await getSoldQuantities(connection, id));
  }
  const {expensesMinor} = await getEventTotals(connection, event.id);

  return {
    salesNeededMinor: calculateSalesNeeded(
      expensesMinor,
      await getRangeTotals(connection, marginRange),
    ),
    averageProfitMinor: calculateAverageProfit(
      await attachEventTotals(connection, marketEvents),
    ),
    packList: buildPackList(await listProducts(connection), quantitiesPerEvent),
    sourceEventCount: quantitiesPerEvent.length,
    isSameMarket,
  };
}

/**
 * `sellingDurationMs` sums the time from first to last sale on each day. `hourlySales` goes by the
 * clock where each sale was made.
 */
export async function getEventTiming(connection, eventId) {
  const days = await connection.query(
    'SELECT first_sold_at, last_sold_at FROM daily_sales WHERE event_id = ?',
    [eventId],
  );
  const hours = await connection.query(
    `SELECT CAST(strftime('%H', sold_at, utc_offset_minutes || ' minutes') AS INTEGER) AS hour,
       count(*) AS sale_count, sum(total_minor) AS revenue_minor
     FROM sales WHERE event_id = ? AND deleted_at IS NULL GROUP BY hour ORDER BY hour`,
    [eventId],
  );
  return {
    dayCount: days.length,
    sellingDurationMs: sumBy(
      days,
      day => Date.parse(day.lastSoldAt) - Date.parse(day.firstSoldAt),
    ),
    hourlySales: fillHourlySales(hours),
  };
}

export async function getEventRestockList(connection, eventId) {
  return buildRestockList(
    await listProducts(connection),
    await getSoldQuantities(connection, eventId),
  );
}
