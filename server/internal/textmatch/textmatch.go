// Package textmatch finds the records that a user's loose Indonesian or English words refer to.
package textmatch

import (
	"slices"
	"strings"

	"github.com/samber/lo"

	"beres/server/internal/domain"
)

// specificTermWeight makes one specific term outrank the generic terms of a query.
const specificTermWeight = 10

// listKeyTerms returns the specific terms of terms, or all of them if every one is generic.
func listKeyTerms(terms []string) []string {
	specific := lo.Reject(terms, func(term string, _ int) bool { return isGeneric(term) })
	if len(specific) == 0 {
		return terms
	}
	return specific
}

// containsKeyTerms reports whether terms has every key term of required.
func containsKeyTerms(terms, required []string) bool {
	return len(required) > 0 && lo.Every(terms, listKeyTerms(required))
}

func scoreSharedTerms(queryTerms, textTerms []string) int {
	score := 0
	for _, term := range queryTerms {
		if slices.Contains(textTerms, term) {
			score += lo.Ternary(isGeneric(term), 1, specificTermWeight)
		}
	}
	return score
}

// selectHighest returns the candidates that share the highest positive score, in their order.
func selectHighest[T any](candidates []T, getScore func(T) int) []T {
	var matches []T
	highestScore := 1
	for _, candidate := range candidates {
		switch score := getScore(candidate); {
		case score > highestScore:
			matches, highestScore = []T{candidate}, score
		case score == highestScore:
			matches = append(matches, candidate)
		}
	}
	return matches
}

// FindAll returns the candidates whose text has every key term of query.
func FindAll[T any](query string, candidates []T, getText func(T) string) []T {
	queryTerms := splitTerms(query)
	return lo.Filter(candidates, func(candidate T, _ int) bool {
		return containsKeyTerms(splitTerms(getText(candidate)), queryTerms)
	})
}

// FindBest returns the candidates that match query equally well and best. The key terms of either
// side must include those of the other, so "laporan pajak" does not match "laporan keuangan".
func FindBest[T any](query string, candidates []T, getText func(T) string) []T {
	queryTerms := splitTerms(query)
	return selectHighest(candidates, func(candidate T) int {
		textTerms := splitTerms(getText(candidate))
		score := scoreSharedTerms(queryTerms, textTerms)
		if score > 0 && (containsKeyTerms(textTerms, queryTerms) || containsKeyTerms(queryTerms, textTerms)) {
			return score
		}
		return 0
	})
}

// FindMemoryEntries returns the entries that answer query best, by their names and facts. An entry
// that query names outranks one whose facts mention the same words.
func FindMemoryEntries(query string, entries []domain.MemoryEntry) []domain.MemoryEntry {
	queryTerms := splitTerms(query)
	return selectHighest(entries, func(entry domain.MemoryEntry) int {
		nameTerms := splitTerms(entry.Name)
		entryTerms := lo.Union(nameTerms, splitTerms(entry.Facts))
		if !containsKeyTerms(entryTerms, queryTerms) && !isMentioned(entry, queryTerms) {
			return 0
		}
		return 2*scoreSharedTerms(queryTerms, entryTerms) + scoreSharedTerms(queryTerms, nameTerms)
	})
}

// findByPersonName is FindBest for names, where an honorific is no match: "ibu" is not "Ibu Ani".
func findByPersonName[T any](name string, candidates []T, getName func(T) string) []T {
	nameTerms := splitTerms(name)
	return FindBest(name, lo.Filter(candidates, func(candidate T, _ int) bool {
		return lo.Some(nameTerms, listKeyTerms(splitTerms(getName(candidate))))
	}), getName)
}

// FindPeople returns the people that name refers to: by their name, else by a relation such as "istri".
func FindPeople(name string, entries []domain.MemoryEntry) []domain.MemoryEntry {
	people := lo.Filter(entries, func(entry domain.MemoryEntry, _ int) bool { return entry.Kind == domain.MemoryKindPerson })
	if named := findByPersonName(name, people, func(entry domain.MemoryEntry) string { return entry.Name }); len(named) > 0 {
		return named
	}
	nameTerms := splitTerms(name)
	return lo.Filter(people, func(person domain.MemoryEntry, _ int) bool {
		return len(nameTerms) > 0 && lo.Every(listRelations(person), nameTerms)
	})
}

// isMentioned reports whether terms has the name of entry or its relation to the user.
func isMentioned(entry domain.MemoryEntry, terms []string) bool {
	return containsKeyTerms(terms, splitTerms(entry.Name)) || lo.Some(terms, listRelations(entry))
}

// listRelations returns the facts of a person that are a single term, such as "istri saya". It
// omits "istri Budi", which is a relation to somebody else.
func listRelations(entry domain.MemoryEntry) []string {
	if entry.Kind != domain.MemoryKindPerson {
		return nil
	}
	facts := strings.FieldsFunc(entry.Facts, func(character rune) bool { return strings.ContainsRune(",;.\n", character) })
	return lo.FlatMap(facts, func(fact string, _ int) []string {
		terms := splitTerms(fact)
		return lo.Ternary(len(terms) == 1, terms, nil)
	})
}

// FindReceivables returns the receivables that subject refers to: by the debtor's name, else by a
// person among entries, else by purpose.
func FindReceivables(subject string, receivables []domain.Receivable, entries []domain.MemoryEntry) []domain.Receivable {
	if named := findByPersonName(subject, receivables, func(receivable domain.Receivable) string { return receivable.PersonName }); len(named) > 0 {
		return named
	}
	people := FindPeople(subject, entries)
	if len(people) == 0 {
		return FindBest(subject, receivables, func(receivable domain.Receivable) string { return receivable.Purpose })
	}
	return lo.Filter(receivables, func(receivable domain.Receivable, _ int) bool {
		return lo.SomeBy(people, func(person domain.MemoryEntry) bool {
			isLinked := receivable.PersonID != nil && *receivable.PersonID == person.ID
			return isLinked || strings.EqualFold(receivable.PersonName, person.Name)
		})
	})
}
