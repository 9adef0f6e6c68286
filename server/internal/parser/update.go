package parser

import (
	"strings"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// updateWords holds the classes of which every update has a word, and rejects most clauses with one pass.
var updateWords = lexicon.NewClassSet(lexicon.MoveVerb, lexicon.PostponeVerb, lexicon.AdvanceWord, lexicon.MoveTarget, lexicon.CancelVerb,
	lexicon.Cancelled, lexicon.RepayVerb, lexicon.ReceivedFrom, lexicon.DonePrefix, lexicon.DoneVerb, lexicon.DoneSuffix, lexicon.PaidSuffix,
	lexicon.SpentVerb, lexicon.PayVerb)

// readUpdate reads an edit to an existing record.
func (m *message) readUpdate(c *clause) (Update, bool) {
	if c.isRequest || c.listType != "" || !c.words.CanContain(&updateWords) || c.schedule.Repeat() != "" && !c.words.Is(0, lexicon.MoveVerb, lexicon.PostponeVerb) {
		return Update{}, false
	}
	for _, read := range []func(*clause) Update{readShift, m.readReschedule, readCancellation, m.readRepayment, readReceipt, readCompletion} {
		if update := read(c); update.Subject != "" {
			return update, true
		}
	}
	return Update{}, false
}

// isRecordEdit recognizes "repeat this event" and "clear my calendar", which are about a record and create none.
func isRecordEdit(c *clause) bool {
	start, end := c.words.Find(lexicon.OwnRecord)
	// The record only describes another noun in "change the alarm battery" and "ganti baterai alarm itu".
	isModifier := end < len(c.words) && !c.words.Is(end, lexicon.Preposition, lexicon.EditVerb) || c.words.Is(start-1, lexicon.Product, lexicon.DurableGood)
	if c.isRequest || start < 0 || isModifier {
		return false
	}
	return c.words.Is(0, lexicon.EditVerb) || c.words.MatchSuffix(lexicon.EditVerb) > 0 || c.words.Contains(lexicon.EditVerb) && !startsWithVerb(c.words)
}

// readCancellation reads "batalin rapat" and "futsal gak jadi". "cancel the free trial" names no record and is a task.
func readCancellation(c *clause) Update {
	verbLength := c.words.Match(0, lexicon.CancelVerb)
	namesRecord := verbLength > 0 &&
		(startsWithVerb(c.words[verbLength:]) || isProductName(c.words[verbLength:], false) ||
			c.words.Contains(lexicon.NounEvent, lexicon.TimedEvent, lexicon.SocialActivity, lexicon.RecordNoun))
	isCancelled := c.words.Is(0, lexicon.Cancelled) || c.words.MatchSuffix(lexicon.Cancelled) > 0 ||
		c.words.At(0).Normal == "take" && c.words.MatchSuffix(lexicon.RecordNoun) > 1 // "take soda from my list"
	if c.isPlanned || c.words.Contains(lexicon.ExternalService) || !namesRecord && !isCancelled {
		return Update{}
	}
	return Update{Action: ActionCancel, Subject: formatSubject(c.words, lexicon.CancelVerb, lexicon.Cancelled)}
}

// readCancellationByTime reads "cancel my 3pm", which names its record only by the time.
func (m *message) readCancellationByTime(c *clause) (Update, bool) {
	if !c.words.Is(0, lexicon.CancelVerb) || c.isRequest || !c.schedule.HasClock() ||
		len(trimPhrases(c.words, lexicon.CancelVerb, lexicon.Determiner, lexicon.Preposition, lexicon.RecordNoun, lexicon.Self)) > 0 {
		return Update{}, false
	}
	start := c.schedule.Resolve(m.now, 0).Start
	subject := trimPhrases(c.tokens[c.tokens.FindKind(token.Temporal):], lexicon.TrailingFiller, lexicon.CancelVerb)
	return Update{Action: ActionCancel, Subject: subject.String(), Date: civil.DateOf(start), Time: new(civil.TimeOf(start))}, !start.IsZero()
}

// readRepayment reads "Budi bayar 100rb" and "Budi udah lunas".
func (m *message) readRepayment(c *clause) Update {
	start, end := c.words.Find(lexicon.RepayVerb)
	if start < 0 || c.isSelfSubject || c.isPlanned || getDate(c.schedule.Resolve(m.now, 0)).After(civil.DateOf(m.now)) {
		return Update{}
	}
	name := trimPhrases(c.words[:start], lexicon.Auxiliary, lexicon.DonePrefix, lexicon.BorrowVerb)
	rest := trimPhrases(removeAmount(c.words[end:]), lexicon.LoanFiller, lexicon.BorrowVerb, lexicon.RepayVerb, lexicon.Self, lexicon.TrailingFiller)
	namesThing := name.Contains(lexicon.BillNoun, lexicon.Product, lexicon.IntransitiveVerb, lexicon.TimedEvent, lexicon.DonePrefix, lexicon.Continuation)
	if !isPersonName(name) || namesThing || c.words[:start].Contains(lexicon.UnpaidWord) || len(rest) > 0 {
		return Update{}
	}
	return Update{Action: ActionRepay, Subject: name.String(), AmountMinor: getAmountMinor(c.words)}
}

// readReceipt reads "terima 100rb dari Budi".
func readReceipt(c *clause) Update {
	if !c.hasAmount() || c.isPlanned {
		return Update{}
	}
	words := removeAmount(c.words)
	length := words.Match(0, lexicon.ReceivedFrom)
	if length == 0 || !isPersonName(words[length:]) {
		return Update{}
	}
	return Update{Action: ActionRepay, Subject: words[length:].String(), AmountMinor: getAmountMinor(c.words)}
}

// readCompletion reads "udah bayar listrik" and "laporan udah selesai". With an amount the clause is an expense.
func readCompletion(c *clause) Update {
	switch {
	case c.isPlanned || c.hasAmount() || !isDone(c):
		return Update{}
	case c.words.Contains(lexicon.PayVerb, lexicon.PaidSuffix):
		subject := formatSubject(c.words, lexicon.DoneVerb, lexicon.DoneSuffix, lexicon.PayVerb, lexicon.PaidSuffix)
		return Update{Action: ActionPayBill, Subject: subject}
	}
	subject := formatSubject(c.words, lexicon.DoneVerb, lexicon.DoneSuffix, lexicon.BuyVerb, lexicon.SpentVerb)
	if c.words.Contains(lexicon.BillNoun) && !c.words.Contains(lexicon.BuyVerb, lexicon.SpentVerb) {
		if bill := trimPhrases(token.Tokenize(subject), lexicon.RepayVerb); bill.Skip(0, lexicon.BillNoun) == len(bill) {
			return Update{Action: ActionPayBill, Subject: bill.String()} // "listrik udah", "udah transfer kos"
		}
	}
	return Update{Action: ActionComplete, Subject: subject}
}

func isDone(c *clause) bool {
	const maxWordCount = 3 // "selesai rapat telepon Budi" means "after the meeting".
	start, end := c.words.Find(lexicon.DonePrefix)
	switch {
	case start == 0, c.words.Is(0, lexicon.DoneVerb, lexicon.SpentVerb), c.schedule.IsPast && c.words.Is(0, lexicon.PayVerb):
		return true
	case c.words.MatchSuffix(lexicon.DoneSuffix, lexicon.PaidSuffix) > 0:
		// "laporan selesai Jumat" and "laporan harus selesai" are still to be done.
		return (c.schedule.IsEmpty() || c.schedule.IsPast || start > 0) && !c.words.Contains(lexicon.UnpaidWord, lexicon.GoalMarker)
	case !c.schedule.IsEmpty() && !c.schedule.IsPast:
		return false
	case c.words.Is(0, lexicon.DoneSuffix):
		return len(c.words) <= maxWordCount && !startsWithVerb(c.words)
	case start < 0 || c.words[:start].Contains(lexicon.Continuation):
		return false
	}
	// "paket udah dikirim ke Budi" and "laporan sudah saya kirim"
	isPassive := end == len(c.words)-1 || c.words.Is(end, lexicon.Self) || strings.HasPrefix(c.words.At(end).Text, "di")
	return end == len(c.words) || isPassive && startsWithVerb(c.words[c.words.Skip(end, lexicon.Self):]) && !startsWithVerb(c.words)
}

// formatSubject returns the words that identify a record, without the verbs of verbClasses.
func formatSubject(words token.List, verbClasses ...lexicon.Class) string {
	words = trimPhrases(removeTemporalTokens(words), verbClasses...).RemovePhrases(lexicon.DonePrefix, lexicon.Self)
	classes := append([]lexicon.Class{
		lexicon.Determiner, lexicon.Copula, lexicon.Auxiliary, lexicon.Preposition, lexicon.Self, lexicon.TrailingFiller,
	}, verbClasses...)
	words = trimPhrases(words, classes...)
	if named := trimPhrases(words, append(classes, lexicon.RecordNoun)...); len(named) > 0 {
		return named.String()
	}
	return words.String()
}

// splitByProduct turns the completion "udah beli telur dan susu" into one update for each grocery.
func splitByProduct(update Update) []Update {
	entries := splitEntries(token.Tokenize(update.Subject))
	if update.Action != ActionComplete || len(entries) < 2 || !isProductName(entries[0], false) {
		return []Update{update}
	}
	return lo.Map(entries, func(entry token.List, _ int) Update {
		fallback := Item{Type: TypeGrocery, Title: entry.String()}
		limitTitle(&fallback)
		return Update{Action: ActionComplete, Subject: entry.String(), Fallback: &fallback}
	})
}
