package httpapi

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"
	"github.com/oapi-codegen/runtime"
	"github.com/redis/go-redis/v9"

	"fleetline/server/internal/display"
	"fleetline/server/internal/email"
	"fleetline/server/internal/openapi"
	"fleetline/server/internal/publication"
)

const healthCheckTimeout = 2 * time.Second

var errDatabaseUnavailable = errors.New("the database is unreachable")

// Handlers implements openapi.StrictServerInterface.
type Handlers struct {
	Publications  *publication.Service
	Emails        *email.Service
	Relay         *display.Relay
	DatabasePool  *sql.DB
	RedisClient   *redis.Client
	PublicBaseURL string
}

// GetHealth handles GET /healthz.
func (h *Handlers) GetHealth(ctx context.Context, _ openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, healthCheckTimeout)
	defer cancel()
	if h.DatabasePool.PingContext(ctx) != nil {
		return nil, errDatabaseUnavailable
	}
	status := openapi.HealthStatusOk
	if h.RedisClient.Ping(ctx).Err() != nil {
		status = openapi.HealthStatusDegraded
	}
	return openapi.GetHealth200JSONResponse{
		Service: openapi.HealthServiceFleetline, Status: status, EmailEnabled: h.Emails.IsEnabled(),
	}, nil
}

// PutPublication handles PUT /events/{id}/publication.
func (h *Handlers) PutPublication(
	ctx context.Context, request openapi.PutPublicationRequestObject,
) (openapi.PutPublicationResponseObject, error) {
	var form openapi.PublicationUpload
	if err := runtime.BindMultipart(&form, *request.Body); err != nil {
		return nil, echo.NewHTTPError(http.StatusBadRequest, "invalid multipart body: "+err.Error())
	}
	content, err := form.File.Bytes()
	if err != nil {
		return nil, fmt.Errorf("read the file part: %w", err)
	}
	published, err := h.Publications.Publish(ctx, request.ID, publication.Upload{
		Origin:    publication.Origin{DeviceID: getValueOrZero(form.DeviceID), Revision: form.Revision},
		FileName:  form.File.Filename(),
		HTML:      string(content),
		Overwrite: getValueOrZero(form.Overwrite),
	})
	if err != nil {
		return nil, err
	}
	h.Relay.AnnounceChange(published.PublicCode)
	return openapi.PutPublication200JSONResponse{
		PublishedAt: published.ChangedAt.UTC(),
		URL:         h.PublicBaseURL + published.ResultsPath(),
		TvURL:       h.PublicBaseURL + published.TVPath(),
	}, nil
}

// DeletePublication handles DELETE /events/{id}/publication.
func (h *Handlers) DeletePublication(
	ctx context.Context, request openapi.DeletePublicationRequestObject,
) (openapi.DeletePublicationResponseObject, error) {
	origin := publication.Origin{DeviceID: getValueOrZero(request.Params.DeviceID), Revision: request.Params.Revision}
	removed, err := h.Publications.TakeDown(ctx, request.ID, origin)
	if err != nil {
		return nil, err
	}
	h.Relay.AnnounceChange(removed.PublicCode)
	return openapi.DeletePublication204Response{}, nil
}

// SendEmail handles POST /events/{id}/email.
func (h *Handlers) SendEmail(ctx context.Context, request openapi.SendEmailRequestObject) (openapi.SendEmailResponseObject, error) {
	accepted, err := h.Emails.Accept(ctx, email.Request{
		EventID:        request.ID,
		ClientKey:      getClientKey(ctx),
		IdempotencyKey: request.Params.IdempotencyKey,
		Recipients:     request.Body.To,
		Subject:        request.Body.Subject,
		HTML:           request.Body.HTML,
	})
	if err != nil {
		return nil, err
	}
	return openapi.SendEmail202JSONResponse(createEmailReport(accepted)), nil
}

// GetEmail handles GET /events/{id}/email/{emailId}.
func (h *Handlers) GetEmail(ctx context.Context, request openapi.GetEmailRequestObject) (openapi.GetEmailResponseObject, error) {
	found, err := h.Emails.Find(ctx, request.ID, request.EmailID)
	if err != nil {
		return nil, err
	}
	return openapi.GetEmail200JSONResponse(createEmailReport(found)), nil
}

func createEmailReport(stored email.Email) openapi.EmailReport {
	report := openapi.EmailReport{ID: stored.ID, Status: openapi.DeliveryStatus(stored.Status())}
	for _, delivery := range stored.Deliveries {
		report.Recipients = append(report.Recipients, openapi.RecipientReport{
			Address:       delivery.Address,
			Status:        openapi.DeliveryStatus(delivery.Status),
			FailureReason: (*openapi.FailureReason)(delivery.FailureReason),
		})
	}
	return report
}

func getValueOrZero[Value any](pointer *Value) (value Value) {
	if pointer != nil {
		value = *pointer
	}
	return value
}
