-- The lateral ORDER BY also keeps this at one index lookup per sale, whatever the statistics say.
SELECT line.*
FROM sales
CROSS JOIN LATERAL (
  SELECT id, sale_id, line_index, product_id, description, qty, unit_price_minor, unit_cost_minor
  FROM sale_lines
  WHERE user_id = $1 AND sale_id = sales.id
  ORDER BY line_index
) AS line
WHERE user_id = $1 AND synced_at > $2 AND synced_at <= $3;
