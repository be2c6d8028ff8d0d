package apiserver_test

import (
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/internal/apitest"
)

func TestPullOfNewAccountIsEmpty(t *testing.T) {
	client := apitest.Start(t).SignIn(email)

	assert.JSONEq(t, `{
		"user": null, "products": [], "events": [], "sales": [], "saleLines": [], "expenses": [], "stockMoves": [],
		"tombstones": [], "syncedAt": "1970-01-01T00:00:00.000000Z", "hasMore": false
	}`, string(sendPull(client).Body))
}

func TestPullReturnsLateUploadOfEarlierSale(t *testing.T) {
	client := apitest.Start(t).SignIn(email)
	client.Push(apitest.NewSale(record{"updatedAt": apitest.Noon}))
	cursor := client.Pull("").SyncedAt
	offlineSaleID := apitest.NewID()

	client.Push(apitest.NewSale(record{"id": offlineSaleID, "updatedAt": apitest.Morning}))

	assert.Equal(t, []string{offlineSaleID}, apitest.ListIDs(client.Pull(cursor).Sales))
}

func TestPullCursorAdvancesWhenDatabaseClockIsBehind(t *testing.T) {
	backend := apitest.Start(t)
	client := backend.SignIn(email)
	client.Push()
	_, err := backend.Pool.Exec(t.Context(), `UPDATE users SET synced_at = '2999-01-01T00:00:00Z'`)
	require.NoError(t, err)

	client.Push(apitest.NewProduct(nil))

	assert.Equal(t, "2999-01-01T00:00:00.000001Z", client.Pull("").SyncedAt)
}

func TestPullPageHoldsFiveHundredRootRecords(t *testing.T) {
	client := apitest.Start(t).SignIn(email)
	client.Push(apitest.Repeat(300, apitest.NewExpense, nil)...)
	client.Push(apitest.Repeat(201, apitest.NewStockMove, nil)...)

	first := client.Pull("")
	second := client.Pull(first.SyncedAt)

	assert.Equal(t, []any{300, 200, true}, []any{len(first.Expenses), len(first.StockMoves), first.HasMore})
	assert.Equal(t, []any{0, 1, false}, []any{len(second.Expenses), len(second.StockMoves), second.HasMore})
}

func TestPullPageIsShorterWhenSalesHaveManyLines(t *testing.T) {
	client := apitest.Start(t).SignIn(email)
	var records []apitest.Records
	for range 41 {
		saleID := apitest.NewID()
		records = append(records, apitest.NewSale(record{"id": saleID}))
		records = append(records, apitest.Repeat(98, apitest.NewSaleLine, record{"saleId": saleID})...)
	}
	client.Push(records...)

	page := client.Pull("")

	assert.Equal(t, []any{40, 3960, true}, []any{len(page.Sales), len(page.SaleLines), page.HasMore})
}

func TestPullDuringConcurrentPushesMissesNothing(t *testing.T) {
	backend := apitest.Start(t)
	reader := backend.SignIn(email)
	var pushedIDs []string
	var writers sync.WaitGroup
	for _, replica := range []*apitest.Backend{backend, backend, backend, backend.StartReplica()} {
		writer := replica.SignIn(email)
		sales := apitest.Repeat(25, apitest.NewSale, nil)
		for _, sale := range sales {
			pushedIDs = append(pushedIDs, apitest.ListIDs(sale.Sales)...)
		}
		writers.Go(func() {
			for _, sale := range sales {
				writer.Push(sale)
			}
		})
	}
	var isFinished atomic.Bool
	go func() {
		writers.Wait()
		isFinished.Store(true)
	}()

	var pulledIDs []string
	for cursor, isLastPull := "", false; !isLastPull; {
		isLastPull = isFinished.Load()
		page := reader.Pull(cursor)
		assert.Len(t, page.SaleLines, len(page.Sales))
		pulledIDs = append(pulledIDs, apitest.ListIDs(page.Sales)...)
		cursor = page.SyncedAt
	}

	assert.ElementsMatch(t, pushedIDs, pulledIDs)
}

func TestPullResponseIsGzipped(t *testing.T) {
	client := apitest.Start(t).SignIn(email)
	client.Push(apitest.Repeat(10, apitest.NewProduct, nil)...)

	assert.True(t, sendPull(client).WasGzipped)
}
