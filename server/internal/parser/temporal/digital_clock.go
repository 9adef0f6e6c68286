package temporal

import (
	"strconv"
	"strings"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// readCompactClock reads "630 am", "jam 0900", "alarm for 1645h" and "eight hundred pm".
func (s scanner) readCompactClock(index int) (clock, int) {
	const hourFactor = 100
	value, end := s.ReadInteger(index)
	hour, minute := value/hourFactor, value%hourFactor
	isAddress := s.At(end).Kind == token.Word && s.At(index-1).Normal == "at" && !s.Is(end, lexicon.RelativeDay, lexicon.Weekday, lexicon.Every, lexicon.TemporalPrefix, lexicon.HourSuffix) // "at 221 Baker Street"
	followsMarker := s.At(index-1).Kind == token.Word && s.Is(index-1, lexicon.HourMarker) && !isAddress
	setsAlarm := s.List[:index].MatchSuffix(lexicon.Timer) > 0 && (s.At(end).Kind != token.Word || s.At(end).Normal == "h" ||
		s.Is(end, lexicon.DayPart, lexicon.DayPartPrefix, lexicon.RelativeDay, lexicon.Weekday))
	if (followsMarker || setsAlarm) && s.At(end).Normal == "h" && s.At(end).Separator == 0 {
		end++
	}
	if !s.Is(end, lexicon.Meridiem) && !followsMarker && !setsAlarm || hour < 1 || hour > hoursPerDay || minute >= minutesPerHour {
		return clock{}, 0
	}
	result := newClock(s.At(index).Text, hour, minute)
	result.isCertain = setsAlarm
	return result, end
}

func (s scanner) readDigitalClock(index int) (clock, int) {
	text := s.At(index).Text
	hourText, minuteText, _ := strings.Cut(strings.Replace(text, ".", ":", 1), ":")
	if s.At(index).Kind != token.Number || len(minuteText) != 2 || s.At(index-1).IsSymbol("$€£") {
		return clock{}, 0
	}
	hour, hourErr := strconv.Atoi(hourText)
	minute, minuteErr := strconv.Atoi(minuteText)
	if hourErr != nil || minuteErr != nil || hour > hoursPerDay || minute >= minutesPerHour {
		return clock{}, 0
	}
	result := newClock(text, hour, minute)
	// Without context, "1.26" is more probably a version than a time.
	isRound := minute%5 == 0 || result.is24Hour || s.followsPhrase
	result.isCertain = strings.Contains(text, ":") || isRound && !s.Is(index+1, lexicon.Unit)
	return result, index + 1
}
