// Package photo stores product and receipt photos in S3 and accounts for them in PostgreSQL.
package photo

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"awning/server/internal/auth"
)

// The limits of one photo and of one account.
const (
	MaxBytes          = 2 << 20
	DefaultQuotaBytes = 2 << 30
)

// The refusals of Service.
var (
	ErrNotFound        = errors.New("the account has no photo with this id")
	ErrUnsupportedType = errors.New("the body is not a JPEG or PNG image")
	ErrQuotaExceeded   = errors.New("the account's photo quota is used up")
)

// Service uploads and downloads photos.
type Service struct {
	Pool       *pgxpool.Pool
	Storage    *Storage
	QuotaBytes int64
}

// Put stores content under photoID. The row is committed before the upload, so no object exists
// that the cleanup cannot find, and no lock or connection waits on the store.
func (service *Service) Put(ctx context.Context, userID, photoID uuid.UUID, content []byte) error {
	contentType := http.DetectContentType(content)
	if contentType != "image/jpeg" && contentType != "image/png" {
		return ErrUnsupportedType
	}
	prefix, err := service.reserveQuota(ctx, userID, photoID, len(content))
	if err != nil {
		return err
	}
	return service.Storage.putObject(ctx, formatKey(prefix, photoID), contentType, content)
}

// Get returns one of the user's photos, or ErrNotFound.
func (service *Service) Get(ctx context.Context, userID, photoID uuid.UUID) (content []byte, contentType string, err error) {
	var prefix uuid.UUID
	err = service.Pool.QueryRow(ctx, `
		SELECT photo_prefix FROM photos JOIN users ON users.id = photos.user_id
		WHERE photos.user_id = $1 AND photos.id = $2`, userID, photoID).Scan(&prefix)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, "", ErrNotFound
	}
	if err != nil {
		return nil, "", fmt.Errorf("read photo: %w", err)
	}
	content, err = service.Storage.getObject(ctx, formatKey(prefix, photoID))
	return content, http.DetectContentType(content), err
}

func (service *Service) reserveQuota(ctx context.Context, userID, photoID uuid.UUID, byteCount int) (prefix uuid.UUID, err error) {
	err = pgx.BeginFunc(ctx, service.Pool, func(tx pgx.Tx) error {
		// Serialises the user's uploads. Locking the user's row would also hold up record sync.
		if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtextextended($1, 0))`, userID.String()); err != nil {
			return fmt.Errorf("lock photo quota: %w", err)
		}
		var usedBytes int64
		err := tx.QueryRow(ctx, `
			SELECT photo_prefix, (SELECT coalesce(sum(byte_count), 0) FROM photos WHERE user_id = $1 AND id <> $2)
			FROM users WHERE id = $1 FOR KEY SHARE`, userID, photoID).Scan(&prefix, &usedBytes)
		if errors.Is(err, pgx.ErrNoRows) {
			return auth.ErrUnauthorized
		}
		if err != nil {
			return fmt.Errorf("read photo quota: %w", err)
		}
		if usedBytes+int64(byteCount) > service.QuotaBytes {
			return ErrQuotaExceeded
		}
		_, err = tx.Exec(ctx, `
			INSERT INTO photos (user_id, id, byte_count) VALUES ($1, $2, $3)
			ON CONFLICT (user_id, id) DO UPDATE SET byte_count = $3, unreferenced_since = NULL`,
			userID, photoID, byteCount)
		if err != nil {
			return fmt.Errorf("store photo row: %w", err)
		}
		return nil
	})
	return prefix, err
}
