package table

import (
	"math"

	"github.com/samber/lo"

	"beres/server/internal/statement/cell"
	"beres/server/internal/statement/vocabulary"
)

const (
	// defaultLineGap is the usual most that two lines of one cell are apart.
	defaultLineGap = 1.6
	// Gaps within these factors of each other count as equal and as similar.
	equalGapFactor   = 1.12
	similarGapFactor = 1.3
	// maxAsymmetry is how much further a centred row extends to one side of its amount than the other.
	maxAsymmetry = 0.4
)

// pageRow is a row at lines[start:end]. Its amount is on lines[anchor].
type pageRow struct {
	start, anchor, end int
}

// pageBlock is the lines of one page under one header. Lines outside any table have no header.
type pageBlock struct {
	header *Header
	lines  []bodyLine
	rows   []pageRow
	// isContinuation is true if the page does not repeat the header.
	isContinuation bool
	// hasStackedDates is true if the posting date is printed under the transaction date.
	hasStackedDates bool
}

func (b *pageBlock) getDateText(index int) string {
	return b.header.getText(b.lines[index].cells, vocabulary.RoleDate)
}

// classifyLines runs once the header's roles are final.
func (b *pageBlock) classifyLines() {
	for index := range b.lines {
		line, dateText := &b.lines[index], b.getDateText(index)
		isDate := cell.IsDate(dateText)
		// A foreign amount under a rupiah amount is a detail of the same row.
		line.hasAmount = b.header.hasCell(line.cells, vocabulary.Role.IsAmount, func(text string) bool {
			amount, ok := cell.ParseAmount(text)
			return ok && (amount.Unit != vocabulary.ValueForeignCurrency || isDate)
		})
		line.hasDate = isDate && (line.hasAmount || !cell.IsDottedTime(dateText))
	}
	b.ignoreStackedBalances()
	indexes := lo.Range(len(b.lines))
	b.hasStackedDates = 2*lo.CountBy(indexes, b.hasDate) > 3*lo.CountBy(indexes, b.hasAmount)
}

func (b *pageBlock) hasDate(index int) bool {
	return b.lines[index].hasDate
}

func (b *pageBlock) hasAmount(index int) bool {
	return b.lines[index].hasAmount
}

func (b *pageBlock) hasDescription(index int) bool {
	return b.header.getText(b.lines[index].cells, vocabulary.RoleDescription) != ""
}

// getGapAbove returns the gap between lines[index] and the line before it.
func (b *pageBlock) getGapAbove(index int) float64 {
	return getGap(b.lines[index-1].Line, b.lines[index].Line)
}

// isStandalone reports whether a line without an amount is no part of any row.
func (b *pageBlock) isStandalone(index int) bool {
	line := b.lines[index]
	if isHeading(line.Line) || cell.IsAmount(b.header.getText(line.cells, vocabulary.RoleBalance)) && vocabulary.Labels.FindLabel(line.GetText()) != "" {
		return true
	}
	// A month and year is a heading, unless it completes the day above it.
	if len(line.Spans) == 1 && monthHeadingPattern.MatchString(b.getDateText(index)) {
		return index == 0 || b.getGapAbove(index) >= maxOverlappingGap && !dayPattern.MatchString(b.getDateText(index-1))
	}
	if dateText := b.getDateText(index); cell.IsDateFragment(dateText) || cell.IsDate(dateText) {
		return false
	}
	// A reference number can be printed under the date.
	isUnderDate := index > 0 && b.hasDate(index-1) && b.getGapAbove(index) <= defaultLineGap
	return !isUnderDate || len(b.lines[index].Spans[0].words) > 1
}

// findRows gives each line with an amount the lines around it, up to the widest gap on either side.
func (b *pageBlock) findRows(style rowStyle) {
	b.rows = nil
	for index := range b.lines {
		if !b.hasAmount(index) {
			continue
		}
		row := pageRow{anchor: index, end: len(b.lines)}
		if len(b.rows) > 0 {
			previous := &b.rows[len(b.rows)-1]
			row.start = b.findBoundary(*previous, index, style)
			previous.end = row.start
		} else if !style.hasLeadingLines {
			row.start = b.findBoundary(pageRow{anchor: -1}, index, style)
		}
		row.start = b.trimStart(row, style)
		b.rows = append(b.rows, row)
	}
	for index, row := range b.rows {
		b.rows[index].end = b.trimEnd(row, style)
	}
}

// findBoundary returns the first line after previous that can belong to the row at nextAnchor.
func (b *pageBlock) findBoundary(previous pageRow, nextAnchor int, style rowStyle) int {
	candidates := lo.RangeFrom(previous.anchor+1, nextAnchor-previous.anchor)
	if style.hasAmountLast {
		return candidates[0]
	}
	if !style.hasLeadingLines {
		index, _, ok := lo.FindLastIndexOf(candidates, b.hasDate)
		return lo.Ternary(ok && !style.hasDateBelow, index, nextAnchor)
	}
	getDistance := func(index int) float64 { return b.lines[index].y - b.lines[index-1].y }
	widest := lo.Max(lo.Map(candidates, func(index, _ int) float64 { return getDistance(index) }))
	candidates = lo.Filter(candidates, func(index, _ int) bool { return getDistance(index)*equalGapFactor >= widest })
	return lo.MinBy(candidates, func(first, second int) bool {
		return b.getAsymmetry(pageRow{previous.start, previous.anchor, first}) < b.getAsymmetry(pageRow{previous.start, previous.anchor, second})
	})
}

func (b *pageBlock) getAsymmetry(row pageRow) float64 {
	anchor := b.lines[row.anchor]
	return math.Abs((anchor.y-b.lines[row.start].y)-(b.lines[row.end-1].y-anchor.y)) / anchor.height
}

func (b *pageBlock) trimStart(row pageRow, style rowStyle) int {
	start, hasDate := row.anchor, b.hasDate(row.anchor)
	for start > row.start && b.getGapAbove(start) <= style.maxLineGap && b.canJoinRow(start-1, hasDate) && !b.isDateHeading(start-1) {
		start--
		hasDate = hasDate || b.hasDate(start)
	}
	return start
}

func (b *pageBlock) trimEnd(row pageRow, style rowStyle) int {
	end := row.anchor + 1
	hasDate := lo.SomeBy(lo.RangeFrom(row.start, end-row.start), b.hasDate)
	for end < row.end && b.getGapAbove(end) <= style.maxLineGap && b.canJoinRow(end, hasDate) {
		if b.hasDate(end) && !hasDate && !style.hasDateBelow {
			break // The heading of the next rows.
		}
		hasDate = hasDate || b.hasDate(end)
		end++
	}
	return end
}

func (b *pageBlock) isDateHeading(index int) bool {
	return b.hasDate(index) && len(b.lines[index].Spans) == 1 && b.getGapAbove(index+1) >= maxOverlappingGap && b.getDateText(index+1) == ""
}

func (b *pageBlock) canJoinRow(index int, rowHasDate bool) bool {
	return !b.isStandalone(index) && (!rowHasDate || !b.hasDate(index) || b.hasStackedDates)
}
