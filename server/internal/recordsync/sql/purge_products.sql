-- EXCEPT reads the user's lines once, however many products are candidates.
WITH purged AS (
  DELETE FROM products WHERE user_id = $1 AND id IN (
    SELECT id FROM products WHERE user_id = $1 AND deleted_at IS NOT NULL AND synced_at <= $2
    EXCEPT
    SELECT product_id FROM sale_lines
    JOIN sales ON sales.user_id = $1 AND sales.id = sale_lines.sale_id
    WHERE sale_lines.user_id = $1 AND sales.deleted_at IS NULL
    LIMIT $3
  )
  RETURNING id, updated_at, synced_at
)
INSERT INTO tombstones (user_id, id, record_type, updated_at, synced_at)
SELECT $1, id, 'product', updated_at, synced_at FROM purged;
