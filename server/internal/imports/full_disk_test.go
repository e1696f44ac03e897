//go:build unix

package imports_test

import (
	"path/filepath"
	"strings"
	"syscall"
	"testing"

	. "saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/domain"
	"saturdayfive/server/internal/imports"
	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/provider/providertest"
	"saturdayfive/server/internal/testdb"
)

const maxFileByteCount = 1 << 20

// limitFileSize makes a write fail partway through a file, as on a full disk. The limit applies to the whole
// process, so the tests of this package must not be parallel.
func limitFileSize(t *testing.T) (restore func()) {
	var original syscall.Rlimit
	RequireNoError(t, syscall.Getrlimit(syscall.RLIMIT_FSIZE, &original))
	RequireNoError(t, syscall.Setrlimit(syscall.RLIMIT_FSIZE, &syscall.Rlimit{Cur: maxFileByteCount, Max: original.Max}))
	return func() { RequireNoError(t, syscall.Setrlimit(syscall.RLIMIT_FSIZE, &original)) }
}

func TestFullDiskKeepsThePreviousImportAndRecovers(t *testing.T) {
	f, directory := Open(t, testdb.NewURL(t)), t.TempDir()
	service, userID := imports.NewService(f.Pool, imports.FileStore{Directory: directory}, f.Now, Logger), f.AddAccount("A1")
	importTime := func(timeSeconds int) error {
		page := providertest.RenderHistoryPage(provider.History{
			Athlete: provider.Athlete{ID: "A1"}, Results: []provider.Result{NewResult("york", "2026-05-30", timeSeconds)},
		})
		_, err := service.Import(t.Context(), userID, "A1", strings.NewReader(page+strings.Repeat(" ", maxFileByteCount)))
		return err
	}
	RequireNoError(t, importTime(1500))

	restore := limitFileSize(t)
	err := importTime(1400)
	restore()

	AssertEqual(t, domain.CodeStorageUnavailable, domain.GetCode(err))
	f.AssertRows("SELECT time_seconds::text FROM imported_results", "1500")
	paths, err := filepath.Glob(filepath.Join(directory, "*", "*"))
	RequireNoError(t, err)
	AssertEqual(t, []string{filepath.Join(directory, userID.String(), f.QueryRows("SELECT file_name FROM imports")[0])}, paths)
	RequireNoError(t, importTime(1400))
}
