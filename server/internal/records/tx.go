package records

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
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
	// SessionExpiresAt is the expiry of Prefetch.SessionID, or zero if the user has no such session.
	SessionExpiresAt time.Time

	store           *Store
	group           *txGroup
	revision        int64
	entries         map[domain.RecordKey]*entry
	fetchedRows     map[domain.RecordKey]postgres.VersionedRow
	savedEntries    []*entry
	flushedCount    int
	mutationIDs     []uuid.UUID
	commitCallbacks []func()
	// appliedMutationIDs holds mutationIDs and the prefetched ids that earlier writes applied.
	appliedMutationIDs map[uuid.UUID]bool
}

func newTx(store *Store, group *txGroup, userID uuid.UUID) *Tx {
	return &Tx{
		UserID:             userID,
		Queries:            group.databaseTx.Queries,
		store:              store,
		group:              group,
		entries:            map[domain.RecordKey]*entry{},
		fetchedRows:        map[domain.RecordKey]postgres.VersionedRow{},
		appliedMutationIDs: map[uuid.UUID]bool{},
	}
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
	if err := tx.group.queueWrites(); err != nil {
		return err
	}
	return tx.group.databaseTx.Send(ctx)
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

// execute calls run and the after-save hooks, once the group has fetched user and the prefetched rows.
func (tx *Tx) execute(ctx context.Context, user postgres.User, run func(tx *Tx) error) (err error) {
	tx.Now, tx.revision = tx.store.Now(), user.Revision
	tx.LastMutationID, tx.LastMutationAt = user.LastMutationID, user.LastMutationAt
	wrappedKey := encryption.WrappedKey{Ciphertext: user.WrappedKey, MasterKeyVersion: user.MasterKeyVersion}
	if tx.Key, err = tx.store.keyring.UnwrapDataKey(tx.UserID, wrappedKey); err != nil {
		return err
	}
	if err := tx.fillEntries(); err != nil {
		return err
	}
	if err := run(tx); err != nil {
		return err
	}
	return tx.runAfterSaveHooks(ctx)
}

// appendWrites assigns a revision to each record saved since the last flush, and adds it to writes.
func (tx *Tx) appendWrites(writes map[domain.Entity][]postgres.RecordWrite) error {
	for _, entry := range lo.Uniq(tx.savedEntries[tx.flushedCount:]) {
		stamps, err := json.Marshal(entry.stamps)
		if err != nil {
			return fmt.Errorf("encode field stamps of %s %s: %w", entry.key.Entity, entry.key.ID, err)
		}
		tx.revision++
		row := postgres.VersionedRow{RowKey: postgres.RowKey{UserID: tx.UserID, ID: entry.key.ID}, FieldStamps: stamps}
		if entry.content != nil {
			row.Content = tx.Key.Encrypt(string(entry.key.Entity), entry.key.ID, entry.content)
		}
		writes[entry.key.Entity] = append(writes[entry.key.Entity],
			postgres.RecordWrite{VersionedRow: row, PlainColumns: entry.plainColumns, Revision: tx.revision})
	}
	tx.flushedCount = len(tx.savedEntries)
	return nil
}
