package imports

import (
	"crypto/rand"
	"errors"
	"os"
	"path/filepath"
	"strings"

	"github.com/google/uuid"

	"saturdayfive/server/internal/domain"
)

// FileStore keeps uploaded pages in one subdirectory per account. No part of a path comes from a client.
type FileStore struct {
	Directory string
}

// RemoveAccountFiles also removes a file that a crash left without its row.
func (f FileStore) RemoveAccountFiles(userID uuid.UUID) error {
	if err := os.RemoveAll(f.getAccountDirectory(userID)); err != nil {
		return domain.WrapError(domain.CodeStorageUnavailable, "the server cannot remove the uploaded files", err)
	}
	return nil
}

// writeFile returns the generated name. After a failure no partial file remains.
func (f FileStore) writeFile(userID uuid.UUID, page []byte) (string, error) {
	name := strings.ToLower(rand.Text()) + ".html"
	directory := f.getAccountDirectory(userID)
	err := os.MkdirAll(directory, 0o700)
	if err == nil {
		err = os.WriteFile(filepath.Join(directory, name), page, 0o600)
	}
	if err != nil {
		return "", domain.WrapError(domain.CodeStorageUnavailable, "the server cannot store the file",
			errors.Join(err, f.removeFile(userID, name)))
	}
	return name, nil
}

func (f FileStore) removeFile(userID uuid.UUID, name string) error {
	return os.RemoveAll(filepath.Join(f.getAccountDirectory(userID), name))
}

func (f FileStore) getAccountDirectory(userID uuid.UUID) string {
	return filepath.Join(f.Directory, userID.String())
}
