package parser

import (
	"strings"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// startsNewItem reports whether right is an item of its own rather than a continuation of left.
func startsNewItem(left *openClause, right *clause, strength separator, listType ItemType) bool {
	switch {
	case len(right.words) == 0, isDetail(left, right):
		return false
	case right.hasDestination && !left.head.hasDestination && left.head.words.Is(0, lexicon.AddVerb) && !right.tokens.Is(0, lexicon.AddVerb):
		return false // "put eggs and milk on the grocery list"
	case strength >= separatorSequence, right.isRequest, right.listType == TypeMemory, right.words.Is(0, lexicon.GoalMarker):
		return true
	case left.isMemory:
		isFact := right.words.Contains(lexicon.Attribute, lexicon.PersonalTrait) && !startsWithVerb(right.words) || right.words.Is(0, lexicon.Predicate)
		return right.words.Is(0, lexicon.BuyVerb) || !isFact && (!right.schedule.IsEmpty() || right.hasAmount())
	case left.hasAmount && right.hasAmount(), !left.schedule.IsEmpty() && right.opensWithSchedule:
		return true
	case strength == separatorCompanion:
		return startsWithVerb(right.words) && !right.words[0].IsCapitalized() || right.opensWithSchedule
	case startsWithAction(right.words):
		return !isCoordinated(left.last.words, right.words, strength)
	case right.opensWithSchedule, right.isPlanned, left.schedule.Overlaps(&right.schedule):
		return true
	case right.hasAmount():
		isOnlyName := len(left.head.words) == 1 && left.head.words[0].IsTitleCase()
		return strength == separatorComma && (!left.isPurchase || !right.words.Is(0, lexicon.Product)) ||
			!isOnlyName && right.words.Contains(lexicon.BorrowVerb, lexicon.SavingsWord)
	case strength == separatorComma && (isQuestion(right) || right.words.Contains(lexicon.DoneSuffix)):
		return true
	}
	return isListEntry(left, right, strength, listType)
}

// isDetail reports whether right only adds an amount, place, reason or repayment date to left.
func isDetail(left *openClause, right *clause) bool {
	if left.last.tokens.At(len(left.last.tokens)-1).Kind == token.Temporal && right.tokens[0].Kind == token.Temporal &&
		!left.schedule.ConflictsWith(&right.schedule) && !right.schedule.IsRelative() && !startsWithAction(right.words) && !right.hasAmount() && !left.schedule.HasTime() {
		return true // "rapat Sabtu, 16 Januari di aula"
	}
	if right.hasAmount() {
		return !left.hasAmount && len(removeAmount(right.words)) == 0
	}
	if right.words.Match(0, lexicon.BuyVerb) == len(right.words) && left.last.words.MatchSuffix(lexicon.OutOfStock) > 0 {
		return true // "gas habis, beli besok"
	}
	isPromise := right.words.Is(0, lexicon.Promise) && left.head.words.Contains(lexicon.BorrowVerb, lexicon.LendVerb)
	if left.hasAmount && (isPromise || len(right.words.RemovePhrases(lexicon.RepaymentTerm)) == 0) {
		return true
	}
	return right.words.Is(0, lexicon.Continuation) && !right.opensWithSchedule && !left.schedule.Overlaps(&right.schedule)
}

// isCoordinated reports whether two verbs share an object ("cuci dan setrika baju") or two names share a verb ("Budi dan Yoga").
func isCoordinated(left, right token.List, strength separator) bool {
	if strength != separatorConjunction {
		return false
	}
	sharesObject := len(left) == 1 && len(right) > 1 && startsWithVerb(left) && startsWithVerb(right) &&
		!left.Is(0, lexicon.IntransitiveVerb) && !right.Is(0, lexicon.BuyVerb)
	return sharesObject || left.At(len(left)-1).IsTitleCase() && right[0].IsTitleCase() && len(right) == 1
}

// isListEntry decides for a segment that has no verb, event or amount.
func isListEntry(left *openClause, right *clause, strength separator, listType ItemType) bool {
	switch {
	case right.words.MatchSuffix(lexicon.OutOfStock) > 0:
		return !left.head.words.Is(0, lexicon.Product) || left.last.words.Contains(lexicon.OutOfStock)
	case left.isPurchase && right.words.Contains(lexicon.Product):
		return false
	case !right.schedule.IsEmpty():
		return strength == separatorComma && (!right.words[0].IsTitleCase() || !left.head.words.Contains(lexicon.Companion) && len(right.words) > 1) ||
			hasEvent(right.words, lexicon.NounEvent, lexicon.TimedEvent)
	case left.isPurchase || strength != separatorComma:
		return false
	}
	// After a comma, several words that start with no known noun probably start with an unlisted verb.
	startsWithNoun := right.words[0].Kind != token.Word || right.words[0].IsCapitalized() || lexicon.Lookup(right.words[0].Normal) != nil ||
		right.words.Is(1, lexicon.Conjunction)
	return listType != "" || len(right.words) > 1 && (startsWithVerb(right.words[1:]) || !startsWithNoun && !left.head.words.Is(0, lexicon.EnumeratingVerb))
}

func startsWithAction(words token.List) bool {
	return startsWithVerb(words) || words.Match(0, lexicon.NounEvent, lexicon.TimedEvent, lexicon.SocialActivity, lexicon.AttendVerb, lexicon.DonePrefix) > words.Match(0, lexicon.Product, lexicon.DurableGood)
}

// startsWithVerb accepts a listed verb, or an unlisted word with an Indonesian verb affix.
func startsWithVerb(words token.List) bool {
	verbLength := words.Match(0, lexicon.Verb, lexicon.IntransitiveVerb, lexicon.BuyVerb, lexicon.LendVerb, lexicon.ReportVerb, lexicon.SpentVerb)
	nounLength := words.Match(0, lexicon.Product, lexicon.Brand, lexicon.DurableGood)
	if verbLength > 0 || nounLength > 0 {
		return verbLength >= nounLength
	}
	const minAffixedLength = 6
	word := words.At(0).Normal
	if len(word) < minAffixedLength || words[0].IsCapitalized() || lexicon.Lookup(word) != nil {
		return false
	}
	return strings.HasSuffix(word, "kan") || strings.HasSuffix(word, "in") ||
		strings.HasPrefix(word, "ng") || strings.HasPrefix(word, "meng") || strings.HasPrefix(word, "meny") || strings.HasPrefix(word, "memper")
}
