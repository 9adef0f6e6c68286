package temporal

import (
	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// dayPart is a part of the day, identified by its default hour.
type dayPart int

const (
	partUnknown dayPart = 0
	partMorning dayPart = 8
	partNoon    dayPart = 12
	partEvening dayPart = 18
	partNight   dayPart = 19
)

// readPartAfterClock does not consume "malam ini" or "tonight", which also name the date.
func (s scanner) readPartAfterClock(index int) (dayPart, int) {
	if part, length := s.Lookup(index, lexicon.PartOfToday); length > 0 {
		return dayPart(part.Number), index
	}
	return s.lookupDayPart(index + s.Match(index, lexicon.DayPartPrefix))
}

func (s scanner) lookupDayPart(index int) (dayPart, int) {
	for _, class := range []lexicon.Class{lexicon.DayPart, lexicon.DependentDayPart} {
		if part, length := s.Lookup(index, class); length > 0 {
			end := index + length
			if s.At(end).Normal == "hari" && !s.Is(end, lexicon.RelativeDay, lexicon.RepeatPhrase) && !s.Is(end+1, lexicon.Weekday) {
				end++ // "di pagi hari"
			}
			return dayPart(part.Number), end
		}
	}
	return partUnknown, 0
}

// readDayPart reads "sore". A dependent part needs context, which "movie night" lacks.
func (s scanner) readDayPart(index int) (Expression, int) {
	part, end := s.lookupDayPart(index)
	continuesList := s.Is(index-1, lexicon.Conjunction) && s.Is(index-2, lexicon.DependentDayPart)
	countsNights := part == partNight && s.At(index-1).Kind == token.Number && !s.Is(index-2, lexicon.NumberLabel)
	precedesDay := s.At(index-1).Kind != token.Word && s.Is(end, lexicon.RelativeDay) // "subuh besok"
	// "tomorrow morning gym, afternoon groceries"
	opensNextEntry := s.followsTime && (s.At(index-1).IsSymbol(",;.") || s.At(index-1).Kind == token.LineBreak || s.Is(index-1, lexicon.Sequence))
	isLabel := !s.At(index-1).IsAlphanumeric() && s.At(end).IsSymbol(":")
	hasContext := s.followsPhrase || continuesList || opensNextEntry || isLabel || precedesDay || s.List[:index].MatchSuffix(lexicon.DayPartPrefix) > 0
	if (countsNights || !s.Is(index, lexicon.DayPart)) && !hasContext {
		return Expression{}, 0
	}
	return Expression{fields: fieldDayPart, dayPart: part}, end
}
