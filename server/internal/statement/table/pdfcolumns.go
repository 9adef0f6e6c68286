package table

import (
	"math"
	"slices"

	"github.com/samber/lo"

	"beres/server/internal/statement/cell"
	"beres/server/internal/statement/document"
	"beres/server/internal/statement/vocabulary"
)

const (
	// alignmentTolerance is the distance in points within which two edges count as aligned.
	alignmentTolerance = 1.0
	// maxValueWordCount is the most words in a date or an amount.
	maxValueWordCount = 4
)

// columnLayout assigns the spans under a header to its columns. A header says little about where
// its column ends: it can be centred over left-aligned text, or left-aligned over right-aligned numbers.
type columnLayout struct {
	header *Header
	// names are the extents of the column names, and extents those of the values found under them.
	names, extents []Span
	// hasLeftAlignedAmounts is true if amounts of different widths start at one position.
	hasLeftAlignedAmounts bool
}

// bodyLine is a line under a header, divided into that header's columns.
type bodyLine struct {
	Line
	cells              []string
	hasDate, hasAmount bool
}

// newColumnLayout returns previous, with the extents that it has measured, if names repeat its header.
func newColumnLayout(names []Span, previous *columnLayout) *columnLayout {
	isSameName := func(a, b Span) bool {
		return a.Text == b.Text && (a.Left == b.Left || countAligned(a.Left, b.Left) > 0)
	}
	if previous != nil && slices.EqualFunc(names, previous.names, isSameName) {
		return previous
	}
	return &columnLayout{header: newHeader(getSpanTexts(names)), names: names, extents: slices.Clone(names)}
}

// assignColumns divides lines into columns. samples are the cells of the lines with data.
func (l *columnLayout) assignColumns(lines []Line) (body []bodyLine, samples [][]string) {
	lines = lo.Map(lines, func(line Line, _ int) Line {
		if l.header.HasRole(vocabulary.RoleCredit) && len(line.Spans) > 1 {
			// Between debit and credit columns, a dash is a placeholder and never a sign.
			line.Spans = slices.Concat(line.Spans[:1], lo.Reject(line.Spans[1:], func(span Span, _ int) bool { return span.Text == "-" }))
		}
		line.Spans = lo.FlatMap(attachAffixes(line.Spans, l.names), func(span Span, _ int) []Span { return l.splitSpan(span) })
		return line
	})
	l.measureExtents(lo.Filter(lines, func(line Line, _ int) bool { return l.isRowLine(line) }))
	body = lo.Map(lines, func(line Line, _ int) bodyLine { return bodyLine{Line: line, cells: l.getCells(line)} })
	return body, lo.FilterMap(body, func(line bodyLine, _ int) ([]string, bool) {
		return line.cells, l.isRowLine(line.Line) && (slices.ContainsFunc(line.cells, cell.IsAmount) || !isProse(lo.LastOrEmpty(line.cells)))
	})
}

// isRowLine reports whether line has a row's date or amount, and is neither a total nor a footer.
func (l *columnLayout) isRowLine(line Line) bool {
	first := line.Spans[0]
	isLabelled := isProse(first.Text) && (l.overlapsRole(first, vocabulary.Role.IsTemporal) || vocabulary.Labels.GetLabel(first.Text) != "")
	return slices.ContainsFunc(getSpanTexts(line.Spans), isDateOrAmount) && len(line.Spans) > 1 &&
		!isLabelled && !lo.SomeBy(line.Spans, func(span Span) bool { return len(findOverlaps(l.names, span)) > 1 })
}

func (l *columnLayout) overlapsRole(span Span, isRole func(vocabulary.Role) bool) bool {
	return lo.SomeBy(findOverlaps(l.names, span), func(index int) bool { return isRole(l.header.Roles[index]) })
}

// splitSpan separates a date or an amount that is only a space away from the next column's text.
func (l *columnLayout) splitSpan(span Span) []Span {
	words := span.words
	crossesColumns := len(findOverlaps(l.names, span)) > 1
	if !crossesColumns && isDateOrAmount(span.Text) {
		return []Span{span}
	}
	for count := min(maxValueWordCount, len(words)-1); count > 0; count-- {
		head, tail := newSpan(words[:count]), newSpan(words[count:])
		if len(findOverlaps(l.names, head)) == 1 && l.overlapsRole(head, vocabulary.Role.IsTemporal) && cell.IsDate(head.Text) &&
			(!cell.IsDate(span.Text) || cell.IsDate(tail.Text)) {
			return append([]Span{head}, l.splitSpan(tail)...)
		}
	}
	for count := 1; count < min(maxValueWordCount, len(words)) && crossesColumns; count++ {
		head, tail := newSpan(words[:len(words)-count]), newSpan(words[len(words)-count:])
		isComplete := vocabulary.Values.GetLabel(head.words[len(head.words)-1].Text) != vocabulary.ValueRupiah
		if isComplete && l.overlapsRole(tail, vocabulary.Role.IsMoney) && cell.IsFormattedAmount(tail.Text) {
			return append(l.splitSpan(head), tail)
		}
	}
	return lo.Ternary(crossesColumns && !cell.IsDate(span.Text) && !l.overlapsRole(span, vocabulary.Role.IsMoney), splitAtWidestGap(span), []Span{span})
}

