// Package report answers questions from a user's records. The same reports serve chat, routines,
// the morning summary and the connector.
package report

import (
	"cmp"
	"context"
	"time"

	"cloud.google.com/go/civil"

	"beres/server/internal/domain"
	"beres/server/internal/parser"
	"beres/server/internal/records"
	"beres/server/internal/textmatch"
	"beres/server/internal/translation"
)

// builder holds the inputs of one report.
type builder struct {
	translation.Translator
	tx       *records.Tx
	query    parser.Report
	location *time.Location
	today    civil.Date
}

func newBuilder(tx *records.Tx, profile domain.Profile, query parser.Report) (builder, error) {
	location, err := domain.LoadLocation(profile.TimeZone)
	if err != nil {
		return builder{}, err
	}
	return builder{
		Translator: translation.New(profile.Locale),
		tx:         tx,
		query:      query,
		location:   location,
		today:      domain.ToLocalDate(tx.Now, location),
	}, nil
}

// Build returns the report for query at tx.Now, in the language of profile. It fits in a chat message.
func Build(ctx context.Context, tx *records.Tx, profile domain.Profile, query parser.Report) (string, error) {
	return buildText(ctx, tx, profile, query, builder.buildSections)
}

// BuildAnswer is Build for a chat question. An agenda with no period, such as "what are my tasks?",
// is not limited to today.
func BuildAnswer(ctx context.Context, tx *records.Tx, profile domain.Profile, query parser.Report) (string, error) {
	if query == (parser.Report{Kind: parser.ReportAgenda}) {
		return buildText(ctx, tx, profile, query, builder.buildOverview)
	}
	return Build(ctx, tx, profile, query)
}

func buildText(ctx context.Context, tx *records.Tx, profile domain.Profile, query parser.Report, buildSections func(builder, context.Context) ([]section, error)) (string, error) {
	b, err := newBuilder(tx, profile, query)
	if err != nil {
		return "", err
	}
	sections, err := buildSections(b, ctx)
	if err != nil {
		return "", err
	}
	return b.renderSections(sections), nil
}

func (b builder) buildSections(ctx context.Context) ([]section, error) {
	switch b.query.Kind {
	case parser.ReportAgenda:
		return b.buildAgenda(ctx)
	case parser.ReportOverdue:
		return b.buildOverdue(ctx)
	case parser.ReportUnpaidBills:
		return b.buildUnpaidBills(ctx)
	case parser.ReportReceivables:
		return b.buildReceivables(ctx)
	case parser.ReportSpending:
		return b.buildSpending(ctx)
	case parser.ReportSavings:
		return b.buildSavings(ctx)
	case parser.ReportGoals:
		return b.buildGoals(ctx)
	case parser.ReportGroceries:
		return b.buildGroceries(ctx)
	case parser.ReportMemory:
		return b.buildMemory(ctx)
	default:
		return b.buildMessage("report.unknown", nil), nil
	}
}

// getPeriod returns the ordered period of the query, or the defaults if it names none.
func (b builder) getPeriod(defaultFrom, defaultTo civil.Date) (from, to civil.Date) {
	if !b.hasPeriod() {
		return defaultFrom, defaultTo
	}
	from, to = cmp.Or(b.query.From, b.today), cmp.Or(b.query.To, b.today)
	if to.Before(from) {
		return to, from
	}
	return from, to
}

func (b builder) hasPeriod() bool {
	return !b.query.From.IsZero() || !b.query.To.IsZero()
}

// filterBySubject returns the candidates that the query's subject names. If it names none, it
// returns all candidates with a notice to put before them.
func filterBySubject[T any](b builder, candidates []T, getText func(T) string) (matches []T, notice []section) {
	if b.query.Subject == "" || len(candidates) == 0 {
		return candidates, nil
	}
	if matches = textmatch.FindBest(b.query.Subject, candidates, getText); len(matches) > 0 {
		return matches, nil
	}
	return candidates, b.buildNoMatchNotice()
}

func (b builder) buildNoMatchNotice() []section {
	return b.buildMessage("report.noMatch", translation.Data{"Subject": shortenTitle(b.query.Subject)})
}
