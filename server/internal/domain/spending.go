package domain

import (
	"cmp"
	"slices"

	"github.com/samber/lo"
)

// CategorySpending is the positive amount spent in one category.
type CategorySpending struct {
	Category   Category
	SpentMinor int64
}

// Spending is a total with its categories, largest first.
type Spending struct {
	TotalMinor int64
	Categories []CategorySpending
}

// SummarizeSpending sums transactions by category, without transfers and income. Money received in
// a spending category is a refund and reduces that category, to zero at most. CategoryOther has no
// refunds, since money received there may be unrecognized income.
func SummarizeSpending(transactions []Transaction) Spending {
	spentByCategory := map[Category]int64{}
	for _, transaction := range transactions {
		category := lo.FromPtrOr(transaction.Category, CategoryOther)
		isIncome := category == CategoryIncome || (category == CategoryOther && transaction.AmountMinor > 0)
		if transaction.DeletedAt == nil && category != CategoryTransfer && !isIncome {
			spentByCategory[category] = SumAmounts(spentByCategory[category], -transaction.AmountMinor)
		}
	}
	var spending Spending
	for category, spentMinor := range spentByCategory {
		if spentMinor > 0 {
			spending.TotalMinor = SumAmounts(spending.TotalMinor, spentMinor)
			spending.Categories = append(spending.Categories, CategorySpending{Category: category, SpentMinor: spentMinor})
		}
	}
	slices.SortFunc(spending.Categories, func(a, b CategorySpending) int {
		return cmp.Or(cmp.Compare(b.SpentMinor, a.SpentMinor), cmp.Compare(a.Category, b.Category))
	})
	return spending
}
