// Package realtime pushes updates to WebSocket clients. Redis carries each update to every replica.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"

	"arribo/server/api"
)

const publishTimeout = time.Second

// Publisher sends updates to the Hub of every replica.
type Publisher struct {
	redis  *redis.Client
	logger *slog.Logger
}

// NewPublisher returns a Publisher.
func NewPublisher(redisClient *redis.Client, logger *slog.Logger) *Publisher {
	return &Publisher{redis: redisClient, logger: logger}
}

// publish only logs a failure: the change is already stored, and clients also poll for it.
func (p *Publisher) publish(ctx context.Context, topic string, update api.RealtimeUpdate) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()

	payload, err := json.Marshal(update)
	if err == nil {
		err = p.redis.Publish(ctx, formatChannelPrefix(p.redis)+topic, payload).Err()
	}
	if err != nil {
		p.logger.WarnContext(ctx, "live update not published", "type", update.Type, "error", err)
	}
}
