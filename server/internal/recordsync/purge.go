package recordsync

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"awning/server/internal/postgres"
)

const deletedRetention = 30 * 24 * time.Hour

// PurgeDeleted replaces with tombstones the records whose delete was stored 30 days before now.
// A tombstone keeps the record's synced_at, so only phones that missed the delete pull it.
func PurgeDeleted(ctx context.Context, pool *pgxpool.Pool, now time.Time) error {
	cutoff := now.Add(-deletedRetention)
	lastUserID := uuid.Nil
	return postgres.RepeatBatch(func() (int64, error) {
		rows, _ := pool.Query(ctx, purgeSelectUsersSQL, lastUserID, cutoff, postgres.BatchSize)
		userIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
		if err != nil {
			return 0, fmt.Errorf("list users with deleted records: %w", err)
		}
		for _, userID := range userIDs {
			if err := purgeUserRecords(ctx, pool, userID, cutoff); err != nil {
				return 0, fmt.Errorf("purge records of user %s: %w", userID, err)
			}
			lastUserID = userID
		}
		return int64(len(userIDs)), nil
	})
}

func purgeUserRecords(ctx context.Context, pool *pgxpool.Pool, userID uuid.UUID, cutoff time.Time) error {
	for _, statement := range []string{purgeSalesSQL, purgeExpensesSQL, purgeProductsSQL, purgeEventsSQL} {
		err := postgres.RepeatBatch(func() (rowCount int64, err error) {
			// A batch is one implicit transaction, so the lock is held for one statement's rows.
			var batch pgx.Batch
			batch.Queue(lockUserSQL, userID)
			batch.Queue(statement, userID, cutoff, postgres.BatchSize).Exec(func(tag pgconn.CommandTag) error {
				rowCount = tag.RowsAffected()
				return nil
			})
			err = pool.SendBatch(ctx, &batch).Close()
			return rowCount, err
		})
		if err != nil {
			return err
		}
	}
	return nil
}
