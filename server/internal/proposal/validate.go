package proposal

import (
	"context"
	"encoding/json"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/records"
)

// updatableFields lists the entities that a proposal may create, and the fields of each that it
// may update. deletedAt is never among them.
var updatableFields = map[domain.Entity][]string{
	domain.EntityItem:           {"type", "title", "notes", "dueAt", "dueDate", "endAt", "recurrence", "reminder", "status", "completedAt", "goalId"},
	domain.EntityGoal:           {"title", "deadline", "notes", "status"},
	domain.EntitySavingsGoal:    {"name", "targetMinor", "deadline"},
	domain.EntitySavingsDeposit: nil,
	domain.EntityBill:           {"name", "amountMinor", "dueDay"},
	domain.EntityBillPayment:    nil,
	domain.EntityReceivable:     {"personName", "purpose", "amountMinor", "dueDate", "settled"},
	domain.EntityRepayment:      nil,
	domain.EntityTransaction:    nil,
}

// validateChanges returns changes encoded again from their typed records.
func validateChanges(ctx context.Context, tx *records.Tx, changes []domain.RecordChange) ([]domain.RecordChange, error) {
	var earlierKeys []domain.RecordKey
	return lo.MapErr(changes, func(change domain.RecordChange, _ int) (domain.RecordChange, error) {
		record, err := decodeAllowedRecord(change)
		if err != nil {
			return change, err
		}
		key := record.Key()
		if slices.Contains(earlierKeys, key) {
			return change, domain.Errorf(domain.ErrorCodeInvalidRecord, "%s %s has more than one change", key.Entity, key.ID)
		}
		references := lo.Without(listReferences(record), earlierKeys...)
		earlierKeys = append(earlierKeys, key)
		if change.Operation == domain.OperationCreate {
			return validateCreate(ctx, tx, record, references)
		}
		return validateUpdate(ctx, tx, record, references)
	})
}

func decodeAllowedRecord(change domain.RecordChange) (domain.Record, error) {
	if !lo.HasKey(updatableFields, change.Entity) || !change.Operation.Valid() {
		return nil, domain.Errorf(domain.ErrorCodeReadOnly, "operation %q on entity %q is not allowed in a proposal", change.Operation, change.Entity)
	}
	record, err := records.Decode(change.Entity, change.Record)
	if err != nil {
		return nil, err
	}
	if transaction, ok := record.(domain.Transaction); ok && transaction.StatementID != nil {
		return nil, domain.Errorf(domain.ErrorCodeReadOnly, "transaction.statementId is set only by an import")
	}
	return record, records.Validate(record)
}

func validateCreate(ctx context.Context, tx *records.Tx, record domain.Record, references []domain.RecordKey) (domain.RecordChange, error) {
	key := record.Key()
	stored, err := findContent(ctx, tx, key)
	if err != nil {
		return domain.RecordChange{}, err
	}
	if stored != nil {
		return domain.RecordChange{}, domain.Errorf(domain.ErrorCodeInvalidRecord, "%s %s already exists", key.Entity, key.ID)
	}
	if err := checkReferences(ctx, tx, references); err != nil {
		return domain.RecordChange{}, err
	}
	return domain.NewCreateChange(record)
}

func validateUpdate(ctx context.Context, tx *records.Tx, record domain.Record, references []domain.RecordKey) (domain.RecordChange, error) {
	key := record.Key()
	stored, err := tx.GetJSON(ctx, key)
	if err != nil {
		return domain.RecordChange{}, err
	}
	previous, err := records.Decode(key.Entity, stored)
	if err != nil {
		return domain.RecordChange{}, err
	}
	change, err := domain.NewUpdateChange(previous, record)
	if err != nil {
		return change, err
	}
	if len(change.Fields) == 0 {
		return change, domain.Errorf(domain.ErrorCodeInvalidRecord, "the update of %s %s changes no field", key.Entity, key.ID)
	}
	if readOnlyFields := lo.Without(change.Fields, updatableFields[key.Entity]...); len(readOnlyFields) > 0 {
		return change, domain.Errorf(domain.ErrorCodeReadOnly, "a proposal cannot update fields %q of %s", readOnlyFields, key.Entity)
	}
	// A reference that the update keeps may name a deleted record: a task outlives its goal.
	return change, checkReferences(ctx, tx, lo.Without(references, listReferences(previous)...))
}

// listReferences returns the keys of the records that record references.
func listReferences(record domain.Record) []domain.RecordKey {
	var keys []domain.RecordKey
	addKey := func(entity domain.Entity, id *uuid.UUID) {
		if id != nil {
			keys = append(keys, domain.RecordKey{Entity: entity, ID: *id})
		}
	}
	switch record := record.(type) {
	case domain.Item:
		addKey(domain.EntityGoal, record.GoalID)
		addKey(domain.EntityMessage, record.MessageID)
	case domain.SavingsDeposit:
		addKey(domain.EntitySavingsGoal, &record.SavingsGoalID)
	case domain.BillPayment:
		addKey(domain.EntityBill, &record.BillID)
	case domain.Receivable:
		addKey(domain.EntityMemoryEntry, record.PersonID)
	case domain.Repayment:
		addKey(domain.EntityReceivable, &record.ReceivableID)
	}
	return keys
}

// checkReferences returns ErrorCodeUnknownReference if the record of a key is missing or deleted.
func checkReferences(ctx context.Context, tx *records.Tx, keys []domain.RecordKey) error {
	for _, key := range keys {
		content, err := findContent(ctx, tx, key)
		if err != nil {
			return err
		}
		if content == nil {
			return domain.Errorf(domain.ErrorCodeUnknownReference, "this user has no %s %s", key.Entity, key.ID)
		}
	}
	return nil
}

// findContent returns nil for a missing or deleted record.
func findContent(ctx context.Context, tx *records.Tx, key domain.RecordKey) (json.RawMessage, error) {
	content, err := tx.GetJSON(ctx, key)
	if domain.HasErrorCode(err, domain.ErrorCodeNotFound) {
		return nil, nil
	}
	return content, err
}
