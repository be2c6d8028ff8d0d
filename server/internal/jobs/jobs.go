// Package jobs schedules and runs the hourly cleanups on asynq.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5/pgxpool"

	"awning/server/internal/auth"
	"awning/server/internal/config"
	"awning/server/internal/photo"
	"awning/server/internal/postgres"
	"awning/server/internal/recordsync"
)

// The task types. Each is idempotent, because every worker replica enqueues every tick. They are
// separate so that a photo storage outage does not hold up the database cleanups.
const (
	PurgeDeletedRecords      = "records:purge_deleted"
	DeleteExpiredCredentials = "auth:delete_expired"
	DeleteUnreferencedPhotos = "photos:delete_unreferenced"
	DeleteAccountPhotos      = "photos:delete_account_photos"
)

// DefaultSchedule is the cron specification of every task.
const DefaultSchedule = "@hourly"

const (
	maxRetryCount = 3
	taskTimeout   = 30 * time.Minute
)

// Options is everything that the worker depends on.
type Options struct {
	Config   config.Worker
	Logger   *slog.Logger
	Now      func() time.Time
	Schedule string
}

type cleanupFunc func(ctx context.Context, now time.Time) error

// Run schedules and processes tasks until ctx ends. While Redis is down it keeps reconnecting.
func Run(ctx context.Context, options Options) error {
	redis, err := asynq.ParseRedisURI(options.Config.RedisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	pool, err := postgres.Open(ctx, options.Config.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()

	logger := asynqLogger{options.Logger}
	queueName := options.Config.QueueName
	scheduler := asynq.NewScheduler(redis, &asynq.SchedulerOpts{Logger: logger, LogLevel: asynq.WarnLevel})
	mux := asynq.NewServeMux()
	for taskType, cleanup := range newCleanups(pool, photo.NewStorage(options.Config.S3)) {
		mux.Handle(taskType, newHandler(cleanup, options))
		task := asynq.NewTask(taskType, nil,
			asynq.Queue(queueName), asynq.MaxRetry(maxRetryCount), asynq.Timeout(taskTimeout), asynq.Unique(taskTimeout))
		if _, err := scheduler.Register(options.Schedule, task); err != nil {
			return fmt.Errorf("schedule %s: %w", taskType, err)
		}
	}

	server := asynq.NewServer(redis, asynq.Config{Queues: map[string]int{queueName: 1}, Logger: logger, LogLevel: asynq.WarnLevel})
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start task server: %w", err)
	}
	defer server.Shutdown()
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	options.Logger.InfoContext(ctx, "worker started", "queue", queueName)
	<-ctx.Done()
	return nil
}

func newCleanups(pool *pgxpool.Pool, storage *photo.Storage) map[string]cleanupFunc {
	return map[string]cleanupFunc{
		PurgeDeletedRecords: func(ctx context.Context, now time.Time) error {
			return recordsync.PurgeDeleted(ctx, pool, now)
		},
		DeleteExpiredCredentials: func(ctx context.Context, now time.Time) error {
			return auth.DeleteExpired(ctx, pool, now)
		},
		DeleteUnreferencedPhotos: func(ctx context.Context, now time.Time) error {
			return photo.DeleteUnreferenced(ctx, pool, storage, now)
		},
		DeleteAccountPhotos: func(ctx context.Context, now time.Time) error {
			return photo.DeleteQueuedPrefixes(ctx, pool, storage, now)
		},
	}
}

func newHandler(cleanup cleanupFunc, options Options) asynq.HandlerFunc {
	return func(ctx context.Context, task *asynq.Task) error {
		if err := cleanup(ctx, options.Now()); err != nil {
			options.Logger.ErrorContext(ctx, "task failed", "task", task.Type(), "error", err)
			return err
		}
		options.Logger.InfoContext(ctx, "task finished", "task", task.Type())
		return nil
	}
}
