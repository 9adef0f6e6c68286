package httpapi

import (
	"errors"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"
	"github.com/google/uuid"

	"beres/server/internal/domain"
	"beres/server/internal/oauth"
	"beres/server/internal/oauth/page"
)

func (h *Handlers) startAuthorization(c *gin.Context) {
	var parameters oauth.AuthorizationParameters
	if err := c.ShouldBindQuery(&parameters); err != nil {
		renderFailurePage(c, err)
		return
	}
	redirect, err := h.OAuth.StartRequest(c.Request.Context(), parameters, c.ClientIP())
	if err != nil {
		renderFailurePage(c, err)
		return
	}
	if redirect.Cookie != nil {
		http.SetCookie(c.Writer, redirect.Cookie)
	}
	c.Redirect(http.StatusSeeOther, redirect.URL)
}

// showAuthorization shows the code of a pending request, and redirects a decided one to its client.
func (h *Handlers) showAuthorization(c *gin.Context) {
	request, err := h.getBrowserRequest(c)
	if err != nil {
		renderFailurePage(c, err)
		return
	}
	if request.IsPending {
		renderPage(c, http.StatusOK, page.Page{ClientName: request.ClientName, UserCode: request.UserCode})
		return
	}
	callbackURL, err := h.OAuth.FinishRequest(c.Request.Context(), request)
	if err != nil {
		renderFailurePage(c, err)
		return
	}
	c.Redirect(http.StatusSeeOther, callbackURL)
}

func (h *Handlers) getAuthorizationStatus(c *gin.Context) {
	request, err := h.getBrowserRequest(c)
	if err != nil && !errors.Is(err, oauth.ErrRequestEnded) {
		respondError(c, err)
		return
	}
	c.JSON(http.StatusOK, gin.H{"isPending": request.IsPending})
}

func (h *Handlers) getBrowserRequest(c *gin.Context) (oauth.BrowserRequest, error) {
	id, idErr := uuid.Parse(c.Param("id"))
	browserSecret, cookieErr := c.Cookie(oauth.CookieName)
	if idErr != nil || cookieErr != nil {
		return oauth.BrowserRequest{}, oauth.ErrRequestEnded
	}
	return h.OAuth.GetBrowserRequest(c.Request.Context(), id, browserSecret)
}

func renderFailurePage(c *gin.Context, err error) {
	failure, isOAuthError := errors.AsType[*oauth.Error](err)
	switch {
	case isOAuthError:
		renderPage(c, http.StatusBadRequest, page.Page{Failure: page.FailureInvalid, Detail: failure.Error()})
	case errors.Is(err, oauth.ErrRequestEnded):
		renderPage(c, http.StatusGone, page.Page{Failure: page.FailureEnded})
	case domain.HasErrorCode(err, domain.ErrorCodeRateLimited):
		renderPage(c, http.StatusTooManyRequests, page.Page{Failure: page.FailureUnavailable})
	default:
		slog.ErrorContext(c, "request failed", "route", c.FullPath(), "error", err)
		renderPage(c, http.StatusInternalServerError, page.Page{Failure: page.FailureUnavailable})
	}
}

func renderPage(c *gin.Context, status int, content page.Page) {
	content.Locale = page.SelectLocale(c.Query("lang"), c.GetHeader("Accept-Language"))
	c.Header("Content-Security-Policy", page.ContentSecurityPolicy)
	c.Header("Referrer-Policy", "no-referrer")
	c.Render(status, render.HTML{Template: page.Template, Data: content})
}
