package httpapi

import (
	"github.com/gin-gonic/gin"

	"beres/server/internal/domain"
)

// RequestSignInCode handles POST /auth/code.
func (h *Handlers) RequestSignInCode(c *gin.Context) {
	if request, ok := bindJSON[domain.SignInCodeRequest](c); ok {
		respondNoContent(c, h.Auth.RequestCode(c.Request.Context(), request, c.ClientIP()))
	}
}

// VerifySignInCode handles POST /auth/verify.
func (h *Handlers) VerifySignInCode(c *gin.Context) {
	if request, ok := bindJSON[domain.SignInRequest](c); ok {
		session, err := h.Auth.SignIn(c.Request.Context(), request, c.ClientIP())
		respondJSON(c, session, err)
	}
}

// EndSession handles DELETE /auth/session.
func (h *Handlers) EndSession(c *gin.Context) {
	respondNoContent(c, h.Auth.EndSession(c.Request.Context(), getSession(c)))
}
