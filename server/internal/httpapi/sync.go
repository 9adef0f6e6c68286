package httpapi

import (
	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"beres/server/internal/domain"
)

// PullChanges handles GET /sync.
func (h *Handlers) PullChanges(c *gin.Context, params domain.PullChangesParams) {
	page, err := h.Sync.Pull(c.Request.Context(), getUserID(c), lo.FromPtr(params.Since))
	respondJSON(c, page, err)
}

// PushMutations handles POST /sync.
func (h *Handlers) PushMutations(c *gin.Context) {
	if request, ok := bindJSON[domain.PushRequest](c); ok {
		response, err := h.Sync.Push(c.Request.Context(), getSession(c), request)
		respondJSON(c, response, err)
	}
}
