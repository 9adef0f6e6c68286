package oauth

import "fmt"

// The error codes of RFC 6749, RFC 6750, RFC 7591 and RFC 8707.
const (
	CodeAccessDenied            = "access_denied"
	CodeInsufficientScope       = "insufficient_scope"
	CodeInvalidClient           = "invalid_client"
	CodeInvalidClientMetadata   = "invalid_client_metadata"
	CodeInvalidGrant            = "invalid_grant"
	CodeInvalidRedirectURI      = "invalid_redirect_uri"
	CodeInvalidRequest          = "invalid_request"
	CodeInvalidTarget           = "invalid_target"
	CodeInvalidToken            = "invalid_token"
	CodeUnsupportedGrantType    = "unsupported_grant_type"
	CodeUnsupportedResponseType = "unsupported_response_type"
)

// Error is an OAuth error response.
type Error struct {
	Code        string `json:"error"`
	Description string `json:"error_description"`
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Description
}

// newError returns an Error. args must hold no caller input, because descriptions are logged.
func newError(code, format string, args ...any) *Error {
	return &Error{Code: code, Description: fmt.Sprintf(format, args...)}
}
