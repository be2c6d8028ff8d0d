// Package apiserver assembles the API from its services and runs it.
package apiserver

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"awning/server/internal/account"
	"awning/server/internal/auth"
	"awning/server/internal/config"
	"awning/server/internal/httpapi"
	"awning/server/internal/mail"
	"awning/server/internal/photo"
	"awning/server/internal/postgres"
	"awning/server/internal/realtime"
	"awning/server/internal/recordsync"
)

const shutdownTimeout = 20 * time.Second

// Options is everything that the API depends on.
type Options struct {
	Config          config.API
	Logger          *slog.Logger
	Now             func() time.Time
	CodeHasher      auth.CodeHasher
	MailTimeout     time.Duration
	LiveTimeouts    realtime.Timeouts
	PhotoQuotaBytes int64
}

// NewOptions returns the production options.
func NewOptions(settings config.API, logger *slog.Logger) Options {
	return Options{
		Config:          settings,
		Logger:          logger,
		Now:             time.Now,
		CodeHasher:      auth.BcryptHasher{},
		MailTimeout:     mail.DefaultTimeout,
		LiveTimeouts:    realtime.DefaultTimeouts,
		PhotoQuotaBytes: photo.DefaultQuotaBytes,
	}
}

// Run migrates the database and serves on listener until ctx ends. It then finishes the requests
// in progress and closes the live sockets.
func Run(ctx context.Context, listener net.Listener, options Options) error {
	defer listener.Close()
	pool, err := postgres.Open(ctx, options.Config.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := postgres.Migrate(ctx, pool); err != nil {
		return err
	}
	services := newServices(pool, options)

	// The hub outlives ctx, so that pushes that finish during shutdown are still signalled.
	hubCtx, stopHub := context.WithCancel(context.WithoutCancel(ctx))
	var hubGroup sync.WaitGroup
	hubGroup.Go(func() { services.Hub.Run(hubCtx) })
	defer hubGroup.Wait()
	defer stopHub()

	server := &http.Server{
		Handler:           httpapi.NewRouter(options.Config, services, options.Logger),
		ErrorLog:          slog.NewLogLogger(options.Logger.Handler(), slog.LevelWarn),
		MaxHeaderBytes:    16 << 10,
		ReadHeaderTimeout: 10 * time.Second,
		// The app allows an upload 8 kB a second, at which a 2 MiB photo takes 4.4 minutes.
		ReadTimeout:  5 * time.Minute,
		WriteTimeout: 6 * time.Minute,
		IdleTimeout:  2 * time.Minute,
	}
	options.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return serveUntilDone(ctx, server, listener, options.Logger)
}

func newServices(pool *pgxpool.Pool, options Options) httpapi.Services {
	storage := photo.NewStorage(options.Config.S3)
	publisher := realtime.Publisher{Pool: pool, Logger: options.Logger, Timeout: options.LiveTimeouts.Publish}
	authService := &auth.Service{
		Pool:                   pool,
		Sender:                 mail.Sender{SMTP: options.Config.SMTP, Timeout: options.MailTimeout},
		Hasher:                 options.CodeHasher,
		JWTSecret:              []byte(options.Config.JWTSecret),
		CodeRequestsPerAddress: options.Config.CodeRequestsPerAddress,
		Now:                    options.Now,
	}
	return httpapi.Services{
		Pool:      pool,
		Auth:      authService,
		Accounts:  &account.Service{Pool: pool, Storage: storage, Logger: options.Logger, Now: options.Now},
		Sync:      &recordsync.Service{Pool: pool, Publisher: publisher},
		Photos:    &photo.Service{Pool: pool, Storage: storage, QuotaBytes: options.PhotoQuotaBytes},
		Hub:       realtime.NewHub(pool, authService, options.Logger, options.LiveTimeouts),
		Publisher: publisher,
	}
}

func serveUntilDone(ctx context.Context, server *http.Server, listener net.Listener, logger *slog.Logger) error {
	defer server.Close()
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	select {
	case err := <-serveResult:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	logger.InfoContext(ctx, "shutting down")
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return fmt.Errorf("finish requests in progress: %w", err)
	}
	return nil
}
