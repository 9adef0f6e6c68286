package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

// bindJSON decodes and validates the request body. If it returns false, it has responded.
func bindJSON[Body any](c *gin.Context) (Body, bool) {
	var body Body
	err := c.ShouldBindJSON(&body)
	if err != nil {
		respondBindError(c, err)
	}
	return body, err == nil
}

func respondJSON(c *gin.Context, body any, err error) {
	if err != nil {
		respondError(c, err)
		return
	}
	c.JSON(http.StatusOK, body)
}

func respondNoContent(c *gin.Context, err error) {
	if err != nil {
		respondError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}
