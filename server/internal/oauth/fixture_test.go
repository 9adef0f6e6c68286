package oauth_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"beres/server/internal/oauth/oauthtest"
	"beres/server/internal/servertest"
)

func startServer(t *testing.T) (*servertest.Server, *servertest.Device, *oauthtest.Client) {
	t.Helper()
	server := servertest.Start(t)
	return server, server.SignIn("ayu@example.com"), oauthtest.NewClient(t, server)
}

func listTools(server *servertest.Server, token string) *httptest.ResponseRecorder {
	request := httptest.NewRequest(http.MethodPost, "/mcp", strings.NewReader(`{"jsonrpc":"2.0","id":1,"method":"tools/list"}`))
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Accept", "application/json, text/event-stream")
	if token != "" {
		request.Header.Set("Authorization", "Bearer "+token)
	}
	response := httptest.NewRecorder()
	server.Router.ServeHTTP(response, request)
	return response
}
