package statement

import (
	"cmp"
	"context"
	"slices"

	"github.com/samber/lo"

	"beres/server/internal/category"
	"beres/server/internal/domain"
	"beres/server/internal/records"
)

// categorizer applies a user's category rules before the lexicon.
type categorizer struct {
	rulesByMerchant map[string]domain.Category
	account         category.Account
}

func loadCategorizer(ctx context.Context, tx *records.Tx, account category.Account) (categorizer, error) {
	rules, err := records.List[domain.CategoryRule](ctx, tx)
	// Two devices can each create a rule for one merchant; the newest wins.
	slices.SortFunc(rules, func(a, b domain.CategoryRule) int { return a.CreatedAt.Compare(b.CreatedAt) })
	return categorizer{
		rulesByMerchant: lo.SliceToMap(rules, func(rule domain.CategoryRule) (string, domain.Category) { return rule.Merchant, rule.Category }),
		account:         account,
	}, err
}

func (c categorizer) getCategory(description string, amountMinor int64) domain.Category {
	detected := category.Classify(description, amountMinor, c.account)
	if len(c.rulesByMerchant) == 0 {
		return detected
	}
	// A rule has no direction, so it must not turn a person's payments to the user into refunds,
	// or the user's payments to an employer into income.
	ruled := c.rulesByMerchant[category.GetMerchantKey(description)]
	switch {
	case ruled == domain.CategoryIncome:
		return lo.Ternary(amountMinor > 0, ruled, detected)
	case detected == domain.CategoryIncome && ruled != domain.CategoryTransfer:
		return detected
	default:
		return cmp.Or(ruled, detected)
	}
}

// completeTransaction derives the merchant key, and the category where the user chose none.
func completeTransaction(ctx context.Context, tx *records.Tx, transaction *domain.Transaction) error {
	transaction.Merchant = lo.EmptyableToPtr(category.GetMerchantKey(transaction.Description))
	if transaction.Category != nil {
		return nil
	}
	categories, err := loadCategorizer(ctx, tx, category.Account{})
	transaction.Category = new(categories.getCategory(transaction.Description, transaction.AmountMinor))
	return err
}

// completeCategoryRule accepts a description, since an offline device has no merchant key yet.
func completeCategoryRule(_ context.Context, _ *records.Tx, rule *domain.CategoryRule) error {
	rule.Merchant = cmp.Or(category.GetMerchantKey(rule.Merchant), rule.Merchant)
	return nil
}
