package reader

import (
	"cmp"

	"github.com/samber/lo"

	"beres/server/internal/category"
	"beres/server/internal/domain"
	"beres/server/internal/phrase"
	"beres/server/internal/statement/cell"
	"beres/server/internal/statement/vocabulary"
)

func getFlowSign(flow vocabulary.Flow) cell.Sign {
	switch flow {
	case vocabulary.FlowMoneyIn, vocabulary.FlowInterest:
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
	// Elsewhere in a merchant's name, a word such as "deposit" says nothing.
	firstFlow, _ := vocabulary.Flows.MatchPrefix(phrase.Tokenize(entry.description))
	isCredit := firstFlow == vocabulary.FlowMoneyIn ||
		vocabulary.Flows.FindLabel(entry.description) == vocabulary.FlowPayment && !hasPayee(entry.description)
	return lo.Ternary(isCredit, cell.Positive, cell.Negative)
}

// hasPayee separates "Pembayaran PLN" from the card's own "Pembayaran via ATM".
func hasPayee(description string) bool {
	words := lo.Reject(phrase.Tokenize(description), func(token string, _ int) bool { return cell.HasDigit(token) })
	knownCount := vocabulary.Flows.CountMatchedTokens(words) + vocabulary.Values.CountMatchedTokens(words) +
		vocabulary.Issuers.CountMatchedTokens(words)
	return knownCount < len(words)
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
	if isCreditCard {
		return lo.SumBy(entries, func(entry *entry) int { return int(entry.sign * getCardSign(entry)) }) < 0
	}
	return isUntitledCardExport(entries)
}

// isUntitledCardExport needs mostly bare amounts, no description that suggests a bank account, and a
// negative payment or refund. Other negative rows are allowed among mostly known kinds of spending.
func isUntitledCardExport(entries []*entry) bool {
	bare, negative := lo.FilterReject(entries, func(entry *entry, _ int) bool { return entry.sign == cell.Positive })
	isCardCredit := func(entry *entry) bool { return getCardSign(entry) == cell.Positive }
	isDeposit := func(entry *entry) bool {
		flow := vocabulary.Flows.FindLabel(entry.description)
		return entry.amount.Sign == cell.Positive || isCardCredit(entry) || getTypeSign(entry) == cell.Positive ||
			flow == vocabulary.FlowTopUp || flow == vocabulary.FlowMoneyIn
	}
	isWithdrawal := func(entry *entry) bool { return !isCardCredit(entry) && getDescribedSign(entry) == cell.Negative }
	isSpending := func(entry *entry) bool {
		detected := category.Classify(entry.description, -entry.amount.Minor, category.Account{})
		return detected != domain.CategoryOther && detected != domain.CategoryTransfer
	}
	return len(bare) >= len(negative) && !lo.SomeBy(bare, isDeposit) && !lo.SomeBy(negative, isWithdrawal) &&
		lo.SomeBy(negative, isCardCredit) && (lo.EveryBy(negative, isCardCredit) || 2*lo.CountBy(bare, isSpending) > len(bare))
}
