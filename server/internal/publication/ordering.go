package publication

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// ErrOtherDevice means that another phone made the last change and the upload did not ask to overwrite it.
var ErrOtherDevice = errors.New("another device made the last change; send overwrite to take over")

// StaleRevisionError means that the phone has already sent this revision or a later one.
type StaleRevisionError struct {
	Revision       int64
	LatestRevision int64
}

func (e *StaleRevisionError) Error() string {
	return fmt.Sprintf("revision %d is not above this device's latest revision %d", e.Revision, e.LatestRevision)
}

// Origin says which phone sent a change. A nil Revision leaves the change unordered.
type Origin struct {
	DeviceID string
	Revision *int64
}

func (o Origin) madeLastChange(current Publication) bool {
	if o.DeviceID != current.DeviceID {
		return false
	}
	if o.Revision == nil || current.Revision == nil {
		return o.Revision == current.Revision
	}
	return *o.Revision == *current.Revision
}

type deviceRevision struct {
	EventID  uuid.UUID `gorm:"primaryKey"`
	DeviceID string    `gorm:"primaryKey"`
	Revision int64
}

// advanceRevision records origin's revision, or returns a *StaleRevisionError. The caller holds the event's lock.
func advanceRevision(tx *gorm.DB, eventID uuid.UUID, origin Origin) error {
	if origin.Revision == nil {
		return nil
	}
	var latest deviceRevision
	result := tx.Find(&latest, "event_id = ? AND device_id = ?", eventID, origin.DeviceID)
	if result.Error != nil {
		return fmt.Errorf("read device revision: %w", result.Error)
	}
	if result.RowsAffected > 0 && *origin.Revision <= latest.Revision {
		return &StaleRevisionError{Revision: *origin.Revision, LatestRevision: latest.Revision}
	}
	next := deviceRevision{EventID: eventID, DeviceID: origin.DeviceID, Revision: *origin.Revision}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&next).Error; err != nil {
		return fmt.Errorf("save device revision: %w", err)
	}
	return nil
}
