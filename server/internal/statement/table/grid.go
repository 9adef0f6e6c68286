package table

import (
	"slices"
	"strings"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/statement/cell"
	"beres/server/internal/statement/document"
	"beres/server/internal/statement/vocabulary"
)

const (
	maxContinuationRowCount = 10
	maxDescriptionPartCount = 8
)

// gridReader reads the tables of a CSV file or a workbook.
type gridReader struct {
	builder
	serialEpoch civil.Date
	// hasContinuations is true once a description has continued on a row between two records.
	hasContinuations bool
}

func extractFromSheets(source document.Document, mapping *domain.ColumnMapping) Content {
	reader := gridReader{serialEpoch: source.GetSerialEpoch()}
	blocks := findBlocks(source.Sheets)
	reader.content.Records = make([]Record, 0, lo.SumBy(blocks, func(block gridBlock) int { return len(block.rows) }))
	main := FindMainHeader(lo.FilterMap(blocks, func(block gridBlock, _ int) (*Header, bool) { return block.header, block.header != nil }))
	for _, block := range blocks {
		isLikeMain := block.header != nil && slices.Equal(lo.Compact(block.header.Names), lo.Compact(main.Names))
		if block.header == nil || !isLikeMain && !block.header.IsComplete() {
			for _, cells := range block.rows {
				reader.addOutsideLine(newGridLine(cells))
			}
			continue
		}
		reader.startTable(block.header)
		if mapping != nil && isLikeMain {
			block.header.applyMapping(*mapping)
		}
		reader.readRows(block.rows)
	}
	return reader.content
}

func (r *gridReader) readRows(rows [][]string) {
	for len(rows) > 0 {
		cells, isAligned := r.alignCells(rows[0])
		record := r.addRecord(r.convertSerialDate(cells))
		if record == nil {
			r.addNote(newGridLine(rows[0]))
			rows = rows[1:]
			continue
		}
		record.IsUnreliable = !isAligned
		rows = rows[1:]
		count := r.countContinuationRows(rows)
		for _, continuation := range rows[:count] {
			r.extendDescription(continuation)
		}
		rows = rows[count:]
	}
}

// countContinuationRows returns how many of rows continue the record above them. Text under the last
// record is a footer, unless earlier descriptions continued in the same way.
func (r *gridReader) countContinuationRows(rows [][]string) int {
	count := 0
	for count < min(len(rows), maxContinuationRowCount) && r.isContinuation(rows[count]) {
		count++
	}
	hasText := lo.SomeBy(rows[:count], func(cells []string) bool { return r.header.getText(cells, vocabulary.RoleDescription) != "" })
	if hasText && count < len(rows) && r.hasDateOrAmount(rows[count]) {
		r.hasContinuations = true
	}
	if hasText && !r.hasContinuations {
		return 0
	}
	return count
}

func (r *gridReader) hasDateOrAmount(cells []string) bool {
	return r.header.hasCell(cells, vocabulary.Role.IsAmount, cell.IsAmount) || r.header.hasCell(cells, vocabulary.Role.IsTemporal, cell.IsDate)
}

func (r *gridReader) isContinuation(cells []string) bool {
	if r.header.hasCell(cells, vocabulary.Role.IsMoney, cell.HasDigit) {
		return false
	}
	dateText := r.header.getText(r.convertSerialDate(cells), vocabulary.RoleDate)
	return cell.IsDateFragment(dateText) && !isPlainDate(dateText) && !isHeading(newGridLine(cells))
}

// alignCells rejoins a description that unquoted delimiters split. It reports false for a row whose
// surplus cells have another cause, such as an unquoted "25,000".
func (r *gridReader) alignCells(cells []string) ([]string, bool) {
	surplus := len(cells) - len(r.header.Roles)
	if surplus <= 0 && !r.header.hasCell(cells, vocabulary.Role.IsMoney, isProse) {
		return cells, true
	}
	start := slices.Index(r.header.Roles, vocabulary.RoleDescription)
	for end := start + 2; start >= 0 && end <= min(len(cells), start+maxDescriptionPartCount); end++ {
		if part := cells[end-1]; part == "" || cell.IsAmount(part) {
			break
		}
		joined := slices.Concat(cells[:start], []string{strings.Join(cells[start:end], ",")}, cells[end:])
		if len(joined) <= len(r.header.Roles) && len(joined) >= r.header.minWidth && !r.header.hasCell(joined, vocabulary.Role.IsMoney, isProse) {
			return joined, true
		}
	}
	return cells, surplus <= 0 || lo.EveryBy(lo.Compact(cells[len(r.header.Roles):]), isProse) && r.header.Roles[len(r.header.Roles)-1].IsMoney()
}

func (r *gridReader) convertSerialDate(cells []string) []string {
	index := slices.Index(r.header.Roles, vocabulary.RoleDate)
	if date, ok := cell.ParseSerialDate(getCell(cells, index), r.serialEpoch); ok {
		cells = slices.Clone(cells)
		cells[index] = date.String()
	}
	return cells
}

func newGridLine(cells []string) Line {
	return Line{Spans: lo.FilterMap(cells, func(text string, index int) (Span, bool) {
		return Span{Text: text, Left: float64(index), Right: float64(index + 1)}, text != ""
	})}
}
