package llm

import (
	"context"
	"errors"
	"net/http"

	"github.com/anthropics/anthropic-sdk-go/v2"
	"github.com/anthropics/anthropic-sdk-go/v2/option"
	"github.com/samber/lo"

	"beres/server/internal/domain"
)

func (c *Client) callAnthropic(ctx context.Context, key, content string) (string, error) {
	client := anthropic.NewClient(
		option.WithoutEnvironmentDefaults(),
		option.WithAPIKey(key),
		option.WithBaseURL(c.config.AnthropicBaseURL),
		option.WithHTTPClient(c.httpClient),
		// The built-in parser answers at once, so the user never waits for a retry.
		option.WithMaxRetries(0),
	)
	message, err := client.Messages.New(ctx, anthropic.MessageNewParams{
		Model:        c.config.AnthropicModel,
		MaxTokens:    maxOutputTokens,
		System:       []anthropic.TextBlockParam{{Text: systemPrompt}},
		Messages:     []anthropic.MessageParam{anthropic.NewUserMessage(anthropic.NewTextBlock(content))},
		OutputConfig: anthropic.OutputConfigParam{Format: anthropic.JSONOutputFormatParam{Schema: replySchema}},
	})
	if apiError, ok := errors.AsType[*anthropic.Error](err); ok {
		return "", &ProviderError{Reason: classifyAnthropicError(apiError), Status: apiError.StatusCode}
	}
	if err != nil {
		return "", errNoResponse
	}
	// A thinking block can precede the text.
	block, hasText := lo.Find(message.Content, func(block anthropic.ContentBlockUnion) bool { return block.Type == "text" })
	if !hasText || message.StopReason != anthropic.StopReasonEndTurn {
		return "", ErrInvalidReply
	}
	return block.Text, nil
}

// classifyAnthropicError reads the body too: no credit can be a 400 or a 429, and a key that needs
// a workspace header is a 400.
func classifyAnthropicError(apiError *anthropic.Error) domain.FallbackReason {
	switch body := apiError.RawJSON(); {
	case apiError.StatusCode == http.StatusForbidden, containsAny(body, "anthropic-workspace-id"):
		return domain.FallbackReasonKeyRejected
	case containsAny(body, "credit balance is too low", "You have reached your specified", "enforced_spend_limit_reached"):
		return domain.FallbackReasonNoCredit
	default:
		return classifyStatus(apiError.StatusCode)
	}
}
