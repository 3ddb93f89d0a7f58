package integration

import (
	"mime"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fleetline/server/internal/openapi"
)

func TestEachDistinctRecipientGetsOneMessage(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()

	accepted := event.sendEmailTo("office@club.example", "jury@club.example", "Office@club.example").requireAccepted()

	assert.Equal(t, openapi.DeliveryStatusPending, accepted.Status)
	assert.Equal(t, openapi.DeliveryStatusSent, event.waitForOutcome(accepted).Status)
	assert.ElementsMatch(t, [][]string{{"office@club.example"}, {"jury@club.example"}}, server.mailbox.listEnvelopes())
}

func TestMessageHasTheSubjectAndSanitizedTextAndHTMLParts(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()

	event.waitForOutcome(event.sendEmail(openapi.EmailRequest{
		To:      []string{"office@club.example"},
		Subject: "Vårcupen <results>",
		HTML:    `<a href="https://other.example">Cup</a><table><tr><td>Søren &lt;b&gt;</td><td>1</td></tr></table>`,
	}).requireAccepted())

	header, bodyByMediaType := parseMessage(t, server.mailbox.listMessages()[0])
	subject, err := new(mime.WordDecoder).DecodeHeader(header.Get("Subject"))
	require.NoError(t, err)
	assert.Equal(t, "Vårcupen <results>", subject)
	assert.Equal(t, "Cup\r\nSøren <b>  1\r\n", bodyByMediaType["text/plain"])
	assert.Contains(t, bodyByMediaType["text/html"], "<td>Søren &lt;b&gt;</td>")
	assert.NotContains(t, bodyByMediaType["text/html"], "href")
}

func TestMessageLinksToPublishedResults(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()
	receipt := event.publish(upload{}).requireReceipt()

	event.waitForOutcome(event.sendEmailTo("office@club.example").requireAccepted())

	_, bodyByMediaType := parseMessage(t, server.mailbox.listMessages()[0])
	assert.Contains(t, bodyByMediaType["text/plain"], receipt.URL)
	assert.Contains(t, bodyByMediaType["text/html"], `href="`+receipt.URL+`"`)
}

func TestRejectedRecipientDoesNotStopTheOthers(t *testing.T) {
	event := startServer(t).newEvent()

	report := event.waitForOutcome(event.sendEmailTo(unknownRecipient, "office@club.example").requireAccepted())

	assert.Equal(t, openapi.DeliveryStatusFailed, report.Status)
	assert.Equal(t, []openapi.RecipientReport{
		{Address: unknownRecipient, Status: "failed", FailureReason: new(openapi.FailureReasonRejected)},
		{Address: "office@club.example", Status: "sent"},
	}, report.Recipients)
}

func TestRejectionIsLoggedWithoutTheRecipient(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()

	event.waitForOutcome(event.sendEmailTo(unknownRecipient).requireAccepted())

	assert.Contains(t, server.readLog(), "reply code 550")
	assert.NotContains(t, server.readLog(), unknownRecipient)
}

func TestSimultaneousRepeatsWithOneIdempotencyKeySendOnce(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()
	event.header.Set("Idempotency-Key", "key-1")

	responses := make([]response, 5)
	var requests sync.WaitGroup
	for index := range responses {
		requests.Go(func() { responses[index] = event.sendEmailTo("office@club.example") })
	}
	requests.Wait()

	for _, received := range responses {
		assert.Equal(t, responses[0].requireAccepted().ID, event.waitForOutcome(received.requireAccepted()).ID)
	}
	assert.Len(t, server.mailbox.listMessages(), 1)
}

func TestRepeatAfterDeliveryReportsSent(t *testing.T) {
	event := startServer(t).newEvent()
	event.header.Set("Idempotency-Key", "key-1")
	event.waitForOutcome(event.sendEmailTo("office@club.example").requireAccepted())

	assert.Equal(t, openapi.DeliveryStatusSent, event.sendEmailTo("office@club.example").requireAccepted().Status)
}

func TestIdempotencyKeyWithAnotherBodyIsRefused(t *testing.T) {
	event := startServer(t).newEvent()
	event.header.Set("Idempotency-Key", "key-1")
	event.sendEmailTo("office@club.example").requireAccepted()

	event.sendEmailTo("jury@club.example").requireError(409, "idempotency_key_reused")
}

func TestRequestsWithoutIdempotencyKeyAreSeparateEmails(t *testing.T) {
	event := startServer(t).newEvent()

	first := event.sendEmailTo("office@club.example").requireAccepted()
	second := event.sendEmailTo("office@club.example").requireAccepted()

	assert.NotEqual(t, first.ID, second.ID)
}

func TestEmailOfAnotherEventIsNotFound(t *testing.T) {
	server := startServer(t)
	accepted := server.newEvent().sendEmailTo("office@club.example").requireAccepted()

	server.newEvent().getEmail(accepted.ID).requireError(404, "not_found")
}

func TestRecipientOutsideTheAllowlistIsRefused(t *testing.T) {
	event := startServer(t).newEvent()

	refusal := event.sendEmailTo("office@club.example", "press@other.example").requireError(422, "recipient_not_allowed")

	assert.Equal(t, &[]string{"press@other.example"}, refusal.Recipients)
}

func TestRecipientMustBeOneBareAddress(t *testing.T) {
	event := startServer(t).newEvent()

	for _, recipient := range []string{"a@other.example,b@club.example", "<a@club.example>", `"a@other.example"@club.example`} {
		event.sendEmailTo(recipient).requireError(400, "invalid_recipient")
	}
}

func TestRecipientCountIsOneToTwenty(t *testing.T) {
	event := startServer(t).newEvent()

	event.sendEmailTo().requireError(400, "invalid_request")
	event.sendEmailTo(createRecipients(20)...).requireAccepted()
	event.sendEmailTo(createRecipients(21)...).requireError(400, "invalid_request")
}

func TestControlCharactersInHeadersAreRefused(t *testing.T) {
	event := startServer(t).newEvent()

	for _, suffix := range []string{"\r\nBcc: jury@club.example", "\n", "\x00", "\u0085"} {
		request := createEmailRequest("office@club.example")
		request.Subject += suffix
		event.sendEmail(request).requireError(400, "invalid_request")
		event.sendEmailTo("office@club.example"+suffix).requireError(400, "invalid_request")
	}
}

func TestEmailIsRefusedWhenNotConfigured(t *testing.T) {
	shared := newDeployment(t)
	for _, name := range []string{"SMTP_URL", "EMAIL_FROM", "EMAIL_ALLOWED_RECIPIENTS"} {
		delete(shared.environment, name)
	}
	server := shared.startInstance()

	server.newEvent().sendEmailTo("office@club.example").requireError(422, "email_not_configured")
	assert.Contains(t, server.getPage("/healthz").body, `"emailEnabled":false`)
}

func TestSMTPCredentialsComeFromTheURL(t *testing.T) {
	for expectedStatus, password := range map[string]string{"sent": smtpPassword, "failed": "wrong"} {
		t.Run(expectedStatus, func(t *testing.T) {
			shared := newDeployment(t)
			shared.environment["SMTP_URL"] = "smtp://" + url.UserPassword("results", password).String() + "@" + shared.mailbox.address
			event := shared.startInstance().newEvent()

			report := event.waitForOutcome(event.sendEmailTo("office@club.example").requireAccepted())

			assert.Equal(t, expectedStatus, string(report.Status))
		})
	}
}
