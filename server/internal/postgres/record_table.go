package postgres

import (
	"context"
	"encoding/json"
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
		loadSQL: `SELECT record.id, record.content, version.field_stamps
			FROM unnest($3::uuid[]) AS input (id)
			JOIN ` + name + ` AS record ON record.user_id = $1 AND record.id = input.id
			JOIN record_versions AS version
				ON version.record_id = input.id AND version.user_id = $1 AND version.entity = $2`,
		upsertSQL: `INSERT INTO ` + name + ` (user_id, id, content, ` + joinColumns("") + `)
			SELECT $1, input.id, input.content, ` + joinColumns("plain.") + `
			FROM unnest($2::uuid[], $3::bytea[], $4::json[]) AS input (id, content, columns),
				json_populate_record(NULL::` + name + `, input.columns) AS plain
			ON CONFLICT (user_id, id) DO UPDATE
			SET (content, ` + joinColumns("") + `) = (excluded.content, ` + joinColumns("excluded.") + `)`,
	}
}

// RecordRow is an encrypted record. Content is nil once the record has been erased.
type RecordRow struct {
	ID      uuid.UUID
	Content []byte
}

// VersionedRow is a RecordRow with its merge state.
type VersionedRow struct {
	RecordRow
	FieldStamps json.RawMessage
}

// LoadRecords returns the user's rows with the given ids, deleted ones included.
func (q *Queries) LoadRecords(ctx context.Context, table RecordTable, userID uuid.UUID, entity string, ids []uuid.UUID) ([]VersionedRow, error) {
	rows, err := q.db.Query(ctx, table.loadSQL, userID, entity, ids)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowToStructByPos[VersionedRow])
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
