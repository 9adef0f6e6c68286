package records

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/encryption"
	"beres/server/internal/postgres"
)

// Tx is a transaction on one user's records. Saved records are buffered until Flush or commit.
type Tx struct {
	UserID  uuid.UUID
	Now     time.Time
	Queries *postgres.Queries
	Key     *encryption.DataKey
	// LastMutationID and LastMutationAt identify the user's last write before this transaction.
	LastMutationID uuid.UUID
	LastMutationAt time.Time

	store           *Store
	databaseTx      *postgres.UserTx
	revision        int64
	entries         map[domain.RecordKey]*entry
	savedEntries    []*entry
	flushedCount    int
	mutationIDs     []uuid.UUID
	commitCallbacks []func()
	// appliedMutationIDs holds mutationIDs and the prefetched ids that earlier writes applied.
	appliedMutationIDs map[uuid.UUID]bool
}

// AfterCommit registers callback to run once the transaction has committed. It must not block.
func (tx *Tx) AfterCommit(callback func()) {
	tx.commitCallbacks = append(tx.commitCallbacks, callback)
}

// Publish sends eventType to the user's devices after the commit. Saving a record already
// publishes EventTypeChanged.
func (tx *Tx) Publish(eventType domain.EventType) {
	tx.AfterCommit(func() { tx.store.publisher.Publish(tx.UserID, eventType) })
}

// Flush writes the buffered records, which a query needs before it can reference them.
func (tx *Tx) Flush(ctx context.Context) error {
	if err := tx.queueWrites(); err != nil {
		return err
	}
	return tx.databaseTx.Send(ctx)
}

// CollectRecords returns the current state of the saved records and of the loaded ones among keys.
func (tx *Tx) CollectRecords(keys []domain.RecordKey) domain.RecordSet {
	records := domain.RecordSet{}
	for _, entry := range lo.Union(tx.savedEntries, lo.Values(lo.PickByKeys(tx.entries, keys))) {
		if entry.content != nil {
			records[entry.key.Entity] = append(records[entry.key.Entity], entry.content)
		}
	}
	return records
}

func (tx *Tx) begin(ctx context.Context, prefetch Prefetch) error {
	if len(prefetch.MutationIDs) > 0 {
		tx.databaseTx.QueueFindAppliedMutations(prefetch.MutationIDs, func(id uuid.UUID) { tx.appliedMutationIDs[id] = true })
	}
	rows, err := tx.fetchRows(ctx, prefetch.Keys)
	if errors.Is(err, pgx.ErrNoRows) {
		return domain.Errorf(domain.ErrorCodeAccountDeleted, "user %s is deleted", tx.UserID)
	}
	if err != nil {
		return err
	}
	user := tx.databaseTx.User
	tx.Now, tx.revision = tx.store.Now(), user.Revision
	tx.LastMutationID, tx.LastMutationAt = user.LastMutationID, user.LastMutationAt
	wrappedKey := encryption.WrappedKey{Ciphertext: user.WrappedKey, MasterKeyVersion: user.MasterKeyVersion}
	if tx.Key, err = tx.store.keyring.UnwrapDataKey(tx.UserID, wrappedKey); err != nil {
		return err
	}
	return tx.fillEntries(rows)
}

func (tx *Tx) commit(ctx context.Context) error {
	if err := tx.runAfterSaveHooks(ctx); err != nil {
		return err
	}
	if err := tx.queueWrites(); err != nil {
		return err
	}
	if len(tx.savedEntries) > 0 && len(tx.mutationIDs) == 0 {
		// A write by the server needs an id too, for cursors to name.
		tx.mutationIDs = []uuid.UUID{uuid.New()}
	}
	if len(tx.mutationIDs) > 0 {
		tx.databaseTx.QueueAdvanceRevision(tx.revision, tx.mutationIDs, tx.Now)
		tx.Publish(domain.EventTypeChanged)
	}
	if err := tx.databaseTx.Commit(ctx); err != nil {
		return fmt.Errorf("commit the writes of user %s: %w", tx.UserID, err)
	}
	for _, callback := range tx.commitCallbacks {
		callback()
	}
	return nil
}

// queueWrites assigns a revision to each record saved since the last flush.
func (tx *Tx) queueWrites() error {
	writes := map[domain.Entity][]postgres.RecordWrite{}
	for _, entry := range lo.Uniq(tx.savedEntries[tx.flushedCount:]) {
		stamps, err := json.Marshal(entry.stamps)
		if err != nil {
			return fmt.Errorf("encode field stamps of %s %s: %w", entry.key.Entity, entry.key.ID, err)
		}
		tx.revision++
		row := postgres.RecordRow{ID: entry.key.ID}
		if entry.content != nil {
			row.Content = tx.Key.Encrypt(string(entry.key.Entity), entry.key.ID, entry.content)
		}
		writes[entry.key.Entity] = append(writes[entry.key.Entity], postgres.RecordWrite{
			VersionedRow: postgres.VersionedRow{RecordRow: row, FieldStamps: stamps},
			PlainColumns: entry.plainColumns,
			Revision:     tx.revision,
		})
	}
	tx.flushedCount = len(tx.savedEntries)

	for _, entity := range Entities {
		if len(writes[entity]) > 0 {
			tx.databaseTx.QueueUpsertRecords(definitions[entity].table, string(entity), writes[entity])
		}
	}
	return nil
}
