package records

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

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
