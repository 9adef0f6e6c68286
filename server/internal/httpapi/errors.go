package httpapi

import (
	"errors"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"

	"beres/server/internal/domain"
)

// getStatus reserves 401 for the user's own session, because the app signs out on it.
func getStatus(code domain.ErrorCode) int {
	switch code {
	case domain.ErrorCodeInvalidRequest:
		return http.StatusBadRequest
	case domain.ErrorCodeUnauthorized, domain.ErrorCodeAccountDeleted:
		return http.StatusUnauthorized
	case domain.ErrorCodeNotFound:
		return http.StatusNotFound
	case domain.ErrorCodeProposalClosed, domain.ErrorCodeProposalOutdated:
		return http.StatusConflict
	case domain.ErrorCodeCursorExpired:
		return http.StatusGone
	case domain.ErrorCodeTooLarge:
		return http.StatusRequestEntityTooLarge
	case domain.ErrorCodeRateLimited:
		return http.StatusTooManyRequests
	case domain.ErrorCodeInternal:
		return http.StatusInternalServerError
	case domain.ErrorCodeMailFailed, domain.ErrorCodeProviderUnavailable:
		return http.StatusBadGateway
	case domain.ErrorCodeUnavailable:
		return http.StatusServiceUnavailable
	default:
		return http.StatusUnprocessableEntity
	}
}

// respondError sends an APIError as it is, and hides any other error from the client.
func respondError(c *gin.Context, err error) {
	apiError, ok := errors.AsType[*domain.APIError](err)
	if !ok {
		slog.ErrorContext(c, "request failed", "route", c.FullPath(), "error", err)
		apiError = &domain.APIError{Code: domain.ErrorCodeInternal, Message: "internal server error"}
	}
	c.AbortWithStatusJSON(getStatus(apiError.Code), apiError)
}

func respondBindError(c *gin.Context, err error) {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		respondError(c, domain.Errorf(domain.ErrorCodeTooLarge, "request body exceeds %d bytes", sizeError.Limit))
		return
	}
	respondError(c, domain.Errorf(domain.ErrorCodeInvalidRequest, "%v", err))
}
