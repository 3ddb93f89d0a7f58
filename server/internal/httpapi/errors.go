package httpapi

import (
	"errors"
	"net/http"
	"strconv"

	"github.com/labstack/echo/v5"

	"fleetline/server/internal/email"
	"fleetline/server/internal/event"
	"fleetline/server/internal/openapi"
	"fleetline/server/internal/publication"
	"fleetline/server/internal/ratelimit"
	"fleetline/server/internal/scoreboard"
	"fleetline/server/internal/site"
)

var sentinelErrors = []struct {
	sentinel error
	status   int
	code     openapi.ErrorCode
}{
	{publication.ErrInvalidFileName, http.StatusBadRequest, openapi.ErrorCodeInvalidFileName},
	{scoreboard.ErrInvalid, http.StatusBadRequest, openapi.ErrorCodeInvalidScoreboard},
	{email.ErrInvalidRecipient, http.StatusBadRequest, openapi.ErrorCodeInvalidRecipient},
	{errTokenRequired, http.StatusUnauthorized, openapi.ErrorCodeTokenRequired},
	{event.ErrTokenMismatch, http.StatusForbidden, openapi.ErrorCodeTokenMismatch},
	{echo.ErrNotFound, http.StatusNotFound, openapi.ErrorCodeNotFound},
	{email.ErrNotFound, http.StatusNotFound, openapi.ErrorCodeNotFound},
	{publication.ErrNotFound, http.StatusNotFound, openapi.ErrorCodeNotFound},
	{echo.ErrMethodNotAllowed, http.StatusMethodNotAllowed, openapi.ErrorCodeMethodNotAllowed},
	{publication.ErrOtherDevice, http.StatusConflict, openapi.ErrorCodeOtherDevicePublished},
	{email.ErrIdempotencyKeyReused, http.StatusConflict, openapi.ErrorCodeIdempotencyKeyReused},
	{echo.ErrStatusRequestEntityTooLarge, http.StatusRequestEntityTooLarge, openapi.ErrorCodeBodyTooLarge},
	{email.ErrRecipientNotAllowed, http.StatusUnprocessableEntity, openapi.ErrorCodeRecipientNotAllowed},
	{email.ErrNotConfigured, http.StatusUnprocessableEntity, openapi.ErrorCodeEmailNotConfigured},
	{errDatabaseUnavailable, http.StatusServiceUnavailable, openapi.ErrorCodeUnavailable},
}

// newErrorHandler answers API requests with the Error schema and any other request with a page.
func newErrorHandler(publicSite *site.Site) echo.HTTPErrorHandler {
	return func(c *echo.Context, err error) {
		if response, _ := echo.UnwrapResponse(c.Response()); response != nil && response.Committed {
			return
		}
		if exceeded, found := errors.AsType[*ratelimit.ExceededError](err); found {
			c.Response().Header().Set(echo.HeaderRetryAfter, strconv.Itoa(exceeded.RetryAfterSeconds))
		}
		status, body := describeError(err)
		if isAPIRequest(c) {
			err = c.JSON(status, body)
		} else {
			err = publicSite.ServeError(c, status)
		}
		if err != nil {
			c.Logger().Warn("cannot write the error response", "error", err)
		}
	}
}

func describeError(err error) (int, openapi.Error) {
	body := openapi.Error{Message: err.Error()}
	if refused, found := errors.AsType[*email.RecipientError](err); found {
		body.Recipients = &refused.Addresses
	}
	for _, known := range sentinelErrors {
		if errors.Is(err, known.sentinel) {
			body.Code = known.code
			return known.status, body
		}
	}
	if stale, found := errors.AsType[*publication.StaleRevisionError](err); found {
		body.Code, body.LatestRevision = openapi.ErrorCodeStaleRevision, &stale.LatestRevision
		return http.StatusConflict, body
	}
	if exceeded, found := errors.AsType[*ratelimit.ExceededError](err); found {
		return http.StatusTooManyRequests, openapi.Error{Code: openapi.ErrorCodeRateLimited, Message: exceeded.Error()}
	}
	if invalid, found := errors.AsType[*echo.HTTPError](err); found && invalid.Code < http.StatusInternalServerError {
		return http.StatusBadRequest, openapi.Error{Code: openapi.ErrorCodeInvalidRequest, Message: invalid.Message}
	}
	return http.StatusInternalServerError, openapi.Error{Code: openapi.ErrorCodeInternalError, Message: "internal server error"}
}
