package document

import (
	"encoding/csv"
	"errors"
	"io"
	"iter"
	"net/http"
	"slices"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"beres/server/internal/domain"
	"beres/server/internal/statement/cell"
)

const (
	delimiters           = ",;\t|"
	delimiterSampleBytes = 32 << 10
	maxLineBytes         = 64 << 10
)

var lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\x00", "")

func decodeCSV(content []byte) (Document, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(unicode.UTF8.NewDecoder()), content)
	text := lineEndReplacer.Replace(string(decoded))
	sample := text[:min(len(text), delimiterSampleBytes)]
	if err != nil || !strings.HasPrefix(http.DetectContentType([]byte(sample)), "text/plain") {
		return Document{}, newFormatError("the file is not plain text")
	}
	document, err := parseCSV(text)
	if err != nil || slices.ContainsFunc(document.Sheets[0].Rows, func(cells []string) bool { return len(cells) > 1 }) {
		return document, err
	}
	// A spreadsheet that expected another delimiter saves each line as one quoted field.
	return parseCSV(strings.Join(slices.Concat(document.Sheets[0].Rows...), "\n"))
}

func parseCSV(text string) (Document, error) {
	delimiter := detectDelimiter(text[:min(len(text), delimiterSampleBytes)])
	if err := checkCSVSize(text, delimiter); err != nil {
		return Document{}, err
	}
	var grid gridBuilder
	grid.addSheet("")
	for cells := range splitRecords(text, delimiter) {
		if err := grid.addRow(cells); err != nil {
			return Document{}, err
		}
	}
	return Document{Format: domain.StatementFormatCsv, Sheets: grid.sheets}, nil
}

// checkCSVSize runs before parsing because encoding/csv allocates a whole record at once.
func checkCSVSize(text string, delimiter rune) error {
	if strings.Count(text, string(delimiter)) > maxCellCount {
		return newLimitError("cell count", maxCellCount)
	}
	for line := range strings.Lines(text) {
		if len(line) > maxLineBytes {
			return newLimitError("line length in bytes", maxLineBytes)
		}
	}
	return nil
}

// detectDelimiter returns the delimiter that gives the most table-like rows. Counting characters
// would mistake decimal commas for delimiters.
func detectDelimiter(sample string) rune {
	best, bestScore := ',', 0
	for _, delimiter := range delimiters {
		score := 0
		for cells := range splitRecords(sample, delimiter) {
			cells = normalizeRow(cells)
			score += max(min(len(cells)-1, 2), 0)
			if len(cells) > 2 && slices.ContainsFunc(cells, cell.IsDate) {
				score += 3
			}
		}
		if score > bestScore {
			best, bestScore = delimiter, score
		}
	}
	return best
}

// splitRecords parses strictly and repairs a record with a stray quote line by line. With LazyQuotes
// on the whole text, that quote would join the following rows into one field.
func splitRecords(text string, delimiter rune) iter.Seq[[]string] {
	return func(yield func([]string) bool) {
		reader := newCSVReader(text, delimiter)
		for {
			start := reader.InputOffset()
			cells, err := reader.Read()
			if errors.Is(err, io.EOF) || err == nil && !yield(cells) {
				return
			}
			if err == nil {
				continue
			}
			for line := range strings.Lines(text[start:reader.InputOffset()]) {
				if !yield(splitMisquotedLine(line, delimiter)) {
					return
				}
			}
		}
	}
}

func splitMisquotedLine(line string, delimiter rune) []string {
	reader := newCSVReader(line+"\n", delimiter)
	reader.LazyQuotes = true
	cells, err := reader.Read()
	if err != nil || strings.HasSuffix(cells[len(cells)-1], "\n") {
		return strings.Split(line, string(delimiter)) // The quote is never closed, so it is text.
	}
	return cells
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}
