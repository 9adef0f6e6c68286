package httpapi

import (
	"net/http"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/samber/lo"

	"beres/server/internal/auth"
)

const sessionContextKey = "session"

// publicRoutes lists the contract's only operations that need no session.
var publicRoutes = []string{"/health/live", "/health/ready", "/auth/code", "/auth/verify"}

func (h *Handlers) requireSession(c *gin.Context) {
	if slices.Contains(publicRoutes, c.FullPath()) {
		return
	}
	session, err := h.Auth.ParseToken(getToken(c.Request))
	// A push, the most frequent write, checks its session in its own transaction.
	if isPush := c.Request.Method == http.MethodPost && c.FullPath() == "/sync"; err == nil && !isPush {
		err = h.Auth.CheckSession(c.Request.Context(), session)
	}
	if err != nil {
		respondError(c, err)
		return
	}
	c.Set(sessionContextKey, session)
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
	return c.MustGet(sessionContextKey).(auth.Session)
}

func getUserID(c *gin.Context) uuid.UUID {
	return getSession(c).UserID
}
