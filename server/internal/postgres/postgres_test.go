package postgres_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"awning/server/internal/apitest"
	"awning/server/internal/postgres"
)

func TestReplicasCanMigrateAtOnce(t *testing.T) {
	databaseURL := apitest.CreateDatabase(t)
	var replicas errgroup.Group

	for range 3 {
		pool, err := postgres.Open(t.Context(), databaseURL)
		require.NoError(t, err)
		t.Cleanup(pool.Close)
		replicas.Go(func() error { return postgres.Migrate(t.Context(), pool) })
	}

	require.NoError(t, replicas.Wait())
}
