package temporal

import (
	"time"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// readRepeat reads "tiap hari", "monthly" and "on Mondays". In "tiap Senin" it reads only "tiap".
func (s scanner) readRepeat(index int) (Expression, int) {
	if weekday, length := s.Lookup(index, lexicon.PluralWeekday); length > 0 {
		if s.At(index).IsPossessive() {
			return Expression{fields: fieldWeekday, weekday: time.Weekday(weekday.Number)}, index + length // "Monday's" is not a plural.
		}
		return Expression{fields: fieldRepeat | fieldWeekday, repeat: repeatWeekly, weekday: time.Weekday(weekday.Number)}, index + length
	}
	unit, length := s.Lookup(index, lexicon.SingleTimeUnit)
	if unit.Label == unitMonth && s.At(index-1).Kind == token.Amount && !s.Is(index+length, lexicon.OffsetSuffix) {
		return newRepeat(repeatMonthly), index + length // "1,5jt sebulan"
	}
	next := index + s.Match(index, lexicon.Every)
	isSunday := s.At(next).Normal == "minggu" && (s.At(next).IsTitleCase() || s.Is(next+1, lexicon.DayPart, lexicon.HourMarker))
	isWeekday := s.At(next).Normal == "hari" && s.Is(next+1, lexicon.Weekday)
	if interval, length := s.Lookup(index, lexicon.RepeatPhrase); length > 2 || length > 0 && !isSunday && !isWeekday {
		return newRepeat(interval.Label), index + length
	}
	if interval, length := s.Lookup(index, lexicon.RepeatAdjective); length > 0 && !s.modifiesNoun(index+length) {
		expression := newRepeat(interval.Label)
		if part, end := s.lookupDayPart(index); end > 0 {
			expression.SetDefaultHour(int(part)) // "nightly"
		}
		return expression, index + length
	}
	if interval, length := s.Lookup(index, lexicon.ReminderInterval); length > 0 && s.Is(index-1, lexicon.ReminderNoun, lexicon.AlarmNoun) {
		return newRepeat(interval.Label), index + length
	}
	if next > index {
		if interval := s.inferInterval(next); interval != "" {
			return newRepeat(interval), next
		}
	}
	return Expression{}, 0
}

// modifiesNoun reports whether the adjective before index belongs to the title: "weekly report".
func (s scanner) modifiesNoun(index int) bool {
	return s.At(index).Kind == token.Word && !s.Is(index, lexicon.TemporalPrefix, lexicon.Preposition, lexicon.HourMarker,
		lexicon.DayMarker, lexicon.Conjunction, lexicon.TrailingFiller, lexicon.Every, lexicon.RecordNoun, lexicon.ReminderNoun, lexicon.AlarmNoun)
}

// inferInterval returns the interval at which the phrase at index recurs, or "".
func (s scanner) inferInterval(index int) string {
	s.followsPhrase = true
	if _, end := s.readWeekday(index); end > 0 || s.Is(index, lexicon.PluralWeekday) {
		return repeatWeekly
	}
	date, end := s.readCalendarDate(index + s.Match(index, lexicon.Determiner))
	if end == 0 {
		date, end = s.readPeriodEdge(index)
	}
	switch {
	case date.has(fieldMonth):
		return repeatYearly
	case end > 0:
		return repeatMonthly
	}
	if _, end := s.readClockRange(index); end > 0 || s.Is(index+s.Match(index, lexicon.DayPartPrefix), lexicon.DayPart, lexicon.DependentDayPart) {
		return repeatDaily
	}
	return ""
}

// readUnsupportedRepeat reads "every 2 weeks", "3 bulan sekali", "every other Friday" and "tiap Senin pertama".
// The expression holds the weekday, which dates the first occurrence.
func (s scanner) readUnsupportedRepeat(index int) (expression Expression, end int) {
	expression, end = s.readUnsupportedInterval(index)
	expression.IsUnsupportedRepeat = true
	return expression, end
}

func (s scanner) readUnsupportedInterval(index int) (Expression, int) {
	if length := s.Match(index, lexicon.UnsupportedRepeat); length > 0 {
		return Expression{}, index + length
	}
	start := index + s.Match(index, lexicon.Every)
	if count, unit, end := s.readTimeSpan(start); end > 0 && (count != 1 || unit == unitMinute) {
		if length := s.Match(end, lexicon.Once); length > 0 || start > index {
			return Expression{}, end + length
		}
	}
	ranked, rankedEnd := s.readRankedWeekday(start)
	if length := s.Match(rankedEnd, lexicon.OfTheMonth); rankedEnd > 0 && length > 0 {
		return ranked, rankedEnd + length
	}
	if start == index {
		return Expression{}, 0
	}
	prefixLength := s.Match(start, lexicon.Alternate)
	if expression, end := s.readWeekday(start + prefixLength); end > 0 && prefixLength+s.Match(end, lexicon.Alternate) > 0 {
		return expression, end + s.Match(end, lexicon.Alternate)
	}
	return ranked, rankedEnd
}

func newRepeat(interval string) Expression {
	return Expression{fields: fieldRepeat, repeat: interval}
}
