package parser

import (
	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/temporal"
	"beres/server/internal/parser/token"
)

// consumeFrame returns the token count of a command that names its record, "set up a new reminder for me", and records what
// it signals. It returns zero when there is none, or when it is no longer than minLength.
func (c *clause) consumeFrame(minLength int) int {
	words := c.words
	start := skipPrefixRun(words, lexicon.FrameVerb)
	hasVerb := start > 0
	if !hasVerb && !words.Is(0, lexicon.ReminderNoun, lexicon.AlarmNoun, lexicon.FrameModifier) {
		return 0
	}
	start = words.Skip(start, lexicon.Determiner, lexicon.FrameModifier, lexicon.Self)
	end := words.Skip(start+words.Match(start, lexicon.EventNoun), lexicon.ReminderNoun, lexicon.AlarmNoun, lexicon.FrameModifier, lexicon.FrameSuffix)
	nouns := words[start:end]
	isLinked := words.Is(end, lexicon.RequestLink) && !startsWithDestination(words[end:]) && end+1 < len(words)
	// The subject needs no link in "atur alarm bangun tidur jam 5".
	hasSubject := isLinked || hasVerb && !nouns.Is(0, lexicon.EventNoun) && !c.schedule.IsEmpty() && startsWithAction(words[end:]) ||
		words.Is(end, lexicon.Conjunction) && words.Is(end+1, lexicon.Request, lexicon.RequestLink)
	switch {
	case !nouns.Is(0, lexicon.ReminderNoun, lexicon.AlarmNoun, lexicon.EventNoun):
		if hasVerb && minLength == 0 {
			return c.consumeSurroundingFrame(start)
		}
		return 0
	case end <= minLength, c.followsRequest && hasVerb && !nouns.Is(0, lexicon.ReminderNoun):
		return 0
	case hasSubject, nouns.Contains(lexicon.Request), nouns.Is(0, lexicon.ReminderNoun) && (end == len(words) || words.Is(end, prefixClasses...)):
		if nouns.Is(0, lexicon.EventNoun) {
			c.listType = TypeAppointment
		}
	case nouns.Is(0, lexicon.AlarmNoun) && start > minLength && (end == len(words) || words.Is(end, lexicon.Subordinator, lexicon.TrailingFiller)):
		end = start // The alarm is its own title.
	default:
		return 0 // "bikin notifikasi push" and "buat acara tujuh belasan" are what to do.
	}
	c.isRequest, c.isPlanned, c.followsRequest = true, true, c.listType == ""
	return end
}

// consumeSurroundingFrame handles "set a birthday reminder", whose subject starts at start.
func (c *clause) consumeSurroundingFrame(start int) int {
	const maxSubjectLength = 3
	nounStart, nounEnd := c.words[:min(len(c.words), start+maxSubjectLength+1)].Find(lexicon.ReminderNoun)
	if nounStart <= start || c.words[nounStart].Normal != "reminder" || c.words.Is(nounStart-1, lexicon.Determiner) {
		return 0
	}
	c.isRequest, c.isPlanned, c.words = true, true, c.words.RemoveRange(nounStart, nounEnd)
	return start
}

// applyRecurringFrame makes "a recurring reminder for Friday" weekly.
func (c *clause) applyRecurringFrame() {
	if !c.schedule.HasWeekday() {
		return
	}
	start, end := c.words.Find(lexicon.Recurring)
	recordNouns := []lexicon.Class{lexicon.ReminderNoun, lexicon.AlarmNoun, lexicon.EventNoun, lexicon.NounEvent}
	if start < 0 || !c.words.Is(end, recordNouns...) && !c.words.Is(start-1, lexicon.ReminderNoun, lexicon.AlarmNoun) {
		return
	}
	c.schedule.RepeatWeekday()
	for index := range c.otherSchedules {
		c.otherSchedules[index].RepeatWeekday()
	}
}

// extractLeadTime moves the "15 menit sebelumnya" of a request from words to remark.
// Without a date of its own, "an hour before my meeting" is the title.
func (c *clause) extractLeadTime() {
	const maxLengthTokenCount = 4
	suffixStart, end := c.words.Find(lexicon.LeadTimeSuffix)
	for start := max(0, suffixStart-maxLengthTokenCount); start < suffixStart; start++ {
		if _, lengthEnd := temporal.ReadLength(c.words, start); lengthEnd != suffixStart {
			continue
		}
		followsRequest := c.words[:start].MatchSuffix(lexicon.Request, lexicon.NotifyVerb, lexicon.ReminderNoun) > 0
		isLast := len(trimPhrases(c.words[end:], lexicon.TrailingFiller)) == 0
		if followsRequest && isLast || !c.schedule.IsEmpty() && (followsRequest || isLast && c.words.Contains(lexicon.Request, lexicon.ReminderNoun, lexicon.AlarmNoun)) {
			c.remark, c.words = c.words[start:end].String(), c.words.RemoveRange(start, end)
		}
		return
	}
}

// formatBareRequest returns the title of a clause that has nothing but a request and a date: "remind me".
func formatBareRequest(tokens token.List) string {
	words := trimPhrases(removeTemporalTokens(tokens), lexicon.LeadingFiller, lexicon.TrailingFiller, lexicon.PoliteQuestion, lexicon.Greeting)
	if nounStart, _ := words.Find(lexicon.ReminderNoun, lexicon.EventNoun); nounStart > 0 && words.Is(words.Skip(0, lexicon.Self, lexicon.Intent), lexicon.FrameVerb) {
		words = words[nounStart:]
	}
	if len(words) == 0 {
		return tokens.String()
	}
	return words.String()
}
