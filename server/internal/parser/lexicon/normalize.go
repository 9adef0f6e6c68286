package lexicon

import (
	"slices"
	"strings"
	"unicode"
)

const (
	// In a shorter word, one typo too often spells another real word.
	minTypoWordLength    = 7
	minDoubledWordLength = 5
	acronymLength        = 2
	minStemLength        = 3
)

// inflections pairs a possessive or plural suffix with its replacement.
var inflections = [][2]string{{"nya", ""}, {"ku", ""}, {"mu", ""}, {"lah", ""}, {"2", ""}, {"s", ""}, {"es", ""}, {"ies", "y"}}

// nasalPrefixes maps a root's first letter to its form after the Indonesian meN- prefix.
var nasalPrefixes = map[byte]string{
	'b': "mb", 'f': "mf", 'p': "m", 'c': "nc", 'd': "nd", 'j': "nj", 't': "n", 's': "ny", 'k': "ng",
	'g': "ngg", 'h': "ngh", 'a': "nga", 'e': "nge", 'i': "ngi", 'o': "ngo", 'u': "ngu",
}

// WordID identifies a normalized word. It is zero for a word that no phrase contains.
type WordID uint32

// Word is a normalized word.
type Word struct {
	Normal string
	ID     WordID
	// Node holds the phrases that start with the word. It is nil when there are none.
	Node *Node
}

// Lookup returns the word whose normal form is exactly text.
func Lookup(text string) Word {
	if word, exists := getVocabulary().words[text]; exists {
		return *word
	}
	return Word{Normal: text}
}

// Normalize returns the form of text that the lexicon lists, or text in lower case when there is none.
func Normalize(text string) Word {
	v := getVocabulary()
	if normalForm, exists := v.normalForms[text]; exists {
		return *normalForm
	}
	word := strings.Map(foldLetter, text)
	if len(text) == acronymLength && text == strings.ToUpper(text) {
		return Lookup(word) // "HR" is not the chat spelling of "hari".
	}
	if word != text && v.normalForms[word] != nil {
		return *v.normalForms[word]
	}
	if stem := v.findStem(word); stem != nil {
		return *stem
	}
	// Chat repeats letters for emphasis: "besoook". One doubled letter inside a short word or a name is ordinary spelling.
	letters := slices.Compact([]byte(word))
	mayBeTypo := len(letters) >= minDoubledWordLength && word == text
	if len(letters) < len(word)-1 || len(letters) < len(word) && (mayBeTypo || word[len(word)-1] == word[len(word)-2]) {
		if normalForm, exists := v.normalForms[string(letters)]; exists {
			return *normalForm
		}
	}
	return Word{Normal: word}
}

// foldLetter is a strings.Map function that converts to lower case and removes apostrophes.
func foldLetter(letter rune) rune {
	if letter == '\'' || letter == '’' {
		return -1
	}
	return unicode.ToLower(letter)
}

// findStem returns the normal form of word without a possessive or plural suffix, or nil.
func (v *vocabulary) findStem(word string) *Word {
	for _, inflection := range inflections {
		if stem, hasSuffix := strings.CutSuffix(word, inflection[0]); hasSuffix && len(stem) >= minStemLength {
			if normalForm, exists := v.normalForms[stem+inflection[1]]; exists {
				return normalForm
			}
		}
	}
	return nil
}

// listAffixedForms returns the formal and colloquial forms of an Indonesian verb root.
func listAffixedForms(root string) []string {
	nasal := root
	if prefix, exists := nasalPrefixes[root[0]]; exists {
		nasal = prefix + root[1:]
	}
	var forms []string
	for _, stem := range []string{root, nasal, "me" + nasal, "mem" + root, "nge" + root, "menge" + root, "di" + root, "ber" + root} {
		forms = append(forms, stem, stem+"kan", stem+"in")
	}
	return append(forms, "me"+nasal+"i")
}

// listTypos returns word with one inner letter deleted or swapped with the next letter.
func listTypos(word string) []string {
	if len(word) < minTypoWordLength {
		return nil
	}
	var typos []string
	for index := 2; index < len(word)-1; index++ {
		swapped := []byte(word)
		swapped[index], swapped[index+1] = swapped[index+1], swapped[index]
		typos = append(typos, word[:index]+word[index+1:], string(swapped))
	}
	return typos
}

// listShortTypos returns word without its first vowel, as chat abbreviates "minum", and with its first two inner letters swapped.
func listShortTypos(word string) []string {
	const minLength, vowels = 5, "aeiou"
	isVowel := func(index int) bool { return strings.IndexByte(vowels, word[index]) >= 0 }
	if len(word) < minLength || isVowel(0) || !isVowel(1) || isVowel(2) || !isVowel(3) {
		return nil
	}
	return []string{word[:1] + word[2:], word[:1] + word[2:3] + word[1:2] + word[3:]}
}

// getJakartaForm returns "lipet" for "lipat", and root itself when its last syllable does not change.
func getJakartaForm(root string) string {
	const minLength = 5
	last := len(root) - 1
	if len(root) < minLength || root[last-1] != 'a' || !strings.ContainsRune("lmnprst", rune(root[last])) {
		return root
	}
	return root[:last-1] + "e" + root[last:]
}
