package parser

import (
	"slices"
	"strings"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// The affixes that mark an unlisted word as a verb.
var (
	verbPrefixes = []string{"ng", "ny", "meng", "meny", "memb", "memp", "mend", "menc", "menj"}
	verbSuffixes = []string{"kan", "in", "keun", "isasi", "ize", "ify"}
)

// startsWithAction reports whether words starts with a verb or an event, and so can be an item of its own.
func startsWithAction(words token.List) bool {
	length := words.Match(0, lexicon.NounEvent, lexicon.TimedEvent, lexicon.SocialActivity, lexicon.AttendVerb, lexicon.DonePrefix)
	return length > words.Match(0, lexicon.Product, lexicon.DurableGood) || startsWithVerb(words)
}

// startsWithVerb accepts a listed verb, or an unlisted word with a verb affix or an English object.
func startsWithVerb(words token.List) bool {
	verbLength := words.Match(0, lexicon.Verb, lexicon.IntransitiveVerb, lexicon.BuyVerb, lexicon.LendVerb, lexicon.ReportVerb, lexicon.SpentVerb)
	nounLength := words.Match(0, lexicon.Product, lexicon.Brand, lexicon.DurableGood)
	hasObject := len(words) > 2 && words.Is(1, lexicon.Determiner) && words[1].Normal != "a" // "oil the hinge", but "vitamin a"
	switch {
	case verbLength > 0 || nounLength > 0:
		return verbLength >= nounLength || hasObject
	case !words.At(0).IsUnlisted() || words[0].IsCapitalized():
		return false
	}
	return hasObject || hasVerbAffix(words[0].Normal) && (len(words) > 1 || !strings.HasSuffix(words[0].Normal, "in")) // "dustin"
}

func hasVerbAffix(word string) bool {
	const minAffixedLength = 6
	return len(word) >= minAffixedLength &&
		(slices.ContainsFunc(verbPrefixes, func(prefix string) bool { return strings.HasPrefix(word, prefix) }) ||
			slices.ContainsFunc(verbSuffixes, func(suffix string) bool { return strings.HasSuffix(word, suffix) }))
}

// restoreOmittedVerbs gives the second clause of "bayar listrik tgl 10 dan air tgl 15" the verb of the first.
func restoreOmittedVerbs(segments []segment) {
	for index := 1; index < len(segments); index++ {
		previous, next := segments[index-1], segments[index]
		length := previous.words.Match(0, lexicon.EntryVerb)
		if length == 0 || next.strength > separatorComma || previous.schedule.IsEmpty() || next.schedule.IsEmpty() || next.isPlanned || next.hasAmount() {
			continue
		}
		isBill := previous.words.Is(0, lexicon.PayVerb) && next.words.Skip(0, lexicon.BillNoun) == len(next.words)
		isPerson := startsWithPerson(previous.words[length:]) && startsWithPerson(next.words) && measureName(next.words) == len(next.words)
		if len(next.words) > 0 && (isBill || isPerson) && !startsWithAction(next.words) {
			next.words = slices.Concat(previous.words[:length], next.words)
			next.words[length].Separator = ' '
		}
	}
}
