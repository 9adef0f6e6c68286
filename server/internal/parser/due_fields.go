package parser

import (
	"cloud.google.com/go/civil"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/temporal"
	"beres/server/internal/parser/token"
)

// applySchedule sets the due, repeat and warning fields of item. It returns the resolved occurrence.
func (m *message) applySchedule(item *Item, c *clause, schedule *temporal.Expression) temporal.Occurrence {
	occurrence := schedule.Resolve(m.now, findImpliedHour(c.words))
	item.DueAt, item.DueDate = occurrence.Start, occurrence.Date
	if c.schedule.IsUnsupportedRepeat {
		item.Warnings = []Warning{WarningUnsupportedRepeat}
	} else if !getDate(occurrence).IsZero() {
		item.Repeat = Repeat(schedule.Repeat())
	}
	if item.Repeat == RepeatMonthly && schedule.DayOfMonth() > getDate(occurrence).Day {
		item.RepeatDay = schedule.DayOfMonth()
	}
	return occurrence
}

// applyDeadline sets item.DueDate from every date of c. A period such as "tahun ini" gives its last day.
func (m *message) applyDeadline(item *Item, c *clause) {
	var deadline temporal.Expression
	isExclusive := false
	for _, next := range c.tokens {
		if next.Kind == token.Temporal && !m.expressions[next.Value].IsPast {
			deadline.Merge(&m.expressions[next.Value])
			isExclusive = isExclusive || token.Tokenize(next.Text).Is(0, lexicon.Before)
		}
	}
	switch {
	case deadline.IsPeriod():
		first, last := deadline.ResolveRange(m.now, false)
		item.DueDate = last
		if isExclusive && first.After(civil.DateOf(m.now)) {
			item.DueDate = first.AddDays(-1) // "sebelum Juni"
		}
	case deadline.Repeat() == "" && deadline.HasDate():
		item.DueDate = getDate(deadline.Resolve(m.now, 0))
	}
}

func findImpliedHour(words token.List) int {
	start, _ := words.Find(lexicon.ImpliedHour)
	hour, _ := words.Lookup(start, lexicon.ImpliedHour)
	return hour.Number
}

// getDate returns the local date of occurrence, or zero.
func getDate(occurrence temporal.Occurrence) civil.Date {
	if occurrence.Start.IsZero() {
		return occurrence.Date
	}
	return civil.DateOf(occurrence.Start)
}
