package site

import (
	"cmp"
	"context"
	"errors"
	"html/template"
	"net/http"
	"strconv"

	"github.com/labstack/echo/v5"
	"github.com/maypok86/otter/v2"

	"fleetline/server/internal/display"
	"fleetline/server/internal/publication"
	"fleetline/server/internal/ratelimit"
)

// viewKey identifies one rendering of one snapshot.
type viewKey struct {
	code     string
	version  int64
	viewName string
}

type resultsPageData struct {
	*display.Snapshot
	Scoreboard template.HTML
}

// newPageHandler serves removed results as the same live page with status 410, so they return without a reload.
func (s *Site) newPageHandler(templateName string) echo.HandlerFunc {
	return func(c *echo.Context) error {
		snapshot, err := s.loadSnapshot(c, c.Param("code"))
		if err != nil {
			return err
		}
		page, err := s.loadView(c, snapshot, templateName, func(context.Context, viewKey) (*resource, error) {
			scoreboard := template.HTML(snapshot.HTML) //nolint:gosec // scoreboard.Parse has sanitized it.
			return s.renderPage(templateName, resultsPageData{Snapshot: snapshot, Scoreboard: scoreboard})
		})
		if err != nil {
			return err
		}
		if !snapshot.IsPublished() {
			return page.serve(c, http.StatusGone, cacheRevalidate)
		}
		return page.serve(c, http.StatusOK, cacheRevalidate)
	}
}

// serveUpdate answers a polling page: 204 if its version is current, and otherwise the update.
func (s *Site) serveUpdate(c *echo.Context) error {
	snapshot, err := s.loadSnapshot(c, c.Param("code"))
	if err != nil {
		return err
	}
	if snapshot.Version() <= getKnownVersion(c) {
		c.Response().Header().Set(echo.HeaderCacheControl, "no-store")
		return c.NoContent(http.StatusNoContent)
	}
	update, err := s.loadView(c, snapshot, "update", func(context.Context, viewKey) (*resource, error) {
		return newResource(echo.MIMEApplicationJSON, snapshot.UpdateJSON)
	})
	if err != nil {
		return err
	}
	return update.serve(c, http.StatusOK, cacheRevalidate)
}

func (s *Site) serveSocket(c *echo.Context) error {
	snapshot, err := s.loadSnapshot(c, c.Param("code"))
	if err != nil {
		return err
	}
	s.hub.Connect(c.Response(), c.Request(), snapshot, getKnownVersion(c))
	return nil
}

// loadSnapshot refuses every code from an address that has tried too many unknown ones, which prevents enumeration.
func (s *Site) loadSnapshot(c *echo.Context, input string) (*display.Snapshot, error) {
	code, isWellFormed := publication.NormalizeCode(input)
	if !isWellFormed {
		return nil, publication.ErrNotFound
	}
	clientKey := ratelimit.GetClientKey(c.RealIP())
	if err := s.unknownCodeLimiter.Check(clientKey); err != nil {
		return nil, err
	}
	snapshot, err := s.snapshots.Load(c.Request().Context(), code)
	if errors.Is(err, publication.ErrNotFound) {
		return nil, cmp.Or(s.unknownCodeLimiter.Take(clientKey, 1), err)
	}
	return snapshot, err
}

func (s *Site) loadView(
	c *echo.Context, snapshot *display.Snapshot, viewName string, render otter.LoaderFunc[viewKey, *resource],
) (*resource, error) {
	return s.viewCache.Get(c.Request().Context(), viewKey{snapshot.PublicCode, snapshot.Version(), viewName}, render)
}

// getKnownVersion returns 0, which precedes every version, if the request has no numeric version.
func getKnownVersion(c *echo.Context) int64 {
	version, _ := strconv.ParseInt(c.QueryParam("version"), 10, 64)
	return version
}
