package records

import (
	"bytes"
	"context"
	"encoding/json"

	"beres/server/internal/domain"
)

type (
	beforeSaveHook func(ctx context.Context, tx *Tx, record domain.Record) (domain.Record, error)
	afterSaveHook  func(ctx context.Context, tx *Tx, content, previousContent json.RawMessage) error
)

// BeforeSave registers, at start-up, a hook that completes or rejects each R about to be saved.
// The hook must not write. An APIError from it rejects only that mutation.
func BeforeSave[R domain.Record](store *Store, hook func(ctx context.Context, tx *Tx, record *R) error) {
	entity := getEntity[R]()
	store.beforeSaveHooks[entity] = append(store.beforeSaveHooks[entity],
		func(ctx context.Context, tx *Tx, record domain.Record) (domain.Record, error) {
			typedRecord := record.(R)
			err := hook(ctx, tx, &typedRecord)
			return typedRecord, err
		})
}

// AfterSave registers, at start-up, a hook that runs just before the commit with the final state
// of each changed R. previous is nil for a new record. The hook may write; its error fails the
// whole transaction.
func AfterSave[R domain.Record](store *Store, hook func(ctx context.Context, tx *Tx, record R, previous *R) error) {
	entity := getEntity[R]()
	store.afterSaveHooks[entity] = append(store.afterSaveHooks[entity],
		func(ctx context.Context, tx *Tx, content, previousContent json.RawMessage) error {
			record, err := decodeRecord[R](content)
			if err != nil {
				return err
			}
			if previousContent == nil {
				return hook(ctx, tx, record, nil)
			}
			previous, err := decodeRecord[R](previousContent)
			if err != nil {
				return err
			}
			return hook(ctx, tx, record, &previous)
		})
}

func (tx *Tx) runBeforeSaveHooks(ctx context.Context, record domain.Record) (domain.Record, error) {
	for _, hook := range tx.store.beforeSaveHooks[record.Key().Entity] {
		var err error
		if record, err = hook(ctx, tx, record); err != nil {
			return nil, err
		}
	}
	return record, nil
}

func (tx *Tx) runAfterSaveHooks(ctx context.Context) error {
	// A hook may save more records, which extends savedEntries during the loop.
	for index := 0; index < len(tx.savedEntries); index++ {
		entry := tx.savedEntries[index]
		content, previousContent := entry.content, entry.hookedContent
		if content == nil || bytes.Equal(content, previousContent) {
			continue
		}
		entry.hookedContent = content
		for _, hook := range tx.store.afterSaveHooks[entry.key.Entity] {
			if err := hook(ctx, tx, content, previousContent); err != nil {
				return err
			}
		}
	}
	return nil
}
