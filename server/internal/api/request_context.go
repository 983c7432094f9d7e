package api

import (
	"context"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"frischweg.de/server/internal/model"
)

const sessionKey = "session"

type callerSession struct {
	id      uuid.UUID
	profile model.Profile
}

// getCaller returns the signed-in profile. It panics in an operation that guests may call.
func getCaller(ctx context.Context) model.Profile {
	return ctx.Value(sessionKey).(*callerSession).profile
}

// getOptionalCaller returns the signed-in profile, or nil for a guest.
func getOptionalCaller(ctx context.Context) *model.Profile {
	if session, ok := ctx.Value(sessionKey).(*callerSession); ok {
		return &session.profile
	}
	return nil
}

func getSessionID(ctx context.Context) uuid.UUID {
	return ctx.Value(sessionKey).(*callerSession).id
}

// getRequestHeader reads a request header in a handler. To write headers or raw bytes, a handler
// returns its own implementation of the operation's response interface.
func getRequestHeader(ctx context.Context, name string) string {
	return ctx.Value(gin.ContextKey).(*gin.Context).GetHeader(name)
}
