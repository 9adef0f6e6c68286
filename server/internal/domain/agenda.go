package domain

import (
	"slices"
	"time"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"
)

// goalWindowDays is the number of days before its deadline from which a goal is on the agenda.
const goalWindowDays = 7

// AgendaRecords holds the records that an agenda is built from.
type AgendaRecords struct {
	Items        []Item
	Bills        []Bill
	BillPayments []BillPayment
	Receivables  []Receivable
	Repayments   []Repayment
	Goals        []Goal
}

// Agenda is what needs attention on one date. Its items are localized, and a dated grocery is a task.
type Agenda struct {
	Date civil.Date
	// OverdueTasks are open and due before Date.
	OverdueTasks []Item
	// DueTasks are open and due on Date, also when the time has passed.
	DueTasks     []Item
	Appointments []Item
	// Bills are overdue, or due within BillDueWindowDays.
	Bills []BillPeriod
	// Receivables are due on or before Date.
	Receivables []ReceivableBalance
	// Goals are active, with a deadline within goalWindowDays.
	Goals []Goal
}

// BuildAgenda returns the agenda of date.
func BuildAgenda(records AgendaRecords, date civil.Date, location *time.Location) Agenda {
	agenda := Agenda{
		Date:  date,
		Bills: ListUnpaidBillPeriods(records.Bills, records.BillPayments, date.AddDays(BillDueWindowDays), date),
		Receivables: lo.Filter(ListOpenReceivables(records.Receivables, records.Repayments), func(balance ReceivableBalance, _ int) bool {
			return CompareOptionalDates(balance.Receivable.DueDate, &date) <= 0
		}),
		Goals: ListGoalsByDeadline(records.Goals, date, date.AddDays(goalWindowDays)),
	}
	for _, item := range records.Items {
		dueDate := item.GetDueDate(location)
		switch {
		case !item.IsOpen() || dueDate == nil:
			continue
		case item.Type == ItemTypeAppointment:
			agenda.Appointments = append(agenda.Appointments, item.ListOccurrences(date, date, location)...)
		case dueDate.Before(date):
			agenda.OverdueTasks = append(agenda.OverdueTasks, item.Localize(location))
		case *dueDate == date:
			agenda.DueTasks = append(agenda.DueTasks, item.Localize(location))
		}
	}
	SortByDue(agenda.OverdueTasks, location)
	SortByDue(agenda.DueTasks, location)
	SortByDue(agenda.Appointments, location)
	return agenda
}

// ListGoalsByDeadline returns the active goals with a deadline between from and to, inclusive, in order.
func ListGoalsByDeadline(goals []Goal, from, to civil.Date) []Goal {
	matches := lo.Filter(goals, func(goal Goal, _ int) bool {
		return goal.Status == GoalStatusActive && goal.DeletedAt == nil && goal.Deadline != nil && IsDateInRange(*goal.Deadline, from, to)
	})
	slices.SortStableFunc(matches, func(a, b Goal) int { return a.Deadline.Compare(*b.Deadline) })
	return matches
}
