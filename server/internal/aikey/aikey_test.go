package aikey_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"

	"beres/server/internal/aikey"
	"beres/server/internal/domain"
	"beres/server/internal/llm/llmtest"
	"beres/server/internal/records"
	"beres/server/internal/servertest"
)

const geminiKey = "AIza-secret-value-9876"

var (
	validReply      = llmtest.NewReply(domain.AiProviderGemini, `{"items":[]}`)
	invalidKeyError = llmtest.Response{Status: 400, Body: `{"error":{"code":400,"status":"INVALID_ARGUMENT",
		"message":"API key not valid. Please pass a valid API key.","details":[{"reason":"API_KEY_INVALID"}]}}`}
)

func startPhone(t *testing.T, responses ...llmtest.Response) (*servertest.Device, *llmtest.Server) {
	provider := llmtest.Start(t, responses...)
	return servertest.Start(t, provider.GetEnvironment()).SignIn("sari@example.com"), provider
}

func submitKey(phone *servertest.Device, provider domain.AiProvider, key string) servertest.Response {
	return phone.SendJSON(http.MethodPost, "/ai/key/test", domain.AiKeyRequest{Provider: provider, Key: key})
}

func submitGeminiKey(phone *servertest.Device) servertest.Response {
	return submitKey(phone, domain.AiProviderGemini, geminiKey)
}

func loadKey(t *testing.T, phone *servertest.Device) (key string, err error) {
	err = phone.Server.Store.Read(t.Context(), phone.UserID, func(tx *records.Tx) error {
		key, err = aikey.LoadKey(t.Context(), tx)
		return err
	})
	return key, err
}

func TestAcceptance8InvalidGeminiKeyIsRejectedAndAiModeIsUnchanged(t *testing.T) {
	phone, _ := startPhone(t, invalidKeyError)
	expected := servertest.GetOnly[domain.Profile](phone)

	assert.Equal(t, domain.ErrorCodeKeyRejected, submitGeminiKey(phone).GetErrorCode())
	assert.Equal(t, expected, servertest.GetOnly[domain.Profile](phone))
}

func TestWorkingKeyIsSelectedInTheProfile(t *testing.T) {
	phone, _ := startPhone(t, validReply)

	submitGeminiKey(phone).RequireSuccess()

	profile := servertest.GetOnly[domain.Profile](phone)
	assert.Equal(t, domain.AiModeOwnKey, profile.AiMode)
	assert.Equal(t, &domain.SavedAiKey{Provider: domain.AiProviderGemini, Last4: "9876"}, profile.AiKey)
}

func TestKeyIsSavedWithoutSurroundingWhitespace(t *testing.T) {
	phone, _ := startPhone(t, validReply)

	submitKey(phone, domain.AiProviderGemini, " "+geminiKey+"\n").RequireSuccess()

	actual, _ := loadKey(t, phone)
	assert.Equal(t, geminiKey, actual)
}

func TestKeyTestMakesOneProviderCall(t *testing.T) {
	phone, provider := startPhone(t, validReply)

	submitGeminiKey(phone).RequireSuccess()

	assert.Len(t, provider.ListRequests(), 1)
}

func TestFailedTestNamesTheCauseAndNeverAnswers401(t *testing.T) {
	phone, provider := startPhone(t)
	for status, expected := range map[int]domain.ErrorCode{
		401: domain.ErrorCodeKeyRejected, 402: domain.ErrorCodeNoCredit, 429: domain.ErrorCodeRateLimited, 503: domain.ErrorCodeProviderUnavailable,
	} {
		provider.Reset(llmtest.Response{Status: status})

		response := submitKey(phone, domain.AiProviderClaude, "sk-ant-1234")

		assert.Equal(t, expected, response.GetErrorCode())
		assert.NotEqual(t, http.StatusUnauthorized, response.Status)
	}
}

func TestWorkingKeyReplacesTheSavedOne(t *testing.T) {
	phone, _ := startPhone(t, validReply, llmtest.NewReply(domain.AiProviderClaude, `{"items":[]}`))
	submitGeminiKey(phone).RequireSuccess()

	submitKey(phone, domain.AiProviderClaude, "sk-ant-1234").RequireSuccess()

	actual, _ := loadKey(t, phone)
	assert.Equal(t, "sk-ant-1234", actual)
	assert.Equal(t, domain.AiProviderClaude, servertest.GetOnly[domain.Profile](phone).AiKey.Provider)
}

func TestRejectedKeyKeepsTheSavedOne(t *testing.T) {
	phone, _ := startPhone(t, validReply, invalidKeyError)
	submitGeminiKey(phone).RequireSuccess()

	submitKey(phone, domain.AiProviderGemini, "mistyped")

	actual, _ := loadKey(t, phone)
	assert.Equal(t, geminiKey, actual)
}

func TestDeletingTheKeySelectsTheBuiltInModel(t *testing.T) {
	phone, _ := startPhone(t, validReply)
	submitGeminiKey(phone).RequireSuccess()

	phone.SendJSON(http.MethodDelete, "/ai/key", nil).RequireSuccess()

	profile := servertest.GetOnly[domain.Profile](phone)
	assert.Equal(t, domain.AiModeBuiltin, profile.AiMode)
	assert.Nil(t, profile.AiKey)
	_, err := loadKey(t, phone)
	assert.ErrorIs(t, err, pgx.ErrNoRows)
}

func TestAnotherUsersDeletionKeepsTheKey(t *testing.T) {
	phone, _ := startPhone(t, validReply)
	submitGeminiKey(phone).RequireSuccess()

	phone.Server.SignIn("budi@example.com").SendJSON(http.MethodDelete, "/ai/key", nil).RequireSuccess()

	actual, _ := loadKey(t, phone)
	assert.Equal(t, geminiKey, actual)
}

func TestSyncAndExportHoldOnlyTheLastFourCharacters(t *testing.T) {
	phone, _ := startPhone(t, validReply)
	submitGeminiKey(phone).RequireSuccess()

	for _, path := range []string{"/sync", "/account/export"} {
		body := string(phone.SendJSON(http.MethodGet, path, nil).Body)
		assert.Contains(t, body, `"last4":"9876"`)
		assert.NotContains(t, body, "secret-value")
	}
}

func TestKeyTestsAreRateLimited(t *testing.T) {
	phone, provider := startPhone(t, invalidKeyError)
	for range 10 {
		submitGeminiKey(phone)
	}

	assert.Equal(t, domain.ErrorCodeRateLimited, submitGeminiKey(phone).GetErrorCode())
	assert.Len(t, provider.ListRequests(), 10)
	phone.Server.Clock.Advance(time.Hour)
	assert.Equal(t, domain.ErrorCodeKeyRejected, submitGeminiKey(phone).GetErrorCode())
}

func TestInvalidRequestMakesNoCall(t *testing.T) {
	phone, provider := startPhone(t, validReply)

	assert.Equal(t, domain.ErrorCodeInvalidRequest, submitKey(phone, "other", geminiKey).GetErrorCode())
	assert.Equal(t, domain.ErrorCodeInvalidRequest, submitKey(phone, domain.AiProviderGemini, strings.Repeat("k", 501)).GetErrorCode())
	assert.Empty(t, provider.ListRequests())
}
