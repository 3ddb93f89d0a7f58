package scoreboard_test

import (
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fleetline/server/internal/openapi"
	"fleetline/server/internal/scoreboard"
)

func parseScoreboard(t *testing.T, source string) *scoreboard.Scoreboard {
	t.Helper()
	parsed, err := scoreboard.Parse(source)
	require.NoError(t, err)
	return parsed
}

var sanitizerCases = map[string]struct{ source, expected string }{
	"head":            {"<!doctype html><html><head><title>T</title><style>p{}</style></head><body><p>A</p></body></html>", "<p>A</p>"},
	"script":          {"<p>A<script>alert(1)</script></p>", "<p>A</p>"},
	"attributes":      {`<p id="a" style="color:red" onclick="a()">A</p>`, "<p>A</p>"},
	"link":            {`<link rel="stylesheet" href="a.css"><a href="https://other.example">A</a>`, "A"},
	"form":            {`<form action="/"><input name="a"><button>A</button></form>`, "A"},
	"images":          {`<img src="a.png"><svg><image href="a.png"/></svg>A`, "A"},
	"frame":           {`<iframe src="/">B</iframe><meta http-equiv="refresh" content="0">A`, "A"},
	"comment":         {"<!-- B -->A", "A"},
	"known classes":   {`<p class="discarded coded">A</p>`, `<p class="discarded coded">A</p>`},
	"unknown class":   {`<p class="club site-footer">A</p>`, "<p>A</p>"},
	"escaped text":    {"<p>&lt;b&gt;=1+1&lt;/b&gt; &amp;amp;</p>", "<p>&lt;b&gt;=1+1&lt;/b&gt; &amp;amp;</p>"},
	"stray end tags":  {"</div></template></main><p>A</p>", "<p>A</p>"},
	"unclosed table":  {`<table><tr><td colspan="2" rowspan="100">A`, `<table><tbody><tr><td colspan="2">A</td></tr></tbody></table>`},
	"NUL in the text": {"<p>A\x00B</p>", "<p>AB</p>"},
}

func TestParseReducesMarkupToTheContract(t *testing.T) {
	for name, testCase := range sanitizerCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, parseScoreboard(t, testCase.source).HTML())
		})
	}
}

func TestParseKeepsTheDocumentedExample(t *testing.T) {
	spec, err := openapi.GetSpec()
	require.NoError(t, err)
	example := regexp.MustCompile("(?s)```html\n(.*)\n```").FindStringSubmatch(spec.Info.Description)[1]

	assert.Equal(t, regexp.MustCompile("<!--.*?-->").ReplaceAllString(example, ""), parseScoreboard(t, example).HTML())
}

func TestParseRefusesUnusableInput(t *testing.T) {
	for name, source := range map[string]string{
		"no text":           "<table><tr><td> </td></tr></table>",
		"not UTF-8":         "<p>S\xf8ren</p>",
		"deep nesting":      strings.Repeat("<div>", 1000) + "A",
		"too many headings": strings.Repeat("<h3>A</h3>", 5001),
		"too much text":     strings.Repeat("&", 1<<20+1),
		"too many elements": strings.Repeat("<br>", 500_001) + "A",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := scoreboard.Parse(source)
			assert.ErrorIs(t, err, scoreboard.ErrInvalid)
		})
	}
}

func TestTitleIsTheFirstHeading(t *testing.T) {
	assert.Equal(t, "Spring & Cup", parseScoreboard(t, "<h1> Spring\n&amp; Cup</h1><h1>B</h1>").Title())
	assert.Equal(t, "Results", parseScoreboard(t, "<p>A</p>").Title())
}

func TestWebHeadingsHaveDistinctIDsFromTheirText(t *testing.T) {
	html := parseScoreboard(t, "<h2>ILCA 6</h2><h3>Overall</h3><h2>ILCA-6</h2>").RenderWebHTML()

	assert.Equal(t, []string{"results-ilca-6", "results-ilca-6-overall", "results-ilca-6_2"},
		regexp.MustCompile(`results-[^"]+`).FindAllString(html, -1))
}

func TestWebRowHasABadgeAndOneCompetitorCell(t *testing.T) {
	source := `<table><tr><td class="rank">2</td><td class="sail-id">7</td><td class="name">Ola</td><td>4</td></tr></table>`

	assert.Contains(t, parseScoreboard(t, source).RenderWebHTML(), `<tr><td class="rank"><span class="badge silver">2</span></td>`+
		`<th class="competitor" scope="row"><span class="sail-id">7</span> <span class="name">Ola</span></th><td>4</td></tr>`)
}

func TestTextHasAlignedColumns(t *testing.T) {
	source := `<h2>ILCA 6</h2><p>1 race</p><table><tr><th>Name</th><th>R1</th><th>Net</th></tr>` +
		`<tr><td>Søren Holm</td><td>3 <span class="code">OCS</span></td><td>3</td></tr></table>`

	assert.Equal(t, "ILCA 6\n1 race\nName        R1     Net\nSøren Holm  3 OCS  3\n", parseScoreboard(t, source).RenderText())
}

func TestEmailOf300RowsAnd10RacesStaysBelowGmailsClipSize(t *testing.T) {
	row := `<tr><td class="rank">100</td><td class="sail-id">NED 214100</td><td class="name">Femke de Wit</td>` +
		strings.Repeat("<td>45</td>", 8) + `<td class="discarded">(88)</td>` +
		`<td class="discarded coded">(101) <span class="code">OCS</span></td><td class="total">549</td><td class="net">360</td></tr>`

	html := parseScoreboard(t, "<table>"+strings.Repeat(row, 300)+"</table>").RenderEmailHTML()

	assert.Less(t, len(html), 100_000)
}

func FuzzRenderedMarkupHasOnlyAllowedTags(f *testing.F) {
	allowedTag := regexp.MustCompile(`</?(header|section|div|h[1-6]|p|br|span|ul|ol|li|table|caption|thead|tbody|tfoot|tr|th|td)` +
		`( (class|colspan|rowspan|id|role|tabindex|aria-label|scope)="[^"<>]*")*>`)
	for _, testCase := range sanitizerCases {
		f.Add(testCase.source)
	}
	f.Fuzz(func(t *testing.T, source string) {
		uploaded, err := scoreboard.Parse(source)
		if err != nil {
			t.Skip()
		}
		stored := parseScoreboard(t, uploaded.HTML())
		assert.NotContains(t, allowedTag.ReplaceAllString(stored.RenderWebHTML(), ""), "<")
	})
}
