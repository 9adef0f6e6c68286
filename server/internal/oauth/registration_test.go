package oauth_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"beres/server/internal/oauth"
	"beres/server/internal/oauth/oauthtest"
	"beres/server/internal/servertest"
)

const loopbackURI = "http://127.0.0.1:4000/callback"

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

func registerClient(server *servertest.Server, metadata any) servertest.Response {
	return server.NewAnonymousDevice().SendJSON(http.MethodPost, "/oauth/register", metadata)
}

func TestRegistrationIgnoresUnsupportedGrantsAndAuthMethods(t *testing.T) {
	response := registerClient(servertest.Start(t), map[string]any{
		"redirect_uris":              []string{"https://chatgpt.com/connector/oauth/Ab_1-c"},
		"grant_types":                []string{"authorization_code", "urn:ietf:params:oauth:grant-type:jwt-bearer"},
		"token_endpoint_auth_method": "private_key_jwt",
	})

	assert.Equal(t, http.StatusCreated, response.Status)
	assert.Equal(t, "none", servertest.DecodeBody[oauth.Registration](response).TokenEndpointAuthMethod)
}

func TestRegistrationRejectsOtherRedirectURIs(t *testing.T) {
	server := servertest.Start(t)
	for _, redirectURIs := range [][]string{
		nil,
		{"https://client.example/callback"},
		{loopbackURI, "https://client.example/callback"},
		{"https://claude.ai/api/mcp/auth_callback/other"},
		{"https://chatgpt.com/connector/oauth/../other"},
		{"http://localhost.example/callback"},
		{"http://localhost:80@client.example/callback"},
		{loopbackURI + "#fragment"},
		{"beres://connect"},
	} {
		response := registerClient(server, oauth.ClientMetadata{RedirectURIs: redirectURIs})
		assert.Contains(t, string(response.Body), `"error":"invalid_redirect_uri"`, redirectURIs)
	}
}

func TestRegistrationRejectsInvalidNames(t *testing.T) {
	server := servertest.Start(t)
	for _, name := range []string{strings.Repeat("a", 101), "line\nbreak", "nul\x00", "\u202ereversed"} {
		response := registerClient(server, oauth.ClientMetadata{ClientName: name, RedirectURIs: []string{loopbackURI}})
		assert.Contains(t, string(response.Body), `"error":"invalid_client_metadata"`, name)
	}
}

func TestRegistrationLimitCountsOnlyNewClients(t *testing.T) {
	server := servertest.Start(t)
	registerIndex := func(index int) servertest.Response {
		return registerClient(server, oauth.ClientMetadata{ClientName: fmt.Sprint("Client ", index), RedirectURIs: []string{loopbackURI}})
	}
	for index := range 100 {
		registerIndex(index).RequireSuccess()
	}

	assert.Equal(t, http.StatusTooManyRequests, registerIndex(100).Status)
	assert.Equal(t, http.StatusCreated, registerIndex(0).Status)
}

func TestOnlyUnapprovedRegistrationExpires(t *testing.T) {
	server, phone, approved := startServer(t)
	approved.Register("Approved", loopbackURI)
	approved.LinkUser(phone)
	approved.Register("Approved", loopbackURI)
	unapproved := oauthtest.NewClient(t, server)
	unapproved.Register("Unapproved", loopbackURI)

	server.Clock.Advance(365 * 24 * time.Hour)
	server.RunJobs()

	assert.Equal(t, http.StatusOK, approved.StartRequest().Status)
	assert.Equal(t, http.StatusBadRequest, unapproved.StartRequest().Status)
}
