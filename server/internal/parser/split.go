package parser

import (
	"beres/server/internal/parser/lexicon"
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

// openClause summarizes the segments that have been joined so far.
type openClause struct {
	start, end int
	// head is the first segment, and last the latest one with words.
	head, last             *clause
	hasSchedule, hasAmount bool
}

// splitClauses cuts line at every separator, then rejoins each segment that is not an item of its own.
func (m *message) splitClauses(line token.List, listType ItemType) []*clause {
	var groups []openClause
	start, strength := matchListNumber(line, 0), separatorNone
	isNumbered := start > 0
	for index := start; index < len(line); {
		end, next, nextStrength := findSeparator(line, index, isNumbered)
		segment := m.newClause(line[index:end])
		isPrefix := len(segment.words) == 0 && (len(groups) == 0 || segment.schedule.IsEmpty() || strength >= separatorSequence && groups[len(groups)-1].hasSchedule)
		switch {
		case next < len(line) && isExclamation(segment):
			start, strength = next, nextStrength
		case next < len(line) && isPrefix:
			// "besok," and "tolong," belong to the following segment.
		default:
			if start < index {
				segment = m.newClause(line[start:end])
			}
			if len(groups) == 0 || startsNewItem(&groups[len(groups)-1], segment, strength, listType) {
				groups = append(groups, openClause{start: start, head: segment, last: segment})
			}
			groups[len(groups)-1].appendSegment(segment, end)
			start, strength = next, nextStrength
		}
		index = next
	}

	clauses := make([]*clause, len(groups))
	for index, group := range groups {
		clauses[index] = group.head
		if len(group.head.tokens) < group.end-group.start {
			clauses[index] = m.newClause(line[group.start:group.end])
		}
	}
	return clauses
}

func (o *openClause) appendSegment(segment *clause, end int) {
	o.end = end
	o.hasSchedule = o.hasSchedule || !segment.schedule.IsEmpty()
	o.hasAmount = o.hasAmount || segment.hasAmount()
	if len(segment.words) > 0 {
		o.last = segment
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

func matchSeparator(line token.List, index int, isNumbered bool) (strength separator, length int) {
	current := line.At(index)
	switch {
	case current.Separator == '-':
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

// isExclamation reports whether segment is a remark before the actual item: "gajian!".
func isExclamation(segment *clause) bool {
	const maxWordCount = 2
	return segment.endsWithSymbol("!") && len(segment.words) > 0 && len(segment.words) <= maxWordCount && segment.schedule.IsEmpty() &&
		!segment.hasAmount() && !startsWithAction(segment.words) && !segment.words.Contains(lexicon.Product)
}
