package postgres

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const upsertVersionsSQL = `INSERT INTO record_versions (user_id, entity, record_id, revision, field_stamps)
	SELECT $1, $2, * FROM unnest($3::uuid[], $4::bigint[], $5::jsonb[])
	ON CONFLICT (record_id, user_id, entity) DO UPDATE
	SET revision = excluded.revision, field_stamps = excluded.field_stamps`

const advanceRevisionSQL = `WITH applied AS (
		INSERT INTO applied_mutations (user_id, id, applied_at) SELECT $1, unnest($3::uuid[]), $4
	)
	UPDATE users SET revision = $2, last_mutation_id = ($3::uuid[])[cardinality($3::uuid[])], last_mutation_at = $4
	WHERE id = $1`

// RecordWrite is the new state of one record.
type RecordWrite struct {
	VersionedRow
	// PlainColumns is a JSON object keyed by column name.
	PlainColumns json.RawMessage
	Revision     int64
}

// RecordBatch collects one user's writes so that they cost one round trip.
type RecordBatch struct {
	UserID uuid.UUID
	batch  pgx.Batch
}

// UpsertRecords queues writes to table and to record_versions.
func (b *RecordBatch) UpsertRecords(table RecordTable, entity string, writes []RecordWrite) {
	var (
		ids                                 []uuid.UUID
		revisions                           []int64
		contents, plainColumns, fieldStamps [][]byte
	)
	for _, write := range writes {
		ids = append(ids, write.ID)
		revisions = append(revisions, write.Revision)
		contents = append(contents, write.Content)
		plainColumns = append(plainColumns, write.PlainColumns)
		fieldStamps = append(fieldStamps, write.FieldStamps)
	}
	b.batch.Queue(table.upsertSQL, b.UserID, ids, contents, plainColumns)
	b.batch.Queue(upsertVersionsSQL, b.UserID, entity, ids, revisions, fieldStamps)
}

// AdvanceRevision queues the user's new revision and the mutations that led to it.
func (b *RecordBatch) AdvanceRevision(revision int64, mutationIDs []uuid.UUID, now time.Time) {
	b.batch.Queue(advanceRevisionSQL, b.UserID, revision, mutationIDs, now)
}

// Send executes the queued statements in tx.
func (b *RecordBatch) Send(ctx context.Context, tx pgx.Tx) error {
	if b.batch.Len() == 0 {
		return nil
	}
	return tx.SendBatch(ctx, &b.batch).Close()
}
