package httpapi

import (
	"github.com/gin-gonic/gin"

	"beres/server/internal/domain"
)

// TestAiKey handles POST /ai/key/test.
func (h *Handlers) TestAiKey(c *gin.Context) {
	if request, ok := bindJSON[domain.AiKeyRequest](c); ok {
		respondNoContent(c, h.AiKeys.TestAndSave(c.Request.Context(), getUserID(c), request))
	}
}

// DeleteAiKey handles DELETE /ai/key.
func (h *Handlers) DeleteAiKey(c *gin.Context) {
	respondNoContent(c, h.AiKeys.Delete(c.Request.Context(), getUserID(c)))
}

// CheckRoutine handles POST /routines/check.
func (h *Handlers) CheckRoutine(c *gin.Context) {
	if request, ok := bindJSON[domain.RoutineCheckRequest](c); ok {
		response, err := h.Routines.CheckInstruction(c.Request.Context(), getUserID(c), request.Instruction)
		respondJSON(c, response, err)
	}
}

// RunRoutine handles POST /routines/{id}/run.
func (h *Handlers) RunRoutine(c *gin.Context, id domain.PathID) {
	respondNoContent(c, h.Routines.RunNow(c.Request.Context(), getUserID(c), id))
}

// ApproveProposal handles POST /proposals/{id}/approve.
func (h *Handlers) ApproveProposal(c *gin.Context, id domain.PathID) {
	respondNoContent(c, h.Proposals.Approve(c.Request.Context(), getUserID(c), id))
}

// RejectProposal handles POST /proposals/{id}/reject.
func (h *Handlers) RejectProposal(c *gin.Context, id domain.PathID) {
	respondNoContent(c, h.Proposals.Reject(c.Request.Context(), getUserID(c), id))
}
