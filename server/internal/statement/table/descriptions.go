package table

import (
	"regexp"
	"slices"

	"beres/server/internal/phrase"
	"beres/server/internal/statement/vocabulary"
)

var (
	annotationColumnPattern = regexp.MustCompile(`(?i)^(catatan|memo|notes?|remarks?)$`)
	holderColumnPattern     = regexp.MustCompile(`(?i)^(nama|name)$`)
	accountColumnPattern    = regexp.MustCompile(`(?i)^(no\.? ?|nomor )?(rekening|rek|account)( no| number)?\.?$`)
)

// excludeExtraDescriptions leaves two columns out of a grid's description, and so out of the duplicate
// hash: remarks added to the right of the amounts, and the holder's name beside the account number.
// It uses only the column names, so that files with the same columns give the same descriptions.
func (h *Header) excludeExtraDescriptions() {
	named := h.findColumns(func(index int) bool {
		return h.Roles[index] == vocabulary.RoleDescription && vocabulary.Columns.HasLabel(phrase.Tokenize(h.Names[index]), vocabulary.RoleDescription)
	})
	if len(named) == 0 {
		return
	}
	for index, name := range h.Names {
		isAfterAmounts := index > named[0] && slices.ContainsFunc(h.Roles[named[0]:index], vocabulary.Role.IsMoney)
		isBesideAccount := accountColumnPattern.MatchString(getCell(h.Names, index-1)) || accountColumnPattern.MatchString(getCell(h.Names, index+1))
		if isAfterAmounts && annotationColumnPattern.MatchString(name) || isBesideAccount && holderColumnPattern.MatchString(name) {
			h.Roles[index] = vocabulary.RoleOther
		}
	}
}
