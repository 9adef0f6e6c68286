package textmatch

import (
	_ "embed"
	"strings"
	"unicode"

	"github.com/samber/lo"
	"golang.org/x/text/runes"
	"golang.org/x/text/unicode/norm"

	"beres/server/internal/phrase"
)

const (
	// minStemLength keeps short words such as "buku" and "gas" whole.
	minStemLength = 3

	roleStop    = "stop"
	roleGeneric = "generic"
)

var (
	//go:embed synonyms.yaml
	synonymsFile []byte
	//go:embed relations.json
	relationsFile []byte
	//go:embed roles.yaml
	rolesFile []byte

	synonyms = phrase.MustParseIndex[string](synonymsFile, relationsFile)
	roles    = phrase.MustParseIndex[string](rolesFile)
)

func isGeneric(term string) bool {
	return roles.GetTokenLabel(term) == roleGeneric
}

// getStem removes a possessive or plural suffix from a word that is not in a lexicon.
func getStem(word string) string {
	if synonyms.GetTokenLabel(word) != "" || roles.GetTokenLabel(word) != "" {
		return word
	}
	for _, suffix := range []string{"nya", "ku", "s"} {
		if stem, ok := strings.CutSuffix(word, suffix); ok && len(stem) >= minStemLength {
			return getStem(stem)
		}
	}
	return word
}

// splitTerms returns the distinct stems of text, with synonyms made equal and without stop words.
func splitTerms(text string) []string {
	unaccented := runes.Remove(runes.In(unicode.Mn)).String(norm.NFD.String(text))
	stems := lo.Map(phrase.Tokenize(unaccented), func(word string, _ int) string { return getStem(word) })
	terms := make([]string, 0, len(stems))
	for len(stems) > 0 {
		canonical, stemCount := synonyms.MatchPrefix(stems)
		if stemCount > 0 {
			terms = append(terms, strings.Fields(canonical)...)
		} else if roles.GetTokenLabel(stems[0]) != roleStop {
			terms = append(terms, stems[0])
		}
		stems = stems[max(stemCount, 1):]
	}
	return lo.Uniq(terms)
}
