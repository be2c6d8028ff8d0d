package apiserver_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"awning/server/internal/apiserver"
	"awning/server/internal/apitest"
)

func sendCodeRequest(client *apitest.Client, address string) apitest.Response {
	return client.Send(http.MethodPost, "/auth/code", record{"email": address})
}

func allowOneRequestPerIP(options *apiserver.Options) {
	options.Config.SignInRequestsPerIP = 1
}

func newForwardedClient(backend *apitest.Backend, clientIP string) *apitest.Client {
	client := backend.NewClient()
	client.Header.Set("X-Forwarded-For", clientIP)
	return client
}

func TestCodeRequestsAreLimitedPerAddress(t *testing.T) {
	backend := apitest.Start(t)
	for range 5 {
		backend.RequestCode(email)
	}

	response := sendCodeRequest(backend.NewClient(), email)

	response.AssertError(429, "rate_limited")
	assert.Equal(t, "600", response.Header.Get("Retry-After"))
}

func TestAddressLimitEndsAfterTenMinutes(t *testing.T) {
	backend := apitest.Start(t)
	for range 6 {
		sendCodeRequest(backend.NewClient(), email)
	}

	backend.Clock.Advance(10 * time.Minute)

	assert.Equal(t, 204, sendCodeRequest(backend.NewClient(), email).Status)
}

func TestCodeRequestsAreLimitedPerIP(t *testing.T) {
	backend := apitest.Start(t, allowOneRequestPerIP)
	backend.RequestCode(email)

	sendCodeRequest(backend.NewClient(), otherEmail).AssertError(429, "rate_limited")
}

func TestForwardedForIsIgnoredWithoutTrustedProxy(t *testing.T) {
	backend := apitest.Start(t, allowOneRequestPerIP)
	sendCodeRequest(newForwardedClient(backend, "192.0.2.1"), email)

	sendCodeRequest(newForwardedClient(backend, "192.0.2.2"), otherEmail).AssertError(429, "rate_limited")
}

func TestClientsBehindTrustedProxyAreLimitedSeparately(t *testing.T) {
	backend := apitest.Start(t, allowOneRequestPerIP, func(options *apiserver.Options) {
		options.Config.TrustedProxyCIDRs = []string{"127.0.0.0/8"}
	})
	sendCodeRequest(newForwardedClient(backend, "192.0.2.1"), email)

	assert.Equal(t, 204, sendCodeRequest(newForwardedClient(backend, "192.0.2.2"), otherEmail).Status)
}
