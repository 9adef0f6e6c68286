package records

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
)

// Get returns the record with id. A missing or deleted record is ErrorCodeNotFound.
func Get[R domain.Record](ctx context.Context, tx *Tx, id uuid.UUID) (R, error) {
	content, err := tx.GetJSON(ctx, domain.RecordKey{Entity: getEntity[R](), ID: id})
	if err != nil {
		var zero R
		return zero, err
	}
	return decodeRecord[R](content)
}

// List returns the records that are not deleted and match every filter, in no particular order.
func List[R domain.Record](ctx context.Context, tx *Tx, filters ...postgres.Filter) ([]R, error) {
	contents, err := tx.ListJSON(ctx, getEntity[R](), filters...)
	if err != nil {
		return nil, err
	}
	return lo.MapErr(contents, func(content json.RawMessage, _ int) (R, error) { return decodeRecord[R](content) })
}

// GetProfile returns the user's settings.
func (tx *Tx) GetProfile(ctx context.Context) (domain.Profile, error) {
	return Get[domain.Profile](ctx, tx, tx.UserID)
}

// GetJSON is Get for a caller that knows the entity only at run time.
func (tx *Tx) GetJSON(ctx context.Context, key domain.RecordKey) (json.RawMessage, error) {
	entry, err := tx.loadEntry(ctx, key)
	if err != nil {
		return nil, err
	}
	if entry.content == nil {
		return nil, domain.Errorf(domain.ErrorCodeNotFound, "%s %s does not exist", key.Entity, key.ID)
	}
	var record struct {
		DeletedAt *time.Time `json:"deletedAt"`
	}
	if err := json.Unmarshal(entry.content, &record); err != nil {
		return nil, fmt.Errorf("decode %s %s: %w", key.Entity, key.ID, err)
	}
	if record.DeletedAt != nil {
		return nil, domain.Errorf(domain.ErrorCodeNotFound, "%s %s is deleted", key.Entity, key.ID)
	}
	return entry.content, nil
}

// ListJSON is List for a caller that knows the entity only at run time.
func (tx *Tx) ListJSON(ctx context.Context, entity domain.Entity, filters ...postgres.Filter) ([]json.RawMessage, error) {
	if err := tx.Flush(ctx); err != nil {
		return nil, err
	}
	rows, err := tx.Queries.ListRecords(ctx, definitions[entity].table, tx.UserID, filters)
	if err != nil {
		return nil, fmt.Errorf("list %s records: %w", entity, err)
	}
	return lo.MapErr(rows, func(row postgres.RecordRow, _ int) (json.RawMessage, error) {
		return tx.Key.Decrypt(string(entity), row.ID, row.Content)
	})
}

// LoadJSON returns the content of each of keys, deleted records included, with one query for each
// entity. The content of a missing or erased record is nil.
func (tx *Tx) LoadJSON(ctx context.Context, keys []domain.RecordKey) ([]json.RawMessage, error) {
	if err := tx.loadEntries(ctx, keys); err != nil {
		return nil, err
	}
	return lo.Map(keys, func(key domain.RecordKey, _ int) json.RawMessage { return tx.entries[key].content }), nil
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

// Decode reads content as a record of entity. Content that does not fit is ErrorCodeInvalidRecord.
func Decode(entity domain.Entity, content json.RawMessage) (domain.Record, error) {
	definition, ok := definitions[entity]
	if !ok {
		return nil, domain.Errorf(domain.ErrorCodeInvalidRecord, "entity %q is unknown", entity)
	}
	record, err := definition.decode(content)
	if err != nil {
		return nil, domain.Errorf(domain.ErrorCodeInvalidRecord, "%v", err)
	}
	return record, nil
}

func decodeRecord[R domain.Record](content json.RawMessage) (R, error) {
	var record R
	if err := json.Unmarshal(content, &record); err != nil {
		return record, fmt.Errorf("decode %s: %w", getEntity[R](), err)
	}
	return record, nil
}

func getEntity[R domain.Record]() domain.Entity {
	var record R
	return record.Key().Entity
}
