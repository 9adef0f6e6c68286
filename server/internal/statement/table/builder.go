package table

import (
	"slices"

	"github.com/samber/lo"

	"beres/server/internal/phrase"
	"beres/server/internal/statement/cell"
	"beres/server/internal/statement/vocabulary"
)

// These bound the work on a file that is mostly not a table.
const (
	maxNoteCount     = 10_000
	maxNoteSpanCount = 16
)

var emptyHeader = &Header{}

// builder sorts the rows of a document into records and notes.
type builder struct {
	content Content
	header  *Header
	section vocabulary.Section
	account accountState
	// isSectionUsed is true once a row has followed the section's heading.
	isSectionUsed bool
	// isAfterTotal is true from a total to the next dated row.
	isAfterTotal bool
	// rowsAfterTotal are footer text if the table ends, and unreadable records if it goes on.
	rowsAfterTotal []Record
	hasUndatedRows bool
}

func (b *builder) startTable(header *Header) {
	if b.isSectionUsed {
		b.section = ""
	}
	b.header, b.isAfterTotal, b.rowsAfterTotal = header, false, nil
	b.content.Headers = append(b.content.Headers, header)
}

func (b *builder) addNote(line Line) {
	if len(line.Spans) == 0 || len(b.content.Notes) >= maxNoteCount {
		return
	}
	line.Spans = slices.Clone(lo.Subset(line.Spans, 0, maxNoteSpanCount))
	b.content.Notes = append(b.content.Notes, line)
	if len(b.content.Records) == 0 {
		b.content.PreambleLength++
	}
	if section := getSection(line); section != "" {
		b.section, b.isSectionUsed = section, false
	} else if b.section == vocabulary.SectionSchedule && slices.ContainsFunc(getSpanTexts(line.Spans), cell.IsAmount) {
		b.isSectionUsed = true // The heading belongs to these figures, not to the next table.
	}
	b.account.readNote(line.GetText())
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
		b.content.Records = append(b.content.Records, Record{Header: emptyHeader, Cells: texts, IsUnreliable: true})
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
	record := Record{Header: b.header, Cells: cells, Section: b.section, AccountNumber: b.account.number, IsForeign: b.account.isForeign}
	dateText := record.GetText(vocabulary.RoleDate)
	record.Date, record.HasDate = cell.ParseDate(dateText)
	label, isCertain := getSummaryLabel(&record)
	switch {
	case label != "" && (isCertain || !b.hasUndatedRows):
		b.isAfterTotal = label != vocabulary.LabelOpeningBalance && label != vocabulary.LabelCarriedBalance
		if !isCertain {
			b.deferRow(record)
		}
		return nil
	case !record.HasDate && !b.isUndatedTransaction(&record, dateText):
		return nil
	case !record.HasDate && b.isAfterTotal && vocabulary.Values.FindLabel(dateText) != vocabulary.ValuePending:
		if dateText == "" {
			b.deferRow(record)
		}
		return nil
	}
	// Among rows without dates, "Total Buah Segar" can be a shop or a total.
	record.IsUnreliable = label != ""
	b.hasUndatedRows = b.hasUndatedRows || cell.IsTimeOrEmpty(dateText)
	b.isSectionUsed = true
	if b.section == vocabulary.SectionSchedule {
		return nil
	}
	b.content.Records = append(append(b.content.Records, b.rowsAfterTotal...), record)
	b.isAfterTotal, b.rowsAfterTotal, b.account.hasStatedCurrency = false, nil, false
	return b.getLastRecord()
}

func (b *builder) deferRow(record Record) {
	record.IsUnreliable = true
	b.rowsAfterTotal = append(b.rowsAfterTotal, record)
}

func (b *builder) isUndatedTransaction(record *Record, dateText string) bool {
	if !b.header.hasCell(record.Cells, vocabulary.Role.IsAmount, cell.IsAmount) {
		return false
	}
	if vocabulary.Values.FindLabel(dateText) == vocabulary.ValuePending {
		return true
	}
	isTotal := vocabulary.Labels.FindLabel(dateText) != "" || cell.IsFormattedAmount(dateText) && !cell.IsTimeOrEmpty(dateText) ||
		lo.EveryBy(lo.Compact(record.Cells), cell.IsAmount) ||
		isNonZeroAmount(record.GetText(vocabulary.RoleDebit)) && isNonZeroAmount(record.GetText(vocabulary.RoleCredit))
	return !isTotal && (cell.HasDigit(dateText) || isProse(record.GetText(vocabulary.RoleDescription)))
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
