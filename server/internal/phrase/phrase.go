// Package phrase finds the phrases of a lexicon in text, ignoring case and punctuation.
package phrase

import (
	"fmt"
	"slices"
	"strings"
	"unicode"

	"go.yaml.in/yaml/v3"
)

// IsSeparator reports whether char is neither a letter nor a digit.
func IsSeparator(char rune) bool {
	return !unicode.IsLetter(char) && !unicode.IsDigit(char)
}

// Tokenize returns the runs of letters and the runs of digits in text, in lower case.
func Tokenize(text string) []string {
	var tokens []string
	for word := range strings.FieldsFuncSeq(strings.ToLower(text), IsSeparator) {
		start, wasDigit := 0, false
		for offset, char := range word {
			isDigit := unicode.IsDigit(char)
			if offset > 0 && isDigit != wasDigit {
				tokens = append(tokens, word[start:offset])
				start = offset
			}
			wasDigit = isDigit
		}
		tokens = append(tokens, word[start:])
	}
	return tokens
}

// Index is a trie from phrases to labels.
type Index[Label ~string] struct {
	label    Label
	children map[string]*Index[Label]
}

// Match is an occurrence of a phrase at tokens[Start:End].
type Match[Label ~string] struct {
	Label      Label
	Start, End int
}

// MustParseIndex builds one index from YAML or JSON maps of labels to comma-separated phrases.
// It panics on an invalid source and on a phrase with two labels.
func MustParseIndex[Label ~string](sources ...[]byte) *Index[Label] {
	index := &Index[Label]{}
	for _, source := range sources {
		var phrasesByLabel map[Label]string
		if err := yaml.Unmarshal(source, &phrasesByLabel); err != nil {
			panic(fmt.Errorf("parse lexicon: %w", err))
		}
		for label, phrases := range phrasesByLabel {
			for text := range strings.SplitSeq(phrases, ",") {
				index.addPhrase(text, label)
			}
		}
	}
	return index
}

func (index *Index[Label]) addPhrase(text string, label Label) {
	node := index
	for _, token := range Tokenize(text) {
		if node.children == nil {
			node.children = map[string]*Index[Label]{}
		}
		if node.children[token] == nil {
			node.children[token] = &Index[Label]{}
		}
		node = node.children[token]
	}
	if node.label != "" && node.label != label {
		panic(fmt.Errorf("phrase %q has labels %q and %q", text, node.label, label))
	}
	node.label = label
}

// MatchPrefix returns the label and token count of the longest phrase that starts tokens,
// or zero values.
func (index *Index[Label]) MatchPrefix(tokens []string) (label Label, tokenCount int) {
	node := index
	for offset, token := range tokens {
		if node = node.children[token]; node == nil {
			break
		}
		if node.label != "" {
			label, tokenCount = node.label, offset+1
		}
	}
	return label, tokenCount
}

// GetLabel returns the label of the phrase that equals text, or "".
func (index *Index[Label]) GetLabel(text string) Label {
	tokens := Tokenize(text)
	if label, tokenCount := index.MatchPrefix(tokens); tokenCount == len(tokens) {
		return label
	}
	return ""
}

// GetTokenLabel is GetLabel for one result of Tokenize, which it need not tokenize again.
func (index *Index[Label]) GetTokenLabel(token string) Label {
	label, _ := index.MatchPrefix([]string{token})
	return label
}

// FindMatches returns the leftmost-longest, non-overlapping phrases in tokens.
func (index *Index[Label]) FindMatches(tokens []string) []Match[Label] {
	var matches []Match[Label]
	for start := 0; start < len(tokens); {
		label, tokenCount := index.MatchPrefix(tokens[start:])
		if tokenCount > 0 {
			matches = append(matches, Match[Label]{Label: label, Start: start, End: start + tokenCount})
		}
		start += max(tokenCount, 1)
	}
	return matches
}

// HasLabel reports whether one of the matches in tokens has label.
func (index *Index[Label]) HasLabel(tokens []string, label Label) bool {
	return slices.ContainsFunc(index.FindMatches(tokens), func(match Match[Label]) bool { return match.Label == label })
}

// FindLabel returns the label of the first match in text, or "".
func (index *Index[Label]) FindLabel(text string) Label {
	if matches := index.FindMatches(Tokenize(text)); len(matches) > 0 {
		return matches[0].Label
	}
	return ""
}

// CountMatchedTokens returns how many of tokens are part of a match.
func (index *Index[Label]) CountMatchedTokens(tokens []string) int {
	tokenCount := 0
	for _, match := range index.FindMatches(tokens) {
		tokenCount += match.End - match.Start
	}
	return tokenCount
}
