package llm_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
	"beres/server/internal/llm"
	"beres/server/internal/llm/llmtest"
)

const (
	keyRejected = domain.FallbackReasonKeyRejected
	noCredit    = domain.FallbackReasonNoCredit
	rateLimited = domain.FallbackReasonRateLimited
	unavailable = domain.FallbackReasonProviderUnavailable
)

type errorCase struct {
	name     string
	expected domain.FallbackReason
	response llmtest.Response
}

func assertReasons(t *testing.T, provider domain.AiProvider, cases []errorCase) {
	cases = append(cases,
		errorCase{"proxy error page", unavailable, llmtest.Response{Status: 502, Body: "<html>" + userKey}},
		errorCase{"200 that is not JSON", unavailable, llmtest.Response{Status: 200, Body: "<html>" + userKey}})
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			server := llmtest.Start(t, testCase.response)

			_, err := parseInput(t, server, provider)

			var actual *llm.ProviderError
			require.ErrorAs(t, err, &actual)
			assert.Equal(t, testCase.expected, actual.Reason)
			assert.NotContains(t, err.Error(), userKey)
			assert.Len(t, server.ListRequests(), 1)
		})
	}
}

func addRetryAfter(response llmtest.Response) llmtest.Response {
	response.Header = http.Header{"Retry-After": {"30"}}
	return response
}

func TestGeminiErrors(t *testing.T) {
	newError := func(code int, status, message, detail string) llmtest.Response {
		return llmtest.Response{Status: code, Body: fmt.Sprintf(`{"error":{"code":%d,"status":%q,"message":%q,"details":[%s]}}`, code, status, message, detail)}
	}
	assertReasons(t, gemini, []errorCase{
		{"invalid key", keyRejected, newError(400, "INVALID_ARGUMENT", "API key not valid. Please pass a valid API key.", `{"reason":"API_KEY_INVALID"}`)},
		{"expired key", keyRejected, newError(400, "INVALID_ARGUMENT", "API key expired. Please renew the API key.", `{"reason":"API_KEY_INVALID"}`)},
		{"retired key", keyRejected, newError(401, "UNAUTHENTICATED", "Invalid credentials.", `{"reason":"ACCESS_TOKEN_TYPE_UNSUPPORTED"}`)},
		{"leaked key", keyRejected, newError(403, "PERMISSION_DENIED", "Your API key was reported as leaked.", "")},
		{"no credit", noCredit, newError(402, "RESOURCE_EXHAUSTED", "No credit.", "")},
		{"depleted prepayment", noCredit, newError(429, "RESOURCE_EXHAUSTED", "Your prepayment credits are depleted.", "")},
		{"daily quota", noCredit, newError(429, "RESOURCE_EXHAUSTED", "Quota exceeded.", `{"violations":[{"quotaId":"GenerateRequestsPerDayPerProject"}]}`)},
		{"no free tier", noCredit, newError(400, "FAILED_PRECONDITION", "The free tier is not available in your country.", "")},
		{"rate limit", rateLimited, newError(429, "RESOURCE_EXHAUSTED", "Quota exceeded.", `{"retryDelay":"20s"}`)},
		{"overload", unavailable, newError(503, "UNAVAILABLE", "The model is overloaded.", "")},
		{"other 400", unavailable, newError(400, "INVALID_ARGUMENT", "Invalid JSON payload.", "")},
	})
}

func TestAnthropicErrors(t *testing.T) {
	newError := func(status int, errorType, message, details string) llmtest.Response {
		return llmtest.Response{Status: status, Body: fmt.Sprintf(
			`{"type":"error","error":{"type":%q,"message":%q,"details":{%s}},"request_id":"req_1"}`, errorType, message, details)}
	}
	assertReasons(t, claude, []errorCase{
		{"invalid or expired key", keyRejected, newError(401, "authentication_error", "invalid x-api-key", "")},
		{"organization key", keyRejected, newError(400, "invalid_request_error", "The anthropic-workspace-id header is required.", "")},
		{"key without permission", keyRejected, newError(403, "permission_error", "Not allowed.", "")},
		{"low balance", noCredit, newError(400, "invalid_request_error", "Your credit balance is too low to access the API.", "")},
		{"billing error", noCredit, newError(402, "billing_error", "Payment required.", "")},
		{"own spend limit", noCredit, newError(400, "invalid_request_error", "You have reached your specified API usage limits.", "")},
		{"tier cap", noCredit, newError(429, "rate_limit_error", "Limit reached.", `"error_code":"enforced_spend_limit_reached"`)},
		{"rate limit", rateLimited, addRetryAfter(newError(429, "rate_limit_error", "Too many requests.", ""))},
		{"overload", unavailable, newError(529, "overloaded_error", "Overloaded", "")},
		{"internal error", unavailable, newError(500, "api_error", "Internal error", "")},
		{"gateway timeout", unavailable, newError(504, "timeout_error", "Timeout", "")},
	})
}

func TestOpenRouterErrors(t *testing.T) {
	newError := func(code int, message, metadata string) llmtest.Response {
		return llmtest.Response{Status: code, Body: fmt.Sprintf(`{"error":{"code":%d,"message":%q,"metadata":{%s}}}`, code, message, metadata)}
	}
	assertReasons(t, openRouter, []errorCase{
		{"invalid key", keyRejected, newError(401, "Invalid API key", "")},
		{"unknown user", keyRejected, newError(401, "User not found.", "")},
		{"expired key", keyRejected, newError(401, "API key expired", "")},
		{"no credit", noCredit, newError(402, "Insufficient credits", "")},
		{"temporary 402", rateLimited, addRetryAfter(newError(402, "Insufficient credits", ""))},
		{"exhausted key limit", noCredit, newError(403, "Key limit exceeded", `"limit_source":"key"`)},
		{"moderation", unavailable, newError(403, "Input was flagged", `"reasons":["violence"]`)},
		{"rate limit", rateLimited, newError(429, "Rate limit exceeded", "")},
		{"overload", unavailable, newError(503, "Overloaded", `"error_type":"provider_overloaded"`)},
		{"upstream failure", unavailable, newError(502, "Bad gateway", "")},
		{"timeout", unavailable, newError(408, "Timeout", "")},
		{"error in a 200", noCredit, llmtest.Response{Status: 200, Body: `{"error":{"code":402,"message":"Insufficient credits"}}`}},
		{"error in a choice", rateLimited, llmtest.Response{Status: 200, Body: `{"choices":[{"finish_reason":"error","error":{"code":429}}]}`}},
	})
}
