package table

import (
	"slices"
	"strings"

	"github.com/samber/lo"

	"beres/server/internal/statement/document"
)

// Span is text with its horizontal extent: points in a PDF, column indexes in a grid.
type Span struct {
	Text        string
	Left, Right float64
	words       []document.Word
}

// Line is the spans at one height, from left to right.
type Line struct {
	Spans     []Span
	y, height float64
}

// GetText returns the spans joined by spaces.
func (l Line) GetText() string {
	return strings.Join(getSpanTexts(l.Spans), " ")
}

// GetOverlap returns the width that two spans share, or minus the distance between them.
func (s Span) GetOverlap(other Span) float64 {
	return min(s.Right, other.Right) - max(s.Left, other.Left)
}

func (s Span) getCenter() float64 {
	return (s.Left + s.Right) / 2
}

// mergeSpans returns the span that covers first and second, with their texts in that order.
func mergeSpans(first, second Span) Span {
	return Span{
		Text:  joinText(first.Text, second.Text),
		Left:  min(first.Left, second.Left),
		Right: max(first.Right, second.Right),
		words: slices.Concat(first.words, second.words),
	}
}

func getSpanTexts(spans []Span) []string {
	return lo.Map(spans, func(span Span, _ int) string { return span.Text })
}

// findOverlaps returns the indexes of the spans that share some width with target.
func findOverlaps(spans []Span, target Span) []int {
	var indexes []int
	for index, span := range spans {
		if span.GetOverlap(target) > 0 {
			indexes = append(indexes, index)
		}
	}
	return indexes
}
