package notification_test

import (
	"testing"

	"saturdayfive/server/internal/testdb"
)

func TestMain(m *testing.M) { testdb.Main(m) }
