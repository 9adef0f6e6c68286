// Package domain holds the API's types and the rules that need no I/O.
package domain

import (
	"errors"
	"fmt"
)

func (e *APIError) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// Errorf returns an error that is sent to the client. Its message must not contain a secret.
func Errorf(code ErrorCode, format string, args ...any) error {
	return &APIError{Code: code, Message: fmt.Sprintf(format, args...)}
}

// HasErrorCode reports whether err wraps an APIError with code.
func HasErrorCode(err error, code ErrorCode) bool {
	apiError, ok := errors.AsType[*APIError](err)
	return ok && apiError.Code == code
}
