// Package token splits a message into tokens and matches them against the lexicon.
package token

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"beres/server/internal/parser/lexicon"
)

// Kind is the lexical category of a Token.
type Kind uint8

// The token kinds. Amount and Temporal tokens replace a recognized phrase in a later stage.
const (
	None Kind = iota
	Word
	Number
	Punctuation
	Emoji
	LineBreak
	Amount
	Temporal
)

// Token is a word, number, symbol or recognized phrase.
type Token struct {
	Kind Kind
	// Separator precedes Text in the message: a space, a hyphen inside a compound word, or zero.
	Separator byte
	wordID    lexicon.WordID
	// Text is as typed.
	Text string
	// Normal is the form that the lexicon lists.
	Normal string
	// Value is the minor units of an Amount, the index of a Temporal token's expression,
	// or the value of a Number. It is -1 for a Number that is not a 32-bit integer.
	Value int64
	node  *lexicon.Node
}

// canStart is an inlined filter that spares most calls of List.Match.
func (t *Token) canStart(classes []lexicon.Class) bool {
	for _, class := range classes {
		if t.node == nil || t.node.CanReach(class) {
			return t.node != nil
		}
	}
	return false
}

// IsCapitalized reports whether the token is a word that starts with an upper-case letter.
func (t *Token) IsCapitalized() bool {
	first, _ := utf8.DecodeRuneInString(t.Text)
	return t.Kind == Word && unicode.IsUpper(first)
}

// IsTitleCase reports whether the token is capitalized and is neither an acronym nor a code.
func (t *Token) IsTitleCase() bool {
	return t.IsCapitalized() && strings.ContainsFunc(t.Text, unicode.IsLower) && !t.HasDigit()
}

// IsPossessive reports whether Text ends with an apostrophe and "s".
func (t *Token) IsPossessive() bool {
	return strings.HasSuffix(t.Text, "'s") || strings.HasSuffix(t.Text, "’s")
}

// HasDigit reports whether Text contains a digit.
func (t *Token) HasDigit() bool {
	return strings.ContainsFunc(t.Text, isDigit)
}

// IsUnlisted reports whether the token is a word that starts no lexicon phrase.
func (t *Token) IsUnlisted() bool {
	return t.Kind == Word && t.node == nil
}

// IsAlphanumeric reports whether the token is a Word or a Number.
func (t *Token) IsAlphanumeric() bool {
	return t.Kind == Word || t.Kind == Number
}

// IsSymbol reports whether the token is one of the punctuation characters in symbols.
func (t *Token) IsSymbol(symbols string) bool {
	return t.Kind == Punctuation && strings.Contains(symbols, t.Text)
}
