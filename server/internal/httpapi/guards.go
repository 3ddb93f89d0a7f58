package httpapi

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"
	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"
	validator "github.com/oapi-codegen/echo-v5-middleware"
	"golang.org/x/sync/semaphore"

	"fleetline/server/internal/event"
	"fleetline/server/internal/ratelimit"
)

const (
	maxBodyBytes   = 5 << 20
	minTokenLength = 16
	maxTokenLength = 256
)

var errTokenRequired = fmt.Errorf("the Authorization header needs a Bearer token of %d to %d characters", minTokenLength, maxTokenLength)

type clientKeyContextKey struct{}

// newEventGuards returns the checks that precede every /events/{id} handler, in order.
func newEventGuards(spec *openapi3.T, authorizer *event.Authorizer) []echo.MiddlewareFunc {
	return []echo.MiddlewareFunc{
		limitClientRate(ratelimit.New("requests per client address", 600, time.Second/10)),
		middleware.BodyLimit(maxBodyBytes),
		bufferBody(semaphore.NewWeighted(2 * maxBodyBytes)),
		authorizeEvent(authorizer, ratelimit.New("requests per event", 120, time.Second/2)),
		validator.OapiRequestValidatorWithOptions(spec, &validator.Options{
			Options: openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc},
		}),
	}
}

func newGuard(check echo.HandlerFunc) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			if err := check(c); err != nil {
				return err
			}
			return next(c)
		}
	}
}

func limitClientRate(limiter *ratelimit.Limiter) echo.MiddlewareFunc {
	return newGuard(func(c *echo.Context) error {
		clientKey := ratelimit.GetClientKey(c.RealIP())
		c.SetRequest(c.Request().WithContext(context.WithValue(c.Request().Context(), clientKeyContextKey{}, clientKey)))
		return limiter.Take(clientKey, 1)
	})
}

func getClientKey(ctx context.Context) string {
	clientKey, _ := ctx.Value(clientKeyContextKey{}).(string)
	return clientKey
}

// bufferBody reads the body ahead of the validator, which would report an oversized chunked body as 400.
// A parsed body takes many times its size in memory, so the request then waits for its share of processingBytes.
func bufferBody(processingBytes *semaphore.Weighted) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			body, err := io.ReadAll(c.Request().Body)
			if errors.Is(err, echo.ErrStatusRequestEntityTooLarge) {
				return err
			}
			if err != nil {
				return echo.NewHTTPError(http.StatusBadRequest, "the request body is incomplete")
			}
			c.Request().Body = io.NopCloser(bytes.NewReader(body))
			if err := processingBytes.Acquire(c.Request().Context(), int64(len(body))); err != nil {
				return err
			}
			defer processingBytes.Release(int64(len(body)))
			return next(c)
		}
	}
}

// authorizeEvent applies the event's limit after the token check, so only the token's holder can exhaust it.
func authorizeEvent(authorizer *event.Authorizer, limiter *ratelimit.Limiter) echo.MiddlewareFunc {
	return newGuard(func(c *echo.Context) error {
		scheme, token, _ := strings.Cut(c.Request().Header.Get(echo.HeaderAuthorization), " ")
		if !strings.EqualFold(scheme, "Bearer") || len(token) < minTokenLength || len(token) > maxTokenLength {
			c.Response().Header().Set(echo.HeaderWWWAuthenticate, "Bearer")
			return errTokenRequired
		}
		eventID, err := uuid.Parse(c.Param("id"))
		if err != nil {
			return echo.NewHTTPError(http.StatusBadRequest, "parameter id is not a UUID")
		}
		if err := authorizer.Authorize(c.Request().Context(), eventID, token); err != nil {
			return err
		}
		return limiter.Take(eventID.String(), 1)
	})
}
