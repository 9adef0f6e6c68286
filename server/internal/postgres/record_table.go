package postgres

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
)

// RecordTable is the table of one entity. All record tables have the same shape, so their SQL is
// built here once, from constant names, where sqlc would need a copy for each table.
type RecordTable struct {
	// PlainColumns maps each record field that is copied to a plain column to that column's name.
	PlainColumns map[string]string
	name         string
	loadSQL      string
	upsertSQL    string
}

// NewRecordTable describes the table name, which has a snake_case column for each of plainFields.
func NewRecordTable(name string, plainFields []string) RecordTable {
	plainFields = append(plainFields, "deletedAt")
	joinColumns := func(prefix string) string {
		return strings.Join(lo.Map(plainFields, func(field string, _ int) string {
			return prefix + lo.SnakeCase(field)
		}), ", ")
	}
	return RecordTable{
		PlainColumns: lo.SliceToMap(plainFields, func(field string) (string, string) {
			return field, lo.SnakeCase(field)
		}),
		name: name,
		// LIMIT forces one primary key lookup for each id, whatever the statistics say of the average user.
		loadSQL: `SELECT input.user_id, input.id, stored.* FROM unnest($1::uuid[], $2::uuid[]) AS input (user_id, id), LATERAL (
			SELECT content, field_stamps FROM ` + name + ` AS record JOIN record_versions USING (user_id)
			WHERE user_id = input.user_id AND entity = $3 AND record.id = input.id AND record_id = input.id LIMIT 1) AS stored`,
		upsertSQL: `INSERT INTO ` + name + ` (user_id, id, content, ` + joinColumns("") + `)
			SELECT user_id, id, content, ` + joinColumns("(plain).") + ` FROM (
				SELECT unnest($1::uuid[]) AS user_id, unnest($2::uuid[]) AS id, unnest($3::bytea[]) AS content,
					json_populate_record(NULL::` + name + `, unnest($4::json[])) AS plain) AS input
			ON CONFLICT (user_id, id) DO UPDATE
			SET (content, ` + joinColumns("") + `) = (excluded.content, ` + joinColumns("excluded.") + `)`,
	}
}

// RecordRow is an encrypted record. Content is nil once the record has been erased.
type RecordRow struct {
	ID      uuid.UUID
	Content []byte
}

// ListRecords returns the user's rows that are not deleted and match every filter.
func (q *Queries) ListRecords(ctx context.Context, table RecordTable, userID uuid.UUID, filters []Filter) ([]RecordRow, error) {
	conditions := []string{"user_id = $1", "deleted_at IS NULL"}
	arguments := []any{userID}
	for _, filter := range filters {
		arguments = append(arguments, filter.value)
		conditions = append(conditions, fmt.Sprintf("%s $%d", filter.comparison, len(arguments)))
	}
	rows, err := q.db.Query(ctx, "SELECT id, content FROM "+table.name+" WHERE "+strings.Join(conditions, " AND "), arguments...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowToStructByPos[RecordRow])
}
