package integration

import (
	"context"
	"log/slog"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/semaphore"

	"fleetline/server/internal/application"
	"fleetline/server/internal/config"
)

const publicBaseURL = "https://results.club.example"

var listenAddressPattern = regexp.MustCompile(`server started" address=(\S+)\n`)

// On a machine with many cores, more parallel deployments could exceed PostgreSQL's default of 100 connections.
var deploymentSemaphore = semaphore.NewWeighted(4)

// deployment is the state that server instances share.
type deployment struct {
	t            testing.TB
	environment  map[string]string
	databaseName string
	redis        *redisProcess
	mailbox      *mailbox
}

// instance is one running server.
type instance struct {
	*deployment
	url     string
	client  *http.Client
	logFile *os.File
	stop    func()
}

func newDeployment(t testing.TB) *deployment {
	t.Helper()
	if test, isTest := t.(*testing.T); isTest {
		test.Parallel()
	}
	require.NoError(t, deploymentSemaphore.Acquire(t.Context(), 1))
	t.Cleanup(func() { deploymentSemaphore.Release(1) })
	databaseName, databaseURL := createDatabase(t)
	redis, mailbox := startRedis(t), startMailbox(t)
	return &deployment{t: t, databaseName: databaseName, redis: redis, mailbox: mailbox, environment: map[string]string{
		"DATABASE_URL":             databaseURL,
		"REDIS_URL":                "unix://" + redis.socketPath,
		"LISTEN_ADDRESS":           "127.0.0.1:0",
		"PUBLIC_BASE_URL":          publicBaseURL,
		"RESULTS_DIRECTORY":        t.TempDir(),
		"SMTP_URL":                 "smtp://" + mailbox.address,
		"EMAIL_FROM":               "Race Office <results@club.example>",
		"EMAIL_ALLOWED_RECIPIENTS": "club.example",
	}}
}

func startServer(t testing.TB) *instance {
	t.Helper()
	return newDeployment(t).startInstance()
}

// startInstance runs a server in this process, where the race detector covers it.
func (d *deployment) startInstance() *instance {
	settings, err := config.Load(d.environment)
	require.NoError(d.t, err)
	server, listener := d.newInstance(), listenOnLoopback(d.t)
	ctx, cancel := context.WithCancel(context.Background())
	var running sync.WaitGroup
	running.Go(func() {
		assert.NoError(d.t, application.Run(ctx, settings, listener, slog.New(slog.NewTextHandler(server.logFile, nil))))
	})
	server.stop = func() {
		server.client.CloseIdleConnections()
		cancel()
		running.Wait()
	}
	return server.waitUntilStarted()
}

// startProcess runs the server's executable. The instance's stop function kills it without warning.
func (d *deployment) startProcess() (*instance, *exec.Cmd) {
	executablePath := filepath.Join(d.t.TempDir(), "server")
	output, err := exec.Command("go", "build", "-o", executablePath, "../cmd/server").CombinedOutput()
	require.NoError(d.t, err, string(output))

	server, command := d.newInstance(), exec.Command(executablePath)
	command.Stderr, command.Env = server.logFile, os.Environ()
	for name, value := range d.environment {
		command.Env = append(command.Env, name+"="+value)
	}
	require.NoError(d.t, command.Start())
	server.stop = func() {
		command.Process.Kill()
		command.Wait()
	}
	return server.waitUntilStarted(), command
}

func (d *deployment) newInstance() *instance {
	logFile, err := os.Create(filepath.Join(d.t.TempDir(), "server.log"))
	require.NoError(d.t, err)
	client := &http.Client{
		Transport:     &http.Transport{MaxIdleConnsPerHost: 100},
		Timeout:       2 * waitTimeout,
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	return &instance{deployment: d, client: client, logFile: logFile}
}

func (d *deployment) executeSQL(statement string) {
	executeSQL(d.t, d.environment["DATABASE_URL"], statement)
}

func (d *deployment) listResultFiles() []string {
	paths, err := filepath.Glob(filepath.Join(d.environment["RESULTS_DIRECTORY"], "*", "*"))
	require.NoError(d.t, err)
	return paths
}

func (i *instance) waitUntilStarted() *instance {
	i.t.Cleanup(func() {
		i.stop()
		if i.t.Failed() {
			i.t.Logf("server log:\n%.4000s", i.readLog())
		}
		i.logFile.Close()
	})
	waitUntil(i.t, "the server listens", func() bool { return listenAddressPattern.MatchString(i.readLog()) })
	i.url = "http://" + listenAddressPattern.FindStringSubmatch(i.readLog())[1]
	return i
}

func (i *instance) readLog() string {
	content, err := os.ReadFile(i.logFile.Name())
	require.NoError(i.t, err)
	return string(content)
}
