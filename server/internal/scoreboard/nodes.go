package scoreboard

import (
	"slices"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

var headingTags = []atom.Atom{atom.H1, atom.H2, atom.H3, atom.H4, atom.H5, atom.H6}

func isHeading(node *html.Node) bool {
	return slices.Contains(headingTags, node.DataAtom)
}

func findElement(root *html.Node, tag atom.Atom) *html.Node {
	for node := range root.Descendants() {
		if node.DataAtom == tag {
			return node
		}
	}
	return nil
}

func findChildWithClass(parent *html.Node, className string) *html.Node {
	for child := range parent.ChildNodes() {
		if hasClass(child, className) {
			return child
		}
	}
	return nil
}

func hasClass(node *html.Node, className string) bool {
	return slices.ContainsFunc(node.Attr, func(attribute html.Attribute) bool {
		return attribute.Key == "class" && slices.Contains(strings.Fields(attribute.Val), className)
	})
}

func hasText(root *html.Node) bool {
	for node := range root.Descendants() {
		if node.Type == html.TextNode && strings.TrimSpace(node.Data) != "" {
			return true
		}
	}
	return false
}

// collectText returns the text below root on one line.
func collectText(root *html.Node) string {
	var text strings.Builder
	for node := range root.Descendants() {
		if node.Type == html.TextNode {
			text.WriteString(node.Data)
		} else if node.DataAtom != atom.Span {
			text.WriteByte(' ')
		}
	}
	return collapseWhitespace(text.String())
}

func collapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
