package parser

import (
	"strings"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// startsWithAction reports whether words starts with a verb or an event, and so can be an item of its own.
func startsWithAction(words token.List) bool {
	length := words.Match(0, lexicon.NounEvent, lexicon.TimedEvent, lexicon.SocialActivity, lexicon.AttendVerb, lexicon.DonePrefix)
	return length > words.Match(0, lexicon.Product, lexicon.DurableGood) || startsWithVerb(words)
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
	if len(word) < minAffixedLength || words[0].IsCapitalized() || !words[0].IsUnlisted() {
		return false
	}
	return strings.HasSuffix(word, "kan") || strings.HasSuffix(word, "in") ||
		strings.HasPrefix(word, "ng") || strings.HasPrefix(word, "meng") || strings.HasPrefix(word, "meny") || strings.HasPrefix(word, "memper")
}
