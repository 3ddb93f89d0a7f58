package scoreboard

import (
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

var textEscaper = strings.NewReplacer("&", "&amp;", "<", "&lt;", ">", "&gt;")

// markupWriter serializes a sanitized tree. It escapes all text and attribute values.
type markupWriter struct {
	strings.Builder
}

func (w *markupWriter) writeStartTag(tagName string, attributes ...html.Attribute) {
	w.WriteString("<" + tagName)
	for _, attribute := range attributes {
		w.WriteString(" " + attribute.Key + `="` + html.EscapeString(attribute.Val) + `"`)
	}
	w.WriteString(">")
}

// writeElement writes element with the given attributes, and passes its child elements to writeChild.
func (w *markupWriter) writeElement(element *html.Node, attributes []html.Attribute, writeChild func(*html.Node)) {
	w.writeStartTag(element.Data, attributes...)
	if element.DataAtom != atom.Br {
		w.writeChildren(element, writeChild)
		w.WriteString("</" + element.Data + ">")
	}
}

func (w *markupWriter) writeChildren(parent *html.Node, writeChild func(*html.Node)) {
	for child := range parent.ChildNodes() {
		if child.Type == html.ElementNode {
			writeChild(child)
		} else {
			w.WriteString(textEscaper.Replace(child.Data))
		}
	}
}

func (w *markupWriter) writeUnchanged(element *html.Node) {
	w.writeElement(element, element.Attr, w.writeUnchanged)
}

func newAttribute(key, value string) html.Attribute {
	return html.Attribute{Key: key, Val: value}
}
