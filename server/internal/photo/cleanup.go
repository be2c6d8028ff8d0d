package photo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"awning/server/internal/postgres"
)

const (
	unreferencedRetention = 30 * 24 * time.Hour
	// An upload that was in flight when its account was deleted has ended after this long.
	uploadGracePeriod = 10 * time.Minute

	isReferencedSQL = `EXISTS (SELECT FROM photo_references
		WHERE photo_references.user_id = photos.user_id AND photo_references.photo_id = photos.id)`
)

// DeleteUnreferenced deletes the photos that no undeleted record has referred to for 30 days.
func DeleteUnreferenced(ctx context.Context, pool *pgxpool.Pool, storage *Storage, now time.Time) error {
	err := postgres.ExecInBatches(ctx, pool, `
		UPDATE photos SET unreferenced_since = NULL WHERE (user_id, id) IN (
			SELECT user_id, id FROM photos WHERE unreferenced_since IS NOT NULL AND `+isReferencedSQL+`
			LIMIT $1 FOR UPDATE SKIP LOCKED)`)
	if err != nil {
		return fmt.Errorf("unmark referenced photos: %w", err)
	}
	err = postgres.ExecInBatches(ctx, pool, `
		UPDATE photos SET unreferenced_since = $2 WHERE (user_id, id) IN (
			SELECT user_id, id FROM photos WHERE unreferenced_since IS NULL AND NOT `+isReferencedSQL+`
			LIMIT $1 FOR UPDATE SKIP LOCKED)`, now)
	if err != nil {
		return fmt.Errorf("mark unreferenced photos: %w", err)
	}
	return postgres.RepeatBatch(func() (int64, error) {
		return deleteMarkedBatch(ctx, pool, storage, now.Add(-unreferencedRetention))
	})
}

// deleteMarkedBatch commits only after the objects are gone, so a failed batch is retried whole.
func deleteMarkedBatch(ctx context.Context, pool *pgxpool.Pool, storage *Storage, cutoff time.Time) (int64, error) {
	var keys []string
	err := pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		rows, _ := tx.Query(ctx, `
			DELETE FROM photos WHERE (user_id, id) IN (
				SELECT user_id, id FROM photos WHERE unreferenced_since <= $2 AND NOT `+isReferencedSQL+`
				LIMIT $1 FOR UPDATE SKIP LOCKED)
			RETURNING (SELECT photo_prefix FROM users WHERE users.id = photos.user_id), id`,
			postgres.BatchSize, cutoff)
		var prefix, photoID uuid.UUID
		_, err := pgx.ForEachRow(rows, []any{&prefix, &photoID}, func() error {
			keys = append(keys, formatKey(prefix, photoID))
			return nil
		})
		if err != nil {
			return fmt.Errorf("delete photo rows: %w", err)
		}
		return storage.deleteObjects(ctx, keys)
	})
	return int64(len(keys)), err
}

// DeleteQueuedPrefixes deletes what is left of the photos of deleted accounts.
func DeleteQueuedPrefixes(ctx context.Context, pool *pgxpool.Pool, storage *Storage, now time.Time) error {
	return postgres.RepeatBatch(func() (int64, error) {
		rows, _ := pool.Query(ctx, `SELECT photo_prefix FROM photo_prefix_deletions WHERE requested_at <= $2 LIMIT $1`,
			postgres.BatchSize, now.Add(-uploadGracePeriod))
		prefixes, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
		if err != nil {
			return 0, fmt.Errorf("read queued prefixes: %w", err)
		}
		for _, prefix := range prefixes {
			if err := storage.DeletePrefix(ctx, prefix); err != nil {
				return 0, err
			}
			if _, err := pool.Exec(ctx, `DELETE FROM photo_prefix_deletions WHERE photo_prefix = $1`, prefix); err != nil {
				return 0, fmt.Errorf("dequeue prefix %s: %w", prefix, err)
			}
		}
		return int64(len(prefixes)), nil
	})
}
