package integration

import (
	"net/http"
	"regexp"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestPublicResponsesOmitTheEventIDAndUploadedScript(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()
	receipt := event.publish(upload{html: `<h1 onclick="uploaded()">Spring Cup</h1><script>uploaded()</script>`}).requireReceipt()

	for _, target := range []string{receipt.URL, receipt.TvURL, "/live/" + getCode(receipt)} {
		body := server.getPage(target).body
		assert.Contains(t, body, "Spring Cup")
		assert.NotRegexp(t, "uploaded|"+event.id, body)
	}
}

func TestPagesHaveAStrictPolicyAndAreNotIndexed(t *testing.T) {
	server := startServer(t)

	header := server.getPage(server.newEvent().publish(upload{}).requireReceipt().URL).header

	assert.Equal(t, "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; img-src 'self'; "+
		"connect-src 'self' wss://results.club.example; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
		header.Get("Content-Security-Policy"))
	assert.Equal(t, "noindex, nofollow", header.Get("X-Robots-Tag"))
}

func TestCodeEntryIgnoresCaseAndSpaces(t *testing.T) {
	server := startServer(t)
	receipt := server.newEvent().publish(upload{}).requireReceipt()
	code := strings.ToLower(getCode(receipt))

	redirect := server.getPage("/?code=" + code[:3] + "+" + code[3:])

	assert.Equal(t, receipt.URL, publicBaseURL+redirect.header.Get("Location"))
}

func TestTVAddressMayBeTypedInLowercaseWithATrailingSlash(t *testing.T) {
	server := startServer(t)
	receipt := server.newEvent().publish(upload{}).requireReceipt()

	assert.Equal(t, http.StatusOK, server.getPage(strings.ToLower(receipt.TvURL)+"/").status)
}

func TestUnknownAddressesGetAPage(t *testing.T) {
	server := startServer(t)

	for _, target := range []string{"/r/222222/results.html", "/tv/222222", "/tv/%00", "/unknown", "/assets/1/unknown.js"} {
		page := server.getPage(target)
		assert.Equal(t, http.StatusNotFound, page.status, target)
		assert.Contains(t, page.body, "<h1>No results here</h1>", target)
	}
}

func TestPageIsRevalidatedByEntityTag(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()
	receipt := event.publish(upload{}).requireReceipt()
	header := http.Header{"If-None-Match": {server.getPage(receipt.URL).header.Get("ETag")}}
	require.Equal(t, http.StatusNotModified, server.sendRequest(http.MethodGet, receipt.URL, header, nil).status)

	event.publish(upload{html: "<p>Race 2</p>"}).requireReceipt()

	assert.Equal(t, http.StatusOK, server.sendRequest(http.MethodGet, receipt.URL, header, nil).status)
}

func TestTVStylesUseNothingNewerThanChromium53(t *testing.T) {
	server := startServer(t)
	page := server.getPage(server.newEvent().publish(upload{}).requireReceipt().TvURL)
	styleSheetPaths := regexp.MustCompile(`/assets/[^"]+\.css`).FindAllString(page.body+server.getPage("/").body, -1)

	require.NotEmpty(t, styleSheetPaths)
	for _, styleSheetPath := range styleSheetPaths {
		styleSheet := server.getPage(styleSheetPath)
		assert.Equal(t, http.StatusOK, styleSheet.status)
		assert.NotRegexp(t, `(?m)^ +((row-|column-)?gap:|inset:|display: grid|.*\b(min|max|clamp)\()|:(is|where|has)\(`, styleSheet.body)
	}
}

func TestAThousandSimultaneousPageLoadsSucceed(t *testing.T) {
	server := startServer(t)
	receipt := server.newEvent().publish(upload{}).requireReceipt()

	var successCount atomic.Int32
	var requests sync.WaitGroup
	for range 1000 {
		requests.Go(func() {
			if server.getPage(receipt.URL).status == http.StatusOK {
				successCount.Add(1)
			}
		})
	}
	requests.Wait()

	assert.Equal(t, int32(1000), successCount.Load())
}
