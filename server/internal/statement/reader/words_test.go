package reader_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"beres/server/internal/domain"
	"beres/server/internal/statement/document"
	"beres/server/internal/statement/reader"
)

// Mutating a PDF's bytes rarely reaches the layout code, so this test arranges the words directly.
func TestAnyArrangementOfWordsGivesRowsOrAnAPIError(t *testing.T) {
	headerNames := []string{"Tanggal", "Keterangan", "Debit", "Kredit", "Saldo"}
	texts := rapid.SampledFrom(append([]string{
		"14/01/2027", "15 Jan", "Januari 2027", "10:15", "25.000", "-1,000.00", "CR", "Rp", "-", "Kopi", "Total", "Saldo Awal",
	}, headerNames...))
	newWord := func(text string, column, line int) document.Word {
		return document.Word{Text: text, Left: float64(21 * column), Right: float64(21*column + 40), Y: float64(6 * line), Height: 10}
	}
	words := rapid.Custom(func(t *rapid.T) document.Word {
		return newWord(texts.Draw(t, "text"), rapid.IntRange(0, 13).Draw(t, "column"), rapid.IntRange(-3, 20).Draw(t, "line"))
	})
	rapid.Check(t, func(t *rapid.T) {
		pages := rapid.SliceOfN(rapid.SliceOfN(words, rapid.IntRange(0, 40).Draw(t, "wordCount"), 60), 1, 3).Draw(t, "pages")
		for index, name := range headerNames[:rapid.IntRange(0, len(headerNames)).Draw(t, "columnCount")] {
			pages[0] = append(pages[0], newWord(name, 3*index, -4))
		}
		if _, err := reader.Read(document.Document{Format: domain.StatementFormatPdf, Pages: pages}, domain.StatementOptions{}); err != nil {
			require.ErrorAs(t, err, new(*domain.APIError))
		}
	})
}
