// Package httpapi implements the routes of openapi.yaml.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/cors"
	"github.com/go-chi/httprate"
	"github.com/jackc/pgx/v5/pgxpool"

	"awning/server/internal/account"
	"awning/server/internal/auth"
	"awning/server/internal/config"
	"awning/server/internal/contract"
	"awning/server/internal/photo"
	"awning/server/internal/realtime"
	"awning/server/internal/recordsync"
)

// Services are what the handlers call.
type Services struct {
	Pool      *pgxpool.Pool
	Auth      *auth.Service
	Accounts  *account.Service
	Sync      *recordsync.Service
	Photos    *photo.Service
	Hub       *realtime.Hub
	Publisher realtime.Publisher
}

// handlers implements contract.ServerInterface.
type handlers struct {
	Services
	signInLimiter *httprate.RateLimiter
}

// NewRouter returns the API's HTTP handler.
func NewRouter(settings config.API, services Services, logger *slog.Logger) http.Handler {
	router := chi.NewRouter()
	router.Use(logRequests(logger), recoverPanics)
	if len(settings.TrustedProxyCIDRs) > 0 {
		router.Use(middleware.ClientIPFromXFF(settings.TrustedProxyCIDRs...))
	} else {
		router.Use(middleware.ClientIPFromRemoteAddr)
	}
	// With no origins the cors package would allow all of them.
	if len(settings.CORSOrigins) > 0 {
		router.Use(cors.Handler(cors.Options{
			AllowedOrigins: settings.CORSOrigins,
			AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
			AllowedHeaders: []string{"Authorization", "Content-Type", "Content-Encoding"},
			ExposedHeaders: []string{"Retry-After", requestIDHeader},
			MaxAge:         600,
		}))
	}
	router.Use(
		middleware.SetHeader("Cache-Control", "no-store"),
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
		compressResponses,
	)
	router.NotFound(func(w http.ResponseWriter, r *http.Request) { writeError(w, r, errRouteNotFound) })
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) { writeError(w, r, errMethodNotAllowed) })

	routeHandlers := &handlers{
		Services: services,
		signInLimiter: httprate.NewRateLimiter(settings.SignInRequestsPerIP, auth.RequestWindow,
			httprate.WithResponseHeaders(httprate.ResponseHeaders{})),
	}
	return contract.HandlerWithOptions(routeHandlers, contract.ChiServerOptions{
		BaseRouter: router,
		ErrorHandlerFunc: func(w http.ResponseWriter, r *http.Request, _ error) {
			writeError(w, r, fmt.Errorf("%w: a path or query parameter is malformed", errInvalidRequest))
		},
	})
}
