package parser

import (
	"slices"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

const maxNameWordCount = 4

// readReceivable reads "Budi pinjam 200rb" and "lent Sari 1jt". A debt of the user is not a receivable.
func (m *message) readReceivable(c *clause) (Item, bool) {
	words := removeTemporalTokens(c.words)
	start, end := words.Find(lexicon.BorrowVerb, lexicon.LendVerb)
	subject := trimPhrases(removeAmount(words[:start]), lexicon.Auxiliary, lexicon.MoneyPrefix)
	name, rest := subject, words[end:]
	if words.Match(start, lexicon.LendVerb) == end-start {
		name, rest = findBorrower(words[end:])
		rest = slices.Concat(subject, rest)
	}
	if !isPersonName(name) || name.Contains(lexicon.BillNoun) {
		return Item{}, false
	}
	purpose := trimPhrases(removeAmount(rest), lexicon.LoanFiller, lexicon.RepaymentTerm, lexicon.Purpose, lexicon.Self, lexicon.TrailingFiller)
	item := Item{Type: TypeReceivable, Title: purpose.String(), PersonName: trimPossessive(name.String()), AmountMinor: c.getAmountMinor()}
	if !c.opensWithSchedule || c.words.FindKind(token.Temporal) >= 0 {
		m.applyDeadline(&item, c)
	}
	return item, true
}

// findBorrower reads the name in "Sari 1jt" or "1jt ke Sari", and returns the other words as rest.
func findBorrower(words token.List) (name, rest token.List) {
	start := 0
	for words.At(start).Kind == token.Amount || words.At(start).Kind == token.Punctuation ||
		words.Is(start, lexicon.LoanFiller, lexicon.Purpose, lexicon.AmountPrefix) {
		start++
	}
	if !words.At(start).IsCapitalized() && !words.Is(start, lexicon.Honorific, lexicon.Self, lexicon.Relative) {
		if index := slices.IndexFunc(words, func(t token.Token) bool { return t.IsTitleCase() }); index >= 0 {
			start = index
		}
	}
	end := start + measureName(words[start:])
	return words[start:end], words.RemoveRange(start, end)
}

// measureName returns the token count of the name that starts words, with its honorific: 2 for "pak Budi".
func measureName(words token.List) int {
	if words.At(0).Kind != token.Word {
		return 0
	}
	length := 1
	if words.Is(0, lexicon.Honorific) && words.At(1).IsUnlisted() {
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
