package lexicon

import (
	"slices"

	"github.com/samber/lo"
)

type vocabulary struct {
	root *Node
	// normalForms maps every recognized spelling to the word that the trie uses.
	normalForms map[string]*Word
	// words is keyed by Normal.
	words map[string]*Word
}

// buildVocabulary registers forms in priority order: listed spellings, listed words, affixed verbs, typos.
func buildVocabulary(phrases []phrase) *vocabulary {
	v := &vocabulary{root: &Node{}, normalForms: map[string]*Word{}, words: map[string]*Word{}}
	spellings, phrases := lo.FilterReject(phrases, func(p phrase, _ int) bool { return p.class == spelling })
	for _, p := range spellings {
		v.addForms(p.value.Label, p.value.Label, p.words[0])
	}
	words := v.addListedWords(phrases)
	for _, p := range phrases {
		switch first := v.normalForms[p.words[0]].Normal; p.class {
		case verbRoot:
			v.addVerb(first, listAffixedForms(first))
		case verbStem:
			v.addVerb(first+"kan", lo.Without(listAffixedForms(first), first))
		default:
			v.root.insertPhrase(lo.Map(p.words, func(word string, _ int) WordID { return v.normalForms[word].ID }), p.class, p.value)
		}
	}
	v.addMisspellings(words, phrases)
	for _, word := range v.words {
		word.Node = v.root.findChild(word.ID)
	}
	return v
}

// addMisspellings registers the typos of words, and the chat spellings of the phrases that decide an item's type.
func (v *vocabulary) addMisspellings(words []string, phrases []phrase) {
	for _, word := range words {
		v.addForms(v.normalForms[word].Normal, listTypos(word)...)
	}
	for _, p := range phrases {
		word := p.words[0]
		if len(p.words) == 1 && slices.Contains([]Class{verbRoot, Product, NounEvent, BillNoun}, p.class) {
			v.addForms(v.normalForms[word].Normal, listShortTypos(word)...)
		}
		if root := getJakartaForm(word); p.class == verbRoot && root != word {
			v.addForms(v.normalForms[word].Normal, listAffixedForms(root)...)
		}
	}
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
		if word := v.normalForms[form]; word.Normal == form {
			v.root.insertPhrase([]WordID{word.ID}, Verb, Value{})
		}
	}
}

// addForms maps each form that has no mapping yet to normalForm.
func (v *vocabulary) addForms(normalForm string, forms ...string) {
	word, exists := v.words[normalForm]
	if !exists {
		word = &Word{Normal: normalForm, ID: WordID(len(v.words) + 1)}
		v.words[normalForm] = word
	}
	for _, form := range forms {
		if _, exists := v.normalForms[form]; !exists {
			v.normalForms[form] = word
		}
	}
}
