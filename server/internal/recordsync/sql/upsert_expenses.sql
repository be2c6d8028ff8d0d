INSERT INTO expenses (
  user_id, id, amount_minor, category, date, event_id, note, included_in_unit_cost, photo_id,
  created_at, updated_at, deleted_at, synced_at
)
SELECT $1::uuid, * FROM unnest(
  $2::uuid[], $3::bigint[], $4::text[], $5::text[]::date[], $6::uuid[], $7::text[], $8::boolean[],
  $9::uuid[], $10::timestamptz[], $11::timestamptz[], $12::timestamptz[], $13::timestamptz[]
)
ON CONFLICT (user_id, id) DO UPDATE SET
  amount_minor = excluded.amount_minor,
  category = excluded.category,
  date = excluded.date,
  event_id = excluded.event_id,
  note = excluded.note,
  included_in_unit_cost = excluded.included_in_unit_cost,
  photo_id = excluded.photo_id,
  created_at = excluded.created_at,
  updated_at = excluded.updated_at,
  deleted_at = excluded.deleted_at,
  synced_at = excluded.synced_at;
