package proposal

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/records"
)

// applyChange returns ErrorCodeProposalOutdated if change no longer fits the user's records.
func applyChange(ctx context.Context, tx *records.Tx, change domain.RecordChange) error {
	err := saveChange(ctx, tx, change)
	if domain.HasErrorCode(err, domain.ErrorCodeNotFound) || domain.HasErrorCode(err, domain.ErrorCodeUnknownReference) {
		return domain.Errorf(domain.ErrorCodeProposalOutdated, "%v", err)
	}
	return err
}

func saveChange(ctx context.Context, tx *records.Tx, change domain.RecordChange) error {
	record, err := records.Decode(change.Entity, change.Record)
	if err != nil {
		return err
	}
	if err := checkReferences(ctx, tx, change); err != nil {
		return err
	}
	if change.Operation == domain.OperationCreate {
		return saveIfMissing(ctx, tx, record)
	}
	return saveUpdate(ctx, tx, record.Key(), change)
}

// saveIfMissing keeps a record with a derived id, such as a bill payment, that a device created first.
func saveIfMissing(ctx context.Context, tx *records.Tx, record domain.Record) error {
	if stored, err := findContent(ctx, tx, record.Key()); err != nil || stored != nil {
		return err
	}
	return records.Save(ctx, tx, record)
}

func saveUpdate(ctx context.Context, tx *records.Tx, key domain.RecordKey, change domain.RecordChange) error {
	stored, err := tx.GetJSON(ctx, key)
	if err != nil {
		return err
	}
	editedFields, err := domain.ListChangedFields(change.Previous, stored)
	if err != nil {
		return err
	}
	if conflicts := lo.Intersect(editedFields, records.ExpandFieldGroups(key.Entity, change.Fields)); len(conflicts) > 0 {
		return domain.Errorf(domain.ErrorCodeProposalOutdated, "fields %q of %s %s changed after the proposal", conflicts, key.Entity, key.ID)
	}
	record, err := mergeChange(stored, change)
	if err != nil {
		return err
	}
	if item, ok := record.(domain.Item); ok && item.Status == domain.ItemStatusDone && lo.Contains(change.Fields, "status") {
		return saveCompletedItem(ctx, tx, item)
	}
	return records.Save(ctx, tx, record)
}

// mergeChange returns stored with only the fields of change replaced, so the user's other edits stay.
func mergeChange(stored json.RawMessage, change domain.RecordChange) (domain.Record, error) {
	storedFields, storedErr := domain.ParseFields(stored)
	proposedFields, proposedErr := domain.ParseFields(change.Record)
	if err := errors.Join(storedErr, proposedErr); err != nil {
		return nil, err
	}
	merged, err := json.Marshal(lo.Assign(storedFields, lo.PickByKeys(proposedFields, change.Fields)))
	if err != nil {
		return nil, fmt.Errorf("encode updated %s: %w", change.Entity, err)
	}
	return records.Decode(change.Entity, merged)
}

// saveCompletedItem completes item at the time of the approval, and continues its series.
func saveCompletedItem(ctx context.Context, tx *records.Tx, item domain.Item) error {
	_, location, err := tx.GetProfileAndLocation(ctx)
	if err != nil {
		return err
	}
	item.CompletedAt = &tx.Now
	if err := records.Save(ctx, tx, item); err != nil {
		return err
	}
	if next := domain.NewNextOccurrence(item, tx.Now, location); next != nil {
		return saveIfMissing(ctx, tx, *next)
	}
	return nil
}
