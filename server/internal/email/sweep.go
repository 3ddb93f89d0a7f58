package email

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
)

const (
	sweepInterval    = 5 * time.Second
	deliveryDeadline = 24 * time.Hour
	retentionPeriod  = 30 * 24 * time.Hour
)

// sweepEmails fails overdue deliveries, deletes old emails, and restores any job that Redis does not have.
func (w *Worker) sweepEmails(ctx context.Context) error {
	db := w.DB.WithContext(ctx)
	now := time.Now()

	overdueEmailIDs := db.Model(&Email{}).Select("id").Where("created_at < ?", now.Add(-deliveryDeadline))
	err := db.Where("status = ? AND email_id IN (?)", StatusPending, overdueEmailIDs).
		Updates(&Delivery{Status: StatusFailed, FailureReason: new(ReasonExpired)}).Error
	if err != nil {
		return fmt.Errorf("expire deliveries: %w", err)
	}
	if err := db.Delete(&Email{}, "created_at < ?", now.Add(-retentionPeriod)).Error; err != nil {
		return fmt.Errorf("delete old emails: %w", err)
	}

	var pendingEmailIDs []uuid.UUID
	if err := db.Model(&Delivery{}).Where("status = ?", StatusPending).Distinct().Pluck("email_id", &pendingEmailIDs).Error; err != nil {
		return fmt.Errorf("list pending emails: %w", err)
	}
	for _, emailID := range pendingEmailIDs {
		if err := w.Queue.enqueue(ctx, emailID); err != nil {
			return fmt.Errorf("enqueue email %s: %w", emailID, err)
		}
	}
	return nil
}
