-- The next $3 users after $1 that have a delete stored at or before $2.
SELECT user_id FROM sales WHERE user_id > $1 AND deleted_at IS NOT NULL AND synced_at <= $2
UNION
SELECT user_id FROM expenses WHERE user_id > $1 AND deleted_at IS NOT NULL AND synced_at <= $2
UNION
SELECT user_id FROM products WHERE user_id > $1 AND deleted_at IS NOT NULL AND synced_at <= $2
UNION
SELECT user_id FROM events WHERE user_id > $1 AND deleted_at IS NOT NULL AND synced_at <= $2
ORDER BY user_id
LIMIT $3;
