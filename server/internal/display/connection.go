package display

import (
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"
)

const (
	heartbeatInterval = 15 * time.Second
	pongTimeout       = 60 * time.Second
	writeTimeout      = 30 * time.Second
	// Displays send only control frames.
	readLimitBytes = 256
)

// Scripts cannot observe ping frames, so a page detects a dead connection by the absence of this message.
var heartbeatMessage = []byte("{}")

var upgrader = websocket.Upgrader{
	ReadBufferSize:    readLimitBytes,
	WriteBufferPool:   &sync.Pool{},
	EnableCompression: true,
	// The results are public and no cookie is read, so the origin is irrelevant.
	CheckOrigin: func(*http.Request) bool { return true },
}

// connection has one reading and one writing goroutine.
type connection struct {
	socket      *websocket.Conn
	code        string
	sentVersion int64
	changed     chan struct{}
	readEnded   chan struct{}
}

// Connect upgrades the request to a WebSocket that receives each version of snapshot's event after knownVersion.
// It returns at once, which releases the HTTP server's buffers for the life of the connection.
func (h *Hub) Connect(response http.ResponseWriter, request *http.Request, snapshot *Snapshot, knownVersion int64) {
	socket, err := upgrader.Upgrade(response, request, nil)
	if err != nil {
		return // Upgrade has written the error response.
	}
	opened := &connection{
		socket:      socket,
		code:        snapshot.PublicCode,
		sentVersion: knownVersion,
		changed:     make(chan struct{}, 1),
		readEnded:   make(chan struct{}),
	}
	if !h.addConnection(opened, snapshot) {
		opened.close() // The page polls instead.
		return
	}
	go opened.readUntilClosed()
	go func() {
		defer h.removeConnection(opened)
		defer opened.close()
		opened.writeUntilClosed(h)
	}()
}

// close ends both goroutines, including one that is blocked in a write.
func (c *connection) close() {
	_ = c.socket.Close()
}

func (c *connection) readUntilClosed() {
	defer close(c.readEnded)
	extendDeadline := func(string) error { return c.socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	c.socket.SetReadLimit(readLimitBytes)
	c.socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = c.socket.NextReader()
	}
}

func (c *connection) writeUntilClosed(hub *Hub) {
	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()
	var err error
	for err == nil {
		select {
		case <-c.changed:
			err = c.writeSnapshot(hub.getLatest(c.code))
		case <-heartbeat.C:
			err = c.writeHeartbeat()
		case <-c.readEnded:
			return
		}
	}
}

func (c *connection) writeSnapshot(snapshot *Snapshot) error {
	if snapshot.Version() <= c.sentVersion {
		return nil
	}
	c.sentVersion = snapshot.Version()
	if err := c.socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return c.socket.WritePreparedMessage(snapshot.message)
}

func (c *connection) writeHeartbeat() error {
	if err := c.socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	if err := c.socket.WriteMessage(websocket.PingMessage, nil); err != nil {
		return err
	}
	// Compressing two bytes would borrow a compressor of over 1 MB.
	c.socket.EnableWriteCompression(false)
	defer c.socket.EnableWriteCompression(true)
	return c.socket.WriteMessage(websocket.TextMessage, heartbeatMessage)
}
