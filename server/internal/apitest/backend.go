// Package apitest starts the whole API for tests, on real PostgreSQL with SMTP and S3 stand-ins.
// Its client checks every response against openapi.yaml.
package apitest

import (
	"bytes"
	"context"
	"log/slog"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"awning/server/internal/apiserver"
	"awning/server/internal/auth"
	"awning/server/internal/config"
	"awning/server/internal/postgres"
	"awning/server/internal/realtime"
)

// WaitTimeout bounds every wait. It is long, because only a failing test reaches it.
const WaitTimeout = 60 * time.Second

// Day is 24 hours.
const Day = 24 * time.Hour

// backendSemaphore bounds the parallel tests, whatever the number of cores. Each holds up to 14 of
// PostgreSQL's default 100 connections.
var backendSemaphore = make(chan struct{}, 6)

// Backend is one API replica with its own database and stand-ins.
type Backend struct {
	Clock   *Clock
	Mailbox *Mailbox
	Bucket  *Bucket
	Log     *LogBuffer
	// Pool is the test's own connection to the database.
	Pool    *pgxpool.Pool
	Options apiserver.Options
	BaseURL string
	// Stop shuts the replica down and waits for it.
	Stop func()
	t    *testing.T
}

// Option changes the API's options before it starts.
type Option func(*apiserver.Options)

// Start marks the test as parallel and starts a backend that ends with it.
func Start(t *testing.T, changes ...Option) *Backend {
	t.Helper()
	t.Parallel()
	backendSemaphore <- struct{}{}
	t.Cleanup(func() { <-backendSemaphore })
	backend := &Backend{t: t, Clock: newClock(), Mailbox: startMailbox(t), Bucket: startBucket(t), Log: &LogBuffer{}}
	t.Cleanup(func() {
		if t.Failed() {
			t.Log(backend.Log.String())
		}
	})
	backend.Options = apiserver.NewOptions(config.API{
		DatabaseURL:            CreateDatabase(t),
		JWTSecret:              "0123456789abcdef0123456789abcdef",
		CodeRequestsPerAddress: 5,
		SignInRequestsPerIP:    1000,
		SMTP:                   backend.Mailbox.settings,
		S3:                     backend.Bucket.Settings,
	}, slog.New(slog.NewJSONHandler(backend.Log, nil)))
	backend.Options.Now = backend.Clock.Now
	backend.Options.CodeHasher = auth.BcryptHasher{Cost: bcrypt.MinCost}
	// A test of a timeout shortens it. In the others, a slow machine must not reach one.
	backend.Options.MailTimeout = WaitTimeout
	backend.Options.LiveTimeouts = realtime.Timeouts{
		Authentication: WaitTimeout,
		Publish:        WaitTimeout,
		Write:          WaitTimeout,
		PingInterval:   time.Hour,
		// A periodic refresh would hide a notification that was never sent.
		RefreshInterval: time.Hour,
	}

	var err error
	backend.Pool, err = postgres.Open(t.Context(), backend.Options.Config.DatabaseURL)
	require.NoError(t, err)
	t.Cleanup(backend.Pool.Close)
	return backend.StartReplica(changes...)
}

// StartReplica starts another API on the same database and stand-ins.
func (backend *Backend) StartReplica(changes ...Option) *Backend {
	t := backend.t
	t.Helper()
	replica := *backend
	for _, change := range changes {
		change(&replica.Options)
	}
	listener := Listen(t)
	replica.BaseURL = "http://" + listener.Addr().String()
	replica.Stop = RunInBackground(t, func(ctx context.Context) error { return apiserver.Run(ctx, listener, replica.Options) })

	// The listener queues this request until the migrations are applied.
	require.Equal(t, http.StatusOK, replica.NewClient().Send(http.MethodGet, "/healthz", nil).Status)
	return &replica
}

// RunInBackground calls run until the test ends or the returned function is called.
func RunInBackground(t *testing.T, run func(context.Context) error) (stop func()) {
	ctx, cancel := context.WithCancel(context.Background())
	var group sync.WaitGroup
	group.Go(func() { assert.NoError(t, run(ctx)) })
	stop = func() {
		cancel()
		group.Wait()
	}
	t.Cleanup(stop)
	return stop
}

// WaitUntil polls isDone on the test's goroutine.
func WaitUntil(t *testing.T, isDone func() bool) {
	t.Helper()
	ticker := time.NewTicker(20 * time.Millisecond)
	defer ticker.Stop()
	deadline := time.Now().Add(WaitTimeout)
	for !isDone() {
		require.True(t, (<-ticker.C).Before(deadline), "the condition was not met within %s", WaitTimeout)
	}
}

// Clock stands still until the test advances it.
type Clock struct {
	unixSeconds atomic.Int64
}

func newClock() *Clock {
	clock := &Clock{}
	clock.unixSeconds.Store(time.Now().Unix())
	return clock
}

// Now returns the clock's time.
func (clock *Clock) Now() time.Time {
	return time.Unix(clock.unixSeconds.Load(), 0)
}

// Advance moves the clock forward by whole seconds.
func (clock *Clock) Advance(duration time.Duration) {
	clock.unixSeconds.Add(int64(duration.Seconds()))
}

// LogBuffer collects log output from several goroutines.
type LogBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (log *LogBuffer) Write(content []byte) (int, error) {
	log.mutex.Lock()
	defer log.mutex.Unlock()
	return log.buffer.Write(content)
}

func (log *LogBuffer) String() string {
	log.mutex.Lock()
	defer log.mutex.Unlock()
	return log.buffer.String()
}
