// Package httpapi implements api/openapi.yaml on top of the services.
package httpapi

import (
	"log/slog"

	"github.com/jackc/pgx/v5/pgxpool"

	"saturdayfive/server/internal/account"
	"saturdayfive/server/internal/cancellation"
	"saturdayfive/server/internal/catalogue"
	"saturdayfive/server/internal/history"
	"saturdayfive/server/internal/imports"
	"saturdayfive/server/internal/live"
	"saturdayfive/server/internal/notification"
)

// Server implements the generated handler interface. A handler's error takes precedence over its response.
type Server struct {
	Pool          *pgxpool.Pool
	Logger        *slog.Logger
	Accounts      *account.Service
	History       *history.Service
	Imports       *imports.Service
	Catalogue     *catalogue.Service
	Cancellations *cancellation.Service
	Notifications *notification.Service
	Hub           *live.Hub

	eventListCache eventListCache
}
