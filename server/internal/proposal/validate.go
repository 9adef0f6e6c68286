package proposal

import (
	"context"
	"encoding/json"
	"slices"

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
	var changedKeys []domain.RecordKey
	return lo.MapErr(changes, func(change domain.RecordChange, _ int) (domain.RecordChange, error) {
		record, err := decodeAllowedRecord(change)
		if err != nil {
			return change, err
		}
		key := record.Key()
		if slices.Contains(changedKeys, key) {
			return change, domain.Errorf(domain.ErrorCodeInvalidRecord, "%s %s has more than one change", key.Entity, key.ID)
		}
		validate := lo.Ternary(change.Operation == domain.OperationCreate, validateCreate, validateUpdate)
		if change, err = validate(ctx, tx, record); err != nil {
			return change, err
		}
		changedKeys = append(changedKeys, key)
		return change, checkReferences(ctx, tx, change, changedKeys...)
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

func validateCreate(ctx context.Context, tx *records.Tx, record domain.Record) (domain.RecordChange, error) {
	key := record.Key()
	stored, err := findContent(ctx, tx, key)
	if err != nil {
		return domain.RecordChange{}, err
	}
	if stored != nil {
		return domain.RecordChange{}, domain.Errorf(domain.ErrorCodeInvalidRecord, "%s %s already exists", key.Entity, key.ID)
	}
	return domain.NewCreateChange(record)
}

func validateUpdate(ctx context.Context, tx *records.Tx, record domain.Record) (domain.RecordChange, error) {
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
	return change, nil
}

// checkReferences returns ErrorCodeUnknownReference if change adds a reference to a missing or deleted
// record outside exemptKeys. A reference that an update keeps is not checked: a task outlives its goal.
func checkReferences(ctx context.Context, tx *records.Tx, change domain.RecordChange, exemptKeys ...domain.RecordKey) error {
	keys, err := records.ListNewReferences(change)
	if err != nil {
		return err
	}
	for _, key := range lo.Without(keys, exemptKeys...) {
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
