package api

import (
	"context"
	"time"

	"github.com/gorilla/websocket"
)

// ServeEventStream lets a test decide when the heartbeats of a socket are due.
func (h *Handler) ServeEventStream(ctx context.Context, connection *websocket.Conn, heartbeats <-chan time.Time) {
	eventStream{connection: connection, accounts: h.Accounts, broker: h.Events}.serveSocket(ctx, heartbeats)
}
