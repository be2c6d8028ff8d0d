package realtime

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"

	"awning/server/internal/auth"
	"awning/server/internal/contract"
)

// StatusUnauthorized is the close code for a token that is invalid or was revoked.
const StatusUnauthorized websocket.StatusCode = 4401

const maxMessageBytes = 4 << 10

// Accept upgrades the request and serves the socket in a new goroutine. Returning lets net/http
// free the request and its large handler stack, which an idle socket would otherwise hold.
func (hub *Hub) Accept(w http.ResponseWriter, r *http.Request) {
	// Counted before the upgrade, while http.Server.Shutdown still waits for this handler.
	hub.sockets.Add(1)
	// The origin is not checked: the token comes in a message, so a web page has none to replay.
	conn, err := websocket.Accept(w, r, &websocket.AcceptOptions{InsecureSkipVerify: true})
	if err != nil {
		hub.sockets.Done()
		return // websocket.Accept has written the response.
	}
	conn.SetReadLimit(maxMessageBytes)
	go func() {
		defer hub.sockets.Done()
		defer conn.CloseNow()
		hub.serveSocket(context.Background(), conn)
	}()
}

// serveSocket ignores the errors of Close, which only say that the peer is already gone.
func (hub *Hub) serveSocket(ctx context.Context, conn *websocket.Conn) {
	token, err := hub.readToken(ctx, conn)
	if err != nil {
		return
	}
	subscriber, err := hub.subscribe(ctx, token)
	if errors.Is(err, auth.ErrUnauthorized) {
		_ = conn.Close(StatusUnauthorized, "token is invalid")
		return
	}
	if err != nil {
		hub.logger.WarnContext(ctx, "live subscription failed", "error", err)
		_ = conn.Close(websocket.StatusTryAgainLater, "database is unavailable")
		return
	}
	defer hub.subscribers.remove(subscriber)
	hub.writeSignals(conn.CloseRead(ctx), conn, subscriber)
}

func (hub *Hub) readToken(ctx context.Context, conn *websocket.Conn) (string, error) {
	ctx, cancel := context.WithTimeout(ctx, hub.timeouts.Authentication)
	defer cancel()
	var message contract.LiveAuthentication
	err := wsjson.Read(ctx, conn, &message)
	return message.Token, err
}

// subscribe registers before it reads the cursor, so no push can fall between the two.
func (hub *Hub) subscribe(ctx context.Context, token string) (*subscriber, error) {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	session, err := hub.auth.Authenticate(ctx, token)
	if err != nil {
		return nil, err
	}
	added := hub.subscribers.add(session)
	if err := hub.refresh(ctx, hub.pool, []*subscriber{added}); err != nil {
		hub.subscribers.remove(added)
		return nil, err
	}
	return added, nil
}

func (hub *Hub) writeSignals(ctx context.Context, conn *websocket.Conn, subscriber *subscriber) {
	pingTicker := time.NewTicker(hub.timeouts.PingInterval)
	defer pingTicker.Stop()
	var sentCursor contract.Cursor
	for {
		var err error
		select {
		case <-ctx.Done():
			return
		case <-hub.stopped:
			_ = conn.Close(websocket.StatusGoingAway, "server is stopping")
			return
		case <-pingTicker.C:
			err = hub.writeWithTimeout(ctx, conn.Ping)
		case <-subscriber.changed:
			cursor, isRevoked := subscriber.getState()
			if isRevoked {
				_ = conn.Close(StatusUnauthorized, "token was revoked")
				return
			}
			if cursor == sentCursor {
				continue
			}
			sentCursor = cursor
			err = hub.writeWithTimeout(ctx, func(ctx context.Context) error {
				return wsjson.Write(ctx, conn, contract.LiveSignal{SyncedAt: cursor})
			})
		}
		if err != nil {
			return
		}
	}
}

func (hub *Hub) writeWithTimeout(ctx context.Context, write func(context.Context) error) error {
	ctx, cancel := context.WithTimeout(ctx, hub.timeouts.Write)
	defer cancel()
	return write(ctx)
}
