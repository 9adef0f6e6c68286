package httpapi

import "github.com/gin-gonic/gin"

// ExportAccount handles GET /account/export.
func (h *Handlers) ExportAccount(c *gin.Context) {
	export, err := h.Account.Export(c.Request.Context(), getUserID(c))
	respondJSON(c, export, err)
}

// DeleteAccount handles DELETE /account.
func (h *Handlers) DeleteAccount(c *gin.Context) {
	respondNoContent(c, h.Account.Delete(c.Request.Context(), getUserID(c)))
}
