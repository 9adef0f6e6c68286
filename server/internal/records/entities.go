package records

import (
	"encoding/json"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
)

// references maps a field to the entity whose id it holds.
type references map[string]domain.Entity

// definition says how an entity is stored.
type definition struct {
	table      postgres.RecordTable
	references references
	decode     func(content json.RawMessage) (domain.Record, error)
}

// define stores R in tableName. Its references and plainFields are copied to plain columns.
func define[R domain.Record](tableName string, fieldReferences references, plainFields ...string) definition {
	for field := range fieldReferences {
		plainFields = append(plainFields, field)
	}
	return definition{
		table:      postgres.NewRecordTable(tableName, plainFields),
		references: fieldReferences,
		decode:     func(content json.RawMessage) (domain.Record, error) { return decodeRecord[R](content) },
	}
}

var definitions = map[domain.Entity]definition{
	domain.EntityProfile: define[domain.Profile]("profiles", nil),
	domain.EntityMessage: define[domain.Message]("messages",
		references{"replyToId": domain.EntityMessage}, "role", "status"),
	domain.EntityParsedItem: define[domain.ParsedItem]("parsed_items",
		references{"messageId": domain.EntityMessage}, "status"),
	domain.EntityGoal: define[domain.Goal]("goals", nil, "status", "deadline"),
	domain.EntityItem: define[domain.Item]("items",
		references{"goalId": domain.EntityGoal, "messageId": domain.EntityMessage},
		"type", "status", "dueAt", "dueDate", "completedAt"),
	domain.EntityMemoryEntry: define[domain.MemoryEntry]("memory_entries", nil, "kind"),
	domain.EntitySavingsGoal: define[domain.SavingsGoal]("savings_goals", nil),
	domain.EntitySavingsDeposit: define[domain.SavingsDeposit]("savings_deposits",
		references{"savingsGoalId": domain.EntitySavingsGoal}),
	domain.EntityBill: define[domain.Bill]("bills", nil, "dueDay"),
	domain.EntityBillPayment: define[domain.BillPayment]("bill_payments",
		references{"billId": domain.EntityBill}),
	domain.EntityReceivable: define[domain.Receivable]("receivables",
		references{"personId": domain.EntityMemoryEntry}, "dueDate", "settled"),
	domain.EntityRepayment: define[domain.Repayment]("repayments",
		references{"receivableId": domain.EntityReceivable}),
	domain.EntityBankAccount: define[domain.BankAccount]("bank_accounts", nil),
	domain.EntityStatement: define[domain.Statement]("statements",
		references{"bankAccountId": domain.EntityBankAccount}, "status"),
	domain.EntityCategoryRule: define[domain.CategoryRule]("category_rules", nil),
	domain.EntityTransaction: define[domain.Transaction]("transactions",
		references{"statementId": domain.EntityStatement}, "date"),
	domain.EntityRoutine:         define[domain.Routine]("routines", nil, "enabled"),
	domain.EntityConnectedClient: define[domain.ConnectedClient]("connected_clients", nil, "status"),
	domain.EntityProposal: define[domain.Proposal]("proposals",
		references{"clientId": domain.EntityConnectedClient, "routineId": domain.EntityRoutine},
		"status", "expiresAt"),
	domain.EntitySummary: define[domain.Summary]("summaries",
		references{"proposalId": domain.EntityProposal}, "date", "source"),
}

// Entities lists every entity after those that it references.
var Entities = []domain.Entity{
	domain.EntityProfile,
	domain.EntityMessage,
	domain.EntityParsedItem,
	domain.EntityGoal,
	domain.EntityItem,
	domain.EntityMemoryEntry,
	domain.EntitySavingsGoal,
	domain.EntitySavingsDeposit,
	domain.EntityBill,
	domain.EntityBillPayment,
	domain.EntityReceivable,
	domain.EntityRepayment,
	domain.EntityBankAccount,
	domain.EntityStatement,
	domain.EntityCategoryRule,
	domain.EntityTransaction,
	domain.EntityRoutine,
	domain.EntityConnectedClient,
	domain.EntityProposal,
	domain.EntitySummary,
}
