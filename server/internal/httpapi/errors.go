package httpapi

import (
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"

	"awning/server/internal/auth"
	"awning/server/internal/contract"
	"awning/server/internal/mail"
	"awning/server/internal/photo"
	"awning/server/internal/postgres"
	"awning/server/internal/recordsync"
)

// statusClientClosedRequest is nginx's status for a client that disconnected. Only the log sees it.
const statusClientClosedRequest = 499

var (
	errInvalidRequest      = errors.New("invalid request")
	errBodyTooLarge        = errors.New("the request body is too large")
	errRouteNotFound       = errors.New("no such route")
	errMethodNotAllowed    = errors.New("the route does not support this method")
	errDatabaseUnavailable = errors.New("the database is unavailable")
	errInternal            = errors.New("internal server error")
)

type errorMapping struct {
	err    error
	status int
	code   contract.ErrorCode
}

var errorMappings = []errorMapping{
	{errInvalidRequest, http.StatusBadRequest, contract.ErrorCodeInvalidRequest},
	{errBodyTooLarge, http.StatusRequestEntityTooLarge, contract.ErrorCodeRequestTooLarge},
	{errRouteNotFound, http.StatusNotFound, contract.ErrorCodeNotFound},
	{errMethodNotAllowed, http.StatusMethodNotAllowed, contract.ErrorCodeMethodNotAllowed},
	{auth.ErrInvalidEmail, http.StatusBadRequest, contract.ErrorCodeInvalidEmail},
	{auth.ErrInvalidCode, http.StatusUnauthorized, contract.ErrorCodeInvalidCode},
	{auth.ErrUnauthorized, http.StatusUnauthorized, contract.ErrorCodeUnauthorized},
	{auth.ErrCodeLocked, http.StatusTooManyRequests, contract.ErrorCodeCodeLocked},
	{auth.ErrRateLimited, http.StatusTooManyRequests, contract.ErrorCodeRateLimited},
	{mail.ErrUnavailable, http.StatusServiceUnavailable, contract.ErrorCodeMailUnavailable},
	{recordsync.ErrInvalidRequest, http.StatusBadRequest, contract.ErrorCodeInvalidRequest},
	{recordsync.ErrCurrencyMismatch, http.StatusConflict, contract.ErrorCodeCurrencyMismatch},
	{recordsync.ErrTooManyRecords, http.StatusRequestEntityTooLarge, contract.ErrorCodeRequestTooLarge},
	{recordsync.ErrUnsupportedSchema, http.StatusUpgradeRequired, contract.ErrorCodeUnsupportedSchemaVersion},
	{photo.ErrNotFound, http.StatusNotFound, contract.ErrorCodeNotFound},
	{photo.ErrUnsupportedType, http.StatusUnsupportedMediaType, contract.ErrorCodeUnsupportedPhotoType},
	{photo.ErrQuotaExceeded, http.StatusInsufficientStorage, contract.ErrorCodePhotoQuotaExceeded},
	{photo.ErrStorageUnavailable, http.StatusServiceUnavailable, contract.ErrorCodeStorageUnavailable},
}

func findErrorMapping(err error) errorMapping {
	for _, mapping := range errorMappings {
		if errors.Is(err, mapping.err) {
			return mapping
		}
	}
	if postgres.IsUnavailable(err) {
		return errorMapping{errDatabaseUnavailable, http.StatusServiceUnavailable, contract.ErrorCodeDatabaseUnavailable}
	}
	return errorMapping{errInternal, http.StatusInternalServerError, contract.ErrorCodeInternalError}
}

// writeError sends a refusal's full text to the client, and a server fault's only to the log.
func writeError(w http.ResponseWriter, r *http.Request, err error) {
	if errors.Is(err, context.Canceled) && r.Context().Err() != nil {
		w.WriteHeader(statusClientClosedRequest)
		return
	}
	mapping := findErrorMapping(err)
	message := err.Error()
	if mapping.status >= http.StatusInternalServerError {
		recordFailure(r.Context(), err)
		message = mapping.err.Error()
	}
	if retryError, ok := errors.AsType[*auth.RetryError](err); ok {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(retryError.RetryAfter.Seconds()))))
	}
	writeJSON(w, mapping.status, contract.Error{Code: mapping.code, Message: message})
}
