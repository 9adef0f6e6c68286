package statement

import (
	"context"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/records"
	"beres/server/internal/statement/cell"
	"beres/server/internal/statement/document"
	"beres/server/internal/statement/reader"
)

const (
	maxSampleRowCount  = 20
	maxSkippedRowCount = 100
	// A mapping needs a date, a description and an amount.
	minMappableColumnCount = 3
)

// Preview reads an uploaded statement again with options. It changes nothing.
func (s *Service) Preview(ctx context.Context, userID, id uuid.UUID, options domain.StatementOptions) (preview domain.StatementPreview, err error) {
	err = s.withUpload(ctx, userID, id, func(statement domain.Statement, source document.Document) error {
		if statement.Status != domain.StatementStatusPreview {
			return newNoPreviewError(statement)
		}
		preview, err = s.buildPreview(ctx, userID, statement, source, options)
		return err
	})
	return preview, err
}

func newNoPreviewError(statement domain.Statement) error {
	return domain.Errorf(domain.ErrorCodeNotFound, "statement %s has status %s and no preview", statement.ID, statement.Status)
}

func (s *Service) buildPreview(
	ctx context.Context, userID uuid.UUID, statement domain.Statement, source document.Document, options domain.StatementOptions,
) (preview domain.StatementPreview, err error) {
	result, err := s.readRows(ctx, userID, source, options)
	question := getQuestion(result, err, options)
	if err != nil && question == "" {
		return preview, err
	}
	err = s.store.Read(ctx, userID, func(tx *records.Tx) error {
		plan, err := planImport(ctx, tx, result, options)
		if err != nil {
			return err
		}
		candidates, err := plan.findMergeCandidates(ctx, tx)
		preview = plan.describeImport(statement, candidates)
		return err
	})
	preview.Question = lo.EmptyableToPtr(question)
	return preview, err
}

// readRows applies the mapping that the user confirmed for this layout, unless options has one.
func (s *Service) readRows(ctx context.Context, userID uuid.UUID, source document.Document, options domain.StatementOptions) (reader.Result, error) {
	if err := validateOptions(options); err != nil {
		return reader.Result{}, err
	}
	var remembered preferences
	err := s.store.Read(ctx, userID, func(tx *records.Tx) (err error) {
		remembered, err = loadPreferences(ctx, tx)
		return err
	})
	if err != nil {
		return reader.Result{}, err
	}
	result, err := reader.Read(source, options)
	if mapping, ok := remembered.MappingsByLayout[result.Layout]; ok && options.Mapping == nil {
		options.Mapping = &mapping
		return reader.Read(source, options)
	}
	return result, err
}

func validateOptions(options domain.StatementOptions) error {
	switch {
	case options.DateOrder != nil && !options.DateOrder.Valid():
		return domain.Errorf(domain.ErrorCodeInvalidRequest, "dateOrder must be dayFirst or monthFirst")
	case options.Year != nil && (*options.Year < cell.MinYear || *options.Year > cell.MaxYear):
		return domain.Errorf(domain.ErrorCodeInvalidRequest, "year %d is outside %d to %d", *options.Year, cell.MinYear, cell.MaxYear)
	case utf8.RuneCountInString(lo.FromPtr(options.BankAccountName)) > maxTitleLength:
		return domain.Errorf(domain.ErrorCodeInvalidRequest, "bankAccountName exceeds %d characters", maxTitleLength)
	case len(lo.FromPtr(options.Mapping).Description) > document.MaxColumnCount:
		return domain.Errorf(domain.ErrorCodeInvalidRequest, "mapping.description exceeds %d columns", document.MaxColumnCount)
	default:
		return nil
	}
}

// getQuestion returns the option with which the user can resolve readError, or "".
func getQuestion(result reader.Result, readError error, options domain.StatementOptions) domain.StatementQuestion {
	hasWrongColumns := domain.HasErrorCode(readError, domain.ErrorCodeMissingColumn) ||
		domain.HasErrorCode(readError, domain.ErrorCodeNoTransactions) && result.CountSkipped(domain.SkipReasonUnreadable) > 0
	switch {
	case domain.HasErrorCode(readError, domain.ErrorCodeAmbiguousDateOrder):
		return domain.StatementQuestionDateOrder
	case domain.HasErrorCode(readError, domain.ErrorCodeAmbiguousYear):
		return domain.StatementQuestionYear
	case hasWrongColumns && options.Mapping == nil && len(result.Columns) >= minMappableColumnCount:
		return domain.StatementQuestionMapping
	default:
		return ""
	}
}

func (p *importPlan) describeImport(statement domain.Statement, candidates []mergeCandidate) domain.StatementPreview {
	statement.RowCount = len(p.rows)
	statement.StartDate, statement.EndDate = p.getDateRange()
	duplicateCount := lo.CountBy(p.rows, func(row plannedRow) bool { return row.isDuplicate })
	return domain.StatementPreview{
		Statement:       statement,
		BankAccountName: p.bankAccount.Name,
		Columns:         p.result.Columns,
		Mapping:         p.result.Mapping,
		NewCount:        len(p.rows) - duplicateCount,
		DuplicateCount:  duplicateCount,
		UnreadableCount: p.result.CountSkipped(domain.SkipReasonUnreadable),
		PendingCount:    p.result.CountSkipped(domain.SkipReasonPending),
		ExcludedCount:   p.result.CountSkipped(domain.SkipReasonExcluded),
		MoneyInMinor:    domain.SumAmounts(lo.Map(p.rows, func(row plannedRow, _ int) int64 { return max(row.AmountMinor, 0) })...),
		MoneyOutMinor:   domain.SumAmounts(lo.Map(p.rows, func(row plannedRow, _ int) int64 { return max(-row.AmountMinor, 0) })...),
		Reconciliation:  lo.Ternary(len(p.rows) > 0, p.result.Reconciliation.Status, domain.ReconciliationStatusUnavailable),
		DifferenceMinor: p.result.Reconciliation.DifferenceMinor,
		SampleRows:      lo.Map(lo.Subset(p.rows, 0, maxSampleRowCount), func(row plannedRow, _ int) domain.StatementRow { return p.describeRow(row) }),
		SkippedRows:     append([]domain.SkippedRow{}, lo.Subset(p.result.SkippedRows, 0, maxSkippedRowCount)...),
		MergeOffers: lo.Map(candidates, func(candidate mergeCandidate, _ int) domain.MergeOffer {
			return domain.MergeOffer{Row: p.describeRow(candidate.row), Transaction: candidate.typed}
		}),
	}
}

func (p *importPlan) describeRow(row plannedRow) domain.StatementRow {
	return domain.StatementRow{
		Date:        row.Date,
		Description: row.Description,
		AmountMinor: row.AmountMinor,
		Category:    p.classifier.Classify(row.Description, row.AmountMinor),
		IsDuplicate: row.isDuplicate,
	}
}
