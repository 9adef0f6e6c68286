package parser

import (
	"strings"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/temporal"
	"beres/server/internal/parser/token"
)

// maxOtherScheduleCount allows one occurrence for each day of the week.
const maxOtherScheduleCount = 6

// extractSchedule merges the temporal tokens of c into its schedules, and copies the other tokens to c.words.
func (m *message) extractSchedule(c *clause) {
	c.words = c.tokens
	if c.tokens.FindKind(token.Temporal) < 0 {
		return
	}
	merged := m.mergeExpressions(c.tokens)
	if c.hasImpossibleDate = !merged.IsPossible(m.now); c.hasImpossibleDate {
		return
	}
	c.schedule.IsUnsupportedRepeat = merged.IsUnsupportedRepeat
	c.words = m.allocateWords(len(c.tokens))
	start := 0
	for index, next := range c.tokens {
		if next.Kind != token.Temporal || m.belongsToTitle(c.tokens, index, &merged) {
			continue
		}
		expression := &m.expressions[next.Value]
		// No field holds the interval of "every other Friday" or the end of "12-14 Maret" and "every Friday in March".
		isPartlyStored := expression.IsUnsupportedRepeat || expression.IsDateRange || expression.IsPeriod() && merged.Repeat() != ""
		c.addExpression(expression, c.tokens[start:index], next, isPartlyStored)
		start = index + 1
	}
	c.appendWords(c.tokens[start:]...)
	for index := range c.otherSchedules {
		c.schedule.ShareWith(&c.otherSchedules[index])
	}
	for index := range c.otherSchedules {
		c.otherSchedules[index].ShareWith(&c.schedule)
	}
}

// belongsToTitle reports whether the temporal token at index has no field to go to. merged is the whole clause's expression.
func (m *message) belongsToTitle(tokens token.List, index int, merged *temporal.Expression) bool {
	expression := &m.expressions[tokens[index].Value]
	isAlone := tokens.At(index-1).Kind != token.Temporal && tokens.At(index+1).Kind != token.Temporal
	// In "tiap malam tampilkan agenda besok", "besok" is part of the instruction.
	isInstruction := merged.Repeat() != "" && expression.IsRelative() &&
		tokens.Contains(lexicon.ReportVerb, lexicon.LookupVerb) && tokens[:index].Contains(lexicon.Topic, lexicon.ReportVerb)
	return expression.IsEmpty() || expression.IsDuration() && !merged.HasClock() || expression.EndsRepeat(merged) ||
		expression.IsPeriod() && (isAlone && merged.Repeat() == "" || !merged.Narrows(expression)) || isInstruction ||
		isAlone && m.describesNoun(tokens, index) || m.isPurposeDate(tokens, index)
}

// describesNoun reports whether the date at index says which thing is meant, and not when the item is due:
// "kirim notulen rapat kemarin", "review Monday's notes tomorrow", "paid 2jt for next month's rent".
func (m *message) describesNoun(tokens token.List, index int) bool {
	if expression := &m.expressions[tokens[index].Value]; tokens.FindKind(token.Amount) >= 0 && expression.HasDate() && !expression.IsPast {
		isSpent := tokens.Contains(lexicon.SpentVerb, lexicon.DonePrefix) && !tokens.Contains(lexicon.Reimbursement, lexicon.Promise)
		isForThatDay := (isSpent || tokens.Is(0, lexicon.BuyVerb)) && token.Tokenize(tokens[index].Text).Is(0, lexicon.Purpose)
		if isForThatDay || isSpent && (expression.IsAfterToday() || tokens[index].IsPossessive()) {
			return true
		}
	}
	if tokens[index].IsPossessive() {
		last := len(tokens) - 1
		// "text Jo about next week's visit"
		isTopic := tokens.At(index-1).Normal == "about" && tokens[:index-1].MatchSuffix(lexicon.Request, lexicon.ReminderNoun, lexicon.FrameSuffix) == 0
		return isTopic || index < last && tokens[last].Kind == token.Temporal && m.expressions[tokens[last].Value].HasDate()
	}
	return m.expressions[tokens[index].Value].IsPast && tokens[:index].MatchSuffix(lexicon.NounEvent, lexicon.TimedEvent, lexicon.TaskNoun) > 0 &&
		tokens.FindKind(token.Amount) < 0
}

// isPurposeDate recognizes the first date of "pack lunch for tomorrow tonight", which a later one contradicts.
func (m *message) isPurposeDate(tokens token.List, index int) bool {
	const maxDistance = 8 // An unbounded search for each date would be quadratic.
	rest := tokens[index+1 : min(len(tokens), index+1+maxDistance)]
	if rest.FindKind(token.Temporal) < 0 {
		return false
	}
	expression, later := &m.expressions[tokens[index].Value], m.mergeExpressions(rest)
	// "Sabtu besok" is one day, the coming Saturday.
	isContradicted := expression.ConflictsWith(&later) || rest[0].Kind != token.Temporal && expression.NamesOtherDay(&later)
	return isContradicted && expression.HasDate() && !expression.HasTime() && later.HasDate() && !isScheduleSeparator(rest[:1]) &&
		token.Tokenize(tokens[index].Text).Is(0, lexicon.Purpose)
}

