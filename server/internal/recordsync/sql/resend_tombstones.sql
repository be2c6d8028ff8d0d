UPDATE tombstones SET synced_at = resent.synced_at
FROM unnest($2::uuid[], $3::text[], $4::timestamptz[]) AS resent (id, record_type, synced_at)
WHERE tombstones.user_id = $1
  AND (tombstones.id, tombstones.record_type) = (resent.id, resent.record_type);
