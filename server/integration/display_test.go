package integration

import (
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestDisplayReceivesAnUploadForItsEventOnly(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()
	socket := server.openDisplay(event.publish(upload{}).requireReceipt())

	server.newEvent().publish(upload{html: "<h1>Other event</h1>"}).requireReceipt()
	event.publish(upload{html: "<h1>Race 2</h1>"}).requireReceipt()

	assert.Equal(t, "Race 2", readUpdate(t, socket).Title)
}

func TestDisplayReceivesATakeDown(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()
	socket := server.openDisplay(event.publish(upload{}).requireReceipt())

	event.takeDown("")

	assert.Empty(t, readUpdate(t, socket).HTML)
}

func TestReconnectingDisplayIsNotSentTheVersionItHas(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()
	receipt := event.publish(upload{html: "<h1>Race 1</h1>"}).requireReceipt()
	socket := server.dialDisplay(&websocket.Dialer{}, receipt, receipt.PublishedAt.UnixMicro())

	event.publish(upload{html: "<h1>Race 2</h1>"}).requireReceipt()

	assert.Equal(t, "Race 2", readUpdate(t, socket).Title)
}

func TestUploadReachesADisplayOnAnotherInstance(t *testing.T) {
	for name, stopsRedis := range map[string]bool{"with Redis": false, "without Redis": true} {
		t.Run(name, func(t *testing.T) {
			server := startServer(t)
			event := server.newEvent()
			socket := server.startInstance().openDisplay(event.publish(upload{}).requireReceipt())
			if stopsRedis {
				server.redis.stop()
			}

			event.publish(upload{html: "<h1>Race 2</h1>"}).requireReceipt()

			assert.Equal(t, "Race 2", readUpdate(t, socket).Title)
		})
	}
}

func TestUploadIsAnnouncedThroughRedis(t *testing.T) {
	server := startServer(t)
	subscription := server.redis.client.PSubscribe(t.Context(), "fleetline:*")
	defer subscription.Close()
	_, err := subscription.ReceiveTimeout(t.Context(), waitTimeout)
	require.NoError(t, err)

	receipt := server.newEvent().publish(upload{}).requireReceipt()

	message, err := subscription.ReceiveTimeout(t.Context(), waitTimeout)
	require.NoError(t, err)
	assert.Contains(t, fmt.Sprint(message), getCode(receipt))
}

func TestStalledDisplayDelaysNoOther(t *testing.T) {
	// Together the uploads exceed the kernel's socket buffers, so writes to the display that does not read block.
	const uploadCount = 24
	padding := strings.Repeat("a", 512<<10)
	server := startServer(t)
	event := server.newEvent()
	receipt := event.publish(upload{}).requireReceipt()
	stalled, active := server.dialDisplay(&websocket.Dialer{}, receipt, 0), server.openDisplay(receipt)

	for number := 1; number <= uploadCount; number++ {
		event.publish(upload{html: fmt.Sprintf("<h1>%d</h1>%s", number, padding)}).requireReceipt()
		require.Equal(t, strconv.Itoa(number), readUpdate(t, active).Title)
	}

	receivedCount := 0
	for update := (displayUpdate{}); update.Title != strconv.Itoa(uploadCount) && stalled.ReadJSON(&update) == nil; {
		receivedCount++
	}
	assert.Less(t, receivedCount, uploadCount, "the stalled display must have blocked and missed versions")
}

func TestPollingReturnsOnlyANewerVersion(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()
	receipt := event.publish(upload{}).requireReceipt()
	pollPath := fmt.Sprintf("/live/%s?version=%d", getCode(receipt), receipt.PublishedAt.UnixMicro())
	require.Equal(t, http.StatusNoContent, server.getPage(pollPath).status)

	event.publish(upload{html: "<h1>Race 2</h1>"}).requireReceipt()

	assert.Equal(t, "Race 2", decodeResponse[displayUpdate](server.getPage(pollPath), http.StatusOK).Title)
}

func TestVersionIncreasesWhenTheClockIsBehind(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()
	receipt := event.publish(upload{}).requireReceipt()
	server.executeSQL("UPDATE publications SET changed_at = now() + interval '1 hour'")
	socket := server.openDisplay(receipt)

	event.publish(upload{html: "<h1>Race 2</h1>"}).requireReceipt()

	assert.Equal(t, "Race 2", readUpdate(t, socket).Title)
}
