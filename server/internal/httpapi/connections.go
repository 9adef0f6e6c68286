package httpapi

import (
	"github.com/gin-gonic/gin"

	"beres/server/internal/domain"
)

// LookUpConnectionRequest handles POST /connection-requests/lookup.
func (h *Handlers) LookUpConnectionRequest(c *gin.Context) {
	if body, ok := bindJSON[domain.ConnectionCode](c); ok {
		request, err := h.OAuth.LookUpRequest(c.Request.Context(), getUserID(c), body.Code, c.ClientIP())
		respondJSON(c, request, err)
	}
}

// ApproveConnectionRequest handles POST /connection-requests/{id}/approve.
func (h *Handlers) ApproveConnectionRequest(c *gin.Context, id domain.PathID) {
	respondNoContent(c, h.OAuth.DecideRequest(c.Request.Context(), getUserID(c), id, true))
}

// DenyConnectionRequest handles POST /connection-requests/{id}/deny.
func (h *Handlers) DenyConnectionRequest(c *gin.Context, id domain.PathID) {
	respondNoContent(c, h.OAuth.DecideRequest(c.Request.Context(), getUserID(c), id, false))
}

// RevokeConnection handles DELETE /connections/{id}.
func (h *Handlers) RevokeConnection(c *gin.Context, id domain.PathID) {
	respondNoContent(c, h.OAuth.RevokeConnection(c.Request.Context(), getUserID(c), id))
}
