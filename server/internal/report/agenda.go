package report

import (
	"context"
	"slices"
	"strings"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/records"
	"beres/server/internal/textmatch"
	"beres/server/internal/translation"
)

// maxAgendaDays bounds the expansion of repeating items.
const maxAgendaDays = 366

func (b builder) buildAgenda(ctx context.Context) ([]section, error) {
	from, to := b.getPeriod(b.today, b.today)
	to = from.AddDays(min(to.DaysSince(from), maxAgendaDays))
	var notice []section
	if b.query.Subject != "" {
		items, err := records.List[domain.Item](ctx, b.tx, whereOpen)
		if err != nil {
			return nil, err
		}
		if matches := b.findOccurrences(items, from, to); len(matches) > 0 {
			return b.buildList("report.agenda.matches", nil, b.formatItems(matches, true)), nil
		}
		notice = b.buildNoMatchNotice()
	}
	loaded, err := loadAgendaRecords(ctx, b.tx, to)
	if err != nil {
		return nil, err
	}
	return append(notice, b.describeAgenda(b.selectAgenda(loaded, from, to), from, to)...), nil
}

// buildOverview returns today's agenda, then the tasks and appointments that are later or undated.
func (b builder) buildOverview(ctx context.Context) ([]section, error) {
	sections, err := b.buildAgenda(ctx)
	if err != nil {
		return nil, err
	}
	items, err := records.List[domain.Item](ctx, b.tx, whereOpen)
	if err != nil {
		return nil, err
	}
	var upcoming, undated []domain.Item
	for _, item := range items {
		occurrence := item.GetCurrentOccurrence(b.tx.Now, b.location)
		switch dueDate := occurrence.GetDueDate(b.location); {
		case item.Type == domain.ItemTypeGrocery:
		case dueDate == nil:
			undated = append(undated, item)
		case dueDate.After(b.today):
			upcoming = append(upcoming, occurrence)
		}
	}
	domain.SortByDue(upcoming, b.location)
	domain.SortByDue(undated, b.location)
	return slices.Concat(
		sections,
		b.buildList("report.agenda.upcoming", nil, b.formatItems(upcoming, true)),
		b.buildList("report.agenda.undated", nil, b.formatItems(undated, false)),
	), nil
}

func (b builder) buildOverdue(ctx context.Context) ([]section, error) {
	loaded, err := loadAgendaRecords(ctx, b.tx, b.today)
	if err != nil {
		return nil, err
	}
	agenda := domain.BuildAgenda(loaded, b.today, b.location)
	missedToday := lo.Filter(agenda.DueTasks, func(task domain.Item, _ int) bool { return task.DueAt != nil && task.DueAt.Before(b.tx.Now) })
	sections := b.listAgendaSections(domain.Agenda{
		OverdueTasks: slices.Concat(agenda.OverdueTasks, missedToday),
		Bills:        lo.Filter(agenda.Bills, func(period domain.BillPeriod, _ int) bool { return period.Status == domain.BillStatusOverdue }),
		Receivables:  filterByDueDate(agenda.Receivables, civil.Date{}, b.today.AddDays(-1)),
	}, true)
	if len(sections) == 0 {
		return b.buildMessage("report.agenda.nothingOverdue", nil), nil
	}
	return sections, nil
}

// findOccurrences returns the items that the subject names: within the period, else at any date.
func (b builder) findOccurrences(items []domain.Item, from, to civil.Date) []domain.Item {
	matches := textmatch.FindBest(b.query.Subject, items, func(item domain.Item) string { return item.Title })
	occurrences := lo.FlatMap(matches, func(item domain.Item, _ int) []domain.Item {
		if b.hasPeriod() {
			return item.ListOccurrences(from, to, b.location)
		}
		return []domain.Item{item.GetCurrentOccurrence(b.tx.Now, b.location)}
	})
	domain.SortByDue(occurrences, b.location)
	return occurrences
}

// selectAgenda returns what is due in a period and, if that includes today, what is overdue.
// The agenda of today alone also looks ahead to bills and goal deadlines.
func (b builder) selectAgenda(loaded domain.AgendaRecords, from, to civil.Date) domain.Agenda {
	if from == b.today && to == b.today {
		return domain.BuildAgenda(loaded, b.today, b.location)
	}
	agenda := domain.Agenda{Goals: domain.ListGoalsByDeadline(loaded.Goals, from, to)}
	tasksFrom, debtsFrom := from, from
	if domain.IsDateInRange(b.today, from, to) {
		agenda.OverdueTasks = domain.BuildAgenda(loaded, b.today, b.location).OverdueTasks
		tasksFrom, debtsFrom = b.today, civil.Date{}
	}
	for _, item := range loaded.Items {
		if item.Type == domain.ItemTypeAppointment {
			agenda.Appointments = append(agenda.Appointments, item.ListOccurrences(from, to, b.location)...)
		} else {
			agenda.DueTasks = append(agenda.DueTasks, item.ListOccurrences(tasksFrom, to, b.location)...)
		}
	}
	domain.SortByDue(agenda.Appointments, b.location)
	domain.SortByDue(agenda.DueTasks, b.location)
	unpaidPeriods := domain.ListUnpaidBillPeriods(loaded.Bills, loaded.BillPayments, to, b.today)
	agenda.Bills = slices.DeleteFunc(unpaidPeriods, func(period domain.BillPeriod) bool { return period.DueDate.Before(debtsFrom) })
	agenda.Receivables = filterByDueDate(domain.ListOpenReceivables(loaded.Receivables, loaded.Repayments), debtsFrom, to)
	return agenda
}

func filterByDueDate(balances []domain.ReceivableBalance, from, to civil.Date) []domain.ReceivableBalance {
	return lo.Filter(balances, func(balance domain.ReceivableBalance, _ int) bool {
		return balance.Receivable.DueDate != nil && domain.IsDateInRange(*balance.Receivable.DueDate, from, to)
	})
}

func (b builder) describeAgenda(agenda domain.Agenda, from, to civil.Date) []section {
	if sections := b.listAgendaSections(agenda, from != b.today || to != b.today); len(sections) > 0 {
		return sections
	}
	return b.buildMessage("report.agenda.empty", translation.Data{"Period": b.FormatPeriod(from, to, b.today)})
}

func (b builder) listAgendaSections(agenda domain.Agenda, includeDay bool) []section {
	goalLines := lo.Map(agenda.Goals, func(goal domain.Goal, _ int) string { return formatLine(goal.Title, b.formatDeadline(goal.Deadline)) })
	return slices.Concat(
		b.buildList("report.agenda.overdue", nil, b.formatItems(agenda.OverdueTasks, true)),
		b.buildList("report.agenda.appointments", nil, b.formatItems(agenda.Appointments, includeDay)),
		b.buildList("report.agenda.tasks", nil, b.formatItems(agenda.DueTasks, includeDay)),
		b.buildList("report.agenda.bills", nil, b.formatBills(agenda.Bills)),
		b.buildList("report.agenda.receivables", nil, b.formatReceivables(agenda.Receivables)),
		b.buildList("report.agenda.goals", nil, goalLines),
	)
}

func (b builder) formatItems(items []domain.Item, includeDay bool) []string {
	return lo.Map(items, func(item domain.Item, _ int) string {
		due := b.FormatTime(item.GetDueTime(b.location))
		if dueDate := item.GetDueDate(b.location); includeDay && dueDate != nil {
			due = strings.TrimSpace(b.FormatDay(*dueDate, b.today) + " " + due)
		}
		return formatLine(item.Title, due)
	})
}
