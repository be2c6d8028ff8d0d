-- $2 to $6 are the pushed ids of each record type, and $7 is all of them.
SELECT 'product', id, updated_at, false FROM products WHERE user_id = $1 AND id = ANY ($2)
UNION ALL
SELECT 'event', id, updated_at, false FROM events WHERE user_id = $1 AND id = ANY ($3)
UNION ALL
SELECT 'sale', id, updated_at, false FROM sales WHERE user_id = $1 AND id = ANY ($4)
UNION ALL
SELECT 'expense', id, updated_at, false FROM expenses WHERE user_id = $1 AND id = ANY ($5)
UNION ALL
SELECT 'stock_move', id, updated_at, false FROM stock_moves WHERE user_id = $1 AND id = ANY ($6)
UNION ALL
SELECT record_type, id, updated_at, true FROM tombstones WHERE user_id = $1 AND id = ANY ($7);
