package records

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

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
	rows, err := tx.fetchRows(ctx, keys)
	if err != nil {
		return err
	}
	return tx.fillEntries(rows)
}

// fetchRows adds an entry for each of keys that has none, and returns the stored rows of those entries.
func (tx *Tx) fetchRows(ctx context.Context, keys []domain.RecordKey) (map[*entry]postgres.VersionedRow, error) {
	missingIDs := map[domain.Entity][]uuid.UUID{}
	for _, key := range keys {
		if tx.entries[key] == nil {
			tx.entries[key] = &entry{key: key, stamps: fieldStamps{}}
			missingIDs[key.Entity] = append(missingIDs[key.Entity], key.ID)
		}
	}
	rows := map[*entry]postgres.VersionedRow{}
	for entity, ids := range missingIDs {
		tx.databaseTx.QueueLoadRecords(definitions[entity].table, string(entity), ids, func(row postgres.VersionedRow) {
			rows[tx.entries[domain.RecordKey{Entity: entity, ID: row.ID}]] = row
		})
	}
	if err := tx.databaseTx.Send(ctx); err != nil {
		return nil, fmt.Errorf("load %d records of user %s: %w", len(keys), tx.UserID, err)
	}
	return rows, nil
}

func (tx *Tx) fillEntries(rows map[*entry]postgres.VersionedRow) error {
	for entry, row := range rows {
		entry.exists = true
		if err := json.Unmarshal(row.FieldStamps, &entry.stamps); err != nil {
			return fmt.Errorf("decode field stamps of %s %s: %w", entry.key.Entity, row.ID, err)
		}
		if row.Content == nil {
			continue
		}
		content, err := tx.Key.Decrypt(string(entry.key.Entity), row.ID, row.Content)
		if err != nil {
			return err
		}
		entry.content, entry.hookedContent = content, content
	}
	return nil
}
