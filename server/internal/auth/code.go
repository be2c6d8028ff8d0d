package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/jackc/pgx/v5"

	"awning/server/internal/contract"
)

// RequestWindow is the period over which sign-in requests are counted.
const RequestWindow = 10 * time.Minute

const (
	codeLifetime = 10 * time.Minute
	lockDuration = 10 * time.Minute
	maxAttempts  = 5
)

// RequestCode mails a new code, and replaces the address's code only if that succeeds. It leaves
// the count of failed attempts as it is.
func (service *Service) RequestCode(ctx context.Context, rawEmail string) error {
	email, err := normalizeEmail(rawEmail)
	if err != nil {
		return err
	}
	if err := service.reserveRequest(ctx, email); err != nil {
		return err
	}
	code, err := service.sendNewCode(ctx, email)
	if err != nil {
		// Retries during a mail outage must not use up the address's requests.
		_, refundErr := service.Pool.Exec(ctx,
			`UPDATE sign_in_codes SET request_count = request_count - 1 WHERE email = $1`, email)
		return errors.Join(err, refundErr)
	}
	return service.storeCode(ctx, email, code)
}

// VerifyCode consumes the address's code and starts a session, creating the user if needed.
func (service *Service) VerifyCode(ctx context.Context, rawEmail, code string) (contract.VerifyResponse, error) {
	var response contract.VerifyResponse
	email, err := normalizeEmail(rawEmail)
	if err != nil {
		return response, err
	}
	codeHash, attemptCount, err := service.reserveAttempt(ctx, email)
	if err != nil {
		return response, err
	}
	if codeHash == nil || !service.Hasher.CompareCode(codeHash, code) {
		if attemptCount == maxAttempts {
			return response, &RetryError{Err: ErrInvalidCode, RetryAfter: lockDuration}
		}
		return response, ErrInvalidCode
	}

	err = pgx.BeginFunc(ctx, service.Pool, func(tx pgx.Tx) error {
		tag, err := tx.Exec(ctx, `DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2`, email, codeHash)
		if err != nil {
			return fmt.Errorf("consume code: %w", err)
		}
		if tag.RowsAffected() == 0 {
			return ErrInvalidCode // A parallel request used or replaced it.
		}
		response, err = service.createSession(ctx, tx, email)
		return err
	})
	return response, err
}

func (service *Service) sendNewCode(ctx context.Context, email string) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	return code, service.Sender.SendCode(ctx, email, code, codeLifetime)
}

func (service *Service) storeCode(ctx context.Context, email, code string) error {
	codeHash, err := service.Hasher.HashCode(code)
	if err != nil {
		return fmt.Errorf("hash code: %w", err)
	}
	_, err = service.Pool.Exec(ctx, `
		INSERT INTO sign_in_codes (email, code_hash, code_expires_at) VALUES ($1, $2, $3)
		ON CONFLICT (email) DO UPDATE SET code_hash = $2, code_expires_at = $3`,
		email, codeHash, service.Now().Add(codeLifetime))
	if err != nil {
		return fmt.Errorf("store code: %w", err)
	}
	return nil
}

func (service *Service) reserveRequest(ctx context.Context, email string) error {
	now := service.Now()
	var isAllowed bool
	var expiresAt time.Time
	// The counter stops at the limit, so that a refund always frees one request.
	err := service.Pool.QueryRow(ctx, `
		WITH reserved AS (
			INSERT INTO sign_in_codes AS stored (email, request_count, requests_expire_at) VALUES ($1, 1, $3)
			ON CONFLICT (email) DO UPDATE SET
				request_count = CASE WHEN stored.requests_expire_at <= $2 THEN 1 ELSE stored.request_count + 1 END,
				requests_expire_at = CASE WHEN stored.requests_expire_at <= $2 THEN $3 ELSE stored.requests_expire_at END
			WHERE stored.requests_expire_at <= $2 OR stored.request_count < $4
			RETURNING email)
		SELECT EXISTS (SELECT FROM reserved),
			coalesce((SELECT requests_expire_at FROM sign_in_codes WHERE email = $1), $3)`,
		email, now, now.Add(RequestWindow), service.CodeRequestsPerAddress).Scan(&isAllowed, &expiresAt)
	if err != nil {
		return fmt.Errorf("count code request: %w", err)
	}
	if !isAllowed {
		return &RetryError{Err: ErrRateLimited, RetryAfter: expiresAt.Sub(now)}
	}
	return nil
}

// reserveAttempt counts the attempt before any comparison and in one statement, so parallel
// guesses share the same five. codeHash is nil if the address has no valid code.
func (service *Service) reserveAttempt(ctx context.Context, email string) (codeHash []byte, attemptCount int, err error) {
	now := service.Now()
	var expiresAt time.Time
	err = service.Pool.QueryRow(ctx, `
		INSERT INTO sign_in_codes AS stored (email, attempt_count, attempts_expire_at) VALUES ($1, 1, $3)
		ON CONFLICT (email) DO UPDATE SET
			attempt_count = CASE WHEN stored.attempts_expire_at <= $2 THEN 1 ELSE stored.attempt_count + 1 END,
			attempts_expire_at = CASE WHEN stored.attempts_expire_at <= $2 OR stored.attempt_count < $4
				THEN $3 ELSE stored.attempts_expire_at END
		RETURNING CASE WHEN code_expires_at > $2 THEN code_hash END, attempt_count, attempts_expire_at`,
		email, now, now.Add(lockDuration), maxAttempts).Scan(&codeHash, &attemptCount, &expiresAt)
	if err != nil {
		return nil, 0, fmt.Errorf("count code attempt: %w", err)
	}
	if attemptCount > maxAttempts {
		return nil, 0, &RetryError{Err: ErrCodeLocked, RetryAfter: expiresAt.Sub(now)}
	}
	return codeHash, attemptCount, nil
}
