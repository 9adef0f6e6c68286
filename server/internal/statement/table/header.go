package table

import (
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"

	"beres/server/internal/phrase"
	"beres/server/internal/statement/cell"
	"beres/server/internal/statement/vocabulary"
)

const (
	maxHeaderNameLength = 100
	sampleRowCount      = 200
	// A column holds a kind of value if more than this share of its cells do.
	majorityShare = 0.6
)

// chargedAmountPattern names what left the account, beside a foreign amount or a price without its fee.
var chargedAmountPattern = regexp.MustCompile(`(?i)\b(idr|rp|rupiah|total|tagihan|billing|billed|local|net)\b`)

// newHeader assigns roles by column name.
func newHeader(names []string) *Header {
	header := &Header{Names: names, Roles: make([]vocabulary.Role, len(names))}
	for index, name := range names {
		if len(name) <= maxHeaderNameLength {
			header.Roles[index] = vocabulary.GetRole(name)
		}
	}
	header.substituteRole(vocabulary.RoleDate, vocabulary.RolePostingDate, vocabulary.RoleTime)
	header.substituteRole(vocabulary.RoleDescription, vocabulary.RoleType)
	return header
}

// substituteRole gives a missing role to the first column that has one of substitutes.
func (h *Header) substituteRole(role vocabulary.Role, substitutes ...vocabulary.Role) {
	for _, substitute := range substitutes {
		if index := slices.Index(h.Roles, substitute); index >= 0 && !h.HasRole(role) {
			h.Roles[index] = role
		}
	}
}

// refineRoles corrects the roles by the values in Samples.
func (h *Header) refineRoles() {
	for index, role := range h.Roles {
		switch {
		case role != vocabulary.RoleMethod && h.isColumnOf(index, isMark):
			h.Roles[index] = vocabulary.RoleDirection
		case role == vocabulary.RoleDirection && h.isColumnOf(index, cell.IsAmount):
			h.Roles[index] = vocabulary.RoleAmount
		case role == vocabulary.RoleUnknown && lo.SomeBy(h.GetValues(index), isStatus) && h.isColumnOf(index, isProse):
			h.Roles[index] = vocabulary.RoleStatus
		case (role == vocabulary.RoleDescription || role == vocabulary.RoleTime) && h.isColumnOf(index, isPlainDate):
			h.Roles[index] = vocabulary.RoleDate // "Transaksi" beside "Pembukuan"
		case role == vocabulary.RoleCurrency && h.isColumnOf(index, cell.IsDate):
			h.Roles[index] = vocabulary.RolePostingDate // "Valuta"
		}
	}
	h.keepBestColumn(vocabulary.RoleDate, func(name string) bool { return vocabulary.GetRole(name) != vocabulary.RolePostingDate })
	if lo.Count(h.Roles, vocabulary.RoleAmount) > 1 && chargedAmountPattern.MatchString(h.GetName(vocabulary.RoleAmount)) {
		h.Roles = lo.ReplaceAll(h.Roles, vocabulary.RoleCurrency, vocabulary.RoleOther) // It is the other amount's.
	}
	for _, role := range []vocabulary.Role{vocabulary.RoleAmount, vocabulary.RoleDebit, vocabulary.RoleCredit, vocabulary.RoleBalance} {
		h.keepBestColumn(role, chargedAmountPattern.MatchString)
	}
	h.keepBestColumn(vocabulary.RoleDirection, func(name string) bool { return vocabulary.GetRole(name) == vocabulary.RoleDirection })
	if h.HasRole(vocabulary.RoleDebit) && h.HasRole(vocabulary.RoleCredit) {
		h.Roles = lo.ReplaceAll(h.Roles, vocabulary.RoleAmount, vocabulary.RoleOther)
	}
	h.inferMissingRoles()
	// Without a debit column, "Amount in IDR" and "Jumlah (CR = Kredit)" hold both directions.
	if !h.HasRole(vocabulary.RoleDebit) && vocabulary.Columns.FindLabel(h.GetName(vocabulary.RoleCredit)) == vocabulary.RoleAmount {
		h.substituteRole(vocabulary.RoleAmount, vocabulary.RoleCredit)
	}
}

// keepBestColumn leaves role to one column: the first whose name isPreferred, or else the first.
func (h *Header) keepBestColumn(role vocabulary.Role, isPreferred func(name string) bool) {
	indexes := h.findColumns(func(index int) bool { return h.Roles[index] == role })
	if len(indexes) < 2 {
		return
	}
	best := lo.FindOrElse(indexes, indexes[0], func(index int) bool { return isPreferred(h.Names[index]) })
	h.Roles = lo.ReplaceAll(h.Roles, role, lo.Ternary(role == vocabulary.RoleDate, vocabulary.RolePostingDate, vocabulary.RoleOther))
	h.Roles[best] = role
}

func (h *Header) findColumns(isMatch func(index int) bool) []int {
	return lo.Filter(lo.Range(len(h.Roles)), func(index, _ int) bool { return isMatch(index) })
}

// GetValues returns the sampled cells of a column that are not blank.
func (h *Header) GetValues(index int) []string {
	return lo.FilterMap(h.Samples, func(cells []string, _ int) (string, bool) {
		return getCell(cells, index), !cell.IsBlank(getCell(cells, index))
	})
}

func (h *Header) isColumnOf(index int, isValue func(string) bool) bool {
	values := h.GetValues(index)
	return float64(lo.CountBy(values, isValue)) > majorityShare*float64(len(values))
}

func isMark(text string) bool {
	return cell.ParseMark(text) != cell.Unsigned
}

func isStatus(text string) bool {
	value := vocabulary.Values.GetLabel(text)
	return value == vocabulary.ValueFailed || value == vocabulary.ValuePending
}

func isPlainDate(text string) bool {
	return cell.IsDate(text) && !cell.IsDottedTime(text)
}

func isDateOrAmount(text string) bool {
	return cell.IsAmount(text) || cell.IsDate(text)
}

// isHeaderWording reports whether names consist mostly of header words.
func isHeaderWording(names []string) bool {
	tokens := phrase.Tokenize(strings.Join(names, " "))
	return !slices.ContainsFunc(names, isDateOrAmount) &&
		float64(vocabulary.Columns.CountMatchedTokens(tokens)) > majorityShare*float64(len(tokens))
}
