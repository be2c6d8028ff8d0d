// Package account deletes accounts.
package account

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"awning/server/internal/auth"
	"awning/server/internal/photo"
)

// photoDeletionTimeout keeps the response within the app's 10 seconds. The worker deletes the rest.
const photoDeletionTimeout = 4 * time.Second

// Service deletes accounts.
type Service struct {
	Pool    *pgxpool.Pool
	Storage *photo.Storage
	Logger  *slog.Logger
	Now     func() time.Time
}

// Delete removes the user and, by cascade, every record and session. It succeeds while photo
// storage is down, because the same statement queues the user's prefix for the worker.
func (service *Service) Delete(ctx context.Context, userID uuid.UUID) error {
	// A large account must still be deleted if the app stops waiting.
	ctx = context.WithoutCancel(ctx)

	var photoPrefix uuid.UUID
	err := service.Pool.QueryRow(ctx, `
		WITH deleted_user AS (DELETE FROM users WHERE id = $1 RETURNING email, photo_prefix),
			deleted_code AS (DELETE FROM sign_in_codes WHERE email = (SELECT email FROM deleted_user))
		INSERT INTO photo_prefix_deletions (photo_prefix, requested_at)
		SELECT photo_prefix, $2 FROM deleted_user
		RETURNING photo_prefix`, userID, service.Now()).Scan(&photoPrefix)
	if errors.Is(err, pgx.ErrNoRows) {
		return auth.ErrUnauthorized
	}
	if err != nil {
		return fmt.Errorf("delete user: %w", err)
	}

	ctx, cancel := context.WithTimeout(ctx, photoDeletionTimeout)
	defer cancel()
	if err := service.Storage.DeletePrefix(ctx, photoPrefix); err != nil {
		service.Logger.WarnContext(ctx, "photo deletion is left to the worker", "error", err)
	}
	return nil
}
