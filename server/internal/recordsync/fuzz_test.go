package recordsync_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/server/internal/apitest"
	"awning/server/internal/contract"
	"awning/server/internal/postgres"
	"awning/server/internal/recordsync"
)

type discardPublisher struct{}

func (discardPublisher) PublishChange(context.Context, uuid.UUID, time.Time) {}

// FuzzPush checks that any body is either refused with a known error, or that PostgreSQL stores
// what validation accepted and a pull returns it as records that are valid again.
func FuzzPush(f *testing.F) {
	for _, cases := range []map[string]apitest.Records{validRecords, invalidRecords} {
		for _, records := range cases {
			f.Add(apitest.EncodeJSON(apitest.NewPushBody(records)))
		}
	}
	pool, err := postgres.Open(f.Context(), apitest.CreateDatabase(f))
	require.NoError(f, err)
	f.Cleanup(pool.Close)
	require.NoError(f, postgres.Migrate(f.Context(), pool))
	service := &recordsync.Service{Pool: pool, Publisher: discardPublisher{}}

	f.Fuzz(func(t *testing.T, body []byte) {
		push, err := recordsync.ParsePush(body)
		if errors.Is(err, recordsync.ErrInvalidRequest) || errors.Is(err, recordsync.ErrUnsupportedSchema) ||
			errors.Is(err, recordsync.ErrTooManyRecords) {
			return
		}
		require.NoError(t, err)
		userID := uuid.New()
		_, err = pool.Exec(t.Context(), `INSERT INTO users (id, email, created_at) VALUES ($1, $2, now())`, userID, userID.String())
		require.NoError(t, err)

		response, err := service.Push(t.Context(), userID, push)
		require.NoError(t, err)
		page, err := service.Pull(t.Context(), userID, nil)
		require.NoError(t, err)

		revalidated := revalidatePage(t, page)
		require.Empty(t, revalidated.RejectedRecords)
		require.Subset(t, response.AcceptedIds, revalidated.AcceptedIds)
		require.True(t, page.HasMore || len(revalidated.AcceptedIds) == len(response.AcceptedIds), "an accepted record is missing")
	})
}

func revalidatePage(t *testing.T, page contract.PullResponse) contract.PushResponse {
	body, err := json.Marshal(contract.PushRequest{
		SchemaVersion: 1, User: *page.User, Products: page.Products, Events: page.Events,
		Sales: page.Sales, SaleLines: page.SaleLines, Expenses: page.Expenses, StockMoves: page.StockMoves,
	})
	require.NoError(t, err)
	push, err := recordsync.ParsePush(body)
	require.NoError(t, err)
	return push.GetResponse()
}
