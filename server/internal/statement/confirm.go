package statement

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
	"beres/server/internal/statement/document"
)

// saveBatchSize bounds the memory of one write to the database.
const saveBatchSize = 5000

// Confirm stores the new rows of a statement as transactions, all or none. The statement's RowCount
// becomes the number of rows added or merged. Repeating the call changes nothing.
func (s *Service) Confirm(
	ctx context.Context, userID, id uuid.UUID, confirmation domain.StatementConfirmation,
) (statement domain.Statement, err error) {
	err = s.withUpload(ctx, userID, id, func(uploaded domain.Statement, source document.Document) error {
		if statement = uploaded; statement.Status != domain.StatementStatusPreview {
			return lo.Ternary(statement.Status == domain.StatementStatusImported, nil, newNoPreviewError(statement))
		}
		result, err := s.readRows(ctx, userID, source, confirmation.Options)
		if err != nil {
			return err
		}
		return s.store.Write(ctx, userID, func(tx *records.Tx) error {
			// Another request may have confirmed this or an overlapping statement before the lock.
			if statement, err = records.Get[domain.Statement](ctx, tx, id); err != nil || statement.Status == domain.StatementStatusImported {
				return err
			}
			plan, err := planImport(ctx, tx, result, confirmation.Options)
			if err != nil {
				return err
			}
			return plan.applyImport(ctx, tx, &statement, confirmation)
		})
	})
	return statement, err
}

func (p *importPlan) applyImport(ctx context.Context, tx *records.Tx, statement *domain.Statement, confirmation domain.StatementConfirmation) error {
	newRows := lo.Reject(p.rows, func(row plannedRow, _ int) bool { return row.isDuplicate })
	statement.Status, statement.BankAccountID, statement.RowCount = domain.StatementStatusImported, &p.bankAccount.ID, len(newRows)
	statement.StartDate, statement.EndDate = p.getDateRange()
	if err := records.Save[domain.Record](ctx, tx, p.bankAccount, *statement); err != nil {
		return err
	}
	mergedRowIDs, err := p.mergeRows(ctx, tx, statement.ID, confirmation.MergeTransactionIds)
	if err != nil {
		return err
	}
	newRows = lo.WithoutBy(newRows, func(row plannedRow) uuid.UUID { return row.id }, mergedRowIDs...)
	for batch := range slices.Chunk(newRows, saveBatchSize) {
		transactions := lo.Map(batch, func(row plannedRow, _ int) domain.Transaction {
			return domain.Transaction{
				ID:          row.id,
				StatementID: &statement.ID,
				Date:        row.Date,
				Description: row.Description,
				AmountMinor: row.AmountMinor,
				Category:    new(p.classifier.Classify(row.Description, row.AmountMinor)),
				CreatedAt:   tx.Now,
			}
		})
		if err := saveAndFlush(ctx, tx, transactions...); err != nil {
			return err
		}
	}
	if err := p.saveDuplicates(ctx, tx, statement.ID); err != nil {
		return err
	}
	if err := savePreferences(ctx, tx, p, confirmation.Options.Mapping); err != nil {
		return err
	}
	return deleteUpload(ctx, tx, statement.ID)
}

func (p *importPlan) saveDuplicates(ctx context.Context, tx *records.Tx, statementID uuid.UUID) error {
	rowIDs := lo.FilterMap(p.rows, func(row plannedRow, _ int) (uuid.UUID, bool) { return row.id, row.isDuplicate })
	return tx.Queries.InsertStatementDuplicates(ctx, postgres.InsertStatementDuplicatesParams{UserID: tx.UserID, StatementID: statementID, RowIds: rowIDs})
}

// mergeRows links the accepted transactions to the statement, keeping what the user typed, and returns
// the ids of the rows that they stand for. An id that no longer matches a row is ignored.
func (p *importPlan) mergeRows(ctx context.Context, tx *records.Tx, statementID uuid.UUID, acceptedIDs []uuid.UUID) ([]uuid.UUID, error) {
	candidates, err := p.findMergeCandidates(ctx, tx)
	if err != nil {
		return nil, err
	}
	accepted := lo.Keyify(acceptedIDs)
	merges := postgres.InsertStatementMergesParams{UserID: tx.UserID, StatementID: statementID}
	var merged []domain.Transaction
	for _, candidate := range candidates {
		if lo.HasKey(accepted, candidate.typed.ID) {
			candidate.typed.StatementID = &statementID
			merged = append(merged, candidate.typed)
			merges.RowIds, merges.TransactionIds = append(merges.RowIds, candidate.row.id), append(merges.TransactionIds, candidate.typed.ID)
		}
	}
	if err := saveAndFlush(ctx, tx, merged...); err != nil {
		return nil, err
	}
	return merges.RowIds, tx.Queries.InsertStatementMerges(ctx, merges)
}

func saveAndFlush[R domain.Record](ctx context.Context, tx *records.Tx, batch ...R) error {
	if err := records.Save(ctx, tx, batch...); err != nil {
		return err
	}
	return tx.Flush(ctx)
}
