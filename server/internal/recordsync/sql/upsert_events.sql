INSERT INTO events (
  user_id, id, name, date, end_date, location, status, notes, started_at, ended_at,
  opening_cash_minor, paid_out_cash_minor, counted_cash_minor, created_at, updated_at, deleted_at,
  synced_at
)
SELECT $1::uuid, * FROM unnest(
  $2::uuid[], $3::text[], $4::text[]::date[], $5::text[]::date[], $6::text[], $7::text[],
  $8::text[], $9::timestamptz[], $10::timestamptz[], $11::bigint[], $12::bigint[], $13::bigint[],
  $14::timestamptz[], $15::timestamptz[], $16::timestamptz[], $17::timestamptz[]
)
ON CONFLICT (user_id, id) DO UPDATE SET
  name = excluded.name,
  date = excluded.date,
  end_date = excluded.end_date,
  location = excluded.location,
  status = excluded.status,
  notes = excluded.notes,
  started_at = excluded.started_at,
  ended_at = excluded.ended_at,
  opening_cash_minor = excluded.opening_cash_minor,
  paid_out_cash_minor = excluded.paid_out_cash_minor,
  counted_cash_minor = excluded.counted_cash_minor,
  created_at = excluded.created_at,
  updated_at = excluded.updated_at,
  deleted_at = excluded.deleted_at,
  synced_at = excluded.synced_at;
