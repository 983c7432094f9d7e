package api

import (
	"fmt"
	"net/http"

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
	router.Use(observeRequests(registerer), recoverPanics(), forbidCaching, allowOrigins(handler.Config.AllowedOrigins), guard.handleRequest)

	strictHandler := NewStrictHandlerWithOptions(handler, []StrictMiddlewareFunc{copyContext}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  respondWithDecodingError,
		HandlerErrorFunc:         respondWithError,
		ResponseErrorHandlerFunc: respondWithEncodingError,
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
