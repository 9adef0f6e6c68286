package statement

import (
	"cmp"
	"context"

	"github.com/samber/lo"

	"beres/server/internal/category"
	"beres/server/internal/domain"
	"beres/server/internal/records"
)

// completeTransaction derives the merchant key, and the category where the user chose none.
func completeTransaction(ctx context.Context, tx *records.Tx, transaction *domain.Transaction) error {
	transaction.Merchant = lo.EmptyableToPtr(category.GetMerchantKey(transaction.Description))
	if transaction.Category != nil {
		return nil
	}
	rules, err := records.List[domain.CategoryRule](ctx, tx)
	transaction.Category = new(category.NewClassifier(rules, category.Account{}).Classify(transaction.Description, transaction.AmountMinor))
	return err
}

// completeCategoryRule accepts a description, since an offline device has no merchant key yet.
func completeCategoryRule(_ context.Context, _ *records.Tx, rule *domain.CategoryRule) error {
	rule.Merchant = cmp.Or(category.GetMerchantKey(rule.Merchant), rule.Merchant)
	return nil
}
