package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"
	"runtime/debug"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/domain"
	"saturdayfive/server/internal/imports"
)

const (
	// The app abandons a request after 10 seconds, and should receive the error before that.
	requestTimeout = 9500 * time.Millisecond
	// UploadTimeout is the longest that any request can take.
	UploadTimeout = time.Minute

	maxBodyByteCount       = 16 << 10
	maxUploadBodyByteCount = imports.MaxPageByteCount + maxBodyByteCount
)

func (s *Server) logRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startedAt := time.Now()
		recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
		next.ServeHTTP(recorder, r)
		status := recorder.Status()
		if status == 0 {
			status = http.StatusSwitchingProtocols // A hijacked connection bypasses the recorder.
		}
		s.Logger.LogAttrs(r.Context(), slog.LevelInfo, "request",
			slog.String("method", r.Method), slog.String("route", getRoutePattern(r)),
			slog.Int("status", status), slog.Int64("durationMs", time.Since(startedAt).Milliseconds()))
	})
}

// recoverPanics replaces chi's Recoverer, which sends no problem body and prints outside the structured log.
func (s *Server) recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				s.writeProblem(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}

// limitRequest bounds the duration and the body size of a routed request.
func (s *Server) limitRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		timeout, maxByteCount := requestTimeout, int64(maxBodyByteCount)
		if isUpload(r) {
			timeout, maxByteCount = UploadTimeout, maxUploadBodyByteCount
		}
		if r.ContentLength > maxByteCount {
			s.writeRequestError(w, r, &http.MaxBytesError{Limit: maxByteCount})
			return
		}
		ctx, cancel := context.WithTimeout(r.Context(), timeout)
		defer cancel()
		r = r.WithContext(ctx)
		if r.Body != http.NoBody {
			r.Body = http.MaxBytesReader(w, r.Body, maxByteCount)
		}
		next.ServeHTTP(w, r)
	})
}

// newRateLimiter limits each /auth route and the upload route separately, per client address and replica.
func (s *Server) newRateLimiter(limitPerMinute int) api.MiddlewareFunc {
	getKey := func(r *http.Request) (string, error) {
		return getRoutePattern(r) + " " + getClientAddress(r.Context()), nil
	}
	limiter := httprate.LimitBy(limitPerMinute, time.Minute, getKey, httprate.WithLimitHandler(func(w http.ResponseWriter, r *http.Request) {
		s.writeProblem(w, r, domain.Errorf(domain.CodeRateLimited, "the limit of %d requests per minute is reached", limitPerMinute))
	}))
	return middleware.Maybe(limiter, func(r *http.Request) bool { return isSignIn(r) || isUpload(r) })
}

// newClientIPResolver reads X-Forwarded-For only on connections from trustedProxies.
func newClientIPResolver(trustedProxies []netip.Prefix) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	prefixes := make([]string, len(trustedProxies))
	for index, prefix := range trustedProxies {
		prefixes[index] = prefix.String()
	}
	return middleware.ClientIPFromXFF(prefixes...)
}
