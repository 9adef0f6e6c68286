package records

import (
	"context"
	"fmt"

	"github.com/samber/lo"
	"github.com/segmentio/encoding/json"

	"beres/server/internal/domain"
)

// Save creates or replaces records on behalf of the server. A record must follow those that it
// references. To delete one, save it with DeletedAt set.
func Save[R domain.Record](ctx context.Context, tx *Tx, records ...R) error {
	keys := lo.Map(records, func(record R, _ int) domain.RecordKey { return record.Key() })
	if err := tx.loadEntries(ctx, keys); err != nil {
		return err
	}
	for _, record := range records {
		if err := tx.replaceRecord(ctx, record); err != nil {
			return err
		}
	}
	return nil
}

func (tx *Tx) replaceRecord(ctx context.Context, record domain.Record) error {
	entry := tx.entries[record.Key()]
	previous := entry.content
	if err := tx.stageRecord(ctx, entry, record); err != nil || previous == nil {
		return err
	}
	changedFields, err := domain.ListChangedFields(previous, entry.content)
	if err != nil {
		return err
	}
	for _, field := range ExpandFieldGroups(entry.key.Entity, changedFields) {
		entry.stamps[field] = Stamp{ChangedAt: tx.Now}
	}
	return nil
}

// stageRecord checks record and buffers it as the new state of entry. On an error entry is unchanged.
func (tx *Tx) stageRecord(ctx context.Context, entry *entry, record domain.Record) error {
	record, err := tx.runBeforeSaveHooks(ctx, record)
	if err != nil {
		return err
	}
	content, values, err := encodeValidRecord(record)
	if err != nil {
		return err
	}
	if err := tx.checkReferences(ctx, entry.key.Entity, values); err != nil {
		return err
	}
	return tx.bufferEntry(entry, content, values)
}

// bufferEntry sets the state of entry to content, with plain columns taken from values.
func (tx *Tx) bufferEntry(entry *entry, content json.RawMessage, values map[string]any) error {
	columnNames := definitions[entry.key.Entity].table.PlainColumns
	plainColumns, err := json.Marshal(lo.MapEntries(columnNames, func(field, column string) (string, any) {
		return column, values[field]
	}))
	if err != nil {
		return fmt.Errorf("encode plain columns of %s: %w", entry.key.Entity, err)
	}
	entry.exists, entry.content, entry.plainColumns = true, content, plainColumns
	tx.savedEntries = append(tx.savedEntries, entry)
	return nil
}
