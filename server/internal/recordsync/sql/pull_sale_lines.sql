SELECT id, sale_id, line_index, product_id, description, qty, unit_price_minor, unit_cost_minor
FROM sale_lines
WHERE user_id = $1 AND sale_id = ANY (ARRAY(
  SELECT id FROM sales WHERE user_id = $1 AND synced_at > $2 AND synced_at <= $3
))
ORDER BY sale_id, line_index;
