package oauth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
)

type tokenKind struct {
	name     string
	lifetime time.Duration
	// errorCode is the response to an unknown or expired token.
	errorCode string
}

var (
	authorizationCode = tokenKind{name: "code", lifetime: 5 * time.Minute, errorCode: CodeInvalidGrant}
	accessToken       = tokenKind{name: "access", lifetime: time.Hour, errorCode: CodeInvalidToken}
	refreshToken      = tokenKind{name: "refresh", lifetime: 90 * 24 * time.Hour, errorCode: CodeInvalidGrant}
)

var errNoGrant = errors.New("grant does not exist")

// Grant is what an access token permits.
type Grant struct {
	// ConnectionID is the id of the user's domain.ConnectedClient.
	ConnectionID uuid.UUID
	UserID       uuid.UUID

	scopes []string
}

// RequireScope returns CodeInsufficientScope unless the user approved scope.
func (g Grant) RequireScope(scope domain.Scope) error {
	if !slices.Contains(g.scopes, string(scope)) {
		return newError(CodeInsufficientScope, "access token lacks scope %s", scope)
	}
	return nil
}

// Authenticate returns the grant of an access token, or CodeInvalidToken.
func (s *Service) Authenticate(ctx context.Context, token string) (Grant, error) {
	row, err := s.findToken(ctx, s.store.Queries, token, accessToken)
	return Grant{ConnectionID: row.OauthGrant.ID, UserID: row.OauthGrant.UserID, scopes: row.OauthGrant.Scopes}, err
}

func (s *Service) issueToken(ctx context.Context, queries *postgres.Queries, grantID uuid.UUID, kind tokenKind) (string, error) {
	// The prefix lets a secret scanner recognize a leaked token.
	token := "beres_" + kind.name + "_" + rand.Text()
	rowCount, err := queries.InsertOAuthToken(ctx, postgres.InsertOAuthTokenParams{
		TokenHash: s.hashSecret(token), GrantID: grantID, Kind: kind.name, ExpiresAt: s.store.Now().Add(kind.lifetime),
	})
	if err != nil {
		return "", fmt.Errorf("store %s token of grant %s: %w", kind.name, grantID, err)
	}
	if rowCount == 0 {
		return "", errNoGrant
	}
	return token, nil
}

// findToken matches only an unexpired token whose audience is this server's resource.
func (s *Service) findToken(ctx context.Context, queries *postgres.Queries, token string, kind tokenKind) (postgres.GetOAuthTokenRow, error) {
	row, err := queries.GetOAuthToken(ctx, postgres.GetOAuthTokenParams{
		TokenHash: s.hashSecret(token), Kind: kind.name, Resource: s.resource, Now: s.store.Now(),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return row, newError(kind.errorCode, "%s token is unknown, expired or revoked", kind.name)
	}
	return row, err
}
