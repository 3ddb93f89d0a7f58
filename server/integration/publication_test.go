package integration

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestUploadAppearsAtTheReturnedURLs(t *testing.T) {
	server := startServer(t)

	receipt := server.newEvent().publish(upload{html: "<h1>Spring Cup</h1><p>Søren Holm</p>"}).requireReceipt()

	assert.Regexp(t, `^https://results\.club\.example/r/[2-9A-Z]{6}/results\.html$`, receipt.URL)
	assert.Contains(t, server.getPage(receipt.URL).body, "<p>Søren Holm</p>")
	assert.Contains(t, server.getPage(receipt.TvURL).body, "<p>Søren Holm</p>")
}

func TestFileNameIsEscapedInTheURL(t *testing.T) {
	server := startServer(t)

	receipt := server.newEvent().publish(upload{fileName: `Vår \"cup\" 100%?#.HTM`}).requireReceipt()

	assert.Regexp(t, `/V%C3%A5r%20%22cup%22%20100%25%3F%23\.HTM$`, receipt.URL)
	assert.Equal(t, http.StatusOK, server.getPage(receipt.URL).status)
}

func TestFileNameLengthCountsCharacters(t *testing.T) {
	event := startServer(t).newEvent()

	event.publish(upload{fileName: strings.Repeat("å", 75) + ".html"}).requireReceipt()
	event.publish(upload{fileName: strings.Repeat("å", 76) + ".html"}).requireError(400, "invalid_file_name")
}

func TestInvalidFileNamesAreRefused(t *testing.T) {
	event := startServer(t).newEvent()

	for _, fileName := range []string{"results.pdf", "results", "..", `a\\b.html`, "a\tb.html", "a\xffb.html"} {
		event.publish(upload{fileName: fileName}).requireError(400, "invalid_file_name")
	}
}

func TestFileNameNeverBecomesADiskPath(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()

	event.publish(upload{fileName: "../../outside.html"}).requireReceipt()

	require.Len(t, server.listResultFiles(), 1)
	assert.Regexp(t, event.id+`/[0-9a-f]{64}\.html$`, server.listResultFiles()[0])
}

func TestOldLinkShowsNewResultsAfterTheFileNameChanges(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()
	first := event.publish(upload{fileName: "old.html"}).requireReceipt()

	event.publish(upload{fileName: "new.html", html: "<p>Race 2</p>"}).requireReceipt()

	assert.Contains(t, server.getPage(first.URL).body, "Race 2")
}

func TestReplacedFileIsRemoved(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()

	event.publish(upload{html: "<p>Race 1</p>"}).requireReceipt()
	event.publish(upload{html: "<p>Race 2</p>"}).requireReceipt()

	assert.Len(t, server.listResultFiles(), 1)
}

func TestInvalidScoreboardLeavesTheResultsUnchanged(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()
	receipt := event.publish(upload{html: "<p>Race 1</p>"}).requireReceipt()

	event.publish(upload{html: "<script>alert(1)</script>"}).requireError(400, "invalid_scoreboard")

	assert.Contains(t, server.getPage(receipt.URL).body, "Race 1")
}

func TestMalformedUploadsAreRefused(t *testing.T) {
	event := startServer(t).newEvent()

	event.publish(upload{revision: -1}).requireError(400, "invalid_request")
	event.publish(upload{deviceID: "a\x00b"}).requireError(400, "invalid_request")
	for contentType, body := range map[string]string{
		"application/json":                        "{}",
		"multipart/form-data":                     "no boundary",
		"multipart/form-data; boundary=empty":     "--empty--\r\n",
		"multipart/form-data; boundary=truncated": "--truncated\r\nContent-Disposition: form-data; name=file; filename=a.html\r\n\r\n<p>Ra",
	} {
		event.sendRequest(http.MethodPut, "publication", contentType, strings.NewReader(body)).requireError(400, "invalid_request")
	}
}

func TestTakeDownRemovesThePagesAndFiles(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()
	receipt := event.publish(upload{html: "<h1>Spring Cup</h1>"}).requireReceipt()
	require.Equal(t, http.StatusOK, server.getPage(receipt.URL).status)

	require.Equal(t, http.StatusNoContent, event.takeDown("").status)

	assert.Empty(t, server.listResultFiles())
	for _, page := range []response{server.getPage(receipt.URL), server.getPage(receipt.TvURL)} {
		assert.Equal(t, http.StatusGone, page.status)
		assert.NotContains(t, page.body, "Spring Cup")
	}
}

func TestTakeDownSucceedsForAnEventThatWasNeverPublished(t *testing.T) {
	assert.Equal(t, http.StatusNoContent, startServer(t).newEvent().takeDown("").status)
}

func TestPublishingAfterATakeDownKeepsTheURL(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()
	first := event.publish(upload{deviceID: "a", revision: 1}).requireReceipt()
	event.takeDown("deviceId=a&revision=2")

	second := event.publish(upload{deviceID: "a", revision: 3}).requireReceipt()

	assert.Equal(t, first.URL, second.URL)
	assert.Equal(t, http.StatusOK, server.getPage(first.URL).status)
}
