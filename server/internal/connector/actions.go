package connector

import (
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strings"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/domain"
)

// changeInput is flat, because models fill in a flat object more reliably than a union.
type changeInput struct {
	Action       actionName    `json:"action"`
	ID           uuid.UUID     `json:"id,omitzero" jsonschema:"The id of an existing record, from get_summary."`
	Title        titleText     `json:"title,omitzero" jsonschema:"A short title or name, without the date, time or amount."`
	Notes        longText      `json:"notes,omitzero"`
	Date         civil.Date    `json:"date,omitzero" jsonschema:"The due date or deadline in the user's time zone, as YYYY-MM-DD."`
	Time         timeOfDay     `json:"time,omitzero" jsonschema:"The time in the user's time zone, as 24-hour HH:mm. With no date, a new item gets the next such time."`
	EndTime      timeOfDay     `json:"endTime,omitzero" jsonschema:"The end as HH:mm. It needs time, and is on the next day if it is earlier than time."`
	Repeat       domain.Repeat `json:"repeat,omitzero" jsonschema:"How the item repeats, counted from date."`
	GoalID       uuid.UUID     `json:"goalId,omitzero" jsonschema:"The id of the goal that a new task belongs to, from get_summary."`
	AmountRupiah rupiah        `json:"amountRupiah,omitzero" jsonschema:"Whole rupiah: 25000 is Rp25.000."`
	DueDay       dayOfMonth    `json:"dueDay,omitzero" jsonschema:"The day of each month on which a bill is due."`
	PersonName   titleText     `json:"personName,omitzero" jsonschema:"The person who owes the user money."`
}

// action is one kind of change that a client may propose.
type action struct {
	name           actionName
	description    string
	requiredFields []string
	optionalFields []string
	buildChange    func(ctx context.Context, call toolCall, input changeInput) (domain.RecordChange, error)
}

// actions is the allowlist of entities and fields. No action deletes, or overwrites a field that
// get_summary does not show.
var actions = []action{
	{"add_task", "adds a task", []string{"title"}, []string{"date", "time", "repeat", "notes", "goalId"}, addTask},
	{"add_grocery", "adds a grocery item", []string{"title"}, nil, addGrocery},
	{"add_appointment", "adds an appointment", []string{"title", "date"}, []string{"time", "endTime", "repeat", "notes"}, addAppointment},
	{"add_goal", "adds a life goal", []string{"title"}, []string{"date", "notes"}, addGoal},
	{"add_savings_goal", "adds a savings target", []string{"title", "amountRupiah"}, []string{"date"}, addSavingsGoal},
	{"add_bill", "adds a monthly bill", []string{"title", "amountRupiah", "dueDay"}, nil, addBill},
	{"add_receivable", "records money owed to the user; title is its purpose", []string{"personName", "amountRupiah"}, []string{"title", "date"}, addReceivable},
	{"update_item", "renames a task or appointment, or moves its current occurrence", []string{"id"}, []string{"title", "date", "time"}, updateItem},
	{"complete_item", "marks a task or appointment done", []string{"id"}, nil, completeItem},
	{"update_goal", "renames a goal or moves its deadline", []string{"id"}, []string{"title", "date"}, updateGoal},
	{"mark_bill_paid", "marks the oldest unpaid month of a bill paid", []string{"id"}, nil, markBillPaid},
	{"settle_receivable", "marks money owed to the user fully repaid", []string{"id"}, nil, settleReceivable},
}

func describeActions() string {
	lines := lo.Map(actions, func(entry action, _ int) string {
		return fmt.Sprintf("%s %s. %s", entry.name, entry.description, entry.describeFields())
	})
	return "What to do. Send only the fields of the action.\n" + strings.Join(lines, "\n")
}

func (a action) describeFields() string {
	description := fmt.Sprintf("Required: %s.", strings.Join(a.requiredFields, ", "))
	if len(a.optionalFields) > 0 {
		description += fmt.Sprintf(" Optional: %s.", strings.Join(a.optionalFields, ", "))
	}
	return description
}

// checkFields rejects a field that the action would ignore, so that the model's intent is never lost.
func (a action) checkFields(input changeInput) error {
	content, err := json.Marshal(input)
	if err != nil {
		return fmt.Errorf("encode change input: %w", err)
	}
	values, err := domain.ParseFields(content)
	if err != nil {
		return err
	}
	fields := lo.Without(slices.Sorted(maps.Keys(values)), "action")
	missingFields, extraFields := lo.Difference(a.requiredFields, lo.Without(fields, a.optionalFields...))
	switch {
	case len(missingFields) > 0:
		return newInputError("%s needs %s. %s", a.name, strings.Join(missingFields, ", "), a.describeFields())
	case len(extraFields) > 0:
		return newInputError("%s does not accept %s. %s", a.name, strings.Join(extraFields, ", "), a.describeFields())
	}
	return nil
}

func convertChange(ctx context.Context, call toolCall, input changeInput) (domain.RecordChange, error) {
	// The input schema admits only the names in actions.
	selected := actions[slices.IndexFunc(actions, func(entry action) bool { return entry.name == input.Action })]
	if err := selected.checkFields(input); err != nil {
		return domain.RecordChange{}, err
	}
	return selected.buildChange(ctx, call, input)
}

func newInputError(format string, args ...any) error {
	return domain.Errorf(domain.ErrorCodeInvalidRequest, format, args...)
}
