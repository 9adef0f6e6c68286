package table

import (
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"

	"beres/server/internal/phrase"
	"beres/server/internal/statement/cell"
	"beres/server/internal/statement/vocabulary"
)

// accountNumberPattern needs more digits than a date has.
var accountNumberPattern = regexp.MustCompile(`\d(-?\d){8,}`)

// accountState is the account that the latest notes describe. A file can hold several.
type accountState struct {
	number    string
	isForeign bool
	// hasStatedCurrency is true from a note with the currency to the next record.
	hasStatedCurrency bool
}

// readNote takes the number and the currency from labelled fields, or from a title that has them
// side by side, such as "Tabungan (USD) 5458000111".
func (a *accountState) readNote(text string) {
	tokens, number := phrase.Tokenize(text), accountNumberPattern.FindString(text)
	var currency vocabulary.Value
	if number != "" && !slices.ContainsFunc(strings.Fields(text), cell.IsFormattedAmount) {
		before, after, _ := strings.Cut(text, number)
		currency = vocabulary.FindCurrency(joinText(lo.LastOrEmpty(phrase.Tokenize(before)), lo.FirstOrEmpty(phrase.Tokenize(after))))
	}
	if number != "" && number != a.number && (currency != "" || vocabulary.Labels.HasLabel(tokens, vocabulary.LabelAccountNumber)) {
		a.number, a.isForeign = number, a.isForeign && a.hasStatedCurrency
	}
	for _, match := range vocabulary.Labels.FindMatches(tokens) {
		unit, _ := vocabulary.Values.MatchPrefix(tokens[match.End:])
		if match.Label == vocabulary.LabelCurrency && (unit == vocabulary.ValueRupiah || unit == vocabulary.ValueForeignCurrency) {
			currency = unit
		}
	}
	if currency != "" {
		a.isForeign, a.hasStatedCurrency = currency == vocabulary.ValueForeignCurrency, true
	}
}
