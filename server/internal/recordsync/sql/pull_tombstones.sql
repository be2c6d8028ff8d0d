SELECT record_type, id, updated_at
FROM tombstones
WHERE user_id = $1 AND synced_at > $2 AND synced_at <= $3
ORDER BY synced_at;
