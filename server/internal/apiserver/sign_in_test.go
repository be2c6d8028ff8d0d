package apiserver_test

import (
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"awning/server/internal/apiserver"
	"awning/server/internal/apitest"
	"awning/server/internal/auth"
	"awning/server/internal/contract"
)

type record = apitest.Record

const (
	email      = "ana@example.com"
	otherEmail = "ben@example.com"
	// Seven digits, so it never equals a generated code.
	wrongCode = "0000000"
)

func submitWrongCodes(backend *apitest.Backend, count int) (last apitest.Response) {
	for range count {
		last = backend.VerifyCode(email, wrongCode)
	}
	return last
}

func TestCodeIsMailedAsTextAndHTML(t *testing.T) {
	backend := apitest.Start(t)

	code := backend.RequestCode(email)

	assert.Regexp(t, `(?s)Content-Type: text/plain.*`+code+`.*Content-Type: text/html`, backend.Mailbox.GetMessage(email))
}

func TestCodeIsStoredOnlyAsHash(t *testing.T) {
	backend := apitest.Start(t)

	code := backend.RequestCode(email)

	var storedHash []byte
	require.NoError(t, backend.Pool.QueryRow(t.Context(), `SELECT code_hash FROM sign_in_codes`).Scan(&storedHash))
	assert.NoError(t, bcrypt.CompareHashAndPassword(storedHash, []byte(code)))
}

func TestRequestingCodeCreatesNoUser(t *testing.T) {
	backend := apitest.Start(t)

	backend.RequestCode(email)

	assert.Equal(t, 0, backend.CountRows(`SELECT count(*) FROM users`))
}

func TestNewAccountHasNoCurrency(t *testing.T) {
	backend := apitest.Start(t)

	session := apitest.Decode[contract.VerifyResponse](backend.VerifyCode(email, backend.RequestCode(email)))

	assert.Nil(t, session.Currency)
}

func TestSignInReturnsAccountCurrency(t *testing.T) {
	backend := apitest.Start(t)
	backend.SignIn(email).Push(apitest.NewUser(record{"currency": "EUR"}))

	session := apitest.Decode[contract.VerifyResponse](backend.VerifyCode(email, backend.RequestCode(email)))

	assert.Equal(t, new("EUR"), session.Currency)
}

func TestAddressIsTrimmedAndCaseInsensitive(t *testing.T) {
	backend := apitest.Start(t)
	userID := backend.SignIn(email).UserID
	backend.NewClient().Send(http.MethodPost, "/auth/code", record{"email": " Ana@Example.com "})

	response := backend.VerifyCode("ANA@example.com\n", backend.Mailbox.GetCode(email))

	assert.Equal(t, userID, apitest.Decode[contract.VerifyResponse](response).UserID.String())
}

func TestInvalidAddressIsRefused(t *testing.T) {
	client := apitest.Start(t).NewClient()

	for _, address := range []string{
		"", "ana", "Ana <ana@example.com>", "ana@example.com, ben@example.com", "ana@example.com\r\nBcc: ben@example.com",
		"a\x00@example.com", strings.Repeat("a", 250) + "@example.com",
	} {
		client.Send(http.MethodPost, "/auth/code", record{"email": address}).AssertError(400, "invalid_email")
	}
}

func TestAddressWithoutPublicDomainIsRefused(t *testing.T) {
	client := apitest.Start(t).NewClient()

	for _, address := range []string{"ana@example", "ana@[192.0.2.1]"} {
		sendCodeRequest(client, address).AssertError(400, "invalid_email")
	}
}

func TestWrongCodeCreatesNoSession(t *testing.T) {
	backend := apitest.Start(t)
	backend.RequestCode(email)

	backend.VerifyCode(email, wrongCode).AssertError(401, "invalid_code")

	assert.Equal(t, 0, backend.CountRows(`SELECT count(*) FROM sessions`))
}

func TestCodeDoesNotSignInAnotherAddress(t *testing.T) {
	backend := apitest.Start(t)

	backend.VerifyCode(otherEmail, backend.RequestCode(email)).AssertError(401, "invalid_code")
}

func TestCodeWorksOnceEvenInParallel(t *testing.T) {
	backend := apitest.Start(t)
	code := backend.RequestCode(email)

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { backend.VerifyCode(email, code) })
	}
	group.Wait()

	assert.Equal(t, 1, backend.CountRows(`SELECT count(*) FROM sessions`))
}

func TestCodeWorksUntilTenMinutesHavePassed(t *testing.T) {
	backend := apitest.Start(t)
	code, otherCode := backend.RequestCode(email), backend.RequestCode(otherEmail)

	backend.Clock.Advance(599 * time.Second)
	assert.Equal(t, 200, backend.VerifyCode(email, code).Status)
	backend.Clock.Advance(time.Second)
	backend.VerifyCode(otherEmail, otherCode).AssertError(401, "invalid_code")
}

func TestFifthFailureAnnouncesLock(t *testing.T) {
	backend := apitest.Start(t)
	backend.RequestCode(email)

	fourth, fifth := submitWrongCodes(backend, 4), submitWrongCodes(backend, 1)

	assert.Empty(t, fourth.Header.Get("Retry-After"))
	assert.Equal(t, "600", fifth.Header.Get("Retry-After"))
}

func TestFiveFailuresLockOutCorrectCode(t *testing.T) {
	backend := apitest.Start(t)
	code := backend.RequestCode(email)
	submitWrongCodes(backend, 5)
	backend.Clock.Advance(time.Minute)

	response := backend.VerifyCode(email, code)

	response.AssertError(429, "code_locked")
	assert.Equal(t, "540", response.Header.Get("Retry-After"))
}

func TestAttemptsDuringLockDoNotExtendIt(t *testing.T) {
	backend := apitest.Start(t)
	submitWrongCodes(backend, 5)
	backend.Clock.Advance(9 * time.Minute)
	submitWrongCodes(backend, 1)
	backend.Clock.Advance(time.Minute)

	assert.Equal(t, 200, backend.VerifyCode(email, backend.RequestCode(email)).Status)
}

func TestNewCodeGainsNoAttempts(t *testing.T) {
	backend := apitest.Start(t)
	backend.RequestCode(email)
	submitWrongCodes(backend, 4)
	code := backend.RequestCode(email)
	submitWrongCodes(backend, 1)

	backend.VerifyCode(email, code).AssertError(429, "code_locked")
}

type countingHasher struct {
	auth.CodeHasher
	comparisonCount atomic.Int32
}

func (hasher *countingHasher) CompareCode(hash []byte, code string) bool {
	hasher.comparisonCount.Add(1)
	return hasher.CodeHasher.CompareCode(hash, code)
}

func TestFiftyParallelWrongCodesGetFiveComparisons(t *testing.T) {
	hasher := &countingHasher{}
	backend := apitest.Start(t, func(options *apiserver.Options) {
		hasher.CodeHasher, options.CodeHasher = options.CodeHasher, hasher
	})
	backend.RequestCode(email)

	var group sync.WaitGroup
	for range 50 {
		group.Go(func() { backend.VerifyCode(email, wrongCode) })
	}
	group.Wait()

	assert.EqualValues(t, 5, hasher.comparisonCount.Load())
}
