package oauth

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"golang.org/x/oauth2"

	"beres/server/internal/postgres"
	"beres/server/internal/records"
)

// refreshGracePeriod keeps a rotated refresh token usable, because clients refresh in parallel.
const refreshGracePeriod = 2 * time.Minute

var errTokenReused = newError(CodeInvalidGrant, "token was already used, so the connection is revoked")

// TokenParameters is the form of the token endpoint.
type TokenParameters struct {
	GrantType    string `form:"grant_type"`
	ClientID     string `form:"client_id"`
	Resource     string `form:"resource"`
	Code         string `form:"code"`
	CodeVerifier string `form:"code_verifier"`
	RedirectURI  string `form:"redirect_uri"`
	RefreshToken string `form:"refresh_token"`
}

// TokenResponse is the successful response of the token endpoint.
type TokenResponse struct {
	AccessToken  string `json:"access_token"`
	TokenType    string `json:"token_type"`
	ExpiresIn    int    `json:"expires_in"`
	RefreshToken string `json:"refresh_token"`
	Scope        string `json:"scope"`
}

// ExchangeToken exchanges an authorization code or a refresh token for new tokens.
func (s *Service) ExchangeToken(ctx context.Context, parameters TokenParameters) (TokenResponse, error) {
	if failure := s.checkResource(parameters.Resource); failure != nil {
		return TokenResponse{}, failure
	}
	switch parameters.GrantType {
	case grantTypeCode:
		return s.redeemToken(ctx, parameters.Code, authorizationCode, parameters)
	case grantTypeRefreshToken:
		return s.redeemToken(ctx, parameters.RefreshToken, refreshToken, parameters)
	default:
		return TokenResponse{}, newError(CodeUnsupportedGrantType, "grant_type must be %s or %s, in a form-encoded body", grantTypeCode, grantTypeRefreshToken)
	}
}

func (s *Service) redeemToken(ctx context.Context, token string, kind tokenKind, parameters TokenParameters) (TokenResponse, error) {
	row, err := s.findToken(ctx, s.store.Queries, token, kind)
	if err != nil {
		return TokenResponse{}, err
	}
	grant := row.OauthGrant
	if err := checkTokenParameters(grant, kind, parameters); err != nil {
		return TokenResponse{}, err
	}
	var response TokenResponse
	err = s.store.Write(ctx, grant.UserID, func(tx *records.Tx) (err error) {
		if err := s.consumeToken(ctx, tx, token, kind); err != nil {
			return err
		}
		response, err = s.issueTokenPair(ctx, tx, grant)
		return err
	})
	if errors.Is(err, errTokenReused) {
		// Two parties hold the token, and the server cannot tell which of them is the client.
		if err := s.RevokeConnection(ctx, grant.UserID, grant.ID); err != nil {
			return TokenResponse{}, err
		}
	}
	slog.InfoContext(ctx, "redeem OAuth token", "kind", kind.name, "grantId", grant.ID, "clientId", grant.ClientID, "error", err)
	return response, err
}

// checkTokenParameters allows an absent redirect_uri, which OAuth 2.1 drops from the token request.
func checkTokenParameters(grant postgres.OauthGrant, kind tokenKind, parameters TokenParameters) error {
	switch {
	case parameters.ClientID != grant.ClientID:
		return newError(CodeInvalidGrant, "client_id differs from that of the authorization request")
	case kind == refreshToken:
		return nil
	case parameters.RedirectURI != "" && parameters.RedirectURI != grant.RedirectUri:
		return newError(CodeInvalidGrant, "redirect_uri differs from that of the authorization request")
	case oauth2.S256ChallengeFromVerifier(parameters.CodeVerifier) != grant.CodeChallenge:
		return newError(CodeInvalidGrant, "code_verifier does not match code_challenge")
	}
	return nil
}

// consumeToken reads the token again under the user's lock, which serializes concurrent exchanges.
func (s *Service) consumeToken(ctx context.Context, tx *records.Tx, token string, kind tokenKind) error {
	row, err := s.findToken(ctx, tx.Queries, token, kind)
	switch {
	case err != nil:
		return err
	case row.UsedAt == nil:
		// This includes the other tokens issued in a grace period, so that only one chain continues.
		return tx.Queries.MarkOAuthTokensUsed(ctx, postgres.MarkOAuthTokensUsedParams{GrantID: row.OauthGrant.ID, Kind: kind.name, Now: tx.Now})
	case kind == refreshToken && tx.Now.Sub(*row.UsedAt) < refreshGracePeriod:
		return nil
	default:
		return errTokenReused
	}
}

func (s *Service) issueTokenPair(ctx context.Context, tx *records.Tx, grant postgres.OauthGrant) (TokenResponse, error) {
	err := tx.Queries.RenewOAuthGrant(ctx, postgres.RenewOAuthGrantParams{ID: grant.ID, ExpiresAt: tx.Now.Add(refreshToken.lifetime)})
	if err != nil {
		return TokenResponse{}, fmt.Errorf("renew grant %s: %w", grant.ID, err)
	}
	response := TokenResponse{TokenType: "Bearer", ExpiresIn: int(accessToken.lifetime.Seconds()), Scope: strings.Join(grant.Scopes, " ")}
	if response.AccessToken, err = s.issueToken(ctx, tx.Queries, grant.ID, accessToken); err != nil {
		return TokenResponse{}, err
	}
	response.RefreshToken, err = s.issueToken(ctx, tx.Queries, grant.ID, refreshToken)
	return response, err
}
