package scoreboard

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// maxLabelLength bounds the heading text that is copied into an attribute.
const maxLabelLength = 80

var medalClassByRank = map[string]string{"1": " gold", "2": " silver", "3": " bronze"}

// RenderWebHTML returns the markup of the public pages. Headings get IDs, tables get a scroll container, ranks get a
// badge, and each row's sail ID and name share one cell, which a narrow screen can stack and pin.
func (s *Scoreboard) RenderWebHTML() string {
	writer := webWriter{countByID: map[string]int{}}
	if findElement(s.root, atom.H1) == nil {
		writer.WriteString(`<header class="event"><h1>` + defaultTitle + `</h1></header>`)
	}
	writer.writeChildren(s.root, writer.writeNode)
	return writer.String()
}

type webWriter struct {
	markupWriter
	classHeading string
	lastHeading  string
	countByID    map[string]int
}

func (w *webWriter) writeNode(element *html.Node) {
	switch {
	case isHeading(element):
		w.writeHeading(element)
	case element.DataAtom == atom.Table:
		w.writeTable(element)
	case element.DataAtom == atom.Tr:
		w.writeRow(element)
	case element.DataAtom == atom.Td && hasClass(element, "rank"):
		w.writeStartTag("td", element.Attr...)
		w.writeSpan("badge"+medalClassByRank[collectText(element)], element)
		w.WriteString("</td>")
	default:
		w.writeElement(element, element.Attr, w.writeNode)
	}
}

// writeHeading derives the ID from the heading's text, so that links and scroll positions survive an update.
func (w *webWriter) writeHeading(heading *html.Node) {
	w.lastHeading = fmt.Sprintf("%.*s", maxLabelLength, collectText(heading))
	path := w.classHeading + " " + w.lastHeading
	if heading.DataAtom == atom.H2 {
		w.classHeading, path = w.lastHeading, w.lastHeading
	}
	words := strings.FieldsFunc(strings.ToLower(path), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	id := "results-" + strings.Join(words, "-")
	w.countByID[id]++
	if count := w.countByID[id]; count > 1 {
		id = fmt.Sprintf("%s_%d", id, count)
	}
	w.writeElement(heading, append(slices.Clone(heading.Attr), newAttribute("id", id)), w.writeUnchanged)
}

func (w *webWriter) writeTable(table *html.Node) {
	w.writeStartTag("div", newAttribute("class", "table-scroll"), newAttribute("role", "group"),
		newAttribute("tabindex", "0"), newAttribute("aria-label", cmp.Or(w.lastHeading, defaultTitle)))
	w.lastHeading = ""
	w.writeElement(table, table.Attr, w.writeNode)
	w.WriteString("</div>")
}

func (w *webWriter) writeRow(row *html.Node) {
	sailIDCell, nameCell := findChildWithClass(row, "sail-id"), findChildWithClass(row, "name")
	if sailIDCell == nil || nameCell == nil || sailIDCell == nameCell {
		w.writeElement(row, row.Attr, w.writeNode)
		return
	}
	w.writeElement(row, row.Attr, func(cell *html.Node) {
		if cell == sailIDCell {
			w.writeCompetitorCell(sailIDCell, nameCell)
		} else if cell != nameCell {
			w.writeNode(cell)
		}
	})
}

func (w *webWriter) writeCompetitorCell(sailIDCell, nameCell *html.Node) {
	scope := "row"
	if sailIDCell.DataAtom == atom.Th {
		scope = "col"
	}
	w.writeStartTag("th", newAttribute("class", "competitor"), newAttribute("scope", scope))
	w.writeSpan("sail-id", sailIDCell)
	w.WriteString(" ")
	w.writeSpan("name", nameCell)
	w.WriteString("</th>")
}

func (w *webWriter) writeSpan(className string, content *html.Node) {
	w.writeStartTag("span", newAttribute("class", className))
	w.writeChildren(content, w.writeUnchanged)
	w.WriteString("</span>")
}
