package records

import (
	"context"
	"fmt"

	"github.com/segmentio/encoding/json"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
)

// entry is the transaction's view of one record.
type entry struct {
	key domain.RecordKey
	// exists is also true for a deleted or erased record.
	exists bool
	// content is nil for a missing or erased record.
	content      json.RawMessage
	stamps       fieldStamps
	plainColumns json.RawMessage
	// hookedContent is the content for which the after-save hooks last ran.
	hookedContent json.RawMessage
}

func (tx *Tx) loadEntry(ctx context.Context, key domain.RecordKey) (*entry, error) {
	err := tx.loadEntries(ctx, []domain.RecordKey{key})
	return tx.entries[key], err
}

func (tx *Tx) loadEntries(ctx context.Context, keys []domain.RecordKey) error {
	tx.addEntries(keys)
	if err := tx.group.fetchRows(ctx); err != nil {
		return err
	}
	return tx.fillEntries()
}

// addEntries adds an entry for each of keys that has none, for the group's next fetchRows.
func (tx *Tx) addEntries(keys []domain.RecordKey) {
	for _, key := range keys {
		if tx.entries[key] == nil {
			tx.entries[key] = &entry{key: key, stamps: fieldStamps{}}
			tx.group.unfetchedKeys[key.Entity] = append(tx.group.unfetchedKeys[key.Entity], postgres.RowKey{UserID: tx.UserID, ID: key.ID})
		}
	}
}

// fillEntries moves fetchedRows into their entries.
func (tx *Tx) fillEntries() error {
	defer clear(tx.fetchedRows)
	for key, row := range tx.fetchedRows {
		entry := tx.entries[key]
		entry.exists = true
		if err := json.Unmarshal(row.FieldStamps, &entry.stamps); err != nil {
			return fmt.Errorf("decode field stamps of %s %s: %w", key.Entity, key.ID, err)
		}
		if row.Content == nil {
			continue
		}
		content, err := tx.Key.Decrypt(string(key.Entity), key.ID, row.Content)
		if err != nil {
			return err
		}
		entry.content, entry.hookedContent = content, content
	}
	return nil
}
