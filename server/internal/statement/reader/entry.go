package reader

import (
	"cmp"

	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/phrase"
	"beres/server/internal/statement/cell"
	"beres/server/internal/statement/table"
	"beres/server/internal/statement/vocabulary"
)

// maxAmountMinor is the API's limit on an amount.
const maxAmountMinor = 100_000_000_000_000

// entry is a record with its cells parsed.
type entry struct {
	record      *table.Record
	date        cell.Date
	description string
	// amount.Mark also stands for a debit or credit column and for a direction column.
	amount cell.Amount
	// sign is Unsigned until the direction is known.
	sign         cell.Sign
	balanceMinor int64
	hasBalance   bool
	// skipReason is "" for a row to import.
	skipReason domain.SkipReason
}

func (e *entry) getSignedMinor() int64 {
	return int64(e.sign) * e.amount.Minor
}

// canMoveBalance is true for pending rows too, since some banks count them in their balances.
func (e *entry) canMoveBalance() bool {
	return e.amount.Minor != 0 && e.skipReason != domain.SkipReasonExcluded
}

func parseEntries(records []table.Record) []*entry {
	entries := make([]*entry, 0, len(records))
	printsDatesOnce := hasOneDatePerDay(records)
	var lastDate cell.Date
	var header *table.Header
	var headerUnit vocabulary.Value
	for index := range records {
		record := &records[index]
		if record.Header != header {
			header, headerUnit = record.Header, vocabulary.FindCurrency(record.Header.GetAmountName())
		}
		parsed := parseEntry(record, headerUnit)
		if record.HasDate {
			lastDate = record.Date
		}
		if isDateHeading(records, index) {
			continue
		}
		if record.HasDate || (printsDatesOnce || parsed.hasBalance) && cell.IsTimeOrEmpty(record.GetText(vocabulary.RoleDate)) {
			parsed.date = lastDate
		}
		if parsed.date == (cell.Date{}) {
			parsed.skipReason = cmp.Or(parsed.skipReason, domain.SkipReasonUnreadable)
		}
		entries = append(entries, parsed)
	}
	return entries
}

// hasOneDatePerDay reports whether only the first row of a day, or of a page, carries the date.
func hasOneDatePerDay(records []table.Record) bool {
	var lastDate cell.Date
	omissionCount, repetitionCount := 0, 0
	for index, record := range records {
		switch {
		case !record.HasDate:
			continue
		case isDateHeading(records, index), index > 0 && !records[index-1].HasDate:
			omissionCount++
		case record.Date == lastDate:
			repetitionCount++
		}
		lastDate = record.Date
	}
	return omissionCount > repetitionCount
}

// isDateHeading is true for a date alone, and for a date with the total of the undated rows under it.
func isDateHeading(records []table.Record, index int) bool {
	record := &records[index]
	if !record.HasDate || record.GetText(vocabulary.RoleDescription) != "" {
		return false
	}
	_, hasAmount := parseRowAmount(record)
	return !hasAmount || index+1 < len(records) && !records[index+1].HasDate && cell.IsTimeOrEmpty(records[index+1].GetText(vocabulary.RoleDate))
}

func parseEntry(record *table.Record, headerUnit vocabulary.Value) *entry {
	amount, isReadable := parseRowAmount(record)
	balance, hasBalance := cell.ParseAmount(record.GetText(vocabulary.RoleBalance))
	parsed := &entry{
		record: record, description: record.GetText(vocabulary.RoleDescription),
		amount: amount, balanceMinor: balance.GetSignedMinor(), hasBalance: hasBalance,
	}
	status := vocabulary.FindStatus(cmp.Or(record.GetText(vocabulary.RoleStatus), record.Caption))
	if !record.HasDate {
		status = cmp.Or(status, vocabulary.FindStatus(record.GetText(vocabulary.RoleDate)))
	}
	switch {
	case status == vocabulary.ValuePending || record.Section == vocabulary.SectionPending ||
		vocabulary.Values.GetLabel(record.GetText(vocabulary.RolePostingDate)) == vocabulary.ValuePending:
		parsed.skipReason = domain.SkipReasonPending
	case status == vocabulary.ValueFailed, status == vocabulary.ValueRefunded && amount.GetSignedMinor() < 0,
		!isReadable && cell.HasDigit(record.GetText(vocabulary.RolePoints)):
		parsed.skipReason = domain.SkipReasonExcluded
	case !isReadable || record.IsUnreliable || amount.Minor > maxAmountMinor:
		parsed.skipReason, parsed.amount = domain.SkipReasonUnreadable, cell.Amount{}
	case amount.Minor == 0 || getUnit(record, cmp.Or(amount.Unit, headerUnit)) != vocabulary.ValueRupiah:
		parsed.skipReason = domain.SkipReasonExcluded
	}
	return parsed
}

func parseRowAmount(record *table.Record) (cell.Amount, bool) {
	if record.Header.HasRole(vocabulary.RoleAmount) {
		amount, ok := cell.ParseAmount(record.GetText(vocabulary.RoleAmount))
		amount.Mark = cmp.Or(amount.Mark, cell.ParseMark(record.GetText(vocabulary.RoleDirection)))
		return amount, ok
	}
	debitText, creditText := record.GetText(vocabulary.RoleDebit), record.GetText(vocabulary.RoleCredit)
	debit, hasDebit := cell.ParseAmount(debitText)
	credit, hasCredit := cell.ParseAmount(creditText)
	debit.Mark, credit.Mark = cmp.Or(debit.Mark, cell.Negative), cmp.Or(credit.Mark, cell.Positive)
	isReadable := (hasDebit || hasCredit) && (hasDebit || cell.IsBlank(debitText)) && (hasCredit || cell.IsBlank(creditText))
	return lo.Ternary(debit.Minor != 0, debit, credit), isReadable && (debit.Minor == 0 || credit.Minor == 0)
}

// getUnit returns statedUnit, or else the unit that the row's other cells or its statement name.
func getUnit(record *table.Record, statedUnit vocabulary.Value) vocabulary.Value {
	currency := vocabulary.Values.GetLabel(record.GetText(vocabulary.RoleCurrency))
	switch {
	case statedUnit != "":
		return statedUnit
	case currency != "":
		return currency
	case vocabulary.Values.HasLabel(phrase.Tokenize(record.GetText(vocabulary.RoleMethod)), vocabulary.ValuePoints):
		return vocabulary.ValuePoints
	case record.IsForeign:
		return vocabulary.ValueForeignCurrency
	default:
		return vocabulary.ValueRupiah
	}
}
