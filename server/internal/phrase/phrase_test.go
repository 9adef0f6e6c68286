package phrase_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"beres/server/internal/phrase"
)

var index = phrase.MustParseIndex[string]([]byte("housing: rumah\nfood: rumah makan, kopi"))

func TestTokenizeSplitsLettersFromDigits(t *testing.T) {
	assert.Equal(t, []string{"00", "00", "soto", "kafé"}, phrase.Tokenize("00.00SOTO, Kafé"))
}

func TestFindMatchesPrefersTheLongestPhrase(t *testing.T) {
	expected := []phrase.Match[string]{{Label: "food", Start: 1, End: 3}, {Label: "housing", Start: 4, End: 5}}
	assert.Equal(t, expected, index.FindMatches(phrase.Tokenize("di Rumah Makan dekat rumah")))
}

func TestGetLabelNeedsTheWholeText(t *testing.T) {
	assert.Equal(t, "food", index.GetLabel("KOPI."))
	assert.Empty(t, index.GetLabel("kopi susu"))
}

func TestMustParseIndexRejectsAPhraseWithTwoLabels(t *testing.T) {
	assert.Panics(t, func() { phrase.MustParseIndex[string]([]byte("food: kopi\ngroceries: kopi")) })
}
