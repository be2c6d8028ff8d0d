import {calculateProfit} from '../domain/profit';

/**
 * @typedef {object} ProductSales
 * @property {string} productId
 * @property {string|null} name Null for a product that has not synced yet.
 * @property {number} quantity
 * @property {number} revenueMinor Before discounts.
 * @property {number} costMinor
 * @property {number} profitMinor Before discounts.
 */

/**
 * What each product sold in a range or at an event, best selling first. Custom amounts are left out.
 *
 * @param {{range: import('../domain/dateRange').DateRange} | {eventId: string}} scope
 * @returns {Promise<ProductSales[]>}
 */
export async function listProductSales(connection, {range, eventId}) {
  // daily_product_sales is keyed by day first, so an event's rows are found through its days.
  const [condition, ...parameters] = eventId
    ? [
        'day IN (SELECT day FROM daily_sales WHERE event_id = ?) AND event_id = ?',
        eventId,
        eventId,
      ]
    : ['day BETWEEN ? AND ?', range.startDate, range.endDate];
  const rows = await connection.query(
    `SELECT sold.*, name
     FROM (
       SELECT product_id, sum(quantity) AS quantity, sum(revenue_minor) AS revenue_minor,
         sum(cost_minor) AS cost_minor
       FROM daily_product_sales WHERE ${condition} GROUP BY product_id
     ) AS sold
     LEFT JOIN products ON products.id = product_id
     ORDER BY quantity DESC, name, product_id`,
    parameters,
  );
  return rows.map(row => ({
    ...row,
    profitMinor: calculateProfit(row).profitMinor,
  }));
}
