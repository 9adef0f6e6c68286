package parser

import (
	"cmp"
	"strings"
	"time"

	"beres/server/internal/parser/amount"
	"beres/server/internal/parser/temporal"
	"beres/server/internal/parser/token"
)

// message holds the state that the stages share while one text is parsed.
type message struct {
	now time.Time
	buffers
	// sharedDate opened the message or a line, and applies to the following tasks and appointments that have no date.
	sharedDate temporal.Expression
	// remarks are the comments around the items. They become the notes of the first.
	remarks []string
	// hasComment is set when a clause was neither small talk nor an item, update or question.
	hasComment bool
	result     Result
}

// Parse returns the meaning of text. now is the time at which it was typed, in the user's location.
func Parse(text string, now time.Time) Result {
	m := messagePool.Get().(*message)
	defer m.release()
	m.now, m.result.Items = now, []Item{}

	m.tokens = token.TokenizeInto(m.tokens, text)
	tokens := trimGreeting(m.tokens)
	replaceListMarkers(tokens)
	tokens = amount.Recognize(tokens)
	tokens, m.expressions = temporal.Recognize(tokens, m.expressions)
	m.lines = splitLines(tokens, m.lines)
	m.interpretLines(m.lines)
	if len(m.result.Items) == 0 && len(m.result.Updates) == 0 && m.result.Report == nil {
		m.result.SmallTalk = classifySmallTalk(token.Tokenize(text), m.hasComment)
	} else if len(m.result.Items) > 0 {
		m.result.Items[0].Notes = joinText(strings.Join(m.remarks, "\n"), m.result.Items[0].Notes)
	}
	return m.result
}

// interpretClause adds the question, update or items of c to the result.
func (m *message) interpretClause(c *clause, opensLine bool) {
	if isSmallTalk(c) {
		return
	}
	if isThanksForSomething(c) || isAddressedGreeting(c) {
		m.addRemark(c)
		return
	}
	if report := m.readReport(c); report != nil {
		m.result.Report = cmp.Or(m.result.Report, report)
		return
	}
	if update, ok := m.readCancellationByTime(c); ok {
		m.result.Updates = append(m.result.Updates, update)
		return
	}
	if update, ok := m.readUpdate(c); ok {
		update.Fallback = &m.buildItems(c)[0]
		m.result.Updates = append(m.result.Updates, splitByProduct(update)...)
		return
	}
	if isRecordEdit(c) {
		m.result.Report = cmp.Or(m.result.Report, &Report{Kind: ReportUnknown})
		return
	}
	if m.isComment(c) {
		m.addRemark(c)
		return
	}
	if opensLine && c.opensWithSchedule && (c.schedule.HasDate() || c.schedule.Repeat() != "") {
		m.sharedDate = c.schedule
	}
	if items := m.buildItems(c); len(m.result.Items) == 0 {
		m.result.Items = items // Most messages have one clause, which then needs no copy.
	} else {
		m.result.Items = append(m.result.Items, items...)
	}
}

// getPreviousType returns the type of the latest item, or "" when there is none.
func (m *message) getPreviousType() ItemType {
	if len(m.result.Items) == 0 {
		return ""
	}
	return m.result.Items[len(m.result.Items)-1].Type
}
