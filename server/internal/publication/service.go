package publication

import (
	"cmp"
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fleetline/server/internal/event"
	"fleetline/server/internal/scoreboard"
)

// Upload is one request to publish a scoreboard.
type Upload struct {
	Origin
	FileName  string
	HTML      string
	Overwrite bool
}

// Service publishes, takes down and reads scoreboards.
type Service struct {
	db     *gorm.DB
	files  *FileStore
	logger *slog.Logger
}

// NewService returns a Service that keeps records in db and scoreboards in files.
func NewService(db *gorm.DB, files *FileStore, logger *slog.Logger) *Service {
	return &Service{db: db, files: files, logger: logger}
}

// Publish makes upload the event's scoreboard. It returns after the file, and then the row, are durable.
func (s *Service) Publish(ctx context.Context, eventID uuid.UUID, upload Upload) (Publication, error) {
	if err := validateFileName(upload.FileName); err != nil {
		return Publication{}, err
	}
	parsed, err := scoreboard.Parse(upload.HTML)
	if err != nil {
		return Publication{}, err
	}
	content := parsed.HTML()
	contentHash := fmt.Sprintf("%x", sha256.Sum256([]byte(content)))

	published, err := s.runLocked(ctx, eventID, func(tx *gorm.DB, current *Publication) error {
		if upload.madeLastChange(*current) && current.ContentHash == contentHash && current.FileName == upload.FileName {
			// Rewriting the file repairs a results directory that was restored from an older backup than the database.
			return s.files.write(*current, content)
		}
		if err := advanceRevision(tx, eventID, upload.Origin); err != nil {
			return err
		}
		if current.exists() && current.DeviceID != upload.DeviceID && !upload.Overwrite {
			return ErrOtherDevice
		}
		current.FileName, current.ContentHash = upload.FileName, contentHash
		if err := s.files.write(*current, content); err != nil {
			return err
		}
		return saveChange(tx, current, upload.Origin)
	})
	if err != nil {
		return Publication{}, err
	}
	if err := s.removeUnusedFiles(ctx, eventID); err != nil {
		// The upload is complete, and the event's next change removes the files.
		s.logger.WarnContext(ctx, "cannot remove replaced result files", "event_id", eventID, "error", err)
	}
	return published, nil
}

// TakeDown unpublishes the event's scoreboard and removes its files. It succeeds if nothing is published.
func (s *Service) TakeDown(ctx context.Context, eventID uuid.UUID, origin Origin) (Publication, error) {
	removed, err := s.runLocked(ctx, eventID, func(tx *gorm.DB, current *Publication) error {
		err := advanceRevision(tx, eventID, origin)
		if _, isStale := errors.AsType[*StaleRevisionError](err); isStale && !current.IsPublished() {
			return nil
		}
		if err != nil || !current.IsPublished() {
			return err
		}
		current.ContentHash = ""
		origin.DeviceID = cmp.Or(origin.DeviceID, current.DeviceID)
		return saveChange(tx, current, origin)
	})
	if err != nil {
		return Publication{}, err
	}
	return removed, s.removeUnusedFiles(ctx, eventID)
}

// FindByCode returns the publication with the normalized public code, or ErrNotFound.
func (s *Service) FindByCode(ctx context.Context, code string) (Publication, error) {
	return findPublication(s.db.WithContext(ctx).Where("public_code = ?", code))
}

// FindByEventID returns the event's publication, or ErrNotFound.
func (s *Service) FindByEventID(ctx context.Context, eventID uuid.UUID) (Publication, error) {
	return findPublication(s.db.WithContext(ctx).Where("event_id = ?", eventID))
}

// ReadScoreboard reads the publication's file. The error is fs.ErrNotExist if a later change has removed it.
func (s *Service) ReadScoreboard(publication Publication) (*scoreboard.Scoreboard, error) {
	content, err := s.files.read(publication)
	if err != nil {
		return nil, err
	}
	return scoreboard.Parse(content)
}

// removeUnusedFiles holds the event's lock, so it cannot remove the file of an upload that has yet to commit.
func (s *Service) removeUnusedFiles(ctx context.Context, eventID uuid.UUID) error {
	_, err := s.runLocked(context.WithoutCancel(ctx), eventID, func(_ *gorm.DB, current *Publication) error {
		return s.files.removeUnused(*current)
	})
	return err
}

// runLocked passes operation the event's publication, which is blank before the first upload, and returns its final state.
func (s *Service) runLocked(
	ctx context.Context, eventID uuid.UUID, operation func(tx *gorm.DB, current *Publication) error,
) (Publication, error) {
	var current Publication
	err := event.RunLocked(ctx, s.db, eventID, func(tx *gorm.DB) error {
		if err := tx.Find(&current, "event_id = ?", eventID).Error; err != nil {
			return fmt.Errorf("read publication of event %s: %w", eventID, err)
		}
		current.EventID = eventID
		return operation(tx, &current)
	})
	return current, err
}

func saveChange(tx *gorm.DB, publication *Publication, origin Origin) error {
	if !publication.exists() {
		code, err := generateUnusedCode(tx)
		if err != nil {
			return err
		}
		publication.PublicCode = code
	}
	publication.DeviceID, publication.Revision = origin.DeviceID, origin.Revision
	// PostgreSQL stores microseconds. The time must advance even if this instance's clock is behind another's.
	publication.ChangedAt = time.UnixMicro(max(time.Now().UnixMicro(), publication.Version()+1))
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(publication).Error; err != nil {
		return fmt.Errorf("save publication of event %s: %w", publication.EventID, err)
	}
	return nil
}

func findPublication(query *gorm.DB) (Publication, error) {
	var publication Publication
	err := query.Take(&publication).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Publication{}, ErrNotFound
	}
	return publication, err
}
