package auth_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
	"beres/server/internal/servertest"
)

const email = "sari@example.com"

func requestCode(server *servertest.Server, address string) servertest.Response {
	return server.NewAnonymousDevice().SendJSON(http.MethodPost, "/auth/code", domain.SignInCodeRequest{Email: address})
}

func receiveCode(server *servertest.Server, address string) string {
	requestCode(server, address).RequireSuccess()
	return server.Mailbox.GetLastCode(strings.ToLower(address))
}

func verifyCode(server *servertest.Server, code string) servertest.Response {
	request := domain.SignInRequest{Email: email, Code: code, TimeZone: new("Asia/Makassar"), Locale: new(domain.LocaleID)}
	return server.NewAnonymousDevice().SendJSON(http.MethodPost, "/auth/verify", request)
}

func getOtherCode(code string) string {
	return lo.Ternary(code == "000000", "000001", "000000")
}

func getSyncErrorCode(device *servertest.Device) domain.ErrorCode {
	return device.SendJSON(http.MethodGet, "/sync", nil).GetErrorCode()
}

func TestFirstSignInCreatesProfile(t *testing.T) {
	server := servertest.Start(t)

	session := servertest.DecodeBody[domain.Session](verifyCode(server, receiveCode(server, email)))

	actual := servertest.GetOnly[domain.Profile](&servertest.Device{Session: session, Server: server})
	assert.Equal(t, domain.Profile{
		ID: session.UserID, Email: email, TimeZone: "Asia/Makassar", Locale: domain.LocaleID,
		SummaryTime: "07:00", AiMode: domain.AiModeBuiltin, CreatedAt: actual.CreatedAt,
	}, actual)
}

func TestEmailCaseIsIgnored(t *testing.T) {
	server := servertest.Start(t)
	expected := server.SignIn(email).UserID

	session := servertest.DecodeBody[domain.Session](verifyCode(server, receiveCode(server, "Sari@Example.com")))

	assert.Equal(t, expected, session.UserID)
}

func TestMalformedEmailIsRefused(t *testing.T) {
	server := servertest.Start(t)

	for _, address := range []string{"", "sari", "sari@example.com\r\nBcc: budi@example.com"} {
		assert.Equal(t, domain.ErrorCodeInvalidRequest, requestCode(server, address).GetErrorCode(), address)
	}
}

func TestCodeWorksAfterWrongGuess(t *testing.T) {
	server := servertest.Start(t)
	code := receiveCode(server, email)

	assert.Equal(t, domain.ErrorCodeCodeInvalid, verifyCode(server, getOtherCode(code)).GetErrorCode())
	assert.Equal(t, http.StatusOK, verifyCode(server, code).Status)
}

func TestCodeIsSingleUse(t *testing.T) {
	server := servertest.Start(t)
	code := receiveCode(server, email)

	statuses := parallel.Times(4, func(int) int { return verifyCode(server, code).Status })

	assert.Equal(t, 1, lo.Count(statuses, http.StatusOK))
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := servertest.Start(t)
	code := receiveCode(server, email)

	server.Clock.Advance(10 * time.Minute)

	assert.Equal(t, domain.ErrorCodeCodeExpired, verifyCode(server, code).GetErrorCode())
}

func TestConcurrentGuessesShareFiveAttempts(t *testing.T) {
	server := servertest.Start(t)
	code := receiveCode(server, email)

	errorCodes := parallel.Times(20, func(int) domain.ErrorCode { return verifyCode(server, getOtherCode(code)).GetErrorCode() })

	assert.Equal(t, 5, lo.Count(errorCodes, domain.ErrorCodeCodeInvalid))
	assert.Equal(t, domain.ErrorCodeCodeExpired, verifyCode(server, code).GetErrorCode())
}

func TestCodesPerEmailAreLimitedUntilWindowEnds(t *testing.T) {
	server := servertest.Start(t)
	for range 5 {
		receiveCode(server, email)
	}

	assert.Equal(t, domain.ErrorCodeRateLimited, requestCode(server, email).GetErrorCode())
	server.Clock.Advance(15 * time.Minute)
	assert.Equal(t, http.StatusNoContent, requestCode(server, email).Status)
}

func TestAddressLimitIgnoresUntrustedForwardedHeader(t *testing.T) {
	server := servertest.Start(t)
	for index := range 60 {
		receiveCode(server, fmt.Sprintf("user%d@example.com", index))
	}
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, server.URL+"/auth/code", strings.NewReader(`{"email":"`+email+`"}`))
	require.NoError(t, err)
	request.Header.Set("X-Forwarded-For", "203.0.113.7")

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusTooManyRequests, response.StatusCode)
}

func TestSignOutEndsOnlyThatSession(t *testing.T) {
	server := servertest.Start(t)
	phone, tablet := server.SignIn(email), server.SignIn(email)

	phone.SendJSON(http.MethodDelete, "/auth/session", nil).RequireSuccess()

	assert.Equal(t, domain.ErrorCodeUnauthorized, getSyncErrorCode(phone))
	assert.Empty(t, getSyncErrorCode(tablet))
}

func TestSignOutClosesSocket(t *testing.T) {
	phone := servertest.Start(t).SignIn(email)
	socket := phone.OpenSocket()

	phone.SendJSON(http.MethodDelete, "/auth/session", nil).RequireSuccess()

	var closeError *websocket.CloseError
	assert.ErrorAs(t, servertest.WaitForEvent(socket, domain.EventTypeProposalCreated), &closeError)
}

func TestOnlyActiveSessionRenewsItself(t *testing.T) {
	const sixtyDays = 60 * 24 * time.Hour
	server := servertest.Start(t)
	activeDevice, idleDevice := server.SignIn(email), server.SignIn(email)

	server.Clock.Advance(sixtyDays)
	activeDevice.Pull("")
	server.Clock.Advance(sixtyDays)

	assert.Empty(t, getSyncErrorCode(activeDevice))
	assert.Equal(t, domain.ErrorCodeUnauthorized, getSyncErrorCode(idleDevice))
}

func TestUserMissingFromDatabaseIsNotReportedAsDeleted(t *testing.T) {
	phone := servertest.Start(t).SignIn(email)

	phone.Server = servertest.Start(t)

	assert.Equal(t, domain.ErrorCodeUnauthorized, getSyncErrorCode(phone))
}
