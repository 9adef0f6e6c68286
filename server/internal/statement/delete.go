package statement

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/domain"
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
		if err := deleteImportedTransactions(ctx, tx, id); err != nil {
			return err
		}
		return deleteBankAccountIfUnused(ctx, tx, *statement.BankAccountID)
	})
}

// DeleteAbandonedPreviews discards the previews that were neither confirmed nor discarded in time.
func (s *Service) DeleteAbandonedPreviews(ctx context.Context) error {
	uploads, err := s.store.Queries.ListExpiredStatementUploads(ctx, s.store.Now())
	if err != nil {
		return fmt.Errorf("list expired statement uploads: %w", err)
	}
	var failures []error
	for _, upload := range uploads {
		err := s.store.Write(ctx, upload.UserID, func(tx *records.Tx) error {
			statement, err := records.Get[domain.Statement](ctx, tx, upload.StatementID)
			if err != nil || statement.Status != domain.StatementStatusPreview {
				return err
			}
			return deleteStatement(ctx, tx, statement)
		})
		if !domain.HasErrorCode(err, domain.ErrorCodeNotFound) && !domain.HasErrorCode(err, domain.ErrorCodeAccountDeleted) {
			failures = append(failures, err)
		}
	}
	return errors.Join(failures...)
}

func deleteStatement(ctx context.Context, tx *records.Tx, statement domain.Statement) error {
	statement.DeletedAt = &tx.Now
	if err := records.Save(ctx, tx, statement); err != nil {
		return err
	}
	return deleteUpload(ctx, tx, statement.ID)
}

// deleteImportedTransactions keeps the merged transactions, which the user typed, and unlinks them.
func deleteImportedTransactions(ctx context.Context, tx *records.Tx, statementID uuid.UUID) error {
	mergedIDs, err := tx.Queries.DeleteStatementMerges(ctx, postgres.DeleteStatementMergesParams{UserID: tx.UserID, StatementID: statementID})
	if err != nil {
		return fmt.Errorf("delete merges of statement %s: %w", statementID, err)
	}
	transactions, err := records.List[domain.Transaction](ctx, tx, postgres.WhereEqual("statement_id", statementID))
	if err != nil {
		return err
	}
	merged := lo.Keyify(mergedIDs)
	for batch := range slices.Chunk(transactions, saveBatchSize) {
		for index := range batch {
			if lo.HasKey(merged, batch[index].ID) {
				batch[index].StatementID = nil
			} else {
				batch[index].DeletedAt = &tx.Now
			}
		}
		if err := saveAndFlush(ctx, tx, batch...); err != nil {
			return err
		}
	}
	return nil
}

// deleteBankAccountIfUnused lets an undo remove a mistyped account, which devices cannot delete.
func deleteBankAccountIfUnused(ctx context.Context, tx *records.Tx, id uuid.UUID) error {
	statements, err := records.List[domain.Statement](ctx, tx, postgres.WhereEqual("bank_account_id", id))
	if err != nil || len(statements) > 0 {
		return err
	}
	account, err := records.Get[domain.BankAccount](ctx, tx, id)
	if err != nil {
		return err
	}
	account.DeletedAt = &tx.Now
	return records.Save(ctx, tx, account)
}
