package postgres

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// ErasureQuery finds the rows of one table whose content is due to be erased.
type ErasureQuery struct {
	rowsSQL string
}

// NewErasureQuery selects the rows of table that were deleted before a given time.
func NewErasureQuery(table RecordTable) ErasureQuery {
	return ErasureQuery{rowsSQL: `SELECT user_id, id FROM ` + table.name + ` WHERE deleted_at < $1 AND content IS NOT NULL`}
}

// NewOwnedErasureQuery also selects the rows whose ownerField names an erased row of ownerTable.
func NewOwnedErasureQuery(table RecordTable, ownerField string, ownerTable RecordTable) ErasureQuery {
	return ErasureQuery{rowsSQL: NewErasureQuery(table).rowsSQL + ` UNION
		SELECT owned.user_id, owned.id FROM ` + table.name + ` AS owned
		JOIN ` + ownerTable.name + ` AS owner
			ON owner.user_id = owned.user_id AND owner.id = owned.` + table.PlainColumns[ownerField] + `
		WHERE owner.content IS NULL AND owned.content IS NOT NULL`}
}

// ListErasureUserIDs returns the users who have rows that match query.
func (q *Queries) ListErasureUserIDs(ctx context.Context, query ErasureQuery, deletedBefore time.Time) ([]uuid.UUID, error) {
	return q.queryIDs(ctx, `SELECT DISTINCT user_id FROM (`+query.rowsSQL+`) AS due`, deletedBefore)
}

// ListErasureRecordIDs returns the rows of userID that match query.
func (q *Queries) ListErasureRecordIDs(ctx context.Context, query ErasureQuery, deletedBefore time.Time, userID uuid.UUID) ([]uuid.UUID, error) {
	return q.queryIDs(ctx, `SELECT id FROM (`+query.rowsSQL+`) AS due WHERE user_id = $2`, deletedBefore, userID)
}

func (q *Queries) queryIDs(ctx context.Context, sql string, arguments ...any) ([]uuid.UUID, error) {
	rows, err := q.db.Query(ctx, sql, arguments...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
}
