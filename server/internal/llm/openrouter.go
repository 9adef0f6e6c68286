package llm

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/samber/lo"

	"beres/server/internal/domain"
)

const maxResponseBytes = 1 << 20

type openRouterError struct {
	Code     int `json:"code"`
	Metadata struct {
		LimitSource string `json:"limit_source"`
	} `json:"metadata"`
}

type openRouterChoice struct {
	Error        *openRouterError `json:"error"`
	FinishReason string           `json:"finish_reason"`
	Message      struct {
		Content string `json:"content"`
	} `json:"message"`
}

type openRouterResponse struct {
	Error   *openRouterError   `json:"error"`
	Choices []openRouterChoice `json:"choices"`
}

func (c *Client) callOpenRouter(ctx context.Context, key, content string) (string, error) {
	request, err := c.buildOpenRouterRequest(ctx, key, content)
	if err != nil {
		return "", fmt.Errorf("build OpenRouter request: %w", err)
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		return "", errNoResponse
	}
	defer response.Body.Close()

	var body openRouterResponse
	decodeErr := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&body)
	choice := lo.FirstOrEmpty(body.Choices)
	// An error can also arrive inside a 200, at the top level or in the choice.
	if apiError := cmp.Or(body.Error, choice.Error); apiError != nil || response.StatusCode != http.StatusOK {
		return "", classifyOpenRouterError(lo.FromPtr(apiError), response)
	}
	if decodeErr != nil {
		return "", errNoResponse
	}
	if choice.FinishReason != "stop" {
		return "", ErrInvalidReply
	}
	return choice.Message.Content, nil
}

func (c *Client) buildOpenRouterRequest(ctx context.Context, key, content string) (*http.Request, error) {
	body, err := json.Marshal(map[string]any{
		"model":      c.config.OpenRouterModel,
		"max_tokens": maxOutputTokens,
		"messages":   []map[string]string{{"role": "system", "content": systemPrompt}, {"role": "user", "content": content}},
		"response_format": map[string]any{
			"type":        "json_schema",
			"json_schema": map[string]any{"name": "parsed_message", "strict": true, "schema": replySchema},
		},
		// Only upstream providers that accept the schema and do not store prompts.
		"provider": map[string]any{"require_parameters": true, "data_collection": "deny"},
	})
	if err != nil {
		return nil, err
	}
	endpoint := strings.TrimSuffix(c.config.OpenRouterBaseURL, "/") + "/chat/completions"
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Authorization", "Bearer "+key)
	request.Header.Set("Content-Type", "application/json")
	return request, nil
}

// classifyOpenRouterError does not blame the key for a 403, which can mean moderation or a region.
func classifyOpenRouterError(apiError openRouterError, response *http.Response) *ProviderError {
	status := cmp.Or(apiError.Code, response.StatusCode)
	reason := classifyStatus(status)
	switch {
	case status == http.StatusForbidden && apiError.Metadata.LimitSource != "":
		reason = domain.FallbackReasonNoCredit
	case status == http.StatusPaymentRequired && response.Header.Get("Retry-After") != "":
		reason = domain.FallbackReasonRateLimited
	}
	return &ProviderError{Reason: reason, Status: status}
}
