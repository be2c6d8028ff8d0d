DELETE FROM tombstones
USING unnest($2::uuid[], $3::text[]) AS replaced (id, record_type)
WHERE tombstones.user_id = $1
  AND (tombstones.id, tombstones.record_type) = (replaced.id, replaced.record_type);
