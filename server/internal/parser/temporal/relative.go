package temporal

import (
	"math"
	"strings"
	"time"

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

// readWeekday reads "hari Senin", "next Monday", "Sabtu kemarin" and "malam Minggu".
func (s scanner) readWeekday(index int) (Expression, int) {
	direction, length := s.Lookup(index, lexicon.WeekPrefix)
	start := index + length
	weekday, end := s.lookupWeekday(start)
	if end == 0 || length == 0 && !s.isWeekdayInContext(start, end) {
		return Expression{}, 0
	}
	expression := Expression{fields: fieldWeekday, weekday: weekday}
	if s.At(index).Normal == "malam" {
		expression = Expression{fields: fieldWeekday | fieldDayPart, weekday: (weekday + daysPerWeek - 1) % daysPerWeek, dayPart: partNight}
	}
	if suffix, suffixLength := s.Lookup(end, lexicon.WeekSuffix); suffixLength > 0 && !s.isSequenceWord(index, end) {
		direction, end = suffix, end+suffixLength
	}
	if direction.Number > 0 {
		expression.fields |= fieldWeekOffset
		expression.weekOffset = direction.Number
	}
	expression.IsPast = direction.Number < 0
	return expression, end
}

func (s scanner) lookupWeekday(index int) (time.Weekday, int) {
	for _, class := range []lexicon.Class{lexicon.Weekday, lexicon.ShortWeekday} {
		if weekday, length := s.Lookup(index, class); length > 0 {
			return time.Weekday(weekday.Number), index + length
		}
	}
	return 0, 0
}

// isWeekdayInContext rejects "minggu" as a week and "sun" or "sat" as ordinary words.
func (s scanner) isWeekdayInContext(start, end int) bool {
	if s.isAcronym(start) {
		return false
	}
	if offset, length := s.Lookup(start, lexicon.RelativeWeek); length > 0 {
		return offset.Number == 0 && !s.followsPhrase && s.Is(start+length, lexicon.HourMarker)
	}
	if s.Is(start, lexicon.TimeUnit) {
		isCounted := s.At(start-1).Kind == token.Number || s.Is(start-1, lexicon.Cardinal)
		return s.followsPhrase || !isCounted && !s.Is(end, lexicon.Ordinal)
	}
	return s.Is(start, lexicon.Weekday) || s.hasPrefix && s.At(start-1).Normal != "the" || s.followsPhrase ||
		s.At(end).Kind != token.Word && s.At(start-1).Normal != "the" ||
		s.Is(end, lexicon.HourMarker, lexicon.DayPart, lexicon.DependentDayPart, lexicon.Conjunction, lexicon.Weekday, lexicon.ShortWeekday)
}

// isAcronym reports whether the word at index is consonants in upper case after a lower-case word: "data KMS" is not "kamis".
func (s scanner) isAcronym(index int) bool {
	return strings.Trim(s.At(index).Text, "BCDFGHJKLMNPQRSTVWXYZ") == "" && s.At(index-1).Kind == token.Word && !s.At(index-1).IsCapitalized()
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

// readOffset reads "in 2 hours", "3 hari lagi", "two days ago" and "a week from Monday".
func (s scanner) readOffset(index int) (Expression, int) {
	start := index + s.Match(index, lexicon.OffsetPrefix)
	count, unit, end := s.readTimeSpan(start)
	sign, length := s.Lookup(end, lexicon.OffsetSuffix)
	switch {
	case end > 0 && length > 0 && !s.isSequenceWord(index, end):
		return newOffset(count*float64(sign.Number), unit), end + length
	case unit == unitWeek && s.Is(end, lexicon.RangeStart) && s.Is(end+1, lexicon.Weekday):
		weekday, weekdayEnd := s.lookupWeekday(end + 1)
		return Expression{fields: fieldWeekday | fieldWeeksAfter, weekday: weekday, weeksAfter: int(count)}, weekdayEnd
	case end > 0 && start > index:
		return newOffset(count, unit), end
	}
	return Expression{}, 0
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

// readDuration reads "selama 2 jam", and the "sejam" that ends "jam 3 sejam".
func (s scanner) readDuration(index int) (Expression, int) {
	length := s.Match(index, lexicon.DurationPrefix)
	if length == 0 && !s.followsPhrase {
		return Expression{}, 0
	}
	minutes, unit, end := s.readTimeSpan(index + length)
	if unit != unitMinute || length == 0 && s.At(end).Kind == token.Word || s.Is(end, lexicon.OffsetSuffix) && !s.Is(end, lexicon.Sequence) {
		return Expression{}, 0
	}
	return Expression{fields: fieldDuration, duration: time.Duration(minutes) * time.Minute}, end
}

// readTimeSpan reads a count and a unit. It converts hours to minutes, so "1 jam 30 menit" is 90 minutes.
func (s scanner) readTimeSpan(index int) (count float64, unit string, end int) {
	count, unit, end = s.readCountedUnit(index)
	if unit != unitHour {
		return count, unit, end
	}
	count *= minutesPerHour
	if minutes, nextUnit, nextEnd := s.readCountedUnit(end + s.Match(end, lexicon.Conjunction)); nextUnit == unitMinute {
		return count + minutes, unitMinute, nextEnd
	}
	percent, length := s.Lookup(end, lexicon.Fraction)
	return count + float64(percent.Number)*minutesPerHour/100, unitMinute, end + length
}

func (s scanner) readCountedUnit(index int) (count float64, unit string, end int) {
	if single, length := s.Lookup(index, lexicon.SingleTimeUnit); length > 0 {
		return 1, single.Label, index + length
	}
	count, end = s.ReadDecimal(index)
	value, length := s.Lookup(end, lexicon.TimeUnit)
	if s.At(end).Text == "hr" && (s.At(index-1).Normal == "in" || s.At(index-1).Normal == "for") {
		value.Label = unitHour // Elsewhere "hr" abbreviates "hari".
	}
	if length == 0 || count <= 0 || count > maxUnitCount || value.Label != unitHour && count != math.Trunc(count) {
		return 0, "", 0
	}
	return count, value.Label, end + length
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
