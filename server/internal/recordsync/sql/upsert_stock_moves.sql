INSERT INTO stock_moves (
  user_id, id, product_id, delta, reason, counted_quantity, created_at, updated_at, synced_at
)
SELECT $1::uuid, * FROM unnest(
  $2::uuid[], $3::uuid[], $4::bigint[], $5::text[], $6::bigint[], $7::timestamptz[],
  $8::timestamptz[], $9::timestamptz[]
)
ON CONFLICT (user_id, id) DO UPDATE SET
  product_id = excluded.product_id,
  delta = excluded.delta,
  reason = excluded.reason,
  counted_quantity = excluded.counted_quantity,
  created_at = excluded.created_at,
  updated_at = excluded.updated_at,
  synced_at = excluded.synced_at;
