package parser

import (
	"strings"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// prefixClasses are the phrases that may precede a title.
var prefixClasses = []lexicon.Class{
	lexicon.Request, lexicon.CalendarRequest, lexicon.Intent, lexicon.Announcement, lexicon.MemoryMarker, lexicon.Self,
	lexicon.LeadingFiller, lexicon.Greeting, lexicon.Thanks,
}

// prefixWords holds every class that consumePrefix looks for, and rejects most first words with one test.
var prefixWords = lexicon.NewClassSet(append([]lexicon.Class{
	lexicon.PoliteQuestion, lexicon.FrameVerb, lexicon.FrameModifier, lexicon.ReminderNoun, lexicon.AlarmNoun, lexicon.Destination,
	lexicon.ContainerLink, lexicon.SingleTimeUnit, lexicon.Copula, lexicon.RequestLink, lexicon.NoteVerb, lexicon.StepWord, lexicon.NotifyVerb, lexicon.NeedVerb,
}, prefixClasses...)...)

// trimWords removes requests and filler from both ends of words, and records what they signal.
func (c *clause) trimWords() {
	c.trimPrefixes()
	c.trimSuffixes()
	c.isPlanned = c.isPlanned || c.isRequest
}

func (c *clause) trimPrefixes() {
	for {
		c.words = trimSymbols(c.words)
		length := c.consumePrefix()
		if length == 0 {
			break
		}
		link := c.words[length-1].Normal
		c.isInfinitive = link == "to" || link == "untuk" && strings.HasPrefix(c.words.At(length).Normal, "me")
		c.words = c.words[length:]
	}
}

func (c *clause) trimSuffixes() {
	for {
		length := c.words.MatchSuffix(lexicon.TrailingFiller, lexicon.Thanks, lexicon.TrailingRequest, lexicon.Conjunction)
		if c.isPolite {
			length = max(length, c.words.MatchSuffix(lexicon.QuestionTag))
		}
		if length == 0 && !c.schedule.IsEmpty() && len(c.words) > 1 && !c.words.Is(0, lexicon.Verb) {
			length = c.words.MatchSuffix(lexicon.DateLink)
		}
		// "remind me to set an alarm" has no other subject.
		if length == 0 || endsWithCompanionName(c.words) || length == len(c.words) && c.isInfinitive {
			break
		}
		c.isRequest = c.isRequest || c.words.Is(len(c.words)-length, lexicon.TrailingRequest)
		c.words = trimSymbols(c.words[:len(c.words)-length])
	}
}

// endsWithCompanionName recognizes a person whose name is also a filler or conjunction: "bareng bestie", "coffee with dan".
func endsWithCompanionName(words token.List) bool {
	return words.Is(len(words)-2, lexicon.Companion) && words.Is(len(words)-1, lexicon.Relative, lexicon.Conjunction)
}

// consumePrefix returns the token count of the request, marker or filler that starts words, and records what it signals.
func (c *clause) consumePrefix() int {
	words := c.words
	if !words.CanStart(0, &prefixWords) {
		return c.consumePreamble()
	}
	length := words.Match(0, prefixClasses...)
	if politeLength := words.Match(0, lexicon.PoliteQuestion); politeLength > 0 && politeLength >= length && startsWithCommand(words[politeLength:]) {
		c.isPolite = true
		return politeLength
	}
	if frameLength := c.consumeFrame(length); frameLength > 0 {
		return frameLength
	}
	switch {
	case length == 0:
		return c.consumeUnlistedPrefix()
	case words[0].IsPossessive() && words.Is(0, lexicon.TrailingFiller, lexicon.Self), // "my bro's birthday"
		words.Match(0, lexicon.QuestionOpener, lexicon.BuyVerb, lexicon.Heading, lexicon.NounEvent, lexicon.Brand,
			lexicon.IntransitiveVerb, lexicon.PostponeVerb) > length:
		return 0
	case length == words.Match(0, lexicon.Request):
		c.isRequest = true
		if isAddressedToOther(words, length) {
			return 0
		}
		c.followsRequest = true
	case length == words.Match(0, lexicon.CalendarRequest):
		if c.followsRequest && startsWithVerb(words) {
			return 0
		}
		c.isRequest, c.listType = true, TypeAppointment
	case length == words.Match(0, lexicon.Intent):
		c.isPlanned = true
	case length == words.Match(0, lexicon.Announcement) &&
		!words.Is(length, lexicon.SpentVerb, lexicon.DoneVerb, lexicon.DonePrefix, lexicon.SavingsWord):
		c.isPlanned, c.isAnnounced = true, true
	case length == words.Match(0, lexicon.MemoryMarker):
		c.listType = TypeMemory
	case length == words.Match(0, lexicon.Self):
		c.isSelfSubject = true
		if words.Is(words.Skip(length, lexicon.Auxiliary), lexicon.BorrowVerb, lexicon.PersonalTrait) && !words.Is(length, lexicon.Intent, lexicon.FrameVerb) {
			return 0 // "aku utang Budi" and "aku alergi debu" need their subject.
		}
	}
	c.isPlanned = c.isPlanned || c.isRequest
	return length
}

// consumeUnlistedPrefix handles the words that are a prefix only in context.
func (c *clause) consumeUnlistedPrefix() int {
	words := c.words
	switch {
	case startsWithDestination(words), words.Is(0, lexicon.SingleTimeUnit):
		return 0
	case c.opensWithSchedule && words.Is(0, lexicon.Copula) && words.Match(0, lexicon.QuestionOpener) < 2 && !c.endsWithSymbol("?"):
		return 1 // "tomorrow is trash day"
	case c.isPlanned && words.Is(0, lexicon.RequestLink) && (words.Match(0, lexicon.Verb) < words.Match(0, lexicon.RequestLink) || startsWithAction(words[1:])):
		// "buat" is a link in "ingetin buat bayar kos" and the verb in "ingetin buat laporan".
		return words.Match(0, lexicon.RequestLink)
	case words.Is(0, lexicon.NoteVerb) && (words.At(1).IsSymbol(",:") || words.Is(1, prefixClasses...) || startsWithVerb(words[1:])):
		c.listType = TypeMemory
		return 1
	case words.Is(0, lexicon.StepWord) && len(words) > 2 && c.listType != TypeMemory && startsWithVerb(words[1:]) && !words.Is(1, lexicon.TimedEvent):
		return 1
	case words.Is(0, lexicon.NotifyVerb) && (c.remark != "" || c.schedule.HasClock() || words.Contains(lexicon.LeadTimeSuffix)) &&
		!words.Contains(lexicon.Topic, lexicon.QuestionOpener):
		c.isRequest, c.isPlanned = true, true
		return words.Match(0, lexicon.NotifyVerb)
	case words.Is(0, lexicon.NeedVerb) && (startsWithVerb(words[1:]) || words.Is(words.Skip(1, lexicon.Determiner), lexicon.NounEvent)):
		c.isPlanned = true
		return 1
	}
	return c.consumePreamble()
}

// consumePreamble returns the token count of the few words before "remind me" or "pengingat untuk", which become the remark.
func (c *clause) consumePreamble() int {
	const maxPreambleLength = 5
	words := c.words
	start, end := words.Find(lexicon.Request)
	if start < 1 || start > maxPreambleLength || end == len(words) || !words[start:end].Contains(lexicon.Self) && !words.Is(end, lexicon.RequestLink) {
		return 0
	}
	preamble := words[:start]
	if preamble[start-1].Kind == token.Temporal { // "every 2 weeks" stays in the title.
		c.isRequest, c.isPlanned, c.words = true, true, words.RemoveRange(start, end+words.Match(end, lexicon.RequestLink))
		return 0
	}
	hasContent := startsWithVerb(preamble) && !preamble.Contains(lexicon.Self) ||
		preamble.Is(0, lexicon.Continuation, lexicon.QuestionOpener) || preamble.FindKind(token.Amount) >= 0 ||
		preamble.Contains(lexicon.NounEvent, lexicon.TimedEvent, lexicon.TaskNoun, lexicon.Product, lexicon.BillNoun, lexicon.Attribute)
	if hasContent {
		return 0
	}
	c.remark = joinText(c.remark, preamble.String())
	return start
}

// isAddressedToOther reports whether the user is the one who reminds: "ingetin mama", "kirim reminder ke klien".
func isAddressedToOther(words token.List, requestLength int) bool {
	next := words.At(requestLength).Normal
	isName := words.At(1).IsTitleCase() && words[1].IsUnlisted() && (startsWithVerb(words[2:]) || words.Is(2, lexicon.RequestLink))
	return requestLength == 1 && !words.Is(0, lexicon.ReminderNoun) && (isName || words.Is(1, lexicon.Relative, lexicon.Honorific) || next == "dia") ||
		words.Is(0, lexicon.LookupVerb) && (next == "ke" || next == "kepada")
}

// startsWithCommand reports whether words starts with a request or a verb that the assistant can act on.
func startsWithCommand(words token.List) bool {
	words = words[skipPrefixRun(words, lexicon.LeadingFiller):]
	return words.At(0).Normal == "remind" || words.Is(0, lexicon.Request, lexicon.CalendarRequest, lexicon.MemoryMarker, lexicon.AddVerb, lexicon.BuyVerb, lexicon.MoneyPrefix,
		lexicon.ReportVerb, lexicon.LookupVerb, lexicon.ScheduleVerb, lexicon.CalendarVerb, lexicon.MoveVerb, lexicon.PostponeVerb, lexicon.CancelVerb)
}

// skipPrefixRun is a bounded words.Skip(0, class). It runs once for each removed prefix, so an unbounded run would be quadratic.
func skipPrefixRun(words token.List, class lexicon.Class) int {
	const maxTokenCount = 12
	return words[:min(len(words), maxTokenCount)].Skip(0, class)
}
