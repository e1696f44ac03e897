package main

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"saturdayfive/server/internal/store"
)

const defaultDatabaseURL = "postgres://localhost:5432/saturday_five_dev"

// openDatabase creates the database when it is missing, and migrates it.
func openDatabase(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	pool, err := store.Open(ctx, databaseURL)
	if store.GetErrorCode(err) == pgerrcode.InvalidCatalogName {
		if err = createDatabase(ctx, databaseURL); err == nil {
			pool, err = store.Open(ctx, databaseURL)
		}
	}
	if err != nil {
		cause := strings.Join(strings.Fields(err.Error()), " ")
		return nil, fmt.Errorf("start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/saturday_five_dev (%s)", cause)
	}
	if err := store.Migrate(pool); err != nil {
		pool.Close()
		return nil, err
	}
	return pool, nil
}

func createDatabase(ctx context.Context, databaseURL string) error {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	name := poolConfig.ConnConfig.Database
	poolConfig.ConnConfig.Database = "postgres"
	conn, err := pgx.ConnectConfig(ctx, poolConfig.ConnConfig)
	if err != nil {
		return err
	}
	defer conn.Close(ctx)
	_, err = conn.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
	return err
}
