package realtime

import (
	"context"
	"fmt"
	"log/slog"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"awning/server/internal/auth"
	"awning/server/internal/contract"
)

const (
	reconnectDelay = 500 * time.Millisecond
	queryTimeout   = 10 * time.Second
)

// Timeouts bounds how long a socket may stay unauthenticated, unresponsive or stale, and how long
// a request waits for its notification to be sent.
type Timeouts struct {
	Authentication  time.Duration
	Publish         time.Duration
	Write           time.Duration
	PingInterval    time.Duration
	RefreshInterval time.Duration
}

// DefaultTimeouts pings more often than the 60-second idle limit of common proxies.
var DefaultTimeouts = Timeouts{
	Authentication:  5 * time.Second,
	Publish:         2 * time.Second,
	Write:           10 * time.Second,
	PingInterval:    30 * time.Second,
	RefreshInterval: 30 * time.Second,
}

// Hub serves the live sockets of one replica.
type Hub struct {
	pool        *pgxpool.Pool
	auth        *auth.Service
	logger      *slog.Logger
	timeouts    Timeouts
	subscribers registry
	sockets     sync.WaitGroup
	stopped     chan struct{}
}

// NewHub returns a hub that delivers signals while Run is running.
func NewHub(pool *pgxpool.Pool, authService *auth.Service, logger *slog.Logger, timeouts Timeouts) *Hub {
	return &Hub{
		pool:        pool,
		auth:        authService,
		logger:      logger,
		timeouts:    timeouts,
		subscribers: registry{byUser: map[uuid.UUID][]*subscriber{}},
		stopped:     make(chan struct{}),
	}
}

// Run listens for notifications, reconnecting after failures, until ctx ends. It then closes the
// sockets, which http.Server.Shutdown does not do.
func (hub *Hub) Run(ctx context.Context) {
	for ctx.Err() == nil {
		if err := hub.listen(ctx); ctx.Err() == nil {
			hub.logger.WarnContext(ctx, "live listener lost its connection", "error", err)
		}
		select {
		case <-ctx.Done():
		case <-time.After(reconnectDelay):
		}
	}
	close(hub.stopped)
	hub.sockets.Wait()
}

func (hub *Hub) listen(ctx context.Context) error {
	pooled, err := hub.pool.Acquire(ctx)
	if err != nil {
		return fmt.Errorf("connect: %w", err)
	}
	conn := pooled.Hijack()
	defer conn.Close(ctx)
	// What ends this connection has usually ended the pooled ones too, and each would fail a request.
	defer hub.pool.Reset()
	if _, err := conn.Exec(ctx, "LISTEN "+notificationChannel); err != nil {
		return fmt.Errorf("listen: %w", err)
	}

	for {
		// The refresh recovers notifications that were lost or sent while there was no listener.
		// As a query on this connection, it also detects a connection that died silently.
		if err := hub.refresh(ctx, conn, hub.subscribers.listAll()); err != nil {
			return err
		}
		if err := hub.dispatchUntilRefresh(ctx, conn); err != nil {
			return err
		}
	}
}

func (hub *Hub) dispatchUntilRefresh(ctx context.Context, conn *pgx.Conn) error {
	waitCtx, cancel := context.WithTimeout(ctx, hub.timeouts.RefreshInterval)
	defer cancel()
	for {
		notification, err := conn.WaitForNotification(waitCtx)
		if waitCtx.Err() != nil {
			return ctx.Err()
		}
		if err != nil {
			return fmt.Errorf("wait for notification: %w", err)
		}
		if err := hub.dispatch(ctx, conn, notification.Payload); err != nil {
			return err
		}
	}
}

func (hub *Hub) dispatch(ctx context.Context, conn *pgx.Conn, payload string) error {
	rawUserID, cursor, isChange := strings.Cut(payload, " ")
	userID, err := uuid.Parse(rawUserID)
	if err != nil {
		return fmt.Errorf("parse notification payload %q: %w", payload, err)
	}
	subscribers := hub.subscribers.listByUser(userID)
	if !isChange {
		return hub.refresh(ctx, conn, subscribers)
	}
	for _, subscriber := range subscribers {
		subscriber.advance(cursor)
	}
	return nil
}

type querier interface {
	Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error)
}

// refresh gives each subscriber its account's current cursor, or revokes it if its session ended.
func (hub *Hub) refresh(ctx context.Context, database querier, subscribers []*subscriber) error {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	sessionIDs := make([]uuid.UUID, len(subscribers))
	for index, subscriber := range subscribers {
		sessionIDs[index] = subscriber.session.ID
	}

	rows, _ := database.Query(ctx, `
		SELECT sessions.id, users.synced_at FROM sessions JOIN users ON users.id = sessions.user_id
		WHERE sessions.id = ANY ($1) AND sessions.expires_at > $2`, sessionIDs, hub.auth.Now())
	cursors := map[uuid.UUID]contract.Cursor{}
	var sessionID uuid.UUID
	var syncedAt time.Time
	_, err := pgx.ForEachRow(rows, []any{&sessionID, &syncedAt}, func() error {
		cursors[sessionID] = contract.FormatCursor(syncedAt)
		return nil
	})
	if err != nil {
		return fmt.Errorf("read sessions of live sockets: %w", err)
	}

	for _, subscriber := range subscribers {
		if cursor, isValid := cursors[subscriber.session.ID]; isValid {
			subscriber.advance(cursor)
		} else {
			subscriber.revoke()
		}
	}
	return nil
}
