package domain

import "slices"

// ReceivableBalance is a receivable with its repayments summed.
type ReceivableBalance struct {
	Receivable  Receivable
	RepaidMinor int64
	// BalanceMinor is zero once the receivable is settled or repaid in full.
	BalanceMinor int64
}

// GetReceivableBalance sums the repayments that belong to receivable.
func GetReceivableBalance(receivable Receivable, repayments []Repayment) ReceivableBalance {
	balance := ReceivableBalance{Receivable: receivable}
	for _, repayment := range repayments {
		if repayment.ReceivableID == receivable.ID && repayment.DeletedAt == nil {
			balance.RepaidMinor = SumAmounts(balance.RepaidMinor, repayment.AmountMinor)
		}
	}
	if !receivable.Settled {
		balance.BalanceMinor = max(0, SumAmounts(receivable.AmountMinor, -balance.RepaidMinor))
	}
	return balance
}

// ListOpenReceivables returns the receivables with a balance, sorted by due date, those with none last.
func ListOpenReceivables(receivables []Receivable, repayments []Repayment) []ReceivableBalance {
	var balances []ReceivableBalance
	for _, receivable := range receivables {
		if balance := GetReceivableBalance(receivable, repayments); receivable.DeletedAt == nil && balance.BalanceMinor > 0 {
			balances = append(balances, balance)
		}
	}
	slices.SortStableFunc(balances, func(a, b ReceivableBalance) int {
		return CompareOptionalDates(a.Receivable.DueDate, b.Receivable.DueDate)
	})
	return balances
}
