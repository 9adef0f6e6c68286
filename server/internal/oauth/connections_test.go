package oauth_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"beres/server/internal/domain"
	"beres/server/internal/oauth/oauthtest"
	"beres/server/internal/servertest"
)

func TestLookupDescribesRequest(t *testing.T) {
	_, phone, client := startServer(t)
	client.Register("Editor", loopbackURI)

	actual := oauthtest.LookUpRequest(phone, client.StartRequest(url.Values{"scope": {"summary:read offline_access"}}))

	assert.Equal(t, domain.ConnectionRequest{
		ID: actual.ID, ClientName: "Editor", RedirectHost: "127.0.0.1", IsLoopback: true,
		Scopes: []domain.Scope{domain.ScopeSummaryRead}, ExpiresAt: actual.ExpiresAt,
	}, actual)
}

func TestLookupIgnoresCaseAndSeparators(t *testing.T) {
	_, phone, client := startServer(t)
	typedCode := strings.ToLower(strings.ReplaceAll(client.StartRequest().GetUserCode(), "-", " "))

	assert.Equal(t, http.StatusOK, oauthtest.SendUserCode(phone, typedCode).Status)
}

func TestCodeGuessesAreRateLimited(t *testing.T) {
	_, phone, client := startServer(t)
	page := client.StartRequest()
	for range 10 {
		assert.Equal(t, domain.ErrorCodeCodeInvalid, oauthtest.SendUserCode(phone, "AAAA-AAAA").GetErrorCode())
	}

	assert.Equal(t, domain.ErrorCodeRateLimited, oauthtest.SendUserCode(phone, page.GetUserCode()).GetErrorCode())
}

func TestRequestExpires(t *testing.T) {
	server, phone, client := startServer(t)
	page := client.StartRequest()
	request := oauthtest.LookUpRequest(phone, page)

	server.Clock.Advance(10 * time.Minute)

	assert.Equal(t, domain.ErrorCodeCodeInvalid, oauthtest.SendUserCode(phone, page.GetUserCode()).GetErrorCode())
	assert.Equal(t, domain.ErrorCodeCodeExpired, oauthtest.SendDecision(phone, request, "approve").GetErrorCode())
	assert.Equal(t, http.StatusGone, page.Reload().Status)
}

func TestRequestBelongsToUserWhoEnteredCode(t *testing.T) {
	server, phone, client := startServer(t)
	page := client.StartRequest()
	request := oauthtest.LookUpRequest(phone, page)
	otherPhone := server.SignIn("budi@example.com")

	assert.Equal(t, domain.ErrorCodeCodeInvalid, oauthtest.SendUserCode(otherPhone, page.GetUserCode()).GetErrorCode())
	assert.Equal(t, domain.ErrorCodeCodeExpired, oauthtest.SendDecision(otherPhone, request, "approve").GetErrorCode())
}

func TestRepeatedApprovalCreatesOneActiveConnection(t *testing.T) {
	_, phone, client := startServer(t)
	request := oauthtest.LookUpRequest(phone, client.StartRequest())

	oauthtest.SendDecision(phone, request, "approve").RequireSuccess()
	oauthtest.SendDecision(phone, request, "approve").RequireSuccess()

	assert.Equal(t, domain.ClientStatusActive, servertest.GetOnly[domain.ConnectedClient](phone).Status)
}

func TestDeniedRequestCannotBeApproved(t *testing.T) {
	_, phone, client := startServer(t)
	request := oauthtest.LookUpRequest(phone, client.StartRequest())
	oauthtest.SendDecision(phone, request, "deny").RequireSuccess()

	assert.Equal(t, domain.ErrorCodeCodeExpired, oauthtest.SendDecision(phone, request, "approve").GetErrorCode())
	assert.Empty(t, servertest.List[domain.ConnectedClient](phone))
}

func getConnectionPath(phone *servertest.Device) string {
	return "/connections/" + servertest.GetOnly[domain.ConnectedClient](phone).ID.String()
}

func TestRevocationDestroysTokensOnEveryReplica(t *testing.T) {
	server, phone, client := startServer(t)
	tokens := client.LinkUser(phone)
	client.Server = server.StartReplica()
	assert.Equal(t, http.StatusOK, listTools(client.Server, tokens.AccessToken).Code)

	phone.SendJSON(http.MethodDelete, getConnectionPath(phone), nil).RequireSuccess()

	assert.Equal(t, http.StatusUnauthorized, listTools(client.Server, tokens.AccessToken).Code)
	assert.Equal(t, "invalid_grant", client.RefreshTokens(tokens.RefreshToken).ErrorCode)
}

func TestOtherUserCannotRevokeConnection(t *testing.T) {
	server, phone, client := startServer(t)
	tokens := client.LinkUser(phone)

	response := server.SignIn("budi@example.com").SendJSON(http.MethodDelete, getConnectionPath(phone), nil)

	assert.Equal(t, domain.ErrorCodeNotFound, response.GetErrorCode())
	assert.Equal(t, http.StatusOK, listTools(server, tokens.AccessToken).Code)
}

func TestAccountDeletionDestroysTokens(t *testing.T) {
	server, phone, client := startServer(t)
	tokens := client.LinkUser(phone)

	phone.SendJSON(http.MethodDelete, "/account", nil).RequireSuccess()

	assert.Equal(t, http.StatusUnauthorized, listTools(server, tokens.AccessToken).Code)
	assert.Equal(t, "invalid_grant", client.RefreshTokens(tokens.RefreshToken).ErrorCode)
}

func TestJobRevokesConnectionThatNeverObtainedTokens(t *testing.T) {
	server, phone, client := startServer(t)
	client.ObtainCode(phone)

	server.Clock.Advance(time.Hour)
	server.RunJobs()

	assert.Equal(t, domain.ClientStatusRevoked, servertest.GetOnly[domain.ConnectedClient](phone).Status)
}
