package datasync

import (
	"context"
	"slices"
	"strconv"

	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/records"
)

// permission says what a device may write of one entity.
type permission struct {
	// isServerCreated records can be edited by a device, but not created or deleted.
	isServerCreated bool
	// editableFields can be changed after the record was created.
	editableFields []string
	// serverFields are null in a record that a device creates.
	serverFields []string
}

// permissions omits the entities that only the server writes.
var permissions = map[domain.Entity]permission{
	domain.EntityProfile: {
		isServerCreated: true,
		editableFields:  []string{"timeZone", "locale", "summaryTime", "aiMode", "onboardedAt"},
	},
	domain.EntityParsedItem: {isServerCreated: true, editableFields: []string{"status", "change", "warnings"}},
	domain.EntityMessage: {
		editableFields: []string{"text", "status", "typedAt", "timeZone"},
		serverFields:   []string{"replyToId", "fallbackReason"},
	},
	domain.EntityItem: {editableFields: []string{
		"type", "title", "notes", "dueAt", "dueDate", "endAt", "recurrence", "reminder", "status", "completedAt", "goalId",
	}},
	domain.EntityGoal:           {editableFields: []string{"title", "deadline", "notes", "status"}},
	domain.EntityMemoryEntry:    {editableFields: []string{"kind", "name", "facts"}},
	domain.EntitySavingsGoal:    {editableFields: []string{"name", "targetMinor", "deadline"}},
	domain.EntitySavingsDeposit: {editableFields: []string{"savingsGoalId", "date", "amountMinor"}},
	domain.EntityBill:           {editableFields: []string{"name", "amountMinor", "dueDay", "startMonth"}},
	domain.EntityBillPayment:    {},
	domain.EntityReceivable:     {editableFields: []string{"personId", "personName", "purpose", "amountMinor", "dueDate", "settled"}},
	domain.EntityRepayment:      {editableFields: []string{"date", "amountMinor"}},
	domain.EntityCategoryRule:   {editableFields: []string{"category"}},
	domain.EntityTransaction: {
		editableFields: []string{"date", "description", "amountMinor", "category"},
		serverFields:   []string{"statementId", "merchant"},
	},
	domain.EntityRoutine: {
		editableFields: []string{"instruction", "schedule", "enabled"},
		serverFields:   []string{"lastRunAt", "lastResult"},
	},
}

// checkMessagePermission lets a device delete an assistant's message, but not create or edit one.
func checkMessagePermission(ctx context.Context, tx *records.Tx, edit records.Edit) error {
	contents, err := tx.LoadJSON(ctx, []domain.RecordKey{edit.Key})
	if err != nil {
		return err
	}
	values := edit.Values
	if contents[0] != nil {
		if slices.Equal(edit.ChangedFields, []string{records.DeletedAtField}) {
			return nil
		}
		if values, err = domain.ParseFields(contents[0]); err != nil {
			return err
		}
	}
	if string(values["role"]) != strconv.Quote(string(domain.MessageRoleUser)) {
		return domain.Errorf(domain.ErrorCodeReadOnly, "message %s does not have the role user", edit.Key.ID)
	}
	return nil
}

// checkPermission returns ErrorCodeReadOnly unless a device may write the fields of mutation.
func checkPermission(mutation domain.Mutation) error {
	permission, ok := permissions[mutation.Entity]
	if !ok {
		return domain.Errorf(domain.ErrorCodeReadOnly, "%s is written only by the server", mutation.Entity)
	}
	readOnlyFields := lo.Without(mutation.Fields, permission.editableFields...)
	if !permission.isServerCreated {
		readOnlyFields = lo.Without(readOnlyFields, records.DeletedAtField)
	}
	if len(readOnlyFields) > 0 {
		return domain.Errorf(domain.ErrorCodeReadOnly, "fields %q of %s are not editable", readOnlyFields, mutation.Entity)
	}
	return nil
}
