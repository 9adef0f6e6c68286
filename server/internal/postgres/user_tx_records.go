package postgres

import (
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const (
	findAppliedMutationsSQL = `SELECT input.id FROM unnest($2::uuid[]) AS input (id),
		LATERAL (SELECT FROM applied_mutations WHERE user_id = $1 AND id = input.id LIMIT 1) AS applied`

	upsertVersionsSQL = `INSERT INTO record_versions (user_id, entity, record_id, revision, field_stamps)
		SELECT $1, $2, unnest($3::uuid[]), unnest($4::bigint[]), unnest($5::json[])
		ON CONFLICT (record_id, user_id, entity) DO UPDATE
		SET revision = excluded.revision, field_stamps = excluded.field_stamps`

	insertAppliedMutationsSQL = `INSERT INTO applied_mutations (user_id, id, applied_at) SELECT $1, unnest($2::uuid[]), $3`

	advanceRevisionSQL = `UPDATE users SET revision = $2, last_mutation_id = $3, last_mutation_at = $4 WHERE id = $1`
)

// VersionedRow is a RecordRow with its merge state as JSON.
type VersionedRow struct {
	RecordRow
	FieldStamps []byte
}

// RecordWrite is the new state of one record.
type RecordWrite struct {
	VersionedRow
	// PlainColumns is a JSON object keyed by column name.
	PlainColumns []byte
	Revision     int64
}

// QueueLoadRecords passes the user's rows with the given ids, deleted ones included, to onRow.
func (tx *UserTx) QueueLoadRecords(table RecordTable, entity string, ids []uuid.UUID, onRow func(VersionedRow)) {
	tx.batch.Queue(table.loadSQL, tx.User.ID, entity, ids).Query(func(rows pgx.Rows) error {
		var row VersionedRow
		_, err := pgx.ForEachRow(rows, []any{&row.ID, &row.Content, &row.FieldStamps}, func() error {
			onRow(row)
			return nil
		})
		return err
	})
}

// QueueFindAppliedMutations passes those of ids that were already applied to onID.
func (tx *UserTx) QueueFindAppliedMutations(ids []uuid.UUID, onID func(uuid.UUID)) {
	tx.batch.Queue(findAppliedMutationsSQL, tx.User.ID, ids).Query(func(rows pgx.Rows) error {
		var id uuid.UUID
		_, err := pgx.ForEachRow(rows, []any{&id}, func() error {
			onID(id)
			return nil
		})
		return err
	})
}

// QueueUpsertRecords writes to table and to record_versions.
func (tx *UserTx) QueueUpsertRecords(table RecordTable, entity string, writes []RecordWrite) {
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
	tx.batch.Queue(table.upsertSQL, tx.User.ID, ids, contents, plainColumns)
	tx.batch.Queue(upsertVersionsSQL, tx.User.ID, entity, ids, revisions, fieldStamps)
}

// QueueAdvanceRevision stores the user's new revision and the mutations, at least one, that led to it.
func (tx *UserTx) QueueAdvanceRevision(revision int64, mutationIDs []uuid.UUID, now time.Time) {
	tx.batch.Queue(advanceRevisionSQL, tx.User.ID, revision, mutationIDs[len(mutationIDs)-1], now)
	tx.batch.Queue(insertAppliedMutationsSQL, tx.User.ID, mutationIDs, now)
}
