package table

import (
	"slices"

	"github.com/samber/lo"

	"beres/server/internal/statement/cell"
	"beres/server/internal/statement/vocabulary"
)

// minStackedRowCount rules out amounts that differ by each other by chance.
const minStackedRowCount = 3

// stackedRow is a dated amount with an undated number on the next line of the same column.
type stackedRow struct {
	balanceIndex              int
	amountMinor, balanceMinor int64
}

// ignoreStackedBalances stops a running balance printed under each amount from being read as a row.
func (b *pageBlock) ignoreStackedBalances() {
	getAmount := func(index int) cell.Amount {
		amount, _ := cell.ParseAmount(b.header.getText(b.lines[index].cells, vocabulary.RoleAmount))
		return amount
	}
	var rows []stackedRow
	for index := 1; index < len(b.lines); index++ {
		if b.hasDate(index-1) && !b.hasDate(index) && b.hasAmount(index) && getAmount(index-1).Minor != 0 {
			rows = append(rows, stackedRow{index, getAmount(index - 1).Minor, getAmount(index).GetSignedMinor()})
		}
	}
	// A short last page follows the pages before it.
	b.header.hasStackedBalances = b.header.hasStackedBalances || len(rows) >= minStackedRowCount && isBalanceChain(rows)
	if b.header.hasStackedBalances {
		for _, row := range rows {
			b.lines[row.balanceIndex].hasAmount = false
		}
	}
}

// isBalanceChain reports whether the amounts explain most balance changes, oldest or newest first.
func isBalanceChain(rows []stackedRow) bool {
	linkCount := lo.CountBy(lo.Range(len(rows)-1), func(index int) bool {
		upper, lower := rows[index], rows[index+1]
		change := upper.balanceMinor - lower.balanceMinor
		return slices.Contains([]int64{upper.amountMinor, lower.amountMinor}, max(change, -change))
	})
	return float64(linkCount) > majorityShare*float64(len(rows)-1)
}
