package httpapi

import (
	"cmp"
	"io"
	"net/url"

	"github.com/gin-gonic/gin"

	"beres/server/internal/domain"
	"beres/server/internal/statement"
)

// UploadStatement handles POST /statements.
func (h *Handlers) UploadStatement(c *gin.Context) {
	file, err := readStatementFile(c)
	if err != nil {
		respondBindError(c, err)
		return
	}
	preview, err := h.Statements.Upload(c.Request.Context(), getUserID(c), file)
	respondJSON(c, preview, err)
}

func readStatementFile(c *gin.Context) (statement.File, error) {
	header, err := c.FormFile("file")
	if err != nil {
		return statement.File{}, err
	}
	part, err := header.Open()
	if err != nil {
		return statement.File{}, err
	}
	defer part.Close()
	content, err := io.ReadAll(part)
	// React Native percent-encodes the name. A name that does not decode is kept as it is.
	name, _ := url.PathUnescape(header.Filename)
	return statement.File{Name: cmp.Or(name, header.Filename), Content: content, Password: c.PostForm("password")}, err
}

// PreviewStatement handles POST /statements/{id}/preview.
func (h *Handlers) PreviewStatement(c *gin.Context, id domain.PathID) {
	if options, ok := bindJSON[domain.StatementOptions](c); ok {
		preview, err := h.Statements.Preview(c.Request.Context(), getUserID(c), id, options)
		respondJSON(c, preview, err)
	}
}

// ConfirmStatement handles POST /statements/{id}/confirm.
func (h *Handlers) ConfirmStatement(c *gin.Context, id domain.PathID) {
	if confirmation, ok := bindJSON[domain.StatementConfirmation](c); ok {
		imported, err := h.Statements.Confirm(c.Request.Context(), getUserID(c), id, confirmation)
		respondJSON(c, imported, err)
	}
}

// DeleteStatement handles DELETE /statements/{id}.
func (h *Handlers) DeleteStatement(c *gin.Context, id domain.PathID) {
	respondNoContent(c, h.Statements.Delete(c.Request.Context(), getUserID(c), id))
}
