SELECT
  id, event_id, sold_at, utc_offset_minutes, method, cash_minor, card_minor, discount_minor,
  total_minor, card_fee_minor, created_at, updated_at, deleted_at
FROM sales
WHERE user_id = $1 AND synced_at > $2 AND synced_at <= $3
ORDER BY synced_at;
