// Package card turns what the parser read into changes to the user's records. It saves nothing.
package card

import (
	"context"
	"sync"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/parser"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
	"beres/server/internal/translation"
)

const (
	maxChoiceCount = 10
	// maxUpdateCount bounds the time under the user's lock, because each update searches all open items.
	maxUpdateCount = 20
	// maxNoticeNameLength shortens the user's words where a notice quotes them.
	maxNoticeNameLength = 60
)

// Source describes the text that a result was read from.
type Source struct {
	// MessageID is nil for the instruction of a routine.
	MessageID *uuid.UUID
	// TypedAt is in the location in which the text was typed.
	TypedAt time.Time
	Locale  domain.Locale
}

// Card is one change for the user to confirm.
type Card struct {
	Change domain.RecordChange
	// Choices has one change for each matching record, Change first. It is empty unless several match.
	Choices  []domain.RecordChange
	Warnings []domain.CardWarning
}

// Preview holds the cards of one text.
type Preview struct {
	Cards []Card
	// Notices explain to the user a card that is missing or unexpected.
	Notices []string
}

// option is a change that is not yet encoded. previous is nil for a create.
type option struct {
	previous, record domain.Record
}

// draft is a card that a later clause of the same text can still refer to.
type draft struct {
	options  []option
	warnings []parser.Warning
}

// loader lists records on its first call, so a message reads only the entities that it mentions.
type loader[R domain.Record] func() ([]R, error)

func newLoader[R domain.Record](ctx context.Context, tx *records.Tx, filters ...postgres.Filter) loader[R] {
	return sync.OnceValues(func() ([]R, error) { return records.List[R](ctx, tx, filters...) })
}

type builder struct {
	translation.Translator
	messageID *uuid.UUID
	now       time.Time
	location  *time.Location
	today     civil.Date

	listOpenItems     loader[domain.Item]
	listActiveGoals   loader[domain.Goal]
	listMemoryEntries loader[domain.MemoryEntry]
	listSavingsGoals  loader[domain.SavingsGoal]
	listBills         loader[domain.Bill]
	listBillPayments  loader[domain.BillPayment]
	listReceivables   loader[domain.Receivable]
	listRepayments    loader[domain.Repayment]
	listCategoryRules loader[domain.CategoryRule]

	drafts  []draft
	notices []string
}

// Build returns the cards for the items and updates of result. A card whose record could not be
// saved is ErrorCodeInvalidRecord.
func Build(ctx context.Context, tx *records.Tx, source Source, result parser.Result) (Preview, error) {
	b := newBuilder(ctx, tx, source)
	if len(result.Updates) > maxUpdateCount {
		b.addNotice("chat.tooManyUpdates", result.Updates[maxUpdateCount].Subject)
	}
	for _, update := range lo.Slice(result.Updates, 0, maxUpdateCount) {
		if err := b.addUpdate(update); err != nil {
			return Preview{}, err
		}
	}
	for _, item := range result.Items {
		if err := b.addItem(item); err != nil {
			return Preview{}, err
		}
	}
	cards, err := lo.MapErr(b.drafts, func(d draft, _ int) (Card, error) { return d.encodeCard() })
	return Preview{Cards: cards, Notices: lo.Uniq(b.notices)}, err
}

func newBuilder(ctx context.Context, tx *records.Tx, source Source) *builder {
	return &builder{
		Translator: translation.New(source.Locale),
		messageID:  source.MessageID,
		now:        source.TypedAt.UTC(),
		location:   source.TypedAt.Location(),
		today:      civil.DateOf(source.TypedAt),

		listOpenItems:     newLoader[domain.Item](ctx, tx, postgres.WhereEqual("status", domain.ItemStatusOpen)),
		listActiveGoals:   newLoader[domain.Goal](ctx, tx, postgres.WhereEqual("status", domain.GoalStatusActive)),
		listMemoryEntries: newLoader[domain.MemoryEntry](ctx, tx),
		listSavingsGoals:  newLoader[domain.SavingsGoal](ctx, tx),
		listBills:         newLoader[domain.Bill](ctx, tx),
		listBillPayments:  newLoader[domain.BillPayment](ctx, tx),
		listReceivables:   newLoader[domain.Receivable](ctx, tx, postgres.WhereEqual("settled", false)),
		listRepayments:    newLoader[domain.Repayment](ctx, tx),
		listCategoryRules: newLoader[domain.CategoryRule](ctx, tx),
	}
}

// addCard adds one card with an option for each of matches, if there are any.
func addCard[T any](b *builder, matches []T, buildOption func(match T) option) {
	if len(matches) > 0 {
		options := lo.Map(lo.Slice(matches, 0, maxChoiceCount), func(match T, _ int) option { return buildOption(match) })
		b.drafts = append(b.drafts, draft{options: options})
	}
}

func (b *builder) addCreateCard(record domain.Record) {
	b.drafts = append(b.drafts, draft{options: []option{{record: record}}})
}

func (b *builder) addNotice(messageID, name string) {
	b.notices = append(b.notices, b.Translate(messageID, translation.Data{"Name": lo.Ellipsis(name, maxNoticeNameLength)}))
}

func (d draft) encodeCard() (Card, error) {
	changes, err := lo.MapErr(d.options, func(o option, _ int) (domain.RecordChange, error) { return o.encodeChange() })
	if err != nil {
		return Card{}, err
	}
	return Card{
		Change:   changes[0],
		Choices:  lo.Ternary(len(changes) > 1, changes, []domain.RecordChange{}),
		Warnings: lo.Map(d.warnings, func(warning parser.Warning, _ int) domain.CardWarning { return domain.CardWarning(warning) }),
	}, nil
}

func (o option) encodeChange() (domain.RecordChange, error) {
	if err := records.Validate(o.record); err != nil {
		return domain.RecordChange{}, err
	}
	if o.previous == nil {
		return domain.NewCreateChange(o.record)
	}
	return domain.NewUpdateChange(o.previous, o.record)
}
