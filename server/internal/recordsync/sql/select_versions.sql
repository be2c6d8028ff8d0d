-- $2 and $3 are the ids and types of the pushed root records. The lateral LIMIT forces one primary
-- key lookup per record: with `id = ANY (...)`, the planner scans all rows of an account that has
-- grown since the last ANALYZE, which is every account during its first upload.
SELECT pushed.record_type, pushed.id, stored.updated_at, stored.is_tombstone
FROM unnest($2::uuid[], $3::text[]) AS pushed (id, record_type)
CROSS JOIN LATERAL (
  SELECT updated_at, false AS is_tombstone FROM products
  WHERE pushed.record_type = 'product' AND user_id = $1 AND id = pushed.id
  UNION ALL
  SELECT updated_at, false FROM events
  WHERE pushed.record_type = 'event' AND user_id = $1 AND id = pushed.id
  UNION ALL
  SELECT updated_at, false FROM sales
  WHERE pushed.record_type = 'sale' AND user_id = $1 AND id = pushed.id
  UNION ALL
  SELECT updated_at, false FROM expenses
  WHERE pushed.record_type = 'expense' AND user_id = $1 AND id = pushed.id
  UNION ALL
  SELECT updated_at, false FROM stock_moves
  WHERE pushed.record_type = 'stock_move' AND user_id = $1 AND id = pushed.id
  UNION ALL
  SELECT updated_at, true FROM tombstones
  WHERE user_id = $1 AND id = pushed.id AND record_type = pushed.record_type
  LIMIT 1
) AS stored;
