INSERT INTO sales (
  user_id, id, event_id, sold_at, utc_offset_minutes, method, cash_minor, card_minor,
  discount_minor, total_minor, card_fee_minor, child_count, created_at, updated_at, deleted_at,
  synced_at
)
SELECT $1::uuid, * FROM unnest(
  $2::uuid[], $3::uuid[], $4::timestamptz[], $5::bigint[], $6::text[], $7::bigint[], $8::bigint[],
  $9::bigint[], $10::bigint[], $11::bigint[], $12::integer[], $13::timestamptz[],
  $14::timestamptz[], $15::timestamptz[], $16::timestamptz[]
)
ON CONFLICT (user_id, id) DO UPDATE SET
  event_id = excluded.event_id,
  sold_at = excluded.sold_at,
  utc_offset_minutes = excluded.utc_offset_minutes,
  method = excluded.method,
  cash_minor = excluded.cash_minor,
  card_minor = excluded.card_minor,
  discount_minor = excluded.discount_minor,
  total_minor = excluded.total_minor,
  card_fee_minor = excluded.card_fee_minor,
  child_count = excluded.child_count,
  created_at = excluded.created_at,
  updated_at = excluded.updated_at,
  deleted_at = excluded.deleted_at,
  synced_at = excluded.synced_at;
