package table

import (
	"slices"

	"beres/server/internal/domain"
	"beres/server/internal/statement/vocabulary"
)

// getMappingFields returns the fields of mapping that hold one column each.
func getMappingFields(mapping *domain.ColumnMapping) map[vocabulary.Role]**int {
	return map[vocabulary.Role]**int{
		vocabulary.RoleDate:      &mapping.Date,
		vocabulary.RoleAmount:    &mapping.Amount,
		vocabulary.RoleDebit:     &mapping.Debit,
		vocabulary.RoleCredit:    &mapping.Credit,
		vocabulary.RoleDirection: &mapping.Direction,
		vocabulary.RoleBalance:   &mapping.Balance,
	}
}

// GetMapping returns the roles as the API states them.
func (h *Header) GetMapping() domain.ColumnMapping {
	mapping := domain.ColumnMapping{Description: h.findColumns(func(index int) bool { return h.Roles[index] == vocabulary.RoleDescription })}
	for role, field := range getMappingFields(&mapping) {
		if index := slices.Index(h.Roles, role); index >= 0 {
			*field = &index
		}
	}
	return mapping
}

// applyMapping replaces the roles that a mapping can express, and keeps others such as the status.
// An index that is out of range or used twice assigns nothing.
func (h *Header) applyMapping(mapping domain.ColumnMapping) {
	fields := getMappingFields(&mapping)
	for index, detected := range h.Roles {
		var roles []vocabulary.Role
		if slices.Contains(mapping.Description, index) {
			roles = append(roles, vocabulary.RoleDescription)
		}
		for role, field := range fields {
			if *field != nil && **field == index {
				roles = append(roles, role)
			}
		}
		if len(roles) == 1 {
			h.Roles[index] = roles[0]
		} else if fields[detected] != nil || detected == vocabulary.RoleDescription {
			h.Roles[index] = vocabulary.RoleOther
		}
	}
	h.IsGuessed = false
}
