package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"
)

const (
	maxJSONBytes = 4 << 20
	// maxUploadBytes leaves room for the multipart framing around a 10 MB file.
	maxUploadBytes = 10<<20 + 64<<10
	uploadRoute    = "/statements"
)

// logRequest logs the route pattern, never the URL or the body.
func logRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()
	slog.InfoContext(c, "request",
		"method", c.Request.Method, "route", c.FullPath(), "status", c.Writer.Status(), "duration", time.Since(startedAt))
}

func respondPanic(c *gin.Context, value any) {
	respondError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

func limitBody(c *gin.Context) {
	limit := lo.Ternary[int64](c.FullPath() == uploadRoute, maxUploadBytes, maxJSONBytes)
	if c.Request.ContentLength > limit {
		respondBindError(c, &http.MaxBytesError{Limit: limit})
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, limit)
}
