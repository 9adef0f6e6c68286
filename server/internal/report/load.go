package report

import (
	"context"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
)

var (
	whereOpen      = postgres.WhereEqual("status", domain.ItemStatusOpen)
	whereActive    = postgres.WhereEqual("status", domain.GoalStatusActive)
	whereUnsettled = postgres.WhereEqual("settled", false)
)

// listWithChildren returns the parents that match filters and, if there are any, all children.
func listWithChildren[Parent, Child domain.Record](ctx context.Context, tx *records.Tx, filters ...postgres.Filter) ([]Parent, []Child, error) {
	parents, err := records.List[Parent](ctx, tx, filters...)
	if err != nil || len(parents) == 0 {
		return nil, nil, err
	}
	children, err := records.List[Child](ctx, tx)
	return parents, children, err
}

// loadAgendaRecords does not filter items by due date: a series has dates other than the stored one.
func loadAgendaRecords(ctx context.Context, tx *records.Tx) (loaded domain.AgendaRecords, err error) {
	if loaded.Items, err = records.List[domain.Item](ctx, tx, whereOpen); err != nil {
		return loaded, err
	}
	if loaded.Goals, err = records.List[domain.Goal](ctx, tx, whereActive); err != nil {
		return loaded, err
	}
	if loaded.Bills, loaded.BillPayments, err = listWithChildren[domain.Bill, domain.BillPayment](ctx, tx); err != nil {
		return loaded, err
	}
	loaded.Receivables, loaded.Repayments, err = listWithChildren[domain.Receivable, domain.Repayment](ctx, tx, whereUnsettled)
	return loaded, err
}
