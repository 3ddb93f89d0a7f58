// Package site serves the public pages: code entry, results and the TV display.
package site

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"net/http"
	"strings"
	"time"

	"github.com/labstack/echo/v5"
	"github.com/maypok86/otter/v2"

	"fleetline/server/internal/display"
	"fleetline/server/internal/ratelimit"
)

const viewCacheBytes = 32 << 20

//go:embed templates
var templateFiles embed.FS

// Site holds the handlers of the public pages.
type Site struct {
	snapshots             *display.SnapshotLoader
	hub                   *display.Hub
	assets                *assetSet
	templates             *template.Template
	viewCache             *otter.Cache[viewKey, *resource]
	unknownCodeLimiter    *ratelimit.Limiter
	contentSecurityPolicy string
}

// New parses the embedded templates and assets.
func New(snapshots *display.SnapshotLoader, hub *display.Hub, publicBaseURL string) (*Site, error) {
	assets, err := loadAssets()
	if err != nil {
		return nil, fmt.Errorf("load assets: %w", err)
	}
	templates, err := template.New("").Funcs(template.FuncMap{"asset": assets.getURL}).ParseFS(templateFiles, "templates/*")
	if err != nil {
		return nil, fmt.Errorf("parse templates: %w", err)
	}
	// In older browsers 'self' does not cover the WebSocket scheme.
	socketOrigin := "ws" + strings.TrimPrefix(publicBaseURL, "http")
	return &Site{
		snapshots: snapshots,
		hub:       hub,
		assets:    assets,
		templates: templates,
		viewCache: otter.Must(&otter.Options[viewKey, *resource]{
			MaximumWeight: viewCacheBytes,
			Weigher: func(_ viewKey, view *resource) uint32 {
				return uint32(len(view.body) + len(view.gzipBody)) //nolint:gosec // The body limit bounds both.
			},
		}),
		unknownCodeLimiter: ratelimit.New("unknown codes per client address", 300, time.Second),
		contentSecurityPolicy: "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; img-src 'self'; " +
			"connect-src 'self' " + socketOrigin + "; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
	}, nil
}

// RegisterRoutes adds the public routes to router.
func (s *Site) RegisterRoutes(router *echo.Echo) {
	methods := []string{http.MethodGet, http.MethodHead}
	router.Match(methods, "/", s.serveCodeEntry)
	router.Match(methods, "/tv", s.serveCodeEntry)
	router.Match(methods, "/tv/:code", s.newPageHandler("tv.gohtml"))
	router.Match(methods, "/r/:code", s.newPageHandler("results.gohtml"))
	// The file name is not read, so a link survives a change of name.
	router.Match(methods, "/r/:code/*", s.newPageHandler("results.gohtml"))
	router.Match(methods, "/live/:code", s.serveUpdate)
	router.Match(methods, "/live/:code/socket", s.serveSocket)
	router.Match(methods, "/assets/:version/*", s.assets.serveAsset)
}

// SetSecurityHeaders is a middleware for every response of the server.
func (s *Site) SetSecurityHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		header := c.Response().Header()
		header.Set(echo.HeaderContentSecurityPolicy, s.contentSecurityPolicy)
		header.Set(echo.HeaderXContentTypeOptions, "nosniff")
		header.Set(echo.HeaderReferrerPolicy, "no-referrer")
		header.Set("X-Robots-Tag", "noindex, nofollow")
		return next(c)
	}
}

func (s *Site) renderPage(templateName string, data any) (*resource, error) {
	var page bytes.Buffer
	if err := s.templates.ExecuteTemplate(&page, templateName, data); err != nil {
		return nil, fmt.Errorf("render %s: %w", templateName, err)
	}
	return newResource(echo.MIMETextHTMLCharsetUTF8, page.Bytes())
}
