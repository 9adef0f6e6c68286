package statement

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
)

// importedRows is the transactions of one import by row id. A merged transaction, which the user
// typed, has an id other than its row's.
type importedRows map[uuid.UUID]*domain.Transaction

// undoImport deletes the transactions of a deleted statement that no other statement contains.
// Merged transactions are only unlinked.
func undoImport(ctx context.Context, tx *records.Tx, statement domain.Statement) error {
	rows, err := detachRows(ctx, tx, statement.ID)
	if err != nil {
		return err
	}
	others, err := records.List[domain.Statement](ctx, tx, postgres.WhereEqual("bank_account_id", *statement.BankAccountID))
	if err != nil {
		return err
	}
	transactions := lo.Values(rows)
	for _, other := range others {
		if err := rows.moveDuplicates(ctx, tx, other); err != nil {
			return err
		}
	}
	for rowID, transaction := range rows {
		if transaction.ID == rowID {
			transaction.DeletedAt = &tx.Now
		} else {
			transaction.StatementID = nil
		}
	}
	for batch := range slices.Chunk(transactions, saveBatchSize) {
		if err := saveAndFlush(ctx, tx, lo.FromSlicePtr(batch)...); err != nil {
			return err
		}
	}
	if len(others) > 0 {
		return nil
	}
	return deleteBankAccount(ctx, tx, *statement.BankAccountID)
}

// detachRows deletes a statement's merges and duplicate list, and returns its transactions.
func detachRows(ctx context.Context, tx *records.Tx, statementID uuid.UUID) (importedRows, error) {
	if err := tx.Queries.DeleteStatementDuplicates(ctx, postgres.DeleteStatementDuplicatesParams{UserID: tx.UserID, StatementID: statementID}); err != nil {
		return nil, fmt.Errorf("delete duplicates of statement %s: %w", statementID, err)
	}
	merges, err := tx.Queries.DeleteStatementMerges(ctx, postgres.DeleteStatementMergesParams{UserID: tx.UserID, StatementID: statementID})
	if err != nil {
		return nil, fmt.Errorf("delete merges of statement %s: %w", statementID, err)
	}
	mergedRowIDs := lo.Associate(merges, func(merge postgres.DeleteStatementMergesRow) (uuid.UUID, uuid.UUID) {
		return merge.TransactionID, merge.RowID
	})
	transactions, err := records.List[domain.Transaction](ctx, tx, postgres.WhereEqual("statement_id", statementID))
	return lo.KeyBy(lo.ToSlicePtr(transactions), func(transaction *domain.Transaction) uuid.UUID {
		return lo.ValueOr(mergedRowIDs, transaction.ID, transaction.ID)
	}), err
}

// moveDuplicates removes from r the rows that target skipped as duplicates, and links them to target.
// The caller saves the transactions.
func (r importedRows) moveDuplicates(ctx context.Context, tx *records.Tx, target domain.Statement) error {
	rowIDs, err := tx.Queries.ListStatementDuplicates(ctx, postgres.ListStatementDuplicatesParams{UserID: tx.UserID, StatementID: target.ID})
	if err != nil {
		return fmt.Errorf("list duplicates of statement %s: %w", target.ID, err)
	}
	shared := lo.PickByKeys(r, rowIDs)
	if len(shared) == 0 {
		return nil
	}
	merges := postgres.InsertStatementMergesParams{UserID: tx.UserID, StatementID: target.ID}
	for rowID, transaction := range shared {
		delete(r, rowID)
		transaction.StatementID = &target.ID
		if transaction.ID != rowID {
			merges.RowIds, merges.TransactionIds = append(merges.RowIds, rowID), append(merges.TransactionIds, transaction.ID)
		}
	}
	target.RowCount += len(shared)
	if err := records.Save(ctx, tx, target); err != nil {
		return err
	}
	return tx.Queries.InsertStatementMerges(ctx, merges)
}

// deleteBankAccount lets an undo remove a mistyped account, which devices cannot delete.
func deleteBankAccount(ctx context.Context, tx *records.Tx, id uuid.UUID) error {
	account, err := records.Get[domain.BankAccount](ctx, tx, id)
	if err != nil {
		return err
	}
	account.DeletedAt = &tx.Now
	return records.Save(ctx, tx, account)
}
