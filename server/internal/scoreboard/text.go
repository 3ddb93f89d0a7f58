package scoreboard

import (
	"fmt"
	"strings"
	"unicode/utf8"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// A longer cell overflows its column instead of widening every row.
const maxTextColumnWidth = 30

// RenderText returns the scoreboard as plain text with aligned columns.
func (s *Scoreboard) RenderText() string {
	var text strings.Builder
	writeTextBlocks(&text, s.root)
	return strings.TrimSpace(text.String()) + "\n"
}

func writeTextBlocks(text *strings.Builder, parent *html.Node) {
	for node := range parent.ChildNodes() {
		switch {
		case node.Type == html.TextNode:
			if line := collapseWhitespace(node.Data); line != "" {
				text.WriteString(line + "\n")
			}
		case isHeading(node):
			text.WriteString("\n" + collectText(node) + "\n")
		case node.DataAtom == atom.P, node.DataAtom == atom.Li:
			text.WriteString(collectText(node) + "\n")
		case node.DataAtom == atom.Table:
			writeTextTable(text, node)
		default:
			writeTextBlocks(text, node)
		}
	}
}

func writeTextTable(text *strings.Builder, table *html.Node) {
	var rows [][]string
	for child := range table.ChildNodes() {
		if child.DataAtom == atom.Caption {
			text.WriteString(collectText(child) + "\n")
		}
		for row := range child.ChildNodes() {
			if row.DataAtom == atom.Tr {
				rows = append(rows, collectCellTexts(row))
			}
		}
	}
	widthByColumn := map[int]int{}
	for _, row := range rows {
		for columnIndex, cell := range row {
			widthByColumn[columnIndex] = max(widthByColumn[columnIndex], min(utf8.RuneCountInString(cell), maxTextColumnWidth))
		}
	}
	for _, row := range rows {
		var line strings.Builder
		for columnIndex, cell := range row {
			fmt.Fprintf(&line, "%-*s  ", widthByColumn[columnIndex], cell)
		}
		text.WriteString(strings.TrimRight(line.String(), " ") + "\n")
	}
}

func collectCellTexts(row *html.Node) []string {
	var cellTexts []string
	for cell := range row.ChildNodes() {
		if cell.Type == html.ElementNode {
			cellTexts = append(cellTexts, collectText(cell))
		}
	}
	return cellTexts
}
