package statement

import (
	"context"
	"fmt"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
)

const maxMergeDays = 3

// mergeCandidate pairs a new row with a transaction typed by hand that may be the same payment.
type mergeCandidate struct {
	row   plannedRow
	typed domain.Transaction
}

type datedAmount struct {
	date        civil.Date
	amountMinor int64
}

// findMergeCandidates pairs equal amounts one to one, the closest dates first.
func (p *importPlan) findMergeCandidates(ctx context.Context, tx *records.Tx) ([]mergeCandidate, error) {
	start, end := p.getDateRange()
	if start == nil {
		return nil, nil
	}
	unpaired, err := listTypedTransactions(ctx, tx, start.AddDays(-maxMergeDays), end.AddDays(maxMergeDays))
	if err != nil || len(unpaired) == 0 {
		return nil, err
	}
	typedAmounts := lo.KeyBy(unpaired, func(typed domain.Transaction) int64 { return typed.AmountMinor })
	openRows := lo.GroupBy(
		lo.Filter(p.rows, func(row plannedRow, _ int) bool { return !row.isDuplicate && lo.HasKey(typedAmounts, row.AmountMinor) }),
		func(row plannedRow) datedAmount { return datedAmount{row.Date, row.AmountMinor} })

	var candidates []mergeCandidate
	// A bank books a payment on its day or later, so later dates come first.
	for _, dayOffset := range []int{0, 1, -1, 2, -2, maxMergeDays, -maxMergeDays} {
		var remaining []domain.Transaction
		for _, typed := range unpaired {
			key := datedAmount{typed.Date.AddDays(dayOffset), typed.AmountMinor}
			if rows := openRows[key]; len(rows) > 0 {
				candidates, openRows[key] = append(candidates, mergeCandidate{row: rows[0], typed: typed}), rows[1:]
			} else {
				remaining = append(remaining, typed)
			}
		}
		unpaired = remaining
	}
	return candidates, nil
}

// listTypedTransactions has a fixed order, so that a confirmation pairs them as its preview did.
func listTypedTransactions(ctx context.Context, tx *records.Tx, start, end civil.Date) ([]domain.Transaction, error) {
	ids, err := tx.Queries.ListTypedTransactionIDs(ctx, postgres.ListTypedTransactionIDsParams{
		UserID: tx.UserID, StartDate: start.String(), EndDate: end.String(),
	})
	if err != nil {
		return nil, fmt.Errorf("list typed transactions: %w", err)
	}
	// One query loads them all, and Get then reads from the transaction's cache.
	if _, err := tx.LoadJSON(ctx, lo.Map(ids, func(id uuid.UUID, _ int) domain.RecordKey { return domain.Transaction{ID: id}.Key() })); err != nil {
		return nil, err
	}
	return lo.MapErr(ids, func(id uuid.UUID, _ int) (domain.Transaction, error) {
		return records.Get[domain.Transaction](ctx, tx, id)
	})
}
