package parser

import (
	"cloud.google.com/go/civil"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/temporal"
	"beres/server/internal/parser/token"
)

// maxOtherScheduleCount allows one occurrence for each day of the week.
const maxOtherScheduleCount = 6

// extractSchedule merges the temporal tokens of c into its schedules, and copies the other tokens to c.words.
func (m *message) extractSchedule(c *clause) {
	if c.tokens.FindKind(token.Temporal) < 0 {
		c.words = c.tokens
		return
	}
	all := m.mergeExpressions(c.tokens)
	if !all.IsPossible(m.now) {
		c.words, c.hasImpossibleDate = c.tokens, true
		return
	}
	isRoutine := all.Repeat() != "" && c.tokens.Contains(lexicon.ReportVerb, lexicon.Topic)
	c.schedule.IsUnsupportedRepeat = all.IsUnsupportedRepeat
	c.words = make(token.List, 0, len(c.tokens))
	current, previousIndex := &c.schedule, -1
	for index, next := range c.tokens {
		if next.Kind != token.Temporal {
			c.words = append(c.words, next)
			continue
		}
		expression := &m.expressions[next.Value]
		gap := c.tokens[previousIndex+1 : index]
		hasConflict := current.ConflictsWith(expression) || len(trimSymbols(gap)) > 0 && current.NamesOtherDay(expression)
		switch {
		case expression.IsUnsupportedRepeat, expression.IsDuration() && !all.HasClock(), isRoutine && expression.IsRelative(),
			expression.IsPeriod() && c.tokens.At(index-1).Kind != token.Temporal && c.tokens.At(index+1).Kind != token.Temporal:
			c.words = append(c.words, next)
			continue
		case hasConflict && isScheduleSeparator(gap) && len(c.otherSchedules) < maxOtherScheduleCount:
			c.words = c.words[:len(c.words)-len(gap)]
			c.otherSchedules = append(c.otherSchedules, *expression)
			current = &c.otherSchedules[len(c.otherSchedules)-1]
		case hasConflict:
			c.words = append(c.words, next)
		default:
			if previousIndex < 0 {
				c.opensWithSchedule = isOnlyPrefix(gap)
			}
			if previousIndex >= 0 && len(gap) == 1 && gap[0].IsSymbol(",") {
				c.words = c.words[:len(c.words)-1] // "Sabtu, 16 Januari"
			}
			current.Merge(expression)
			if expression.IsDateRange {
				c.words = append(c.words, next)
			}
		}
		previousIndex = index
	}
	for index := range c.otherSchedules {
		c.schedule.ShareWith(&c.otherSchedules[index])
	}
	for index := range c.otherSchedules {
		c.otherSchedules[index].ShareWith(&c.schedule)
	}
}

// mergeExpressions merges every temporal token of tokens. The first of two conflicting components wins.
func (m *message) mergeExpressions(tokens token.List) temporal.Expression {
	var merged temporal.Expression
	for index := range tokens {
		if tokens[index].Kind == token.Temporal {
			merged.Merge(&m.expressions[tokens[index].Value])
		}
	}
	return merged
}

// isScheduleSeparator reports whether gap joins the entries of "Senin, Rabu dan Jumat".
func isScheduleSeparator(gap token.List) bool {
	for index := range gap {
		if strength, _ := matchSeparator(gap, index, false); strength == separatorNone {
			return false
		}
	}
	return true
}

func isOnlyPrefix(tokens token.List) bool {
	prefix := clause{words: tokens}
	prefix.trimWords()
	return len(prefix.words) == 0
}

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
	for _, next := range c.tokens {
		if next.Kind == token.Temporal && !m.expressions[next.Value].IsPast {
			deadline.Merge(&m.expressions[next.Value])
		}
	}
	switch {
	case deadline.IsPeriod():
		_, item.DueDate = deadline.ResolveRange(m.now, false)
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
