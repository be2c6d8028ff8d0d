package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"
	"github.com/klauspost/compress/gzhttp"

	"awning/server/internal/auth"
	"awning/server/internal/contract"
	"awning/server/internal/photo"
	"awning/server/internal/recordsync"
)

const (
	maxSignInBodyBytes = 4 << 10
	readinessTimeout   = 2 * time.Second
)

func (h *handlers) RequestCode(w http.ResponseWriter, r *http.Request) {
	var request contract.CodeRequest
	h.serveSignIn(w, r, &request, func() error {
		if err := h.Auth.RequestCode(r.Context(), request.Email); err != nil {
			return err
		}
		w.WriteHeader(http.StatusNoContent)
		return nil
	})
}

func (h *handlers) VerifyCode(w http.ResponseWriter, r *http.Request) {
	var request contract.VerifyRequest
	h.serveSignIn(w, r, &request, func() error {
		response, err := h.Auth.VerifyCode(r.Context(), request.Email, request.Code)
		if err != nil {
			return err
		}
		writeJSON(w, http.StatusOK, response)
		return nil
	})
}

func (h *handlers) DeleteSession(w http.ResponseWriter, r *http.Request) {
	h.serveAuthenticated(w, r, func(session auth.Session) error {
		if err := h.Auth.DeleteSession(r.Context(), session); err != nil {
			return err
		}
		h.Publisher.PublishRevocation(r.Context(), session.UserID)
		w.WriteHeader(http.StatusNoContent)
		return nil
	})
}

func (h *handlers) DeleteAccount(w http.ResponseWriter, r *http.Request) {
	h.serveAuthenticated(w, r, func(session auth.Session) error {
		if err := h.Accounts.Delete(r.Context(), session.UserID); err != nil {
			return err
		}
		h.Publisher.PublishRevocation(r.Context(), session.UserID)
		w.WriteHeader(http.StatusNoContent)
		return nil
	})
}

func (h *handlers) PushRecords(w http.ResponseWriter, r *http.Request) {
	h.serveAuthenticated(w, r, func(session auth.Session) error {
		content, err := readBody(w, r, recordsync.MaxBodyBytes)
		if err != nil {
			return err
		}
		push, err := recordsync.ParsePush(content)
		if err != nil {
			return err
		}
		response, err := h.Sync.Push(r.Context(), session.UserID, push)
		if err != nil {
			return err
		}
		writeJSON(w, http.StatusOK, response)
		return nil
	})
}

func (h *handlers) PullRecords(w http.ResponseWriter, r *http.Request, params contract.PullRecordsParams) {
	h.serveAuthenticated(w, r, func(session auth.Session) error {
		page, err := h.Sync.Pull(r.Context(), session.UserID, params.Since)
		if err != nil {
			return err
		}
		writeJSON(w, http.StatusOK, page)
		return nil
	})
}

func (h *handlers) OpenLiveSocket(w http.ResponseWriter, r *http.Request) {
	h.Hub.Accept(w, r)
}

func (h *handlers) PutPhoto(w http.ResponseWriter, r *http.Request, photoID contract.ID) {
	h.serveAuthenticated(w, r, func(session auth.Session) error {
		content, err := readBody(w, r, photo.MaxBytes)
		if err != nil {
			return err
		}
		if err := h.Photos.Put(r.Context(), session.UserID, photoID, content); err != nil {
			return err
		}
		w.WriteHeader(http.StatusNoContent)
		return nil
	})
}

func (h *handlers) GetPhoto(w http.ResponseWriter, r *http.Request, photoID contract.ID) {
	h.serveAuthenticated(w, r, func(session auth.Session) error {
		content, contentType, err := h.Photos.Get(r.Context(), session.UserID, photoID)
		if err != nil {
			return err
		}
		w.Header().Set("Content-Type", contentType)
		w.Header().Set("Content-Length", strconv.Itoa(len(content)))
		w.Header().Set(gzhttp.HeaderNoCompression, "true")
		_, _ = w.Write(content)
		return nil
	})
}

func (h *handlers) GetHealth(w http.ResponseWriter, _ *http.Request) {
	w.WriteHeader(http.StatusOK)
}

func (h *handlers) GetReadiness(w http.ResponseWriter, r *http.Request) {
	ctx, cancel := context.WithTimeout(r.Context(), readinessTimeout)
	defer cancel()
	if err := h.Pool.Ping(ctx); err != nil {
		writeError(w, r, fmt.Errorf("ping database: %w", err))
		return
	}
	w.WriteHeader(http.StatusOK)
}

// serveSignIn applies the per-IP limit and decodes the body into request before it calls serve.
func (h *handlers) serveSignIn(w http.ResponseWriter, r *http.Request, request any, serve func() error) {
	limitKey := r.URL.Path + " " + httprate.CanonicalizeIP(middleware.GetClientIP(r.Context()))
	if h.signInLimiter.OnLimit(w, r, limitKey) {
		writeError(w, r, &auth.RetryError{Err: auth.ErrRateLimited, RetryAfter: auth.RequestWindow})
		return
	}
	err := readJSON(w, r, maxSignInBodyBytes, request)
	if err == nil {
		err = serve()
	}
	if err != nil {
		writeError(w, r, err)
	}
}

// serveAuthenticated calls serve with the bearer token's session, before any of the body is read.
func (h *handlers) serveAuthenticated(w http.ResponseWriter, r *http.Request, serve func(auth.Session) error) {
	session, err := h.Auth.Authenticate(r.Context(), strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer "))
	if err == nil {
		err = serve(session)
	}
	if err != nil {
		writeError(w, r, err)
	}
}
