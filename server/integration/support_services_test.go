package integration

import (
	"cmp"
	"context"
	"crypto/rand"
	"net"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"
	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = 30 * time.Second
	waitInterval = 20 * time.Millisecond
)

var maintenanceDatabaseURL = cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres://127.0.0.1:5432/postgres")

func TestMain(m *testing.M) {
	logging.Disable()
	os.Exit(m.Run())
}

func waitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(waitInterval) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

func executeSQL(t testing.TB, databaseURL, statement string) {
	t.Helper()
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, databaseURL)
	require.NoError(t, err, "PostgreSQL must be running at TEST_DATABASE_URL")
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	require.NoError(t, err)
}

func createDatabase(t testing.TB) (databaseName, databaseURL string) {
	t.Helper()
	databaseName = "fleetline_test_" + strings.ToLower(rand.Text())
	executeSQL(t, maintenanceDatabaseURL, "CREATE DATABASE "+databaseName)
	t.Cleanup(func() { dropDatabase(t, databaseName) })
	parsed, err := url.Parse(maintenanceDatabaseURL)
	require.NoError(t, err)
	parsed.Path = "/" + databaseName
	return databaseName, parsed.String()
}

func dropDatabase(t testing.TB, databaseName string) {
	t.Helper()
	executeSQL(t, maintenanceDatabaseURL, "DROP DATABASE IF EXISTS "+databaseName+" WITH (FORCE)")
}

// redisProcess is a private redis-server that keeps nothing across a restart.
type redisProcess struct {
	t          testing.TB
	socketPath string
	client     *redis.Client
	command    *exec.Cmd
}

func startRedis(t testing.TB) *redisProcess {
	t.Helper()
	// t.TempDir can exceed the length limit of a socket path.
	socketPath := filepath.Join(os.TempDir(), "fleetline-"+rand.Text()+".sock")
	process := &redisProcess{t: t, socketPath: socketPath, client: redis.NewClient(&redis.Options{Addr: socketPath})}
	process.start()
	t.Cleanup(func() {
		process.client.Close()
		process.stop()
	})
	return process
}

func (p *redisProcess) start() {
	p.command = exec.Command("redis-server", "--port", "0", "--unixsocket", p.socketPath, "--dir", p.t.TempDir(), "--save", "")
	require.NoError(p.t, p.command.Start())
	waitUntil(p.t, "Redis listens", func() bool {
		_, err := os.Stat(p.socketPath)
		return err == nil
	})
}

func (p *redisProcess) stop() {
	p.command.Process.Kill()
	p.command.Wait()
	os.Remove(p.socketPath)
}

func listenOnLoopback(t testing.TB) net.Listener {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}
