package httpapi

import (
	"context"
	"time"

	"github.com/gin-gonic/gin"

	"beres/server/internal/domain"
)

const readinessTimeout = 2 * time.Second

// GetLiveness handles GET /health/live.
func (h *Handlers) GetLiveness(c *gin.Context) {
	respondNoContent(c, nil)
}

// GetReadiness handles GET /health/ready.
func (h *Handlers) GetReadiness(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), readinessTimeout)
	defer cancel()
	if err := h.PingDatabase(ctx); err != nil {
		respondError(c, domain.Errorf(domain.ErrorCodeUnavailable, "the database is unreachable"))
		return
	}
	respondNoContent(c, nil)
}
