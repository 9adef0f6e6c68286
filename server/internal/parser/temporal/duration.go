package temporal

import (
	"math"
	"time"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// readDuration reads "selama 2 jam", and a length of time that follows an hour or stands beside an event: "a 30 minute call".
func (s scanner) readDuration(index int) (Expression, int) {
	length := s.Match(index, lexicon.DurationPrefix)
	minutes, unit, end := s.readTimeSpan(index + length)
	if unit != unitMinute || s.Is(end, lexicon.LeadTimeSuffix) || s.Is(end, lexicon.OffsetSuffix) && !s.Is(end, lexicon.Sequence) {
		return Expression{}, 0
	}
	namesNextHour := s.At(end).Kind == token.Number && s.Is(end-1, lexicon.HourMarker) // "kelas 3 jam 10"
	isBesideEvent := s.Is(end, lexicon.NounEvent, lexicon.TimedEvent) || s.List[:index].MatchSuffix(lexicon.NounEvent, lexicon.TimedEvent) > 0
	switch {
	case s.List[:index].MatchSuffix(lexicon.Timer) > 0 && !namesNextHour, length == 0 && s.Is(end, lexicon.AlarmNoun) && !s.Is(end+1, lexicon.HourMarker):
		return newOffset(minutes, unit), end // "alarm for 20 minutes", "a 45 min alarm"
	case length > 0, !namesNextHour && (isBesideEvent || s.followsPhrase && s.At(end).Kind != token.Word):
		return Expression{fields: fieldDuration, duration: time.Duration(minutes) * time.Minute}, end
	}
	return Expression{}, 0
}

// ReadLength reads "1 jam", "two days" or "seminggu" at index. end is zero when there is no such phrase.
func ReadLength(tokens token.List, index int) (length time.Duration, end int) {
	count, unit, end := scanner{List: tokens}.readTimeSpan(index)
	switch unit {
	case unitMinute:
	case unitDay:
		count *= minutesPerDay
	case unitWeek:
		count *= daysPerWeek * minutesPerDay
	default:
		return 0, 0
	}
	return time.Duration(count) * time.Minute, end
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

// unitWords rejects most numbers before they are read.
var unitWords = lexicon.NewClassSet(lexicon.TimeUnit, lexicon.ShortTimeUnit)

func (s scanner) readCountedUnit(index int) (count float64, unit string, end int) {
	if single, length := s.Lookup(index, lexicon.SingleTimeUnit); length > 0 {
		return 1, single.Label, index + length
	}
	const maxTokenCount = 6 // "two and a half hours"
	if index >= len(s.List) || !s.List[index:min(len(s.List), index+maxTokenCount)].CanContain(&unitWords) {
		return 0, "", 0
	}
	count, end = s.ReadDecimal(index)
	if s.At(end).IsSymbol("-") && s.At(end).Separator == 0 && !s.Is(end+1, lexicon.HourMarker) {
		end++ // "30-minute"
	}
	value, length := s.Lookup(end, lexicon.TimeUnit)
	// Elsewhere "hr" abbreviates "hari", and "m" is a metre or a million.
	if short, shortLength := s.Lookup(end, lexicon.ShortTimeUnit); shortLength > 0 && s.isShortUnit(index, end) {
		value, length = short, shortLength
	}
	if length == 0 || count <= 0 || count > maxUnitCount || value.Label != unitHour && count != math.Trunc(count) {
		return 0, "", 0
	}
	return count, value.Label, end + length
}

// isShortUnit reports whether the word at unitIndex is an English abbreviation: "in 1 hr", "1h30m", "30m lagi".
func (s scanner) isShortUnit(countIndex, unitIndex int) bool {
	previous := s.At(countIndex - 1).Normal
	if s.At(unitIndex).Normal == "hari" {
		return s.At(unitIndex).Text == "hr" && (previous == "in" || previous == "for")
	}
	return previous == "in" || previous == "h" || s.Is(unitIndex+1, lexicon.OffsetSuffix) && !s.Is(countIndex-1, lexicon.MeasuredInMetres, lexicon.AddVerb)
}
