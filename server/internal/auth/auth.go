// Package auth signs users in with e-mailed codes and checks their tokens.
package auth

import (
	"context"
	"errors"
	"fmt"
	"net/mail"
	"strings"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/crypto/bcrypt"

	"awning/server/internal/postgres"
)

const maxEmailBytes = 254

// The refusals of Service.
var (
	ErrInvalidEmail = errors.New("email is not a valid e-mail address")
	ErrInvalidCode  = errors.New("code is invalid or expired")
	ErrCodeLocked   = errors.New("the address is locked after too many failed codes")
	ErrRateLimited  = errors.New("too many sign-in requests")
	ErrUnauthorized = errors.New("the token is missing, expired or revoked")
)

// RetryError adds to a refusal the time until another attempt can succeed.
type RetryError struct {
	Err        error
	RetryAfter time.Duration
}

func (retryError *RetryError) Error() string { return retryError.Err.Error() }
func (retryError *RetryError) Unwrap() error { return retryError.Err }

// CodeSender delivers a sign-in code.
type CodeSender interface {
	SendCode(ctx context.Context, recipient, code string, lifetime time.Duration) error
}

// CodeHasher hashes and compares sign-in codes.
type CodeHasher interface {
	HashCode(code string) ([]byte, error)
	CompareCode(hash []byte, code string) bool
}

// BcryptHasher is a CodeHasher. Its zero value uses bcrypt's default cost.
type BcryptHasher struct {
	Cost int
}

// HashCode implements CodeHasher.
func (hasher BcryptHasher) HashCode(code string) ([]byte, error) {
	return bcrypt.GenerateFromPassword([]byte(code), hasher.Cost)
}

// CompareCode implements CodeHasher.
func (BcryptHasher) CompareCode(hash []byte, code string) bool {
	return bcrypt.CompareHashAndPassword(hash, []byte(code)) == nil
}

// Service owns the sign_in_codes and sessions tables.
type Service struct {
	Pool                   *pgxpool.Pool
	Sender                 CodeSender
	Hasher                 CodeHasher
	JWTSecret              []byte
	CodeRequestsPerAddress int
	Now                    func() time.Time
}

// DeleteExpired removes the sessions and sign-in rows that have no effect after now.
func DeleteExpired(ctx context.Context, pool *pgxpool.Pool, now time.Time) error {
	err := postgres.ExecInBatches(ctx, pool, `
		DELETE FROM sign_in_codes WHERE email IN (
			SELECT email FROM sign_in_codes
			WHERE greatest(code_expires_at, requests_expire_at, attempts_expire_at) <= $2
			LIMIT $1 FOR UPDATE SKIP LOCKED)`, now)
	if err != nil {
		return fmt.Errorf("delete expired codes: %w", err)
	}
	err = postgres.ExecInBatches(ctx, pool, `
		DELETE FROM sessions WHERE id IN (SELECT id FROM sessions WHERE expires_at <= $2 LIMIT $1)`, now)
	if err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	return nil
}

func normalizeEmail(email string) (string, error) {
	normalized := strings.ToLower(strings.TrimSpace(email))
	address, err := mail.ParseAddress(normalized)
	// The comparison refuses a display name or a comment, which ParseAddress accepts.
	if err != nil || address.Address != normalized || len(normalized) > maxEmailBytes {
		return "", ErrInvalidEmail
	}
	// A domain without a dot is a typing mistake. Like an IP address in brackets, it could also name
	// a host inside the SMTP server's network.
	_, domain, _ := strings.Cut(normalized, "@")
	if !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", ErrInvalidEmail
	}
	return normalized, nil
}
