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
	endsPhrase := end == len(s.List) || s.At(end).Kind == token.LineBreak || s.At(end).IsSymbol(",;") || s.Is(end, lexicon.Companion, lexicon.Sequence)
	return length > 0 && endsPhrase && s.List[:index-length].MatchSuffix(lexicon.Product, lexicon.Brand, lexicon.DurableGood) == 0
}
