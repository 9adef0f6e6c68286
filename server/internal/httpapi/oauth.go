package httpapi

import (
	"errors"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/binding"

	"beres/server/internal/oauth"
	"beres/server/internal/oauth/page"
)

// registerConnectorRoutes adds the OAuth and MCP endpoints, which are outside the contract and take no session.
func (h *Handlers) registerConnectorRoutes(router gin.IRoutes) {
	router.GET(oauth.ResourceMetadataPath, h.getResourceMetadata)
	router.GET(oauth.ResourceMetadataPath+oauth.ResourcePath, h.getResourceMetadata)
	router.GET(oauth.ServerMetadataPath, h.getServerMetadata)
	router.POST(oauth.RegistrationPath, h.registerClient)
	router.GET(oauth.AuthorizationPath, h.startAuthorization)
	router.GET(oauth.RequestPathPrefix+":id", h.showAuthorization)
	router.GET(oauth.RequestPathPrefix+":id/status", h.getAuthorizationStatus)
	router.StaticFS("/oauth/assets", &gin.OnlyFilesFS{FileSystem: http.FS(page.Assets)})
	router.POST(oauth.TokenPath, h.exchangeToken)
	router.Any(oauth.ResourcePath, h.serveMCP)
}

func (h *Handlers) getResourceMetadata(c *gin.Context) {
	c.JSON(http.StatusOK, h.OAuth.GetResourceMetadata())
}

func (h *Handlers) getServerMetadata(c *gin.Context) {
	c.JSON(http.StatusOK, h.OAuth.GetServerMetadata())
}

func (h *Handlers) registerClient(c *gin.Context) {
	var metadata oauth.ClientMetadata
	if err := c.ShouldBindJSON(&metadata); err != nil {
		h.respondOAuthError(c, &oauth.Error{Code: oauth.CodeInvalidClientMetadata, Description: "body must be client metadata in JSON"})
		return
	}
	registration, err := h.OAuth.RegisterClient(c.Request.Context(), metadata, c.ClientIP())
	if err != nil {
		h.respondOAuthError(c, err)
		return
	}
	c.JSON(http.StatusCreated, registration)
}

func (h *Handlers) exchangeToken(c *gin.Context) {
	var parameters oauth.TokenParameters
	if err := c.ShouldBindWith(&parameters, binding.FormPost); err != nil {
		h.respondOAuthError(c, &oauth.Error{Code: oauth.CodeInvalidRequest, Description: "body must be form-encoded"})
		return
	}
	response, err := h.OAuth.ExchangeToken(c.Request.Context(), parameters)
	if err != nil {
		h.respondOAuthError(c, err)
		return
	}
	c.JSON(http.StatusOK, response)
}

// respondOAuthError logs each rejection, because clients do not show users why linking failed.
func (h *Handlers) respondOAuthError(c *gin.Context, err error) {
	failure, ok := errors.AsType[*oauth.Error](err)
	if !ok {
		respondError(c, err)
		return
	}
	slog.InfoContext(c, "OAuth request rejected", "route", c.FullPath(), "error", failure)
	switch failure.Code {
	case oauth.CodeInvalidToken:
		c.Header("WWW-Authenticate", h.OAuth.BuildChallenge(failure.Code))
		c.JSON(http.StatusUnauthorized, failure)
	case oauth.CodeInsufficientScope:
		c.Header("WWW-Authenticate", h.OAuth.BuildChallenge(failure.Code))
		c.JSON(http.StatusForbidden, failure)
	default:
		c.JSON(http.StatusBadRequest, failure)
	}
}
