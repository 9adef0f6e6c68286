package oauth_test

import (
	"encoding/hex"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
)

func TestCodeExchangeRejectsMismatchedParameters(t *testing.T) {
	_, phone, client := startServer(t)
	code := client.ObtainCode(phone)
	for _, testCase := range []struct{ name, value, expected string }{
		{"code_verifier", "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk", "invalid_grant"},
		{"code_verifier", "", "invalid_grant"},
		{"client_id", "https://chatgpt.com/oauth/client.json", "invalid_grant"},
		{"redirect_uri", loopbackURI, "invalid_grant"},
		{"resource", "https://other.example/mcp", "invalid_target"},
		{"grant_type", "client_credentials", "unsupported_grant_type"},
	} {
		assert.Equal(t, testCase.expected, client.ExchangeCode(code, url.Values{testCase.name: {testCase.value}}).ErrorCode, testCase.name)
	}
	assert.NotEmpty(t, client.ExchangeCode(code).AccessToken)
}

func TestReusedCodeFailsAndRevokesItsTokens(t *testing.T) {
	server, phone, client := startServer(t)
	code := client.ObtainCode(phone)
	tokens := client.ExchangeCode(code)
	assert.Equal(t, http.StatusOK, listTools(server, tokens.AccessToken).Code)

	assert.Equal(t, "invalid_grant", client.ExchangeCode(code).ErrorCode)
	assert.Equal(t, http.StatusUnauthorized, listTools(server, tokens.AccessToken).Code)
}

func TestCodeExpires(t *testing.T) {
	server, phone, client := startServer(t)
	code := client.ObtainCode(phone)

	server.Clock.Advance(5 * time.Minute)

	assert.Equal(t, "invalid_grant", client.ExchangeCode(code).ErrorCode)
}

func TestRefreshReplacesExpiredAccessToken(t *testing.T) {
	server, phone, client := startServer(t)
	tokens := client.LinkUser(phone)

	server.Clock.Advance(time.Hour)

	assert.Contains(t, listTools(server, tokens.AccessToken).Header().Get("WWW-Authenticate"), `error="invalid_token"`)
	assert.Equal(t, http.StatusOK, listTools(server, client.RefreshTokens(tokens.RefreshToken).AccessToken).Code)
}

func TestConnectionExpiresOnlyAfter90IdleDays(t *testing.T) {
	server, phone, client := startServer(t)
	tokens := client.LinkUser(phone)
	for range 2 {
		server.Clock.Advance(89 * 24 * time.Hour)
		server.RunJobs()
		tokens = client.RefreshTokens(tokens.RefreshToken)
		assert.Empty(t, tokens.ErrorCode)
	}

	server.Clock.Advance(90 * 24 * time.Hour)

	assert.Equal(t, "invalid_grant", client.RefreshTokens(tokens.RefreshToken).ErrorCode)
}

func TestParallelRefreshesInGracePeriodAllSucceed(t *testing.T) {
	server, phone, client := startServer(t)
	tokens := client.LinkUser(phone)

	accessTokens := parallel.Times(8, func(int) string { return client.RefreshTokens(tokens.RefreshToken).AccessToken })
	server.Clock.Advance(80 * time.Second)
	accessTokens = append(accessTokens, client.RefreshTokens(tokens.RefreshToken).AccessToken)

	for _, accessToken := range accessTokens {
		assert.Equal(t, http.StatusOK, listTools(server, accessToken).Code)
	}
}

func TestRefreshTokenReusedAfterGracePeriodRevokesConnection(t *testing.T) {
	server, phone, client := startServer(t)
	tokens := client.LinkUser(phone)
	rotated := client.RefreshTokens(tokens.RefreshToken)

	server.Clock.Advance(2 * time.Minute)

	assert.Equal(t, "invalid_grant", client.RefreshTokens(tokens.RefreshToken).ErrorCode)
	assert.Equal(t, http.StatusUnauthorized, listTools(server, rotated.AccessToken).Code)
}

func TestGracePeriodDoesNotForkTokenChain(t *testing.T) {
	server, phone, client := startServer(t)
	tokens := client.LinkUser(phone)
	first, second := client.RefreshTokens(tokens.RefreshToken), client.RefreshTokens(tokens.RefreshToken)

	server.Clock.Advance(time.Hour)
	assert.Empty(t, client.RefreshTokens(first.RefreshToken).ErrorCode)
	server.Clock.Advance(time.Hour)
	assert.Equal(t, "invalid_grant", client.RefreshTokens(second.RefreshToken).ErrorCode)
}

func TestConnectorTokenFailsOnAppAPI(t *testing.T) {
	_, phone, client := startServer(t)
	phone.Token = client.LinkUser(phone).AccessToken

	assert.Equal(t, http.StatusUnauthorized, phone.SendJSON(http.MethodGet, "/sync", nil).Status)
}

func TestOnlyAccessTokenWorksOnConnector(t *testing.T) {
	server, phone, client := startServer(t)
	for name, token := range map[string]string{
		"session token": phone.Token, "refresh token": client.LinkUser(phone).RefreshToken, "authorization code": client.ObtainCode(phone),
	} {
		assert.Equal(t, http.StatusUnauthorized, listTools(server, token).Code, name)
	}
}

func TestTokenFailsForOtherAudience(t *testing.T) {
	server, phone, client := startServer(t)
	tokens := client.LinkUser(phone)

	otherServer := server.StartReplica(map[string]string{"PUBLIC_URL": "https://other.example"})

	assert.Equal(t, http.StatusUnauthorized, listTools(otherServer, tokens.AccessToken).Code)
}

func TestDatabaseDumpHasNoTokenOrCode(t *testing.T) {
	server, phone, client := startServer(t)
	code := client.ObtainCode(phone)
	tokens := client.ExchangeCode(code)
	userCode := client.StartRequest().GetUserCode()

	dump := server.DumpDatabase()

	for _, secret := range []string{code, tokens.AccessToken, tokens.RefreshToken, userCode} {
		assert.NotContains(t, dump, secret)
		assert.NotContains(t, dump, hex.EncodeToString([]byte(secret)))
	}
}
