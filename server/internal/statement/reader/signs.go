package reader

import (
	"cmp"
	"slices"

	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/phrase"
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
	for _, entry := range entries {
		entry.sign = cmp.Or(entry.amount.Mark, entry.amount.Sign)
		if entry.amount.Mark != cell.Unsigned && entry.amount.Sign == cell.Negative && hasBareAmount[entry.amount.Mark] {
			entry.sign = -entry.amount.Mark
		}
	}
	isInSection := func(section vocabulary.Section) bool {
		return lo.SomeBy(entries, func(entry *entry) bool { return entry.record.Section == section })
	}
	if isInSection(vocabulary.SectionMoneyIn) && isInSection(vocabulary.SectionMoneyOut) {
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

func getFlowSign(flow vocabulary.Flow) cell.Sign {
	switch flow {
	case vocabulary.FlowMoneyIn:
		return cell.Positive
	case vocabulary.FlowMoneyOut, vocabulary.FlowPayment:
		return cell.Negative
	default:
		return cell.Unsigned
	}
}

// getTypeSign reads a wallet's type column, in which a top-up is money in.
func getTypeSign(entry *entry) cell.Sign {
	flow := vocabulary.Flows.FindLabel(entry.record.GetText(vocabulary.RoleType))
	return lo.Ternary(flow == vocabulary.FlowTopUp, cell.Positive, getFlowSign(flow))
}

func getDescribedSign(entry *entry) cell.Sign {
	return cmp.Or(getTypeSign(entry), getFlowSign(vocabulary.Flows.FindLabel(entry.description)))
}

func getCardSign(entry *entry) cell.Sign {
	flow := vocabulary.Flows.FindLabel(entry.description)
	isCredit := flow == vocabulary.FlowMoneyIn || flow == vocabulary.FlowPayment && !hasPayee(entry.description)
	return lo.Ternary(isCredit, cell.Positive, cell.Negative)
}

// hasPayee separates "Pembayaran PLN" from the card's own "Pembayaran via ATM".
func hasPayee(description string) bool {
	words := lo.Reject(phrase.Tokenize(description), func(token string, _ int) bool { return cell.HasDigit(token) })
	return vocabulary.Flows.CountMatchedTokens(words)+vocabulary.Values.CountMatchedTokens(words)+vocabulary.Issuers.CountMatchedTokens(words) < len(words)
}

// hasInvertedSigns recognizes a card export, whose purchases are positive, and a cash book, whose
// debit column is money in.
func hasInvertedSigns(entries []*entry, isCreditCard bool) bool {
	chain := findBestChain(entries, nil)
	hasChain := chain.linkCount > 0 && chain.breakCount == 0
	if lo.SomeBy(entries, func(entry *entry) bool { return entry.amount.Mark != cell.Unsigned }) {
		return !isCreditCard && hasChain && chain.polarity < 0 &&
			lo.SumBy(entries, func(entry *entry) int { return int(entry.sign * getDescribedSign(entry)) }) < 0
	}
	if hasChain && !isCreditCard {
		return chain.polarity < 0
	}
	excess := countSign(entries, cell.Positive) - countSign(entries, cell.Negative)
	return excess > 0 && isCreditCard ||
		excess >= 0 && lo.EveryBy(entries, func(entry *entry) bool {
			return entry.sign != getCardSign(entry) && entry.amount.Sign != cell.Positive && !isTopUp(entry)
		})
}

func isTopUp(entry *entry) bool {
	return vocabulary.Flows.FindLabel(entry.description) == vocabulary.FlowTopUp
}
