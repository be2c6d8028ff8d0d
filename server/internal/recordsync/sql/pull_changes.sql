-- The first $3 changes after the cursor $2. Each branch has its own limit, so that it reads only
-- the start of its index however long the history is.
(SELECT synced_at, 0 AS child_count FROM products WHERE user_id = $1 AND synced_at > $2 ORDER BY synced_at LIMIT $3)
UNION ALL
(SELECT synced_at, 0 FROM events WHERE user_id = $1 AND synced_at > $2 ORDER BY synced_at LIMIT $3)
UNION ALL
(SELECT synced_at, child_count FROM sales WHERE user_id = $1 AND synced_at > $2 ORDER BY synced_at LIMIT $3)
UNION ALL
(SELECT synced_at, 0 FROM expenses WHERE user_id = $1 AND synced_at > $2 ORDER BY synced_at LIMIT $3)
UNION ALL
(SELECT synced_at, 0 FROM stock_moves WHERE user_id = $1 AND synced_at > $2 ORDER BY synced_at LIMIT $3)
UNION ALL
(SELECT synced_at, child_count FROM tombstones WHERE user_id = $1 AND synced_at > $2 ORDER BY synced_at LIMIT $3)
ORDER BY synced_at
LIMIT $3;
