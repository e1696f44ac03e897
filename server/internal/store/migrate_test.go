package store_test

import (
	"errors"
	"io/fs"
	"slices"
	"testing"

	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/store"
	"saturdayfive/server/migrations"
)

func TestReplicasRebuildTheSchemaTogetherAfterTheDownMigrations(t *testing.T) {
	fixture := syncfixture.New(t)
	const listObjects = `SELECT relname::text FROM pg_class WHERE relnamespace = 'public'::regnamespace
		UNION ALL SELECT proname::text FROM pg_proc WHERE pronamespace = 'public'::regnamespace ORDER BY 1`
	expectedObjects := fixture.QueryRows(listObjects)
	names, err := fs.Glob(migrations.Files, "*.down.sql")
	syncfixture.RequireNoError(t, err)
	for _, name := range slices.Backward(names) {
		script, err := migrations.Files.ReadFile(name)
		syncfixture.RequireNoError(t, err)
		fixture.Execute(string(script))
	}
	fixture.Execute("DROP TABLE schema_migrations")
	fixture.AssertRows(listObjects)

	migrateErrors := make(chan error)
	for range 2 {
		go func() { migrateErrors <- store.Migrate(fixture.Pool) }()
	}

	syncfixture.RequireNoError(t, errors.Join(<-migrateErrors, <-migrateErrors))
	fixture.AssertRows(listObjects, expectedObjects...)
}
