package parser

import (
	"cmp"
	"slices"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// maxListNameLength bounds the words of a list's own name: "to my spring cleaning list".
const maxListNameLength = 3

// destination is the list or calendar that words[start:end] names.
type destination struct {
	start, end int
	listType   ItemType
	// hasOwnName is set by a word that says nothing about the type of the list.
	hasOwnName bool
}

// extractDestination removes "add ... to my shopping list" from around the title, and sets listType.
func (c *clause) extractDestination() {
	found, ok := findDestination(c.words)
	if !ok || isRecordEdit(c) {
		return
	}
	before, after := c.words[:found.start], c.words[found.end:]
	isAdded := before.Is(0, lexicon.AddVerb) || before.MatchSuffix(lexicon.AddVerb, lexicon.DestinationLink) > 0
	if isQuestion(c) && (!c.isPolite || !isAdded) || !isAdded && c.words.Is(0, lexicon.ReportVerb, lexicon.CancelVerb) {
		return
	}
	entry := trimAddVerbs(before)
	var listName, remark token.List
	if found.hasOwnName {
		listName = c.words[found.start:found.end]
	}
	if len(entry) == 0 {
		// "on my list, please add milk"
		if verbStart, verbEnd := after.Find(lexicon.AddVerb); verbStart >= 0 && verbStart <= maxListNameLength && !isAdded {
			remark, after, isAdded = trimPhrases(after[:verbStart], lexicon.LeadingFiller), after[verbEnd:], true
		}
		entry, after = after, nil
	} else if found.listType != TypeAppointment {
		switch rest := trimSymbols(after); {
		case rest.Is(0, lexicon.Subordinator, lexicon.Self):
			remark, after = rest, nil // "because I'm out of it"
		case !after.At(0).IsAlphanumeric(), after.Is(0, lexicon.Purpose, lexicon.Conjunction, lexicon.TrailingFiller, lexicon.TrailingRequest, lexicon.Thanks):
		case isAdded:
			remark, after, found.hasOwnName = rest, nil, true // "ke daftar belanja lebaran"
		default:
			return // The words name a place: "go to the grocery store".
		}
	}
	if !found.receivesEntry(entry, isAdded) {
		return
	}
	c.words, c.remark = slices.Concat(entry, after), joinText(c.remark, slices.Concat(listName, remark).String())
	c.listType, c.hasDestination, c.isRequest, c.isPlanned = cmp.Or(found.listType, TypeTask), true, true, true
	c.trimWords()
}

// receivesEntry separates the user's lists in Beres from those of "tambahkan Budi ke daftar tamu" and "work on the checklist".
func (d *destination) receivesEntry(entry token.List, isAdded bool) bool {
	entry = entry[entry.Match(0, lexicon.Determiner):]
	isProduct := isProductName(entry[entry.Match(0, lexicon.FetchVerb, lexicon.BuyVerb):], true)
	switch {
	case d.listType == TypeAppointment:
		return isAdded || !startsWithVerb(entry) || entry.Is(0, lexicon.BuyVerb) || hasEvent(entry, lexicon.NounEvent, lexicon.TimedEvent)
	case d.listType != "":
		return isAdded || len(entry) == 0 || entry.Match(0, lexicon.AttendVerb) < len(entry) // Not "go to the grocery".
	case d.hasOwnName:
		return isAdded && (isProduct || len(entry) > 1 && startsWithAction(entry))
	}
	return isAdded || isProduct
}

// trimAddVerbs turns "add milk" and "milk needs to be added" into "milk".
func trimAddVerbs(words token.List) token.List {
	words = trimPhrases(words, lexicon.DestinationLink)
	if length := words.Match(0, lexicon.AddVerb); length >= words.Match(0, lexicon.Verb) {
		words = words[length:]
	}
	return trimPhrases(words[:len(words)-words.MatchSuffix(lexicon.AddVerb)], lexicon.DestinationLink)
}

func startsWithDestination(words token.List) bool {
	_, isContainer := readContainer(words, 0)
	return isContainer || words.Is(0, lexicon.Destination)
}

func findDestination(words token.List) (destination, bool) {
	if !words.Contains(lexicon.Container, lexicon.Destination) {
		return destination{}, false
	}
	for index := range words {
		if found, ok := readContainer(words, index); ok {
			return found, true
		}
		if value, length := words.Lookup(index, lexicon.Destination); length > 0 {
			return destination{start: index, end: index + length, listType: ItemType(value.Label)}, true
		}
	}
	return destination{}, false
}

// readContainer reads a preposition and a list or calendar with its qualifiers: "on my list of chores", "ke daftar belanja saya".
func readContainer(words token.List, start int) (found destination, ok bool) {
	index := start + words.Match(start, lexicon.ContainerLink)
	if index == start {
		return found, false
	}
	found.start = start
	hasDeterminer := words.Is(index, lexicon.Determiner, lexicon.Pronoun)
	index = words.Skip(index, lexicon.Determiner, lexicon.Pronoun)
	for nameLength := 0; !words.Is(index, lexicon.Container); {
		if length := found.addQualifier(words, index, lexicon.ListModifier); length > 0 {
			index += length
			continue
		}
		if nameLength++; !hasDeterminer || nameLength > maxListNameLength || words.At(index).Kind != token.Word || words.Is(index, lexicon.Preposition) {
			return found, false
		}
		found.hasOwnName, index = true, index+1
	}
	container, length := words.Lookup(index, lexicon.Container)
	for length > 0 {
		index += length
		length = found.addQualifier(words, index, lexicon.ListComplement)
	}
	if container.Label != "" {
		found.listType = ItemType(container.Label)
	}
	found.end = index
	return found, true
}

// addQualifier returns the token count of the phrase of class at index. A shopping word outranks the others.
func (d *destination) addQualifier(words token.List, index int, class lexicon.Class) int {
	qualifier, length := words.Lookup(index, class)
	if qualifier.Label != "" && d.listType != TypeGrocery {
		d.listType = ItemType(qualifier.Label)
	}
	return length
}
