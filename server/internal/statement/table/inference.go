package table

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"github.com/samber/lo"

	"beres/server/internal/statement/cell"
	"beres/server/internal/statement/vocabulary"
)

// identifierPattern matches row numbers, branch codes and account or reference numbers.
var identifierPattern = regexp.MustCompile(`^([1-9]\d{0,2}|0\d+|\d{10,})$`)

// inferMissingRoles finds by their values the columns that no known header word names.
func (h *Header) inferMissingRoles() {
	if dates := h.findUnknownColumns(cell.IsDate); len(dates) > 0 && !h.HasRole(vocabulary.RoleDate) {
		for _, index := range dates {
			h.Roles[index] = vocabulary.RolePostingDate
		}
		h.Roles[dates[0]] = vocabulary.RoleDate
	}
	h.inferMoneyRoles()
	if !h.HasRole(vocabulary.RoleDescription) {
		h.inferDescription()
	}
}

func (h *Header) inferDescription() {
	if texts := h.findUnknownColumns(isProse); len(texts) > 0 {
		countLetters := func(index int) int {
			return lo.CountBy([]rune(strings.Join(lo.Uniq(h.GetValues(index)), "")), unicode.IsLetter)
		}
		h.Roles[slices.MaxFunc(texts, func(a, b int) int { return countLetters(a) - countLetters(b) })] = vocabulary.RoleDescription
		return
	}
	// Some exports call their description a reference.
	for index, role := range h.Roles {
		if role == vocabulary.RoleReference && h.isColumnOf(index, func(text string) bool { return isProse(text) && strings.Contains(text, " ") }) {
			h.Roles[index] = vocabulary.RoleDescription
		}
	}
}

func (h *Header) inferMoneyRoles() {
	numbers := lo.Reject(h.findUnknownColumns(cell.IsAmount), func(index, _ int) bool {
		return h.isColumnOf(index, identifierPattern.MatchString)
	})
	debit, credit := slices.Index(h.Roles, vocabulary.RoleDebit), slices.Index(h.Roles, vocabulary.RoleCredit)
	if len(numbers) == 0 || h.HasRole(vocabulary.RoleAmount) || debit >= 0 && credit >= 0 {
		return
	}
	if known := max(debit, credit); known >= 0 {
		if other, ok := lo.Find(numbers, func(index int) bool { return h.areExclusive(known, index) }); ok {
			h.Roles[other] = lo.Ternary(known == debit, vocabulary.RoleCredit, vocabulary.RoleDebit)
		}
		return
	}
	roles := []vocabulary.Role{vocabulary.RoleAmount}
	if len(numbers) > 1 && h.areExclusive(numbers[0], numbers[1]) {
		roles = []vocabulary.Role{vocabulary.RoleDebit, vocabulary.RoleCredit}
	}
	for position, role := range roles {
		h.Roles[numbers[position]] = role
	}
	if len(numbers) > len(roles) && !h.HasRole(vocabulary.RoleBalance) {
		h.Roles[numbers[len(numbers)-1]] = vocabulary.RoleBalance
	}
	h.IsGuessed = len(numbers) > 1
}

func (h *Header) findUnknownColumns(isValue func(string) bool) []int {
	return h.findColumns(func(index int) bool { return h.Roles[index] == vocabulary.RoleUnknown && h.isColumnOf(index, isValue) })
}

// areExclusive reports whether no sampled row has money in both columns, as with debit and credit.
func (h *Header) areExclusive(first, second int) bool {
	return !slices.ContainsFunc(h.Samples, func(cells []string) bool {
		return isNonZeroAmount(getCell(cells, first)) && isNonZeroAmount(getCell(cells, second))
	})
}

func isProse(text string) bool {
	return strings.ContainsFunc(text, unicode.IsLetter) && !isDateOrAmount(text)
}
