package routine

import (
	"cmp"
	"context"
	"errors"
	"strings"
	"time"

	"github.com/samber/lo"

	"beres/server/internal/chat"
	"beres/server/internal/chat/card"
	"beres/server/internal/domain"
	"beres/server/internal/parser"
	"beres/server/internal/proposal"
	"beres/server/internal/records"
	"beres/server/internal/report"
	"beres/server/internal/routine/instruction"
	"beres/server/internal/translation"
)

// run holds the inputs of one run of a routine.
type run struct {
	translation.Translator
	tx      *records.Tx
	routine domain.Routine
	profile domain.Profile
	// now is in the user's location.
	now time.Time
}

// runRoutine carries out routine and saves its lastRunAt and lastResult. A refusal, such as too many
// pending proposals, becomes the result, because a retry would meet it again.
func runRoutine(ctx context.Context, tx *records.Tx, routine domain.Routine) error {
	profile, location, err := tx.GetProfileAndLocation(ctx)
	if err != nil {
		return err
	}
	r := run{Translator: translation.New(profile.Locale), tx: tx, routine: routine, profile: profile, now: tx.Now.In(location)}
	resultText, err := r.executeInstruction(ctx)
	if refusal, ok := errors.AsType[*domain.APIError](err); ok {
		resultText = r.Translate(lo.Ternary(refusal.Code == domain.ErrorCodeTooManyProposals, "routine.tooManyProposals", "routine.failed"), nil)
	} else if err != nil {
		return err
	}
	routine.LastRunAt, routine.LastResult = &tx.Now, &resultText
	return records.Save(ctx, tx, routine)
}

// executeInstruction returns the text to show as the routine's last result.
func (r run) executeInstruction(ctx context.Context) (string, error) {
	result, err := instruction.Parse(r.routine.Instruction, r.now)
	if err != nil {
		return "", err
	}
	if result.Report != nil {
		return r.postReport(ctx, *result.Report)
	}
	return r.proposeItems(ctx, result)
}

func (r run) postReport(ctx context.Context, query parser.Report) (string, error) {
	text, err := report.Build(ctx, r.tx, r.profile, query)
	if err != nil {
		return "", err
	}
	return text, records.Save(ctx, r.tx, chat.NewAssistantMessage(text, r.tx.Now, r.profile.TimeZone))
}

func (r run) proposeItems(ctx context.Context, result parser.Result) (string, error) {
	preview, err := card.Build(ctx, r.tx, card.Source{TypedAt: r.now, Locale: r.profile.Locale}, result)
	if err != nil {
		return "", err
	}
	// A proposal has no choices, so it cannot leave the record open as a chat card does.
	if lo.SomeBy(preview.Cards, func(c card.Card) bool { return len(c.Choices) > 0 }) {
		return r.Translate("routine.ambiguous", nil), nil
	}
	titles := lo.Map(result.Items, func(item parser.Item, _ int) string { return cmp.Or(item.Title, item.PersonName) })
	data := translation.Data{"Titles": strings.Join(lo.Uniq(titles), ", ")}
	_, err = proposal.Create(ctx, r.tx, proposal.Draft{
		RoutineID:    &r.routine.ID,
		ProposerName: r.routine.Instruction,
		Summary:      r.Translate("routine.proposalSummary", data),
		Changes:      lo.Map(preview.Cards, func(c card.Card, _ int) domain.RecordChange { return c.Change }),
	})
	return r.Translate("routine.proposed", data), err
}
