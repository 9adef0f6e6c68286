package category

import (
	"slices"
	"strings"
	"unicode"

	"beres/server/internal/phrase"
)

const maxKeyTokenCount = 4

// GetMerchantKey returns the part of description that is the same in every transaction with one
// merchant or person: no channel, date, reference number or city. The key of a key is that key.
func GetMerchantKey(description string) string {
	tokens := phrase.Tokenize(description)
	if match := findFirstMatch(merchants, tokens); match.Label != "" {
		return strings.Join(tokens[match.Start:match.End], " ")
	}
	words := getWords(description)
	if nameWords := removeRoleWords(words); len(nameWords) > 0 {
		words = nameWords
	}
	key := strings.Join(words[:min(len(words), maxKeyTokenCount)], " ")
	if key == description {
		return key
	}
	// Removing words can bring the parts of another phrase together.
	return GetMerchantKey(key)
}

// getWords drops numbers and codes such as WS28178, and keeps SOTO of "00000.00SOTO".
func getWords(description string) []string {
	var words []string
	for field := range strings.FieldsFuncSeq(strings.ToLower(description), phrase.IsSeparator) {
		word := strings.TrimLeftFunc(field, unicode.IsDigit)
		if word != "" && !strings.ContainsFunc(word, unicode.IsDigit) {
			words = append(words, word)
		}
	}
	return words
}

func removeRoleWords(words []string) []string {
	remaining := slices.Clone(words)
	for _, match := range slices.Backward(roles.FindMatches(words)) {
		if match.Label != roleWallet {
			remaining = slices.Delete(remaining, match.Start, match.End)
		}
	}
	return remaining
}
