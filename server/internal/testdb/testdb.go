// Package testdb gives each test a migrated PostgreSQL database of its own.
package testdb

import (
	"context"
	"fmt"
	"net/url"
	"os"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"saturdayfive/server/internal/store"
)

const (
	defaultServerURL = "postgres://localhost:5432/postgres"
	// Parallel test packages share PostgreSQL's default limit of 100 connections.
	poolSize = "4"

	terminateSQL = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user"
)

// New returns a pool on a new database, which is dropped when the test ends.
func New(t testing.TB) *pgxpool.Pool {
	t.Helper()
	return Open(t, NewURL(t))
}

// Open returns a pool on databaseURL, which is closed when the test ends.
func Open(t testing.TB, databaseURL string) *pgxpool.Pool {
	t.Helper()
	pool, err := store.Open(t.Context(), databaseURL)
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(pool.Close)
	return pool
}

// NewURL returns the address of a new database, which is dropped when the test ends.
func NewURL(t testing.TB) string {
	t.Helper()
	if !isInsideMain {
		t.Fatal("the package needs a TestMain that calls testdb.Main")
	}
	if err := ensureTemplate(); err != nil {
		t.Fatalf("tests need PostgreSQL and a role with CREATEDB; start it or set DATABASE_URL (default %s): %v", defaultServerURL, err)
	}
	name := generateName()
	if err := executeOnServer("CREATE DATABASE " + name + " TEMPLATE " + templateName); err != nil {
		t.Fatalf("create database %s: %v", name, err)
	}
	t.Cleanup(func() { startDrop(name) })
	databaseURL, err := buildDatabaseURL(name)
	if err != nil {
		t.Fatal(err)
	}
	return databaseURL
}

// TerminateConnections ends every connection to the database of pool, and no other.
func TerminateConnections(t testing.TB, pool *pgxpool.Pool) {
	t.Helper()
	name := pool.Config().ConnConfig.Database
	if err := executeOnServer(terminateSQL, name); err != nil {
		t.Fatalf("terminate connections to %s: %v", name, err)
	}
}

// RefuseConnections makes the database of pool unreachable until restore is called.
func RefuseConnections(t testing.TB, pool *pgxpool.Pool) (restore func()) {
	t.Helper()
	setAllowed := func(isAllowed bool) {
		if err := executeOnServer(fmt.Sprintf("ALTER DATABASE %s ALLOW_CONNECTIONS %t", pool.Config().ConnConfig.Database, isAllowed)); err != nil {
			t.Fatal(err)
		}
	}
	setAllowed(false)
	TerminateConnections(t, pool)
	return func() { setAllowed(true) }
}

func getServerURL() string {
	if serverURL := os.Getenv("DATABASE_URL"); serverURL != "" {
		return serverURL
	}
	return defaultServerURL
}

func buildDatabaseURL(name string) (string, error) {
	databaseURL, err := url.Parse(getServerURL())
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	query := databaseURL.Query()
	query.Set("pool_max_conns", poolSize)
	query.Set("synchronous_commit", "off")
	databaseURL.Path, databaseURL.RawQuery = "/"+name, query.Encode()
	return databaseURL.String(), nil
}

func executeOnServer(statement string, arguments ...any) error {
	ctx := context.Background()
	conn, err := pgx.Connect(ctx, getServerURL())
	if err != nil {
		return err
	}
	defer conn.Close(ctx)
	_, err = conn.Exec(ctx, statement, arguments...)
	return err
}
