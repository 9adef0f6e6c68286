package postgres

import "github.com/jackc/pgx/v5"

// Filter restricts a record query by one plain column.
type Filter struct {
	comparison string
	value      any
}

func newFilter(column, operator string, value any) Filter {
	return Filter{comparison: pgx.Identifier{column}.Sanitize() + " " + operator, value: value}
}

// WhereEqual matches the rows whose column equals value.
func WhereEqual(column string, value any) Filter {
	return newFilter(column, "=", value)
}

// WhereAtLeast matches the rows whose column is value or greater.
func WhereAtLeast(column string, value any) Filter {
	return newFilter(column, ">=", value)
}

// WhereAtMost matches the rows whose column is value or less.
func WhereAtMost(column string, value any) Filter {
	return newFilter(column, "<=", value)
}
