package reader

import (
	"regexp"
	"strings"

	"github.com/samber/lo"

	"beres/server/internal/statement/table"
	"beres/server/internal/statement/vocabulary"
)

const maxTitleWordCount = 6

var (
	accountNumberPattern = regexp.MustCompile(`[\dXx*][\dXx* -]{3,24}\d{3}`)
	personNamePattern    = regexp.MustCompile(`^[\p{L}.']+( [\p{L}.']+){1,5}$`)
)

// Account is what a statement says about its bank account. A field is empty where it says nothing.
type Account struct {
	Issuer string
	// Number can have masked digits.
	Number       string
	Holder       string
	IsCreditCard bool
}

func (n notes) getAccount(preamble notes) Account {
	account := Account{Holder: n.findHolder()}
	for _, occurrence := range n.fields[vocabulary.LabelAccountNumber] {
		if value, ok := lo.Find(occurrence.getValues(), accountNumberPattern.MatchString); ok {
			account.Number = strings.NewReplacer(" ", "", "-", "").Replace(accountNumberPattern.FindString(value))
			break
		}
	}
	if line, ok := lo.Find(n.lines, func(line table.Line) bool { return vocabulary.Issuers.FindLabel(line.GetText()) != "" }); ok {
		account.Issuer = vocabulary.Issuers.FindLabel(line.GetText())
	}
	// A title or a field such as the minimum payment counts; an advertisement does not.
	hasCardTitle := lo.SomeBy(preamble.fields[vocabulary.LabelCreditCard], func(occurrence field) bool {
		return len(strings.Fields(occurrence.own)) <= maxTitleWordCount
	})
	account.IsCreditCard = hasCardTitle || len(n.getAmounts(vocabulary.LabelCreditCard)) > 0
	return account
}

func (n notes) findHolder() string {
	for _, occurrence := range n.fields[vocabulary.LabelHolder] {
		label, value, _ := strings.Cut(occurrence.own, ":")
		label, _, _ = strings.Cut(label, "/")
		if value = strings.TrimSpace(value); value == "" {
			value = lo.FirstOrEmpty(occurrence.right)
		}
		if vocabulary.Labels.GetLabel(label) == vocabulary.LabelHolder && personNamePattern.MatchString(value) {
			return value
		}
	}
	return ""
}
