INSERT INTO products (
  user_id, id, name, price_minor, unit_cost_minor, low_stock_at, category, active, archived,
  track_stock, icon_name, photo_id, created_at, updated_at, deleted_at, synced_at
)
SELECT $1::uuid, * FROM unnest(
  $2::uuid[], $3::text[], $4::bigint[], $5::bigint[], $6::bigint[], $7::text[], $8::boolean[],
  $9::boolean[], $10::boolean[], $11::text[], $12::uuid[], $13::timestamptz[], $14::timestamptz[],
  $15::timestamptz[], $16::timestamptz[]
)
ON CONFLICT (user_id, id) DO UPDATE SET
  name = excluded.name,
  price_minor = excluded.price_minor,
  unit_cost_minor = excluded.unit_cost_minor,
  low_stock_at = excluded.low_stock_at,
  category = excluded.category,
  active = excluded.active,
  archived = excluded.archived,
  track_stock = excluded.track_stock,
  icon_name = excluded.icon_name,
  photo_id = excluded.photo_id,
  created_at = excluded.created_at,
  updated_at = excluded.updated_at,
  deleted_at = excluded.deleted_at,
  synced_at = excluded.synced_at;
