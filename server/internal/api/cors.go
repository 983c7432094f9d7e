package api

import (
	"net/http"
	"slices"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
)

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
