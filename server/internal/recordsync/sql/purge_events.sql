WITH purged AS (
  DELETE FROM events WHERE user_id = $1 AND id IN (
    SELECT id FROM events WHERE user_id = $1 AND deleted_at IS NOT NULL AND synced_at <= $2
    EXCEPT
    SELECT event_id FROM sales WHERE user_id = $1 AND deleted_at IS NULL
    EXCEPT
    SELECT event_id FROM expenses WHERE user_id = $1 AND deleted_at IS NULL
    LIMIT $3
  )
  RETURNING id, updated_at, synced_at
)
INSERT INTO tombstones (user_id, id, record_type, updated_at, synced_at)
SELECT $1, id, 'event', updated_at, synced_at FROM purged;
