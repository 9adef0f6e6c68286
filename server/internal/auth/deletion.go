package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
)

// deletionMarkerLifetime lets the nightly job remove a marker within 30 days.
const deletionMarkerLifetime = 29 * 24 * time.Hour

// EndSessionsForDeletion signs out every device of an account that is being deleted in tx.
func (s *Service) EndSessionsForDeletion(ctx context.Context, tx *records.Tx) error {
	if err := tx.Queries.DeleteUserSessions(ctx, tx.UserID); err != nil {
		return fmt.Errorf("delete sessions of user %s: %w", tx.UserID, err)
	}
	tx.Publish(domain.EventTypeSessionEnded)
	return tx.Queries.InsertDeletionMarker(ctx, postgres.InsertDeletionMarkerParams{
		UserIDHash: s.hashUserID(tx.UserID), ExpiresAt: tx.Now.Add(deletionMarkerLifetime),
	})
}

func (s *Service) explainEndedSession(ctx context.Context, session Session) error {
	isDeleted, err := s.store.Queries.HasDeletionMarker(ctx, s.hashUserID(session.UserID))
	if err != nil {
		return fmt.Errorf("find deletion marker: %w", err)
	}
	if isDeleted {
		return domain.Errorf(domain.ErrorCodeAccountDeleted, "user %s is deleted", session.UserID)
	}
	return domain.Errorf(domain.ErrorCodeUnauthorized, "session %s has ended", session.ID)
}

func (s *Service) hashUserID(userID uuid.UUID) []byte {
	return s.keyring.HashLookup("deleted user", userID.String())
}
