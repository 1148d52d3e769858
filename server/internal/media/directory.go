package media

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path"
)

// DirectoryStorage is a Storage on the local file system.
type DirectoryStorage struct {
	root *os.Root
}

// NewDirectoryStorage opens directory, and creates it if it does not exist.
func NewDirectoryStorage(directory string) (*DirectoryStorage, error) {
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return nil, fmt.Errorf("create media directory: %w", err)
	}
	root, err := os.OpenRoot(directory)
	if err != nil {
		return nil, fmt.Errorf("open media directory: %w", err)
	}
	return &DirectoryStorage{root: root}, nil
}

// Get implements Storage.
func (s *DirectoryStorage) Get(_ context.Context, key string) ([]byte, error) {
	if err := validateKey(key); err != nil {
		return nil, err
	}
	content, err := s.root.ReadFile(key)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, ErrNotFound
	}
	return content, err
}

// Put implements Storage. It renames a temporary file, so that Get never reads a partial object.
func (s *DirectoryStorage) Put(_ context.Context, key string, content []byte) error {
	if err := validateKey(key); err != nil {
		return err
	}
	if err := s.root.MkdirAll(path.Dir(key), 0o750); err != nil {
		return err
	}
	temporaryName := key + "." + rand.Text()
	if err := s.writeAndSync(temporaryName, content); err != nil {
		return errors.Join(err, s.removeIfExists(temporaryName))
	}
	return s.root.Rename(temporaryName, key)
}

// Delete implements Storage.
func (s *DirectoryStorage) Delete(_ context.Context, key string) error {
	if err := validateKey(key); err != nil {
		return err
	}
	return s.removeIfExists(key)
}

// Clients cache objects as immutable, so a power loss must not leave a truncated file.
func (s *DirectoryStorage) writeAndSync(name string, content []byte) error {
	file, err := s.root.Create(name)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}

func (s *DirectoryStorage) removeIfExists(name string) error {
	if err := s.root.Remove(name); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
