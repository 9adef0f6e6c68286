package parser

import (
	"cmp"
	"slices"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// maxHeadingWordCount separates a heading from a sentence that contains a colon.
const maxHeadingWordCount = 5

// splitLines returns the non-empty lines of tokens. A line of details is appended to the line that it describes.
func splitLines(tokens token.List, buffer []token.List) []token.List {
	lines := buffer[:0]
	for len(tokens) > 0 {
		end := tokens.FindKind(token.LineBreak)
		if end < 0 {
			end = len(tokens)
		}
		line := slices.Clip(tokens[:end])
		tokens = tokens[min(end+1, len(tokens)):]
		if details := readDetails(line, len(tokens) == 0); len(lines) > 0 && len(details) > 0 {
			details[0].Separator = ' '
			lines[len(lines)-1] = append(lines[len(lines)-1], details...)
		} else if len(line) > 0 {
			lines = append(lines, line)
		}
	}
	return lines
}

// readDetails returns the content of "Pukul: 16.00", "Tempat: aula" or "besok jam 4", or nil for any other line.
func readDetails(line token.List, isLastLine bool) token.List {
	if length := line.Match(0, lexicon.DetailLabel); length > 0 && line.At(length).IsSymbol(":") {
		if line.At(length+1).Kind == token.Temporal {
			return line[length+1:]
		}
		return token.List{line.Collapse(token.Word, 0)}
	}
	// Above another line, a date alone is a heading.
	if isLastLine && !slices.ContainsFunc(line, func(t token.Token) bool { return t.Kind != token.Temporal && t.Kind != token.Punctuation }) {
		return line
	}
	return nil
}

// interpretLines applies a heading on its own line to the following lines, and any other heading to its line.
func (m *message) interpretLines(lines []token.List) {
	var blockHeading clause
	for index, line := range lines {
		heading, body := m.readHeading(line, index < len(lines)-1)
		switch {
		case heading == nil:
			heading = &blockHeading
		case len(body) == 0:
			blockHeading = *heading
		}
		if products := m.readReferredProducts(body); products != nil {
			m.interpretClause(products, false)
			continue
		}
		previousItemCount := len(m.result.Items)
		segments := m.splitClauses(body, heading.listType)
		m.shareDateWithDayParts(segments)
		restoreOmittedVerbs(segments)
		for _, c := range foldBackgrounds(segments) {
			if c.strength != separatorNone && endsGoalList(heading, c) {
				heading = &clause{}
			}
			c.listType = cmp.Or(c.listType, heading.listType)
			c.remark = joinText(heading.remark, joinText(c.exclamation, c.remark))
			if heading.listType == TypeGrocery {
				c.schedule.ShareWith(&heading.schedule)
			}
			if c.hasAmount() && (heading.schedule.IsPast || heading.listType == TypeExpense || !isSpent(c.clause)) {
				c.schedule.InheritDate(&heading.schedule) // "pengeluaran kemarin:" has no clause of its own.
			}
			if c.exclamation != "" && isSmallTalk(c.clause) {
				m.remarks = append(m.remarks, c.exclamation) // Small talk has no notes to hold it.
			}
			m.interpretClause(c.clause, len(m.result.Items) == previousItemCount)
		}
	}
}

// endsGoalList reports whether next is an everyday item after "goal: ..." on the same line.
func endsGoalList(heading *clause, next segment) bool {
	return (heading.listType == TypeGoal || heading.listType == TypeSavingsGoal) && (next.strength >= separatorSequence || next.isRequest ||
		next.schedule.IsRelative() || next.schedule.HasTime() || next.words.Is(0, lexicon.BuyVerb) && next.words.Contains(lexicon.Product))
}

// readHeading separates "belanja:" or "to do hari ini" from the rest of line. heading is nil when there is none.
func (m *message) readHeading(line token.List, hasNextLine bool) (heading *clause, body token.List) {
	end := line.FindSymbol(":")
	if length := line.Match(0, lexicon.Heading); length > 0 && line.At(length).IsSymbol("-–—") {
		end = length // "belanja - susu, telur"
	}
	hasColon := end >= 0
	if hasColon {
		body = line[end+1:]
	} else {
		end = len(line)
	}
	if len(trimSymbols(body)) == 0 {
		body = nil
	}
	if body == nil && !hasNextLine {
		return nil, line
	}
	heading = m.newClause(line[:end])
	start, nameEnd := heading.words.Find(lexicon.Heading)
	if start >= 0 {
		name, _ := heading.words.Lookup(start, lexicon.Heading)
		heading.listType = ItemType(name.Label)
	}
	isOnlyName := start == 0 && (nameEnd == len(heading.words) || heading.words[nameEnd].Kind != token.Word)
	isNamed := isOnlyName || hasColon && start == 0 && heading.listType != TypeTask && len(heading.words) <= maxHeadingWordCount
	if start < 0 && isStoreLabel(heading, body) {
		heading.listType, isNamed = TypeGrocery, true
	}
	isBlockLabel := body == nil && (hasColon && len(heading.words) <= maxHeadingWordCount || len(heading.words) == 0)
	isPastDate := hasColon && len(heading.words) == 0 && heading.schedule.IsPast
	if heading.hasAmount() || heading.schedule.HasClock() || !isNamed && !isBlockLabel && !isPastDate {
		return nil, line
	}
	if !heading.schedule.IsEmpty() {
		m.sharedDate = heading.schedule
	}
	if start != 0 || nameEnd < len(heading.words) {
		heading.remark = joinText(heading.remark, heading.words.String())
	}
	return heading, body
}

// isStoreLabel recognizes "Costco: paper towels, apples".
func isStoreLabel(heading *clause, body token.List) bool {
	end, next, _ := findSeparator(body, 0)
	return len(heading.words) > 0 && len(heading.words) <= maxHeadingWordCount && heading.listType == "" &&
		!startsWithVerb(heading.words) && next < len(body) && isProductName(body[:end], false)
}
