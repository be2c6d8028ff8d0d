-- Deleted and purged sales count too.
SELECT EXISTS (SELECT FROM sales WHERE user_id = $1)
  OR EXISTS (SELECT FROM tombstones WHERE user_id = $1 AND record_type = 'sale');
