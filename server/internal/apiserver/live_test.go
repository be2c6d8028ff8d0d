package apiserver_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"awning/server/internal/apiserver"
	"awning/server/internal/apitest"
)

func TestSocketStartsWithCurrentCursor(t *testing.T) {
	backend := apitest.Start(t)
	client := backend.SignIn(email)
	client.Push(apitest.NewSale(nil))
	socket := backend.Dial()

	socket.SendToken(client.Token)

	assert.Equal(t, client.Pull("").SyncedAt, socket.ReadSignal())
}

func TestPushOnOneReplicaSignalsSocketOnAnother(t *testing.T) {
	backend := apitest.Start(t)
	client := backend.SignIn(email)
	socket := backend.StartReplica().Subscribe(client)

	client.Push(apitest.NewSale(nil))

	assert.Equal(t, client.Pull("").SyncedAt, socket.ReadSignal())
}

func TestRefreshSignalsChangeWhoseNotificationWasLost(t *testing.T) {
	backend := apitest.Start(t, func(options *apiserver.Options) {
		options.LiveTimeouts.Publish = 0
		options.LiveTimeouts.RefreshInterval = 20 * time.Millisecond
	})
	client := backend.SignIn(email)
	socket := backend.Subscribe(client)

	client.Push(apitest.NewSale(nil))

	assert.Equal(t, client.Pull("").SyncedAt, socket.ReadSignal())
}

func TestSocketGetsNoSignalForReplayOrAnotherUser(t *testing.T) {
	backend := apitest.Start(t)
	client := backend.SignIn(email)
	sale := apitest.NewSale(nil)
	client.Push(sale)
	socket := backend.Subscribe(client)

	client.Push(sale)
	backend.SignIn(otherEmail).Push(apitest.NewSale(nil))
	client.Push(apitest.NewSale(nil))

	assert.Equal(t, client.Pull("").SyncedAt, socket.ReadSignal(), "the first signal must be for the last push")
}

func TestSocketWithInvalidTokenIsClosed(t *testing.T) {
	socket := apitest.Start(t).Dial()

	socket.SendToken("invalid")

	assert.Equal(t, 4401, socket.WaitForClose())
}

func TestSocketThatDoesNotAuthenticateIsClosed(t *testing.T) {
	backend := apitest.Start(t, func(options *apiserver.Options) { options.LiveTimeouts.Authentication = 10 * time.Millisecond })

	assert.Equal(t, -1, backend.Dial().WaitForClose())
}

func TestSocketThatStopsReadingIsClosed(t *testing.T) {
	backend := apitest.Start(t, func(options *apiserver.Options) {
		options.LiveTimeouts.PingInterval = 10 * time.Millisecond
		options.LiveTimeouts.Write = 10 * time.Millisecond
	})
	client := backend.SignIn(email)
	socket := backend.Dial()

	socket.SendToken(client.Token)

	apitest.WaitUntil(t, socket.IsDisconnected)
}

func TestSignOutClosesOnlyItsOwnSocket(t *testing.T) {
	backend := apitest.Start(t)
	replica := backend.StartReplica()
	phone, otherPhone := backend.SignIn(email), backend.SignIn(email)
	socket, otherSocket := replica.Subscribe(phone), replica.Subscribe(otherPhone)

	phone.Send(http.MethodDelete, "/auth/session", nil)

	assert.Equal(t, 4401, socket.WaitForClose())
	otherPhone.Push(apitest.NewSale(nil))
	assert.Equal(t, otherPhone.Pull("").SyncedAt, otherSocket.ReadSignal())
}

func TestAccountDeletionClosesSockets(t *testing.T) {
	backend := apitest.Start(t)
	socket := backend.Subscribe(backend.SignIn(email))

	deleteAccount(t, backend.SignIn(email))

	assert.Equal(t, 4401, socket.WaitForClose())
}

func TestTokenExpiryClosesSocket(t *testing.T) {
	backend := apitest.Start(t, func(options *apiserver.Options) { options.LiveTimeouts.RefreshInterval = 20 * time.Millisecond })
	socket := backend.Subscribe(backend.SignIn(email))

	backend.Clock.Advance(365 * apitest.Day)

	assert.Equal(t, 4401, socket.WaitForClose())
}

func TestShutdownClosesSocketsAsGoingAway(t *testing.T) {
	backend := apitest.Start(t)
	socket := backend.Subscribe(backend.SignIn(email))

	go backend.Stop()

	assert.Equal(t, 1001, socket.WaitForClose())
}
