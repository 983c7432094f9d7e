package api

import (
	"fmt"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/time/rate"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/config"
)

const maxTrackedClients = 20_000

// rateLimiter keeps a token bucket for each recently active client of this replica.
type rateLimiter struct {
	limit   config.RateLimit
	buckets *lru.Cache[clientKey, *rate.Limiter]
}

// clientKey has one field set. Sessions get their own bucket because mobile networks share addresses.
type clientKey struct {
	sessionID uuid.UUID
	ipAddress string
}

func newRateLimiter(limit config.RateLimit) (*rateLimiter, error) {
	buckets, err := lru.New[clientKey, *rate.Limiter](maxTrackedClients)
	if err != nil {
		return nil, fmt.Errorf("create rate limit cache: %w", err)
	}
	return &rateLimiter{limit: limit, buckets: buckets}, nil
}

func (l *rateLimiter) checkRate(c *gin.Context, sessionID uuid.UUID) error {
	key := clientKey{sessionID: sessionID}
	if sessionID == uuid.Nil {
		key.ipAddress = c.ClientIP()
	}
	if l.getBucket(key).Allow() {
		return nil
	}
	c.Header("Retry-After", "1")
	return apperror.New(apitypes.ErrorCodeRateLimited, "request rate exceeds %d per second", l.limit.RequestsPerSecond)
}

func (l *rateLimiter) getBucket(key clientKey) *rate.Limiter {
	if bucket, isCached := l.buckets.Get(key); isCached {
		return bucket
	}
	bucket := rate.NewLimiter(rate.Limit(l.limit.RequestsPerSecond), l.limit.Burst)
	if concurrentBucket, isCached, _ := l.buckets.PeekOrAdd(key, bucket); isCached {
		return concurrentBucket
	}
	return bucket
}
