package main

import (
	"context"
	"fmt"
	"io"

	"github.com/jackc/pgx/v5/pgxpool"

	"saturdayfive/server/internal/config"
	"saturdayfive/server/internal/store"
)

func runMigrate(ctx context.Context, args []string, stdout io.Writer) error {
	if len(args) > 0 {
		return fmt.Errorf("migrate takes no arguments, got %q", args)
	}
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	pool.Close()
	_, err = fmt.Fprintln(stdout, "The schema is current.")
	return err
}

// openDatabase migrates and opens the database of the commands that need no other setting.
func openDatabase(ctx context.Context) (*pgxpool.Pool, error) {
	settings, err := config.LoadDatabase()
	if err != nil {
		return nil, err
	}
	return store.OpenMigrated(ctx, settings.DatabaseURL)
}
