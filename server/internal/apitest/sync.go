package apitest

import (
	"context"
	"errors"
	"net/http"
	"net/url"
	"syscall"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/stretchr/testify/require"

	"awning/server/internal/contract"
)

// JPEG and PNG are bodies that start with each format's signature.
var (
	JPEG = []byte("\xff\xd8\xff\xe0 honey jar")
	PNG  = []byte("\x89PNG\r\n\x1a\n receipt")
)

// PushResult is a push response.
type PushResult struct {
	AcceptedIDs     []string                  `json:"acceptedIds"`
	RejectedRecords []contract.RejectedRecord `json:"rejectedRecords"`
}

// Page is a pull response.
type Page struct {
	Records
	Tombstones []Record `json:"tombstones"`
	SyncedAt   string   `json:"syncedAt"`
	HasMore    bool     `json:"hasMore"`
}

// SendPush pushes the records and returns the response, whatever its status.
func (client *Client) SendPush(parts ...Records) Response {
	client.t.Helper()
	return client.Send(http.MethodPost, "/sync/push", NewPushBody(parts...))
}

// Push pushes the records and requires that none is rejected.
func (client *Client) Push(parts ...Records) PushResult {
	client.t.Helper()
	result := Decode[PushResult](client.SendPush(parts...))
	require.Empty(client.t, result.RejectedRecords)
	return result
}

// Pull returns the page after since, or the first page if since is "".
func (client *Client) Pull(since string) Page {
	client.t.Helper()
	path := "/sync/pull"
	if since != "" {
		path += "?since=" + url.QueryEscape(since)
	}
	return Decode[Page](client.Send(http.MethodGet, path, nil))
}

// PutPhoto uploads a JPEG and returns its new id.
func (client *Client) PutPhoto() string {
	client.t.Helper()
	photoID := NewID()
	require.Equal(client.t, http.StatusNoContent, client.Send(http.MethodPut, "/photos/"+photoID, JPEG).Status)
	return photoID
}

// GetPhoto requests a photo.
func (client *Client) GetPhoto(photoID string) Response {
	client.t.Helper()
	return client.Send(http.MethodGet, "/photos/"+photoID, nil)
}

// Socket is a live socket.
type Socket struct {
	conn *websocket.Conn
	t    *testing.T
}

// Dial opens a live socket and sends nothing.
func (backend *Backend) Dial() *Socket {
	backend.t.Helper()
	conn, _, err := websocket.Dial(backend.t.Context(), backend.BaseURL+"/sync/live", nil)
	require.NoError(backend.t, err)
	backend.t.Cleanup(func() { conn.CloseNow() })
	return &Socket{conn: conn, t: backend.t}
}

// Subscribe opens a live socket, authenticates, and reads the initial signal.
func (backend *Backend) Subscribe(client *Client) *Socket {
	backend.t.Helper()
	socket := backend.Dial()
	socket.SendToken(client.Token)
	socket.ReadSignal()
	return socket
}

// SendToken sends the authentication message.
func (socket *Socket) SendToken(token string) {
	socket.t.Helper()
	require.NoError(socket.t, wsjson.Write(socket.t.Context(), socket.conn, Record{"token": token}))
}

// ReadSignal waits for the next signal and returns its cursor.
func (socket *Socket) ReadSignal() string {
	socket.t.Helper()
	cursor, err := socket.read()
	require.NoError(socket.t, err)
	return cursor
}

// WaitForClose returns the close code, or -1 if the connection ended without one.
func (socket *Socket) WaitForClose() int {
	socket.t.Helper()
	_, err := socket.read()
	require.Error(socket.t, err, "received a signal instead of a close")
	require.NotErrorIs(socket.t, err, context.DeadlineExceeded)
	return int(websocket.CloseStatus(err))
}

func (socket *Socket) read() (string, error) {
	ctx, cancel := context.WithTimeout(socket.t.Context(), WaitTimeout)
	defer cancel()
	var signal contract.LiveSignal
	err := wsjson.Read(ctx, socket.conn, &signal)
	return signal.SyncedAt, err
}

// IsDisconnected reports whether a ping can no longer be written. It reads nothing, so the socket
// never answers the server's pings.
func (socket *Socket) IsDisconnected() bool {
	ctx, cancel := context.WithTimeout(socket.t.Context(), time.Second)
	defer cancel()
	err := socket.conn.Ping(ctx)
	return errors.Is(err, syscall.EPIPE) || errors.Is(err, syscall.ECONNRESET)
}
