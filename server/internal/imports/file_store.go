package imports

import (
	"crypto/rand"
	"errors"
	"io"
	"io/fs"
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

// writeFile copies content to disk, so that a slow or waiting upload occupies no memory, and returns the
// generated name. After a failure no partial file remains. An error of content is returned as it is.
func (f FileStore) writeFile(userID uuid.UUID, content io.Reader) (string, error) {
	name := strings.ToLower(rand.Text()) + ".html"
	err := createFile(f.getFilePath(userID, name), content)
	if err == nil {
		return name, nil
	}
	removeErr := f.removeFile(userID, name)
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError {
		return "", domain.WrapError(domain.CodeStorageUnavailable, "the server cannot store the file", errors.Join(err, removeErr))
	}
	return "", errors.Join(err, removeErr)
}

func createFile(path string, content io.Reader) error {
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return err
	}
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	_, err = io.Copy(file, content)
	return errors.Join(err, file.Close())
}

func (f FileStore) removeFile(userID uuid.UUID, name string) error {
	return os.RemoveAll(f.getFilePath(userID, name))
}

func (f FileStore) getFilePath(userID uuid.UUID, name string) string {
	return filepath.Join(f.getAccountDirectory(userID), name)
}

func (f FileStore) getAccountDirectory(userID uuid.UUID) string {
	return filepath.Join(f.Directory, userID.String())
}
