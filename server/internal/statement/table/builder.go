package table

import (
	"slices"
	"strings"

	"github.com/samber/lo"

	"beres/server/internal/phrase"
	"beres/server/internal/statement/cell"
	"beres/server/internal/statement/vocabulary"
)

// maxNoteCount bounds the work on a file that is mostly not a table.
const maxNoteCount = 10_000

var emptyHeader = &Header{}

// builder sorts the rows of a document into records and notes.
type builder struct {
	content   Content
	header    *Header
	section   vocabulary.Section
	isForeign bool
	// isSectionUsed is true once a row has followed the section's heading.
	isSectionUsed bool
	// isAfterTotal is true from a total to the next dated row.
	isAfterTotal bool
}

func (b *builder) startTable(header *Header) {
	if b.isSectionUsed {
		b.section = ""
	}
	b.header, b.isAfterTotal = header, false
	b.content.Headers = append(b.content.Headers, header)
}

func (b *builder) addNote(line Line) {
	if len(line.Spans) == 0 || len(b.content.Notes) >= maxNoteCount {
		return
	}
	b.content.Notes = append(b.content.Notes, line)
	if len(b.content.Records) == 0 {
		b.content.PreambleLength++
	}
	if section := getSection(line); section != "" {
		b.section, b.isSectionUsed = section, false
	}
	tokens := phrase.Tokenize(line.GetText())
	for _, match := range vocabulary.Labels.FindMatches(tokens) {
		unit, _ := vocabulary.Values.MatchPrefix(tokens[match.End:])
		if match.Label == vocabulary.LabelCurrency && (unit == vocabulary.ValueRupiah || unit == vocabulary.ValueForeignCurrency) {
			b.isForeign = unit == vocabulary.ValueForeignCurrency
		}
	}
}

// addOutsideLine adds a line that is in no table. One that looks like a transaction becomes an
// unreadable record, so that a table which was not recognized is reported.
func (b *builder) addOutsideLine(line Line) {
	texts := getSpanTexts(line.Spans)
	isLabel := func(text string) bool {
		label, _ := vocabulary.Labels.MatchPrefix(phrase.Tokenize(text))
		return label != "" && !isMark(text)
	}
	if len(texts) >= minColumnCount && slices.ContainsFunc(texts[:2], cell.IsDate) && !isProse(texts[0]) && slices.ContainsFunc(texts, isProse) &&
		slices.ContainsFunc(texts, cell.IsFormattedAmount) && !slices.ContainsFunc(texts, isLabel) && b.section != vocabulary.SectionSchedule {
		b.content.Records = append(b.content.Records, Record{Header: emptyHeader, Cells: texts, IsMisaligned: true})
		return
	}
	b.addNote(line)
}

// getSection returns the meaning of a heading, which can be in two languages, or "".
func getSection(line Line) vocabulary.Section {
	tokens := phrase.Tokenize(line.GetText())
	if section, _ := vocabulary.Sections.MatchPrefix(tokens); len(line.Spans) == 1 &&
		(section == vocabulary.SectionSchedule || vocabulary.Sections.CountMatchedTokens(tokens) == len(tokens)) {
		return section
	}
	return ""
}

// addRecord adds cells if they are a transaction, readable or not, or a date heading.
// It returns nil for any other row.
func (b *builder) addRecord(cells []string) *Record {
	record := Record{Header: b.header, Cells: cells, Section: b.section, IsForeign: b.isForeign}
	dateText := record.GetText(vocabulary.RoleDate)
	record.Date, record.HasDate = cell.ParseDate(dateText)
	if label := getSummaryLabel(&record); label != "" {
		b.isAfterTotal = label != vocabulary.LabelOpeningBalance && label != vocabulary.LabelCarriedBalance
		return nil
	}
	if !record.HasDate && !b.isUndatedTransaction(&record, dateText) {
		return nil
	}
	b.isSectionUsed = true
	// The first table is the transactions even if it has a column for instalments.
	if b.section == vocabulary.SectionSchedule || b.header.HasRole(vocabulary.RoleSchedule) && !b.content.Headers[0].HasRole(vocabulary.RoleSchedule) {
		return nil
	}
	b.isAfterTotal = false
	b.content.Records = append(b.content.Records, record)
	return b.getLastRecord()
}

func (b *builder) isUndatedTransaction(record *Record, dateText string) bool {
	if !b.header.hasCell(record.Cells, vocabulary.Role.IsAmount, cell.IsAmount) {
		return false
	}
	if vocabulary.Values.FindLabel(dateText) == vocabulary.ValuePending {
		return true
	}
	isTotal := vocabulary.Labels.FindLabel(dateText) != "" || cell.IsFormattedAmount(dateText) && !cell.IsTimeOrEmpty(dateText) ||
		isNonZeroAmount(record.GetText(vocabulary.RoleDebit)) && isNonZeroAmount(record.GetText(vocabulary.RoleCredit))
	return !b.isAfterTotal && !isTotal && (cell.HasDigit(dateText) || isProse(record.GetText(vocabulary.RoleDescription)))
}

func (b *builder) getLastRecord() *Record {
	if len(b.content.Records) == 0 {
		return nil
	}
	return &b.content.Records[len(b.content.Records)-1]
}

// extendDescription appends the description of a continuation row to the last record.
func (b *builder) extendDescription(cells []string) {
	record := b.getLastRecord()
	for index, role := range record.Header.Roles {
		if text := getCell(cells, index); role == vocabulary.RoleDescription && text != "" {
			record.Cells = padCells(record.Cells, index+1)
			record.Cells[index] = joinText(record.Cells[index], text)
		}
	}
}

// padCells returns a copy of cells with at least length elements.
func padCells(cells []string, length int) []string {
	return slices.Concat(cells, make([]string, max(length-len(cells), 0)))
}

// getSummaryLabel returns the label of a row that states a balance or a total, or "".
// A dated row needs the exact label, since "TOTAL BUAH SEGAR" is a shop.
func getSummaryLabel(record *Record) vocabulary.Label {
	text := record.GetText(vocabulary.RoleDescription)
	if !record.HasDate {
		text = strings.Join(record.Cells, " ")
	}
	words := lo.Reject(phrase.Tokenize(text), func(token string, _ int) bool { return cell.HasDigit(token) })
	label, _ := vocabulary.Labels.MatchPrefix(words)
	if label == "" {
		return ""
	}
	words = lo.Reject(words, func(word string, _ int) bool {
		return cell.ParseMonth(word) != 0 || vocabulary.Values.GetLabel(word) == vocabulary.ValueRupiah
	})
	isExact := vocabulary.Labels.CountMatchedTokens(words) == len(words)
	hasAmount := record.Header.hasCell(record.Cells, vocabulary.Role.IsAmount, isNonZeroAmount)
	var isSummary bool
	switch label {
	case vocabulary.LabelOpeningBalance, vocabulary.LabelClosingBalance:
		isSummary = isExact || !record.HasDate || !hasAmount
	case vocabulary.LabelCarriedBalance, vocabulary.LabelTotal:
		isSummary = !record.HasDate || !hasAmount
	case vocabulary.LabelTotalIn, vocabulary.LabelTotalOut, vocabulary.LabelCreditCard:
		isSummary = !record.HasDate && !cell.HasDigit(record.GetText(vocabulary.RoleDate)) && (isExact || words[0] == "total")
	}
	return lo.Ternary(isSummary, label, "")
}

func isNonZeroAmount(text string) bool {
	amount, _ := cell.ParseAmount(text)
	return amount.Minor != 0
}
