WITH purged AS (
  DELETE FROM expenses WHERE user_id = $1 AND id IN (
    SELECT id FROM expenses WHERE user_id = $1 AND deleted_at IS NOT NULL AND synced_at <= $2 LIMIT $3
  )
  RETURNING id, updated_at, synced_at
)
INSERT INTO tombstones (user_id, id, record_type, updated_at, synced_at)
SELECT $1, id, 'expense', updated_at, synced_at FROM purged;
