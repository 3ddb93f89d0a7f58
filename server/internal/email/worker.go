package email

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/mail"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fleetline/server/internal/publication"
)

// Worker delivers stored emails.
type Worker struct {
	DB            *gorm.DB
	Queue         *Queue
	Publications  *publication.Service
	PublicBaseURL string
	// SMTPServer is nil if email is not configured. Stored emails then only expire.
	SMTPServer *SMTPServer
	From       *mail.Address
	Logger     *slog.Logger
}

// Run delivers and sweeps until ctx ends, and then waits for the sends in progress.
func (w *Worker) Run(ctx context.Context) error {
	if w.SMTPServer != nil {
		stopConsuming, err := w.Queue.startConsuming(w.deliverEmail, w.Logger)
		if err != nil {
			return fmt.Errorf("start email queue: %w", err)
		}
		defer stopConsuming()
	}
	for {
		if err := w.sweepEmails(ctx); err != nil && ctx.Err() == nil {
			w.Logger.WarnContext(ctx, "cannot sweep emails", "error", err)
		}
		select {
		case <-time.After(sweepInterval):
		case <-ctx.Done():
			return nil
		}
	}
}

// deliverEmail attempts every pending recipient. It returns an error if any attempt should be repeated.
func (w *Worker) deliverEmail(ctx context.Context, emailID uuid.UUID) error {
	var stored Email
	err := w.DB.WithContext(ctx).Preload("Deliveries", "status = ?", StatusPending).Find(&stored, "id = ?", emailID).Error
	if err != nil || len(stored.Deliveries) == 0 {
		return err
	}
	resultsURL, err := w.findResultsURL(ctx, stored.EventID)
	if err != nil {
		return err
	}
	content, err := renderContent(stored, resultsURL)
	if err != nil {
		return err
	}
	var deliveryErrors []error
	for _, delivery := range stored.Deliveries {
		if ctx.Err() != nil {
			return ctx.Err()
		}
		// Cancellation between the send and the commit would lose the record of a sent message.
		deliveryErrors = append(deliveryErrors, w.deliverMessage(context.WithoutCancel(ctx), content, delivery))
	}
	return errors.Join(deliveryErrors...)
}

// deliverMessage holds the delivery's row lock during the send, so two jobs for one email send each message once.
func (w *Worker) deliverMessage(ctx context.Context, content messageContent, delivery Delivery) error {
	return w.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		lock := clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}
		claim := tx.Clauses(lock).Find(&Delivery{},
			"email_id = ? AND address = ? AND status = ?", delivery.EmailID, delivery.Address, StatusPending)
		if claim.Error != nil || claim.RowsAffected == 0 {
			return claim.Error
		}
		outcome := Delivery{Status: StatusSent}
		if err := w.SMTPServer.send(ctx, content.createMessage(w.From, delivery)); errors.Is(err, errRejected) {
			w.Logger.WarnContext(ctx, "email delivery failed", "email_id", delivery.EmailID, "error", err)
			outcome = Delivery{Status: StatusFailed, FailureReason: new(ReasonRejected)}
		} else if err != nil {
			return err
		}
		return tx.Model(&delivery).Updates(outcome).Error
	})
}

// findResultsURL returns "" if the event has no results on the site.
func (w *Worker) findResultsURL(ctx context.Context, eventID uuid.UUID) (string, error) {
	current, err := w.Publications.FindByEventID(ctx, eventID)
	if err != nil && !errors.Is(err, publication.ErrNotFound) {
		return "", err
	}
	if !current.IsPublished() {
		return "", nil
	}
	return w.PublicBaseURL + current.ResultsPath(), nil
}
