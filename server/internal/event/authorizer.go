// Package event ties each event ID to the token that first used it.
package event

import (
	"context"
	"crypto/sha256"
	"crypto/subtle"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// ErrTokenMismatch means that the event was first used with another token.
var ErrTokenMismatch = errors.New("the event belongs to another token")

// Event is a row of the events table.
type Event struct {
	ID        uuid.UUID
	TokenHash []byte
	CreatedAt time.Time
}

// Authorizer checks event tokens.
type Authorizer struct {
	db *gorm.DB
}

// NewAuthorizer returns an Authorizer that keeps token hashes in db.
func NewAuthorizer(db *gorm.DB) *Authorizer {
	return &Authorizer{db: db}
}

// Authorize stores the token's hash for an unknown eventID, and otherwise compares it with the stored hash.
func (a *Authorizer) Authorize(ctx context.Context, eventID uuid.UUID, token string) error {
	db := a.db.WithContext(ctx)
	tokenHash := sha256.Sum256([]byte(token))
	claim := Event{ID: eventID, TokenHash: tokenHash[:]}
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&claim).Error; err != nil {
		return fmt.Errorf("claim event %s: %w", eventID, err)
	}
	var stored Event
	if err := db.Take(&stored, "id = ?", eventID).Error; err != nil {
		return fmt.Errorf("read event %s: %w", eventID, err)
	}
	if subtle.ConstantTimeCompare(stored.TokenHash, tokenHash[:]) != 1 {
		return ErrTokenMismatch
	}
	return nil
}

// RunLocked runs operation in a transaction that holds the event's row lock, which serializes it across instances.
func RunLocked(ctx context.Context, db *gorm.DB, eventID uuid.UUID, operation func(tx *gorm.DB) error) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&Event{}, "id = ?", eventID).Error; err != nil {
			return fmt.Errorf("lock event %s: %w", eventID, err)
		}
		return operation(tx)
	})
}
