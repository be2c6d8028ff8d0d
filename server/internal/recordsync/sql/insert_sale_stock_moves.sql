INSERT INTO sale_stock_moves (
  user_id, sale_id, id, product_id, delta, reason, created_at, updated_at
)
SELECT $1::uuid, * FROM unnest(
  $2::uuid[], $3::uuid[], $4::uuid[], $5::bigint[], $6::text[], $7::timestamptz[],
  $8::timestamptz[]
);
