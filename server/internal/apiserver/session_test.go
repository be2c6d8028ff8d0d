package apiserver_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/internal/apiserver"
	"awning/server/internal/apitest"
)

func sendPull(client *apitest.Client) apitest.Response {
	return client.Send(http.MethodGet, "/sync/pull", nil)
}

func TestProtectedRoutesRefuseRequestWithoutToken(t *testing.T) {
	client := apitest.Start(t).NewClient()
	photoPath := "/photos/" + apitest.NewID()

	for _, route := range []string{
		"POST /sync/push", "GET /sync/pull", "DELETE /auth/session", "DELETE /account", "PUT " + photoPath, "GET " + photoPath,
	} {
		method, path, _ := strings.Cut(route, " ")
		client.Send(method, path, nil).AssertError(401, "unauthorized")
	}
}

func TestTokenLastsOneYear(t *testing.T) {
	backend := apitest.Start(t)
	client := backend.SignIn(email)

	backend.Clock.Advance(364 * apitest.Day)
	assert.Equal(t, 200, sendPull(client).Status)
	backend.Clock.Advance(apitest.Day)
	sendPull(client).AssertError(401, "unauthorized")
}

func TestSignOutRevokesOnlyItsOwnToken(t *testing.T) {
	backend := apitest.Start(t)
	phone, otherPhone := backend.SignIn(email), backend.SignIn(email)

	require.Equal(t, 204, phone.Send(http.MethodDelete, "/auth/session", nil).Status)

	sendPull(phone).AssertError(401, "unauthorized")
	assert.Equal(t, 200, sendPull(otherPhone).Status)
}

func TestChangingSecretRevokesTokens(t *testing.T) {
	backend := apitest.Start(t)
	client := backend.StartReplica(func(options *apiserver.Options) {
		options.Config.JWTSecret = strings.Repeat("x", 32)
	}).NewClient()

	client.Token = backend.SignIn(email).Token

	sendPull(client).AssertError(401, "unauthorized")
}

func TestUnsignedTokenIsRefused(t *testing.T) {
	client := apitest.Start(t).SignIn(email)
	parsed, _, err := jwt.NewParser().ParseUnverified(client.Token, jwt.MapClaims{})
	require.NoError(t, err)

	client.Token, err = jwt.NewWithClaims(jwt.SigningMethodNone, parsed.Claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	sendPull(client).AssertError(401, "unauthorized")
}
