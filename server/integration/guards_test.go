package integration

import (
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// repeatUntilLimited returns the first 429 response and the number of requests before it.
func repeatUntilLimited(t *testing.T, sendRequest func() response) (response, int) {
	t.Helper()
	for allowedCount := range 2000 {
		if received := sendRequest(); received.status == http.StatusTooManyRequests {
			return received, allowedCount
		}
	}
	require.FailNow(t, "none of 2000 requests was limited")
	return response{}, 0
}

func TestAnotherTokenIsRefusedOnEveryRoute(t *testing.T) {
	event := startServer(t).newEvent()
	accepted := event.sendEmailTo("office@club.example").requireAccepted()

	event.header.Set("Authorization", "Bearer another-token-of-valid-length")

	event.publish(upload{}).requireError(403, "token_mismatch")
	event.takeDown("").requireError(403, "token_mismatch")
	event.sendEmailTo("office@club.example").requireError(403, "token_mismatch")
	event.getEmail(accepted.ID).requireError(403, "token_mismatch")
}

func TestMissingOrMalformedTokenIsRefused(t *testing.T) {
	event := startServer(t).newEvent()

	for _, authorization := range []string{"", "Bearer short", "Basic 0123456789abcdef", "Bearer " + strings.Repeat("a", 257)} {
		event.header.Set("Authorization", authorization)
		event.publish(upload{}).requireError(401, "token_required")
	}
}

func TestOneOfSeveralSimultaneousFirstTokensWins(t *testing.T) {
	server := startServer(t)
	eventID := uuid.NewString()

	statuses := make([]int, 4)
	var requests sync.WaitGroup
	for index := range statuses {
		event := server.newEvent()
		event.id = eventID
		requests.Go(func() { statuses[index] = event.publish(upload{}).status })
	}
	requests.Wait()

	assert.ElementsMatch(t, []int{200, 403, 403, 403}, statuses)
}

func TestEventIDMustBeAUUID(t *testing.T) {
	event := startServer(t).newEvent()
	event.id = "spring-cup"

	event.publish(upload{}).requireError(400, "invalid_request")
}

func TestBodyOverFiveMegabytesIsRefused(t *testing.T) {
	event := startServer(t).newEvent()

	event.publish(upload{html: strings.Repeat("a", 5<<20-1000)}).requireReceipt()
	event.publish(upload{html: strings.Repeat("a", 5<<20)}).requireError(413, "body_too_large")
}

func TestChunkedBodyOverFiveMegabytesIsRefused(t *testing.T) {
	event := startServer(t).newEvent()
	bodyOfUnknownLength := io.MultiReader(strings.NewReader(strings.Repeat(" ", 5<<20+1)))

	event.sendRequest(http.MethodPost, "email", "application/json", bodyOfUnknownLength).requireError(413, "body_too_large")
}

func TestRequestsAreLimitedPerEvent(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()

	limited, allowedCount := repeatUntilLimited(t, func() response { return event.getEmail(uuid.New()) })

	limited.requireError(429, "rate_limited")
	assert.Equal(t, "1", limited.header.Get("Retry-After"))
	assert.GreaterOrEqual(t, allowedCount, 120)
	server.newEvent().publish(upload{}).requireReceipt()
}

func TestRequestsAreLimitedPerClientAddress(t *testing.T) {
	server := startServer(t)
	anonymous := server.newEvent()
	anonymous.header = http.Header{"X-Forwarded-For": {"203.0.113.7"}}

	limited, allowedCount := repeatUntilLimited(t, func() response { return anonymous.takeDown("") })

	limited.requireError(429, "rate_limited")
	assert.GreaterOrEqual(t, allowedCount, 600)
	server.newEvent().publish(upload{}).requireReceipt()
}

func TestRecipientsAreLimitedPerEvent(t *testing.T) {
	event := startServer(t).newEvent()

	_, allowedCount := repeatUntilLimited(t, func() response { return event.sendEmailTo(createRecipients(20)...) })

	assert.Equal(t, 25, allowedCount)
}

func TestRecipientsAreLimitedPerClientAddress(t *testing.T) {
	server := startServer(t)

	_, allowedCount := repeatUntilLimited(t, func() response { return server.newEvent().sendEmailTo(createRecipients(20)...) })

	assert.Equal(t, 50, allowedCount)
}

func TestUnknownCodesAreLimitedPerClientAddress(t *testing.T) {
	server := startServer(t)

	limited, allowedCount := repeatUntilLimited(t, func() response { return server.getPage("/tv/222222") })

	assert.GreaterOrEqual(t, allowedCount, 300)
	assert.Contains(t, limited.body, "Back in a moment")
}

func TestUnknownAPIRoutesUseTheErrorSchema(t *testing.T) {
	event := startServer(t).newEvent()

	event.sendRequest(http.MethodGet, "unknown", "", nil).requireError(404, "not_found")
	event.sendRequest(http.MethodPost, "publication", "", nil).requireError(405, "method_not_allowed")
}

func TestAPIAllowsCrossOriginRequests(t *testing.T) {
	event := startServer(t).newEvent()
	event.header = http.Header{
		"Origin":                         {"https://app.example"},
		"Access-Control-Request-Method":  {"PUT"},
		"Access-Control-Request-Headers": {"authorization"},
	}

	preflight := event.sendRequest(http.MethodOptions, "publication", "", nil)

	assert.Equal(t, http.StatusNoContent, preflight.status)
	assert.Contains(t, preflight.header.Get("Access-Control-Allow-Methods"), "PUT")
	assert.Equal(t, "authorization", preflight.header.Get("Access-Control-Allow-Headers"))
	assert.Equal(t, "*", event.takeDown("").header.Get("Access-Control-Allow-Origin"))
}

func TestFailedQueryLogsNoTokenRecipientOrScoreboard(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()
	event.header.Set("Authorization", "Bearer confidential-event-token")
	request := createEmailRequest("confidential@club.example")
	request.HTML = "<p>confidential scoreboard</p>"

	for _, table := range []string{"deliveries", "emails"} {
		server.executeSQL("ALTER TABLE " + table + " ADD CHECK (false)")
		event.sendEmail(request).requireError(500, "internal_error")
	}
	server.stop()

	assert.Contains(t, server.readLog(), "INSERT INTO")
	assert.NotContains(t, server.readLog(), "confidential")
}
