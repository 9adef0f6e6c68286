// Package table finds the transaction tables of a document and the text around them.
// Grids and PDF pages differ only in how their text is divided into columns and rows.
package table

import (
	"slices"

	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/statement/cell"
	"beres/server/internal/statement/document"
	"beres/server/internal/statement/vocabulary"
)

// Content is a document divided into records and notes.
type Content struct {
	// Headers has one element per table, in file order.
	Headers []*Header
	Records []Record
	// Notes are the other lines: preamble, headings, balances, totals and footers.
	Notes []Line
	// PreambleLength is the number of Notes above the first record.
	PreambleLength int
}

// Header describes the columns of one table.
type Header struct {
	Names []string
	Roles []vocabulary.Role
	// Samples are the first rows of data.
	Samples [][]string
	// IsGuessed is true if the money columns were chosen among several by position alone.
	IsGuessed bool
	// minWidth is the cell count of the shortest sample.
	minWidth int
	// hasStackedBalances is true if a PDF prints the balance under the amount.
	hasStackedBalances bool
}

// Record is a row that has a date or an amount.
type Record struct {
	Header *Header
	Cells  []string
	// Caption is the text under the amount in a PDF, which can be a status.
	Caption string
	// Section is the heading above the row.
	Section vocabulary.Section
	// Date is the parsed date cell, if HasDate.
	Date    cell.Date
	HasDate bool
	// AccountNumber is the last one that a note above the row states, or "".
	AccountNumber string
	// IsForeign is true in the statement of an account that is not in rupiah.
	IsForeign bool
	// IsUnreliable is true if the cells do not line up with a header, or the row may be a total.
	IsUnreliable bool
}

// Extract finds the tables of source. mapping, if not nil, replaces the detected roles in a grid.
func Extract(source document.Document, mapping *domain.ColumnMapping) Content {
	var content Content
	if source.Format == domain.StatementFormatPdf {
		content = extractFromPages(source.Pages)
	} else {
		content = extractFromSheets(source, mapping)
	}
	// A file's only table is its transactions, even if it has a column for instalments.
	isSchedule := func(header *Header) bool { return header.HasRole(vocabulary.RoleSchedule) }
	if !lo.EveryBy(content.Headers, isSchedule) {
		content.Headers = slices.DeleteFunc(content.Headers, isSchedule)
		content.Records = slices.DeleteFunc(content.Records, func(record Record) bool { return isSchedule(record.Header) })
	}
	return content
}

// FindMainHeader returns the first complete header, or else the one with the most rows, or nil.
func FindMainHeader(headers []*Header) *Header {
	return lo.FindOrElse(headers, lo.MaxBy(headers, func(a, b *Header) bool { return len(a.Samples) > len(b.Samples) }), (*Header).IsComplete)
}

// HasRole reports whether a column has role.
func (h *Header) HasRole(role vocabulary.Role) bool {
	return slices.Contains(h.Roles, role)
}

// IsComplete reports whether the table has a date, a description and an amount.
func (h *Header) IsComplete() bool {
	return h.HasRole(vocabulary.RoleDate) && h.HasRole(vocabulary.RoleDescription) &&
		slices.ContainsFunc(h.Roles, vocabulary.Role.IsAmount)
}

// startsTable is also true for a schedule, whose rows must not be read under the header before it.
func (h *Header) startsTable() bool {
	isInstalmentList := h.HasRole(vocabulary.RoleDescription) && len(lo.Compact(h.Roles)) > minColumnCount
	isDailyInterest := h.HasRole(vocabulary.RoleDate) && h.HasRole(vocabulary.RoleBalance)
	return h.IsComplete() || h.HasRole(vocabulary.RoleSchedule) && (isInstalmentList || isDailyInterest)
}

// GetName returns the names of the columns with role.
func (h *Header) GetName(role vocabulary.Role) string {
	return h.getText(h.Names, role)
}

// GetAmountName returns the names of the amount, debit and credit columns.
func (h *Header) GetAmountName() string {
	return h.getText(h.Names, vocabulary.RoleAmount, vocabulary.RoleDebit, vocabulary.RoleCredit)
}

func (h *Header) getText(cells []string, roles ...vocabulary.Role) string {
	text := ""
	for index, role := range h.Roles[:min(len(h.Roles), len(cells))] {
		if slices.Contains(roles, role) {
			text = joinText(text, cells[index])
		}
	}
	return text
}

// hasCell reports whether a cell whose role satisfies isRole satisfies isValue.
func (h *Header) hasCell(cells []string, isRole func(vocabulary.Role) bool, isValue func(string) bool) bool {
	for index, role := range h.Roles[:min(len(h.Roles), len(cells))] {
		if isRole(role) && isValue(cells[index]) {
			return true
		}
	}
	return false
}

// GetText returns the cells with role, joined from left to right.
func (r *Record) GetText(role vocabulary.Role) string {
	return r.Header.getText(r.Cells, role)
}

func joinText(first, second string) string {
	if first == "" || second == "" {
		return first + second
	}
	return first + " " + second
}

func getCell(cells []string, index int) string {
	if index < 0 || index >= len(cells) {
		return ""
	}
	return cells[index]
}
