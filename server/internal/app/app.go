// Package app connects the services. An entry point supplies whatever reaches outside the process.
package app

import (
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"saturdayfive/server/internal/account"
	"saturdayfive/server/internal/athletesync"
	"saturdayfive/server/internal/cancellation"
	"saturdayfive/server/internal/catalogue"
	"saturdayfive/server/internal/config"
	"saturdayfive/server/internal/history"
	"saturdayfive/server/internal/httpapi"
	"saturdayfive/server/internal/imports"
	"saturdayfive/server/internal/live"
	"saturdayfive/server/internal/mail"
	"saturdayfive/server/internal/notification"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/schedule"
)

// Dependencies are the parts that differ between production, development and tests.
type Dependencies struct {
	Pool     *pgxpool.Pool // On a migrated database.
	Provider provider.Provider
	Mailer   mail.Mailer // Nil turns email recovery off.
	Now      func() time.Time
	Logger   *slog.Logger
}

// App is one replica. An entry point can wrap Handler before it calls Run or Serve.
type App struct {
	Handler  http.Handler
	Services *httpapi.Server
	Syncer   *athletesync.Service

	scheduler *schedule.Scheduler
	logger    *slog.Logger
}

// New starts the refresh workers. The caller must call Close.
func New(settings config.Config, dependencies Dependencies) (*App, error) {
	if err := os.MkdirAll(settings.UploadDirectory, 0o700); err != nil {
		return nil, fmt.Errorf("create UPLOAD_DIRECTORY: %w", err)
	}
	pool, source, now, logger := dependencies.Pool, dependencies.Provider, dependencies.Now, dependencies.Logger

	events := catalogue.NewService(pool, source, now, logger)
	cancellations := cancellation.NewService(pool, source, now, logger)
	notifications := notification.New(pool, cancellations, now)
	syncer := athletesync.New(pool, source, notifications, now, logger)
	histories := history.NewService(pool, syncer)
	uploads := imports.FileStore{Directory: settings.UploadDirectory}

	services := &httpapi.Server{
		Pool:   pool,
		Logger: logger,
		Accounts: &account.Service{
			Pool:           pool,
			History:        histories,
			Uploads:        uploads,
			Mailer:         dependencies.Mailer,
			VerifiedTokens: account.NewTokenCache(),
			Secret:         []byte(settings.JWTSecret),
			Now:            now,
			Logger:         logger,
		},
		History:       histories,
		Imports:       imports.NewService(pool, uploads, now, logger),
		Catalogue:     events,
		Cancellations: cancellations,
		Notifications: notifications,
		Hub:           live.NewHub(pool, now, logger),
	}
	handler, err := services.NewHandler(settings.LinkRateLimitPerMinute, settings.TrustedProxyCIDRs)
	if err != nil {
		syncer.Close()
		return nil, err
	}
	scheduler := schedule.New(pool, schedule.Jobs{
		Athletes:             syncer,
		Notifications:        notifications,
		RefreshCatalogue:     events.RefreshIfStale,
		RefreshCancellations: cancellations.Refresh,
	}, now, logger)
	return &App{Handler: handler, Services: services, Syncer: syncer, scheduler: scheduler, logger: logger}, nil
}

// Close stops the work that requests started in the background.
func (a *App) Close() {
	a.Syncer.Close()
	a.Services.Accounts.Close()
}
