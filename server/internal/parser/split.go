package parser

import (
	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/temporal"
	"beres/server/internal/parser/token"
)

// segment is the clause at line[start:end], with the strength of the separator before it.
type segment struct {
	*clause
	start, end int
	strength   separator
	// exclamation precedes the segment: "gajian!".
	exclamation string
}

// openClause summarizes the segments that have been joined so far.
type openClause struct {
	// head is the first segment, and last the latest one with words.
	head, last *clause
	schedule   temporal.Expression
	hasAmount  bool
	// isMemory and isPurchase describe head.
	isMemory, isPurchase bool
}

// splitClauses cuts line at every separator, then rejoins each segment that is not an item of its own.
func (m *message) splitClauses(line token.List, listType ItemType) []segment {
	line = m.insertOmittedCommas(line)
	if listType == "" && line.At(line.FindSymbol(":")-1).Kind == token.Temporal {
		listType = TypeTask // "besok:" starts a list.
	}
	// Conjunctions bind first, so that a comma is judged by all of "lunch sama Dina jam 1".
	m.segments = m.readSegments(line)
	segments := m.joinSegments(line, m.segments, separatorConjunction, listType)
	return m.joinSegments(line, segments, separatorSentence, listType)
}

func (m *message) readSegments(line token.List) []segment {
	segments := m.segments[:0]
	start, strength, exclamation := 0, separatorNone, ""
	for index := start; index < len(line); {
		end, next, nextStrength := findSeparator(line, index)
		c := m.newClause(line[index:end])
		isOnlyPeriod := len(c.words) == 1 && c.words[0].Kind == token.Temporal
		isOnlyAlarm := c.isRequest && len(c.words) == 1 && c.words.Is(0, lexicon.AlarmNoun) && line.Is(next, lexicon.Request, lexicon.RequestLink)
		isPrefix := (isOnlyPeriod || isOnlyAlarm || len(c.words) == c.words.Match(0, lexicon.CorrectionVerb, lexicon.GoalMarker)) &&
			(len(segments) == 0 || c.schedule.IsEmpty() || strength >= separatorSequence && !segments[len(segments)-1].schedule.IsEmpty())
		isReason := index == 0 && nextStrength == separatorComma && isReason(c)
		var action token.List
		if isReason {
			actionEnd, _, _ := findSeparator(line, next)
			action = m.newClause(line[next:actionEnd]).words
		}
		switch {
		case next < len(line) && (isPrefix || isReason && lacksObject(action)):
			// "besok,", "tolong," and "ralat," belong to the following segment, as does "hp rusak," before "servis".
		case next < len(line) && (index == 0 && isExclamation(c) || isReason && startsWithAction(action)):
			start, strength, exclamation = next, nextStrength, line[start:end].String()
		default:
			if start < index {
				c = m.newClause(line[start:end])
			}
			segments = append(segments, segment{c, start, end, strength, exclamation})
			start, strength, exclamation = next, nextStrength, ""
		}
		index = next
	}
	return segments
}

// joinSegments joins across separators up to maxStrength. It reuses the storage of segments.
func (m *message) joinSegments(line token.List, segments []segment, maxStrength separator, listType ItemType) []segment {
	joined := segments[:0]
	for len(segments) > 1 {
		first, count := segments[0], 1
		for left := newOpenClause(first.clause, listType); count < len(segments); count++ {
			right := segments[count]
			if right.strength > maxStrength || startsNewItem(&left, right.clause, right.strength, listType) {
				break
			}
			left.appendClause(right.clause)
		}
		if count > 1 {
			first.end = segments[count-1].end
			first.clause = m.newClause(line[first.start:first.end])
		}
		joined, segments = append(joined, first), segments[count:]
	}
	return append(joined, segments...)
}

func newOpenClause(head *clause, listType ItemType) openClause {
	return openClause{
		head: head, last: head, schedule: head.schedule, hasAmount: head.hasAmount(), isMemory: isMemory(head),
		isPurchase: listType == TypeGrocery || head.words.Is(0, lexicon.Product, lexicon.FetchVerb, lexicon.AddVerb) || head.words.Contains(lexicon.BuyVerb),
	}
}

func (o *openClause) appendClause(c *clause) {
	o.schedule.Merge(&c.schedule)
	o.hasAmount = o.hasAmount || c.hasAmount()
	if len(c.words) > 0 {
		o.last = c
	}
}

// isExclamation reports whether c is a remark before the actual item: "gajian!".
func isExclamation(c *clause) bool {
	const maxWordCount = 2
	return c.endsWithSymbol("!") && len(c.words) > 0 && len(c.words) <= maxWordCount && c.schedule.IsEmpty() &&
		!c.hasAmount() && !startsWithAction(c.words) && !c.words.Contains(lexicon.Product)
}

// isReason reports whether c can state why an action is needed: the "anak demam" of "anak demam, beli obat".
func isReason(c *clause) bool {
	isOutOfCategory := c.words.Is(0, lexicon.ProductCategory) && c.words.MatchSuffix(lexicon.OutOfStock) > 0 // "skincare habis"
	return (isOutOfCategory || c.words.Contains(lexicon.Condition) && !c.words.Is(0, lexicon.Product)) &&
		c.schedule.IsEmpty() && c.listType == "" && !c.isPlanned && !c.hasAmount() && !startsWithVerb(c.words) && !hasEvent(c.words, lexicon.NounEvent, lexicon.TimedEvent)
}

// lacksObject reports whether words is a verb whose object was named earlier: "ganti", "bawa ke bengkel", "renew it".
func lacksObject(words token.List) bool {
	length := words.Match(0, lexicon.Verb)
	return length > 0 && (length == len(words) || words.Is(length, lexicon.Preposition, lexicon.Pronoun))
}
