package temporal

import (
	"time"

	"github.com/samber/lo"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// The labels of the time units in the lexicon.
const (
	unitMinute = "minute"
	unitHour   = "hour"
	unitDay    = "day"
	unitWeek   = "week"
	unitMonth  = "month"
	unitYear   = "year"
)

// maxUnitCount keeps every resolved year within four digits.
const maxUnitCount = 1000

// readRelativeDay reads "besok", "tadi" and "tonight".
func (s scanner) readRelativeDay(index int) (Expression, int) {
	if part, length := s.Lookup(index, lexicon.PartOfToday); length > 0 {
		return Expression{fields: fieldDayOffset | fieldDayPart, dayPart: dayPart(part.Number)}, index + length
	}
	for _, class := range []lexicon.Class{lexicon.PastDay, lexicon.RelativeDay} {
		if offset, length := s.Lookup(index, class); length > 0 {
			return Expression{fields: fieldDayOffset, dayOffset: offset.Number, IsPast: class == lexicon.PastDay}, index + length
		}
	}
	return Expression{}, 0
}

// isSequenceWord reports whether "lalu" at index means "then" rather than "ago" for the phrase that begins at start.
func (s scanner) isSequenceWord(start, index int) bool {
	return s.Is(index, lexicon.Sequence) && s.At(start-1).IsAlphanumeric() && s.At(index+1).Kind == token.Word
}

// readRelativePeriod reads "minggu depan", "this month" and "tahun lalu".
func (s scanner) readRelativePeriod(index int) (Expression, int) {
	if offset, length := s.Lookup(index, lexicon.RelativeWeek); length > 0 {
		return newOffset(float64(offset.Number), unitWeek), index + length
	}
	if offset, length := s.Lookup(index, lexicon.RelativeMonth); length > 0 {
		return newOffset(float64(offset.Number), unitMonth), index + length
	}
	if offset, length := s.Lookup(index, lexicon.RelativeYear); length > 0 {
		return newOffset(float64(offset.Number), unitYear), index + length
	}
	return Expression{}, 0
}

// readOffset reads "in 2 hours", "3 hari lagi", "two days ago" and "in a month and two days".
func (s scanner) readOffset(index int) (Expression, int) {
	start := index + s.Match(index, lexicon.OffsetPrefix)
	count, unit, end := s.readTimeSpan(start)
	if end == 0 {
		return Expression{}, 0
	}
	var days float64
	if unit == unitWeek || unit == unitMonth {
		if dayCount, nextUnit, nextEnd := s.readCountedUnit(end + s.Match(end, lexicon.Conjunction)); nextUnit == unitDay {
			days, end = dayCount, nextEnd
		}
	}
	sign, length := s.Lookup(end, lexicon.OffsetSuffix)
	if length == 0 || s.isSequenceWord(index, end) {
		if start == index {
			return Expression{}, 0
		}
		sign.Number, length = 1, 0
	}
	expression := newOffset(count*float64(sign.Number), unit)
	if days > 0 {
		expression.fields |= fieldDayOffset
		expression.dayOffset = int(days) * sign.Number
	}
	return expression, end + length
}

// readShiftedDate reads "a week from Monday" and "2 hari sebelum tanggal 20".
func (s scanner) readShiftedDate(index int) (Expression, int) {
	count, unit, end := s.readCountedUnit(index)
	sign, length := s.Lookup(end, lexicon.DateShift)
	if length == 0 || unit != unitDay && unit != unitWeek {
		return Expression{}, 0
	}
	s.hasPrefix = true
	start := end + length + s.Match(end+length, lexicon.Determiner)
	expression, end := s.readWeekday(start)
	if end == 0 {
		expression, end = s.readCalendarDate(start)
	}
	if end == 0 {
		expression, end = s.readRelativeDay(start)
	}
	expression.fields |= fieldDaysAfter
	expression.daysAfter = int(count) * sign.Number * lo.Ternary(unit == unitWeek, daysPerWeek, 1)
	return expression, end
}

// readSpan reads "the last 7 days" and "3 hari ke depan".
func (s scanner) readSpan(index int) (Expression, int) {
	sign, length := s.Lookup(index, lexicon.SpanPrefix)
	count, unit, end := s.readTimeSpan(index + max(length, s.Match(index, lexicon.OffsetPrefix)))
	if length == 0 {
		sign, length = s.Lookup(end, lexicon.SpanSuffix)
		end += length
	}
	if count == 0 || length == 0 {
		return Expression{}, 0
	}
	expression := newOffset(count*float64(sign.Number), unit)
	expression.fields |= fieldSpan
	return expression, end
}

func newOffset(count float64, unit string) Expression {
	expression := Expression{IsPast: count < 0}
	switch unit {
	case unitMinute:
		expression.fields, expression.delay = fieldDelay, time.Duration(count)*time.Minute
	case unitDay:
		expression.fields, expression.dayOffset = fieldDayOffset, int(count)
	case unitWeek:
		expression.fields, expression.weekOffset = fieldWeekOffset, int(count)
	case unitMonth:
		expression.fields, expression.monthOffset = fieldMonthOffset, int(count)
	case unitYear:
		expression.fields, expression.yearOffset = fieldYearOffset, int(count)
	}
	return expression
}
