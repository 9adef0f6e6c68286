// Package auth signs users in by emailed code and authenticates their sessions.
package auth

import (
	"context"
	"errors"

	"beres/server/internal/domain"
	"beres/server/internal/encryption"
	"beres/server/internal/ratelimit"
	"beres/server/internal/records"
)

// CodeSender delivers a sign-in code to an email address.
type CodeSender interface {
	SendSignInCode(ctx context.Context, email, code string, locale domain.Locale) error
}

// Service issues sign-in codes and sessions.
type Service struct {
	store      *records.Store
	keyring    *encryption.Keyring
	limiter    *ratelimit.Limiter
	codeSender CodeSender
	sessionKey []byte
}

// NewService returns a Service that signs session tokens with sessionKey.
func NewService(store *records.Store, keyring *encryption.Keyring, limiter *ratelimit.Limiter, codeSender CodeSender, sessionKey encryption.Secret) *Service {
	return &Service{store: store, keyring: keyring, limiter: limiter, codeSender: codeSender, sessionKey: sessionKey[:]}
}

// DeleteExpiredCredentials removes expired sign-in codes, sessions and deletion markers.
func (s *Service) DeleteExpiredCredentials(ctx context.Context) error {
	now := s.store.Now()
	return errors.Join(
		s.store.Queries.DeleteExpiredSignInCodes(ctx, now),
		s.store.Queries.DeleteExpiredSessions(ctx, now),
		s.store.Queries.DeleteExpiredDeletionMarkers(ctx, now),
	)
}
