package temporal

import (
	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// followsWeakHourMarker also accepts a list of hours ("jam 8 dan 20"), and "for" after a calendar verb.
// "dinner for six" counts people.
func (s scanner) followsWeakHourMarker(index int) bool {
	const maxVerbDistance = 6
	return s.List[:index].MatchSuffix(lexicon.WeakHourMarker) > 0 || s.continuedFields == fieldClock && !s.At(index+1).IsSymbol(".)") ||
		s.At(index-1).Normal == "for" && !s.Is(index-2, lexicon.SocialActivity) && s.List[max(0, index-maxVerbDistance):index].Contains(lexicon.CalendarVerb)
}

// isHourAfterDay recognizes the number in "dentist tmr 11". In "beli telur besok 10" it is a quantity.
func (s scanner) isHourAfterDay(index, end int) bool {
	if !s.followsPhrase || s.hasPrefix || s.At(index).Kind != token.Number {
		return false
	}
	length := s.List[:index].MatchSuffix(lexicon.RelativeDay, lexicon.Weekday, lexicon.ShortWeekday, lexicon.PartOfToday)
	return length > 0 && s.endsHour(end) && s.List[:index-length].MatchSuffix(lexicon.Product, lexicon.Brand, lexicon.DurableGood) == 0
}

// isHourAfterEvent recognizes the number in "dentist 4" and "dinner 7 tomorrow".
func (s scanner) isHourAfterEvent(index, end int) bool {
	return s.At(index).Kind == token.Number && s.List[:index].MatchSuffix(lexicon.UnnumberedEvent) > 0 &&
		(s.endsHour(end) || s.Is(end, lexicon.RelativeDay, lexicon.Weekday) && !s.Is(end, lexicon.TimeUnit))
}

// endsHour reports whether the token at index cannot be the noun that the preceding number counts.
func (s scanner) endsHour(index int) bool {
	return index == len(s.List) || s.At(index).Kind == token.LineBreak || s.At(index).IsSymbol(",;") || s.Is(index, lexicon.Companion, lexicon.Sequence)
}
