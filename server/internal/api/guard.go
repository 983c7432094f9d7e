package api

import (
	"context"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"frischweg.de/server/internal/account"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
)

// requestGuard is the middleware that enforces what openapi.yaml declares about an operation.
type requestGuard struct {
	operations map[routeKey]*operation
	limiter    *rateLimiter
	accounts   *account.Service
}

func (g requestGuard) handleRequest(c *gin.Context) {
	operation, isDeclared := g.operations[routeKey{method: c.Request.Method, ginPath: c.FullPath()}]
	if !isDeclared {
		respondWithError(c, apperror.New(apitypes.ErrorCodeNotFound, "no operation has this method and path"))
		return
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), operation.limits.timeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)

	if err := g.checkRequest(c, operation); err != nil {
		respondWithError(c, err)
		return
	}
	c.Next()
}

func (g requestGuard) checkRequest(c *gin.Context, operation *operation) error {
	sessionID, tokenErr := g.readSessionID(c, operation)
	if err := g.limiter.checkRate(c, sessionID); err != nil {
		return err
	}
	if tokenErr != nil {
		return tokenErr
	}
	if sessionID != uuid.Nil {
		if err := g.authorizeSession(c, operation, sessionID); err != nil {
			return err
		}
	}
	if err := limitBodySize(c, operation.limits); err != nil {
		return err
	}
	return validateRequest(c, operation)
}

// readSessionID returns uuid.Nil without an error only for a guest's call of an operation for guests.
func (g requestGuard) readSessionID(c *gin.Context, operation *operation) (uuid.UUID, error) {
	header := c.GetHeader("Authorization")
	if operation.minimumRole == roleGuest && (header == "" || !operation.acceptsToken) {
		return uuid.Nil, nil
	}
	scheme, token, _ := strings.Cut(header, " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return uuid.Nil, apperror.New(apitypes.ErrorCodeUnauthorized, "Authorization header must hold a bearer token")
	}
	return g.accounts.VerifyToken(token)
}

func (g requestGuard) authorizeSession(c *gin.Context, operation *operation, sessionID uuid.UUID) error {
	profile, err := g.accounts.FindSessionProfile(c.Request.Context(), sessionID)
	if err != nil {
		return err
	}
	if roleRanks[profile.Role] < roleRanks[operation.minimumRole] {
		return apperror.New(apitypes.ErrorCodeForbidden, "operation requires role %s; caller has role %s", operation.minimumRole, profile.Role)
	}
	c.Set(sessionKey, &callerSession{id: sessionID, profile: profile})
	return nil
}

func limitBodySize(c *gin.Context, limits requestLimits) error {
	if c.Request.ContentLength > limits.maxBodyBytes {
		return apperror.New(limits.tooLargeCode, "request body exceeds %d bytes", limits.maxBodyBytes)
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, limits.maxBodyBytes)
	return nil
}
