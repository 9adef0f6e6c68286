package postgres

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
)

const (
	loadSessionsSQL = `SELECT input.user_id, input.id, session.expires_at FROM unnest($1::uuid[], $2::uuid[]) AS input (user_id, id),
		LATERAL (SELECT expires_at FROM sessions WHERE id = input.id AND user_id = input.user_id LIMIT 1) AS session`

	findAppliedMutationsSQL = `SELECT input.user_id, input.id FROM unnest($1::uuid[], $2::uuid[]) AS input (user_id, id),
		LATERAL (SELECT FROM applied_mutations WHERE user_id = input.user_id AND id = input.id LIMIT 1) AS applied`

	upsertVersionsSQL = `INSERT INTO record_versions (user_id, record_id, entity, revision, field_stamps)
		SELECT unnest($1::uuid[]), unnest($2::uuid[]), $3, unnest($4::bigint[]), unnest($5::json[])
		ON CONFLICT (record_id, user_id, entity) DO UPDATE
		SET revision = excluded.revision, field_stamps = excluded.field_stamps`

	insertAppliedMutationsSQL = `INSERT INTO applied_mutations (user_id, id, applied_at)
		SELECT unnest($1::uuid[]), unnest($2::uuid[]), unnest($3::timestamptz[])`

	// A join with the arrays could be planned, while users is small, as a scan of the whole table.
	advanceRevisionsSQL = `UPDATE users SET
			revision = ($2::bigint[])[array_position($1, id)],
			last_mutation_id = ($3::uuid[])[array_position($1, id)],
			last_mutation_at = ($4::timestamptz[])[array_position($1, id)]
		WHERE id = ANY($1::uuid[])`
)

// RowKey identifies a row of one user.
type RowKey struct {
	UserID uuid.UUID
	ID     uuid.UUID
}

// VersionedRow is an encrypted record with its merge state as JSON. Content is nil once the record
// has been erased.
type VersionedRow struct {
	RowKey
	Content     []byte
	FieldStamps []byte
}

// RecordWrite is the new state of one record.
type RecordWrite struct {
	VersionedRow
	// PlainColumns is a JSON object keyed by column name.
	PlainColumns []byte
	Revision     int64
}

// RevisionAdvance is a user's new revision and the mutations, at least one, that led to it.
type RevisionAdvance struct {
	UserID      uuid.UUID
	Revision    int64
	MutationIDs []uuid.UUID
	AppliedAt   time.Time
}

func splitKeys(keys []RowKey) (userIDs, ids []uuid.UUID) {
	return lo.UnzipBy2(keys, func(key RowKey) (uuid.UUID, uuid.UUID) { return key.UserID, key.ID })
}

// QueueLoadSessions passes the sessions with the given keys, expired ones included, to onSession.
func (tx *UserTx) QueueLoadSessions(keys []RowKey, onSession func(key RowKey, expiresAt time.Time)) {
	userIDs, ids := splitKeys(keys)
	var key RowKey
	var expiresAt time.Time
	tx.queueQuery(loadSessionsSQL, []any{userIDs, ids}, []any{&key.UserID, &key.ID, &expiresAt}, func() { onSession(key, expiresAt) })
}

// QueueFindAppliedMutations passes those of keys that were already applied to onKey.
func (tx *UserTx) QueueFindAppliedMutations(keys []RowKey, onKey func(RowKey)) {
	userIDs, ids := splitKeys(keys)
	var key RowKey
	tx.queueQuery(findAppliedMutationsSQL, []any{userIDs, ids}, []any{&key.UserID, &key.ID}, func() { onKey(key) })
}

// QueueLoadRecords passes the rows with the given keys, deleted ones included, to onRow.
func (tx *UserTx) QueueLoadRecords(table RecordTable, entity string, keys []RowKey, onRow func(VersionedRow)) {
	userIDs, ids := splitKeys(keys)
	var row VersionedRow
	columns := []any{&row.UserID, &row.ID, &row.Content, &row.FieldStamps}
	tx.queueQuery(table.loadSQL, []any{userIDs, ids, entity}, columns, func() { onRow(row) })
}

// QueueUpsertRecords writes to table and to record_versions.
func (tx *UserTx) QueueUpsertRecords(table RecordTable, entity string, writes []RecordWrite) {
	var (
		userIDs, ids                        []uuid.UUID
		revisions                           []int64
		contents, plainColumns, fieldStamps [][]byte
	)
	for _, write := range writes {
		userIDs = append(userIDs, write.UserID)
		ids = append(ids, write.ID)
		revisions = append(revisions, write.Revision)
		contents = append(contents, write.Content)
		plainColumns = append(plainColumns, write.PlainColumns)
		fieldStamps = append(fieldStamps, write.FieldStamps)
	}
	tx.batch.Queue(table.upsertSQL, userIDs, ids, contents, plainColumns)
	tx.batch.Queue(upsertVersionsSQL, userIDs, ids, entity, revisions, fieldStamps)
}

// QueueAdvanceRevisions writes to users and to applied_mutations.
func (tx *UserTx) QueueAdvanceRevisions(advances []RevisionAdvance) {
	userIDs, revisions, lastMutationIDs, lastMutationTimes := lo.UnzipBy4(advances,
		func(advance RevisionAdvance) (uuid.UUID, int64, uuid.UUID, time.Time) {
			return advance.UserID, advance.Revision, lo.LastOrEmpty(advance.MutationIDs), advance.AppliedAt
		})
	tx.batch.Queue(advanceRevisionsSQL, userIDs, revisions, lastMutationIDs, lastMutationTimes)

	var mutationUserIDs, mutationIDs []uuid.UUID
	var mutationTimes []time.Time
	for _, advance := range advances {
		for _, mutationID := range advance.MutationIDs {
			mutationUserIDs = append(mutationUserIDs, advance.UserID)
			mutationIDs = append(mutationIDs, mutationID)
			mutationTimes = append(mutationTimes, advance.AppliedAt)
		}
	}
	tx.batch.Queue(insertAppliedMutationsSQL, mutationUserIDs, mutationIDs, mutationTimes)
}
