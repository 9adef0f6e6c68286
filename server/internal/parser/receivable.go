package parser

import (
	"slices"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

const maxNameWordCount = 4

// readReceivable reads "Budi pinjam 200rb" and "lent Sari 1jt". A debt of the user is not a receivable.
func (m *message) readReceivable(c *clause) (Item, bool) {
	words := removeTemporalTokens(c.words).RemovePhrases(lexicon.PerUnit)
	start, end := words.Find(lexicon.BorrowVerb, lexicon.LendVerb)
	subject := trimPhrases(removeAmount(words[:start]), lexicon.Auxiliary, lexicon.MoneyPrefix)
	name, rest := subject, words[end:]
	if words.Match(start, lexicon.LendVerb) == end-start {
		name, rest = findBorrower(words[end:])
		rest = slices.Concat(subject, rest)
	}
	return m.buildReceivable(c, name, rest)
}

// readFurtherBorrower reads the second clause of "nalangin Dika 40rb, Rio 35rb".
func (m *message) readFurtherBorrower(c *clause) (Item, bool) {
	if m.getPreviousType() != TypeReceivable {
		return Item{}, false
	}
	name := removeAmount(c.words)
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
	if !isPersonName(name) || name.Contains(lexicon.BillNoun) && !name.Is(0, lexicon.Honorific, lexicon.Relative) {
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
	names := token.Tokenize(item.PersonName)
	end, next, _ := findSeparator(names, 0, false)
	if end == 0 || next == len(names) {
		return []Item{item}
	}
	first, second := item, item
	first.PersonName, second.PersonName = names[:end].String(), names[next:].String()
	return []Item{first, second}
}

// findBorrower reads the name in "Sari 1jt" or "1jt ke Sari", and returns the other words as rest.
func findBorrower(words token.List) (name, rest token.List) {
	start := 0
	for words.At(start).Kind == token.Amount || words.At(start).Kind == token.Punctuation ||
		words.Is(start, lexicon.LoanFiller, lexicon.Purpose, lexicon.AmountPrefix) {
		start++
	}
	if !words.At(start).IsCapitalized() && !words.Is(start, lexicon.Honorific, lexicon.Self, lexicon.Relative) {
		start += findLikeliestName(words[start:])
	}
	end := start + measureName(words[start:])
	return words[start:end], words.RemoveRange(start, end)
}

// findLikeliestName returns the index of a capitalized word, else of an honorific, relative or unlisted word, else zero.
func findLikeliestName(words token.List) int {
	if index := slices.IndexFunc(words, func(t token.Token) bool { return t.IsTitleCase() }); index >= 0 {
		return index - words[:index].MatchSuffix(lexicon.Honorific)
	}
	for index := 0; index < len(words) && !words.Is(index, lexicon.Purpose); index++ {
		if words[index].IsUnlisted() || words.Is(index, lexicon.Honorific, lexicon.Relative) {
			return index
		}
	}
	return 0
}

// measureName returns the token count of the name that starts words, with its honorific: 2 for "pak Budi".
func measureName(words token.List) int {
	if words.At(0).Kind != token.Word {
		return 0
	}
	length := 1
	if words.Is(0, lexicon.Honorific) && (words.At(1).IsUnlisted() || words.At(1).IsCapitalized()) {
		length++
	}
	for length < maxNameWordCount && words.At(length).IsTitleCase() && trimPossessive(words[length-1].Text) == words[length-1].Text {
		length++
	}
	return length
}

// isPersonName reports whether words can name somebody other than the user.
func isPersonName(words token.List) bool {
	if len(words) == 0 || len(words) > maxNameWordCount || words[0].Kind != token.Word || words.Is(0, lexicon.Self, lexicon.PayVerb) {
		return false
	}
	_, overflow := splitTitle(words.String())
	return overflow == "" && (!words.Is(0, lexicon.Verb) || len(words) == 1 && words[0].IsCapitalized() && !words.Is(0, lexicon.PlannedPaymentVerb))
}
