package records

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/segmentio/encoding/json"

	"beres/server/internal/domain"
)

// ListNewReferences returns the keys that a create references, or that an update's changed fields do.
func ListNewReferences(change domain.RecordChange) ([]domain.RecordKey, error) {
	var values map[string]any
	if err := json.Unmarshal(change.Record, &values); err != nil {
		return nil, fmt.Errorf("decode %s: %w", change.Entity, err)
	}
	if change.Operation == domain.OperationUpdate {
		values = lo.PickByKeys(values, change.Fields)
	}
	keysByField, err := parseReferences(change.Entity, values)
	return lo.Values(keysByField), err
}

// listKeys returns the key of the edited record and the keys that it references.
func (e Edit) listKeys() []domain.RecordKey {
	keys := []domain.RecordKey{e.Key}
	for field, referencedEntity := range definitions[e.Key.Entity].references {
		var id *uuid.UUID
		if json.Unmarshal(e.Values[field], &id) == nil && id != nil {
			keys = append(keys, domain.RecordKey{Entity: referencedEntity, ID: *id})
		}
	}
	return keys
}

// parseReferences returns the key in each reference field that is set in values.
func parseReferences(entity domain.Entity, values map[string]any) (map[string]domain.RecordKey, error) {
	keysByField := map[string]domain.RecordKey{}
	for field, referencedEntity := range definitions[entity].references {
		text, ok := values[field].(string)
		if !ok {
			continue
		}
		id, err := uuid.Parse(text)
		if err != nil {
			return nil, fmt.Errorf("parse %s: %w", field, err)
		}
		keysByField[field] = domain.RecordKey{Entity: referencedEntity, ID: id}
	}
	return keysByField, nil
}

// checkReferences rejects one record where the foreign key would abort the whole transaction.
func (tx *Tx) checkReferences(ctx context.Context, entity domain.Entity, values map[string]any) error {
	keysByField, err := parseReferences(entity, values)
	if err != nil {
		return err
	}
	for field, key := range keysByField {
		parent, err := tx.loadEntry(ctx, key)
		if err != nil {
			return err
		}
		if !parent.exists {
			return domain.Errorf(domain.ErrorCodeUnknownReference, "%s %s names no %s of this user", field, key.ID, key.Entity)
		}
	}
	return nil
}
