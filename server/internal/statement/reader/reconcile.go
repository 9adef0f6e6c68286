package reader

import (
	"math"
	"slices"

	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/statement/vocabulary"
)

// Reconciliation is the result of checking the rows against the file's balances and totals.
type Reconciliation struct {
	Status domain.ReconciliationStatus
	// DifferenceMinor is the size of the first disagreement.
	DifferenceMinor int64
}

// balanceChain is how well the amounts explain the running balances.
type balanceChain struct {
	// polarity is 1 if money in raises the balance, and -1 for a debt such as a card's.
	polarity              int64
	linkCount, breakCount int
	differenceMinor       int64
}

// reconcile tries the rows with and without the pending ones, since banks differ in counting them.
func reconcile(entries []*entry, notes notes) Reconciliation {
	entries = lo.Filter(entries, func(entry *entry, _ int) bool { return entry.canMoveBalance() })
	posted := lo.Reject(entries, func(entry *entry, _ int) bool { return entry.skipReason == domain.SkipReasonPending })
	result := reconcileEntries(posted, notes)
	if result.Status == domain.ReconciliationStatusMismatched && len(posted) < len(entries) {
		if withPending := reconcileEntries(entries, notes); withPending.Status == domain.ReconciliationStatusMatched {
			return withPending
		}
	}
	return result
}

func reconcileEntries(entries []*entry, notes notes) Reconciliation {
	openings, closings := notes.getAmounts(vocabulary.LabelOpeningBalance), notes.getAmounts(vocabulary.LabelClosingBalance)
	var differences []int64
	if chain := findBestChain(entries, openings); chain.linkCount > 0 {
		differences = append(differences, chain.differenceMinor)
		if len(closings) > 0 {
			differences = append(differences, getSmallestDifference(getBalances(entries), closings))
		}
	} else if len(openings) > 0 && len(closings) > 0 {
		differences = append(differences, compareBalanceChange(entries, openings, closings))
	}
	// Balances at both ends already prove that no row is missing.
	if len(openings) == 0 || len(closings) == 0 {
		differences = append(differences, compareTotals(entries, notes)...)
	}
	if len(differences) == 0 {
		return Reconciliation{Status: domain.ReconciliationStatusUnavailable}
	}
	if difference, ok := lo.Coalesce(differences...); ok {
		return Reconciliation{Status: domain.ReconciliationStatusMismatched, DifferenceMinor: difference}
	}
	return Reconciliation{Status: domain.ReconciliationStatusMatched}
}

// findBestChain tries oldest first and newest first, as an asset and as a debt.
func findBestChain(entries []*entry, openings []int64) balanceChain {
	knownBalances := lo.Keyify(slices.Concat(openings, getBalances(entries)))
	var chains []balanceChain
	for _, polarity := range []int64{1, -1} {
		for _, chronological := range [][]*entry{entries, reverseEntries(entries)} {
			chains = append(chains, followChain(chronological, polarity, openings, knownBalances))
		}
	}
	return lo.MinBy(chains, func(a, b balanceChain) bool { return a.breakCount < b.breakCount })
}

// followChain accepts any of knownBalances as the balance before a row, because a file can hold several
// accounts, and can order the rows of a day differently from the days.
func followChain(entries []*entry, polarity int64, openings []int64, knownBalances map[int64]struct{}) balanceChain {
	chain := balanceChain{polarity: polarity}
	previous, hasPrevious := lo.First(openings)
	var changeMinor int64
	for index, entry := range entries {
		if index > 0 && len(openings) == 0 && entry.record.AccountNumber != entries[index-1].record.AccountNumber {
			hasPrevious = false // Nothing states the balance before this account's first row.
		}
		changeMinor += polarity * entry.getSignedMinor()
		if !entry.hasBalance {
			continue
		}
		if before := entry.balanceMinor - changeMinor; hasPrevious {
			chain.linkCount++
			if !lo.HasKey(knownBalances, before) {
				chain.breakCount++
				chain.differenceMinor = lo.CoalesceOrEmpty(chain.differenceMinor, getMagnitude(before-previous))
			}
		}
		previous, hasPrevious, changeMinor = entry.balanceMinor, true, 0
	}
	return chain
}

// compareBalanceChange ignores the signs of balances: a card prints a debt bare and a credit with CR.
func compareBalanceChange(entries []*entry, openings, closings []int64) int64 {
	changeMinor := lo.SumBy(entries, (*entry).getSignedMinor)
	computed := lo.FlatMap(appendSum(openings), func(opening int64, _ int) []int64 { return []int64{opening + changeMinor, opening - changeMinor} })
	return getSmallestDifference(computed, appendSum(closings))
}

func compareTotals(entries []*entry, notes notes) []int64 {
	var differences []int64
	for index, label := range []vocabulary.Label{vocabulary.LabelTotalIn, vocabulary.LabelTotalOut} {
		factor := lo.Ternary[int64](index == 0, 1, -1)
		total := lo.SumBy(entries, func(entry *entry) int64 { return max(factor*entry.getSignedMinor(), 0) })
		if stated := notes.getAmounts(label); len(stated) > 0 {
			differences = append(differences, getSmallestDifference([]int64{total}, appendSum(stated)))
		}
	}
	return differences
}

// appendSum adds the candidate for a file that states one figure per page, month or account.
func appendSum(amounts []int64) []int64 {
	return append(slices.Clip(amounts), lo.Sum(amounts))
}

// getSmallestDifference returns how close in magnitude one of computed comes to one of stated.
func getSmallestDifference(computed, stated []int64) int64 {
	smallest := int64(math.MaxInt64)
	for _, first := range computed {
		for _, second := range stated {
			smallest = min(smallest, getMagnitude(getMagnitude(first)-getMagnitude(second)))
		}
	}
	return smallest
}

func getMagnitude(amount int64) int64 {
	return max(amount, -amount)
}

func getBalances(entries []*entry) []int64 {
	return lo.FilterMap(entries, func(entry *entry, _ int) (int64, bool) { return entry.balanceMinor, entry.hasBalance })
}

func reverseEntries(entries []*entry) []*entry {
	reversed := slices.Clone(entries)
	slices.Reverse(reversed)
	return reversed
}
