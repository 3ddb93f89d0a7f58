package email

import (
	"bytes"
	"context"
	"crypto/sha256"
	"errors"
	"log/slog"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fleetline/server/internal/event"
	"fleetline/server/internal/ratelimit"
	"fleetline/server/internal/scoreboard"
)

const (
	recipientsPerEventHour  = 500
	recipientsPerClientHour = 1000
)

// The errors of Service, besides RecipientError.
var (
	ErrNotConfigured        = errors.New("this server is not configured to send email")
	ErrIdempotencyKeyReused = errors.New("the Idempotency-Key was used with another body")
	ErrNotFound             = errors.New("the event has no email with this ID")
)

// Request asks for one scoreboard to be sent to some recipients.
type Request struct {
	EventID        uuid.UUID
	ClientKey      string
	IdempotencyKey *string
	Recipients     []string
	Subject        string
	HTML           string
}

// Service accepts email requests and reports their state.
type Service struct {
	db            *gorm.DB
	queue         *Queue
	allowlist     Allowlist
	logger        *slog.Logger
	eventLimiter  *ratelimit.Limiter
	clientLimiter *ratelimit.Limiter
}

// NewService returns a Service. With an empty allowlist it refuses every request with ErrNotConfigured.
func NewService(db *gorm.DB, queue *Queue, allowlist Allowlist, logger *slog.Logger) *Service {
	return &Service{
		db:            db,
		queue:         queue,
		allowlist:     allowlist,
		logger:        logger,
		eventLimiter:  ratelimit.New("recipients per event", recipientsPerEventHour, time.Hour/recipientsPerEventHour),
		clientLimiter: ratelimit.New("recipients per client address", recipientsPerClientHour, time.Hour/recipientsPerClientHour),
	}
}

// IsEnabled reports whether the server sends email.
func (s *Service) IsEnabled() bool {
	return len(s.allowlist.entries) > 0
}

// Accept commits the request to PostgreSQL and schedules its delivery. A repeat returns the stored email.
func (s *Service) Accept(ctx context.Context, request Request) (Email, error) {
	var accepted Email
	err := event.RunLocked(ctx, s.db, request.EventID, func(tx *gorm.DB) (err error) {
		// A nil key is SQL's NULL, which equals no stored key.
		accepted, err = findEmail(tx.Where("event_id = ? AND idempotency_key = ?", request.EventID, request.IdempotencyKey))
		if errors.Is(err, ErrNotFound) {
			accepted, err = s.createEmail(tx, request)
		} else if err == nil && !bytes.Equal(accepted.RequestHash, hashRequest(request)) {
			err = ErrIdempotencyKeyReused
		}
		return err
	})
	if err != nil {
		return Email{}, err
	}
	if err := s.queue.enqueue(ctx, accepted.ID); err != nil {
		s.logger.WarnContext(ctx, "cannot enqueue email; the next sweep will", "email_id", accepted.ID, "error", err)
	}
	return accepted, nil
}

// Find returns the event's email with its deliveries but without its scoreboard, or ErrNotFound.
func (s *Service) Find(ctx context.Context, eventID, emailID uuid.UUID) (Email, error) {
	return findEmail(s.db.WithContext(ctx).Where("event_id = ? AND id = ?", eventID, emailID))
}

func (s *Service) createEmail(tx *gorm.DB, request Request) (Email, error) {
	if !s.IsEnabled() {
		return Email{}, ErrNotConfigured
	}
	if err := s.allowlist.validateRecipients(request.Recipients); err != nil {
		return Email{}, err
	}
	parsed, err := scoreboard.Parse(request.HTML)
	if err != nil {
		return Email{}, err
	}
	deliveries := createDeliveries(request.Recipients)
	if err := s.eventLimiter.Take(request.EventID.String(), len(deliveries)); err != nil {
		return Email{}, err
	}
	if err := s.clientLimiter.Take(request.ClientKey, len(deliveries)); err != nil {
		return Email{}, err
	}
	created := Email{
		ID:             uuid.New(),
		EventID:        request.EventID,
		IdempotencyKey: request.IdempotencyKey,
		RequestHash:    hashRequest(request),
		Subject:        request.Subject,
		ScoreboardHTML: parsed.HTML(),
		Deliveries:     deliveries,
	}
	err = tx.Create(&created).Error
	return created, err
}

// hashRequest is unambiguous because openapi.yaml allows no space in an address and no line break in a subject.
func hashRequest(request Request) []byte {
	hash := sha256.Sum256([]byte(strings.Join(request.Recipients, " ") + "\n" + request.Subject + "\n" + request.HTML))
	return hash[:]
}

func findEmail(query *gorm.DB) (Email, error) {
	var found Email
	sortDeliveries := func(deliveries *gorm.DB) *gorm.DB { return deliveries.Order("sort_order") }
	err := query.Omit("scoreboard_html").Preload("Deliveries", sortDeliveries).Take(&found).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Email{}, ErrNotFound
	}
	return found, err
}
