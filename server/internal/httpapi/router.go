// Package httpapi is the Echo router: the API in openapi.yaml, its guards, and the routes of the public site.
package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"strings"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"fleetline/server/internal/event"
	"fleetline/server/internal/openapi"
	"fleetline/server/internal/site"
)

const preflightMaxAgeSeconds = 7200

// RouterOptions holds what NewRouter connects.
type RouterOptions struct {
	Handlers       *Handlers
	Authorizer     *event.Authorizer
	Site           *site.Site
	TrustedProxies []*net.IPNet
	Logger         *slog.Logger
}

// NewRouter returns the server's HTTP handler.
func NewRouter(options RouterOptions) (*echo.Echo, error) {
	router := echo.New()
	router.Logger = options.Logger
	router.IPExtractor = newIPExtractor(options.TrustedProxies)
	router.HTTPErrorHandler = newErrorHandler(options.Site)
	router.Pre(middleware.RemoveTrailingSlash())
	router.Use(
		logRequests(options.Logger),
		middleware.Recover(),
		options.Site.SetSecurityHeaders,
		middleware.CORSWithConfig(middleware.CORSConfig{
			Skipper:       func(c *echo.Context) bool { return !isAPIRequest(c) },
			AllowOrigins:  []string{"*"},
			ExposeHeaders: []string{echo.HeaderRetryAfter},
			MaxAge:        preflightMaxAgeSeconds,
		}),
	)

	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load the embedded OpenAPI document: %w", err)
	}
	guards := newEventGuards(spec, options.Authorizer)
	guardsByOperationID := map[string][]echo.MiddlewareFunc{
		"putPublication": guards, "deletePublication": guards, "sendEmail": guards, "getEmail": guards,
	}
	openapi.RegisterHandlersWithOptions(router, openapi.NewStrictHandler(options.Handlers, nil),
		openapi.RegisterHandlersOptions{OperationMiddlewares: guardsByOperationID})
	options.Site.RegisterRoutes(router)
	return router, nil
}

func isAPIRequest(c *echo.Context) bool {
	path := c.Request().URL.Path
	return path == "/healthz" || strings.HasPrefix(path, "/events/")
}

// newIPExtractor reads X-Forwarded-For only from loopback and trustedProxies.
func newIPExtractor(trustedProxies []*net.IPNet) echo.IPExtractor {
	trustOptions := []echo.TrustOption{echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, ipRange := range trustedProxies {
		trustOptions = append(trustOptions, echo.TrustIPRange(ipRange))
	}
	return echo.ExtractIPFromXFFHeader(trustOptions...)
}

// logRequests logs changes and failures by route pattern. It logs no header, query, body or public code.
func logRequests(logger *slog.Logger) echo.MiddlewareFunc {
	return middleware.RequestLoggerWithConfig(middleware.RequestLoggerConfig{
		HandleError: true, LogMethod: true, LogRoutePath: true, LogStatus: true, LogLatency: true,
		LogValuesFunc: func(c *echo.Context, values middleware.RequestLoggerValues) error {
			ctx := c.Request().Context()
			attributes := []any{
				"method", values.Method, "route", values.RoutePath, "status", values.Status, "duration", values.Latency,
			}
			switch {
			case errors.Is(values.Error, context.Canceled):
				// The client disconnected, which is no failure of the server.
			case values.Status >= http.StatusInternalServerError:
				logger.ErrorContext(ctx, "request failed", append(attributes, "error", values.Error)...)
			case values.Status >= http.StatusBadRequest || values.Method != http.MethodGet:
				logger.InfoContext(ctx, "request", attributes...)
			}
			return nil
		},
	})
}
