package parser

import (
	"cloud.google.com/go/civil"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// When the wording has no tense, a date is past within maxExpenseAgeDays, or when it is minNearnessRatio times as near as the next.
const (
	maxExpenseAgeDays = 20
	minNearnessRatio  = 3
)

// readMoney reads a receivable, bill or expense. Any other clause with an amount is a task.
func (m *message) readMoney(c *clause) (Item, bool) {
	if !c.hasAmount() || isIncome(c.words) {
		return Item{}, false
	}
	if c.words.Is(0, lexicon.SavingsWord) {
		return Item{}, false // A deposit that is planned or repeats.
	}
	verbIndex := c.words.Skip(0, lexicon.DonePrefix)
	if c.words.Is(verbIndex, lexicon.LendVerb) ||
		c.words.Contains(lexicon.BorrowVerb, lexicon.LendVerb) && !c.words.Is(verbIndex, lexicon.PayVerb, lexicon.SpentVerb) {
		return m.readReceivable(c)
	}
	if nameLength := measureName(c.words); startsWithPerson(c.words) && c.words.Is(nameLength, lexicon.WeakBorrowVerb) {
		return m.buildReceivable(c, c.words[:nameLength], c.words[c.words.Skip(nameLength, lexicon.WeakBorrowVerb):])
	}
	if item, ok := m.readAdvance(c); ok {
		return item, true
	}
	if item, ok := m.readFurtherBorrower(c); ok {
		return item, true
	}
	if isPaidByOther(c.words) {
		return Item{}, false
	}
	schedule := c.schedule
	if Repeat(m.sharedDate.Repeat()) == RepeatMonthly && c.words.Contains(lexicon.BillNoun) && !isSpent(c) {
		schedule.InheritDate(&m.sharedDate) // "tiap tgl 1 kos 1jt, wifi 300rb"
	}
	if Repeat(schedule.Repeat()) == RepeatMonthly || m.isImpliedBill(c) {
		item := newPayment(TypeBill, c.words) // "12 x 500rb" is 500rb a month.
		item.DueDay = schedule.DayOfMonth()
		return item, true
	}
	today := civil.DateOf(m.now)
	item := newPayment(TypeExpense, multiplyUnitPrice(c.words))
	item.TransactionDate = schedule.ResolvePastDate(m.now)
	isRepeated := schedule.Repeat() != "" || schedule.IsUnsupportedRepeat
	return item, !isRepeated && !item.TransactionDate.After(today) && (isSpent(c) || !m.isPaymentPlanned(c))
}

// newPayment takes the amount and the title from words.
func newPayment(itemType ItemType, words token.List) Item {
	title := trimPhrases(removeAmount(words), lexicon.TrailingFiller, lexicon.Purpose)
	title = trimSymbols(title[title.Skip(0, lexicon.MoneyPrefix, lexicon.DonePrefix, lexicon.Purpose, lexicon.Determiner):])
	length := title.MatchSuffix(lexicon.PaymentSuffix)
	if title.At(len(title) - 2).IsSymbol(",") {
		length = title.MatchSuffix(lexicon.PaymentSuffix, lexicon.PayVerb) // "kos 1jt, bayar tiap tanggal 3"
	}
	if length < len(title) {
		title = trimSymbols(title[:len(title)-length])
	}
	return Item{Type: itemType, Title: title.String(), AmountMinor: getAmountMinor(words)}
}

// isImpliedBill reports whether a heading, an adjective ("iuran bulanan") or the preceding bill makes the payment monthly.
func (m *message) isImpliedBill(c *clause) bool {
	continuesBills := m.getPreviousType() == TypeBill && !startsWithVerb(c.words) && !c.isPlanned
	return c.schedule.Repeat() == "" && !isSpent(c) &&
		(c.listType == TypeBill || c.schedule.DayOfMonth() > 0 && (continuesBills || c.words.Contains(lexicon.MonthlyWord)))
}

// isCorrection recognizes "makan siang kemarin harusnya 45rb" and "indihome naik jadi 400rb".
func isCorrection(c *clause) bool {
	if !c.hasAmount() || c.listType == TypeGoal || c.words.Contains(lexicon.GoalMarker) {
		return false
	}
	for index := range c.words {
		if c.words[index].Kind == token.Amount && c.words[:index].MatchSuffix(lexicon.Correction) > 0 {
			return true
		}
	}
	return c.words.Is(0, lexicon.CorrectionVerb)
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
	ageDays := today.DaysSince(c.schedule.ResolvePastDate(m.now))
	isLongAgo := ageDays > maxExpenseAgeDays && ageDays > getDate(next).DaysSince(today)/minNearnessRatio
	return c.words.Is(0, lexicon.PayVerb, lexicon.BillNoun) || hasEvent(c.words, lexicon.NounEvent) || isLongAgo
}
