package integration

import (
	"context"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"sync"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fleetline/server/internal/database"
)

func TestAcknowledgedUploadSurvivesAKilledProcess(t *testing.T) {
	server, _ := newDeployment(t).startProcess()
	receipt := server.newEvent().publish(upload{html: "<p>Race 7</p>"}).requireReceipt()

	server.stop()

	assert.Contains(t, server.startInstance().getPage(receipt.URL).body, "<p>Race 7</p>")
}

func TestSIGTERMStopsTheProcessCleanlyWithADisplayOpen(t *testing.T) {
	server, command := newDeployment(t).startProcess()
	server.openDisplay(server.newEvent().publish(upload{}).requireReceipt())

	require.NoError(t, command.Process.Signal(syscall.SIGTERM))

	require.NoError(t, command.Wait())
	assert.NotRegexp(t, "level=(WARN|ERROR)", server.readLog())
}

func TestCancelledQueryIsNotLogged(t *testing.T) {
	_, databaseURL := createDatabase(t)
	var log strings.Builder
	db, pool, err := database.Open(t.Context(), databaseURL, slog.New(slog.NewTextHandler(&log, nil)))
	require.NoError(t, err)
	defer pool.Close()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	require.ErrorIs(t, db.WithContext(ctx).Exec("SELECT 1").Error, context.Canceled)

	assert.Empty(t, log.String())
}

func TestInstancesCanMigrateTogether(t *testing.T) {
	_, databaseURL := createDatabase(t)

	var instances sync.WaitGroup
	for range 3 {
		instances.Go(func() {
			if _, pool, err := database.Open(t.Context(), databaseURL, slog.New(slog.DiscardHandler)); assert.NoError(t, err) {
				pool.Close()
			}
		})
	}
	instances.Wait()
}

func TestFailedFileWriteUsesUpNoRevision(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()
	eventDirectory := filepath.Join(server.environment["RESULTS_DIRECTORY"], event.id)
	require.NoError(t, os.WriteFile(eventDirectory, nil, 0o600))

	event.publish(upload{deviceID: "a", revision: 2}).requireError(500, "internal_error")

	require.NoError(t, os.Remove(eventDirectory))
	event.publish(upload{deviceID: "a", revision: 1}).requireReceipt()
}

func TestFailedRowWriteKeepsThePreviousResults(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()
	receipt := event.publish(upload{html: "<p>Race 1</p>"}).requireReceipt()
	server.executeSQL("ALTER TABLE publications ADD CHECK (false) NOT VALID")

	event.publish(upload{html: "<p>Race 2</p>"}).requireError(500, "internal_error")

	assert.Contains(t, server.getPage(receipt.URL).body, "<p>Race 1</p>")
}

func TestRepeatedUploadRestoresAMissingFile(t *testing.T) {
	server := startServer(t)
	event := server.newEvent()
	receipt := event.publish(upload{}).requireReceipt()
	require.NoError(t, os.Remove(server.listResultFiles()[0]))
	require.Equal(t, http.StatusInternalServerError, server.getPage(receipt.URL).status)

	event.publish(upload{}).requireReceipt()

	assert.Equal(t, http.StatusOK, server.getPage(receipt.URL).status)
}

func TestHealthIdentifiesTheServer(t *testing.T) {
	assert.JSONEq(t, `{"service":"fleetline","status":"ok","emailEnabled":true}`, startServer(t).getPage("/healthz").body)
}

func TestServerStartsDegradedWithoutRedis(t *testing.T) {
	shared := newDeployment(t)
	shared.redis.stop()

	health := shared.startInstance().getPage("/healthz")

	assert.Equal(t, http.StatusOK, health.status)
	assert.Contains(t, health.body, `"status":"degraded"`)
}

func TestHealthFailsWithoutTheDatabase(t *testing.T) {
	server := startServer(t)

	dropDatabase(t, server.databaseName)

	server.getPage("/healthz").requireError(503, "unavailable")
}
