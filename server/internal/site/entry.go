package site

import (
	"errors"
	"net/http"

	"github.com/labstack/echo/v5"

	"fleetline/server/internal/publication"
)

type entryPageData struct {
	Heading     string
	Explanation string
	TypedCode   string
	CodeError   string
	// IsTemporary replaces the form with an automatic reload, since nobody stands by a TV to retry.
	IsTemporary bool
}

func (s *Site) serveCodeEntry(c *echo.Context) error {
	data := entryPageData{
		Heading:     "Regatta results",
		Explanation: "Enter the six-character code from the race committee.",
		TypedCode:   c.QueryParam("code"),
	}
	if data.TypedCode == "" {
		return s.serveEntryPage(c, http.StatusOK, data)
	}
	snapshot, err := s.loadSnapshot(c, data.TypedCode)
	switch {
	case errors.Is(err, publication.ErrNotFound):
		data.CodeError = "No results have this code. Check it and try again."
		return s.serveEntryPage(c, http.StatusNotFound, data)
	case err != nil:
		return err
	case c.QueryParam("view") == "tv":
		return c.Redirect(http.StatusSeeOther, snapshot.TVPath())
	default:
		return c.Redirect(http.StatusSeeOther, snapshot.ResultsPath())
	}
}

// ServeError answers a failed request for a public page.
func (s *Site) ServeError(c *echo.Context, status int) error {
	if status == http.StatusTooManyRequests || status >= http.StatusInternalServerError {
		return s.serveEntryPage(c, status, entryPageData{
			Heading:     "Back in a moment",
			Explanation: "The results cannot be shown right now. This page tries again by itself.",
			IsTemporary: true,
		})
	}
	return s.serveEntryPage(c, status, entryPageData{
		Heading:     "No results here",
		Explanation: "Check the address, or enter the six-character code from the race committee.",
	})
}

func (s *Site) serveEntryPage(c *echo.Context, status int, data entryPageData) error {
	page, err := s.renderPage("entry.gohtml", data)
	if err != nil {
		return err
	}
	return page.serve(c, status, cacheRevalidate)
}
