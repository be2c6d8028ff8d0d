package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"awning/server/internal/contract"
)

// Many vendors do not open the app between seasons.
const sessionLifetime = 365 * 24 * time.Hour

var signingMethod = jwt.SigningMethodHS256

// Session is one sign-in. Its token is valid only while the sessions row exists.
type Session struct {
	ID     uuid.UUID
	UserID uuid.UUID
}

// Authenticate returns the token's session, or ErrUnauthorized.
func (service *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return service.JWTSecret, nil },
		jwt.WithValidMethods([]string{signingMethod.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(service.Now),
	)
	if err != nil {
		return Session{}, ErrUnauthorized
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Session{}, ErrUnauthorized
	}

	session := Session{ID: sessionID}
	err = service.Pool.QueryRow(ctx, `SELECT user_id FROM sessions WHERE id = $1`, sessionID).Scan(&session.UserID)
	if errors.Is(err, pgx.ErrNoRows) {
		return Session{}, ErrUnauthorized
	}
	if err != nil {
		return Session{}, fmt.Errorf("read session: %w", err)
	}
	return session, nil
}

// DeleteSession revokes the session's token.
func (service *Service) DeleteSession(ctx context.Context, session Session) error {
	_, err := service.Pool.Exec(ctx, `DELETE FROM sessions WHERE user_id = $1 AND id = $2`, session.UserID, session.ID)
	if err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

func (service *Service) createSession(ctx context.Context, tx pgx.Tx, email string) (contract.VerifyResponse, error) {
	var response contract.VerifyResponse
	now := service.Now()
	// The no-op update makes RETURNING yield an existing user too.
	err := tx.QueryRow(ctx, `
		INSERT INTO users (id, email, created_at) VALUES ($1, $2, $3)
		ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
		RETURNING id, currency`,
		uuid.Must(uuid.NewV7()), email, now).Scan(&response.UserID, &response.Currency)
	if err != nil {
		return response, fmt.Errorf("find or create user: %w", err)
	}

	sessionID := uuid.Must(uuid.NewV7())
	expiresAt := now.Add(sessionLifetime)
	_, err = tx.Exec(ctx, `INSERT INTO sessions (id, user_id, expires_at) VALUES ($1, $2, $3)`,
		sessionID, response.UserID, expiresAt)
	if err != nil {
		return response, fmt.Errorf("create session: %w", err)
	}

	response.Token, err = jwt.NewWithClaims(signingMethod, jwt.RegisteredClaims{
		ID:        sessionID.String(),
		Subject:   response.UserID.String(),
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(expiresAt),
	}).SignedString(service.JWTSecret)
	if err != nil {
		return response, fmt.Errorf("sign token: %w", err)
	}
	return response, nil
}
