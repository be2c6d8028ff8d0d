// Package realtime signals changes to phones over WebSockets, across replicas by LISTEN/NOTIFY.
package realtime

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"awning/server/internal/contract"
)

// A payload is "{user id} {cursor}" for a change, or "{user id}" for a revocation.
const notificationChannel = "live_updates"

// Publisher notifies the hubs of all replicas. A failure is only logged: the change is already
// committed, and each hub finds it at its next refresh.
type Publisher struct {
	Pool    *pgxpool.Pool
	Logger  *slog.Logger
	Timeout time.Duration
}

// PublishChange signals the user's sockets that their cursor is now syncedAt.
func (publisher Publisher) PublishChange(ctx context.Context, userID uuid.UUID, syncedAt time.Time) {
	publisher.publish(ctx, userID.String()+" "+contract.FormatCursor(syncedAt))
}

// PublishRevocation closes those of the user's sockets whose session no longer exists.
func (publisher Publisher) PublishRevocation(ctx context.Context, userID uuid.UUID) {
	publisher.publish(ctx, userID.String())
}

func (publisher Publisher) publish(ctx context.Context, payload string) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publisher.Timeout)
	defer cancel()
	if _, err := publisher.Pool.Exec(ctx, `SELECT pg_notify($1, $2)`, notificationChannel, payload); err != nil {
		publisher.Logger.WarnContext(ctx, "live notification failed", "error", err)
	}
}
