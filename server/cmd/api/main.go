// Command api serves Awning's HTTP API.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime"
	"syscall"

	"awning/server/internal/apiserver"
	"awning/server/internal/config"
)

// heapBallastBytes acts as a minimum heap size, which the Go runtime has no setting for. The live
// heap is a few megabytes, so the collector would otherwise run several times per sync page and
// double its CPU time. A higher GOGC would multiply the memory of idle sockets too.
const heapBallastBytes = 32 << 20

func main() {
	heapBallast := make([]byte, heapBallastBytes)
	defer runtime.KeepAlive(heapBallast)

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
