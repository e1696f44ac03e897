package httpapi

import (
	"context"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/domain"
)

// GetHealth implements GET /healthz.
func (s *Server) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	if err := s.Pool.Ping(ctx); err != nil {
		return nil, domain.WrapError(domain.CodeServiceUnavailable, "PostgreSQL did not answer a ping", err)
	}
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}
