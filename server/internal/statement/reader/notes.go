package reader

import (
	"slices"
	"strings"

	"github.com/samber/lo"

	"beres/server/internal/phrase"
	"beres/server/internal/statement/cell"
	"beres/server/internal/statement/table"
	"beres/server/internal/statement/vocabulary"
)

const (
	// maxValueDistance is how many lines below its label a value can be.
	maxValueDistance = 3
	// Longer text is a sentence that mentions a label.
	maxLabelTextLength = 120
	maxAmountWordCount = 4
	maxFieldCount      = 500
)

// notes is the text around the tables, indexed by label.
type notes struct {
	lines  []table.Line
	fields map[vocabulary.Label][]field
}

// field is an occurrence of a label, with the texts that can be its value.
type field struct {
	// own is the text that has the label.
	own   string
	right []string
	below []string
	// isAtStart is true if no word precedes the label in its cell.
	isAtStart bool
}

func newNotes(lines []table.Line) notes {
	result := notes{lines: lines, fields: map[vocabulary.Label][]field{}}
	for lineIndex, line := range lines {
		for spanIndex, span := range line.Spans {
			if len(span.Text) > maxLabelTextLength {
				continue
			}
			matches := vocabulary.Labels.FindMatches(phrase.Tokenize(span.Text))
			for _, match := range lo.UniqBy(matches, func(match phrase.Match[vocabulary.Label]) vocabulary.Label { return match.Label }) {
				if len(result.fields[match.Label]) < maxFieldCount {
					occurrence := newField(lines[lineIndex:], spanIndex)
					occurrence.isAtStart = match.Start == 0
					result.fields[match.Label] = append(result.fields[match.Label], occurrence)
				}
			}
		}
	}
	return result
}

func newField(lines []table.Line, spanIndex int) field {
	label := lines[0].Spans[spanIndex]
	result := field{own: label.Text}
	for _, span := range lines[0].Spans[spanIndex+1:] {
		if text := strings.TrimLeft(span.Text, ":= "); !cell.IsBlank(text) && vocabulary.Values.GetLabel(text) != vocabulary.ValueRupiah {
			result.right = append(result.right, text)
		}
	}
	for _, line := range lines[1:min(len(lines), maxValueDistance+1)] {
		if span, ok := lo.Find(line.Spans, func(span table.Span) bool { return span.GetOverlap(label) > 0 }); ok {
			result.below = append(result.below, span.Text)
		} else if len(line.Spans) == len(lines[0].Spans) {
			result.below = append(result.below, line.Spans[spanIndex].Text)
		}
	}
	return result
}

// getValues returns the candidates for the field's value, the likeliest first.
func (f field) getValues() []string {
	return slices.Concat([]string{f.own}, f.right[:min(len(f.right), 1)], f.below)
}

// getAmounts returns the sums of money that the notes state under labels.
func (n notes) getAmounts(labels ...vocabulary.Label) []int64 {
	var amounts []int64
	for _, label := range labels {
		for _, occurrence := range n.fields[label] {
			if occurrence.isAtStart {
				amounts = append(amounts, occurrence.getAmounts()...)
			}
		}
	}
	return amounts[:min(len(amounts), maxFieldCount)]
}

// getAmounts returns every amount in a table row with the label, since any column can be the one meant.
func (f field) getAmounts() []int64 {
	right := lo.DropWhile(f.right, cell.IsDate)
	texts := right[:len(right)-len(lo.DropWhile(right, cell.IsAmount))]
	if trailing := findTrailingAmount(f.own); trailing != "" {
		texts = []string{trailing}
	}
	if below, ok := lo.Find(f.below, cell.IsAmount); ok && len(texts) == 0 {
		texts = []string{below}
	}
	return lo.Map(texts, func(text string, _ int) int64 {
		amount, _ := cell.ParseAmount(text)
		return amount.GetSignedMinor()
	})
}

// findTrailingAmount returns the amount in "Saldo Awal : 1.000", and "" for "Saldo Awal 1 Mei 2026".
func findTrailingAmount(text string) string {
	value := text[strings.LastIndexAny(text, ":=")+1:]
	if cell.IsAmount(value) && value != text {
		return value
	}
	words := strings.Fields(value)
	for count := min(maxAmountWordCount, len(words)-1); count > 0; count-- {
		if tail := strings.Join(words[len(words)-count:], " "); cell.IsFormattedAmount(tail) {
			return tail
		}
	}
	return ""
}
