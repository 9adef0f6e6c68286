package parser

import (
	"slices"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

const (
	maxNameWordCount = 4
	// maxNameListLength is in tokens, and fits about six names with their separators.
	maxNameListLength = 12
)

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
	end := start + measureNames(words[start:])
	return words[start:end], words.RemoveRange(start, end)
}

// measureNames is measureName for a list: "Budi, Sari dan Tono".
func measureNames(words token.List) int {
	length := measureName(words)
	for length > 0 && length < maxNameListLength {
		strength, separatorLength := matchSeparator(words, length)
		next := length + separatorLength
		if strength == separatorNone || strength > separatorComma || !startsWithPerson(words[next:]) && !words.At(next).IsUnlisted() && !words.At(next).IsTitleCase() {
			break
		}
		length = next + measureName(words[next:])
	}
	return length
}

// findLikeliestName returns the index of a capitalized word, else of an honorific, relative or unlisted word, else zero.
func findLikeliestName(words token.List) int {
	if index := slices.IndexFunc(words, func(t token.Token) bool { return t.IsTitleCase() }); index >= 0 {
		return index - words[:index].MatchSuffix(lexicon.Honorific, lexicon.BusinessNoun)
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
	length := max(1, words.Match(0, lexicon.Honorific))
	if length == 1 && words.Is(0, lexicon.Honorific, lexicon.BusinessNoun) && (words.At(1).IsUnlisted() || words.At(1).IsCapitalized()) {
		length++
	}
	for length < maxNameWordCount && words.At(length).IsTitleCase() && trimPossessive(words[length-1].Text) == words[length-1].Text {
		length++
	}
	return length
}

// isPersonName reports whether words can name somebody other than the user.
func isPersonName(words token.List) bool {
	firstEnd, _, _ := findSeparator(words, 0) // Several names may be listed.
	if len(words) == 0 || firstEnd > maxNameWordCount || len(words) > maxNameListLength || words[0].Kind != token.Word || words.Is(0, lexicon.Self, lexicon.PayVerb) {
		return false
	}
	_, overflow := splitTitle(words.String())
	return overflow == "" && (!words.Is(0, lexicon.Verb) || len(words) == 1 && words[0].IsCapitalized() && !words.Is(0, lexicon.PlannedPaymentVerb))
}

// trimRole returns the name in "my cousin Dita" and "temen gw Andi", and "brother" for "my brother".
func trimRole(name token.List) token.List {
	name = name[name.Match(0, lexicon.Determiner):]
	if !name.Is(0, lexicon.Relative) {
		return name
	}
	rest := name[name.Skip(1, lexicon.Self, lexicon.Auxiliary):]
	switch {
	case len(rest) == 0:
		return name[:1]
	case rest[0].IsTitleCase() && (len(rest) < len(name)-1 || !name.Is(0, lexicon.Honorific) && !name[0].IsCapitalized()):
		return rest
	}
	return name
}

// startsWithPerson reports whether words starts with an honorific, a relative or a capitalized unlisted word.
func startsWithPerson(words token.List) bool {
	return words.Is(0, lexicon.Honorific, lexicon.Relative) || words.At(0).IsUnlisted() && words[0].IsTitleCase()
}
