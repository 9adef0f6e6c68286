package table

import (
	"cmp"
	"slices"

	"github.com/samber/lo"

	"beres/server/internal/statement/cell"
	"beres/server/internal/statement/vocabulary"
)

const minInferredRowCount = 3

// inferColumns returns the columns of a table that has no header, from the positions of the lines that
// end in an amount. It returns nil if too few lines do.
func inferColumns(lines []Line) []Span {
	rows := lo.Filter(lines, func(line Line, _ int) bool {
		texts := getSpanTexts(line.Spans)
		return len(texts) > 1 && slices.ContainsFunc(texts[1:], cell.IsFormattedAmount) && !cell.IsFormattedAmount(texts[0]) &&
			!lo.SomeBy(texts, func(text string) bool { return vocabulary.Labels.GetLabel(text) != "" && !isMark(text) })
	})
	if dated := lo.Filter(rows, func(line Line, _ int) bool { return cell.IsDate(line.Spans[0].Text) }); len(dated) >= minInferredRowCount {
		rows = dated
	}
	if len(rows) < minInferredRowCount {
		return nil
	}
	spans := lo.FlatMap(rows, func(line Line, _ int) []Span { return attachAffixes(line.Spans, nil) })
	slices.SortFunc(spans, func(a, b Span) int { return cmp.Compare(a.Left, b.Left) })
	var columns []Span
	for _, span := range spans {
		if last := len(columns) - 1; last >= 0 && span.Left < columns[last].Right {
			columns[last].Right = max(columns[last].Right, span.Right)
		} else {
			columns = append(columns, Span{Left: span.Left, Right: span.Right})
		}
	}
	if len(columns) > maxHeaderSpanCount {
		return nil
	}
	return columns
}
