// Package cancellation keeps a copy of the provider's cancellations table.
package cancellation

import (
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"saturdayfive/server/internal/provider"
)

// Service refreshes and lists cancellations.
type Service struct {
	pool     *pgxpool.Pool
	provider provider.Provider
	now      func() time.Time
	logger   *slog.Logger
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, source provider.Provider, now func() time.Time, logger *slog.Logger) *Service {
	return &Service{pool: pool, provider: source, now: now, logger: logger}
}
