package apitest

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// CreateDatabase returns the URL of an empty database that is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	databaseName := "awning_test_" + strings.ToLower(rand.Text())
	execOnServer(t, "CREATE DATABASE "+databaseName)
	t.Cleanup(func() {
		terminateClients(t, databaseName)
		execOnServer(t, "DROP DATABASE "+databaseName)
	})

	databaseURL, err := url.Parse(getServerURL())
	require.NoError(t, err)
	databaseURL.Path = databaseName
	databaseURL.RawQuery = strings.TrimPrefix(databaseURL.RawQuery+"&pool_max_conns=4", "&")
	return databaseURL.String()
}

// CountRows runs a query that returns one integer.
func (backend *Backend) CountRows(query string, arguments ...any) int {
	backend.t.Helper()
	var rowCount int
	require.NoError(backend.t, backend.Pool.QueryRow(backend.t.Context(), query, arguments...).Scan(&rowCount))
	return rowCount
}

// ListTablesContaining returns the tables that have text anywhere in a row.
func (backend *Backend) ListTablesContaining(text string) []string {
	backend.t.Helper()
	rows, _ := backend.Pool.Query(backend.t.Context(), `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(backend.t, err)

	var matches []string
	for _, table := range tables {
		if backend.CountRows(`SELECT count(*) FROM `+table+` AS stored WHERE strpos(stored::text, $1) > 0`, text) > 0 {
			matches = append(matches, table)
		}
	}
	return matches
}

// CutDatabaseConnections terminates every connection to this test's database, and to no other.
func (backend *Backend) CutDatabaseConnections() {
	backend.t.Helper()
	terminateClients(backend.t, backend.Pool.Config().ConnConfig.Database)
	backend.Pool.Reset()
}

// SetDatabaseDown makes this test's database refuse all connections, or accept them again.
func (backend *Backend) SetDatabaseDown(isDown bool) {
	backend.t.Helper()
	execOnServer(backend.t, fmt.Sprintf("ALTER DATABASE %s ALLOW_CONNECTIONS %t", backend.Pool.Config().ConnConfig.Database, !isDown))
	if isDown {
		backend.CutDatabaseConnections()
	}
}

// terminateClients skips autovacuum workers, which only a superuser may terminate. For the same
// reason DROP DATABASE WITH (FORCE) fails while one is connected.
func terminateClients(t testing.TB, databaseName string) {
	t.Helper()
	execOnServer(t, `
		SELECT pg_terminate_backend(pid, $2) FROM pg_stat_activity WHERE datname = $1 AND backend_type = 'client backend'`,
		databaseName, WaitTimeout.Milliseconds())
}

func getServerURL() string {
	return cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres://localhost:5432/postgres")
}

// execOnServer does not use the test's context, which has ended by the time cleanups run.
func execOnServer(t testing.TB, statement string, arguments ...any) {
	t.Helper()
	ctx := context.Background()
	conn, err := pgx.Connect(ctx, getServerURL())
	require.NoError(t, err, "start PostgreSQL, or set TEST_DATABASE_URL")
	defer conn.Close(ctx)
	_, err = conn.Exec(ctx, statement, arguments...)
	require.NoError(t, err)
}
