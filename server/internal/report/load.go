package report

import (
	"context"
	"fmt"
	"time"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"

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

// loadAgendaRecords returns the records that can be on an agenda that ends at lastDate.
func loadAgendaRecords(ctx context.Context, tx *records.Tx, lastDate civil.Date) (domain.AgendaRecords, error) {
	if err := tx.Flush(ctx); err != nil {
		return domain.AgendaRecords{}, err
	}
	// Two days after its start in UTC, lastDate has ended in every time zone.
	dueBefore := lastDate.AddDays(2).In(time.UTC)
	rows, err := tx.Queries.ListAgendaRecords(ctx, postgres.ListAgendaRecordsParams{UserID: tx.UserID, DueBefore: dueBefore})
	if err != nil {
		return domain.AgendaRecords{}, fmt.Errorf("list agenda records up to %s: %w", lastDate, err)
	}
	loaded, err := lo.MapErr(rows, func(row postgres.ListAgendaRecordsRow, _ int) (domain.Record, error) {
		content, err := tx.Key.Decrypt(row.Entity, row.ID, row.Content)
		if err != nil {
			return nil, err
		}
		return records.Decode(domain.Entity(row.Entity), content)
	})
	return domain.AgendaRecords{
		Items:        filterByType[domain.Item](loaded),
		Goals:        filterByType[domain.Goal](loaded),
		Bills:        filterByType[domain.Bill](loaded),
		BillPayments: filterByType[domain.BillPayment](loaded),
		Receivables:  filterByType[domain.Receivable](loaded),
		Repayments:   filterByType[domain.Repayment](loaded),
	}, err
}

func filterByType[R domain.Record](loaded []domain.Record) []R {
	return lo.FilterMap(loaded, func(record domain.Record, _ int) (R, bool) {
		typedRecord, ok := record.(R)
		return typedRecord, ok
	})
}
