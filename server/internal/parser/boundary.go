package parser

import (
	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// startsNewItem reports whether right is an item of its own rather than a continuation of left.
// The cases run from the strongest evidence to the weakest.
func startsNewItem(left *openClause, right *clause, strength separator, listType ItemType) bool {
	switch {
	case strength == separatorConjunction && joinsNames(left, right), strength <= separatorComma && isSubjectOf(left, right):
		return false
	case len(right.words) == 0, continuesDate(left, right), isDetail(left, right), sharesDestination(left.head, right):
		return false
	case left.last.words.MatchSuffix(lexicon.OutOfStock) > 0 && strength == separatorComma && isProductName(right.words, false):
		return true // "sabun habis, odol juga"
	case strength >= separatorSequence, right.isRequest, right.listType == TypeMemory, right.words.Is(0, lexicon.GoalMarker):
		return true
	case left.isMemory:
		return endsFacts(right)
	case left.hasAmount && right.hasAmount(), right.opensWithSchedule:
		return true
	case strength == separatorConjunction && right.words.Match(0, lexicon.DurableGood) == len(right.words) && left.last.words.MatchSuffix(lexicon.DurableGood) > 0:
		return false // "phone" is a noun in "charge the laptop and phone".
	case left.isPurchase && right.words.Match(0, lexicon.Product, lexicon.DurableGood) == len(right.words) && right.schedule.IsEmpty():
		return false // "sapu" is a noun in "beli sabun, sapu".
	case strength == separatorCompanion:
		return startsWithVerb(right.words) && !right.words[0].IsCapitalized()
	case right.words.Is(1, lexicon.Conjunction) && left.last.words.Is(len(left.last.words)-2, lexicon.Companion) && !startsWithVerb(right.words[2:]):
		return false // "mark" is a name in "lunch with sam, mark and dina".
	case startsWithAction(right.words):
		return strength != separatorConjunction || !sharesObject(left.last.words, right.words)
	case right.isPlanned, left.schedule.Overlaps(&right.schedule):
		return true
	case right.hasAmount():
		return hasOwnAmount(left, right, strength)
	case strength == separatorComma && (isQuestion(right) || right.words.Contains(lexicon.DoneSuffix)):
		return true
	}
	return isListEntry(left, right, strength, listType)
}

// continuesDate reports whether the separator is inside one date: "rapat Sabtu, 16 Januari di aula".
func continuesDate(left *openClause, right *clause) bool {
	if left.last.tokens.At(len(left.last.tokens)-1).Kind != token.Temporal || right.tokens[0].Kind != token.Temporal {
		return false
	}
	isSameDate := !left.schedule.HasTime() && !right.schedule.IsRelative() && !left.schedule.ConflictsWith(&right.schedule)
	return isSameDate && !startsWithAction(right.words) && !right.hasAmount()
}

// isDetail reports whether right only adds an amount, place, reason or repayment date to left.
func isDetail(left *openClause, right *clause) bool {
	if right.hasAmount() {
		// A label may precede the amount: "target 8jt", "budget 300rb".
		return !left.hasAmount && len(trimPhrases(removeAmount(right.words), lexicon.GoalMarker, lexicon.UnpaidWord)) == 0
	}
	if length := right.words.Match(0, lexicon.BuyVerb); length > 0 && left.last.words.MatchSuffix(lexicon.OutOfStock) > 0 {
		return skipQuantity(right.words, length) == len(right.words) // "gas habis, beli besok", "beras habis, beli 10 kg"
	}
	if right.isPlanned && !right.isRequest && right.schedule.IsEmpty() && len(right.words) == 1 && left.schedule.HasClock() {
		return true // "cek darah jam 7, harus puasa"
	}
	isPromise := right.words.Is(0, lexicon.Promise) && left.head.words.Contains(lexicon.BorrowVerb, lexicon.LendVerb)
	if left.hasAmount && (isPromise || len(right.words.RemovePhrases(lexicon.RepaymentTerm)) == 0) {
		return true
	}
	return right.words.Is(0, lexicon.Continuation) && !right.opensWithSchedule && !left.schedule.Overlaps(&right.schedule)
}

// sharesDestination recognizes "put eggs and milk on the grocery list".
func sharesDestination(left, right *clause) bool {
	return right.hasDestination && !left.hasDestination && left.words.Is(0, lexicon.AddVerb) && !right.tokens.Is(0, lexicon.AddVerb)
}

// endsFacts reports whether c, which follows a memory, is something other than a further fact.
func endsFacts(c *clause) bool {
	if isFactAboutName(c.words) {
		return true
	}
	isFact := c.words.Is(0, lexicon.Predicate) || c.words.Contains(lexicon.Attribute, lexicon.PersonalTrait) && !startsWithVerb(c.words)
	return c.words.Is(0, lexicon.BuyVerb) || !isFact && (!c.schedule.IsEmpty() || c.hasAmount())
}

// sharesObject recognizes "cuci dan setrika baju".
func sharesObject(left, right token.List) bool {
	return len(left) == 1 && len(right) > 1 && startsWithVerb(left) && startsWithVerb(right) &&
		!left.Is(0, lexicon.IntransitiveVerb) && !right.Is(0, lexicon.BuyVerb)
}

// joinsNames reports whether a conjunction stands between two names: "Budi dan Yoga", "Tom and Mark are visiting".
func joinsNames(left *openClause, right *clause) bool {
	isAction := len(right.words) > 1 && startsWithVerb(right.words) && !right.words.Is(1, lexicon.Preposition, lexicon.Copula)
	isOwnEntry := left.hasAmount && right.hasAmount() || left.schedule.Overlaps(&right.schedule) || left.isMemory && isFactAboutName(right.words)
	return left.last.tokens.At(len(left.last.tokens)-1).IsTitleCase() && right.tokens.At(0).IsTitleCase() && !isAction && !isOwnEntry &&
		(!right.hasAmount() || len(left.head.words) == 1)
}

// isSubjectOf reports whether left is only the name of the person that right is about: "Budi - pinjam 50rb".
func isSubjectOf(left *openClause, right *clause) bool {
	words := left.head.words
	return left.head == left.last && left.schedule.IsEmpty() && startsWithPerson(words) && measureName(words) == len(words) &&
		right.words.Is(0, lexicon.BorrowVerb, lexicon.PersonalTrait)
}

// hasOwnAmount reports whether the amount of right excludes left, unlike in "beli kopi dan roti 45rb".
func hasOwnAmount(left *openClause, right *clause, strength separator) bool {
	if right.words.Contains(lexicon.PerUnit) && right.words[0].IsTitleCase() && left.last.words.At(len(left.last.words)-1).IsTitleCase() {
		return false // "nalangin Budi, Sari masing-masing 30rb"
	}
	if strength == separatorComma {
		return !left.isPurchase || !right.words.Is(0, lexicon.Product)
	}
	isOnlyName := len(left.head.words) == 1 && left.head.words[0].IsTitleCase()
	return !isOnlyName && right.words.Contains(lexicon.BorrowVerb, lexicon.SavingsWord)
}

// isListEntry decides for a segment that has no verb, event or amount.
func isListEntry(left *openClause, right *clause, strength separator, listType ItemType) bool {
	words := right.words
	switch {
	case words.MatchSuffix(lexicon.OutOfStock) > 0:
		return !left.head.words.Is(0, lexicon.Product) || left.last.words.Contains(lexicon.OutOfStock)
	case left.isPurchase && words.Contains(lexicon.Product):
		return false
	case !right.schedule.IsEmpty():
		isAttendee := words[0].IsTitleCase() && (len(words) == 1 || left.head.words.Contains(lexicon.Companion))
		isObject := left.head != left.last && (left.head.words.Is(0, lexicon.EnumeratingVerb) || !startsWithAction(left.head.words)) ||
			left.head.words.Is(0, lexicon.PayVerb) && !startsWithAction(words) && words.Contains(lexicon.BillNoun)
		// The event of "undang Budi dan Sari ke rapat" belongs to the verb.
		eventStart, _ := words.Find(lexicon.NounEvent, lexicon.TimedEvent, lexicon.Preposition, lexicon.Determiner)
		isEvent := eventStart <= maxEventModifierCount && words.Is(eventStart, lexicon.NounEvent, lexicon.TimedEvent) && hasEvent(words, lexicon.NounEvent, lexicon.TimedEvent)
		return strength == separatorComma && !isAttendee && !isObject || isEvent
	case left.isPurchase || strength != separatorComma:
		return false
	case left.head.words.Is(0, lexicon.EnumeratingVerb), words[0].IsTitleCase() && left.last.words.At(len(left.last.words)-1).IsTitleCase() && listType != TypeGoal:
		return false // The comma separates objects or names.
	case listType != "", left.head.words.Match(0, lexicon.IntransitiveVerb) == len(left.head.words) && !words[0].IsTitleCase():
		return true
	case len(words) == 1:
		return false
	}
	// Several words that start with no known noun probably start with an unlisted verb.
	mayStartWithVerb := words[0].IsUnlisted() && !words[0].IsCapitalized() && !words.Is(1, lexicon.Conjunction)
	return startsWithVerb(words[1:]) || mayStartWithVerb
}
