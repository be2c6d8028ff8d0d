SELECT
  id, name, price_minor, unit_cost_minor, low_stock_at, category, active, archived, track_stock,
  icon_name, photo_id, created_at, updated_at, deleted_at
FROM products
WHERE user_id = $1 AND synced_at > $2 AND synced_at <= $3
ORDER BY synced_at;
