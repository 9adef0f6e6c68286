// Package parser reads Indonesian and English chat messages without a network or a model.
package parser

import (
	"time"

	"cloud.google.com/go/civil"
)

// Result is the meaning of one message. Own-key models return the same type.
type Result struct {
	Items     []Item    `json:"items"`
	Updates   []Update  `json:"updates,omitempty"`
	Report    *Report   `json:"report,omitempty"`
	SmallTalk SmallTalk `json:"smallTalk,omitempty"`
}

// ItemType is the kind of record that an Item creates.
type ItemType string

// The item types.
const (
	TypeTask           ItemType = "task"
	TypeGrocery        ItemType = "grocery"
	TypeAppointment    ItemType = "appointment"
	TypeExpense        ItemType = "expense"
	TypeBill           ItemType = "bill"
	TypeReceivable     ItemType = "receivable"
	TypeSavingsGoal    ItemType = "savingsGoal"
	TypeSavingsDeposit ItemType = "savingsDeposit"
	TypeGoal           ItemType = "goal"
	TypeMemory         ItemType = "memory"
	TypeRoutine        ItemType = "routine"
)

// Repeat is a recurrence interval. It is empty for a one-time item.
type Repeat string

// The recurrence intervals.
const (
	RepeatDaily    Repeat = "daily"
	RepeatWeekdays Repeat = "weekdays"
	RepeatWeekly   Repeat = "weekly"
	RepeatMonthly  Repeat = "monthly"
	RepeatYearly   Repeat = "yearly"
)

// Warning names text that was recognized but could not be stored in a field.
type Warning string

// The warnings.
const (
	WarningUnsupportedRepeat Warning = "unsupportedRepeat"
	WarningImpossibleDate    Warning = "impossibleDate"
)

// Item is a record to create. Fields that do not apply to Type are zero.
type Item struct {
	Type    ItemType   `json:"type"`
	Title   string     `json:"title"`
	Notes   string     `json:"notes,omitempty"`
	DueAt   time.Time  `json:"dueAt,omitzero"`
	DueDate civil.Date `json:"dueDate,omitzero"`
	EndAt   time.Time  `json:"endAt,omitzero"`
	Repeat  Repeat     `json:"repeat,omitempty"`
	// RepeatDay is the typed day of a monthly repeat when the first occurrence clamps it (31 in February).
	RepeatDay       int        `json:"repeatDay,omitempty"`
	AmountMinor     int64      `json:"amountMinor,omitempty"`
	TransactionDate civil.Date `json:"transactionDate,omitzero"`
	DueDay          int        `json:"dueDay,omitempty"`
	PersonName      string     `json:"personName,omitempty"`
	Facts           string     `json:"facts,omitempty"`
	Warnings        []Warning  `json:"warnings,omitempty"`
}

// UpdateAction is the edit that an Update requests.
type UpdateAction string

// The update actions.
const (
	ActionPayBill    UpdateAction = "payBill"
	ActionRepay      UpdateAction = "repay"
	ActionComplete   UpdateAction = "complete"
	ActionReschedule UpdateAction = "reschedule"
	ActionCancel     UpdateAction = "cancel"
)

// Update is an edit to an existing record. The caller finds that record by Subject.
type Update struct {
	Action  UpdateAction `json:"action"`
	Subject string       `json:"subject"`
	// AmountMinor is zero for a repayment of the whole balance.
	AmountMinor int64 `json:"amountMinor,omitempty"`
	// A reschedule keeps the record's date when Date is zero and its time when Time is nil.
	// A cancellation has both only when they, and not Subject, identify the record.
	Date civil.Date  `json:"date,omitzero"`
	Time *civil.Time `json:"time,omitempty"`
	// ShiftMinutes moves the record from its own due time, in place of Date and Time. It is negative for an earlier time.
	ShiftMinutes int `json:"shiftMinutes,omitempty"`
	// Fallback is the same clause read as a new item, for when no record matches Subject. A cancellation by time has none.
	Fallback *Item `json:"fallback,omitempty"`
}

// ReportKind selects the data that answers a question.
type ReportKind string

// The report kinds. ReportUnknown is a question that no report answers.
const (
	ReportAgenda      ReportKind = "agenda"
	ReportOverdue     ReportKind = "overdue"
	ReportUnpaidBills ReportKind = "unpaidBills"
	ReportReceivables ReportKind = "receivables"
	ReportSpending    ReportKind = "spending"
	ReportSavings     ReportKind = "savings"
	ReportGoals       ReportKind = "goals"
	ReportGroceries   ReportKind = "groceries"
	ReportMemory      ReportKind = "memory"
	ReportUnknown     ReportKind = "unknown"
)

// Report is a question about the user's data.
type Report struct {
	Kind ReportKind `json:"kind"`
	// From and To are inclusive. Both are zero when the question names no period.
	From civil.Date `json:"from,omitzero"`
	To   civil.Date `json:"to,omitzero"`
	// Subject narrows the report to a person, thing, goal or spending category, in the user's words.
	Subject string `json:"subject,omitempty"`
}

// SmallTalk classifies a message that holds no item, update or question.
type SmallTalk string

// The kinds of small talk.
const (
	SmallTalkGreeting SmallTalk = "greeting"
	SmallTalkThanks   SmallTalk = "thanks"
)
