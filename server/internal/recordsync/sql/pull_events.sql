SELECT
  id, name, to_char(date, 'YYYY-MM-DD') AS date, to_char(end_date, 'YYYY-MM-DD') AS end_date,
  location, status, notes, started_at, ended_at, opening_cash_minor, paid_out_cash_minor,
  counted_cash_minor, created_at, updated_at, deleted_at
FROM events
WHERE user_id = $1 AND synced_at > $2 AND synced_at <= $3
ORDER BY synced_at;
