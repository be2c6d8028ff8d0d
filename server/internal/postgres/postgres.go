// Package postgres opens the connection pool and applies migrations.
package postgres

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"

	"awning/server/migrations"
)

// BatchSize is the most rows that one statement of a cleanup job changes.
const BatchSize = 500

// pgx defaults to one connection per core, but a push spends much of its time waiting for a commit
// to reach the disk, and concurrent commits share one flush.
const defaultMaxConns = 16

// Open returns a pool for databaseURL. It connects on first use.
func Open(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		poolConfig.MaxConns = defaultMaxConns
	}
	poolConfig.AfterConnect = func(_ context.Context, conn *pgx.Conn) error {
		pgxuuid.Register(conn.TypeMap())
		return nil
	}
	return pgxpool.NewWithConfig(ctx, poolConfig)
}

// Migrate applies pending migrations under an advisory lock, so replicas can start together.
func Migrate(ctx context.Context, pool *pgxpool.Pool) error {
	const retrySeconds, retryCount = 1, 300
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(retrySeconds, retryCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	database := stdlib.OpenDBFromPool(pool)
	defer database.Close()

	provider, err := goose.NewProvider(goose.DialectPostgres, database, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// RepeatBatch calls runBatch until it reports fewer than BatchSize rows.
func RepeatBatch(runBatch func() (rowCount int64, err error)) error {
	for {
		rowCount, err := runBatch()
		if err != nil || rowCount < BatchSize {
			return err
		}
	}
}

// ExecInBatches repeats a statement until it changes fewer than BatchSize rows. The statement
// receives BatchSize as $1 and the arguments from $2.
func ExecInBatches(ctx context.Context, pool *pgxpool.Pool, statement string, arguments ...any) error {
	return RepeatBatch(func() (int64, error) {
		tag, err := pool.Exec(ctx, statement, append([]any{BatchSize}, arguments...)...)
		return tag.RowsAffected(), err
	})
}

// IsUnavailable reports whether err is a lost or refused connection rather than a failed query.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		const connectionException, operatorIntervention = "08", "57"
		return strings.HasPrefix(serverError.Code, connectionException) ||
			strings.HasPrefix(serverError.Code, operatorIntervention)
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed)
}
