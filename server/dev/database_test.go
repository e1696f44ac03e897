package main

import (
	"strings"
	"testing"
)

func TestUnreachableDatabaseGivesOneLineThatNamesTheVariable(t *testing.T) {
	_, err := openDatabase(t.Context(), "postgres:///saturday_five_dev?host="+t.TempDir())

	if err == nil || !strings.Contains(err.Error(), "set DATABASE_URL") || strings.Contains(err.Error(), "\n") {
		t.Errorf("expected one line that names DATABASE_URL, got %v", err)
	}
}
