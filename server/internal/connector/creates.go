package connector

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/records"
)

func addTask(ctx context.Context, call toolCall, input changeInput) (domain.RecordChange, error) {
	task := buildItem(call, input, domain.ItemTypeTask)
	if input.GoalID != uuid.Nil {
		goal, err := records.Get[domain.Goal](ctx, call.tx, input.GoalID)
		if err != nil {
			return domain.RecordChange{}, err
		}
		task.GoalID = &goal.ID
	}
	return domain.NewCreateChange(task)
}

func addGrocery(_ context.Context, call toolCall, input changeInput) (domain.RecordChange, error) {
	return domain.NewCreateChange(buildItem(call, input, domain.ItemTypeGrocery))
}

func addAppointment(_ context.Context, call toolCall, input changeInput) (domain.RecordChange, error) {
	if input.EndTime != "" && input.Time == "" {
		return domain.RecordChange{}, newInputError("endTime needs time")
	}
	return domain.NewCreateChange(buildItem(call, input, domain.ItemTypeAppointment))
}

func buildItem(call toolCall, input changeInput, itemType domain.ItemType) domain.Item {
	item := domain.NewItem(uuid.New(), itemType, string(input.Title), buildSchedule(call, input), call.tx.Now, call.location)
	item.Notes = lo.EmptyableToPtr(string(input.Notes))
	return item
}

func buildSchedule(call toolCall, input changeInput) domain.Schedule {
	if input.Time == "" {
		return domain.Schedule{DueDate: input.Date, Repeat: input.Repeat}
	}
	date, startTime := input.Date, string(input.Time)
	if date.IsZero() {
		date = domain.FindNextDateAt(startTime, call.tx.Now, call.location)
	}
	schedule := domain.Schedule{DueAt: domain.ToInstant(date, startTime, call.location), Repeat: input.Repeat}
	if input.EndTime != "" {
		endDate := date.AddDays(lo.Ternary(input.EndTime < input.Time, 1, 0))
		schedule.EndAt = domain.ToInstant(endDate, string(input.EndTime), call.location)
	}
	return schedule
}

func addGoal(_ context.Context, call toolCall, input changeInput) (domain.RecordChange, error) {
	return domain.NewCreateChange(domain.Goal{
		ID:        uuid.New(),
		Title:     string(input.Title),
		Deadline:  lo.EmptyableToPtr(input.Date),
		Notes:     lo.EmptyableToPtr(string(input.Notes)),
		Status:    domain.GoalStatusActive,
		CreatedAt: call.tx.Now,
	})
}

func addSavingsGoal(_ context.Context, call toolCall, input changeInput) (domain.RecordChange, error) {
	return domain.NewCreateChange(domain.SavingsGoal{
		ID:          uuid.New(),
		Name:        string(input.Title),
		TargetMinor: input.AmountRupiah.toMinorUnits(),
		Currency:    domain.CurrencyIDR,
		Deadline:    lo.EmptyableToPtr(input.Date),
		CreatedAt:   call.tx.Now,
	})
}

func addBill(_ context.Context, call toolCall, input changeInput) (domain.RecordChange, error) {
	return domain.NewCreateChange(domain.Bill{
		ID:          uuid.New(),
		Name:        string(input.Title),
		AmountMinor: input.AmountRupiah.toMinorUnits(),
		Currency:    domain.CurrencyIDR,
		DueDay:      int(input.DueDay),
		StartMonth:  domain.GetBillStartMonth(int(input.DueDay), call.getLocalDate()),
		CreatedAt:   call.tx.Now,
	})
}

func addReceivable(_ context.Context, call toolCall, input changeInput) (domain.RecordChange, error) {
	return domain.NewCreateChange(domain.Receivable{
		ID:          uuid.New(),
		PersonName:  string(input.PersonName),
		Purpose:     string(input.Title),
		AmountMinor: input.AmountRupiah.toMinorUnits(),
		DueDate:     lo.EmptyableToPtr(input.Date),
		CreatedAt:   call.tx.Now,
	})
}
