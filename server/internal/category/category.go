// Package category derives a transaction's category and merchant key from its description.
package category

import (
	"cmp"
	"slices"
	"strings"

	"beres/server/internal/domain"
	"beres/server/internal/phrase"
)

// Account is what a statement says about the account that its rows belong to.
// The zero value suits spending typed by hand.
type Account struct {
	IsCreditCard bool
	// OwnIdentifiers are the holder's name and the numbers of the holder's other accounts.
	OwnIdentifiers []string
}

// Classify returns the category of a transaction. amountMinor is negative for spending.
func Classify(description string, amountMinor int64, account Account) domain.Category {
	tokens := phrase.Tokenize(description)
	term := findFirstCategory(terms, tokens)
	isMoneyIn := amountMinor > 0
	isRefund := isMoneyIn && roles.HasLabel(tokens, roleRefund)
	switch {
	case term == domain.CategoryFees && !isMoneyIn:
		return domain.CategoryFees
	case term == domain.CategoryTransfer,
		term == "" && account.isCounterparty(tokens),
		!isRefund && isWalletTopUp(description, tokens),
		isMoneyIn && !isRefund && account.IsCreditCard && roles.HasLabel(tokens, rolePayment):
		return domain.CategoryTransfer
	case isMoneyIn && !isRefund && !account.IsCreditCard:
		return domain.CategoryIncome
	}
	return cmp.Or(findFirstCategory(merchants, tokens), term, findFirstCategory(hints, tokens), domain.CategoryOther)
}

// FindByName returns the category that the subject of a question, such as "food" or "makan", means.
// A merchant's name is not a category.
func FindByName(name string) (domain.Category, bool) {
	category := cmp.Or(names.GetLabel(name), terms.GetLabel(name), hints.GetLabel(name))
	return category, category != ""
}

func findFirstCategory(index *phrase.Index[domain.Category], tokens []string) domain.Category {
	return findFirstMatch(index, tokens).Label
}

// findFirstMatch returns the zero Match if tokens hold no phrase of index.
func findFirstMatch(index *phrase.Index[domain.Category], tokens []string) phrase.Match[domain.Category] {
	for _, match := range index.FindMatches(tokens) {
		// A longer channel or wallet name takes precedence: "internet banking" is not an internet bill.
		if _, tokenCount := roles.MatchPrefix(tokens[match.Start:]); tokenCount <= match.End-match.Start {
			return match
		}
	}
	return phrase.Match[domain.Category]{}
}

// isCounterparty reports whether tokens name the holder, other than as the recipient of a salary.
func (a Account) isCounterparty(tokens []string) bool {
	if len(a.OwnIdentifiers) == 0 || names.HasLabel(tokens, domain.CategoryIncome) {
		return false
	}
	text := " " + strings.Join(tokens, " ") + " "
	return slices.ContainsFunc(a.OwnIdentifiers, func(identifier string) bool {
		return strings.Contains(text, " "+strings.Join(phrase.Tokenize(identifier), " ")+" ")
	})
}

// isWalletTopUp separates "top up GoPay" from "top up pulsa" and from a purchase paid with GoPay.
func isWalletTopUp(description string, tokens []string) bool {
	hasWallet := roles.HasLabel(tokens, roleWallet)
	if roles.HasLabel(tokens, roleTopUp) {
		return hasWallet || cmp.Or(findFirstCategory(merchants, tokens), findFirstCategory(terms, tokens)) == ""
	}
	return hasWallet && !roles.HasLabel(tokens, rolePurchase) && roles.GetLabel(GetMerchantKey(description)) == roleWallet
}
