package httpapi

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"saturdayfive/server/api"
)

type (
	userIDKey  struct{}
	requestKey struct{}
)

// getUserID returns the authenticated account. It panics in a public operation.
func getUserID(ctx context.Context) uuid.UUID {
	return ctx.Value(userIDKey{}).(uuid.UUID)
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
