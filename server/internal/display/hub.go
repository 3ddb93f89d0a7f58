package display

import (
	"context"
	"errors"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"
)

const (
	// reconcileInterval bounds the delay of a change whose notification was lost, for example while Redis is down.
	reconcileInterval  = 3 * time.Second
	refreshTimeout     = 5 * time.Second
	changeBufferSize   = 1024
	maxConnectionCount = 15_000
)

// topic holds the connections that show one event.
type topic struct {
	latest      *Snapshot
	connections map[*connection]struct{}
}

// Hub tracks this instance's open displays and signals them when their event changes.
type Hub struct {
	snapshots    *SnapshotLoader
	logger       *slog.Logger
	changedCodes chan string

	mutex           sync.RWMutex
	topicByCode     map[string]*topic
	connectionCount int
	isStopped       bool
}

// NewHub returns a Hub that delivers updates while Run is running.
func NewHub(snapshots *SnapshotLoader, logger *slog.Logger) *Hub {
	return &Hub{
		snapshots:    snapshots,
		logger:       logger,
		changedCodes: make(chan string, changeBufferSize),
		topicByCode:  map[string]*topic{},
	}
}

// Run delivers updates until ctx ends, and then closes every connection.
func (h *Hub) Run(ctx context.Context) {
	ticker := time.NewTicker(reconcileInterval)
	defer ticker.Stop()
	for {
		select {
		case code := <-h.changedCodes:
			h.refreshTopic(ctx, code)
		case <-ticker.C:
			for _, code := range h.listCodes() {
				h.refreshTopic(ctx, code)
			}
		case <-ctx.Done():
			h.closeConnections()
			return
		}
	}
}

func (h *Hub) closeConnections() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isStopped = true
	for _, subscribed := range h.topicByCode {
		for subscriber := range subscribed.connections {
			subscriber.close()
		}
	}
}

func (h *Hub) requestRefresh(code string) {
	sendOrDrop(h.changedCodes, code)
}

func (h *Hub) listCodes() []string {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	return slices.Collect(maps.Keys(h.topicByCode))
}

// getLatest returns nil if no display shows the event.
func (h *Hub) getLatest(code string) *Snapshot {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	if subscribed, found := h.topicByCode[code]; found {
		return subscribed.latest
	}
	return nil
}

func (h *Hub) refreshTopic(ctx context.Context, code string) {
	if h.getLatest(code) == nil {
		return
	}
	ctx, cancel := context.WithTimeout(ctx, refreshTimeout)
	defer cancel()
	snapshot, err := h.snapshots.Load(ctx, code)
	if err != nil {
		if !errors.Is(ctx.Err(), context.Canceled) {
			h.logger.WarnContext(ctx, "cannot refresh displays", "error", err)
		}
		return
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if subscribed, found := h.topicByCode[code]; found {
		subscribed.advanceTo(snapshot)
	}
}

// addConnection reports false if the hub is stopped or full.
func (h *Hub) addConnection(added *connection, snapshot *Snapshot) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isStopped || h.connectionCount >= maxConnectionCount {
		return false
	}
	subscribed, found := h.topicByCode[added.code]
	if !found {
		subscribed = &topic{latest: snapshot, connections: map[*connection]struct{}{}}
		h.topicByCode[added.code] = subscribed
		// A change since snapshot was loaded had no topic to refresh.
		h.requestRefresh(added.code)
	}
	subscribed.advanceTo(snapshot)
	subscribed.connections[added] = struct{}{}
	sendOrDrop(added.changed, struct{}{})
	h.connectionCount++
	return true
}

func (h *Hub) removeConnection(removed *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	subscribed := h.topicByCode[removed.code]
	delete(subscribed.connections, removed)
	if len(subscribed.connections) == 0 {
		delete(h.topicByCode, removed.code)
	}
	h.connectionCount--
}

// advanceTo never waits for a connection: a slow one skips to the latest snapshot when it can write again.
func (t *topic) advanceTo(snapshot *Snapshot) {
	if snapshot.Version() <= t.latest.Version() {
		return
	}
	t.latest = snapshot
	for subscriber := range t.connections {
		sendOrDrop(subscriber.changed, struct{}{})
	}
}

func sendOrDrop[Value any](channel chan<- Value, value Value) {
	select {
	case channel <- value:
	default:
	}
}
