package parser

import (
	"slices"

	"cloud.google.com/go/civil"

	"beres/server/internal/domain"
	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// From minImpliedTargetMinor, "save 20jt for a laptop" is a sum to save up and not one deposit.
const minImpliedTargetMinor = 5_000_000 * domain.MinorUnitsPerRupiah

// readSavings reads "target nabung 20jt buat umroh" and "nabung 500rb buat umroh".
func (m *message) readSavings(c *clause) (Item, bool) {
	amountIndex := c.words.FindKind(token.Amount)
	if amountIndex < 0 {
		return Item{}, false
	}
	markerStart, _ := c.words.Find(lexicon.GoalMarker, lexicon.SavingsTarget)
	// "sepatu buat target 10K" and "setor ke target HP" only mention a goal, and "buat target" makes one.
	isMarked := markerStart >= 0 && (!c.words.Is(markerStart-1, lexicon.Purpose, lexicon.SavingsLink) || markerStart == 1 && c.words.Is(0, lexicon.MakeVerb))
	isTarget := c.listType == TypeSavingsGoal || c.listType == TypeGoal || isMarked ||
		c.words.Is(0, lexicon.UntensedSaving) && !isSpent(c) && c.schedule.IsEmpty() && getAmountMinor(c.words) >= minImpliedTargetMinor
	// "nabung 100rb buat hp dan 200rb buat motor"
	isElliptical := amountIndex == 0 && c.words.Is(1, lexicon.Purpose, lexicon.SavingsFiller) && c.schedule.IsEmpty()
	isTarget = isTarget || isElliptical && m.getPreviousType() == TypeSavingsGoal
	continuesDeposits := isElliptical && m.getPreviousType() == TypeSavingsDeposit
	if !continuesDeposits && !isSavings(c, amountIndex, isTarget) || !isTarget && (c.isRequest || c.schedule.Repeat() != "" || c.words.Contains(lexicon.Withdrawal)) {
		return Item{}, false
	}
	purpose := trimPhrases(removeAmount(removeTemporalTokens(c.words)),
		lexicon.SavingsWord, lexicon.CollectVerb, lexicon.SavingsFiller, lexicon.GoalMarker,
		lexicon.Purpose, lexicon.Determiner, lexicon.Intent, lexicon.Self, lexicon.DonePrefix, lexicon.TrailingFiller)
	if len(purpose) > 1 && purpose.MatchSuffix(lexicon.SavingsPurpose) == 1 {
		purpose = purpose[:len(purpose)-1] // "house fund" is for the house.
	}
	item := Item{Type: TypeSavingsGoal, Title: purpose.String(), AmountMinor: getAmountMinor(c.words)}
	m.applyDeadline(&item, c)
	isFuture := item.DueDate.After(civil.DateOf(m.now)) && !m.namesCurrentPeriod(c)
	switch {
	case isTarget:
	case isFuture && (c.opensWithSchedule || item.DueDate.DaysSince(civil.DateOf(m.now)) <= maxPlannedDepositDays):
		return Item{}, false
	case !isFuture && !c.isPlanned:
		item.Type, item.DueDate = TypeSavingsDeposit, civil.Date{}
	}
	return item, true
}

// isSavings reports whether the amount at amountIndex is money to save. isTarget is true when c states a goal.
func isSavings(c *clause, amountIndex int, isTarget bool) bool {
	words := c.words
	switch {
	case c.listType == TypeSavingsGoal, words.Contains(lexicon.SavingsWord, lexicon.SavingsPurpose),
		isTarget && (words.Is(amountIndex+1, lexicon.Purpose) || words.Contains(lexicon.BuyVerb)):
		return true
	case words.Is(amountIndex-1, lexicon.CollectVerb):
		// "tabung" is a unit in "gas 2 tabung 44rb".
		return words.At(amountIndex-2).Kind != token.Number && !words.Is(amountIndex-2, lexicon.Cardinal, lexicon.Product, lexicon.BuyVerb)
	}
	return words.Is(amountIndex+1, lexicon.SavingsLink) && !words.Contains(lexicon.PayVerb, lexicon.BillNoun)
}

// namesCurrentPeriod reports whether the date of c is "minggu ini" or "bulan ini", which is not a deadline.
func (m *message) namesCurrentPeriod(c *clause) bool {
	period := m.mergeExpressions(c.tokens)
	return period.IsPeriod() && period.IsRelative()
}

// A date within maxPlannedDepositDays is the day on which to deposit, which makes a task. A later one is a deadline.
const maxPlannedDepositDays = 7

// readGoal reads "resolusi: berhenti merokok". Times and repeats describe the goal, so they stay in the title.
func (m *message) readGoal(c *clause) (Item, bool) {
	startsWithMarker := c.words.Is(0, lexicon.GoalMarker) || c.words.At(0).Kind != token.Word && c.words.Is(1, lexicon.GoalMarker)
	if c.listType != TypeGoal && (!startsWithMarker || c.followsRequest && c.words.Match(0, lexicon.GoalMarker) == len(c.words)) {
		return Item{}, false
	}
	words := slices.DeleteFunc(slices.Clone(c.tokens), func(t token.Token) bool {
		return t.Kind == token.Temporal && c.schedule.Repeat() == "" && m.expressions[t.Value].HasDate()
	})
	if _, end := words.Find(lexicon.GoalMarker); end >= 0 && startsWithMarker && (c.listType != TypeGoal || words.At(end).IsSymbol(":")) {
		words = words[end:]
	}
	words = trimPhrases(words, lexicon.Self, lexicon.Intent, lexicon.Copula, lexicon.Purpose, lexicon.RequestLink, lexicon.TrailingFiller)
	item := Item{Type: TypeGoal, Title: words.String()}
	m.applyDeadline(&item, c)
	return item, true
}
