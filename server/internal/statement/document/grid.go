package document

import (
	"slices"
	"strings"
)

// gridBuilder collects the rows of a file's sheets within the size limits.
type gridBuilder struct {
	sheets    []Sheet
	rowCount  int
	cellCount int
}

func (b *gridBuilder) addSheet(name string) {
	b.sheets = append(b.sheets, Sheet{Name: name})
}

func (b *gridBuilder) addRow(cells []string) error {
	b.cellCount += len(cells)
	if b.cellCount > maxCellCount {
		return newLimitError("cell count", maxCellCount)
	}
	cells = normalizeRow(cells)
	if len(cells) == 0 {
		return nil
	}
	if len(cells) > MaxColumnCount {
		return newLimitError("column count", MaxColumnCount)
	}
	if b.rowCount++; b.rowCount > maxRowCount {
		return newLimitError("row count", maxRowCount)
	}
	sheet := &b.sheets[len(b.sheets)-1]
	sheet.Rows = append(sheet.Rows, cells)
	return nil
}

// normalizeRow cleans cells in place and drops the empty ones at the end.
func normalizeRow(cells []string) []string {
	length := 0
	for index, text := range cells {
		text = normalizeText(text)
		// Banks write '0123 or ="0123" to stop a spreadsheet from converting a value.
		if strings.HasPrefix(text, `="`) {
			text = strings.Trim(text[1:], `"`)
		}
		if cells[index] = strings.TrimPrefix(text, "'"); cells[index] != "" {
			length = index + 1
		}
	}
	return slices.Clip(cells[:length])
}
