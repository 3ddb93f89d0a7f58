package scoreboard

import (
	"slices"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// Gmail clips a message near 102 KB, so cells inherit from their table and an ordinary score has no attribute.
var emailStyleByTag = map[atom.Atom]string{
	atom.H1:    "margin:0 0 4px;font-size:26px;color:#0A2F5C",
	atom.H2:    "margin:28px 0 4px;font-size:20px;color:#0A2F5C",
	atom.H3:    "margin:18px 0 6px;font-size:16px",
	atom.P:     "margin:4px 0;color:#46566C",
	atom.Table: "border-collapse:collapse;font-size:14px;text-align:center;white-space:nowrap;border-bottom:1px solid #DAE1EB",
}

// The first matching class applies.
var emailAttributesByClass = []struct {
	className string
	attribute html.Attribute
}{
	{"coded", newAttribute("style", "color:#B3261E")},
	{"net", newAttribute("style", "font-weight:700")},
	{"sail-id", newAttribute("align", "left")},
	{"name", newAttribute("align", "left")},
}

// RenderEmailHTML returns markup with inline presentation, since many mail clients ignore style sheets.
func (s *Scoreboard) RenderEmailHTML() string {
	var writer emailWriter
	writer.writeChildren(s.root, writer.writeNode)
	return strings.TrimSpace(writer.String())
}

type emailWriter struct {
	markupWriter
	bodyRowCount int
}

func (w *emailWriter) writeNode(element *html.Node) {
	attributes := slices.DeleteFunc(slices.Clone(element.Attr), func(attribute html.Attribute) bool {
		return attribute.Key == "class"
	})
	if style, found := emailStyleByTag[element.DataAtom]; found {
		attributes = append(attributes, newAttribute("style", style))
	}
	switch element.DataAtom {
	case atom.Table:
		w.bodyRowCount = 0
		attributes = append(attributes, newAttribute("cellpadding", "7"), newAttribute("width", "100%"))
		w.WriteString(`<div style="overflow-x:auto">`)
		defer w.WriteString("</div>")
	case atom.Tr:
		attributes = append(attributes, w.selectRowAttributes(element)...)
	case atom.Td, atom.Th:
		attributes = append(attributes, selectCellAttributes(element)...)
	}
	w.writeElement(element, attributes, w.writeNode)
}

func (w *emailWriter) selectRowAttributes(row *html.Node) []html.Attribute {
	if row.Parent.DataAtom == atom.Thead {
		return []html.Attribute{newAttribute("bgcolor", "#0A2F5C"), newAttribute("style", "color:#FFFFFF")}
	}
	w.bodyRowCount++
	if w.bodyRowCount%2 == 0 {
		return []html.Attribute{newAttribute("bgcolor", "#F2F5FA")}
	}
	return nil
}

func selectCellAttributes(cell *html.Node) []html.Attribute {
	for _, rule := range emailAttributesByClass {
		if hasClass(cell, rule.className) {
			return []html.Attribute{rule.attribute}
		}
	}
	return nil
}
