INSERT INTO sale_lines (
  user_id, sale_id, id, line_index, product_id, description, qty, unit_price_minor, unit_cost_minor
)
SELECT $1::uuid, * FROM unnest(
  $2::uuid[], $3::uuid[], $4::bigint[], $5::uuid[], $6::text[], $7::bigint[], $8::bigint[],
  $9::bigint[]
);
