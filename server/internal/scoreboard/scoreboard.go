// Package scoreboard reduces uploaded HTML to the markup contract in openapi.yaml, and renders it for the web and email.
package scoreboard

import (
	"errors"
	"fmt"
	"regexp"
	"strings"
	"unicode/utf8"

	"github.com/microcosm-cc/bluemonday"
	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// ErrInvalid wraps every reason for which Parse refuses its input.
var ErrInvalid = errors.New("invalid scoreboard")

const (
	defaultTitle = "Results"
	classPattern = `(event|club|status|as-of|boat-class|summary|rules|notice|standings|series|rank|sail-id|name|race|` +
		`total|net|discarded|coded|code|note|tie-note|running-race|finishers|race-times|races|code-key)`
)

var policy = newPolicy()

func newPolicy() *bluemonday.Policy {
	allowlist := bluemonday.NewPolicy()
	allowlist.AllowNoAttrs().OnElements(
		"header", "section", "div", "h1", "h2", "h3", "h4", "h5", "h6", "p", "br", "span", "ul", "ol", "li",
		"table", "caption", "thead", "tbody", "tfoot", "tr", "th", "td",
	)
	allowlist.AllowAttrs("class").Matching(regexp.MustCompile(`^` + classPattern + `( ` + classPattern + `)*$`)).Globally()
	allowlist.AllowAttrs("colspan", "rowspan").Matching(regexp.MustCompile(`^[1-9][0-9]?$`)).OnElements("th", "td")
	return allowlist
}

// Scoreboard is sanitized markup in which every element is closed, so it cannot break out of a template.
type Scoreboard struct {
	root *html.Node
}

// Parse sanitizes an HTML document or fragment.
func Parse(source string) (*Scoreboard, error) {
	if !utf8.ValidString(source) {
		return nil, fmt.Errorf("%w: the HTML is not UTF-8", ErrInvalid)
	}
	document, err := html.Parse(strings.NewReader("<!doctype html><body>" + policy.Sanitize(source)))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrInvalid, err)
	}
	root := findElement(document, atom.Body)
	if !hasText(root) {
		return nil, fmt.Errorf("%w: the HTML has no text", ErrInvalid)
	}
	if err := checkLimits(root); err != nil {
		return nil, err
	}
	return &Scoreboard{root: root}, nil
}

// Title returns the text of the first h1 element, or a general title if there is none.
func (s *Scoreboard) Title() string {
	if heading := findElement(s.root, atom.H1); heading != nil && hasText(heading) {
		return collectText(heading)
	}
	return defaultTitle
}

// HTML returns the sanitized markup, which is the form in which a scoreboard is stored.
func (s *Scoreboard) HTML() string {
	var writer markupWriter
	writer.writeChildren(s.root, writer.writeUnchanged)
	return strings.TrimSpace(writer.String())
}
