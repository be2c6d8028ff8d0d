package apiserver_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/internal/apitest"
)

func deleteAccount(t *testing.T, client *apitest.Client) {
	t.Helper()
	require.Equal(t, 204, client.Send(http.MethodDelete, "/account", nil).Status)
}

func TestDeletingAccountLeavesNoRowWithItsIDOrEmail(t *testing.T) {
	backend := apitest.Start(t)
	client := backend.SignIn(email)
	client.Push(apitest.NewProduct(nil), apitest.NewEvent(nil), apitest.NewSale(nil), apitest.NewExpense(nil),
		apitest.NewStockMove(nil), apitest.NewProduct(record{"deletedAt": apitest.Morning}))
	client.PutPhoto()
	purgeAfter(t, backend, 31*apitest.Day)
	backend.RequestCode(email)
	require.Equal(t, []string{
		"events", "expenses", "photos", "products", "sale_lines", "sale_stock_moves", "sales", "sessions", "stock_moves", "tombstones", "users",
	}, backend.ListTablesContaining(client.UserID))

	deleteAccount(t, client)

	assert.Empty(t, backend.ListTablesContaining(client.UserID))
	assert.Empty(t, backend.ListTablesContaining(email))
}

func TestDeletingAccountDeletesOnlyItsPhotos(t *testing.T) {
	backend := apitest.Start(t)
	client, otherUser := backend.SignIn(email), backend.SignIn(otherEmail)
	client.PutPhoto()
	client.PutPhoto()
	otherPhotoID := otherUser.PutPhoto()

	deleteAccount(t, client)

	assert.Equal(t, 1, backend.Bucket.CountObjects())
	assert.Equal(t, 200, otherUser.GetPhoto(otherPhotoID).Status)
}

func TestDeletingAccountRevokesEveryToken(t *testing.T) {
	backend := apitest.Start(t)
	otherPhone := backend.SignIn(email)

	deleteAccount(t, backend.SignIn(email))

	otherPhone.SendPush(apitest.NewSale(nil)).AssertError(401, "unauthorized")
}

func TestSignInAfterDeletionCreatesNewUser(t *testing.T) {
	backend := apitest.Start(t)
	client := backend.SignIn(email)

	deleteAccount(t, client)

	assert.NotEqual(t, client.UserID, backend.SignIn(email).UserID)
}
