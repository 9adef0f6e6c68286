package parser

import (
	"strings"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// maxEventModifierCount bounds the words that describe an event before it: "Ana's surprise party".
const maxEventModifierCount = 2

func isAppointment(c *clause) bool {
	if c.schedule.IsEmpty() || c.words.MatchSuffix(lexicon.AlarmNoun) > 0 {
		return false
	}
	words := trimScheduleVerb(c)
	switch {
	case c.listType == TypeAppointment && (len(words) == 0 || c.schedule.HasClock() && !words.Is(0, lexicon.BuyVerb, lexicon.PayVerb, lexicon.TaskNoun)):
		return true
	case c.listType == TypeAppointment:
		return !c.hasDestination && !startsWithVerb(words) || hasEvent(words, lexicon.NounEvent)
	case c.isInfinitive && len(words) == len(c.words) && !words.Is(0, lexicon.AttendVerb, lexicon.NounEvent, lexicon.TimedEvent, lexicon.SocialActivity):
		return false
	case !c.schedule.HasClock():
		return hasEvent(words, lexicon.NounEvent)
	}
	// An unlisted activity is an appointment when it is announced or has an end time, companion or venue.
	isActivity := words.Is(0, lexicon.SocialActivity) || !startsWithVerb(words) && !words.Contains(lexicon.TaskNoun)
	isProcessNoun := strings.HasPrefix(words.At(0).Normal, "pe") && strings.HasSuffix(words[0].Normal, "an") // "penandatanganan"
	return hasEvent(words, lexicon.NounEvent, lexicon.TimedEvent) || isTrip(words) ||
		isActivity && (isProcessNoun || c.isAnnounced || c.schedule.HasEnd() || len(words) < len(c.words) || words.Contains(lexicon.Companion, lexicon.Venue))
}

// isTrip recognizes "berangkat ke Jogja".
func isTrip(words token.List) bool {
	length := words.Match(0, lexicon.TravelVerb)
	return length > 0 && words.Is(length, lexicon.City)
}

// hasEvent reports whether words is about attending an event of classes, and not about preparing for one.
func hasEvent(words token.List, classes ...lexicon.Class) bool {
	start, end := words.Find(classes...)
	switch {
	case start < 0, words.Match(start, lexicon.TaskNoun, lexicon.Verb) > end-start:
		return false
	case start == 0:
		return true
	case words.Is(0, lexicon.AttendVerb):
		return words.Match(0, lexicon.Verb, lexicon.BuyVerb) <= words.Match(0, lexicon.AttendVerb) // Not "go shopping for the party".
	}
	nounStart, _ := words.Find(lexicon.TaskNoun)
	return !startsWithVerb(words) && (nounStart < 0 || nounStart > start)
}

// trimScheduleVerb turns "schedule a meeting" into "meeting". It returns c.words when the verb is the task itself.
func trimScheduleVerb(c *clause) token.List {
	if c.followsRequest {
		return c.words
	}
	length := c.words.Match(0, lexicon.ScheduleVerb, lexicon.CalendarVerb)
	if c.schedule.HasClock() {
		length = max(length, c.words.Match(0, lexicon.BookingVerb))
	}
	if length == 0 {
		return c.words
	}
	rest := c.words[c.words.Skip(length, lexicon.Determiner, lexicon.Self, lexicon.FrameSuffix, lexicon.Announcement):]
	start, _ := rest.Find(lexicon.NounEvent, lexicon.TimedEvent, lexicon.SocialActivity)
	// "buat kue arisan" makes something for the event.
	modifiesOtherNoun := start > maxEventModifierCount || start > 0 && rest[:start].Contains(lexicon.Preposition) || start > 0 && c.words.Is(0, lexicon.MakeVerb) && !rest.Is(0, lexicon.FrameModifier)
	isMeal := !rest.Is(start, lexicon.NounEvent, lexicon.TimedEvent) && !rest.Contains(lexicon.Companion) && c.words.Is(0, lexicon.CookVerb) // "make dinner"
	if start < 0 || modifiesOtherNoun || isMeal || rest.Is(0, lexicon.TaskNoun) || rest.Is(start, lexicon.Artifact) && !c.words.Is(0, lexicon.CalendarVerb, lexicon.EntryCommand) {
		return c.words
	}
	return rest
}

// isScheduledByVerb separates "schedule gym for Friday", which dates the gym, from the task "schedule the plumber tomorrow".
func isScheduledByVerb(c *clause) bool {
	return c.words.Is(0, lexicon.CalendarVerb) && !c.isRequest && strings.HasPrefix(c.tokens.At(c.tokens.FindKind(token.Temporal)).Text, "for ")
}
