package parser

import (
	"cmp"
	"slices"
	"strings"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// readMemory reads "ingat, Rina alergi kacang". A date is part of the fact, so it works on c.tokens.
func readMemory(c *clause) (Item, bool) {
	if !isMemory(c) {
		return Item{}, false
	}
	typed := clause{words: c.tokens}
	typed.trimWords()
	words := trimPhrases(typed.words[typed.words.Match(0, lexicon.NoteVerb):], lexicon.TrailingFiller)
	words = words[words.Match(0, lexicon.Determiner, lexicon.Auxiliary):]
	start, end := findSubject(words)
	facts := trimSymbols(words.RemoveRange(start, end+words.Match(end, lexicon.Self)))
	facts = trimSymbols(facts[facts.Match(0, lexicon.Copula):])
	if len(facts) == 0 {
		return Item{}, false
	}
	subject := cmp.Or(trimPhrases(words[start:end], lexicon.Self).String(), words[start:end].String())
	return Item{Type: TypeMemory, Title: trimPossessive(subject), Facts: facts.String()}, true
}

// isMemory separates a fact from a reminder that uses the same marker: "ingat bayar listrik besok".
func isMemory(c *clause) bool {
	words := trimPhrases(c.words[c.words.Match(0, lexicon.NoteVerb):], lexicon.TrailingFiller)
	if c.listType != TypeMemory && len(words) == len(c.words) {
		statesTrait := words.Is(measureName(words), lexicon.PersonalTrait) && !words.Is(0, lexicon.Product)
		return (statesTrait || statesIdentifier(words) && !c.isRequest) && !startsWithVerb(words) && c.schedule.IsEmpty() && !c.hasAmount()
	}
	statesFact := words.Contains(lexicon.Attribute, lexicon.PersonalTrait, lexicon.Copula) ||
		words.Contains(lexicon.Predicate) && (c.listType == TypeMemory || words[0].IsTitleCase())
	startsWithSubject := words.Is(0, lexicon.Attribute) || words.Is(1, lexicon.Predicate, lexicon.PersonalTrait, lexicon.Copula)
	isMoneyRecord := c.hasAmount() && (words.Contains(lexicon.BorrowVerb, lexicon.LendVerb) || Repeat(c.schedule.Repeat()) == RepeatMonthly)
	isAboutUser := c.isSelfSubject && words.Contains(lexicon.Attribute) && !words.Is(0, lexicon.EntryVerb, lexicon.ModifierVerb) // "I wear size 42"
	isAction := c.isPlanned || isMoneyRecord || startsWithVerb(words) && !startsWithSubject && !isAboutUser
	isHabit := c.schedule.Repeat() != "" && startsWithPerson(words)
	isEvent := !c.schedule.IsEmpty() && !isHabit && !words.Contains(lexicon.Attribute, lexicon.OpeningHours) &&
		hasEvent(words, lexicon.NounEvent, lexicon.TimedEvent, lexicon.SocialActivity)
	return !isAction && !isEvent && (statesFact || c.listType == TypeMemory && !c.schedule.IsRelative() && !c.schedule.HasClock())
}

// statesIdentifier recognizes "kode pagar 8812" and "wifi password is kopi123", which need no marker.
func statesIdentifier(words token.List) bool {
	const minValueLength = 3
	start, end := words.Find(lexicon.Identifier)
	if start < 0 || words.Contains(lexicon.Verb, lexicon.Preposition) && !words.Is(end, lexicon.Copula) {
		return false
	}
	hasValue := slices.ContainsFunc(words[end:], func(t token.Token) bool { return t.HasDigit() && len(t.Text) >= minValueLength })
	return hasValue && (start == 0 || words.Is(end, lexicon.Copula))
}

// isFactAboutName reports whether words is a name and a statement about that person: "Budi suka kopi".
func isFactAboutName(words token.List) bool {
	length := measureName(words)
	return startsWithPerson(words) && length+1 < len(words) &&
		words.Is(length, lexicon.PersonalTrait, lexicon.PersonalAttribute, lexicon.Copula)
}

// findSubject returns the bounds of the person or thing that a fact is about.
func findSubject(words token.List) (start, end int) {
	limit := 1
	// In "the password at the cafe is ...", the preposition belongs to the subject.
	copulaStart, _ := words.Find(lexicon.Copula)
	for limit < len(words) && (!startsFact(words, limit) || limit < copulaStart && words.Is(limit, lexicon.Preposition)) {
		limit++
	}
	for index := range min(limit, len(words)-1) {
		isName := words[index].IsTitleCase() && !words.Is(index, lexicon.Attribute, lexicon.DurableGood) && (index > 0 || limit <= maxNameWordCount)
		isOwner := trimPossessive(words[index].Text) != words[index].Text
		if isName && index == 1 && words.Is(0, lexicon.NamedNoun) {
			return 0, 1 + measureName(words[1:min(limit, len(words)-1)]) // "toko Sinar"
		}
		if words.Is(index, lexicon.Relative) && strings.HasSuffix(words[index].Text, "nya") && index+1 < limit && words[index+1].IsTitleCase() {
			continue // "anaknya Bu Tini" is about Bu Tini.
		}
		if words.Is(index, lexicon.Relative) && words.Is(index+1, lexicon.Self) && words.At(index+2).IsTitleCase() && index+2 < min(limit, len(words)-1) {
			continue // "cucu saya Alif" is about Alif.
		}
		if isName || isOwner || words.Is(index, lexicon.Relative, lexicon.Honorific) {
			return index, index + measureNames(words[index:min(limit, len(words)-1)])
		}
	}
	startsWithThing := words.Is(0, lexicon.Attribute, lexicon.DurableGood)
	precedesAttribute := words.Is(1, lexicon.PersonalAttribute) || words.At(0).IsUnlisted() && words.Is(1, lexicon.Attribute)
	switch {
	case words.Is(0, lexicon.PersonalAttribute) && limit < len(words) && words[limit-1].IsUnlisted() && !words[limit-1].IsCapitalized():
		return limit - 1, limit // "ultah caca 9 Januari"
	case !startsWithThing && (limit >= len(words) || precedesAttribute && !words.Is(limit, lexicon.Copula)):
		return 0, min(1, len(words)) // "caca ultah 9 Januari"
	case limit >= len(words):
		return 0, len(words) - 1
	}
	return 0, limit
}

// startsFact reports whether the token at index is a predicate or looks like a value: "is", "suka", "B 1234".
func startsFact(words token.List, index int) bool {
	current := words.At(index)
	isCode := current.IsCapitalized() && len(current.Text) <= 2 && words.At(index+1).Kind == token.Number &&
		!words.Is(index, lexicon.DurableGood, lexicon.Attribute)
	return current.Kind != token.Word || current.HasDigit() || isCode || words.Is(index, lexicon.Copula, lexicon.Predicate, lexicon.PersonalTrait)
}

func trimPossessive(name string) string {
	return strings.TrimSuffix(strings.TrimSuffix(name, "'s"), "’s")
}
