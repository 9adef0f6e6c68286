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
	words := getLabelWords(text)
	label, labelLength := vocabulary.Labels.MatchPrefix(words)
	if label == "" {
		return "", false
	}
	isExact := vocabulary.Labels.CountMatchedTokens(words) == len(words)
	hasAmount := record.Header.hasCell(record.Cells, vocabulary.Role.IsAmount, isNonZeroAmount)
	var isSummary bool
	switch label {
	case vocabulary.LabelOpeningBalance, vocabulary.LabelClosingBalance:
		isSummary = isExact || !record.HasDate || !hasAmount
	case vocabulary.LabelCarriedBalance, vocabulary.LabelTotal:
		isSummary = isExact && (len(words) > 1 || words[0] == "subtotal") || !record.HasDate || !hasAmount
	case vocabulary.LabelTotalIn, vocabulary.LabelTotalOut, vocabulary.LabelCreditCard:
		isTotal := words[0] == "total"
		isSummary = isExact && isTotal || (isExact || isTotal) && !cell.HasDigit(record.GetText(vocabulary.RoleDate))
	}
	isGeneric := labelLength == 1 && vocabulary.Columns.GetLabel(words[0]) != ""
	hasOwnWords := vocabulary.Columns.CountMatchedTokens(words[labelLength:]) < len(words)-labelLength
	isCertain = isExact || !isGeneric || !hasAmount || !hasOwnWords
	return lo.Ternary(isSummary && (isCertain || !hasTransactionDetail(record)), label, ""), isCertain
}

// getLabelWords returns the words of text, without the numbers, dates and units that can follow a label.
// It returns nil if text does not start with a label.
func getLabelWords(text string) []string {
	words := lo.Reject(phrase.Tokenize(text), func(token string, _ int) bool { return cell.HasDigit(token) })
	label, labelLength := vocabulary.Labels.MatchPrefix(words)
	if label == "" {
		return nil
	}
	return lo.Reject(words, func(word string, index int) bool {
		value := vocabulary.Values.GetLabel(word)
		return index >= labelLength && (cell.ParseMonth(word) != 0 || value == vocabulary.ValueRupiah || value == vocabulary.ValueQualifier)
	})
}

// hasTransactionDetail reports whether record has a time, a payment method or a status, as no total does.
func hasTransactionDetail(record *Record) bool {
	dateText := record.GetText(vocabulary.RoleDate)
	return dateText != "" && cell.IsTimeOrEmpty(dateText) ||
		record.GetText(vocabulary.RoleDescription) != "" &&
			record.Header.getText(record.Cells, vocabulary.RoleTime, vocabulary.RoleMethod, vocabulary.RoleStatus) != ""
}

func isNonZeroAmount(text string) bool {
	amount, _ := cell.ParseAmount(text)
	return amount.Minor != 0
}
