package app

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/redis/go-redis/v9"
)

// redisLogger moves go-redis's entry for every failed dial to the debug level. The event relay and
// the job runner report an outage themselves.
type redisLogger struct{}

func init() {
	redis.SetLogger(redisLogger{})
}

func (redisLogger) Printf(ctx context.Context, format string, args ...any) {
	slog.DebugContext(ctx, fmt.Sprintf(format, args...))
}
