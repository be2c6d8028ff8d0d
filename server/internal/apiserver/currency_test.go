package apiserver_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"awning/server/internal/apitest"
)

func newEuroUser(updatedAt string) apitest.Records {
	return apitest.NewUser(record{"currency": "EUR", "updatedAt": updatedAt})
}

func TestNewPhoneDefaultsDoNotReplaceSettings(t *testing.T) {
	client := apitest.Start(t).SignIn(email)
	client.Push(apitest.NewUser(record{"cardFeeBasisPoints": 260, "updatedAt": apitest.Morning}))

	client.Push(apitest.NewUser(nil))

	assert.EqualValues(t, 260, client.Pull("").User["cardFeeBasisPoints"])
}

func TestNewerUserChangesCurrencyBeforeFirstSale(t *testing.T) {
	client := apitest.Start(t).SignIn(email)
	client.Push(apitest.NewProduct(nil))

	client.Push(newEuroUser(apitest.Morning))

	assert.Equal(t, "EUR", client.Pull("").User["currency"])
}

func TestOlderUserInAnotherCurrencyStoresNothing(t *testing.T) {
	client := apitest.Start(t).SignIn(email)
	client.Push(apitest.NewUser(record{"updatedAt": apitest.Noon}))

	client.SendPush(newEuroUser(apitest.Morning), apitest.NewProduct(nil)).AssertError(409, "currency_mismatch")

	assert.Empty(t, client.Pull("").Products)
}

func TestSaleLocksCurrency(t *testing.T) {
	client := apitest.Start(t).SignIn(email)
	client.Push(apitest.NewSale(nil))

	client.SendPush(newEuroUser(apitest.Noon)).AssertError(409, "currency_mismatch")
}

func TestPurgedSaleStillLocksCurrency(t *testing.T) {
	backend := apitest.Start(t)
	client := backend.SignIn(email)
	client.Push(apitest.NewSale(record{"deletedAt": apitest.Morning}))
	purgeAfter(t, backend, 31*apitest.Day)

	client.SendPush(newEuroUser(apitest.Noon)).AssertError(409, "currency_mismatch")
}
