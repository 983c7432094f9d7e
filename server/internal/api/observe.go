package api

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"frischweg.de/server/internal/apitypes"
)

const (
	requestIDHeader = "X-Request-Id"
	failureKey      = "failure"
)

type requestFailure struct {
	code  apitypes.ErrorCode
	cause error
}

// observeRequests gives each request an id, one log record and one duration sample. It records the
// route pattern and never the URL, whose query may hold sign-in codes or searched names.
func observeRequests(registerer prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name: "frischweg_http_request_duration_seconds",
		Help: "Duration of HTTP requests by route and status.",
	}, []string{"route", "status"})

	return func(c *gin.Context) {
		startedAt := time.Now()
		requestID := uuid.NewString()
		c.Header(requestIDHeader, requestID)
		c.Request = c.Request.WithContext(context.WithValue(c.Request.Context(), requestIDKey{}, requestID))
		c.Next()

		route := "unmatched"
		if c.FullPath() != "" {
			route = c.Request.Method + " " + c.FullPath()
		}
		duration := time.Since(startedAt)
		durations.WithLabelValues(route, strconv.Itoa(c.Writer.Status())).Observe(duration.Seconds())
		logRequest(c, route, duration)
	}
}

func logRequest(c *gin.Context, route string, duration time.Duration) {
	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("route", route),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("duration_ms", duration.Milliseconds()),
	}
	if failure, ok := c.Value(failureKey).(requestFailure); ok {
		attributes = append(attributes, slog.String("code", string(failure.code)))
		// The message of a client error may quote the request, so it is not logged.
		if getStatus(failure.code) >= http.StatusInternalServerError {
			level = slog.LevelError
			attributes = append(attributes, slog.Any("error", failure.cause))
		}
	}
	slog.LogAttrs(c.Request.Context(), level, "request", attributes...)
}

// recoverPanics disables Gin's own panic log, which dumps the request.
func recoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		respondWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}
