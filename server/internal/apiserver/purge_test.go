package apiserver_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/internal/apitest"
	"awning/server/internal/recordsync"
)

func purgeAfter(t *testing.T, backend *apitest.Backend, elapsed time.Duration) {
	t.Helper()
	require.NoError(t, recordsync.PurgeDeleted(t.Context(), backend.Pool, backend.Clock.Now().Add(elapsed)))
}

func newDeletion(id string) record {
	return record{"id": id, "updatedAt": apitest.Noon, "deletedAt": apitest.Noon}
}

// startWithPurgedSale returns a signed-in client whose only sale has been deleted and purged.
func startWithPurgedSale(t *testing.T) (client *apitest.Client, saleID string) {
	backend := apitest.Start(t)
	client, saleID = backend.SignIn(email), apitest.NewID()
	client.Push(apitest.NewSale(newDeletion(saleID)))
	purgeAfter(t, backend, 31*apitest.Day)
	return client, saleID
}

func TestPurgedDeleteReachesPhoneThatWasAway(t *testing.T) {
	backend := apitest.Start(t)
	phone, awayPhone := backend.SignIn(email), backend.SignIn(email)
	saleID := apitest.NewID()
	phone.Push(apitest.NewSale(record{"id": saleID}))
	cursor := awayPhone.Pull("").SyncedAt
	deletedSale := apitest.NewSale(newDeletion(saleID))
	phone.Push(deletedSale)
	purgeAfter(t, backend, 45*apitest.Day)

	page := awayPhone.Pull(cursor)

	assert.Equal(t, []record{{"recordType": "sale", "id": saleID, "updatedAt": apitest.Noon}}, page.Tombstones)
	assertSameJSON(t, deletedSale.StockMoves, page.StockMoves)
}

func TestPurgeRemovesDeletedRowsOfEveryType(t *testing.T) {
	backend := apitest.Start(t)
	client := backend.SignIn(email)
	deleted := record{"deletedAt": apitest.Morning}
	client.Push(apitest.NewProduct(deleted), apitest.NewEvent(deleted), apitest.NewSale(deleted), apitest.NewExpense(deleted))

	purgeAfter(t, backend, 31*apitest.Day)

	assert.Equal(t, []string{"sale_stock_moves", "sessions", "tombstones", "users"}, backend.ListTablesContaining(client.UserID))
}

func TestPurgeCountsThirtyDaysFromWhenDeleteWasStored(t *testing.T) {
	backend := apitest.Start(t)
	client := backend.SignIn(email)
	client.Push(apitest.NewExpense(record{"deletedAt": "2001-01-01T00:00:00.000Z"}))

	purgeAfter(t, backend, 29*apitest.Day)

	assert.Len(t, client.Pull("").Expenses, 1)
}

func TestPurgeKeepsUndeletedRecordsAndWhatTheyReferTo(t *testing.T) {
	backend := apitest.Start(t)
	client := backend.SignIn(email)
	productID, saleEventID, expenseEventID := apitest.NewID(), apitest.NewID(), apitest.NewID()
	client.Push(
		apitest.NewProduct(nil), apitest.NewEvent(nil), apitest.NewProduct(newDeletion(productID)),
		apitest.NewEvent(newDeletion(saleEventID)), apitest.NewEvent(newDeletion(expenseEventID)),
		apitest.NewSaleOf(productID, record{"eventId": saleEventID}), apitest.NewExpense(record{"eventId": expenseEventID}),
	)
	pageBefore := client.Pull("")

	purgeAfter(t, backend, 31*apitest.Day)

	assert.Equal(t, pageBefore, client.Pull(""))
}

func TestPurgeLeavesAnotherUsersRecordWithSameID(t *testing.T) {
	backend := apitest.Start(t)
	otherUser, saleID := backend.SignIn(otherEmail), apitest.NewID()
	backend.SignIn(email).Push(apitest.NewSale(newDeletion(saleID)))
	otherUser.Push(apitest.NewSale(record{"id": saleID}))
	pageBefore := otherUser.Pull("")

	purgeAfter(t, backend, 31*apitest.Day)

	assert.Equal(t, pageBefore, otherUser.Pull(""))
}

func TestPurgeContinuesPastOneBatch(t *testing.T) {
	backend := apitest.Start(t)
	client := backend.SignIn(email)
	for range 2 {
		client.Push(apitest.Repeat(300, apitest.NewExpense, record{"deletedAt": apitest.Morning})...)
	}

	purgeAfter(t, backend, 31*apitest.Day)

	assert.Equal(t, 600, backend.CountRows(`SELECT count(*) FROM tombstones`))
}

func TestRepeatedPurgeSendsNothingToCurrentPhone(t *testing.T) {
	backend := apitest.Start(t)
	client := backend.SignIn(email)
	client.Push(apitest.NewSale(record{"deletedAt": apitest.Morning}))
	cursor := client.Pull("").SyncedAt

	purgeAfter(t, backend, 31*apitest.Day)
	purgeAfter(t, backend, 31*apitest.Day)

	assert.Empty(t, client.Pull(cursor).Tombstones)
}

func TestOlderPushResendsTombstone(t *testing.T) {
	client, saleID := startWithPurgedSale(t)
	cursor := client.Pull("").SyncedAt

	client.Push(apitest.NewSale(record{"id": saleID, "updatedAt": apitest.Morning}))

	page := client.Pull(cursor)
	assert.Equal(t, []string{saleID}, apitest.ListIDs(page.Tombstones))
	assert.Empty(t, page.Sales)
}

func TestNewerPushReplacesTombstoneAndItsMoves(t *testing.T) {
	client, saleID := startWithPurgedSale(t)
	sale := apitest.NewSale(record{"id": saleID, "updatedAt": apitest.Evening})

	client.Push(sale)

	page := client.Pull("")
	assert.Empty(t, page.Tombstones)
	assertSameJSON(t, apitest.NewPushBody(sale), apitest.NewPushBody(page.Records))
}
