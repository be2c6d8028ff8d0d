package apiserver_test

import (
	"net"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/internal/apiserver"
	"awning/server/internal/apitest"
	"awning/server/internal/contract"
)

// pushUntilStored retries as the app does. Each pooled connection that was cut can fail one request.
func pushUntilStored(t *testing.T, client *apitest.Client, records apitest.Records) {
	apitest.WaitUntil(t, func() bool {
		response := client.SendPush(records)
		if response.Status != 200 {
			response.AssertError(503, "database_unavailable")
		}
		return response.Status == 200
	})
}

func assertRecordsSync(t *testing.T, client *apitest.Client) {
	t.Helper()
	result := client.Push(apitest.NewSale(nil))
	assert.Subset(t, apitest.ListIDs(client.Pull("").Sales), result.AcceptedIDs)
}

func TestLiveUpdatesRecoverAfterDatabaseConnectionsAreCut(t *testing.T) {
	backend := apitest.Start(t)
	client := backend.SignIn(email)
	socket := backend.StartReplica().Subscribe(client)

	backend.CutDatabaseConnections()

	// The first push can commit before the listener is back; the second follows its return.
	for range 2 {
		pushUntilStored(t, client, apitest.NewSale(nil))
		var syncedAt time.Time
		require.NoError(t, backend.Pool.QueryRow(t.Context(), `SELECT synced_at FROM users`).Scan(&syncedAt))
		assert.Equal(t, contract.FormatCursor(syncedAt), socket.ReadSignal())
	}
}

func TestEverySaleIsStoredOnceWhileDatabaseConnectionsAreCut(t *testing.T) {
	backend := apitest.Start(t)
	client := backend.SignIn(email)
	var writers sync.WaitGroup
	for range 3 {
		writers.Go(func() {
			for _, sale := range apitest.Repeat(20, apitest.NewSale, nil) {
				pushUntilStored(t, client, sale)
			}
		})
	}

	for _, saleCount := range []int{5, 20, 35} {
		apitest.WaitUntil(t, func() bool { return backend.CountRows(`SELECT count(*) FROM sales`) >= saleCount })
		backend.CutDatabaseConnections()
	}
	writers.Wait()

	for _, table := range []string{"sales", "sale_lines", "sale_stock_moves"} {
		assert.Equal(t, 60, backend.CountRows(`SELECT count(*) FROM `+table), table)
	}
}

func TestDatabaseOutageDoesNotSignUserOut(t *testing.T) {
	backend := apitest.Start(t)
	client := backend.SignIn(email)

	backend.SetDatabaseDown(true)

	sendPull(client).AssertError(503, "database_unavailable")
	socket := backend.Dial()
	socket.SendToken(client.Token)
	assert.Equal(t, 1013, socket.WaitForClose())
}

func TestDatabaseOutageFailsReadinessButNotHealth(t *testing.T) {
	backend := apitest.Start(t)

	backend.SetDatabaseDown(true)

	backend.NewClient().Send(http.MethodGet, "/readyz", nil).AssertError(503, "database_unavailable")
	assert.Equal(t, 200, backend.NewClient().Send(http.MethodGet, "/healthz", nil).Status)
}

func TestMailOutageAffectsOnlyCodeRequests(t *testing.T) {
	backend := apitest.Start(t)
	client := backend.SignIn(email)

	backend.Mailbox.IsDown.Store(true)

	sendCodeRequest(client, email).AssertError(503, "mail_unavailable")
	assertRecordsSync(t, client)
	assert.Equal(t, 200, client.GetPhoto(client.PutPhoto()).Status)
}

func TestMailOutageDoesNotUseUpCodeRequests(t *testing.T) {
	backend := apitest.Start(t)
	backend.Mailbox.IsDown.Store(true)
	for range 6 {
		sendCodeRequest(backend.NewClient(), email)
	}

	backend.Mailbox.IsDown.Store(false)

	assert.Equal(t, 204, sendCodeRequest(backend.NewClient(), email).Status)
}

func TestFailedResendKeepsEarlierCodeValid(t *testing.T) {
	backend := apitest.Start(t)
	code := backend.RequestCode(email)
	backend.Mailbox.IsDown.Store(true)

	sendCodeRequest(backend.NewClient(), email).AssertError(503, "mail_unavailable")

	assert.Equal(t, 200, backend.VerifyCode(email, code).Status)
}

func TestFailedResendDoesNotLiftLock(t *testing.T) {
	backend := apitest.Start(t)
	code := backend.RequestCode(email)
	submitWrongCodes(backend, 5)
	backend.Mailbox.IsDown.Store(true)

	sendCodeRequest(backend.NewClient(), email).AssertError(503, "mail_unavailable")

	backend.VerifyCode(email, code).AssertError(429, "code_locked")
}

func TestUnresponsiveMailServerTimesOut(t *testing.T) {
	unresponsiveListener := apitest.Listen(t)
	backend := apitest.Start(t, func(options *apiserver.Options) {
		options.Config.SMTP.Port = unresponsiveListener.Addr().(*net.TCPAddr).Port
		options.MailTimeout = 50 * time.Millisecond
	})

	sendCodeRequest(backend.NewClient(), email).AssertError(503, "mail_unavailable")
}

func TestStorageOutageAffectsOnlyPhotos(t *testing.T) {
	backend := apitest.Start(t)
	photoID := backend.SignIn(email).PutPhoto()

	backend.Bucket.IsDown.Store(true)

	client := backend.StartReplica().SignIn(email)
	client.GetPhoto(photoID).AssertError(503, "storage_unavailable")
	sendPhoto(client, apitest.NewID(), apitest.JPEG).AssertError(503, "storage_unavailable")
	assertRecordsSync(t, client)
}

func TestFailedUploadLeavesPhotoMissing(t *testing.T) {
	backend := apitest.Start(t)
	client, photoID := backend.SignIn(email), apitest.NewID()
	backend.Bucket.IsDown.Store(true)
	sendPhoto(client, photoID, apitest.JPEG)

	backend.Bucket.IsDown.Store(false)

	client.GetPhoto(photoID).AssertError(404, "not_found")
}

func TestRedisOutageOnlyDelaysPurge(t *testing.T) {
	backend := apitest.Start(t)
	client := backend.SignIn(email)
	client.Push(apitest.NewExpense(record{"deletedAt": apitest.Morning}))
	backend.Clock.Advance(31 * apitest.Day)
	redisProxy := apitest.StartRedisProxy(t)
	redisProxy.IsDown.Store(true)
	backend.StartWorker(redisProxy.URL)
	apitest.WaitUntil(t, func() bool { return redisProxy.RefusedCount.Load() > 0 })
	assertRecordsSync(t, backend.SignIn(email))
	require.Empty(t, client.Pull("").Tombstones)

	redisProxy.IsDown.Store(false)

	apitest.WaitUntil(t, func() bool { return len(client.Pull("").Tombstones) == 1 })
}
