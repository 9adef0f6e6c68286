package oauth_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"beres/server/internal/oauth/oauthtest"
)

func TestApprovalRedirectsWithCodeStateAndIssuer(t *testing.T) {
	server, phone, client := startServer(t)
	page := client.StartRequest()
	oauthtest.SendDecision(phone, oauthtest.LookUpRequest(phone, page), "approve").RequireSuccess()

	redirect := page.Reload()

	assert.Equal(t, http.StatusSeeOther, redirect.Status)
	assert.True(t, strings.HasPrefix(redirect.Header.Get("Location"), client.RedirectURI+"?code="))
	assert.Subset(t, redirect.GetCallbackQuery(), url.Values{"state": {oauthtest.State}, "iss": {server.URL}})
}

func TestDenialRedirectsWithErrorStateAndIssuer(t *testing.T) {
	server, phone, client := startServer(t)
	page := client.StartRequest()
	oauthtest.SendDecision(phone, oauthtest.LookUpRequest(phone, page), "deny").RequireSuccess()

	expected := url.Values{"error": {"access_denied"}, "state": {oauthtest.State}, "iss": {server.URL}}
	assert.Equal(t, expected, page.Reload().GetCallbackQuery())
}

func TestMetadataClientsLink(t *testing.T) {
	server, phone, client := startServer(t)
	for client.RedirectURI, client.ID = range map[string]string{
		"https://chatgpt.com/connector_platform_oauth_redirect": "https://chatgpt.com/oauth/client.json",
		"http://localhost:4000/callback":                        "https://claude.ai/oauth/claude-code-client-metadata",
		"http://127.0.0.1:4001/callback":                        "https://claude.ai/oauth/claude-code-client-metadata",
	} {
		assert.Equal(t, http.StatusOK, listTools(server, client.LinkUser(phone).AccessToken).Code, client.RedirectURI)
	}
}

func TestUnregisteredRedirectOrClientIsNeverRedirected(t *testing.T) {
	_, _, client := startServer(t)
	for _, override := range []url.Values{
		{"redirect_uri": {"https://client.example/callback"}},
		{"redirect_uri": {client.RedirectURI + "/"}},
		{"redirect_uri": {"https://claude.ai:8443/api/mcp/auth_callback"}},
		{"redirect_uri": {"https://chatgpt.com/connector_platform_oauth_redirect"}},
		{"redirect_uri": {""}},
		{"client_id": {"https://client.example/metadata.json"}},
		{"state": {"nul\x00"}},
	} {
		page := client.StartRequest(override)
		assert.Equal(t, http.StatusBadRequest, page.Status, override)
		assert.Empty(t, page.Header.Get("Location"), override)
	}
}

func TestInvalidParameterIsReportedToClient(t *testing.T) {
	server, _, client := startServer(t)
	for _, testCase := range []struct{ name, value, expected string }{
		{"code_challenge", "", "invalid_request"},
		{"code_challenge_method", "plain", "invalid_request"},
		{"response_type", "token", "unsupported_response_type"},
		{"resource", "https://other.example/mcp", "invalid_target"},
	} {
		actual := client.StartRequest(url.Values{testCase.name: {testCase.value}}).GetCallbackQuery()
		assert.Subset(t, actual, url.Values{"error": {testCase.expected}, "iss": {server.URL}}, testCase.name)
	}
}

func TestOnlyStartingBrowserFinishesRequest(t *testing.T) {
	_, phone, client := startServer(t)
	page := client.StartRequest()
	oauthtest.SendDecision(phone, oauthtest.LookUpRequest(phone, page), "approve").RequireSuccess()
	otherBrowser := oauthtest.NewBrowser(t)
	otherBrowser.OpenURL(client.BuildAuthorizationURL())

	assert.Equal(t, http.StatusGone, otherBrowser.OpenURL(page.URL).Status)
	otherBrowser.SetCookie(page.URL, &http.Cookie{Name: "beres_request", Value: "other"})
	assert.Equal(t, http.StatusGone, otherBrowser.OpenURL(page.URL).Status)
	assert.Equal(t, http.StatusSeeOther, page.Reload().Status)
}

func TestRequestFinishesOnce(t *testing.T) {
	_, phone, client := startServer(t)
	page := client.StartRequest()
	oauthtest.SendDecision(phone, oauthtest.LookUpRequest(phone, page), "approve").RequireSuccess()
	page.Reload()

	assert.Equal(t, http.StatusGone, page.Reload().Status)
}

func TestLateApprovalLeavesTimeToReturnToBrowser(t *testing.T) {
	server, phone, client := startServer(t)
	page := client.StartRequest()
	server.Clock.Advance(9 * time.Minute)
	oauthtest.SendDecision(phone, oauthtest.LookUpRequest(phone, page), "approve").RequireSuccess()
	server.Clock.Advance(9 * time.Minute)

	assert.NotEmpty(t, client.ExchangeCode(page.Reload().GetCallbackQuery().Get("code")).AccessToken)
}

func TestReloadedPageShowsSameCode(t *testing.T) {
	_, _, client := startServer(t)
	page := client.StartRequest()

	assert.NotEmpty(t, page.GetUserCode())
	assert.Equal(t, page.GetUserCode(), page.Reload().GetUserCode())
}

func TestAppLinkCarriesNoCode(t *testing.T) {
	_, _, client := startServer(t)

	assert.Contains(t, client.StartRequest().HTML, `href="beres://connect"`)
}

func TestPageShowsMarkupInClientNameAsText(t *testing.T) {
	_, _, client := startServer(t)
	client.Register("<b>Bold</b> {{.UserCode}}", loopbackURI)

	page := client.StartRequest()

	assert.Contains(t, page.HTML, "<h1>Link &lt;b&gt;Bold&lt;/b&gt; {{.UserCode}} to Beres</h1>")
	assert.NotContains(t, page.HTML, "<b>")
}

func TestPageLanguageFollowsBrowserUnlessSelected(t *testing.T) {
	_, _, client := startServer(t)
	browser := oauthtest.NewBrowser(t)
	browser.Language = "id-ID,id;q=0.9,en;q=0.8"

	page := browser.OpenURL(client.BuildAuthorizationURL())

	assert.Contains(t, page.HTML, "Hubungkan Claude ke Beres")
	assert.Contains(t, browser.OpenURL(page.URL+"?lang=en").HTML, "Link Claude to Beres")
}
