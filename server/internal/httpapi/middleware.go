package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"slices"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/samber/lo"

	"beres/server/internal/auth"
)

const (
	maxJSONBytes = 4 << 20
	// maxUploadBytes leaves room for the multipart framing around a 10 MB file.
	maxUploadBytes = 10<<20 + 64<<10
	uploadRoute    = "/statements"
	sessionKey     = "session"
)

// publicRoutes lists the contract's only operations that need no session.
var publicRoutes = []string{"/health/live", "/health/ready", "/auth/code", "/auth/verify"}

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

func (h *Handlers) requireSession(c *gin.Context) {
	if slices.Contains(publicRoutes, c.FullPath()) {
		return
	}
	session, err := h.Auth.Authenticate(c.Request.Context(), getToken(c.Request))
	if err != nil {
		respondError(c, err)
		return
	}
	c.Set(sessionKey, session)
}

// getToken reads a WebSocket's token from its last subprotocol, the only header that the
// standard WebSocket API can set.
func getToken(request *http.Request) string {
	if token, ok := strings.CutPrefix(request.Header.Get("Authorization"), "Bearer "); ok {
		return token
	}
	return lo.LastOrEmpty(websocket.Subprotocols(request))
}

func getSession(c *gin.Context) auth.Session {
	return c.MustGet(sessionKey).(auth.Session)
}

func getUserID(c *gin.Context) uuid.UUID {
	return getSession(c).UserID
}
