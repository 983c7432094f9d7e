package api

import (
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"gorm.io/gorm"

	"frischweg.de/server/internal/account"
	"frischweg.de/server/internal/bonus"
	"frischweg.de/server/internal/catalog"
	"frischweg.de/server/internal/config"
	"frischweg.de/server/internal/events"
	"frischweg.de/server/internal/ordering"
	"frischweg.de/server/internal/report"
	"frischweg.de/server/internal/storage"
)

// Handler implements the operations of openapi.yaml.
type Handler struct {
	Config   config.Config
	DB       *gorm.DB
	Events   *events.Broker
	Accounts *account.Service
	Reports  *report.Service
	Catalog  *catalog.Service
	Bonus    *bonus.Service
	Orders   *ordering.Service
	Images   *storage.Store
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the HTTP handler of the API, and registers its metrics with registerer.
func NewRouter(handler *Handler, registerer prometheus.Registerer) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	guard := requestGuard{operations: operations, limiter: newRateLimiter(handler.Config.RateLimit), accounts: handler.Accounts}

	router := gin.New()
	router.ContextWithFallback = true
	router.RedirectTrailingSlash = false
	if err := router.SetTrustedProxies(handler.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(observeRequests(registerer), recoverPanics(), allowOrigins(handler.Config.AllowedOrigins), guard.handle)

	strictHandler := NewStrictHandlerWithOptions(handler, []StrictMiddlewareFunc{copyContext}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  respondWithDecodingError,
		HandlerErrorFunc:         respondWithError,
		ResponseErrorHandlerFunc: respondWithError,
	})
	RegisterHandlersWithOptions(router, strictHandler, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { respondWithDecodingError(c, err) },
	})
	router.GET("/events", handler.openEventStream)
	router.POST("/webhooks/paypal", handler.receivePayPalWebhook)
	return router, nil
}

// copyContext passes handlers a read-only copy of the Gin context. Gin reuses the original for the
// next request, while goroutines of database/sql and net/http may still read their context.
func copyContext(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

// allowOrigins adds CORS headers for origins. A request from another origin gets none but is still
// served, because Apple posts the sign-in callback from its own origin and no operation uses cookies.
func allowOrigins(origins []string) gin.HandlerFunc {
	isAllowed := func(origin string) bool { return slices.Contains(origins, origin) }
	addHeaders := cors.New(cors.Config{
		AllowOriginFunc: isAllowed,
		AllowMethods:    []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:    []string{"Authorization", "Content-Type", "If-None-Match"},
		ExposeHeaders:   []string{"ETag", "Retry-After", requestIDHeader},
		MaxAge:          2 * time.Hour,
	})
	return func(c *gin.Context) {
		if isAllowed(c.GetHeader("Origin")) {
			addHeaders(c)
		}
	}
}
