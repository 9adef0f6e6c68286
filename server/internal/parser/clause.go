package parser

import (
	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/temporal"
	"beres/server/internal/parser/token"
)

// clause is the part of a message that describes one item, update or question.
type clause struct {
	// tokens is the clause as typed.
	tokens token.List
	// words is tokens without the schedule, request and filler. It keeps the amount.
	words    token.List
	schedule temporal.Expression
	// otherSchedules holds the further occurrences of "Senin dan Kamis".
	otherSchedules    []temporal.Expression
	opensWithSchedule bool
	// listType is the type that a heading, destination ("to my calendar") or marker ("ingat") asks for.
	listType ItemType
	// isRequest is set by "remind me to", and isPlanned also by "harus" or "need to".
	isRequest, isPlanned bool
	// isSelfSubject is set when a leading "aku" or "I" was removed from words.
	isSelfSubject bool
}

func (m *message) newClause(tokens token.List) *clause {
	c := &clause{tokens: tokens}
	m.extractSchedule(c)
	c.trimWords()
	if start, end := c.words.Find(lexicon.Destination); start >= 0 && !isQuestion(c) && !c.words.Is(0, lexicon.ReportVerb, lexicon.CancelVerb) {
		destination, _ := c.words.Lookup(start, lexicon.Destination)
		c.words = c.words.RemoveRange(start, end)
		c.words = c.words[c.words.Match(0, lexicon.AddVerb):]
		c.listType, c.isRequest = ItemType(destination.Label), true
		c.trimWords()
	}
	return c
}

// trimWords removes requests and filler from both ends of words, and records what they signal.
func (c *clause) trimWords() {
	for {
		c.words = trimSymbols(c.words)
		length := c.consumePrefix()
		if length == 0 {
			break
		}
		c.words = c.words[length:]
	}
	for {
		length := c.words.MatchSuffix(lexicon.TrailingFiller, lexicon.Thanks, lexicon.TrailingRequest, lexicon.Conjunction)
		if length == 0 {
			break
		}
		c.isRequest = c.isRequest || c.words.Is(len(c.words)-length, lexicon.TrailingRequest)
		c.words = trimSymbols(c.words[:len(c.words)-length])
	}
	c.isPlanned = c.isPlanned || c.isRequest
}

// consumePrefix returns the token count of the request, marker or filler that starts words.
func (c *clause) consumePrefix() int {
	words := c.words
	length := words.Match(0, prefixClasses...)
	switch {
	case length == 0 && c.isPlanned:
		return words.Match(0, lexicon.RequestLink)
	case length == 0, words.Match(0, lexicon.QuestionOpener, lexicon.BuyVerb, lexicon.Heading, lexicon.NounEvent) > length:
		return 0
	case length == words.Match(0, lexicon.Request):
		c.isRequest = true
	case length == words.Match(0, lexicon.CalendarRequest):
		c.isRequest, c.listType = true, TypeAppointment
	case length == words.Match(0, lexicon.Intent):
		c.isPlanned = true
	case length == words.Match(0, lexicon.MemoryMarker):
		c.listType = TypeMemory
	case length == words.Match(0, lexicon.Self):
		c.isSelfSubject = true
		if words.Is(words.Skip(length, lexicon.Auxiliary), lexicon.BorrowVerb) {
			return 0 // The subject of "aku utang Budi" says who owes.
		}
	}
	c.isPlanned = c.isPlanned || c.isRequest
	return length
}

var prefixClasses = []lexicon.Class{
	lexicon.Request, lexicon.CalendarRequest, lexicon.Intent, lexicon.MemoryMarker, lexicon.Self,
	lexicon.LeadingFiller, lexicon.Greeting, lexicon.Thanks,
}

func (c *clause) hasAmount() bool {
	return c.words.FindKind(token.Amount) >= 0
}

// getAmountMinor returns the first amount, or zero.
func (c *clause) getAmountMinor() int64 {
	return c.words.At(c.words.FindKind(token.Amount)).Value
}

func (c *clause) endsWithSymbol(symbols string) bool {
	return c.tokens.At(len(c.tokens) - 1).IsSymbol(symbols)
}
