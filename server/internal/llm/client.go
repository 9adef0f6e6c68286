// Package llm parses a message with the user's own key for Gemini, Claude or OpenRouter.
package llm

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"beres/server/internal/domain"
	"beres/server/internal/parser"
)

const (
	// MaxParseDuration bounds Parse, which makes at most two calls.
	MaxParseDuration = 2 * callTimeout

	callTimeout = 25 * time.Second
	// checkTimeout ends a key test before the app's 15-second timeout does.
	checkTimeout = 12 * time.Second
	// maxOutputTokens includes the model's thinking.
	maxOutputTokens = 8192
)

// Config holds each provider's address and model id.
type Config struct {
	GeminiBaseURL     string `env:"GEMINI_BASE_URL" envDefault:"https://generativelanguage.googleapis.com" validate:"http_url"`
	GeminiModel       string `env:"GEMINI_MODEL" envDefault:"gemini-3.5-flash-lite"`
	AnthropicBaseURL  string `env:"ANTHROPIC_BASE_URL" envDefault:"https://api.anthropic.com" validate:"http_url"`
	AnthropicModel    string `env:"ANTHROPIC_MODEL" envDefault:"claude-haiku-5-5"`
	OpenRouterBaseURL string `env:"OPENROUTER_BASE_URL" envDefault:"https://openrouter.ai/api/v1" validate:"http_url"`
	OpenRouterModel   string `env:"OPENROUTER_MODEL" envDefault:"google/gemini-3.5-flash-lite"`
}

// Credential is a user's key for one provider.
type Credential struct {
	Provider domain.AiProvider
	Key      string
}

// Client calls the providers. It holds no key.
type Client struct {
	config     Config
	httpClient *http.Client
}

// NewClient returns a Client.
func NewClient(config Config) *Client {
	// A redirect would forward the key's header to another address.
	refuseRedirect := func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }
	return &Client{config: config, httpClient: &http.Client{CheckRedirect: refuseRedirect}}
}

// Parse returns the validated meaning of input. It repeats the call once after an invalid reply,
// and then returns ErrInvalidReply. A failed call is a *ProviderError.
func (c *Client) Parse(ctx context.Context, credential Credential, input Input) (parser.Result, error) {
	result, err := c.parseOnce(ctx, credential, input)
	if errors.Is(err, ErrInvalidReply) {
		return c.parseOnce(ctx, credential, input)
	}
	return result, err
}

// CheckCredential makes one call with the production model and schema, because only that proves
// the key, its credit and its access to the model together. The reply's content is irrelevant.
func (c *Client) CheckCredential(ctx context.Context, credential Credential, now time.Time) error {
	ctx, cancel := context.WithTimeout(ctx, checkTimeout)
	defer cancel()
	if _, err := c.parseOnce(ctx, credential, Input{Text: "hello", TypedAt: now.UTC()}); !errors.Is(err, ErrInvalidReply) {
		return err
	}
	return nil
}

func (c *Client) parseOnce(ctx context.Context, credential Credential, input Input) (parser.Result, error) {
	content, err := encodeInput(input)
	if err != nil {
		return parser.Result{}, err
	}
	ctx, cancel := context.WithTimeout(ctx, callTimeout)
	defer cancel()
	reply, err := c.generateReply(ctx, credential, content)
	if err != nil {
		return parser.Result{}, err
	}
	return decodeReply(reply)
}

func (c *Client) generateReply(ctx context.Context, credential Credential, content string) (string, error) {
	// With an empty key, an SDK would use one from the server's environment.
	if validate.Var(credential.Key, "required,printascii") != nil {
		return "", &ProviderError{Reason: domain.FallbackReasonKeyRejected}
	}
	switch credential.Provider {
	case domain.AiProviderGemini:
		return c.callGemini(ctx, credential.Key, content)
	case domain.AiProviderClaude:
		return c.callAnthropic(ctx, credential.Key, content)
	case domain.AiProviderOpenrouter:
		return c.callOpenRouter(ctx, credential.Key, content)
	default:
		return "", fmt.Errorf("provider %q is unknown", credential.Provider)
	}
}
