package main

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"net"
	"os"
	"time"

	"github.com/caarlos0/env/v11"

	"saturdayfive/server/internal/app"
	"saturdayfive/server/internal/config"
	"saturdayfive/server/internal/mail"
	"saturdayfive/server/internal/provider/website"
	"saturdayfive/server/internal/store"
)

func runServe(ctx context.Context, args []string, stdout io.Writer) error {
	if len(args) > 0 {
		return fmt.Errorf("serve takes no arguments, got %q", args)
	}
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	pool, err := store.OpenMigrated(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()

	dependencies := app.Dependencies{
		Pool: pool,
		Provider: website.NewClient(pool, website.Config{
			BaseURL:          settings.ProviderBaseURL,
			EventsURL:        settings.ProviderEventsURL,
			CancellationsURL: settings.ProviderCancellationsURL,
			RequestInterval:  settings.ProviderRequestInterval,
		}),
		Now:    time.Now,
		Logger: slog.New(slog.NewJSONHandler(stdout, &slog.HandlerOptions{Level: settings.LogLevel})),
	}
	if settings.SMTP.Host != "" {
		if dependencies.Mailer, err = mail.NewSMTPMailer(settings.SMTP); err != nil {
			return err
		}
	}
	application, err := app.New(settings, dependencies)
	if err != nil {
		return err
	}
	defer application.Close()

	listener, err := net.Listen("tcp", settings.HTTPAddr)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	return application.Run(ctx, listener)
}
