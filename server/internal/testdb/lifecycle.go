package testdb

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"os"
	"strings"
	"sync"
	"testing"

	"golang.org/x/sync/errgroup"

	"saturdayfive/server/internal/store"
)

const maxConcurrentDropCount = 4

var (
	isInsideMain bool
	// templateName is empty until a test needs a database.
	templateName string
	drops        errgroup.Group
)

// Main runs the tests of a package, and exits once every database that they created is dropped.
func Main(m *testing.M) {
	isInsideMain = true
	drops.SetLimit(maxConcurrentDropCount)
	exitCode := m.Run()
	if templateName != "" {
		startDrop(templateName)
	}
	if err := drops.Wait(); err != nil {
		fmt.Fprintln(os.Stderr, "drop test database:", err)
		exitCode = 1
	}
	os.Exit(exitCode)
}

// Copying a migrated database takes a quarter of the time of migrating one.
var ensureTemplate = sync.OnceValue(func() error {
	name := generateName()
	if err := executeOnServer("CREATE DATABASE " + name); err != nil {
		return err
	}
	templateName = name
	databaseURL, err := buildDatabaseURL(name)
	if err != nil {
		return err
	}
	pool, err := store.OpenMigrated(context.Background(), databaseURL)
	if err != nil {
		return err
	}
	pool.Close()
	return nil
})

// startDrop works in the background, because a drop waits for a checkpoint, which can take longer than a test.
// WITH (FORCE) would fail for a role that is not a superuser while autovacuum is in the database.
func startDrop(name string) {
	drops.Go(func() error {
		return errors.Join(executeOnServer(terminateSQL, name), executeOnServer("DROP DATABASE "+name))
	})
}

func generateName() string {
	return "saturday_five_test_" + strings.ToLower(rand.Text())
}
