// Command dev runs the server with a stand-in provider and a mailer that logs. It contacts no outside host.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/go-chi/chi/v5"
	"github.com/go-chi/cors"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"saturdayfive/server/dev/standin"
	"saturdayfive/server/internal/app"
	"saturdayfive/server/internal/config"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context) error {
	settings, err := loadConfig()
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	source := standin.New(time.Now)
	if path := os.Getenv("CATALOGUE_FILE"); path != "" {
		if err := source.LoadCatalogueFile(path); err != nil {
			return fmt.Errorf("load CATALOGUE_FILE: %w", err)
		}
	}
	pool, err := openDatabase(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()

	mailer := &logMailer{logger: logger}
	application, err := app.New(settings, app.Dependencies{Pool: pool, Provider: source, Mailer: mailer, Now: time.Now, Logger: logger})
	if err != nil {
		return err
	}
	defer application.Close()
	if err := loadEvents(ctx, application, source); err != nil {
		return err
	}
	addDevRoutes(application, pool, source, mailer)

	listener, err := net.Listen("tcp", settings.HTTPAddr)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	return application.Run(ctx, listener)
}

func loadConfig() (config.Config, error) {
	environment := map[string]string{
		"DATABASE_URL":               defaultDatabaseURL,
		"JWT_SECRET":                 "saturday-five-development-secret-0000",
		"LINK_RATE_LIMIT_PER_MINUTE": "100000",
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	return config.Load(environment)
}

// loadEvents lets the first request find events and cancellations, without waiting for the schedule.
func loadEvents(ctx context.Context, application *app.App, source *standin.Provider) error {
	events, err := source.FetchCatalogue(ctx)
	if err != nil {
		return err
	}
	// A change of CATALOGUE_FILE closes most events, which an ordinary import refuses.
	if _, err := application.Services.Catalogue.ForceImport(ctx, events); err != nil {
		return err
	}
	return application.Services.Cancellations.Refresh(ctx)
}

// addDevRoutes mounts the control routes at /dev, and lets the browser preview call from any origin.
func addDevRoutes(application *app.App, pool *pgxpool.Pool, source *standin.Provider, mailer *logMailer) {
	controls := standin.NewControlRouter(source, standin.Refreshers{
		Athlete: application.Syncer.Sync,
		StoredAthletes: func(ctx context.Context) error {
			rows, _ := pool.Query(ctx, "SELECT id FROM athletes WHERE last_synced_at IS NOT NULL")
			athleteIDs, err := pgx.CollectRows(rows, pgx.RowTo[string])
			for _, athleteID := range athleteIDs {
				err = errors.Join(err, application.Syncer.Sync(ctx, athleteID))
			}
			return err
		},
		Cancellations: func(ctx context.Context) error {
			return errors.Join(application.Services.Cancellations.Refresh(ctx), application.Services.Notifications.NotifyCancellations(ctx))
		},
	})
	controls.Get("/mail", mailer.listMessages)
	devRouter := chi.NewRouter()
	devRouter.Mount("/dev", controls)

	mux := http.NewServeMux()
	mux.Handle("/dev/", devRouter)
	mux.Handle("/", application.Handler)
	application.Handler = cors.Handler(cors.Options{
		AllowedOrigins: []string{"*"},
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"ETag", "Retry-After"},
		MaxAge:         int(time.Hour.Seconds()),
	})(mux)
}
