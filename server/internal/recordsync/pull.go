package recordsync

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"awning/server/internal/auth"
	"awning/server/internal/contract"
)

// maxPageChildren keeps a page under MaxBodyBytes even if every text has its full length.
const maxPageChildren = 4000

var snapshotOptions = pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}

// change is a row of pull_changes.sql.
type change struct {
	SyncedAt   time.Time
	ChildCount int
}

// Pull returns the first page of changes after the cursor. A nil cursor starts at the beginning.
func (service *Service) Pull(ctx context.Context, userID uuid.UUID, cursor *contract.Cursor) (contract.PullResponse, error) {
	var page contract.PullResponse
	since := time.Unix(0, 0)
	if cursor != nil {
		var err error
		if since, err = contract.ParseCursor(*cursor); err != nil {
			return page, fmt.Errorf("%w: since must be the syncedAt of an earlier pull", ErrInvalidRequest)
		}
	}

	err := pgx.BeginTxFunc(ctx, service.Pool, snapshotOptions, func(tx pgx.Tx) error {
		user, until, err := readUser(ctx, tx, userID)
		if err != nil {
			return err
		}
		page.User = user
		page.SyncedAt = contract.FormatCursor(until)
		if !until.After(since) {
			return nil
		}

		rows, _ := tx.Query(ctx, pullChangesSQL, userID, since, MaxRootRecords+1)
		changes, err := pgx.CollectRows(rows, pgx.RowToStructByPos[change])
		if err != nil {
			return fmt.Errorf("list changes: %w", err)
		}
		if changeCount := countPageChanges(changes); changeCount < len(changes) {
			until = changes[changeCount-1].SyncedAt
			page.SyncedAt = contract.FormatCursor(until)
			page.HasMore = true
		}
		return readRecords(ctx, tx, &page, userID, since, until)
	})
	return page, err
}

// readUser returns the user record, which is nil before the first push, and the account's cursor.
func readUser(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (*contract.User, time.Time, error) {
	var user contract.User
	var currency *string
	var syncedAt time.Time
	err := tx.QueryRow(ctx, pullUserSQL, userID).
		Scan(&currency, &user.CardFeeBasisPoints, &user.CardFeeFixedMinor, &user.UpdatedAt, &syncedAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, syncedAt, auth.ErrUnauthorized
	}
	if err != nil {
		return nil, syncedAt, fmt.Errorf("read user: %w", err)
	}
	if currency == nil {
		return nil, syncedAt, nil
	}
	user.Currency = *currency
	return &user, syncedAt, nil
}

// countPageChanges returns how many of the changes fit in one page: at least one, if there is any.
func countPageChanges(changes []change) int {
	childCount := 0
	for index, change := range changes {
		childCount += change.ChildCount
		if index == MaxRootRecords || (index > 0 && childCount > maxPageChildren) {
			return index
		}
	}
	return len(changes)
}

func readRecords(ctx context.Context, tx pgx.Tx, page *contract.PullResponse, userID uuid.UUID, since, until time.Time) error {
	var batch pgx.Batch
	batch.Queue(pullProductsSQL, userID, since, until).Query(collectInto(&page.Products))
	batch.Queue(pullEventsSQL, userID, since, until).Query(collectInto(&page.Events))
	batch.Queue(pullSalesSQL, userID, since, until).Query(collectInto(&page.Sales))
	batch.Queue(pullSaleLinesSQL, userID, since, until).Query(collectInto(&page.SaleLines))
	batch.Queue(pullExpensesSQL, userID, since, until).Query(collectInto(&page.Expenses))
	batch.Queue(pullStockMovesSQL, userID, since, until).Query(collectInto(&page.StockMoves))
	batch.Queue(pullTombstonesSQL, userID, since, until).Query(collectInto(&page.Tombstones))
	if err := tx.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("read records: %w", err)
	}
	return nil
}

func collectInto[T any](records *[]T) func(pgx.Rows) error {
	return func(rows pgx.Rows) (err error) {
		*records, err = pgx.CollectRows(rows, pgx.RowToStructByName[T])
		return err
	}
}
