package display

import (
	"context"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"
)

const (
	changeChannelName = "fleetline:changed-publications"
	publishTimeout    = time.Second
)

// Relay tells the hub of every instance that an event changed. Messages carry only the public code.
type Relay struct {
	hub           *Hub
	redisClient   *redis.Client
	logger        *slog.Logger
	outgoingCodes chan string
}

// NewRelay returns a Relay that reaches other instances while Run is running.
func NewRelay(hub *Hub, redisClient *redis.Client, logger *slog.Logger) *Relay {
	return &Relay{hub: hub, redisClient: redisClient, logger: logger, outgoingCodes: make(chan string, changeBufferSize)}
}

// AnnounceChange does not block, and reaches this instance's displays without Redis.
func (r *Relay) AnnounceChange(code string) {
	r.hub.requestRefresh(code)
	sendOrDrop(r.outgoingCodes, code)
}

// Run exchanges announcements with other instances until ctx ends. The subscription reconnects by itself.
func (r *Relay) Run(ctx context.Context) {
	subscription := r.redisClient.Subscribe(ctx, changeChannelName)
	defer func() { _ = subscription.Close() }()
	incomingMessages := subscription.Channel()
	for {
		select {
		case message := <-incomingMessages:
			r.hub.requestRefresh(message.Payload)
		case code := <-r.outgoingCodes:
			r.publishChange(ctx, code)
		case <-ctx.Done():
			return
		}
	}
}

func (r *Relay) publishChange(ctx context.Context, code string) {
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	if err := r.redisClient.Publish(ctx, changeChannelName, code).Err(); err != nil {
		r.logger.WarnContext(ctx, "cannot announce a change to other instances", "error", err)
	}
}
