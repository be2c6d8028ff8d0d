WITH deleted_lines AS (DELETE FROM sale_lines WHERE user_id = $1 AND sale_id = ANY ($2))
DELETE FROM sale_stock_moves WHERE user_id = $1 AND sale_id = ANY ($2);
