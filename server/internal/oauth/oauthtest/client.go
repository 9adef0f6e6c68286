// Package oauthtest links a client to a test server through the public endpoints.
package oauthtest

import (
	"encoding/json"
	"net/http"
	"net/url"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"beres/server/internal/domain"
	"beres/server/internal/oauth"
	"beres/server/internal/servertest"
)

// State is the state parameter of every request.
const State = "state & more"

// Client sends what an MCP client sends. Each overrides argument replaces parameters.
type Client struct {
	ID          string
	RedirectURI string
	Server      *servertest.Server

	codeVerifier string
	tb           testing.TB
}

// TokenResult is a successful or failed response of the token endpoint.
type TokenResult struct {
	oauth.TokenResponse
	ErrorCode string `json:"error"`
}

// NewClient returns the client of Claude's metadata document.
func NewClient(tb testing.TB, server *servertest.Server) *Client {
	return &Client{
		ID:           "https://claude.ai/oauth/mcp-oauth-client-metadata",
		RedirectURI:  "https://claude.ai/api/mcp/auth_callback",
		Server:       server,
		codeVerifier: oauth2.GenerateVerifier(),
		tb:           tb,
	}
}

// Register switches to a dynamically registered client.
func (c *Client) Register(name, redirectURI string) {
	c.tb.Helper()
	metadata := oauth.ClientMetadata{ClientName: name, RedirectURIs: []string{redirectURI}}
	response := c.Server.NewAnonymousDevice().SendJSON(http.MethodPost, "/oauth/register", metadata)
	c.ID, c.RedirectURI = servertest.DecodeBody[oauth.Registration](response).ClientID, redirectURI
}

// BuildAuthorizationURL returns the URL that the client opens in a browser.
func (c *Client) BuildAuthorizationURL(overrides ...url.Values) string {
	return c.Server.URL + "/oauth/authorize?" + c.encodeParameters(url.Values{
		"response_type":         {"code"},
		"redirect_uri":          {c.RedirectURI},
		"state":                 {State},
		"scope":                 {"summary:read proposals:create offline_access"},
		"code_challenge":        {oauth2.S256ChallengeFromVerifier(c.codeVerifier)},
		"code_challenge_method": {"S256"},
	}, overrides)
}

// StartRequest opens the authorization URL in a new browser.
func (c *Client) StartRequest(overrides ...url.Values) Page {
	c.tb.Helper()
	return NewBrowser(c.tb).OpenURL(c.BuildAuthorizationURL(overrides...))
}

// ObtainCode returns the authorization code of a request that phone approved.
func (c *Client) ObtainCode(phone *servertest.Device, overrides ...url.Values) string {
	c.tb.Helper()
	page := c.StartRequest(overrides...)
	SendDecision(phone, LookUpRequest(phone, page), "approve").RequireSuccess()
	code := page.Reload().GetCallbackQuery().Get("code")
	require.NotEmpty(c.tb, code)
	return code
}

// LinkUser runs the whole flow. overrides apply to the authorization request.
func (c *Client) LinkUser(phone *servertest.Device, overrides ...url.Values) TokenResult {
	c.tb.Helper()
	result := c.ExchangeCode(c.ObtainCode(phone, overrides...))
	require.Empty(c.tb, result.ErrorCode)
	return result
}

// ExchangeCode exchanges an authorization code for tokens.
func (c *Client) ExchangeCode(code string, overrides ...url.Values) TokenResult {
	c.tb.Helper()
	return c.requestTokens(url.Values{
		"grant_type": {"authorization_code"}, "code": {code}, "code_verifier": {c.codeVerifier}, "redirect_uri": {c.RedirectURI},
	}, overrides)
}

// RefreshTokens exchanges a refresh token for new tokens.
func (c *Client) RefreshTokens(refreshToken string, overrides ...url.Values) TokenResult {
	c.tb.Helper()
	return c.requestTokens(url.Values{"grant_type": {"refresh_token"}, "refresh_token": {refreshToken}}, overrides)
}

func (c *Client) requestTokens(form url.Values, overrides []url.Values) TokenResult {
	c.tb.Helper()
	body := []byte(c.encodeParameters(form, overrides))
	response := c.Server.NewAnonymousDevice().SendBytes(http.MethodPost, "/oauth/token", "application/x-www-form-urlencoded", body)
	require.Less(c.tb, response.Status, http.StatusInternalServerError)
	var result TokenResult
	require.NoError(c.tb, json.Unmarshal(response.Body, &result))
	return result
}

func (c *Client) encodeParameters(parameters url.Values, overrides []url.Values) string {
	common := url.Values{"client_id": {c.ID}, "resource": {c.Server.Environment["PUBLIC_URL"] + "/mcp"}}
	return lo.Assign(common, parameters, lo.Assign(overrides...)).Encode()
}

// SendUserCode enters userCode in the app.
func SendUserCode(phone *servertest.Device, userCode string) servertest.Response {
	return phone.SendJSON(http.MethodPost, "/connection-requests/lookup", domain.ConnectionCode{Code: userCode})
}

// LookUpRequest returns what the approval screen shows for the code on page.
func LookUpRequest(phone *servertest.Device, page Page) domain.ConnectionRequest {
	return servertest.DecodeBody[domain.ConnectionRequest](SendUserCode(phone, page.GetUserCode()))
}

// SendDecision sends the decision "approve" or "deny".
func SendDecision(phone *servertest.Device, request domain.ConnectionRequest, decision string) servertest.Response {
	return phone.SendJSON(http.MethodPost, "/connection-requests/"+request.ID.String()+"/"+decision, nil)
}
