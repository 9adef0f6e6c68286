package parser

import (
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
	// hasImpossibleDate is set by "31 Feb", which leaves every date and time in words.
	hasImpossibleDate bool
	// remark is the heading, exclamation or preamble before the clause. It becomes the notes.
	remark string
	// listType is the type that a heading, destination ("to my calendar") or marker ("ingat") asks for.
	listType       ItemType
	hasDestination bool
	// isRequest is set by "remind me to", and isPlanned also by "harus" or "need to".
	isRequest, isPlanned bool
	// followsRequest is set when the request precedes words, whose verb is then for the user: "remind me to schedule a meeting".
	followsRequest bool
	// isInfinitive is set when "to" precedes words, which then starts with a verb even if it is unlisted.
	isInfinitive bool
	// isAnnounced is set by "ada" or "I have a".
	isAnnounced bool
	// isPolite is set by "can you" or "bisa" before a command.
	isPolite bool
	// isSelfSubject is set when a leading "aku" or "I" was removed from words.
	isSelfSubject bool
}

func (m *message) newClause(tokens token.List) *clause {
	c := m.allocateClause()
	c.tokens = tokens
	m.extractSchedule(c)
	c.applyRecurringFrame()
	c.extractLeadTime()
	c.trimWords()
	c.extractDestination()
	return c
}

func (c *clause) hasAmount() bool {
	return c.words.FindKind(token.Amount) >= 0
}

// getAmountMinor returns the first amount, or zero.
func getAmountMinor(words token.List) int64 {
	return words.At(words.FindKind(token.Amount)).Value
}

func (c *clause) endsWithSymbol(symbols string) bool {
	return c.tokens.At(len(c.tokens) - 1).IsSymbol(symbols)
}
