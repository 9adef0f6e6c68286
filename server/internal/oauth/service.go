// Package oauth is the authorization server of the MCP connector. A browser starts a request, and
// the user approves it in the app.
package oauth

import (
	"context"
	"errors"

	"beres/server/internal/encryption"
	"beres/server/internal/jobs"
	"beres/server/internal/postgres"
	"beres/server/internal/ratelimit"
	"beres/server/internal/records"
)

// Service registers clients, records the user's decisions, and issues and checks tokens.
type Service struct {
	store   *records.Store
	keyring *encryption.Keyring
	limiter *ratelimit.Limiter
	issuer  string
	// resource is the audience of every token.
	resource string
}

// NewService returns a Service whose issuer is publicURL.
func NewService(store *records.Store, keyring *encryption.Keyring, limiter *ratelimit.Limiter, publicURL string) *Service {
	return &Service{store: store, keyring: keyring, limiter: limiter, issuer: publicURL, resource: publicURL + ResourcePath}
}

// DeleteExpired removes expired requests, tokens and registrations, and revokes the connections
// that can no longer obtain a token.
func (s *Service) DeleteExpired(ctx context.Context) error {
	queries, now := s.store.Queries, s.store.Now()
	grants, err := queries.ListExpiredOAuthGrants(ctx, now)
	revokeGrant := func(grant postgres.ListExpiredOAuthGrantsRow) error {
		return s.RevokeConnection(ctx, grant.UserID, grant.ID)
	}
	return errors.Join(err,
		jobs.RunTasks(grants, revokeGrant),
		queries.DeleteExpiredOAuthRequests(ctx, now),
		queries.DeleteExpiredOAuthTokens(ctx, now),
		queries.DeleteExpiredOAuthClients(ctx, now),
	)
}

// DeleteUserGrants is the account.DeletionStep that destroys the user's tokens.
func DeleteUserGrants(ctx context.Context, tx *records.Tx) error {
	if err := tx.Queries.DeleteUserOAuthRequests(ctx, tx.UserID); err != nil {
		return err
	}
	return tx.Queries.DeleteUserOAuthGrants(ctx, tx.UserID)
}

func (s *Service) hashSecret(secret string) []byte {
	return s.keyring.HashLookup("oauth secret", secret)
}
