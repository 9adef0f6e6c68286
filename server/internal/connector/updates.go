package connector

import (
	"cmp"
	"context"

	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
)

// buildUpdate loads the record through the user's transaction, so another user's id is not found.
func buildUpdate[R domain.Record](ctx context.Context, call toolCall, input changeInput, edit func(record R) R) (domain.RecordChange, error) {
	previous, err := records.Get[R](ctx, call.tx, input.ID)
	if err != nil {
		return domain.RecordChange{}, err
	}
	return domain.NewUpdateChange(previous, edit(previous))
}

func updateItem(ctx context.Context, call toolCall, input changeInput) (domain.RecordChange, error) {
	return buildUpdate(ctx, call, input, func(item domain.Item) domain.Item {
		item.Title = cmp.Or(string(input.Title), item.Title)
		if input.Date.IsZero() && input.Time == "" {
			return item
		}
		return domain.MoveOccurrence(item, input.Date, string(input.Time), call.tx.Now, call.location)
	})
}

func completeItem(ctx context.Context, call toolCall, input changeInput) (domain.RecordChange, error) {
	return buildUpdate(ctx, call, input, func(item domain.Item) domain.Item {
		completed, _ := domain.CompleteItem(item, call.tx.Now, call.location)
		return completed
	})
}

func updateGoal(ctx context.Context, call toolCall, input changeInput) (domain.RecordChange, error) {
	return buildUpdate(ctx, call, input, func(goal domain.Goal) domain.Goal {
		goal.Title = cmp.Or(string(input.Title), goal.Title)
		goal.Deadline = cmp.Or(lo.EmptyableToPtr(input.Date), goal.Deadline)
		return goal
	})
}

func settleReceivable(ctx context.Context, call toolCall, input changeInput) (domain.RecordChange, error) {
	return buildUpdate(ctx, call, input, func(receivable domain.Receivable) domain.Receivable {
		receivable.Settled = true
		return receivable
	})
}

func markBillPaid(ctx context.Context, call toolCall, input changeInput) (domain.RecordChange, error) {
	bill, err := records.Get[domain.Bill](ctx, call.tx, input.ID)
	if err != nil {
		return domain.RecordChange{}, err
	}
	payments, err := records.List[domain.BillPayment](ctx, call.tx, postgres.WhereEqual("bill_id", bill.ID))
	if err != nil {
		return domain.RecordChange{}, err
	}
	period := domain.GetCurrentBillPeriod(bill, payments, call.getLocalDate())
	if period.Status == domain.BillStatusPaid {
		return domain.RecordChange{}, newInputError("bill %s is already paid for %s", bill.ID, period.Month)
	}
	return domain.NewCreateChange(domain.NewBillPayment(bill.ID, period.Month, call.tx.Now))
}
