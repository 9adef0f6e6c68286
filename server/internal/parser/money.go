package parser

import (
	"cloud.google.com/go/civil"

	"beres/server/internal/parser/lexicon"
)

// maxExpenseAgeDays is how far back a date is read as past when the wording has no tense.
const maxExpenseAgeDays = 20

// readMoney reads a receivable, bill or expense. Any other clause with an amount is a task.
func (m *message) readMoney(c *clause) (Item, bool) {
	if !c.hasAmount() || c.words.Is(c.words.Skip(0, lexicon.DonePrefix, lexicon.MoneyPrefix), lexicon.Income) {
		return Item{}, false
	}
	if c.words.Is(0, lexicon.SavingsWord) {
		return Item{}, false // A deposit that is planned or repeats.
	}
	verbIndex := c.words.Skip(0, lexicon.DonePrefix)
	if c.words.Is(verbIndex, lexicon.LendVerb) || c.words.Contains(lexicon.BorrowVerb, lexicon.LendVerb) && !c.words.Is(verbIndex, lexicon.PayVerb) {
		return m.readReceivable(c)
	}
	if item, ok := m.readFurtherBorrower(c); ok {
		return item, true
	}
	if item, ok := m.readAdvance(c); ok {
		return item, true
	}
	words := trimPhrases(removeAmount(c.words), lexicon.TrailingFiller, lexicon.Purpose)
	words = trimSymbols(words[words.Skip(0, lexicon.MoneyPrefix, lexicon.DonePrefix, lexicon.Purpose):])
	item := Item{Title: words.String(), AmountMinor: c.getAmountMinor()}
	schedule := c.schedule
	if Repeat(m.sharedDate.Repeat()) == RepeatMonthly && c.words.Contains(lexicon.BillNoun) && !isSpent(c) {
		schedule.InheritDate(&m.sharedDate) // "tiap tgl 1 kos 1jt, wifi 300rb"
	}
	if Repeat(schedule.Repeat()) == RepeatMonthly || isImpliedBill(c) {
		item.Type, item.DueDay = TypeBill, schedule.DayOfMonth()
		return item, true
	}
	today := civil.DateOf(m.now)
	item.Type, item.TransactionDate = TypeExpense, schedule.ResolvePastDate(m.now)
	isRepeated := schedule.Repeat() != "" || schedule.IsUnsupportedRepeat
	return item, !isRepeated && !item.TransactionDate.After(today) && (isSpent(c) || !m.isPaymentPlanned(c))
}

// isImpliedBill reports whether a heading or an adjective ("iuran bulanan") makes the payment monthly.
func isImpliedBill(c *clause) bool {
	return c.schedule.Repeat() == "" && !isSpent(c) &&
		(c.listType == TypeBill || c.words.Contains(lexicon.MonthlyWord) && c.schedule.DayOfMonth() > 0)
}

// isSpent reports whether the wording puts the payment in the past.
func isSpent(c *clause) bool {
	return c.schedule.IsPast || c.listType == TypeExpense || c.words.Is(0, lexicon.DonePrefix) || c.words.Contains(lexicon.SpentVerb)
}

// isPaymentPlanned decides for a payment whose wording has no tense.
func (m *message) isPaymentPlanned(c *clause) bool {
	isStillToPay := c.isPlanned || c.words.Match(0, lexicon.PlannedPaymentVerb) > c.words.Match(0, lexicon.PaidService) ||
		c.words.Contains(lexicon.UnpaidWord)
	if isStillToPay || c.listType == TypeTask || c.hasImpossibleDate {
		return true
	}
	today := civil.DateOf(m.now)
	if c.schedule.HasClock() {
		// Resolving from midnight keeps an hour that has passed on today's date.
		return c.words.Is(0, lexicon.PayVerb) || c.schedule.Resolve(today.In(m.now.Location()), findImpliedHour(c.words)).Start.After(m.now)
	}
	next := c.schedule.Resolve(m.now, 0)
	if !getDate(next).After(today) {
		return next.Start.After(m.now)
	}
	// With "Jumat" or "tanggal 5", an obligation lies ahead and a purchase lies behind.
	return c.words.Is(0, lexicon.PayVerb, lexicon.BillNoun) || hasEvent(c.words, lexicon.NounEvent) ||
		today.DaysSince(c.schedule.ResolvePastDate(m.now)) > maxExpenseAgeDays
}
