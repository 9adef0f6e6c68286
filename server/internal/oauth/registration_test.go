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
