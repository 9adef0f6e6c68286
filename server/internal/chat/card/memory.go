package card

import (
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/parser"
	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
	"beres/server/internal/records"
	"beres/server/internal/textmatch"
)

// addMemory adds the facts of item to the entry that it names. It creates an entry if there is
// none, or if that one is full.
func (b *builder) addMemory(item parser.Item) error {
	if b.extendMemoryCard(item) {
		return nil
	}
	entries, err := b.listMemoryEntries()
	if err != nil {
		return err
	}
	matches := findExtendableEntries(item, entries)
	switch {
	case len(matches) == 0:
		b.addCreateCard(domain.MemoryEntry{
			ID: uuid.New(), Kind: inferMemoryKind(item), Name: b.getFullTitle(item), Facts: item.Facts, CreatedAt: b.now,
		})
	case len(matches) == 1 && hasFact(matches[0], item.Facts):
		b.addNotice("chat.alreadyRemembered", matches[0].Name)
	default:
		addCard(b, matches, func(entry domain.MemoryEntry) option {
			return option{previous: entry, record: appendFact(entry, item.Facts)}
		})
	}
	return nil
}

// extendMemoryCard adds the facts to an earlier card for the same entry, because a second card
// would overwrite the first one's facts. It reports whether there is such a card.
func (b *builder) extendMemoryCard(item parser.Item) bool {
	for _, d := range b.drafts {
		entries := lo.FilterMap(d.options, func(o option, _ int) (domain.MemoryEntry, bool) {
			entry, ok := o.record.(domain.MemoryEntry)
			return entry, ok
		})
		if len(findExtendableEntries(item, entries)) == len(d.options) {
			for index, entry := range entries {
				d.options[index].record = appendFact(entry, item.Facts)
			}
			return true
		}
	}
	return false
}

// findExtendableEntries returns the entries that item names and that can hold its facts too.
func findExtendableEntries(item parser.Item, entries []domain.MemoryEntry) []domain.MemoryEntry {
	matches := lo.Filter(entries, func(entry domain.MemoryEntry, _ int) bool {
		return hasAllWords(entry.Name, item.Title) && hasAllWords(item.Title, entry.Name)
	})
	if len(matches) == 0 {
		matches = findPeople(item.Title, entries)
	}
	return lo.Filter(matches, func(entry domain.MemoryEntry, _ int) bool {
		return records.Validate(appendFact(entry, item.Facts)) == nil
	})
}

// findPeople omits a person whom name only mentions: "adik Budi" is not Budi.
func findPeople(name string, entries []domain.MemoryEntry) []domain.MemoryEntry {
	return lo.Filter(textmatch.FindPeople(name, entries), func(person domain.MemoryEntry, _ int) bool {
		return hasAllWords(person.Name+" "+person.Facts, name)
	})
}

func hasFact(entry domain.MemoryEntry, fact string) bool {
	return slices.ContainsFunc(strings.Split(entry.Facts, "\n"), func(line string) bool { return strings.EqualFold(line, fact) })
}

func appendFact(entry domain.MemoryEntry, fact string) domain.MemoryEntry {
	if !hasFact(entry, fact) {
		entry.Facts = strings.TrimSpace(entry.Facts + "\n" + fact)
	}
	return entry
}

func inferMemoryKind(item parser.Item) domain.MemoryKind {
	name := token.Tokenize(item.Title)
	isThing := name.Contains(lexicon.Attribute, lexicon.DurableGood, lexicon.BillNoun, lexicon.Venue)
	looksLikePerson := name.At(0).IsTitleCase() || token.Tokenize(item.Facts).Contains(lexicon.PersonalTrait, lexicon.Relative)
	isPerson := item.PersonName != "" || name.Is(0, lexicon.Relative, lexicon.Honorific) || looksLikePerson && !isThing
	return lo.Ternary(isPerson, domain.MemoryKindPerson, domain.MemoryKindThing)
}
