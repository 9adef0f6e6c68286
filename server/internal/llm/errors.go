package llm

import (
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"beres/server/internal/domain"
)

// ErrInvalidReply means that the provider answered, but with a truncated, refused or empty reply,
// or with one that does not fit the schema.
var ErrInvalidReply = errors.New("the model's reply does not fit the schema")

// ProviderError is a failed call. It omits the provider's message, which can quote the key or the text.
type ProviderError struct {
	Reason domain.FallbackReason
	// Status is the HTTP status, or zero if there was no readable response.
	Status int
}

func (e *ProviderError) Error() string {
	return fmt.Sprintf("%s (status %d)", e.Reason, e.Status)
}

// errNoResponse covers a connection error, a timeout and a response that is not the provider's format.
var errNoResponse = &ProviderError{Reason: domain.FallbackReasonProviderUnavailable}

// classifyStatus returns the meaning that status has for every provider.
func classifyStatus(status int) domain.FallbackReason {
	switch status {
	case http.StatusUnauthorized:
		return domain.FallbackReasonKeyRejected
	case http.StatusPaymentRequired:
		return domain.FallbackReasonNoCredit
	case http.StatusTooManyRequests:
		return domain.FallbackReasonRateLimited
	default:
		return domain.FallbackReasonProviderUnavailable
	}
}

func containsAny(text string, phrases ...string) bool {
	return slices.ContainsFunc(phrases, func(phrase string) bool { return strings.Contains(text, phrase) })
}
