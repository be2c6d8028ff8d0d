SELECT move.*
FROM (
  SELECT id FROM sales WHERE user_id = $1 AND synced_at > $2 AND synced_at <= $3
  UNION ALL
  SELECT id FROM tombstones
  WHERE user_id = $1 AND synced_at > $2 AND synced_at <= $3 AND record_type = 'sale'
) AS sale
CROSS JOIN LATERAL (
  SELECT
    id, product_id, delta, reason, sale_id AS ref_id, NULL::bigint AS counted_quantity,
    created_at, updated_at
  FROM sale_stock_moves
  WHERE user_id = $1 AND sale_id = sale.id
  ORDER BY created_at, id
) AS move
UNION ALL
SELECT id, product_id, delta, reason, NULL, counted_quantity, created_at, updated_at
FROM stock_moves
WHERE user_id = $1 AND synced_at > $2 AND synced_at <= $3;
