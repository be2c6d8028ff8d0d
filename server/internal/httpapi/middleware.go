package httpapi

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/klauspost/compress/gzhttp"
)

const requestIDHeader = "X-Request-Id"

// requestFailure carries the cause of a 5xx response to the request's log line.
type requestFailure struct {
	err error
}

type requestFailureKey struct{}

// logRequests writes one line per request. It logs the route pattern and never the URL, a header
// or the body, so no code, token or record content reaches the log.
func logRequests(logger *slog.Logger) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			startTime := time.Now()
			requestID := rand.Text()
			w.Header().Set(requestIDHeader, requestID)
			failure := &requestFailure{}
			recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)

			next.ServeHTTP(recorder, r.WithContext(context.WithValue(r.Context(), requestFailureKey{}, failure)))

			level := slog.LevelInfo
			attributes := []slog.Attr{
				slog.String("request_id", requestID),
				slog.String("method", r.Method),
				slog.String("route", chi.RouteContext(r.Context()).RoutePattern()),
				slog.Int("status", cmp.Or(recorder.Status(), http.StatusOK)),
				slog.Int64("duration_ms", time.Since(startTime).Milliseconds()),
			}
			if failure.err != nil {
				level = slog.LevelError
				attributes = append(attributes, slog.Any("error", failure.err))
			}
			logger.LogAttrs(r.Context(), level, "request", attributes...)
		})
	}
}

func recordFailure(ctx context.Context, err error) {
	ctx.Value(requestFailureKey{}).(*requestFailure).err = err
}

// recoverPanics differs from chi's Recoverer in answering with the contract's error body.
func recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}

func compressResponses(next http.Handler) http.Handler {
	return gzhttp.GzipHandler(next)
}
