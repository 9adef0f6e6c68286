package parser

import (
	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/temporal"
	"beres/server/internal/parser/token"
)

// maxEntryWordCount bounds the description between two amounts or times of a list.
const maxEntryWordCount = 4

// insertOmittedCommas separates the entries of "kopi 20rb roti 15rb", "beli susu bayar listrik" and "jam 7 antar anak jam 9 rapat".
func (m *message) insertOmittedCommas(line token.List) token.List {
	var separated token.List
	var schedule temporal.Expression // Of the tokens since the latest separator.
	start := 0
	for index := 1; index < len(line); index++ {
		previous := &line[index-1]
		if previous.Kind == token.Temporal {
			schedule.Merge(&m.expressions[previous.Value])
		} else if !schedule.IsEmpty() && isScheduleSeparator(line[index-1:index]) {
			schedule = temporal.Expression{} // A typed separator has already ended the entry.
		}
		startsPricedEntry := previous.Kind == token.Amount && line[0].Kind != token.Amount && measureDescription(line[index:], token.Amount) > 0
		if startsPricedEntry || startsVerbEntry(line, index) || !schedule.IsEmpty() && m.startsScheduledEntry(line, index, &schedule) {
			separated = append(append(separated, line[start:index]...), token.Token{Kind: token.Punctuation, Text: ","})
			start, schedule = index, temporal.Expression{}
		}
	}
	if start == 0 {
		return line
	}
	return append(separated, line[start:]...)
}

// startsScheduledEntry reports whether an action with a second date or time starts at index. previous holds the first.
// The entries of one line either all start or all end with their schedule.
func (m *message) startsScheduledEntry(line token.List, index int, previous *temporal.Expression) bool {
	const maxPhraseCount = 3 // "besok pagi jam 7"
	actionIndex, phraseIndex := index, index
	switch {
	case line[0].Kind == token.Temporal && line[index-1].IsAlphanumeric() && !line.Is(index-1, lexicon.Preposition, lexicon.Determiner, lexicon.Self, lexicon.Request):
		for actionIndex < index+maxPhraseCount && line.At(actionIndex).Kind == token.Temporal {
			actionIndex++
		}
	case line[index-1].Kind == token.Temporal && startsWithAction(line) && !line.Is(0, lexicon.Request, lexicon.MoveVerb, lexicon.ScheduleVerb):
		phraseIndex += measureDescription(line[index:], token.Temporal)
	}
	return actionIndex != phraseIndex && previous.ConflictsWith(&m.expressions[line[phraseIndex].Value]) &&
		startsWithAction(line[actionIndex:]) && !line.Is(actionIndex, lexicon.Preposition, lexicon.MoveVerb, lexicon.PostponeVerb, lexicon.Request)
}

// objectClasses are the nouns that complete an entry's verb.
var objectClasses = []lexicon.Class{lexicon.Product, lexicon.Brand, lexicon.BillNoun, lexicon.DurableGood, lexicon.EntryObject, lexicon.Relative}

// entryVerbs rejects most words with one test.
var entryVerbs = lexicon.NewClassSet(lexicon.EntryVerb, lexicon.ModifierVerb)

// startsVerbEntry reports whether a verb with an object starts at index, directly after another verb and its object.
func startsVerbEntry(line token.List, index int) bool {
	if !line.CanStart(index, &entryVerbs) || line.Match(index-1, lexicon.FixedPhrase, lexicon.Product) > 1 {
		return false
	}
	verbEnd := index + line.Match(index, lexicon.EntryVerb, lexicon.ModifierVerb)
	objectStart := index - line[:index].MatchSuffix(objectClasses...)
	previous := line[:objectStart-line[:objectStart].MatchSuffix(lexicon.Determiner)]
	// "bayar parkir ambil paket 5rb" describes one expense.
	hasAmount := measureDescription(line[index:], token.Amount) > 0
	if verbEnd == index || objectStart == index || hasAmount || previous.MatchSuffix(lexicon.EntryVerb, lexicon.ModifierVerb) == 0 {
		return false
	}
	if line.Is(index, lexicon.ModifierVerb) {
		return previous.MatchSuffix(lexicon.BuyVerb) == 0 && line.Is(line.Skip(verbEnd, lexicon.Determiner), objectClasses...)
	}
	return line.At(verbEnd).IsAlphanumeric() && !line.Is(verbEnd, lexicon.Preposition, lexicon.Continuation, lexicon.TrailingFiller, lexicon.Manner)
}

// measureDescription returns the token count of the few words before the next token of kind, or zero when they are no entry of their own.
func measureDescription(words token.List, kind token.Kind) int {
	length := words[:min(len(words), maxEntryWordCount+1)].FindKind(kind)
	if length < 1 || words[0].Kind != token.Word || words.Is(0, lexicon.Preposition, lexicon.Continuation) {
		return 0
	}
	if end, _, _ := findSeparator(words[:length], 0); end < length || words[:length].Contains(lexicon.AmountDetail, lexicon.GoalMarker) {
		return 0
	}
	return length
}
