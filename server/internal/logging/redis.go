package logging

import (
	"context"
	"fmt"
	"log/slog"
)

// RedisLogger adapts slog to the logger that redis.SetLogger takes.
type RedisLogger struct {
	Logger *slog.Logger
}

// Printf logs one message of the Redis client as a warning.
func (l RedisLogger) Printf(ctx context.Context, format string, values ...any) {
	l.Logger.WarnContext(ctx, fmt.Sprintf(format, values...), "component", "redis")
}
