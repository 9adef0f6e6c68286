package parser

import (
	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// separator is the strength of a possible boundary between two items.
type separator int

const (
	separatorNone        separator = iota
	separatorCompanion             // "sama", which also means "with"
	separatorConjunction           // "dan", "&"
	separatorComma
	separatorSequence // "lalu", "then"
	separatorSentence // ".", ";"
)

// findSeparator returns the end of the segment at start, the start of the next one, and the strongest separator between them.
func findSeparator(line token.List, start int) (end, next int, strength separator) {
	isInBrackets := false
	for end = start; end < len(line); end += max(1, line.Match(end, lexicon.FixedPhrase)) {
		isInBrackets = line[end].IsSymbol("(") || isInBrackets && !line[end].IsSymbol(")")
		for next = end; !isInBrackets; {
			candidate, length := matchSeparator(line, next)
			if length == 0 {
				break
			}
			strength, next = max(strength, candidate), next+length
		}
		if next > end {
			if line[end].IsSymbol("?!") {
				end++
			}
			return end, next, strength
		}
	}
	return len(line), len(line), separatorNone
}

// separatorWords rejects most words with one test.
var separatorWords = lexicon.NewClassSet(lexicon.Sequence, lexicon.Conjunction, lexicon.Companion)

func matchSeparator(line token.List, index int) (strength separator, length int) {
	current := line.At(index)
	if current.Separator == '-' || current.Kind != token.Punctuation && current.Kind != token.Emoji && !line.CanStart(index, &separatorWords) {
		return separatorNone, 0
	}
	isSpaced := current.Separator == ' ' && line.At(index+1).Separator == ' '
	switch {
	case current.IsSymbol(".") && isInitial(line.At(index-1)) && line.At(index+1).Kind == token.Word && !startsWithVerb(line[index+1:]):
		return separatorNone, 0
	case current.IsSymbol(";.!?•|"), current.IsSymbol("-") && line.At(index+1).IsSymbol("-"):
		return separatorSentence, 1
	case current.IsSymbol(","), current.Kind == token.Emoji, current.IsSymbol("/") && isSpaced:
		return separatorComma, 1
	case current.IsSymbol("-–—") && isSpaced && index > 0:
		return separatorConjunction, 1
	case line.Is(index, lexicon.Sequence):
		return separatorSequence, line.Match(index, lexicon.Sequence)
	case line.Is(index, lexicon.Conjunction):
		return separatorConjunction, line.Match(index, lexicon.Conjunction)
	case current.Normal == "sama":
		return separatorCompanion, 1
	}
	return separatorNone, 0
}

// isInitial recognizes the "c" of "John C. and his wife".
func isInitial(word *token.Token) bool {
	return word.Kind == token.Word && len(word.Text) == 1
}
