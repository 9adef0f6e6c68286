package connector

import (
	"context"

	"github.com/modelcontextprotocol/go-sdk/mcp"

	"beres/server/internal/domain"
	"beres/server/internal/report"
)

var summaryTool = &mcp.Tool{
	Name:  "get_summary",
	Title: "Read today's summary",
	Description: "Returns the user's agenda for today: overdue and due tasks, appointments, unpaid bills due within 3 days, " +
		"money owed to the user that is due, and goals with a deadline within 7 days. Each entry has the id that " +
		"create_proposal and submit_checkin need to change it. Also returns the user's local date, time and language.",
	// The inferred schema would omit "properties", which some clients require.
	InputSchema: map[string]any{"type": "object", "properties": map[string]any{}, "additionalProperties": false},
	Annotations: &mcp.ToolAnnotations{ReadOnlyHint: true, IdempotentHint: true, DestructiveHint: new(false), OpenWorldHint: new(false)},
}

// maxListLength keeps a result well under the 150,000 characters that Claude accepts.
const maxListLength = 50

type summaryOutput struct {
	report.Today
	OmittedCount    int           `json:"omittedCount" jsonschema:"The number of entries left out because a list was too long."`
	Weekday         string        `json:"weekday"`
	Time            string        `json:"time" jsonschema:"The user's local time, as HH:mm."`
	Language        domain.Locale `json:"language" jsonschema:"The language to write in: en for English, id for Indonesian."`
	HasCheckInToday bool          `json:"hasCheckInToday" jsonschema:"If true, submit_checkin fails until tomorrow."`
}

func getSummary(ctx context.Context, call toolCall, _ struct{}) (summaryOutput, error) {
	today, err := report.LoadToday(ctx, call.tx, call.profile)
	if err != nil {
		return summaryOutput{}, err
	}
	omittedCount := truncateList(&today.OverdueTasks) + truncateList(&today.DueTasks) + truncateList(&today.Appointments) +
		truncateList(&today.Bills) + truncateList(&today.Receivables) + truncateList(&today.Goals)
	hasCheckIn, err := hasCheckInToday(ctx, call)
	return summaryOutput{
		Today:           today,
		OmittedCount:    omittedCount,
		Weekday:         call.tx.Now.In(call.location).Weekday().String(),
		Time:            domain.ToLocalTime(call.tx.Now, call.location),
		Language:        call.profile.Locale,
		HasCheckInToday: hasCheckIn,
	}, err
}

// truncateList returns the number of entries that it removed.
func truncateList[Entry any](list *[]Entry) int {
	removedCount := max(len(*list)-maxListLength, 0)
	*list = (*list)[:len(*list)-removedCount]
	return removedCount
}
