package temporal

import (
	"strings"
	"time"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// readWeekday reads "hari Senin", "next Monday", "Sabtu kemarin" and "malam Minggu".
func (s scanner) readWeekday(index int) (Expression, int) {
	if night, length := s.Lookup(index, lexicon.WeekNight); length > 0 {
		return Expression{fields: fieldWeekday | fieldDayPart, weekday: time.Weekday(night.Number), dayPart: partNight}, index + length
	}
	direction, length := s.Lookup(index, lexicon.WeekPrefix)
	start := index + length
	weekday, end := s.lookupWeekday(start)
	if possessive, wordCount := s.Lookup(start, lexicon.PluralWeekday); length > 0 && wordCount > 0 {
		weekday, end = time.Weekday(possessive.Number), start+wordCount // "next Friday's"
	}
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

// readRankedWeekday reads "first Monday" and "Jumat terakhir".
func (s scanner) readRankedWeekday(index int) (Expression, int) {
	week, length := s.Lookup(index, lexicon.WeekOfMonth)
	start := index + length
	if s.At(start).Normal == "hari" {
		start++
	}
	weekday, end := s.lookupWeekday(start)
	if end > 0 && length == 0 {
		week, length = s.Lookup(end, lexicon.WeekOfMonth)
		end += length
	}
	if end == 0 || length == 0 || weekday == weekend || s.Is(index, lexicon.TimeUnit) && start == index { // "minggu pertama" is a week.
		return Expression{}, 0
	}
	return Expression{fields: fieldWeekday | fieldWeekOfMonth, weekday: weekday, weekOfMonth: week.Number}, end
}

// readWeekdayOfMonth reads the first words of "first Monday of March" and "Jumat terakhir bulan ini".
func (s scanner) readWeekdayOfMonth(index int) (Expression, int) {
	expression, end := s.readRankedWeekday(index)
	monthStart := s.Skip(end, lexicon.TemporalPrefix)
	if end == 0 || !s.Is(monthStart, lexicon.RelativeMonth) && !s.Is(monthStart+s.Match(monthStart, lexicon.MonthPrefix), lexicon.Month) {
		return Expression{}, 0
	}
	return expression, end
}
