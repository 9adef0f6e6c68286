// Package reader turns the tables of a statement into dated, signed rows, and checks them against the
// statement's own balances and totals.
package reader

import (
	"slices"
	"strings"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/statement/cell"
	"beres/server/internal/statement/document"
	"beres/server/internal/statement/table"
)

const (
	// maxTextLength is the API's limit on a description, in characters.
	maxTextLength     = 500
	columnSampleCount = 3
)

// Row is one transaction. AmountMinor is negative for spending.
type Row struct {
	Date        civil.Date `json:"date"`
	Description string     `json:"description"`
	AmountMinor int64      `json:"amountMinor"`
}

// Result is all that a statement says.
type Result struct {
	// Rows are in file order.
	Rows           []Row
	SkippedRows    []domain.SkippedRow
	Reconciliation Reconciliation
	Account        Account
	// Columns and Mapping describe the first table of a CSV file or workbook.
	Columns []domain.StatementColumn
	Mapping domain.ColumnMapping
	// Layout is equal for files with the same columns.
	Layout string
}

// Read returns the transactions of source. Where the file leaves the columns, the date order or the
// year open, it fails with missing_column, ambiguous_date_order or ambiguous_year and does not guess.
// With an error, the Result still has Account, Columns, Mapping and Layout.
func Read(source document.Document, options domain.StatementOptions) (Result, error) {
	content := table.Extract(source, options.Mapping)
	notes, preamble := newNotes(content.Notes), newNotes(content.Notes[:content.PreambleLength])
	result := Result{Account: notes.getAccount(preamble), Columns: []domain.StatementColumn{}, Mapping: domain.ColumnMapping{Description: []int{}}}
	if len(content.Headers) == 0 {
		return result, domain.Errorf(domain.ErrorCodeNoTransactions, "the file has no table")
	}
	header := table.FindMainHeader(content.Headers)
	if source.Format != domain.StatementFormatPdf {
		result.describeColumns(header)
	}
	if !header.IsComplete() {
		return result, domain.Errorf(domain.ErrorCodeMissingColumn, "expected columns for date, description and amount")
	}

	entries := parseEntries(content.Records)
	if options.Mapping == nil && len(entries) > 0 && lo.EveryBy(entries, func(entry *entry) bool { return entry.description == "" }) {
		return result, domain.Errorf(domain.ErrorCodeMissingColumn, "the description column is empty in all %d rows", len(entries))
	}
	if !assignSigns(entries, notes, result.Account.IsCreditCard, options.Mapping != nil) {
		return result, domain.Errorf(domain.ErrorCodeMissingColumn, "no sign, mark or balance gives the direction of the amounts")
	}
	result.Reconciliation = reconcile(entries, notes)
	if header.IsGuessed && result.Reconciliation.Status != domain.ReconciliationStatusMatched {
		return result, domain.Errorf(domain.ErrorCodeMissingColumn, "several unnamed columns can be the amount")
	}
	resolveDate, err := newDateResolver(entries, header, findPeriods(preamble, notes), options)
	if err != nil {
		return result, err
	}
	result.addRows(entries, resolveDate, lo.Ternary[int64](lo.FromPtr(options.InvertSigns), -1, 1))
	if len(result.Rows) == 0 {
		return result, domain.Errorf(domain.ErrorCodeNoTransactions, "the table has no transactions and %d skipped rows", len(result.SkippedRows))
	}
	return result, nil
}

// CountSkipped returns the number of rows skipped for reason.
func (r *Result) CountSkipped(reason domain.SkipReason) int {
	return lo.CountBy(r.SkippedRows, func(row domain.SkippedRow) bool { return row.Reason == reason })
}

func (r *Result) addRows(entries []*entry, resolveDate dateResolver, factor int64) {
	for _, entry := range entries {
		date := resolveDate(entry.date)
		if entry.skipReason == "" && !date.IsValid() {
			entry.skipReason = domain.SkipReasonUnreadable
		}
		if entry.skipReason == "" {
			r.Rows = append(r.Rows, Row{Date: date, Description: truncateText(entry.description), AmountMinor: factor * entry.getSignedMinor()})
			continue
		}
		text := truncateText(strings.Join(lo.Compact(entry.record.Cells), " "))
		r.SkippedRows = append(r.SkippedRows, domain.SkippedRow{Reason: entry.skipReason, Text: text})
	}
}

func (r *Result) describeColumns(header *table.Header) {
	r.Mapping = header.GetMapping()
	var layout []string
	for index, name := range header.Names {
		values := header.GetValues(index)
		samples := lo.Map(values[:min(len(values), columnSampleCount)], func(text string, _ int) string { return truncateText(text) })
		r.Columns = append(r.Columns, domain.StatementColumn{Header: truncateText(name), Samples: samples})
		if name == "" {
			name = getValueKind(samples)
		}
		layout = append(layout, strings.ToLower(name))
	}
	r.Layout = strings.Join(layout, "\t")
}

// getValueKind identifies a column without a name. An empty one counts as numeric, because a month
// can have no credits.
func getValueKind(samples []string) string {
	switch {
	case slices.ContainsFunc(samples, cell.IsDate):
		return "<date>"
	case lo.EveryBy(samples, cell.IsAmount):
		return "<number>"
	default:
		return "<text>"
	}
}

func truncateText(text string) string {
	if len(text) <= maxTextLength {
		return text
	}
	return lo.Substring(text, 0, maxTextLength)
}
