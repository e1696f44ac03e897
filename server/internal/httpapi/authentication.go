package httpapi

import (
	"context"
	"net/http"
	"strings"

	"github.com/gorilla/websocket"
)

// authenticate requires a token on every route that is not named here, so a new route is private by default.
func (s *Server) authenticate(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if getRoutePattern(r) == "/healthz" || isSignIn(r) {
			next.ServeHTTP(w, r)
			return
		}
		identity, err := s.Accounts.Authenticate(r.Context(), getBearerToken(r))
		if err != nil {
			s.writeProblem(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), identityKey{}, identity)))
	})
}

// getBearerToken also reads the subprotocols of /live, because a browser's WebSocket cannot set headers.
func getBearerToken(r *http.Request) string {
	if scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " "); strings.EqualFold(scheme, "Bearer") {
		return strings.TrimSpace(token)
	}
	if protocols := websocket.Subprotocols(r); getRoutePattern(r) == "/live" && len(protocols) == 2 && protocols[0] == "bearer" {
		return protocols[1]
	}
	return ""
}
