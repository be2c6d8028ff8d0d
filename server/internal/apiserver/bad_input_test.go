package apiserver_test

import (
	"bytes"
	"cmp"
	"compress/gzip"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/internal/apitest"
	"awning/server/internal/contract"
)

func compressBody(t *testing.T, content []byte) []byte {
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, err := writer.Write(content)
	require.NoError(t, cmp.Or(err, writer.Close()))
	return compressed.Bytes()
}

func TestMalformedJSONIsRefused(t *testing.T) {
	client := apitest.Start(t).SignIn(email)

	for _, path := range []string{"/auth/code", "/auth/verify", "/sync/push"} {
		for _, body := range []string{``, `{"email":`, `[]`, `<html>`, `{} {}`, `{"email":7,"products":7}`} {
			client.Send(http.MethodPost, path, []byte(body)).AssertError(400, "invalid_request")
		}
	}
}

func TestNULInNameRejectsRecord(t *testing.T) {
	client := apitest.Start(t).SignIn(email)
	id := apitest.NewID()

	result := apitest.Decode[apitest.PushResult](client.SendPush(apitest.NewProduct(record{"id": id, "name": "Honey\x00jar"})))

	assert.Equal(t, []contract.RejectedRecord{{ID: id, Reason: "name must not contain U+0000"}}, result.RejectedRecords)
}

func TestUnpairedSurrogateIsStoredAsReplacementCharacter(t *testing.T) {
	client := apitest.Start(t).SignIn(email)
	body := bytes.Replace(apitest.EncodeJSON(apitest.NewPushBody(apitest.NewProduct(nil))), []byte(" jar"), []byte(`\ud83c`), 1)

	client.Send(http.MethodPost, "/sync/push", body)

	assert.Equal(t, "Honey\uFFFD", client.Pull("").Products[0]["name"])
}

func TestExtremeDatesAreStoredUnchanged(t *testing.T) {
	client := apitest.Start(t).SignIn(email)
	event := apitest.NewEvent(record{
		"date": "0001-01-01", "endDate": "9999-12-31", "createdAt": "0001-01-02T00:00:00.000Z", "updatedAt": "9999-12-31T23:59:59.999Z",
	})

	client.Push(event)

	assertSameJSON(t, event.Events, client.Pull("").Events)
}

func TestOversizedPushIsRefused(t *testing.T) {
	client := apitest.Start(t).SignIn(email)

	client.Send(http.MethodPost, "/sync/push", make([]byte, 8<<20+1)).AssertError(413, "request_too_large")
}

func TestOversizedSignInBodyIsRefused(t *testing.T) {
	client := apitest.Start(t).NewClient()

	sendCodeRequest(client, strings.Repeat("a", 5000)).AssertError(413, "request_too_large")
}

func TestPushOfMoreThanFiveHundredRootRecordsIsRefused(t *testing.T) {
	client := apitest.Start(t).SignIn(email)

	client.SendPush(apitest.Repeat(501, apitest.NewStockMove, nil)...).AssertError(413, "request_too_large")
}

func TestGzippedPushIsStored(t *testing.T) {
	client := apitest.Start(t).SignIn(email)
	client.Header.Set("Content-Encoding", "gzip")

	client.Send(http.MethodPost, "/sync/push", compressBody(t, apitest.EncodeJSON(apitest.NewPushBody(apitest.NewSale(nil)))))

	assert.Len(t, client.Pull("").Sales, 1)
}

func TestBodyLimitAppliesAfterGzipDecoding(t *testing.T) {
	client := apitest.Start(t).SignIn(email)
	client.Header.Set("Content-Encoding", "gzip")

	client.Send(http.MethodPost, "/sync/push", compressBody(t, make([]byte, 8<<20+1))).AssertError(413, "request_too_large")
}

func TestUnsupportedSchemaVersionAsksForUpdate(t *testing.T) {
	client := apitest.Start(t).SignIn(email)

	client.Send(http.MethodPost, "/sync/push", record{"schemaVersion": 2}).AssertError(426, "unsupported_schema_version")
}

func TestMalformedParametersAreRefused(t *testing.T) {
	client := apitest.Start(t).SignIn(email)

	for _, path := range []string{"/sync/pull?since=yesterday", "/photos/not-a-uuid"} {
		client.Send(http.MethodGet, path, nil).AssertError(400, "invalid_request")
	}
}

func TestUnknownRouteGetsJSONError(t *testing.T) {
	client := apitest.Start(t).NewClient()

	client.Send(http.MethodGet, "/sync", nil).AssertError(404, "not_found")
}
