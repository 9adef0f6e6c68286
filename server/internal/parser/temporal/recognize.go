package temporal

import (
	"github.com/samber/lo"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// maxPrefixCount bounds the prepositions before a phrase: "due by the 5th".
const maxPrefixCount = 3

// scanner holds the context in which the grammar rules read one phrase.
type scanner struct {
	token.List
	// followsPhrase is true directly after another temporal phrase.
	followsPhrase bool
	// followsTime is true when the latest phrase, however far back, has a time.
	followsTime bool
	// hasPrefix is true after a preposition such as "on" or "pada".
	hasPrefix bool
	// continuedFields are those of the previous phrase when only a comma or conjunction follows it: "tanggal 1 dan".
	continuedFields field
}

// bounds is the token range of a phrase.
type bounds struct{ start, end int }

// Recognize replaces each temporal phrase with one Temporal token, whose Value indexes the returned expressions.
// It reuses the storage of tokens and of buffer, which may be nil.
func Recognize(tokens token.List, buffer []Expression) (token.List, []Expression) {
	const usualPhraseCount = 8
	phrases, expressions := make([]bounds, 0, usualPhraseCount), buffer[:0]
	for index, previousEnd := 0, -1; index < len(tokens); {
		length := max(tokens.Match(index, lexicon.FixedPhrase), measureProperName(tokens, index))
		if length > 0 || tokens[index].Kind != token.Number && !tokens.CanStart(index, &firstWordsOfAnyRule) && !tokens.Is(index, lexicon.TemporalPrefix) {
			index += max(1, length)
			continue
		}
		last := len(expressions) - 1
		s := scanner{List: tokens, followsPhrase: index == previousEnd}
		if last >= 0 && index > previousEnd && index == skipListSeparator(tokens, previousEnd) {
			s.continuedFields = expressions[last].fields
		}
		if last >= 0 {
			s.followsTime = expressions[last].HasTime()
		}
		expression, prefixEnd, end := s.readPrefixedPhrase(index)
		if end == 0 {
			index++
			continue
		}
		if tokens.At(end).Normal == "only" && !tokens.At(end+1).IsAlphanumeric() {
			end++
		}
		if tokens[end-1].IsPossessive() {
			index = prefixEnd // The preposition of "for Saturday's dinner" belongs to the noun.
		}
		if index == previousEnd && expression.fields == fieldDayPart && expressions[last].has(fieldDayPart) && tokens.Is(index, lexicon.DayPartPrefix) {
			phrases[last].end, expressions[last].dayPart = end, expression.dayPart // "pagi habis subuh" is one time.
		} else {
			phrases, expressions = append(phrases, bounds{index, end}), append(expressions, expression)
		}
		index, previousEnd = end, end
	}
	return collapsePhrases(tokens, phrases), expressions
}

// skipListSeparator returns the index after ",", "dan" or ", dan", or index when there is none.
func skipListSeparator(tokens token.List, index int) int {
	if tokens.At(index).IsSymbol(",") {
		index++
	}
	return index + tokens.Match(index, lexicon.Conjunction)
}

func collapsePhrases(tokens token.List, phrases []bounds) token.List {
	if len(phrases) == 0 {
		return tokens
	}
	result, start := tokens[:phrases[0].start], phrases[0].start
	for index, phrase := range phrases {
		result = append(result, tokens[start:phrase.start]...)
		result = append(result, tokens[phrase.start:phrase.end].Collapse(token.Temporal, int64(index)))
		start = phrase.end
	}
	return append(result, tokens[start:]...)
}

// measureProperName returns the token count of "Senin Pagi" in "novel Senin Pagi", or zero.
func measureProperName(tokens token.List, index int) int {
	length := 0
	for tokens.Is(index-1, lexicon.NamedNoun) && !tokens.At(index-1).IsCapitalized() && tokens.At(index+length).IsTitleCase() {
		length++
	}
	if length < 2 {
		return 0
	}
	return length
}

// readPrefixedPhrase, like every grammar rule, returns the index after its phrase, or zero when it does not match.
func (s scanner) readPrefixedPhrase(index int) (expression Expression, prefixEnd, end int) {
	isUntil := s.Is(index, lexicon.Until)
	for range maxPrefixCount + 1 {
		if expression, end = s.readPhrase(index); end > 0 {
			expression.isUntil = isUntil
			return expression, index, end
		}
		length := s.Match(index, lexicon.TemporalPrefix)
		if length == 0 || s.Is(index+length, lexicon.FixedPhrase) {
			break
		}
		if s.Is(index, lexicon.OutOfStock) && !s.Is(index+length, lexicon.DependentDayPart, lexicon.HourMarker) {
			break // "habis" means "after" in "habis maghrib" and "expires" in "STNK habis tgl 20".
		}
		index += length
		s.hasPrefix = true
	}
	return Expression{}, 0, 0
}

// rule is a grammar rule with the classes of the words that can start its phrase. Digits count as a Cardinal.
type rule struct {
	read       func(scanner, int) (Expression, int)
	firstWords lexicon.ClassSet
}

// rules are in priority order.
var rules = []rule{
	{scanner.readUnsupportedRepeat, lexicon.NewClassSet(lexicon.Every, lexicon.UnsupportedRepeat, lexicon.WeekOfMonth, lexicon.Weekday,
		lexicon.WeekPrefix, lexicon.SingleTimeUnit, lexicon.Cardinal)},
	{scanner.readRepeat, lexicon.NewClassSet(lexicon.Every, lexicon.RepeatPhrase, lexicon.RepeatAdjective, lexicon.ReminderInterval,
		lexicon.PluralWeekday, lexicon.SingleTimeUnit)},
	{scanner.readSpan, lexicon.NewClassSet(lexicon.SpanPrefix, lexicon.OffsetPrefix, lexicon.SingleTimeUnit, lexicon.Cardinal)},
	{scanner.readShiftedDate, lexicon.NewClassSet(lexicon.SingleTimeUnit, lexicon.Cardinal)},
	{scanner.readOffset, lexicon.NewClassSet(lexicon.OffsetPrefix, lexicon.SingleTimeUnit, lexicon.Fraction, lexicon.Cardinal)},
	{scanner.readDuration, lexicon.NewClassSet(lexicon.DurationPrefix, lexicon.SingleTimeUnit, lexicon.Fraction, lexicon.Cardinal)},
	{scanner.readPeriodEdge, lexicon.NewClassSet(lexicon.PeriodEdge)},
	{scanner.readWeekdayOfMonth, lexicon.NewClassSet(lexicon.WeekOfMonth, lexicon.Weekday, lexicon.WeekPrefix)},
	{scanner.readCalendarDate, lexicon.NewClassSet(lexicon.DayMarker, lexicon.Month, lexicon.Ordinal, lexicon.Cardinal)},
	{scanner.readClockRange, lexicon.NewClassSet(lexicon.HourMarker, lexicon.NamedHour, lexicon.CurrentTime, lexicon.MinuteWord, lexicon.Fraction,
		lexicon.Cardinal)},
	{scanner.readFurtherDay, lexicon.NewClassSet(lexicon.Cardinal)},
	{scanner.readRelativeDay, lexicon.NewClassSet(lexicon.RelativeDay, lexicon.PastDay, lexicon.PartOfToday)},
	{scanner.readWeekday, lexicon.NewClassSet(lexicon.WeekPrefix, lexicon.Weekday, lexicon.ShortWeekday, lexicon.WeekNight)},
	{scanner.readRelativePeriod, lexicon.NewClassSet(lexicon.RelativeWeek, lexicon.RelativeMonth, lexicon.RelativeYear)},
	{scanner.readNamedPeriod, lexicon.NewClassSet(lexicon.Month, lexicon.ComingMonth, lexicon.TimeUnit, lexicon.Cardinal)},
	{scanner.readDayPart, lexicon.NewClassSet(lexicon.DayPart, lexicon.DependentDayPart)},
}

// firstWordsOfAnyRule rejects most words with one test.
var firstWordsOfAnyRule = lo.Reduce(rules, func(set lexicon.ClassSet, r rule, _ int) lexicon.ClassSet {
	set.AddAll(&r.firstWords)
	return set
}, lexicon.ClassSet{})

func (s scanner) readPhrase(index int) (Expression, int) {
	isDigits := s.At(index).Kind == token.Number
	if !isDigits && !s.CanStart(index, &firstWordsOfAnyRule) {
		return Expression{}, 0
	}
	if (isDigits || s.Is(index, lexicon.Cardinal)) && s.isLabelledNumber(index) {
		return Expression{}, 0
	}
	for ruleIndex := range rules {
		candidate := &rules[ruleIndex]
		if s.CanStart(index, &candidate.firstWords) || isDigits && candidate.firstWords.Has(lexicon.Cardinal) {
			if expression, end := candidate.read(s, index); end > 0 {
				return expression, end
			}
		}
	}
	return Expression{}, 0
}

// isLabelledNumber accepts "lantai 3" and "Jl. 17 Agustus", and rejects "TOEFL 30 Jan".
func (s scanner) isLabelledNumber(index int) bool {
	if !s.Is(index-1, lexicon.NumberLabel) || s.Is(index+1, lexicon.Meridiem) {
		return false
	}
	return !s.Is(index+1, lexicon.Month) || !s.Is(index-1, lexicon.DatedLabel)
}
