package httpapi

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"regexp"

	"github.com/gin-gonic/gin"
)

// allowedOriginPattern rejects the origins of DNS rebinding. A list of vendors' hosts would block
// clients whose origins are not documented.
var allowedOriginPattern = regexp.MustCompile(`^(https://.+|http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?)?$`)

// serveMCP does not use the SDK's bearer middleware, which has no per-tool scopes and no error parameter.
func (h *Handlers) serveMCP(c *gin.Context) {
	if !allowedOriginPattern.MatchString(c.GetHeader("Origin")) {
		c.String(http.StatusForbidden, "Origin must be https or loopback")
		return
	}
	token := getToken(c.Request)
	if token == "" {
		c.Header("WWW-Authenticate", h.OAuth.BuildChallenge(""))
		c.String(http.StatusUnauthorized, "bearer token is required")
		return
	}
	grant, err := h.OAuth.Authenticate(c.Request.Context(), token)
	if err != nil {
		h.respondOAuthError(c, err)
		return
	}
	toolName, err := peekToolName(c.Request)
	if err != nil {
		respondBindError(c, err)
		return
	}
	// Each tool checks its scope too, but only an HTTP 403 makes a client ask the user for more.
	if err := h.Connector.CheckToolScope(grant, toolName); err != nil {
		h.respondOAuthError(c, err)
		return
	}
	h.Connector.ServeRequest(c.Writer, c.Request, grant)
}

// peekToolName returns the name in a JSON-RPC request, if it has one, and leaves the body readable.
func peekToolName(request *http.Request) (string, error) {
	body, err := io.ReadAll(request.Body)
	request.Body = io.NopCloser(bytes.NewReader(body))
	var message struct {
		Params struct{ Name string }
	}
	_ = json.Unmarshal(body, &message) // The SDK answers a malformed message.
	return message.Params.Name, err
}
