package table

import (
	"slices"

	"github.com/samber/lo"

	"beres/server/internal/statement/cell"
	"beres/server/internal/statement/document"
	"beres/server/internal/statement/vocabulary"
)

const (
	minColumnCount = 3
	// Rows after this many headers are read under the last one.
	maxSheetTableCount = 1000
)

// gridBlock is the rows under one header. Rows outside any table have no header.
type gridBlock struct {
	header *Header
	rows   [][]string
}

// findBlocks divides sheets at their header rows. If no row names all the needed columns, a table
// starts where a sheet's data does.
func findBlocks(sheets []document.Sheet) []gridBlock {
	blocks := splitSheets(sheets, splitAtHeaders)
	if !lo.SomeBy(blocks, func(block gridBlock) bool { return block.header != nil }) {
		blocks = splitSheets(sheets, splitAtData)
	}
	for _, block := range blocks {
		if block.header != nil {
			block.header.fitToRows(block.rows)
		}
	}
	return blocks
}

func splitSheets(sheets []document.Sheet, splitRows func([][]string) []gridBlock) []gridBlock {
	var blocks []gridBlock
	for _, sheet := range sheets {
		sheetBlocks := splitRows(sheet.Rows)
		// A table can continue on the next sheet without its header.
		last := lo.LastOrEmpty(blocks).header
		if last != nil && len(sheetBlocks) == 1 && cell.IsDate(last.getText(lo.FirstOrEmpty(sheet.Rows), vocabulary.RoleDate)) {
			sheetBlocks[0].header = newHeader(last.Names)
		}
		blocks = append(append(blocks, gridBlock{rows: [][]string{{sheet.Name}}}), sheetBlocks...)
	}
	return blocks
}

func splitAtHeaders(rows [][]string) []gridBlock {
	var blocks []gridBlock
	var current *Header
	start := 0
	for index := 0; index < len(rows) && len(blocks) < maxSheetTableCount; index++ {
		if header, rowCount := matchGridHeader(rows[index:]); header != nil {
			blocks = append(blocks, gridBlock{header: current, rows: rows[start:index]})
			current, start = header, index+rowCount
			index = start - 1
		}
	}
	return append(blocks, gridBlock{header: current, rows: rows[start:]})
}

// matchGridHeader returns the complete header of one or two rows that starts rows, or nil.
func matchGridHeader(rows [][]string) (header *Header, rowCount int) {
	if len(rows[0]) < minColumnCount || slices.ContainsFunc(rows[0], startsWithDigit) || slices.ContainsFunc(rows[0], isDateOrAmount) {
		return nil, 0
	}
	header, rowCount = newHeader(rows[0]), 1
	if len(rows) > 1 && len(lo.Compact(rows[1])) > 1 && isHeaderWording(rows[1]) {
		if !header.IsComplete() && newHeader(rows[1]).IsComplete() {
			return nil, 0 // A row of group names above the header.
		}
		names := padCells(rows[0], len(rows[1]))
		for index, name := range rows[1] {
			names[index] = joinText(names[index], name)
		}
		header, rowCount = newHeader(names), 2
	}
	if !header.startsTable() {
		return nil, 0
	}
	return header, rowCount
}

// splitAtData takes the row above the first data row as the header, unless that row holds values.
func splitAtData(rows [][]string) []gridBlock {
	start := slices.IndexFunc(rows, func(cells []string) bool {
		return isDataRow(cells) && slices.ContainsFunc(cells, cell.IsDate) && vocabulary.Labels.FindLabel(lo.Compact(cells)[0]) == ""
	})
	if start < 0 {
		start = slices.IndexFunc(rows, isDataRow)
	}
	if start < 0 {
		return []gridBlock{{rows: rows}}
	}
	notes, names := rows[:start], []string(nil)
	above := lo.LastOrEmpty(notes)
	isWideEnough := len(above) > 1 && len(lo.Compact(above)) >= len(lo.Compact(rows[start]))-1
	if isWideEnough && !slices.ContainsFunc(above, isDateOrAmount) {
		notes, names = rows[:start-1], above
	}
	return []gridBlock{{rows: notes}, {header: newHeader(names), rows: rows[start:]}}
}

// startsWithDigit rules most data rows out without parsing them.
func startsWithDigit(text string) bool {
	return cell.HasDigit(text[:min(len(text), 1)])
}

func isDataRow(cells []string) bool {
	return len(lo.Compact(cells)) > 1 && slices.ContainsFunc(cells, isDateOrAmount)
}

// fitToRows adds the unnamed columns at the right end, and refines the roles by the first data rows.
func (h *Header) fitToRows(rows [][]string) {
	samples := lo.Filter(rows[:min(len(rows), sampleRowCount)], func(cells []string, _ int) bool {
		return isDataRow(cells) && (!h.HasRole(vocabulary.RoleDate) || cell.HasDigit(h.getText(cells, vocabulary.RoleDate)))
	})
	h.minWidth = lo.Min(lo.Map(samples, func(cells []string, _ int) int { return len(cells) }))
	width := len(h.Names)
	if lo.LastOrEmpty(h.Roles) == vocabulary.RoleReference {
		width = max(width, h.minWidth) // A merged header cell can be beside its column.
	}
	for _, cells := range samples {
		// Under a header, surplus cells are a column only if they are marks such as CR.
		if len(h.Names) == 0 || len(cells) == len(h.Names)+1 && isMark(cells[len(h.Names)]) {
			width = max(width, len(cells))
		}
	}
	h.Roles = append(h.Roles, make([]vocabulary.Role, width-len(h.Names))...)
	h.Names = padCells(h.Names, width)
	h.Samples = samples
	h.refineRoles()
	h.excludeExtraDescriptions()
}