// splitAtWidestGap leaves evenly spaced text whole.
func splitAtWidestGap(span Span) []Span {
	gaps := lo.Map(span.words[1:], func(word document.Word, index int) float64 { return word.Left - span.words[index].Right })
	if widest, index := lo.MaxIndex(gaps); widest > similarGapFactor*max(lo.Min(gaps), 0) {
		return []Span{newSpan(span.words[:index+1]), newSpan(span.words[index+1:])}
	}
	return []Span{span}
}

func (l *columnLayout) measureExtents(rowLines []Line) {
	lastAmounts := map[int]Span{}
	leftAlignedVotes := 0
	for _, line := range rowLines {
		for position, span := range line.Spans {
			if overlapped := findOverlaps(l.names, span); len(overlapped) == 1 && l.canHold(overlapped[0], span) {
				extent := &l.extents[overlapped[0]]
				extent.Left, extent.Right = min(extent.Left, span.Left), max(extent.Right, span.Right)
			}
			if positionFromEnd := len(line.Spans) - position; cell.IsAmount(span.Text) && position > 0 {
				above := lastAmounts[positionFromEnd]
				leftAlignedVotes += countAligned(above.Left, span.Left) - countAligned(above.Right, span.Right)
				lastAmounts[positionFromEnd] = span
			}
		}
	}
	l.hasLeftAlignedAmounts = leftAlignedVotes > 0
}

func countAligned(first, second float64) int {
	return lo.Ternary(math.Abs(first-second) <= alignmentTolerance, 1, 0)
}

func (l *columnLayout) getCells(line Line) []string {
	cells := make([]string, len(l.names))
	dateIndex := slices.Index(l.header.Roles, vocabulary.RoleDate)
	for position, span := range line.Spans {
		index := l.findColumn(span)
		// A date heading starts at the table's left edge, whichever column is there.
		if position == 0 && dateIndex >= 0 && (len(line.Spans) == 1 || l.names[0].Left == dateHeadingColumn.Left) &&
			span.Left <= l.getLeftmostName().Right && isPlainDate(span.Text) {
			index = dateIndex
		}
		cells[index] = joinText(cells[index], span.Text)
	}
	return cells
}

func (l *columnLayout) getLeftmostName() Span {
	return lo.FindOrElse(l.names, Span{}, func(name Span) bool { return name.Right > name.Left })
}

func (l *columnLayout) findColumn(span Span) int {
	if overlapped := findOverlaps(l.names, span); len(overlapped) > 0 {
		return overlapped[0]
	}
	canHold := func(index int) bool { return l.canHold(index, span) }
	if overlapped := findOverlaps(l.extents, span); len(overlapped) > 0 {
		return lo.FindOrElse(overlapped, overlapped[0], canHold)
	}
	right := slices.IndexFunc(l.names, func(name Span) bool { return name.Left >= span.Right })
	if right <= 0 {
		return lo.Ternary(right == 0, 0, len(l.names)-1)
	}
	left := right - 1
	switch {
	case canHold(left) != canHold(right):
		return lo.Ternary(canHold(left), left, right)
	case l.header.Roles[left].IsMoney() && l.header.Roles[right].IsMoney():
		return lo.Ternary(l.hasLeftAlignedAmounts && !isMark(span.Text), right, left)
	default:
		return lo.Ternary(l.extents[left].GetOverlap(span) > l.extents[right].GetOverlap(span), left, right)
	}
}

// canHold reports whether span is the kind of value that the column at index has.
func (l *columnLayout) canHold(index int, span Span) bool {
	switch role := l.header.Roles[index]; {
	case role.IsTemporal():
		return l.names[index].Right > l.names[index].Left && (cell.IsDate(span.Text) || cell.IsDateFragment(span.Text))
	case role.IsMoney(), role == vocabulary.RoleDirection:
		return cell.IsAmount(span.Text) || isMark(span.Text) || cell.IsBlank(span.Text)
	case role == vocabulary.RoleReference:
		return len(findOverlaps(l.names[index:index+1], span)) > 0 || cell.HasDigit(span.Text) && len(span.words) == 1
	default:
		return true
	}
}
