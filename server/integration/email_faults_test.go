package integration

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fleetline/server/internal/openapi"
)

// sendDuringSMTPOutage returns after the first attempt has failed. The outage continues.
func sendDuringSMTPOutage(server *instance) (*eventClient, openapi.EmailReport) {
	server.mailbox.dropsConnections.Store(true)
	event := server.newEvent()
	accepted := event.sendEmailTo("office@club.example").requireAccepted()
	waitUntil(server.t, "an attempt has failed", server.mailbox.hasRefused)
	return event, accepted
}

func assertDeliveredOnce(t *testing.T, event *eventClient, accepted openapi.EmailReport) {
	t.Helper()
	assert.Equal(t, openapi.DeliveryStatusSent, event.waitForOutcome(accepted).Status)
	assert.Len(t, event.server.mailbox.listMessages(), len(accepted.Recipients))
}

func TestEmailIsDeliveredAfterAnSMTPOutage(t *testing.T) {
	server := startServer(t)
	event, accepted := sendDuringSMTPOutage(server)

	server.mailbox.dropsConnections.Store(false)

	assertDeliveredOnce(t, event, accepted)
}

func TestEmailIsDeliveredAfterATemporaryRefusal(t *testing.T) {
	server := startServer(t)
	server.mailbox.defersRecipients.Store(true)
	event := server.newEvent()
	accepted := event.sendEmailTo("office@club.example").requireAccepted()
	waitUntil(t, "the recipient was deferred", server.mailbox.hasRefused)

	server.mailbox.defersRecipients.Store(false)

	assertDeliveredOnce(t, event, accepted)
}

func TestEmailIsDeliveredAfterRedisIsEmptied(t *testing.T) {
	server := startServer(t)
	event, accepted := sendDuringSMTPOutage(server)

	require.NoError(t, server.redis.client.FlushAll(t.Context()).Err())
	server.mailbox.dropsConnections.Store(false)

	assertDeliveredOnce(t, event, accepted)
}

func TestEmailAcceptedWhileRedisIsDownIsDeliveredLater(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()
	server.redis.stop()

	accepted := event.sendEmailTo(createRecipients(20)...).requireAccepted()
	server.redis.start()

	assertDeliveredOnce(t, event, accepted)
}

func TestUnresponsiveRedisDoesNotBlockTheResponse(t *testing.T) {
	shared := newDeployment(t)
	shared.environment["REDIS_URL"] += "?read_timeout=1h"
	server := shared.startInstance()
	require.NoError(t, server.redis.client.ClientPause(t.Context(), time.Hour).Err())
	defer server.redis.stop()

	server.newEvent().sendEmailTo(createRecipients(20)...).requireAccepted()

	assert.Equal(t, 1, strings.Count(server.readLog(), "cannot enqueue email"))
}

func TestPendingEmailSurvivesARestart(t *testing.T) {
	server := startServer(t)
	event, accepted := sendDuringSMTPOutage(server)

	server.stop()
	server.mailbox.dropsConnections.Store(false)
	event.server = server.startInstance()

	assertDeliveredOnce(t, event, accepted)
}

func TestConnectionLossAfterAcceptanceDoesNotSendTwice(t *testing.T) {
	server := startServer(t)
	server.mailbox.closesAfterData.Store(true)
	event := server.newEvent()

	assertDeliveredOnce(t, event, event.sendEmailTo("office@club.example").requireAccepted())
}

func TestJobHoldsOnlyTheEmailID(t *testing.T) {
	server := startServer(t)
	_, accepted := sendDuringSMTPOutage(server)

	taskKeys := server.redis.client.Keys(t.Context(), "*"+accepted.ID.String()).Val()

	require.Len(t, taskKeys, 1)
	task := strings.Join(server.redis.client.HVals(t.Context(), taskKeys[0]).Val(), " ")
	assert.Contains(t, task, accepted.ID.String())
	assert.NotRegexp(t, "office|Spring Cup", task)
}

func TestDeliveryExpiresAfterADay(t *testing.T) {
	server := startServer(t)
	event, accepted := sendDuringSMTPOutage(server)

	server.executeSQL("UPDATE emails SET created_at = now() - interval '25 hours'")

	assert.Equal(t, new(openapi.FailureReasonExpired), event.waitForOutcome(accepted).Recipients[0].FailureReason)
}

func TestEmailIsDeletedAfterThirtyDays(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()
	old := event.sendEmailTo("office@club.example").requireAccepted()
	recent := event.sendEmailTo("office@club.example").requireAccepted()

	server.executeSQL("UPDATE emails SET created_at = now() - interval '31 days' WHERE id = '" + old.ID.String() + "'")

	waitUntil(t, "the old email is deleted", func() bool { return event.getEmail(old.ID).status == http.StatusNotFound })
	waitUntil(t, "the recent email is readable", func() bool { return event.getEmail(recent.ID).status == http.StatusOK })
}
