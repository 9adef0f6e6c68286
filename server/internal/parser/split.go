package parser

import (
	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/temporal"
	"beres/server/internal/parser/token"
)

// separator is the strength of a possible boundary between two items.
type separator int

const (
	separatorNone        separator = iota
	separatorCompanion             // "sama", which also means "with"
	separatorConjunction           // "dan", "&"
	separatorComma
	separatorSequence // "lalu", "then"
	separatorSentence // ".", ";"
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
	// Conjunctions bind first, so that a comma is judged by all of "lunch sama Dina jam 1".
	segments := m.joinSegments(line, m.readSegments(line), separatorConjunction, listType)
	return m.joinSegments(line, segments, separatorSentence, listType)
}

func (m *message) readSegments(line token.List) []segment {
	var segments []segment
	start, strength := max(matchListNumber(line, 0), matchListLetter(line)), separatorNone
	isNumbered, exclamation := start > 0, ""
	for index := start; index < len(line); {
		end, next, nextStrength := findSeparator(line, index, isNumbered)
		c := m.newClause(line[index:end])
		isPrefix := len(c.words) == c.words.Match(0, lexicon.CorrectionVerb) &&
			(len(segments) == 0 || c.schedule.IsEmpty() || strength >= separatorSequence && !segments[len(segments)-1].schedule.IsEmpty())
		switch {
		case next < len(line) && index == 0 && (isExclamation(c) || nextStrength == separatorComma && m.isReason(c, line[next:])):
			start, strength, exclamation = next, nextStrength, line[start:end].String()
		case next < len(line) && isPrefix:
			// "besok,", "tolong," and "ralat," belong to the following segment.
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

// findSeparator returns the end of the segment at start, the start of the next one, and the strongest separator between them.
func findSeparator(line token.List, start int, isNumbered bool) (end, next int, strength separator) {
	isInBrackets := false
	for end = start; end < len(line); end += max(1, line.Match(end, lexicon.FixedPhrase)) {
		isInBrackets = line[end].IsSymbol("(") || isInBrackets && !line[end].IsSymbol(")")
		for next = end; !isInBrackets; {
			candidate, length := matchSeparator(line, next, isNumbered)
			if length == 0 {
				break
			}
			strength, next = max(strength, candidate), next+length
		}
		if next > end {
			if line[end].IsSymbol("?!") {
				end++
			}
			return end, next, strength
		}
	}
	return len(line), len(line), separatorNone
}

// separatorWords rejects most words with one test.
var separatorWords = lexicon.NewClassSet(lexicon.Sequence, lexicon.Conjunction, lexicon.Companion)

func matchSeparator(line token.List, index int, isNumbered bool) (strength separator, length int) {
	current := line.At(index)
	switch {
	case current.Separator == '-', current.Kind == token.Word && !line.CanStart(index, &separatorWords):
		return separatorNone, 0
	case current.IsSymbol(";.!?•|"):
		return separatorSentence, 1
	case isNumbered && matchListNumber(line, index) > 0:
		return separatorSentence, matchListNumber(line, index)
	case current.IsSymbol(","), current.Kind == token.Emoji:
		return separatorComma, 1
	case line.Is(index, lexicon.Sequence):
		return separatorSequence, line.Match(index, lexicon.Sequence)
	case line.Is(index, lexicon.Conjunction):
		return separatorConjunction, line.Match(index, lexicon.Conjunction)
	case current.Normal == "sama":
		return separatorCompanion, 1
	}
	return separatorNone, 0
}

// isExclamation reports whether c is a remark before the actual item: "gajian!".
func isExclamation(c *clause) bool {
	const maxWordCount = 2
	return c.endsWithSymbol("!") && len(c.words) > 0 && len(c.words) <= maxWordCount && c.schedule.IsEmpty() &&
		!c.hasAmount() && !startsWithAction(c.words) && !c.words.Contains(lexicon.Product)
}

// isReason reports whether c states why the action that starts rest is needed: "anak demam, beli obat".
func (m *message) isReason(c *clause, rest token.List) bool {
	if c.words.MatchSuffix(lexicon.Condition) == 0 || !c.schedule.IsEmpty() || c.listType != "" || c.hasAmount() ||
		startsWithAction(c.words) || c.words.Is(0, lexicon.Product) {
		return false
	}
	end, _, _ := findSeparator(rest, 0, false)
	return startsWithAction(m.newClause(rest[:end]).words)
}
