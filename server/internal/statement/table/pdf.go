package table

import (
	"math"
	"slices"
	"strings"

	"github.com/samber/lo"

	"beres/server/internal/statement/cell"
	"beres/server/internal/statement/document"
	"beres/server/internal/statement/vocabulary"
)

// minTableEndGap is the smallest gap that can separate a table from the page's header or footer.
const minTableEndGap = 2.5

// dateHeadingColumn stands for the date column of a table that prints dates as headings.
var dateHeadingColumn = Span{Text: "Date", Left: math.Inf(-1), Right: math.Inf(-1)}

// layoutStrategy is one way to find the columns of a document.
type layoutStrategy struct {
	isHeader        func(*Header) bool
	hasDateHeadings bool
	infersColumns   bool
}

// extractFromPages tries the strategies from the one that assumes least.
func extractFromPages(words [][]document.Word) Content {
	pages := lo.Map(words, func(pageWords []document.Word, _ int) []Line { return groupLines(pageWords) })
	var content Content
	for _, strategy := range []layoutStrategy{
		{isHeader: (*Header).startsTable},
		{isHeader: isPartialHeader},
		{isHeader: isPartialHeader, hasDateHeadings: true},
		{isHeader: (*Header).startsTable, infersColumns: true},
		{isHeader: (*Header).startsTable, infersColumns: true, hasDateHeadings: true},
	} {
		content = readBlocks(splitPages(pages, strategy))
		hasDatedRow := lo.SomeBy(content.Records, func(record Record) bool { return record.HasDate && record.Header.IsComplete() })
		isEmptyTable := len(content.Records) == 0 && !strategy.hasDateHeadings && lo.SomeBy(content.Headers, (*Header).IsComplete)
		if hasDatedRow || isEmptyTable {
			break
		}
	}
	return content
}

// isPartialHeader accepts a header that names two of the date, the description and the amount.
func isPartialHeader(header *Header) bool {
	isNamed := []bool{
		header.HasRole(vocabulary.RoleDate),
		header.HasRole(vocabulary.RoleDescription),
		slices.ContainsFunc(header.Roles, vocabulary.Role.IsAmount),
	}
	return lo.Count(isNamed, true) >= 2 && !header.HasRole(vocabulary.RoleSchedule)
}

// splitPages divides pages at their headers. The columns of one page carry over to the top of the next,
// and tables with the same column names share one Header.
func splitPages(pages [][]Line, strategy layoutStrategy) []*pageBlock {
	var layout *columnLayout
	if strategy.infersColumns {
		layout = strategy.getLayout(inferColumns(slices.Concat(pages...)), nil)
	}
	var blocks []*pageBlock
	headers := map[string]*Header{}
	for pageIndex, lines := range pages {
		start, pageHeaders := 0, findPageHeaders(lines, strategy.isHeader)
		if pageIndex > 0 && len(pageHeaders) == 0 {
			lines = dropRepeatedTopLines(lines, pages[0])
		}
		for _, next := range append(pageHeaders, pageHeader{start: len(lines)}) {
			block := newPageBlock(layout, lines[start:next.start], headers)
			block.isContinuation = start == 0
			blocks = append(blocks, block)
			start, layout = next.end, strategy.getLayout(next.columns, layout)
		}
	}
	for _, header := range headers {
		header.refineRoles()
	}
	return lo.FlatMap(blocks, func(block *pageBlock, _ int) []*pageBlock { return block.separateMargins() })
}

// dropRepeatedTopLines removes the lines at the top that repeat those of the first page.
func dropRepeatedTopLines(lines, firstPage []Line) []Line {
	count := 0
	for count < min(len(lines), len(firstPage)) && lines[count].GetText() == firstPage[count].GetText() &&
		!slices.ContainsFunc(getSpanTexts(lines[count].Spans), cell.IsFormattedAmount) {
		count++
	}
	return lines[count:]
}

// getLayout returns the layout of columns, or current if there are none.
func (s layoutStrategy) getLayout(columns []Span, current *columnLayout) *columnLayout {
	if columns == nil {
		return current
	}
	if s.hasDateHeadings {
		columns = append([]Span{dateHeadingColumn}, columns...)
	}
	return newColumnLayout(columns, current)
}

func newPageBlock(layout *columnLayout, lines []Line, headers map[string]*Header) *pageBlock {
	if layout == nil {
		return &pageBlock{lines: lo.Map(lines, func(line Line, _ int) bodyLine { return bodyLine{Line: line} })}
	}
	names := layout.header.Names
	key := strings.Join(names, "\t")
	if headers[key] == nil {
		headers[key] = newHeader(names)
	}
	body, samples := layout.assignColumns(lines)
	headers[key].Samples = append(headers[key].Samples, samples...)
	return &pageBlock{header: headers[key], lines: body}
}

// separateMargins moves the text before and after the table into blocks without a header.
func (b *pageBlock) separateMargins() []*pageBlock {
	if b.header == nil {
		return []*pageBlock{b}
	}
	b.classifyLines()
	start, end := b.findTableBounds()
	before, after := &pageBlock{lines: b.lines[:start], isContinuation: b.isContinuation}, &pageBlock{lines: b.lines[end:]}
	b.lines = b.lines[start:end]
	return []*pageBlock{before, b, after}
}

// findTableBounds returns the lines from the first dated amount to the last, extended over the gaps
// that also occur between those two.
func (b *pageBlock) findTableBounds() (start, end int) {
	dated := lo.Filter(lo.Range(len(b.lines)), func(index, _ int) bool { return b.isDatedAmount(index) })
	if len(dated) == 0 {
		return 0, lo.Ternary(b.isContinuation && !b.hasUndatedRows(), 0, len(b.lines))
	}
	start, end = dated[0], dated[len(dated)-1]+1
	maxGap := minTableEndGap
	for index := lo.Ternary(b.isContinuation, start+1, 1); index < end; index++ {
		maxGap = max(maxGap, similarGapFactor*b.getGapAbove(index))
	}
	for start > 0 && (!b.isContinuation || b.getGapAbove(start) <= maxGap || b.isUndatedRow(start-1)) {
		start--
	}
	for end < len(b.lines) && b.getGapAbove(end) <= maxGap {
		end++
	}
	return start, end
}

// isDatedAmount reports whether lines[index] has an amount with a date on it or on the lines next to it.
func (b *pageBlock) isDatedAmount(index int) bool {
	if !b.hasAmount(index) || !b.hasDate(index) && !cell.IsDateFragment(b.getDateText(index)) {
		return false
	}
	const maxLineDistance = 3
	for start := index; start >= max(index-maxLineDistance, 0) && (start == index || !b.hasAmount(start)); start-- {
		text := ""
		for end := start; end < min(index+maxLineDistance, len(b.lines)); end++ {
			if text = joinText(text, b.getDateText(end)); cell.IsDate(text) && b.getDateText(start) != "" {
				return true
			}
		}
	}
	return false
}

func (b *pageBlock) hasUndatedRows() bool {
	return lo.SomeBy(lo.Range(len(b.lines)), b.isUndatedRow)
}

// isUndatedRow separates a later row of the same day from a page header's account or page number.
func (b *pageBlock) isUndatedRow(index int) bool {
	line := b.lines[index]
	return b.header.hasCell(line.cells, vocabulary.Role.IsAmount, cell.IsFormattedAmount) &&
		cell.IsDateFragment(b.getDateText(index)) && !lo.SomeBy(line.Spans, func(span Span) bool { return vocabulary.Labels.GetLabel(span.Text) != "" })
}
