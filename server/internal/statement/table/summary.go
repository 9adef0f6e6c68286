package table

import (
	"strings"

	"github.com/samber/lo"

	"beres/server/internal/phrase"
	"beres/server/internal/statement/cell"
	"beres/server/internal/statement/vocabulary"
)

// getSummaryLabel returns the label of a row that states a balance or a total, or "".
// A dated row needs the exact label, since "TOTAL BUAH SEGAR" is a shop. isCertain is false if the
// text could be such a name.
func getSummaryLabel(record *Record) (label vocabulary.Label, isCertain bool) {
	text := record.GetText(vocabulary.RoleDescription)
	if !record.HasDate {
		text = strings.Join(record.Cells, " ")
	}
	words := lo.Reject(phrase.Tokenize(text), func(token string, _ int) bool { return cell.HasDigit(token) })
	label, _ = vocabulary.Labels.MatchPrefix(words)
	if label == "" {
		return "", false
	}
	words = lo.Reject(words, func(word string, _ int) bool {
		return cell.ParseMonth(word) != 0 || vocabulary.Values.GetLabel(word) == vocabulary.ValueRupiah
	})
	isExact := vocabulary.Labels.CountMatchedTokens(words) == len(words)
	hasAmount := record.Header.hasCell(record.Cells, vocabulary.Role.IsAmount, isNonZeroAmount)
	var isSummary bool
	switch label {
	case vocabulary.LabelOpeningBalance, vocabulary.LabelClosingBalance:
		isSummary = isExact || !record.HasDate || !hasAmount
	case vocabulary.LabelCarriedBalance, vocabulary.LabelTotal:
		isSummary = !record.HasDate || !hasAmount
	case vocabulary.LabelTotalIn, vocabulary.LabelTotalOut, vocabulary.LabelCreditCard:
		isTotal := words[0] == "total"
		isSummary = isExact && isTotal || (isExact || isTotal) && !cell.HasDigit(record.GetText(vocabulary.RoleDate))
	}
	_, labelLength := vocabulary.Labels.MatchPrefix(words)
	isGeneric := labelLength == 1 && vocabulary.Columns.GetLabel(words[0]) != ""
	hasOwnWords := vocabulary.Columns.CountMatchedTokens(words[labelLength:]) < len(words)-labelLength
	return lo.Ternary(isSummary, label, ""), isExact || !isGeneric || !hasAmount || !hasOwnWords
}

func isNonZeroAmount(text string) bool {
	amount, _ := cell.ParseAmount(text)
	return amount.Minor != 0
}
