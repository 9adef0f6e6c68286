// Package account exports and deletes accounts.
package account

import (
	"context"

	"github.com/google/uuid"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
)

// DeletionStep destroys one kind of credential in the transaction that deletes an account.
type DeletionStep func(ctx context.Context, tx *records.Tx) error

// Service exports and deletes accounts.
type Service struct {
	store         *records.Store
	deletionSteps []DeletionStep
}

// NewService returns a Service.
func NewService(store *records.Store, deletionSteps ...DeletionStep) *Service {
	return &Service{store: store, deletionSteps: deletionSteps}
}

// Export returns every record of userID. Records hold no key or token.
func (s *Service) Export(ctx context.Context, userID uuid.UUID) (domain.AccountExport, error) {
	export := domain.AccountExport{ExportedAt: s.store.Now(), Records: domain.RecordSet{}}
	err := s.store.Read(ctx, userID, func(tx *records.Tx) (err error) {
		for _, entity := range records.Entities {
			if export.Records[entity], err = tx.ListJSON(ctx, entity); err != nil {
				return err
			}
		}
		return nil
	})
	return export, err
}

// Delete destroys the data key and credentials of userID and frees the email. The rows, which are
// unreadable from then on, are left to PurgeDeleted.
func (s *Service) Delete(ctx context.Context, userID uuid.UUID) error {
	return s.store.Write(ctx, userID, func(tx *records.Tx) error {
		for _, runStep := range s.deletionSteps {
			if err := runStep(ctx, tx); err != nil {
				return err
			}
		}
		return tx.Queries.DestroyUserKey(ctx, postgres.DestroyUserKeyParams{ID: userID, Now: tx.Now})
	})
}

// PurgeDeleted removes every row of the deleted accounts, one account in each transaction.
func (s *Service) PurgeDeleted(ctx context.Context) error {
	for {
		rowCount, err := s.store.Queries.PurgeDeletedUser(ctx)
		if err != nil || rowCount == 0 {
			return err
		}
	}
}
