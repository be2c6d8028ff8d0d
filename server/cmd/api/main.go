// Command api serves Awning's HTTP API.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"

	"awning/server/internal/apiserver"
	"awning/server/internal/config"
)

// defaultGCPercent applies unless GOGC is set. The live heap is a few megabytes, so at Go's default
// of 100 the collector runs during every sync page and takes a third of the CPU time.
const defaultGCPercent = 400

func main() {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	if err := run(logger); err != nil {
		logger.Error("api stopped", "error", err)
		os.Exit(1)
	}
}

func run(logger *slog.Logger) error {
	settings, err := config.LoadAPI(os.Environ())
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.HTTPAddr)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	return apiserver.Run(ctx, listener, apiserver.NewOptions(settings, logger))
}
