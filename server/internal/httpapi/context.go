package httpapi

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"
	"github.com/google/uuid"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/account"
)

type (
	identityKey struct{}
	requestKey  struct{}
)

// getUserID returns the authenticated account. It panics in a public operation.
func getUserID(ctx context.Context) uuid.UUID {
	return ctx.Value(identityKey{}).(account.Identity).UserID
}

// getTokenExpiry panics in a public operation.
func getTokenExpiry(ctx context.Context) time.Time {
	return ctx.Value(identityKey{}).(account.Identity).ExpiresAt
}

// getCatalogueRevision returns the revision at the start of the request. It panics in a public operation.
func getCatalogueRevision(ctx context.Context) int64 {
	return ctx.Value(identityKey{}).(account.Identity).CatalogueRevision
}

// getClientAddress returns the key of per-client rate limits: an IPv4 address or an IPv6 /64 prefix.
func getClientAddress(ctx context.Context) string {
	return httprate.CanonicalizeIP(middleware.GetClientIP(ctx))
}

// getRequest returns the HTTP request, which strict handlers need for conditional reads and upgrades.
func getRequest(ctx context.Context) *http.Request {
	return ctx.Value(requestKey{}).(*http.Request)
}

func exposeRequest(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
		return next(context.WithValue(ctx, requestKey{}, r), w, r, request)
	}
}

// getRoutePattern returns the matched route, such as /athletes/{id}. Unlike the path, it is safe to log.
func getRoutePattern(r *http.Request) string {
	return chi.RouteContext(r.Context()).RoutePattern()
}

func isSignIn(r *http.Request) bool {
	return strings.HasPrefix(getRoutePattern(r), "/auth/")
}

func isUpload(r *http.Request) bool {
	return getRoutePattern(r) == "/athletes/{id}/imports"
}
