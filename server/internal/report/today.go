package report

import (
	"context"
	"time"

	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/parser"
	"beres/server/internal/records"
)

// Today is the agenda that a connected client may read. It has no notes, memory entries or
// transactions. Its fields are plain types so that a JSON schema can be inferred from it.
type Today struct {
	Date         string            `json:"date"`
	TimeZone     string            `json:"timeZone"`
	Text         string            `json:"text"`
	OverdueTasks []TodayItem       `json:"overdueTasks"`
	DueTasks     []TodayItem       `json:"dueTasks"`
	Appointments []TodayItem       `json:"appointments"`
	Bills        []TodayBill       `json:"bills"`
	Receivables  []TodayReceivable `json:"receivables"`
	Goals        []TodayGoal       `json:"goals"`
}

// TodayItem is a task or an appointment. Its instants carry the user's UTC offset.
type TodayItem struct {
	ID      string `json:"id"`
	Title   string `json:"title"`
	DueDate string `json:"dueDate"`
	DueAt   string `json:"dueAt,omitempty"`
	EndAt   string `json:"endAt,omitempty"`
	Repeat  string `json:"repeat,omitempty"`
}

// TodayBill is one unpaid month of the bill with ID.
type TodayBill struct {
	ID      string `json:"id"`
	Name    string `json:"name"`
	Amount  string `json:"amount"`
	Month   string `json:"month"`
	DueDate string `json:"dueDate"`
	Status  string `json:"status"`
}

// TodayReceivable is money owed to the user that is due.
type TodayReceivable struct {
	ID         string `json:"id"`
	PersonName string `json:"personName"`
	Balance    string `json:"balance"`
	DueDate    string `json:"dueDate"`
}

// TodayGoal is a goal whose deadline is near.
type TodayGoal struct {
	ID       string `json:"id"`
	Title    string `json:"title"`
	Deadline string `json:"deadline"`
}

// LoadToday returns the agenda at tx.Now in the time zone of profile.
func LoadToday(ctx context.Context, tx *records.Tx, profile domain.Profile) (Today, error) {
	b, err := newBuilder(tx, profile, parser.Report{})
	if err != nil {
		return Today{}, err
	}
	loaded, err := loadAgendaRecords(ctx, tx, b.today)
	if err != nil {
		return Today{}, err
	}
	agenda := domain.BuildAgenda(loaded, b.today, b.location)
	return Today{
		Date:         agenda.Date.String(),
		TimeZone:     profile.TimeZone,
		Text:         b.renderSections(b.describeAgenda(agenda, b.today, b.today)),
		OverdueTasks: b.convertItems(agenda.OverdueTasks),
		DueTasks:     b.convertItems(agenda.DueTasks),
		Appointments: b.convertItems(agenda.Appointments),
		Bills:        lo.Map(agenda.Bills, convertBill),
		Receivables:  lo.Map(agenda.Receivables, convertReceivable),
		Goals:        lo.Map(agenda.Goals, convertGoal),
	}, nil
}

func (b builder) convertItems(items []domain.Item) []TodayItem {
	return lo.Map(items, func(item domain.Item, _ int) TodayItem {
		return TodayItem{
			ID:      item.ID.String(),
			Title:   item.Title,
			DueDate: item.GetDueDate(b.location).String(),
			DueAt:   b.formatInstant(item.DueAt),
			EndAt:   b.formatInstant(item.EndAt),
			Repeat:  string(lo.FromPtr(item.Recurrence).Series.Repeat),
		}
	})
}

func (b builder) formatInstant(instant *time.Time) string {
	if instant == nil {
		return ""
	}
	return instant.In(b.location).Format(time.RFC3339)
}

func convertBill(period domain.BillPeriod, _ int) TodayBill {
	return TodayBill{
		ID:      period.Bill.ID.String(),
		Name:    period.Bill.Name,
		Amount:  domain.FormatRupiah(period.Bill.AmountMinor),
		Month:   period.Month,
		DueDate: period.DueDate.String(),
		Status:  string(period.Status),
	}
}

func convertReceivable(balance domain.ReceivableBalance, _ int) TodayReceivable {
	return TodayReceivable{
		ID:         balance.Receivable.ID.String(),
		PersonName: balance.Receivable.PersonName,
		Balance:    domain.FormatRupiah(balance.BalanceMinor),
		DueDate:    balance.Receivable.DueDate.String(),
	}
}

func convertGoal(goal domain.Goal, _ int) TodayGoal {
	return TodayGoal{ID: goal.ID.String(), Title: goal.Title, Deadline: goal.Deadline.String()}
}
