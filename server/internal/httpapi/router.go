package httpapi

import (
	"fmt"
	"net/http"
	"net/netip"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/domain"
)

// NewHandler routes the operations of the contract to s.
func (s *Server) NewHandler(rateLimitPerMinute int, trustedProxies []netip.Prefix) (http.Handler, error) {
	validate, err := s.newValidator()
	if err != nil {
		return nil, err
	}
	compress, err := gzhttp.NewWrapper(gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, fmt.Errorf("create compression middleware: %w", err)
	}

	router := chi.NewRouter()
	router.Use(s.logRequests, s.recoverPanics, newClientIPResolver(trustedProxies),
		middleware.SetHeader("Cache-Control", "no-store"), middleware.SetHeader("X-Content-Type-Options", "nosniff"))
	router.NotFound(func(w http.ResponseWriter, r *http.Request) {
		s.writeProblem(w, r, domain.Errorf(domain.CodeNotFound, "no operation has this path"))
	})
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) {
		for _, method := range []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete} {
			if router.Match(chi.NewRouteContext(), method, r.URL.Path) {
				w.Header().Add("Allow", method)
			}
		}
		s.writeProblem(w, r, domain.Errorf(domain.CodeMethodNotAllowed, "this path has no %s operation", r.Method))
	})

	handlers := api.NewStrictHandlerWithOptions(s, []api.StrictMiddlewareFunc{exposeRequest}, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  s.writeRequestError,
		ResponseErrorHandlerFunc: s.writeProblem,
	})
	return compress(api.HandlerWithOptions(handlers, api.ChiServerOptions{
		BaseRouter:       router,
		ErrorHandlerFunc: s.writeRequestError,
		// These run after routing, from last to first.
		Middlewares: []api.MiddlewareFunc{validate, s.authenticate, s.limitRequest, s.newRateLimiter(rateLimitPerMinute)},
	})), nil
}
