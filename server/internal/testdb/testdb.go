// Package testdb gives each test a migrated PostgreSQL database of its own.
package testdb

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"saturdayfive/server/internal/store"
	"saturdayfive/server/migrations"
)

const (
	defaultServerURL = "postgres://localhost:5432/postgres"
	// Parallel test packages share PostgreSQL's default limit of 100 connections.
	poolSize = "4"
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
	templateName, err := ensureTemplate()
	if err != nil {
		t.Fatalf("tests need PostgreSQL; start it or set DATABASE_URL (default %s): %v", defaultServerURL, err)
	}
	name := "saturday_five_test_" + strings.ToLower(rand.Text())
	if err := executeOnServer("CREATE DATABASE " + name + " TEMPLATE " + templateName); err != nil {
		t.Fatalf("create database %s: %v", name, err)
	}
	t.Cleanup(func() {
		if err := executeOnServer("DROP DATABASE " + name + " WITH (FORCE)"); err != nil {
			t.Errorf("drop database %s: %v", name, err)
		}
	})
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
	if err := executeOnServer("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1", name); err != nil {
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

// ensureTemplate names the template after the content of the migrations, so that test processes share it.
var ensureTemplate = sync.OnceValues(func() (string, error) {
	ctx := context.Background()
	digest, err := hashMigrations()
	if err != nil {
		return "", err
	}
	name := "saturday_five_template_" + digest
	conn, err := pgx.Connect(ctx, getServerURL())
	if err != nil {
		return "", err
	}
	defer conn.Close(ctx) // Releases the advisory lock.
	if _, err := conn.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
		return "", err
	}
	var exists bool
	err = conn.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return name, err
	}
	return name, createTemplate(ctx, name)
})

// createTemplate migrates under a temporary name, so that an interrupted run leaves no partial template.
func createTemplate(ctx context.Context, name string) error {
	temporaryName := name + "_partial"
	if err := executeOnServer("DROP DATABASE IF EXISTS " + temporaryName); err != nil {
		return err
	}
	if err := executeOnServer("CREATE DATABASE " + temporaryName); err != nil {
		return err
	}
	databaseURL, err := buildDatabaseURL(temporaryName)
	if err != nil {
		return err
	}
	pool, err := store.OpenMigrated(ctx, databaseURL)
	if err != nil {
		return err
	}
	pool.Close()
	return executeOnServer("ALTER DATABASE " + temporaryName + " RENAME TO " + name)
}

func hashMigrations() (string, error) {
	names, err := fs.Glob(migrations.Files, "*.up.sql")
	if err != nil {
		return "", err
	}
	digest := sha256.New()
	for _, name := range names {
		content, err := migrations.Files.ReadFile(name)
		if err != nil {
			return "", err
		}
		digest.Write(content)
	}
	return fmt.Sprintf("%x", digest.Sum(nil)[:8]), nil
}
