SELECT
  id, amount_minor, category, to_char(date, 'YYYY-MM-DD') AS date, event_id, note,
  included_in_unit_cost, photo_id, created_at, updated_at, deleted_at
FROM expenses
WHERE user_id = $1 AND synced_at > $2 AND synced_at <= $3
ORDER BY synced_at;
