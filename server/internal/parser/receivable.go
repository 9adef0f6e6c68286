package parser

import (
	"slices"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// readReceivable reads "Budi pinjam 200rb" and "lent Sari 1jt". A debt of the user is not a receivable.
func (m *message) readReceivable(c *clause) (Item, bool) {
	words := removeTemporalTokens(c.words).RemovePhrases(lexicon.PerUnit)
	start, end := words.Find(lexicon.BorrowVerb, lexicon.LendVerb)
	subject := trimPhrases(removeAmount(words[:start]), lexicon.Auxiliary, lexicon.MoneyPrefix)
	name, rest := subject, words[end:]
	// "kasbon Ujang" names the debtor, like "piutang Ujang".
	namesDebt := start == 0 && words.Is(0, lexicon.DebtNoun) && !c.isSelfSubject && !words.Is(end, lexicon.LoanFiller)
	if words.Match(start, lexicon.LendVerb) == end-start || namesDebt {
		name, rest = findBorrower(words[end:])
		rest = slices.Concat(subject, rest)
	}
	return m.buildReceivable(c, name, rest)
}

// readFurtherBorrower reads the second clause of "nalangin Dika 40rb, Rio 35rb".
func (m *message) readFurtherBorrower(c *clause) (Item, bool) {
	if c.listType != TypeReceivable && m.getPreviousType() != TypeReceivable {
		return Item{}, false
	}
	name := removeAmount(c.words)
	if c.listType == TypeReceivable {
		return m.buildReceivable(c, name[:measureName(name)], name[measureName(name):])
	}
	isLikeName := name.Is(0, lexicon.Honorific, lexicon.Relative) ||
		name.At(0).IsTitleCase() && !name.Is(0, lexicon.Product, lexicon.DurableGood, lexicon.IntransitiveVerb, lexicon.Predicate, lexicon.PaidService)
	if !isLikeName || measureName(name) != len(name) {
		return Item{}, false
	}
	return m.buildReceivable(c, name, nil)
}

// readAdvance reads a payment that somebody will reimburse: "paid for Sarah's lunch 60k, she'll pay me back", "gave Tom a 200k loan".
func (m *message) readAdvance(c *clause) (Item, bool) {
	start, end := c.words.Find(lexicon.Reimbursement)
	if start < 0 && c.words.Is(0, lexicon.GiveVerb) && !c.isPlanned && !c.words.Contains(lexicon.BillNoun, lexicon.PayVerb) {
		start, end = c.words.Find(lexicon.LoanNoun)
	}
	if start < 1 {
		return Item{}, false
	}
	words := removeTemporalTokens(c.words.RemoveRange(start, end))
	name, rest := findBorrower(words[words.Skip(0, lexicon.DonePrefix, lexicon.Verb, lexicon.SpentVerb, lexicon.GiveVerb):])
	if !name.At(0).IsTitleCase() && !name.Is(0, lexicon.Honorific, lexicon.Relative) {
		return Item{}, false
	}
	return m.buildReceivable(c, name, rest)
}

// buildReceivable takes the title from rest, which holds the words of c other than name and the verb.
func (m *message) buildReceivable(c *clause, name, rest token.List) (Item, bool) {
	name = trimRole(name)
	if end, _, _ := findSeparator(name, 0); end == 0 || !isPersonName(name) || name.Contains(lexicon.BillNoun) && !name.Is(0, lexicon.Honorific, lexicon.Relative) {
		return Item{}, false
	}
	purpose := trimPhrases(removeAmount(rest),
		lexicon.Conjunction, lexicon.LoanFiller, lexicon.RepaymentTerm, lexicon.Purpose, lexicon.Self, lexicon.TrailingFiller)
	item := Item{Type: TypeReceivable, Title: purpose.String(), PersonName: trimPossessive(name.String()), AmountMinor: getAmountMinor(multiplyUnitPrice(c.words))}
	if !c.opensWithSchedule || c.words.FindKind(token.Temporal) >= 0 {
		m.applyDeadline(&item, c)
	}
	return item, true
}

// splitByBorrower returns one receivable for each name of "Nina and Leo owe me 50k each", and otherwise item alone.
func splitByBorrower(item Item, c *clause) []Item {
	if item.Type != TypeReceivable || !c.words.Contains(lexicon.PerUnit) {
		return []Item{item}
	}
	var items []Item
	for names := token.Tokenize(item.PersonName); len(names) > 0; {
		end, next, _ := findSeparator(names, 0)
		item.PersonName, names = names[:end].String(), names[next:]
		if end > 0 {
			items = append(items, item)
		}
	}
	return items
}
