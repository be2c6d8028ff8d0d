import {runStatements} from '../database/connection';
import {encodeList, JSON_LIST} from './records';

const REFRESH_SQL = [
  `DELETE FROM daily_sales WHERE day IN ${JSON_LIST}`,
  `INSERT INTO daily_sales (day, event_id, sale_count, revenue_minor, cash_minor, card_minor,
     card_fee_minor, cost_minor, first_sold_at, last_sold_at)
   SELECT day, event_id, count(*), sum(total_minor), sum(cash_minor), sum(card_minor),
     sum(card_fee_minor),
     sum((SELECT sum(qty * unit_cost_minor) FROM sale_lines WHERE sale_id = sales.id)),
     min(sold_at), max(sold_at)
   FROM sales INDEXED BY sales_by_day
   WHERE day IN ${JSON_LIST} AND deleted_at IS NULL
   GROUP BY day, event_id`,
  `DELETE FROM daily_product_sales WHERE day IN ${JSON_LIST}`,
  `INSERT INTO daily_product_sales (day, event_id, product_id, quantity, revenue_minor, cost_minor)
   SELECT day, coalesce(event_id, ''), product_id, sum(qty), sum(qty * unit_price_minor),
     sum(qty * unit_cost_minor)
   FROM sales INDEXED BY sales_by_day
   JOIN sale_lines ON sale_id = sales.id
   WHERE day IN ${JSON_LIST} AND deleted_at IS NULL AND product_id IS NOT NULL
   GROUP BY day, event_id, product_id`,
];

/** The statements that recompute `daily_sales` and `daily_product_sales` for YYYY-MM-DD days. */
export function buildSummaryStatements(days) {
  const parameters = [encodeList(days)];
  return REFRESH_SQL.map(sql => ({sql, parameters}));
}

export function refreshSalesSummaries(connection, days) {
  return runStatements(connection, buildSummaryStatements(days));
}
