package table

import (
	"slices"

	"github.com/samber/lo"

	"beres/server/internal/statement/cell"
	"beres/server/internal/statement/vocabulary"
)

func readBlocks(blocks []*pageBlock) Content {
	style := detectRowStyle(lo.Filter(blocks, func(block *pageBlock, _ int) bool { return block.header != nil }))
	var result builder
	for _, block := range blocks {
		if block.header == nil {
			// A notice about instalments at the foot of a page says nothing about the next page's rows.
			if block.isContinuation && result.section == vocabulary.SectionSchedule {
				result.section = ""
			}
			for _, line := range block.lines {
				result.addOutsideLine(line.Line)
			}
			continue
		}
		if !block.isContinuation || result.header == nil {
			result.startTable(block.header)
		}
		block.findRows(style)
		next := result.continueLastRecord(block, style)
		for _, row := range block.rows {
			result.addLinesWithoutAmount(block, next, row.start)
			cells, caption := block.mergeCells(row)
			if record := result.addRecord(cells); record != nil {
				record.Caption = caption
			} else {
				result.addPageNotes(block.lines[row.start:row.end])
			}
			next = row.end
		}
		result.addLinesWithoutAmount(block, next, len(block.lines))
	}
	return result.content
}

// continueLastRecord appends the rest of a row that a page break divided, and returns its line count.
func (b *builder) continueLastRecord(block *pageBlock, style rowStyle) int {
	last := b.getLastRecord()
	if last == nil || b.isAfterTotal || len(block.lines) == 0 || !slices.Equal(last.Header.Names, block.header.Names) {
		return 0
	}
	count, limit := 0, lo.FirstOr(block.rows, pageRow{start: len(block.lines)}).start
	for count < limit && !block.isStandalone(count) && !block.hasDate(count) && (count == 0 || block.getGapAbove(count) <= style.maxLineGap) {
		b.extendDescription(block.lines[count].cells)
		count++
	}
	return count
}

// addLinesWithoutAmount reads a dated line as a date heading or an unreadable row.
func (b *builder) addLinesWithoutAmount(block *pageBlock, start, end int) {
	for index := start; index < end; index++ {
		if line := block.lines[index]; !block.hasDate(index) || isHeading(line.Line) || b.addRecord(line.cells) == nil {
			b.addNote(line.Line)
		}
	}
}

func (b *builder) addPageNotes(lines []bodyLine) {
	for _, line := range lines {
		b.addNote(line.Line)
	}
}

// mergeCells joins each column's text from top to bottom. The text around an amount is the caption.
func (b *pageBlock) mergeCells(row pageRow) (cells []string, caption string) {
	cells = make([]string, len(b.header.Roles))
	for lineIndex := row.start; lineIndex < row.end; lineIndex++ {
		for index, text := range b.lines[lineIndex].cells {
			role := b.header.Roles[index]
			isBalance := role == vocabulary.RoleBalance && cells[index] == "" && cell.IsAmount(text)
			if !role.IsMoney() || lineIndex == row.anchor || isMark(text) || isBalance {
				cells[index] = joinText(cells[index], text)
			} else {
				caption = joinText(caption, text)
			}
		}
	}
	return cells, caption
}
