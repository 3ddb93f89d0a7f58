// Package publication stores each event's current scoreboard and keeps stale uploads out.
package publication

import (
	"errors"
	"fmt"
	"net/url"
	"regexp"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
)

const maxFileNameLength = 80

var (
	// ErrNotFound means that nothing was ever published under the code or event ID.
	ErrNotFound = errors.New("publication not found")
	// ErrInvalidFileName means that the upload's file name cannot be the last segment of a public URL.
	ErrInvalidFileName = fmt.Errorf(
		"the file name must have at most %d characters, end in .html or .htm, and have no slash or control character",
		maxFileNameLength)

	fileNamePattern = regexp.MustCompile(`(?i)^[^\p{Cc}/\\]*\.html?$`)
)

// Publication is a row of the publications table: the last accepted change of one event.
type Publication struct {
	EventID     uuid.UUID `gorm:"primaryKey"`
	PublicCode  string
	FileName    string
	ContentHash string
	DeviceID    string
	Revision    *int64
	ChangedAt   time.Time
}

// IsPublished is false before the first upload and after a take-down.
func (p Publication) IsPublished() bool {
	return p.ContentHash != ""
}

// Version increases with every change. It is a time, so it also increases after the database is restored from a backup.
func (p Publication) Version() int64 {
	return p.ChangedAt.UnixMicro()
}

// ResultsPath returns the path of the public results page.
func (p Publication) ResultsPath() string {
	return "/r/" + p.PublicCode + "/" + url.PathEscape(p.FileName)
}

// TVPath returns the path of the TV display.
func (p Publication) TVPath() string {
	return "/tv/" + p.PublicCode
}

func (p Publication) exists() bool {
	return p.PublicCode != ""
}

func validateFileName(fileName string) error {
	if !utf8.ValidString(fileName) || utf8.RuneCountInString(fileName) > maxFileNameLength || !fileNamePattern.MatchString(fileName) {
		return ErrInvalidFileName
	}
	return nil
}
