package lexicon

import (
	"slices"

	"github.com/samber/lo"
)

type vocabulary struct {
	root *Node
	// normalForms maps every recognized spelling to the word that the trie uses.
	normalForms map[string]*Word
}

// buildVocabulary registers forms in priority order: listed spellings, listed words, affixed verbs, typos.
func buildVocabulary(phrases []phrase) *vocabulary {
	v := &vocabulary{root: &Node{}, normalForms: map[string]*Word{}}
	spellings, phrases := lo.FilterReject(phrases, func(p phrase, _ int) bool { return p.class == spelling })
	for _, p := range spellings {
		v.addForms(p.value.Label, p.value.Label, p.words[0])
	}
	words := v.addListedWords(phrases)
	for _, p := range phrases {
		normalWords := lo.Map(p.words, func(word string, _ int) string { return v.normalForms[word].Normal })
		switch first := normalWords[0]; p.class {
		case verbRoot:
			v.addVerb(first, listAffixedForms(first))
		case verbStem:
			v.addVerb(first+"kan", lo.Without(listAffixedForms(first), first))
		default:
			v.root.insertPhrase(normalWords, p.class, p.value)
		}
	}
	for _, word := range words {
		v.addForms(v.normalForms[word].Normal, listTypos(word)...)
	}
	for _, word := range v.normalForms {
		word.Node = v.root.children[word.Normal]
	}
	return v
}

// addListedWords registers and returns the words of phrases. A word that is listed only
// inside a longer phrase maps to its stem, so "office hours" does not hide "hour".
func (v *vocabulary) addListedWords(phrases []phrase) []string {
	var words []string
	for _, p := range phrases {
		words = append(words, p.words...)
		if len(p.words) == 1 {
			v.addForms(p.words[0], p.words[0])
		}
	}
	words = lo.Uniq(words)
	slices.SortStableFunc(words, func(a, b string) int { return len(a) - len(b) })
	for _, word := range words {
		if stem := v.findStem(word); stem != nil {
			v.addForms(stem.Normal, word)
		} else {
			v.addForms(word, word)
		}
	}
	return words
}

// addVerb maps forms to normalForm. A form that another class lists stays a word of its own, and is a verb too.
func (v *vocabulary) addVerb(normalForm string, forms []string) {
	for _, form := range forms {
		v.addForms(normalForm, form)
		if v.normalForms[form].Normal == form {
			v.root.insertPhrase([]string{form}, Verb, Value{})
		}
	}
}

// addForms maps each form that has no mapping yet to normalForm.
func (v *vocabulary) addForms(normalForm string, forms ...string) {
	word := &Word{Normal: normalForm}
	for _, form := range forms {
		if _, exists := v.normalForms[form]; !exists {
			v.normalForms[form] = word
		}
	}
}