// addExpression adds the expression of phrase to the latest schedule, or starts another. gap is the text since the previous phrase.
func (c *clause) addExpression(expression *temporal.Expression, gap token.List, phrase token.Token, isPartlyStored bool) {
	current := &c.schedule
	if len(c.otherSchedules) > 0 {
		current = &c.otherSchedules[len(c.otherSchedules)-1]
	}
	if current.IsEmpty() {
		c.opensWithSchedule = isOnlyPrefix(gap)
	}
	if between := current.ListWeekdaysUntil(expression); len(between) > 0 && len(c.otherSchedules) == 0 && endsWeekdayRange(gap, phrase, len(between)) {
		c.otherSchedules = append(append(c.otherSchedules, between...), *expression)
		return
	}
	isSlashed := len(gap) == 1 && gap[0].IsSymbol("/") && current.HasWeekday() && expression.HasWeekday() // "Mon/Wed/Fri"
	isAdjacent := !current.IsEmpty() && (isSlashed || isScheduleSeparator(gap))
	hasConflict := current.ConflictsWith(expression) || len(trimSymbols(gap)) > 0 && current.NamesOtherDay(expression) ||
		c.opensWithSchedule && gap.Contains(lexicon.Purpose) && current.CouldShift(expression) // "Sabtu cetak brosur untuk bazar minggu depan"
	// Only weekdays are listed without a separator: "senin rabu jumat".
	isListed := isAdjacent && (len(gap) > 0 || current.HasWeekday() && expression.HasWeekday())
	isOtherSchedule := hasConflict && isListed && len(c.otherSchedules) < maxOtherScheduleCount
	staysInTitle := hasConflict && !isOtherSchedule || isPartlyStored
	if last := gap.At(len(gap) - 1).Normal; (last == "to" || last == "ke") && !staysInTitle && !phrase.IsPossessive() {
		gap = gap[:len(gap)-1] // "set the alarm to 7am"
	}
	if !isAdjacent || staysInTitle {
		c.appendWords(gap...)
	}
	if staysInTitle {
		c.appendWords(phrase)
	}
	if isOtherSchedule {
		c.otherSchedules = append(c.otherSchedules, *expression)
	} else if !hasConflict {
		current.Merge(expression)
	}
}

// appendWords separates tokens from the previous word, which a removed phrase may have separated in the message.
func (c *clause) appendWords(tokens ...token.Token) {
	start := len(c.words)
	c.words = append(c.words, tokens...)
	if c.words.At(start).IsAlphanumeric() {
		c.words[start].Separator = ' '
	}
}

// endsWeekdayRange reports whether phrase ends "Senin sampai Kamis" or "Senin-Sabtu". "Senin-Kamis" usually names two days.
func endsWeekdayRange(gap token.List, phrase token.Token, betweenCount int) bool {
	const minBetweenCount = 3
	if len(gap) > 0 {
		return gap.Match(0, lexicon.RangeWord) == len(gap)
	}
	return phrase.Separator == '-' && betweenCount >= minBetweenCount || token.Tokenize(phrase.Text).Is(0, lexicon.RangeWord)
}

// shareDateWithDayParts gives "siangnya" (that day's noon) the date of the previous segment.
func (m *message) shareDateWithDayParts(segments []segment) {
	for index := 1; index < len(segments); index++ {
		first := segments[index].tokens.At(0)
		if first.Kind == token.Temporal && strings.HasSuffix(first.Text, "nya") && m.expressions[first.Value].HasTime() {
			segments[index].schedule.InheritDate(&segments[index-1].schedule)
		}
	}
}

// mergeExpressions merges every temporal token of tokens. The first of two conflicting components wins.
func (m *message) mergeExpressions(tokens token.List) temporal.Expression {
	var merged temporal.Expression
	for index := range tokens {
		if tokens[index].Kind == token.Temporal {
			merged.Merge(&m.expressions[tokens[index].Value])
		}
	}
	return merged
}

// isScheduleSeparator reports whether gap joins the entries of "Senin, Rabu dan Jumat".
func isScheduleSeparator(gap token.List) bool {
	for index := range gap {
		if strength, _ := matchSeparator(gap, index); strength == separatorNone {
			return false
		}
	}
	return true
}

func isOnlyPrefix(tokens token.List) bool {
	if len(tokens) == 0 || tokens[len(tokens)-1].IsUnlisted() {
		return len(tokens) == 0
	}
	prefix := clause{words: tokens}
	prefix.trimPrefixes()
	return len(trimPhrases(prefix.words, lexicon.TrailingFiller, lexicon.TrailingRequest)) == 0
}
