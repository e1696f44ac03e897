// Package httpapi implements api/openapi.yaml on top of the services.
package httpapi

import (
	"log/slog"

	"github.com/jackc/pgx/v5/pgxpool"

	"saturdayfive/server/api"
)

// Server implements the generated handler interface.
type Server struct {
	api.StrictServerInterface

	Pool   *pgxpool.Pool
	Logger *slog.Logger
}
