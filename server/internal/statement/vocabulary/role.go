package vocabulary

import (
	"regexp"
	"slices"

	"github.com/samber/lo"

	"beres/server/internal/phrase"
)

// Role is what a column holds.
type Role string

// The labels of lexicon/columns.yaml.
const (
	RoleUnknown Role = ""
	// RoleSchedule marks a table of instalments or deposits, which are not transactions.
	RoleSchedule    Role = "schedule"
	RoleDirection   Role = "direction"
	RolePostingDate Role = "postingDate"
	RoleDate        Role = "date"
	RoleOther       Role = "other"
	RolePoints      Role = "points"
	RoleBalance     Role = "balance"
	RoleDebit       Role = "debit"
	RoleCredit      Role = "credit"
	RoleDescription Role = "description"
	RoleAmount      Role = "amount"
	RoleStatus      Role = "status"
	RoleCurrency    Role = "currency"
	RoleMethod      Role = "method"
	RoleReference   Role = "reference"
	RoleType        Role = "type"
	RoleTime        Role = "time"
	// roleSubject is a description whose header word also qualifies other roles.
	roleSubject Role = "subject"
)

// rolesByPrecedence makes "Tanggal Transaksi" a date, "Jumlah Debit" a debit and "ID Transaksi" a reference.
var rolesByPrecedence = []Role{
	RoleSchedule, RoleDirection, RolePostingDate, RoleDate, RoleOther, RolePoints, RoleBalance, RoleDebit, RoleCredit,
	RoleDescription, RoleAmount, RoleStatus, RoleCurrency, RoleMethod, RoleReference, RoleType, RoleTime,
}

var camelCaseBoundary = regexp.MustCompile(`(\p{Ll})(\p{Lu})`)

// GetRole returns the role that a column's header names.
func GetRole(header string) Role {
	tokens := phrase.Tokenize(camelCaseBoundary.ReplaceAllString(header, "$1 $2"))
	named := lo.Map(Columns.FindMatches(tokens), func(match phrase.Match[Role], _ int) Role { return match.Label })
	fallback := lo.Ternary(slices.Contains(named, roleSubject), RoleDescription, RoleUnknown)
	return lo.FindOrElse(rolesByPrecedence, fallback, func(role Role) bool { return slices.Contains(named, role) })
}

// IsAmount reports whether the column holds the money that a row moved.
func (r Role) IsAmount() bool {
	return r == RoleAmount || r == RoleDebit || r == RoleCredit
}

// IsMoney reports whether the column holds an amount or a balance.
func (r Role) IsMoney() bool {
	return r.IsAmount() || r == RoleBalance
}

// IsTemporal reports whether the column holds a date or a time.
func (r Role) IsTemporal() bool {
	return r == RoleDate || r == RolePostingDate || r == RoleTime
}
