// Package recordsync validates, stores, returns and purges the records that phones sync.
//
// The newest updatedAt wins. Every stored change gets a synced_at that is unique for its user and
// is assigned under the user's row lock, so changes become visible in synced_at order and a pull
// cursor cannot skip one.
package recordsync

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
)

// The limits of one push or one pull page.
const (
	MaxBodyBytes   = 8 << 20
	MaxRootRecords = 500
)

// The refusals of a whole request.
var (
	ErrInvalidRequest    = errors.New("invalid sync request")
	ErrTooManyRecords    = errors.New("the push has more than 500 root records or 60,000 rows in one collection")
	ErrUnsupportedSchema = errors.New("schemaVersion is not supported; expected 1")
	ErrCurrencyMismatch  = errors.New("user.currency differs from the account's currency")
)

// Publisher tells the user's live sockets about a committed change.
type Publisher interface {
	PublishChange(ctx context.Context, userID uuid.UUID, syncedAt time.Time)
}

// Service handles pushes and pulls.
type Service struct {
	Pool      *pgxpool.Pool
	Publisher Publisher
}
