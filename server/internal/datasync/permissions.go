package datasync

import (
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

// checkPermission returns ErrorCodeReadOnly unless a device may apply mutation, whose decoded
// record is record.
func checkPermission(mutation domain.Mutation, record domain.Record) error {
	permission, ok := permissions[mutation.Entity]
	if message, isMessage := record.(domain.Message); !ok || isMessage && message.Role != domain.MessageRoleUser {
		return domain.Errorf(domain.ErrorCodeReadOnly, "%s %s is written only by the server", mutation.Entity, record.Key().ID)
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
