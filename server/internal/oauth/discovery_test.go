package oauth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"beres/server/internal/servertest"
)

func TestRequestWithoutTokenNamesResourceMetadata(t *testing.T) {
	server := servertest.Start(t)

	response := listTools(server, "")

	assert.Equal(t, http.StatusUnauthorized, response.Code)
	expected := `Bearer resource_metadata="` + server.URL + `/.well-known/oauth-protected-resource/mcp", scope="summary:read proposals:create"`
	assert.Equal(t, expected, response.Header().Get("WWW-Authenticate"))
}

func TestDiscoveryDocuments(t *testing.T) {
	server := servertest.Start(t)
	resourceFields := map[string]any{
		"resource": server.URL + "/mcp", "authorization_servers": []any{server.URL}, "scopes_supported": []any{"summary:read", "proposals:create"},
	}
	for path, expected := range map[string]map[string]any{
		"/.well-known/oauth-protected-resource":     resourceFields,
		"/.well-known/oauth-protected-resource/mcp": resourceFields,
		"/.well-known/oauth-authorization-server": {
			"issuer":                                server.URL,
			"registration_endpoint":                 server.URL + "/oauth/register",
			"code_challenge_methods_supported":      []any{"S256"},
			"token_endpoint_auth_methods_supported": []any{"none"},
			"client_id_metadata_document_supported": true,

			"authorization_response_iss_parameter_supported": true,
		},
	} {
		actual := servertest.DecodeBody[map[string]any](server.NewAnonymousDevice().SendJSON(http.MethodGet, path, nil))
		assert.Subset(t, actual, expected, path)
	}
}
