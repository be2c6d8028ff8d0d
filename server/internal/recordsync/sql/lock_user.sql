-- Serialises the user's pushes and purges. The clock is read after the lock is granted.
WITH locked AS MATERIALIZED (
  SELECT currency, updated_at, synced_at FROM users WHERE id = $1 FOR NO KEY UPDATE
)
SELECT currency, updated_at, greatest(clock_timestamp(), synced_at + interval '1 microsecond')
FROM locked;
