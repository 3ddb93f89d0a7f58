package scoreboard

import (
	"fmt"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// Escaping and rendering can multiply a body's size. These limits keep every accepted scoreboard small enough to cache.
const (
	maxElementCount         = 500_000
	maxHeadingAndTableCount = 5000
	maxTextBytes            = 5 << 20
)

func checkLimits(root *html.Node) error {
	var elementCount, headingAndTableCount, textBytes int
	for node := range root.Descendants() {
		if node.Type == html.TextNode {
			textBytes += len(textEscaper.Replace(node.Data))
			continue
		}
		elementCount++
		if isHeading(node) || node.DataAtom == atom.Table {
			headingAndTableCount++
		}
	}
	switch {
	case elementCount > maxElementCount:
		return fmt.Errorf("%w: %d elements exceed %d", ErrInvalid, elementCount, maxElementCount)
	case headingAndTableCount > maxHeadingAndTableCount:
		return fmt.Errorf("%w: %d headings and tables exceed %d", ErrInvalid, headingAndTableCount, maxHeadingAndTableCount)
	case textBytes > maxTextBytes:
		return fmt.Errorf("%w: %d bytes of escaped text exceed %d", ErrInvalid, textBytes, maxTextBytes)
	}
	return nil
}
