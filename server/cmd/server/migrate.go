package main

import (
	"context"
	"fmt"
	"io"

	"saturdayfive/server/internal/config"
	"saturdayfive/server/internal/store"
)

func runMigrate(ctx context.Context, args []string, stdout io.Writer) error {
	if len(args) > 0 {
		return fmt.Errorf("migrate takes no arguments, got %q", args)
	}
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	pool, err := store.OpenMigrated(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	pool.Close()
	_, err = fmt.Fprintln(stdout, "The schema is current.")
	return err
}
