package domain

import "encoding/json"

// Record is a value of one of the synced entities.
type Record interface {
	Key() RecordKey
}

// RecordSet holds JSON records by entity.
type RecordSet map[Entity][]json.RawMessage

// Key implements Record.
func (r Profile) Key() RecordKey { return RecordKey{Entity: EntityProfile, ID: r.ID} }

// Key implements Record.
func (r Message) Key() RecordKey { return RecordKey{Entity: EntityMessage, ID: r.ID} }

// Key implements Record.
func (r ParsedItem) Key() RecordKey { return RecordKey{Entity: EntityParsedItem, ID: r.ID} }

// Key implements Record.
func (r Goal) Key() RecordKey { return RecordKey{Entity: EntityGoal, ID: r.ID} }

// Key implements Record.
func (r Item) Key() RecordKey { return RecordKey{Entity: EntityItem, ID: r.ID} }

// Key implements Record.
func (r MemoryEntry) Key() RecordKey { return RecordKey{Entity: EntityMemoryEntry, ID: r.ID} }

// Key implements Record.
func (r SavingsGoal) Key() RecordKey { return RecordKey{Entity: EntitySavingsGoal, ID: r.ID} }

// Key implements Record.
func (r SavingsDeposit) Key() RecordKey { return RecordKey{Entity: EntitySavingsDeposit, ID: r.ID} }

// Key implements Record.
func (r Bill) Key() RecordKey { return RecordKey{Entity: EntityBill, ID: r.ID} }

// Key implements Record.
func (r BillPayment) Key() RecordKey { return RecordKey{Entity: EntityBillPayment, ID: r.ID} }

// Key implements Record.
func (r Receivable) Key() RecordKey { return RecordKey{Entity: EntityReceivable, ID: r.ID} }

// Key implements Record.
func (r Repayment) Key() RecordKey { return RecordKey{Entity: EntityRepayment, ID: r.ID} }

// Key implements Record.
func (r BankAccount) Key() RecordKey { return RecordKey{Entity: EntityBankAccount, ID: r.ID} }

// Key implements Record.
func (r Statement) Key() RecordKey { return RecordKey{Entity: EntityStatement, ID: r.ID} }

// Key implements Record.
func (r CategoryRule) Key() RecordKey { return RecordKey{Entity: EntityCategoryRule, ID: r.ID} }

// Key implements Record.
func (r Transaction) Key() RecordKey { return RecordKey{Entity: EntityTransaction, ID: r.ID} }

// Key implements Record.
func (r Routine) Key() RecordKey { return RecordKey{Entity: EntityRoutine, ID: r.ID} }

// Key implements Record.
func (r ConnectedClient) Key() RecordKey { return RecordKey{Entity: EntityConnectedClient, ID: r.ID} }

// Key implements Record.
func (r Proposal) Key() RecordKey { return RecordKey{Entity: EntityProposal, ID: r.ID} }

// Key implements Record.
func (r Summary) Key() RecordKey { return RecordKey{Entity: EntitySummary, ID: r.ID} }
