WITH purged AS (
  DELETE FROM sales WHERE user_id = $1 AND id IN (
    SELECT id FROM sales WHERE user_id = $1 AND deleted_at IS NOT NULL AND synced_at <= $2 LIMIT $3
  )
  RETURNING id, child_count, updated_at, synced_at
), purged_lines AS (
  DELETE FROM sale_lines WHERE user_id = $1 AND sale_id IN (SELECT id FROM purged)
)
INSERT INTO tombstones (user_id, id, record_type, child_count, updated_at, synced_at)
SELECT $1, id, 'sale', child_count, updated_at, synced_at FROM purged;
