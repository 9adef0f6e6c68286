package parser

import (
	"strings"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/temporal"
	"beres/server/internal/parser/token"
)

// readShift reads "undur rapat 1 jam" and "push the call back by 30 minutes".
func readShift(c *clause) Update {
	if c.isPlanned || c.schedule.HasClock() || !c.words.Contains(lexicon.PostponeVerb, lexicon.AdvanceWord) && !c.words.Is(0, lexicon.MoveVerb) {
		return Update{}
	}
	// The first pass may have read the length as a duration, or "15 minutes later" as a time.
	words := token.Tokenize(lo.Ternary(c.schedule.HasTime(), c.tokens, c.words).String())
	for index := range words {
		length, end := temporal.ReadLength(words, index)
		if end == 0 {
			continue
		}
		// "ubah durasi jadi 1 jam" and "ganti filter 2 minggu" move nothing.
		isShift := words.Contains(lexicon.PostponeVerb, lexicon.AdvanceWord) || words.Is(index-1, lexicon.ShiftLink) || words.Is(end, lexicon.ShiftLink)
		if !isShift || words.Is(index-1, lexicon.MoveTarget) {
			break
		}
		if words.Contains(lexicon.AdvanceWord) {
			length = -length
		}
		subject := formatSubject(words.RemoveRange(index, end), lexicon.MoveVerb, lexicon.PostponeVerb, lexicon.AdvanceWord, lexicon.ShiftLink, lexicon.LeadingFiller)
		return Update{Action: ActionReschedule, Subject: subject, ShiftMinutes: int(length.Minutes())}
	}
	return Update{}
}

// readReschedule reads "pindahin dokter ke Jumat" and "rapat diundur jadi jam 3".
func (m *message) readReschedule(c *clause) Update {
	target := readTarget(c)
	occurrence := target.Resolve(m.now, findImpliedHour(c.words))
	if getDate(occurrence).IsZero() {
		return Update{}
	}
	words := c.words
	if _, end := words.ReadInteger(len(words) - 1); end == len(words) && words.Is(len(words)-2, lexicon.MoveTarget) {
		words = words[:len(words)-1] // The hour of "to 4" is not a temporal token.
	}
	update := Update{Action: ActionReschedule, Subject: formatSubject(words, lexicon.MoveVerb, lexicon.PostponeVerb, lexicon.MoveTarget)}
	if target.HasDate() || target.IsRelative() {
		update.Date = getDate(occurrence)
	} else {
		// The record's date is unknown here, so the hour must not depend on the current time.
		occurrence = target.Resolve(civil.DateOf(m.now).In(m.now.Location()), findImpliedHour(c.words))
	}
	if target.HasTime() {
		update.Time = new(civil.TimeOf(occurrence.Start))
	}
	return update
}

// readTarget returns the new date and time of a reschedule, or an empty expression.
func readTarget(c *clause) (target temporal.Expression) {
	verbStart, verbEnd := c.tokens.Find(lexicon.MoveVerb, lexicon.PostponeVerb)
	if verbStart > 0 && c.tokens[verbStart].IsTitleCase() && c.tokens[verbStart-1].IsCapitalized() {
		return target // "PT Maju" is a name.
	}
	isEvent := c.words.Contains(lexicon.NounEvent, lexicon.TimedEvent, lexicon.SocialActivity)
	if verbStart < 0 {
		if c.words.At(len(c.words)-1).Normal == "jadi" && c.tokens.At(len(c.tokens)-1).Kind == token.Temporal &&
			!c.words.Contains(lexicon.Cancelled) && isEvent && !startsWithVerb(c.words) {
			return c.schedule // "rapat jadi jam 3"
		}
		return target
	}
	// The text is read again because the first pass took "from 2pm to 4pm" for a range.
	tokens, start := token.Tokenize(c.tokens[verbEnd:].String()), 0
	for index := range tokens {
		if tokens.Is(index, lexicon.MoveTarget) {
			start = index + 1
		}
	}
	tokens = trimSymbols(tokens[start:])
	if _, end := tokens.ReadInteger(0); start > 0 && end == len(tokens) && isEvent {
		tokens = token.Tokenize("at " + tokens.String()) // "move the meeting to 4"
	}
	tokens, expressions := temporal.Recognize(tokens, nil)
	isPostponed := c.tokens.Is(verbStart, lexicon.PostponeVerb)
	dateIndex := tokens.FindKind(token.Temporal)
	// "reschedule dentist tomorrow" is a task for tomorrow, unlike "for tomorrow" or "at 4".
	isNewDate := c.schedule.HasClock() || strings.HasPrefix(tokens.At(dateIndex).Text, "for ")
	if dateIndex == 0 && (start > 0 || isPostponed) || isPostponed && isEvent && isNewDate {
		for _, expression := range expressions {
			target.Merge(&expression)
		}
	}
	return target
}
