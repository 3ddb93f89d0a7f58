package integration

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestIdenticalRepeatReturnsTheSameResponse(t *testing.T) {
	event := startServer(t).newEvent()

	first := event.publish(upload{deviceID: "a", revision: 1}).requireReceipt()
	repeated := event.publish(upload{deviceID: "a", revision: 1}).requireReceipt()

	assert.Equal(t, first, repeated)
}

func TestOlderRevisionIsRefused(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()
	receipt := event.publish(upload{deviceID: "a", revision: 5, html: "<p>Race 5</p>"}).requireReceipt()

	refusal := event.publish(upload{deviceID: "a", revision: 4, overwrite: true}).requireError(409, "stale_revision")

	assert.Equal(t, new(int64(5)), refusal.LatestRevision)
	assert.Contains(t, server.getPage(receipt.URL).body, "Race 5")
}

func TestSameRevisionWithOtherContentIsRefused(t *testing.T) {
	event := startServer(t).newEvent()
	event.publish(upload{deviceID: "a", revision: 5, html: "<p>Race 5</p>"}).requireReceipt()

	event.publish(upload{deviceID: "a", revision: 5, html: "<p>Race 6</p>"}).requireError(409, "stale_revision")
}

func TestAnotherDeviceNeedsOverwrite(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()
	event.publish(upload{deviceID: "a", revision: 5}).requireReceipt()

	event.publish(upload{deviceID: "b", revision: 1}).requireError(409, "other_device_published")
	receipt := event.publish(upload{deviceID: "b", revision: 1, overwrite: true, html: "<p>From B</p>"}).requireReceipt()

	assert.Contains(t, server.getPage(receipt.URL).body, "From B")
}

func TestRepeatedOverwriteDoesNotUndoALaterOverwrite(t *testing.T) {
	event := startServer(t).newEvent()
	event.publish(upload{deviceID: "a", revision: 1, overwrite: true}).requireReceipt()
	event.publish(upload{deviceID: "b", revision: 1, overwrite: true}).requireReceipt()

	event.publish(upload{deviceID: "a", revision: 1, overwrite: true}).requireError(409, "stale_revision")
}

func TestDelayedUploadDoesNotUndoATakeDown(t *testing.T) {
	event := startServer(t).newEvent()
	event.publish(upload{deviceID: "a", revision: 1}).requireReceipt()
	event.takeDown("deviceId=a&revision=3")

	event.publish(upload{deviceID: "a", revision: 2}).requireError(409, "stale_revision")
}

func TestDelayedFirstUploadDoesNotUndoATakeDown(t *testing.T) {
	event := startServer(t).newEvent()
	event.takeDown("deviceId=a&revision=2")

	event.publish(upload{deviceID: "a", revision: 1}).requireError(409, "stale_revision")
}

func TestUploadNeedsOverwriteAfterAnotherDevicesTakeDown(t *testing.T) {
	event := startServer(t).newEvent()
	event.publish(upload{deviceID: "a", revision: 1}).requireReceipt()
	event.takeDown("deviceId=b&revision=1")

	event.publish(upload{deviceID: "a", revision: 2}).requireError(409, "other_device_published")
}

func TestTakeDownWithoutDeviceIDKeepsTheLastPublisher(t *testing.T) {
	event := startServer(t).newEvent()
	event.publish(upload{deviceID: "a", revision: 1}).requireReceipt()
	event.takeDown("")

	event.publish(upload{deviceID: "a", revision: 2}).requireReceipt()
}

func TestDelayedTakeDownDoesNotUndoALaterUpload(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()
	receipt := event.publish(upload{deviceID: "a", revision: 3}).requireReceipt()

	event.takeDown("deviceId=a&revision=2").requireError(409, "stale_revision")

	assert.Equal(t, http.StatusOK, server.getPage(receipt.URL).status)
}

func TestRepeatedTakeDownSucceeds(t *testing.T) {
	event := startServer(t).newEvent()
	event.publish(upload{deviceID: "a", revision: 1}).requireReceipt()
	event.takeDown("deviceId=a&revision=2")

	assert.Equal(t, http.StatusNoContent, event.takeDown("deviceId=a&revision=2").status)
}

func TestConcurrentUploadsToTwoInstancesLeaveTheHighestRevision(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()
	clients := []*eventClient{event, {server: server.startInstance(), id: event.id, header: event.header}}
	receipt := event.publish(upload{deviceID: "a", revision: 1}).requireReceipt()

	var requests sync.WaitGroup
	for revision := 2; revision <= 16; revision++ {
		requests.Go(func() {
			fields := upload{deviceID: "a", revision: revision, html: fmt.Sprintf("<p>Revision %d</p>", revision)}
			assert.Contains(t, []int{200, 409}, clients[revision%2].publish(fields).status)
			assert.Equal(t, http.StatusOK, server.getPage(receipt.URL).status)
		})
	}
	requests.Wait()

	assert.Contains(t, server.getPage(receipt.URL).body, "<p>Revision 16</p>")
	assert.Len(t, server.listResultFiles(), 1)
}
