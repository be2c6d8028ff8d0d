package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"path/filepath"
	"runtime"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/internal/contract"
)

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	openapi3filter.RegisterBodyDecoder("image/jpeg", openapi3filter.FileBodyDecoder)
	openapi3filter.RegisterBodyDecoder("image/png", openapi3filter.FileBodyDecoder)
	_, sourcePath, _, _ := runtime.Caller(0)
	document, err := openapi3.NewLoader().LoadFromFile(filepath.Join(filepath.Dir(sourcePath), "../../openapi.yaml"))
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

// An unused idle connection would delay the server's shutdown by five seconds.
var httpClient = &http.Client{Timeout: WaitTimeout, Transport: &http.Transport{DisableKeepAlives: true}}

// Client is one phone.
type Client struct {
	UserID  string
	Token   string
	Header  http.Header
	baseURL string
	t       *testing.T
}

// Response is a response whose body has been read.
type Response struct {
	Status     int
	Header     http.Header
	Body       []byte
	WasGzipped bool
	t          *testing.T
}

// NewClient returns a client that is not signed in.
func (backend *Backend) NewClient() *Client {
	return &Client{Header: http.Header{}, baseURL: backend.BaseURL, t: backend.t}
}

// RequestCode asks for a sign-in code and returns it.
func (backend *Backend) RequestCode(email string) string {
	backend.t.Helper()
	response := backend.NewClient().Send(http.MethodPost, "/auth/code", Record{"email": email})
	require.Equal(backend.t, http.StatusNoContent, response.Status)
	return backend.Mailbox.GetCode(email)
}

// VerifyCode submits a sign-in code.
func (backend *Backend) VerifyCode(email, code string) Response {
	backend.t.Helper()
	return backend.NewClient().Send(http.MethodPost, "/auth/verify", Record{"email": email, "code": code})
}

// SignIn returns a client with a new session.
func (backend *Backend) SignIn(email string) *Client {
	backend.t.Helper()
	session := Decode[contract.VerifyResponse](backend.VerifyCode(email, backend.RequestCode(email)))
	client := backend.NewClient()
	client.UserID, client.Token = session.UserID.String(), session.Token
	return client
}

// Send sends a []byte body as it is and any other as JSON.
func (client *Client) Send(method, path string, body any) Response {
	t := client.t
	t.Helper()
	content, isRaw := body.([]byte)
	if !isRaw && body != nil {
		content = EncodeJSON(body)
	}
	request, err := http.NewRequestWithContext(t.Context(), method, client.baseURL+path, bytes.NewReader(content))
	require.NoError(t, err)
	request.Header = client.Header.Clone()
	if client.Token != "" {
		request.Header.Set("Authorization", "Bearer "+client.Token)
	}

	received, err := httpClient.Do(request)
	require.NoError(t, err)
	defer received.Body.Close()
	response := Response{Status: received.StatusCode, Header: received.Header, WasGzipped: received.Uncompressed, t: t}
	response.Body, err = io.ReadAll(received.Body)
	require.NoError(t, err)
	checkAgainstContract(request, response)
	return response
}

// AssertError checks the status and the error code.
func (response Response) AssertError(expectedStatus int, expectedCode string) {
	response.t.Helper()
	var body contract.Error
	assert.NoError(response.t, json.Unmarshal(response.Body, &body))
	assert.Equal(response.t, expectedStatus, response.Status, body.Message)
	assert.Equal(response.t, expectedCode, string(body.Code))
}

// Decode requires a 200 response and returns its JSON body.
func Decode[T any](response Response) T {
	response.t.Helper()
	require.Equal(response.t, http.StatusOK, response.Status, string(response.Body))
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// EncodeJSON panics on a value that has no JSON form, which is a mistake in the test.
func EncodeJSON(value any) []byte {
	content, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return content
}

func checkAgainstContract(request *http.Request, response Response) {
	t := response.t
	t.Helper()
	router, err := loadContractRouter()
	require.NoError(t, err)
	route, pathParams, err := router.FindRoute(request)
	if err != nil {
		return // The test requested a route outside the contract on purpose.
	}
	assert.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}), "the response does not match openapi.yaml")
}
