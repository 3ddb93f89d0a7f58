// Package email stores requests to email a scoreboard and delivers them in the background.
package email

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// Status is the delivery state of one recipient, or of an email as a whole.
type Status string

// The values of Status.
const (
	StatusPending Status = "pending"
	StatusSent    Status = "sent"
	StatusFailed  Status = "failed"
)

// FailureReason says why a delivery has StatusFailed.
type FailureReason string

// The values of FailureReason.
const (
	ReasonRejected FailureReason = "rejected"
	ReasonExpired  FailureReason = "expired"
)

// Email is a row of the emails table: one accepted request.
type Email struct {
	ID             uuid.UUID
	EventID        uuid.UUID
	IdempotencyKey *string
	RequestHash    []byte
	Subject        string
	ScoreboardHTML string
	CreatedAt      time.Time
	Deliveries     []Delivery
}

// Delivery is a row of the deliveries table: one message to one recipient.
type Delivery struct {
	EmailID       uuid.UUID `gorm:"primaryKey"`
	Address       string    `gorm:"primaryKey"`
	SortOrder     int
	Status        Status
	FailureReason *FailureReason
}

// Status is pending while any delivery is, then failed if any delivery failed, and otherwise sent.
func (e Email) Status() Status {
	for _, status := range []Status{StatusPending, StatusFailed} {
		if slices.ContainsFunc(e.Deliveries, func(delivery Delivery) bool { return delivery.Status == status }) {
			return status
		}
	}
	return StatusSent
}
