package temporal

import (
	"time"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

const (
	minYear        = 2000
	maxYear        = 2099
	yearDigitCount = 4
)

// readCalendarDate reads "tgl 25", "the 25th", "17 Agustus 2028", "March 5" and "5/3".
func (s scanner) readCalendarDate(index int) (Expression, int) {
	start := index + s.Match(index, lexicon.DayMarker)
	hasMarker := start > index
	if expression, end := s.readNumericDate(start, hasMarker); end > 0 {
		return expression, end
	}
	if expression, end := s.readMonthAndDay(start); end > 0 {
		return expression, end
	}
	day, end, isOrdinal := s.readDayNumber(start)
	if end == start {
		return Expression{}, 0
	}
	if isOrdinal && s.At(end).Normal == "day" && s.Is(end+1, lexicon.OfTheMonth) {
		end++ // "the 1st day of the month"
	}
	expression := Expression{fields: fieldDay, day: day}
	if length := s.Match(end, lexicon.RangeWord); length > 0 {
		if lastDay, rangeEnd, _ := s.readDayNumber(end + length); lastDay > day {
			expression.IsDateRange, end = true, rangeEnd
		}
	}
	if monthEnd := s.readMonth(end+s.Match(end, lexicon.MonthPrefix), &expression); monthEnd > 0 {
		return expression, s.readYear(monthEnd, &expression)
	}
	continuesList := s.Is(index-1, lexicon.Conjunction) && (s.Is(index-3, lexicon.DayMarker) && !s.Is(end, lexicon.Unit, lexicon.TimeUnit) ||
		isOrdinal && s.Is(index-2, lexicon.Ordinal, lexicon.OrdinalSuffix))
	if hasMarker || continuesList || isOrdinal && s.isOrdinalDate(start, end) {
		if s.At(end+1).Normal == "the" {
			end += s.Match(end, lexicon.OfTheMonth)
		}
		return expression, end
	}
	return Expression{}, 0
}

// isOrdinalDate separates "on the 2nd" from "on the 2nd floor" and "read the first article".
func (s scanner) isOrdinalDate(start, end int) bool {
	if !s.hasPrefix && !s.followsPhrase || s.Is(end, lexicon.RankedNoun) {
		return false
	}
	hasPreposition := s.Is(start-2, lexicon.TemporalPrefix) && s.At(start).Kind == token.Number
	return hasPreposition || s.At(end).Kind != token.Word || s.Is(end, lexicon.TemporalPrefix, lexicon.Preposition, lexicon.Conjunction,
		lexicon.Every, lexicon.Verb, lexicon.Request, lexicon.Self, lexicon.TrailingFiller, lexicon.RelativeMonth)
}

func (s scanner) readMonthAndDay(index int) (Expression, int) {
	expression := Expression{fields: fieldDay}
	dayStart := s.readMonth(index, &expression)
	if dayStart == 0 || s.Is(index-1, lexicon.Honorific) {
		return Expression{}, 0
	}
	if s.At(dayStart).Normal == "the" {
		dayStart++
	}
	day, end, _ := s.readDayNumber(dayStart)
	if end == dayStart || s.Is(end, lexicon.Meridiem, lexicon.Unit) {
		return Expression{}, 0
	}
	expression.day = day
	return expression, s.readYear(end, &expression)
}

// readDayNumber accepts two digits, so that "tanggal 32" is reported as impossible. end equals index without a match.
func (s scanner) readDayNumber(index int) (day, end int, isOrdinal bool) {
	day, end = s.ReadOrdinal(index)
	isOrdinal = end > index
	if !isOrdinal {
		day, end = s.ReadInteger(index)
	}
	const base = 10
	if ones, length := s.Lookup(end, lexicon.Cardinal); length == 1 && ones.Number < base && day <= 3 && s.At(index).Kind == token.Word && s.Is(index-1, lexicon.DayMarker) {
		day, end = day*base+ones.Number, end+1 // "tanggal dua lima"
	}
	if day < 1 || day > 99 {
		return 0, index, false
	}
	return day, end, isOrdinal
}

func (s scanner) readMonth(index int, expression *Expression) int {
	month, length := s.Lookup(index, lexicon.Month)
	if length == 0 {
		return 0
	}
	expression.fields |= fieldMonth
	expression.month = time.Month(month.Number)
	return index + length
}

// readYear reads an optional "2028" or "dua ribu dua puluh delapan", and returns index when there is none.
func (s scanner) readYear(index int, expression *Expression) int {
	start := index
	if s.At(start).IsSymbol(",") || s.At(start).Normal == "tahun" {
		start++
	}
	year, end := s.ReadSpelledYear(start)
	if end == start {
		year, end = s.ReadInteger(start)
	}
	if year < minYear || year > maxYear {
		return index
	}
	expression.fields |= fieldYear
	expression.year = year
	return end
}

// readNamedPeriod reads "bulan Maret", "by December", "Juni 2028" and "tahun 2029". A bare "April" may be a person.
func (s scanner) readNamedPeriod(index int) (Expression, int) {
	var expression Expression
	start := index + s.Match(index, lexicon.MonthPrefix, lexicon.ComingMonth)
	monthEnd := s.readMonth(start, &expression)
	end := s.readYear(max(monthEnd, index), &expression)
	hasContext := s.Is(index-1, lexicon.PeriodPrefix) || s.Is(index, lexicon.TimeUnit, lexicon.ComingMonth) || s.followsPhrase && s.hasPrefix && s.At(index-1).Normal == "of"
	if expression.IsEmpty() || !hasContext && expression.fields != fieldMonth|fieldYear {
		return Expression{}, 0
	}
	return expression, end
}

// readPeriodEdge reads "akhir bulan", "awal Maret" and "end of next year".
func (s scanner) readPeriodEdge(index int) (Expression, int) {
	edge, length := s.Lookup(index, lexicon.PeriodEdge)
	if length == 0 {
		return Expression{}, 0
	}
	start := index + length
	expression, end := s.readRelativePeriod(start)
	if end == 0 {
		monthEnd := s.readMonth(start+s.Match(start, lexicon.MonthPrefix), &expression)
		end = s.readYear(max(monthEnd, start), &expression)
	}
	unit, unitLength := s.Lookup(start, lexicon.TimeUnit)
	repeat, repeatLength := s.Lookup(start, lexicon.RepeatPhrase)
	switch {
	case expression.has(fieldMonth | fieldMonthOffset), unit.Label == unitMonth:
	case repeat.Label == repeatMonthly:
		expression, end = Expression{fields: fieldRepeat, repeat: repeatMonthly}, start+repeatLength
	case expression.has(fieldYear | fieldYearOffset), unit.Label == unitYear:
		expression.fields |= fieldMonth
		expression.month = getEdgeMonth(edge.Number)
	default:
		return Expression{}, 0
	}
	expression.fields |= fieldDay
	expression.day = edge.Number
	return expression, max(end, start+unitLength)
}

func getEdgeMonth(edgeDay int) time.Month {
	switch edgeDay {
	case 1:
		return time.January
	case lastDayOfMonth:
		return time.December
	}
	return time.June
}

// readFurtherDay reads the 15 of "tanggal 1 dan 15". A number before a noun is a quantity.
func (s scanner) readFurtherDay(index int) (Expression, int) {
	if s.continuedFields != fieldDay || s.hasPrefix {
		return Expression{}, 0
	}
	day, end := s.ReadInteger(index)
	endsPhrase := s.At(end).Kind != token.Word && !s.At(end).IsSymbol(".)") || s.Is(end, lexicon.Conjunction, lexicon.Every, lexicon.Verb) ||
		s.Is(end, lexicon.HourMarker) && s.At(end+1).Kind == token.Number
	if day < 1 || day > maxDayOfMonth || !endsPhrase || s.Is(end, lexicon.Unit) {
		return Expression{}, 0
	}
	return Expression{fields: fieldDay, day: day}, end
}
