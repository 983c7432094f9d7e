package api

import (
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/maypok86/otter/v2"
	"golang.org/x/time/rate"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/config"
)

const maxTrackedClients = 20_000

// rateLimiter keeps a token bucket for each recently active client of this replica.
type rateLimiter struct {
	limit   config.RateLimit
	buckets *otter.Cache[clientKey, *rate.Limiter]
}

// clientKey identifies a bucket. Sessions get their own because mobile networks share addresses.
type clientKey struct {
	sessionID uuid.UUID
	ipAddress string
	// isProbe keeps guests behind a proxy from using up the bucket of its health checks.
	isProbe bool
}

func newRateLimiter(limit config.RateLimit) *rateLimiter {
	buckets := otter.Must(&otter.Options[clientKey, *rate.Limiter]{MaximumSize: maxTrackedClients})
	return &rateLimiter{limit: limit, buckets: buckets}
}

func (l *rateLimiter) checkRate(c *gin.Context, sessionID uuid.UUID) error {
	key := clientKey{sessionID: sessionID}
	if sessionID == uuid.Nil {
		key.ipAddress = c.ClientIP()
		key.isProbe = c.FullPath() == "/health" || c.FullPath() == "/ready"
	}
	bucket, _ := l.buckets.ComputeIfAbsent(key, func() (bucket *rate.Limiter, cancel bool) {
		return rate.NewLimiter(rate.Limit(l.limit.RequestsPerSecond), l.limit.Burst), false
	})
	if bucket.Allow() {
		return nil
	}
	c.Header("Retry-After", "1")
	return apperror.New(apitypes.ErrorCodeRateLimited, "request rate exceeds %d per second", l.limit.RequestsPerSecond)
}
