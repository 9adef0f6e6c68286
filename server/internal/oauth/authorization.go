package oauth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"beres/server/internal/postgres"
	"beres/server/internal/ratelimit"
)

const (
	// requestLifetime is the time to decide, and then again the time to return to the browser.
	requestLifetime = 10 * time.Minute
	maxStateLength  = 4096
)

// ErrRequestEnded means that a request is expired or finished, or belongs to another browser.
var ErrRequestEnded = errors.New("authorization request is expired, finished, or belongs to another browser")

var (
	requestsPerAddress   = ratelimit.Limit{Name: "authorization requests per address", MaxCount: 200, Window: time.Hour}
	codeChallengePattern = regexp.MustCompile(`^[\w-]{43}$`)
	statePattern         = regexp.MustCompile(`^[[:print:]]*$`)
)

// AuthorizationParameters is the query of the authorization endpoint.
type AuthorizationParameters struct {
	ResponseType        string `form:"response_type"`
	ClientID            string `form:"client_id"`
	RedirectURI         string `form:"redirect_uri"`
	State               string `form:"state"`
	Scope               string `form:"scope"`
	Resource            string `form:"resource"`
	CodeChallenge       string `form:"code_challenge"`
	CodeChallengeMethod string `form:"code_challenge_method"`
}

// Redirect sends the browser to URL. Cookie, if not nil, binds a new request to that browser.
type Redirect struct {
	URL    string
	Cookie *http.Cookie
}

// CookieName names the cookie that holds a request's browser secret.
const CookieName = "beres_request"

// BrowserRequest is an authorization request as the browser that started it sees it.
type BrowserRequest struct {
	ClientName string
	UserCode   string
	IsPending  bool

	row postgres.OauthRequest
}

// StartRequest redirects to the page of a new request, or to the client with an error. It returns
// an error if the client or its redirect URI cannot be trusted.
func (s *Service) StartRequest(ctx context.Context, parameters AuthorizationParameters, clientIP string) (Redirect, error) {
	if err := s.limiter.CountAddressRequest(ctx, requestsPerAddress, clientIP); err != nil {
		return Redirect{}, err
	}
	client, err := s.findClient(ctx, parameters.ClientID)
	switch {
	case err != nil:
		return Redirect{}, err
	case !client.hasRedirectURI(parameters.RedirectURI):
		return Redirect{}, newError(CodeInvalidRequest, "redirect_uri is not registered for client_id")
	case len(parameters.State) > maxStateLength || !statePattern.MatchString(parameters.State):
		return Redirect{}, newError(CodeInvalidRequest, "state must have at most %d printable ASCII characters", maxStateLength)
	}
	if failure := s.checkAuthorizationParameters(parameters); failure != nil {
		query := url.Values{"error": {failure.Code}, "error_description": {failure.Description}}
		return Redirect{URL: s.buildCallbackURL(parameters.RedirectURI, parameters.State, query)}, nil
	}

	id, browserSecret := uuid.New(), rand.Text()
	err = s.store.Queries.InsertOAuthRequest(ctx, postgres.InsertOAuthRequestParams{
		ID:                id,
		BrowserSecretHash: s.hashSecret(browserSecret),
		UserCodeHash:      s.hashUserCode(s.deriveUserCode(browserSecret)),
		ClientID:          parameters.ClientID,
		ClientName:        client.name,
		RedirectUri:       parameters.RedirectURI,
		State:             parameters.State,
		CodeChallenge:     parameters.CodeChallenge,
		Scopes:            selectScopes(parameters.Scope),
		ExpiresAt:         s.store.Now().Add(requestLifetime),
	})
	if err != nil {
		return Redirect{}, fmt.Errorf("store authorization request: %w", err)
	}
	path := RequestPathPrefix + id.String()
	return Redirect{URL: path, Cookie: &http.Cookie{
		Name: CookieName, Value: browserSecret, Path: path, MaxAge: int(2 * requestLifetime.Seconds()),
		HttpOnly: true, SameSite: http.SameSiteLaxMode, Secure: strings.HasPrefix(s.issuer, "https:"),
	}}, nil
}

func (s *Service) checkAuthorizationParameters(parameters AuthorizationParameters) *Error {
	if parameters.ResponseType != responseTypeCode {
		return newError(CodeUnsupportedResponseType, "response_type must be %s", responseTypeCode)
	}
	if parameters.CodeChallengeMethod != challengeMethodS256 || !codeChallengePattern.MatchString(parameters.CodeChallenge) {
		return newError(CodeInvalidRequest, "code_challenge with code_challenge_method %s is required", challengeMethodS256)
	}
	return s.checkResource(parameters.Resource)
}

// GetBrowserRequest returns the request with id if browserSecret started it, or ErrRequestEnded.
func (s *Service) GetBrowserRequest(ctx context.Context, id uuid.UUID, browserSecret string) (BrowserRequest, error) {
	row, err := s.store.Queries.GetBrowserOAuthRequest(ctx, postgres.GetBrowserOAuthRequestParams{
		ID: id, BrowserSecretHash: s.hashSecret(browserSecret), Now: s.store.Now(),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return BrowserRequest{}, ErrRequestEnded
	}
	if err != nil {
		return BrowserRequest{}, fmt.Errorf("load authorization request %s: %w", id, err)
	}
	return BrowserRequest{ClientName: row.ClientName, UserCode: s.deriveUserCode(browserSecret), IsPending: row.IsApproved == nil, row: row}, nil
}

// FinishRequest returns the client's callback URL for a request that is not pending, once.
func (s *Service) FinishRequest(ctx context.Context, request BrowserRequest) (string, error) {
	row := request.row
	rowCount, err := s.store.Queries.MarkOAuthRequestRedirected(ctx, row.ID)
	if err != nil {
		return "", fmt.Errorf("finish authorization request %s: %w", row.ID, err)
	}
	if rowCount == 0 {
		return "", ErrRequestEnded
	}
	code, err := s.issueToken(ctx, s.store.Queries, row.ID, authorizationCode)
	// There is no grant if the user denied the request, or has revoked the connection since.
	if errors.Is(err, errNoGrant) {
		return s.buildCallbackURL(row.RedirectUri, row.State, url.Values{"error": {CodeAccessDenied}}), nil
	}
	return s.buildCallbackURL(row.RedirectUri, row.State, url.Values{"code": {code}}), err
}

// buildCallbackURL adds iss to errors too (RFC 9207), because clients reject a response without it.
func (s *Service) buildCallbackURL(redirectURI, state string, query url.Values) string {
	query.Set("iss", s.issuer)
	if state != "" {
		query.Set("state", state)
	}
	return redirectURI + "?" + query.Encode()
}
