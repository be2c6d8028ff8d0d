package apiserver_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/internal/apiserver"
	"awning/server/internal/apitest"
)

func TestLogHasRequestID(t *testing.T) {
	backend := apitest.Start(t)

	requestID := sendPull(backend.SignIn(email)).Header.Get("X-Request-Id")
	backend.Stop()

	assert.Contains(t, backend.Log.String(), `"request_id":"`+requestID+`","method":"GET","route":"/sync/pull","status":200`)
}

func TestLogHasNoCodeTokenOrRecordContent(t *testing.T) {
	backend := apitest.Start(t)
	client := backend.SignIn(email)

	client.SendPush(apitest.NewProduct(nil), apitest.NewProduct(record{"priceMinor": "Honey"}))
	client.Pull("")
	backend.Stop()

	assert.NotRegexp(t, `\b`+backend.Mailbox.GetCode(email)+`[^0-9Z+-]`, backend.Log.String())
	assert.NotContains(t, backend.Log.String(), client.Token)
	assert.NotContains(t, backend.Log.String(), "Honey")
}

func TestLogHasNoAddressThatMailServerRefused(t *testing.T) {
	backend := apitest.Start(t)
	backend.Mailbox.RefusesRecipients.Store(true)

	sendCodeRequest(backend.NewClient(), email)
	backend.Stop()

	assert.Contains(t, backend.Log.String(), "no such mailbox")
	assert.NotContains(t, backend.Log.String(), email)
}

func TestServerBecomesReady(t *testing.T) {
	client := apitest.Start(t).NewClient()

	apitest.WaitUntil(t, func() bool { return client.Send(http.MethodGet, "/readyz", nil).Status == 200 })
}

func TestInternalErrorHidesItsCause(t *testing.T) {
	backend := apitest.Start(t)
	client := backend.SignIn(email)
	_, err := backend.Pool.Exec(t.Context(), `DROP TABLE tombstones`)
	require.NoError(t, err)

	response := client.SendPush()

	assert.JSONEq(t, `{"code": "internal_error", "message": "internal server error"}`, string(response.Body))
}

func TestOnlyConfiguredOriginsAreAllowed(t *testing.T) {
	backend := apitest.Start(t)
	replica := backend.StartReplica(func(options *apiserver.Options) { options.Config.CORSOrigins = []string{"https://app.example"} })
	getAllowedOrigin := func(backend *apitest.Backend, origin string) string {
		client := backend.NewClient()
		client.Header.Set("Origin", origin)
		return client.Send(http.MethodGet, "/healthz", nil).Header.Get("Access-Control-Allow-Origin")
	}

	assert.Equal(t, "https://app.example", getAllowedOrigin(replica, "https://app.example"))
	assert.Empty(t, getAllowedOrigin(replica, "https://other.example"))
	assert.Empty(t, getAllowedOrigin(backend, "https://app.example"))
}

func TestShutdownFinishesPushInProgress(t *testing.T) {
	backend := apitest.Start(t)
	client := backend.SignIn(email)
	blockingTx, err := backend.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer blockingTx.Rollback(t.Context())
	_, err = blockingTx.Exec(t.Context(), `SELECT FROM users FOR UPDATE`)
	require.NoError(t, err)
	status := make(chan int, 1)
	go func() { status <- client.SendPush(apitest.NewSale(nil)).Status }()
	apitest.WaitUntil(t, func() bool {
		return backend.CountRows(`SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`) == 1
	})

	go backend.Stop()
	apitest.WaitUntil(t, func() bool { return strings.Contains(backend.Log.String(), "shutting down") })
	require.NoError(t, blockingTx.Rollback(t.Context()))

	assert.Equal(t, 200, <-status)
}
