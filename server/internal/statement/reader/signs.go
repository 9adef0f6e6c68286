package reader

import (
	"cmp"
	"slices"

	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/statement/cell"
	"beres/server/internal/statement/vocabulary"
)

// assignSigns gives each entry its direction, and marks as unreadable those that have none.
// It reports false if the file states no directions at all; with isMapped, such amounts are positive.
func assignSigns(entries []*entry, notes notes, isCreditCard, isMapped bool) bool {
	entries = lo.Filter(entries, func(entry *entry, _ int) bool { return entry.canMoveBalance() })
	assignPrintedSigns(entries)
	hasPositive, hasNegative := countSign(entries, cell.Positive) > 0, countSign(entries, cell.Negative) > 0
	switch {
	case hasPositive != hasNegative:
		// The file marks one direction and leaves the other bare.
		fillSigns(entries, func(*entry) cell.Sign { return lo.Ternary(hasPositive, cell.Negative, cell.Positive) })
	case isCreditCard && !hasPositive:
		fillSigns(entries, getCardSign)
	case lo.SomeBy(entries, func(entry *entry) bool { return entry.hasBalance }):
		assignBalanceSigns(entries, notes.getAmounts(vocabulary.LabelOpeningBalance, vocabulary.LabelCarriedBalance))
		fillSigns(entries, getDescribedSign)
	case isMapped:
		fillSigns(entries, func(*entry) cell.Sign { return cell.Positive })
	case !hasPositive:
		if fillSigns(entries, getTypeSign); countSign(entries, cell.Unsigned) > 0 {
			return false
		}
	}
	isInverted := hasNegative && hasInvertedSigns(entries, isCreditCard)
	for _, entry := range entries {
		if isInverted {
			entry.sign = -entry.sign
		}
		if entry.sign == cell.Unsigned {
			entry.skipReason = cmp.Or(entry.skipReason, domain.SkipReasonUnreadable)
		}
	}
	return true
}

// assignPrintedSigns treats a minus on a marked amount as a reversal, unless the file puts one on
// every amount with that mark.
func assignPrintedSigns(entries []*entry) {
	hasBareAmount := map[cell.Sign]bool{}
	for _, entry := range entries {
		if entry.amount.Sign != cell.Negative {
			hasBareAmount[entry.amount.Mark] = true
		}
	}
	hasSignedDebits := !hasBareAmount[cell.Negative] && lo.SomeBy(entries, func(entry *entry) bool { return entry.amount.Mark == cell.Negative })
	for _, entry := range entries {
		entry.sign = cmp.Or(entry.amount.Mark, entry.amount.Sign)
		switch {
		case hasSignedDebits && entry.record.Header.HasRole(vocabulary.RoleAmount):
			entry.sign = entry.amount.Sign // "Kredit" can then name a card.
		case entry.amount.Mark != cell.Unsigned && entry.amount.Sign == cell.Negative && hasBareAmount[entry.amount.Mark]:
			entry.sign = -entry.amount.Mark
		}
	}
	isInSection := func(section vocabulary.Section) bool {
		return lo.SomeBy(entries, func(entry *entry) bool { return entry.record.Section == section })
	}
	if isInSection(vocabulary.SectionMoneyIn) && (isInSection(vocabulary.SectionMoneyOut) || isInSection(vocabulary.SectionPosted)) {
		signs := map[vocabulary.Section]cell.Sign{vocabulary.SectionMoneyIn: cell.Positive, vocabulary.SectionMoneyOut: cell.Negative}
		fillSigns(entries, func(entry *entry) cell.Sign { return signs[entry.record.Section] })
	}
}

func countSign(entries []*entry, sign cell.Sign) int {
	return lo.CountBy(entries, func(entry *entry) bool { return entry.sign == sign })
}

func fillSigns(entries []*entry, getSign func(*entry) cell.Sign) {
	for _, entry := range entries {
		if entry.sign == cell.Unsigned {
			entry.sign = getSign(entry)
		}
	}
}

// assignBalanceSigns takes the direction from the change in the running balance.
func assignBalanceSigns(entries []*entry, openingBalances []int64) {
	findSigns := func(chronological []*entry) map[*entry]cell.Sign {
		signs, previousBalances := map[*entry]cell.Sign{}, openingBalances
		for _, entry := range chronological {
			for _, sign := range []cell.Sign{cell.Positive, cell.Negative} {
				if entry.sign == cell.Unsigned && entry.hasBalance && slices.Contains(previousBalances, entry.balanceMinor-int64(sign)*entry.amount.Minor) {
					signs[entry] = sign
				}
			}
			previousBalances = lo.Ternary(entry.hasBalance, []int64{entry.balanceMinor}, nil)
		}
		return signs
	}
	forward, backward := findSigns(entries), findSigns(reverseEntries(entries))
	signs := lo.Ternary(len(forward) >= len(backward), forward, backward)
	fillSigns(entries, func(entry *entry) cell.Sign { return signs[entry] })
}
