package api

import "github.com/gin-gonic/gin"

// forbidCaching keeps responses out of the phone's HTTP disk cache, which a sign-out does not clear.
// A handler of public data may replace the header.
func forbidCaching(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
}
