// Package instruction decides what the instruction of a routine asks for.
package instruction

import (
	"slices"
	"time"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/parser"
	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
	"beres/server/internal/proposal"
)

// Parse returns either the report to post or the items to propose in a run at now. Any other text
// is ErrorCodeUnsupportedInstruction.
func Parse(text string, now time.Time) (parser.Result, error) {
	result := parser.Parse(text, now)
	// The text may repeat the schedule: "every Friday list unpaid bills".
	if len(result.Items) > 0 && lo.EveryBy(result.Items, func(item parser.Item) bool {
		return item.Type == parser.TypeRoutine && item.Title == result.Items[0].Title
	}) {
		text = result.Items[0].Title + " " + result.Items[0].Notes
		result = parser.Parse(text, now)
	}
	if !isSupported(text, result) {
		return parser.Result{}, domain.Errorf(domain.ErrorCodeUnsupportedInstruction,
			"instruction must ask for one report or for 1 to %d items to be added", proposal.MaxChangeCount)
	}
	for index := range result.Items {
		// A repeat in the text is the routine's schedule. On the item it would start a series on each run.
		if item := &result.Items[index]; item.Repeat != "" {
			item.Repeat, item.DueAt, item.DueDate = "", time.Time{}, civil.Date{}
		}
	}
	return result, nil
}

func isSupported(text string, result parser.Result) bool {
	switch {
	case len(result.Updates) > 0 || len(result.Items) > proposal.MaxChangeCount:
		return false
	case result.Report != nil:
		return result.Report.Kind != parser.ReportUnknown && len(result.Items) == 0
	}
	return len(result.Items) > 0 && lo.EveryBy(result.Items, func(item parser.Item) bool { return canPropose(text, item) })
}

func canPropose(text string, item parser.Item) bool {
	switch item.Type {
	case parser.TypeGrocery, parser.TypeExpense, parser.TypeSavingsDeposit, parser.TypeReceivable:
		return true
	case parser.TypeTask, parser.TypeAppointment:
		return hasAddRequest(text, item.Title)
	default:
		return false
	}
}

// hasAddRequest reports whether words such as "add" or "remind me to" precede title in text. The
// parser reads any text as a task, so "email my boss" would otherwise pass as an instruction.
func hasAddRequest(text, title string) bool {
	tokens, firstTitleToken := token.Tokenize(text), token.Tokenize(title).At(0)
	titleIndex := slices.IndexFunc(tokens, func(t token.Token) bool { return t.Text == firstTitleToken.Text })
	return titleIndex > 0 && tokens[:titleIndex].Contains(lexicon.AddVerb, lexicon.Request, lexicon.CalendarRequest, lexicon.ReminderNoun, lexicon.AlarmNoun)
}
