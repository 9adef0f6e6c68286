package token

import (
	"slices"
	"strings"

	"beres/server/internal/parser/lexicon"
)

// maxSuffixLength bounds the backward search of MatchSuffix, in tokens.
const maxSuffixLength = 8

// List is a token sequence. Its methods accept any index, so grammar rules need no bounds checks.
type List []Token

var outOfRange Token

// At returns the token at index for reading. Its Kind is None when index is out of range.
func (l List) At(index int) *Token {
	if uint(index) >= uint(len(l)) {
		return &outOfRange
	}
	return &l[index]
}

// Lookup returns the value and token count of the longest phrase of class that starts at index.
func (l List) Lookup(index int, class lexicon.Class) (value lexicon.Value, length int) {
	node := l.At(index).node
	for end := index + 1; node.CanReach(class); end++ {
		if node.IsTerminal(class) {
			value, length = node.GetValue(class), end-index
		}
		node = node.GetChild(l.At(end).wordID)
	}
	return value, length
}

// Match returns the token count of the longest phrase of any of classes that starts at index.
func (l List) Match(index int, classes ...lexicon.Class) (length int) {
	node := l.At(index).node
	for end := index + 1; node != nil; end++ {
		canReach := false
		for _, class := range classes {
			if !node.CanReach(class) {
				continue
			}
			if canReach = true; node.IsTerminal(class) {
				length = end - index
				break
			}
		}
		if !canReach {
			break
		}
		node = node.GetChild(l.At(end).wordID)
	}
	return length
}

// CanStart reports whether the token at index is the first word of any phrase of classes. It is a fast filter for Match.
func (l List) CanStart(index int, classes *lexicon.ClassSet) bool {
	return l.At(index).node.CanReachAny(classes)
}

// CanContain is CanStart for any index. It is a fast filter for Contains.
func (l List) CanContain(classes *lexicon.ClassSet) bool {
	for index := range l {
		if l[index].node.CanReachAny(classes) {
			return true
		}
	}
	return false
}

// MatchSuffix returns the token count of the longest phrase of any of classes that ends the list.
func (l List) MatchSuffix(classes ...lexicon.Class) int {
	for length := min(len(l), maxSuffixLength); length > 0; length-- {
		if l[len(l)-length].canStart(classes) && l.Match(len(l)-length, classes...) == length {
			return length
		}
	}
	return 0
}

// Is reports whether a phrase of any of classes starts at index.
func (l List) Is(index int, classes ...lexicon.Class) bool {
	return l.Match(index, classes...) > 0
}

// Skip returns the index after the consecutive phrases of classes that start at index.
func (l List) Skip(index int, classes ...lexicon.Class) int {
	for {
		length := l.Match(index, classes...)
		if length == 0 {
			return index
		}
		index += length
	}
}

// Find returns the bounds of the first phrase of any of classes. Both are -1 when there is none.
func (l List) Find(classes ...lexicon.Class) (start, end int) {
	for index := range l {
		if !l[index].canStart(classes) {
			continue
		}
		if length := l.Match(index, classes...); length > 0 {
			return index, index + length
		}
	}
	return -1, -1
}

// Contains reports whether the list has a phrase of any of classes.
func (l List) Contains(classes ...lexicon.Class) bool {
	start, _ := l.Find(classes...)
	return start >= 0
}

// FindKind returns the index of the first token of kind, or -1.
func (l List) FindKind(kind Kind) int {
	for index := range l {
		if l[index].Kind == kind {
			return index
		}
	}
	return -1
}

// FindSymbol returns the index of the first punctuation token that is one of symbols, or -1.
func (l List) FindSymbol(symbols string) int {
	return slices.IndexFunc(l, func(t Token) bool { return t.IsSymbol(symbols) })
}

// RemoveRange returns a copy without the tokens from start up to end.
func (l List) RemoveRange(start, end int) List {
	result := slices.Concat(l[:start], l[end:])
	if start < len(result) && result[start].Kind != Punctuation {
		result[start].Separator = ' '
	}
	return result
}

// RemovePhrases returns a copy without the phrases of classes.
func (l List) RemovePhrases(classes ...lexicon.Class) List {
	result := make(List, 0, len(l))
	for index := l.Skip(0, classes...); index < len(l); index = l.Skip(index+1, classes...) {
		result = append(result, l[index])
	}
	return result
}

// Collapse returns one token of kind that has the text of the whole list.
func (l List) Collapse(kind Kind, value int64) Token {
	return Token{Kind: kind, Separator: l.At(0).Separator, Text: l.String(), Value: value}
}

// String returns the tokens as typed, with each run of white space reduced to one space.
func (l List) String() string {
	if len(l) == 1 {
		return l[0].Text
	}
	var builder strings.Builder
	builder.Grow(2 * estimatedTokenLength * len(l))
	for index := range l {
		if index > 0 && l[index].Separator != 0 {
			builder.WriteByte(l[index].Separator)
		}
		builder.WriteString(l[index].Text)
	}
	return builder.String()
}
