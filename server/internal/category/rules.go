package category

import (
	"cmp"
	"slices"

	"github.com/samber/lo"

	"beres/server/internal/domain"
)

// Classifier applies a user's category rules before the lexicon.
type Classifier struct {
	rulesByMerchant map[string]domain.Category
	account         Account
}

// NewClassifier returns a Classifier in which a merchant's newest rule wins.
func NewClassifier(rules []domain.CategoryRule, account Account) Classifier {
	rules = slices.SortedFunc(slices.Values(rules), func(a, b domain.CategoryRule) int { return a.CreatedAt.Compare(b.CreatedAt) })
	return Classifier{
		rulesByMerchant: lo.SliceToMap(rules, func(rule domain.CategoryRule) (string, domain.Category) { return rule.Merchant, rule.Category }),
		account:         account,
	}
}

// Classify returns the category of a transaction. amountMinor is negative for spending.
func (c Classifier) Classify(description string, amountMinor int64) domain.Category {
	detected := Classify(description, amountMinor, c.account)
	if len(c.rulesByMerchant) == 0 {
		return detected
	}
	// A rule has no direction, so it must not turn a person's payments to the user into refunds,
	// or the user's payments to an employer into income.
	ruleCategory := c.rulesByMerchant[GetMerchantKey(description)]
	switch {
	case ruleCategory == domain.CategoryIncome:
		return lo.Ternary(amountMinor > 0, ruleCategory, detected)
	case detected == domain.CategoryIncome && ruleCategory != domain.CategoryTransfer:
		return detected
	default:
		return cmp.Or(ruleCategory, detected)
	}
}
