package statement

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"beres/server/internal/domain"
	"beres/server/internal/jobs"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
)

// Delete discards a preview, removes a failed statement or undoes an import.
func (s *Service) Delete(ctx context.Context, userID, id uuid.UUID) error {
	return s.store.Write(ctx, userID, func(tx *records.Tx) error {
		statement, err := records.Get[domain.Statement](ctx, tx, id)
		if err != nil {
			return err
		}
		if err := deleteStatement(ctx, tx, statement); err != nil || statement.BankAccountID == nil {
			return err
		}
		return undoImport(ctx, tx, statement)
	})
}

// DeleteAbandonedPreviews discards the previews that were neither confirmed nor discarded in time.
func (s *Service) DeleteAbandonedPreviews(ctx context.Context) error {
	uploads, err := s.store.Queries.ListExpiredStatementUploads(ctx, s.store.Now())
	if err != nil {
		return fmt.Errorf("list expired statement uploads: %w", err)
	}
	return jobs.RunTasks(uploads, func(upload postgres.ListExpiredStatementUploadsRow) error {
		return s.store.Write(ctx, upload.UserID, func(tx *records.Tx) error { return deleteIfInPreview(ctx, tx, upload.StatementID) })
	})
}

// deleteIfInPreview skips a statement that was confirmed or deleted after it was listed.
func deleteIfInPreview(ctx context.Context, tx *records.Tx, id uuid.UUID) error {
	statement, err := records.Get[domain.Statement](ctx, tx, id)
	if domain.HasErrorCode(err, domain.ErrorCodeNotFound) {
		return nil
	}
	if err != nil || statement.Status != domain.StatementStatusPreview {
		return err
	}
	return deleteStatement(ctx, tx, statement)
}

func deleteStatement(ctx context.Context, tx *records.Tx, statement domain.Statement) error {
	statement.DeletedAt = &tx.Now
	if err := records.Save(ctx, tx, statement); err != nil {
		return err
	}
	return deleteUpload(ctx, tx, statement.ID)
}
