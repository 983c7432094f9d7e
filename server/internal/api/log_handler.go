package api

import (
	"context"
	"log/slog"
)

type requestIDKey struct{}

// RequestIDLogHandler adds request_id to every record that is logged with the context of a request.
type RequestIDLogHandler struct {
	slog.Handler
}

func (h RequestIDLogHandler) Handle(ctx context.Context, record slog.Record) error {
	if requestID, ok := ctx.Value(requestIDKey{}).(string); ok {
		record.AddAttrs(slog.String("request_id", requestID))
	}
	return h.Handler.Handle(ctx, record)
}

func (h RequestIDLogHandler) WithAttrs(attributes []slog.Attr) slog.Handler {
	return RequestIDLogHandler{Handler: h.Handler.WithAttrs(attributes)}
}

func (h RequestIDLogHandler) WithGroup(name string) slog.Handler {
	return RequestIDLogHandler{Handler: h.Handler.WithGroup(name)}
}
