package publication

import (
	"errors"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"runtime"

	"github.com/google/uuid"
)

const (
	directoryMode        = 0o750
	temporaryFilePattern = "*.tmp"
)

// FileStore keeps scoreboards at {directory}/{event ID}/{content hash}.html. No text of a request is part of a path.
type FileStore struct {
	directory string
}

// NewFileStore creates directory if necessary and checks that it is writable.
func NewFileStore(directory string) (*FileStore, error) {
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return nil, err
	}
	probe, err := os.CreateTemp(directory, temporaryFilePattern)
	if err != nil {
		return nil, err
	}
	if err := errors.Join(probe.Close(), os.Remove(probe.Name())); err != nil {
		return nil, err
	}
	return &FileStore{directory: directory}, nil
}

func (s *FileStore) getEventDirectory(eventID uuid.UUID) string {
	return filepath.Join(s.directory, eventID.String())
}

func (s *FileStore) getFilePath(publication Publication) string {
	return filepath.Join(s.getEventDirectory(publication.EventID), publication.ContentHash+".html")
}

// write returns once the content and its directory entries are on disk.
func (s *FileStore) write(publication Publication, content string) error {
	eventDirectory := s.getEventDirectory(publication.EventID)
	if err := os.MkdirAll(eventDirectory, directoryMode); err != nil {
		return err
	}
	file, err := os.CreateTemp(eventDirectory, temporaryFilePattern)
	if err != nil {
		return err
	}
	_, writeErr := io.WriteString(file, content)
	if err := errors.Join(writeErr, file.Sync(), file.Close()); err != nil {
		return errors.Join(err, os.Remove(file.Name()))
	}
	if err := os.Rename(file.Name(), s.getFilePath(publication)); err != nil {
		return err
	}
	return errors.Join(syncDirectory(eventDirectory), syncDirectory(s.directory))
}

func (s *FileStore) read(publication Publication) (string, error) {
	content, err := os.ReadFile(s.getFilePath(publication))
	return string(content), err
}

// removeUnused removes every file of the event that current does not point to.
func (s *FileStore) removeUnused(current Publication) error {
	eventDirectory := s.getEventDirectory(current.EventID)
	if !current.IsPublished() {
		return os.RemoveAll(eventDirectory)
	}
	entries, err := os.ReadDir(eventDirectory)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	for _, entry := range entries {
		if path := filepath.Join(eventDirectory, entry.Name()); path != s.getFilePath(current) {
			if err := os.Remove(path); err != nil {
				return err
			}
		}
	}
	return nil
}

func syncDirectory(path string) error {
	if runtime.GOOS == "windows" {
		return nil // Windows cannot flush a directory handle.
	}
	directory, err := os.Open(filepath.Clean(path))
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
