package apitest

import (
	"cmp"
	"context"
	"crypto/rand"
	"io"
	"net"
	"net/url"
	"os"
	"sync/atomic"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"awning/server/internal/config"
	"awning/server/internal/jobs"
)

// GetRedisURL returns the address of the tests' Redis.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://localhost:6379")
}

// StartWorker runs every job each second on a queue of its own, whose keys are deleted afterwards.
func (backend *Backend) StartWorker(redisURL string) {
	t := backend.t
	t.Helper()
	redisClient := redis.NewClient(parseRedisURL(t))
	require.NoError(t, redisClient.Ping(t.Context()).Err(), "start Redis, or set TEST_REDIS_URL")
	queueName := "awning_test_" + rand.Text()
	t.Cleanup(func() {
		defer redisClient.Close()
		ctx := context.Background()
		keys := redisClient.Scan(ctx, 0, "asynq:{"+queueName+"}:*", 0).Iterator()
		for keys.Next(ctx) {
			redisClient.Del(ctx, keys.Val())
		}
		require.NoError(t, cmp.Or(keys.Err(), redisClient.SRem(ctx, "asynq:queues", queueName).Err()))
	})

	RunInBackground(t, func(ctx context.Context) error {
		return jobs.Run(ctx, jobs.Options{
			Config: config.Worker{
				DatabaseURL: backend.Options.Config.DatabaseURL, RedisURL: redisURL, QueueName: queueName, S3: backend.Bucket.Settings,
			},
			Logger:   backend.Options.Logger,
			Now:      backend.Clock.Now,
			Schedule: "@every 1s",
		})
	})
}

// RedisProxy forwards to the tests' Redis, so that a test can have an outage without stopping it.
type RedisProxy struct {
	URL string
	// IsDown makes the proxy close each new connection.
	IsDown       atomic.Bool
	RefusedCount atomic.Int32
}

// StartRedisProxy starts a proxy that ends with the test.
func StartRedisProxy(t *testing.T) *RedisProxy {
	t.Helper()
	listener := Listen(t)
	proxyURL, err := url.Parse(GetRedisURL())
	require.NoError(t, err)
	proxyURL.Host = listener.Addr().String()
	proxy := &RedisProxy{URL: proxyURL.String()}
	redisAddress := parseRedisURL(t).Addr
	go func() {
		for {
			conn, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forward(conn, redisAddress)
		}
	}()
	return proxy
}

func (proxy *RedisProxy) forward(conn net.Conn, redisAddress string) {
	defer conn.Close()
	if proxy.IsDown.Load() {
		proxy.RefusedCount.Add(1)
		return
	}
	upstream, err := net.Dial("tcp", redisAddress)
	if err != nil {
		return
	}
	defer upstream.Close()
	go io.Copy(conn, upstream)
	io.Copy(upstream, conn)
}

func parseRedisURL(t *testing.T) *redis.Options {
	options, err := redis.ParseURL(GetRedisURL())
	require.NoError(t, err)
	return options
}
