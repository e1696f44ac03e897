package main

import (
	"os/exec"
	"slices"
	"strings"
	"testing"

	"saturdayfive/server/internal/athletesync/syncfixture"
)

func TestBinaryContainsNoDevelopmentOrTestPackage(t *testing.T) {
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()
	syncfixture.RequireNoError(t, err)
	packages := strings.Fields(string(output))

	syncfixture.AssertEqual(t, true, slices.Contains(packages, "saturdayfive/server/internal/app"))
	for _, path := range packages {
		if path == "testing" || strings.HasPrefix(path, "saturdayfive/server/dev") || path == "github.com/go-chi/cors" {
			t.Errorf("cmd/server depends on %s", path)
		}
	}
}

func TestServeRefusesToStartWithoutASecret(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres://localhost/unused")
	t.Setenv("JWT_SECRET", "")

	assertCommandReports(t, "JWT_SECRET must have at least 32 bytes", "serve")
}

func TestMigrateNeedsOnlyTheDatabase(t *testing.T) {
	openCommandDatabase(t)

	assertCommandReports(t, "The schema is current.", "migrate")
}

func TestUnknownCommandPrintsTheUsage(t *testing.T) {
	assertCommandReports(t, "Usage: server COMMAND", "start")
}
