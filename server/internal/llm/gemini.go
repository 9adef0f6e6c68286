package llm

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"google.golang.org/genai"

	"beres/server/internal/domain"
)

func (c *Client) callGemini(ctx context.Context, key, content string) (string, error) {
	// The SDK reads each of these settings from the environment unless it is explicit.
	client, err := genai.NewClient(ctx, &genai.ClientConfig{
		APIKey:      key,
		Backend:     genai.BackendGeminiAPI,
		HTTPClient:  c.httpClient,
		HTTPOptions: genai.HTTPOptions{BaseURL: c.config.GeminiBaseURL, APIVersion: "v1"},
	})
	if err != nil {
		// The SDK's error prints the configuration, key included.
		return "", errNoResponse
	}
	response, err := client.Models.GenerateContent(ctx, c.config.GeminiModel, genai.Text(content), &genai.GenerateContentConfig{
		SystemInstruction:  genai.NewContentFromText(systemPrompt, genai.RoleUser),
		MaxOutputTokens:    maxOutputTokens,
		ResponseMIMEType:   "application/json",
		ResponseJsonSchema: replySchema,
	})
	if apiError, ok := errors.AsType[genai.APIError](err); ok {
		return "", &ProviderError{Reason: classifyGeminiError(apiError), Status: apiError.Code}
	}
	if err != nil {
		return "", errNoResponse
	}
	if len(response.Candidates) == 0 || response.Candidates[0].FinishReason != genai.FinishReasonStop {
		return "", ErrInvalidReply
	}
	return response.Text(), nil
}

// classifyGeminiError reads the body too: an invalid key is a 400, and no credit can be a 429.
func classifyGeminiError(apiError genai.APIError) domain.FallbackReason {
	description := fmt.Sprint(apiError.Message, apiError.Details)
	switch {
	case apiError.Code == http.StatusForbidden, containsAny(description, "API_KEY_INVALID", "API key not valid", "API key expired"):
		return domain.FallbackReasonKeyRejected
	case apiError.Status == "FAILED_PRECONDITION", containsAny(description, "credits are depleted", "PerDay"):
		return domain.FallbackReasonNoCredit
	default:
		return classifyStatus(apiError.Code)
	}
}
