package table

import (
	"cmp"
	"math"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/samber/lo"

	"beres/server/internal/statement/cell"
	"beres/server/internal/statement/document"
	"beres/server/internal/statement/vocabulary"
)

// Distances on a page are in line heights.
const (
	maxLineOffset = 0.3
	maxWordGap    = 0.38
	maxSignGap    = 1.0
	// spaceTolerance is the factor by which a gap can exceed the space character in it.
	spaceTolerance = 1.08
	// maxPitchDeviation is the share by which rounding changes the character width of a monospaced word.
	maxPitchDeviation = 0.06
)

// groupLines arranges the words of a page into lines of spans, from top to bottom.
func groupLines(words []document.Word) []Line {
	words = lo.Reject(words, func(word document.Word, _ int) bool { return isRuling(word.Text) })
	slices.SortStableFunc(words, func(a, b document.Word) int { return cmp.Compare(a.Y, b.Y) })
	var lines []Line
	for len(words) > 0 {
		first, count := words[0], 1
		for count < len(words) && words[count].Y-first.Y <= maxLineOffset*min(first.Height, words[count].Height) {
			count++
		}
		middle := words[count/2]
		lines = append(lines, Line{Spans: groupSpans(words[:count]), y: middle.Y, height: middle.Height})
		words = words[count:]
	}
	return lines
}

// isRuling reports whether text is a table border drawn with characters.
func isRuling(text string) bool {
	return text == "|" || len(text) > 4 && strings.Trim(text, "-=_+|") == ""
}

func groupSpans(words []document.Word) []Span {
	slices.SortStableFunc(words, func(a, b document.Word) int { return cmp.Compare(a.Left, b.Left) })
	var spans []Span
	start := 0
	for index, word := range words {
		if index == len(words)-1 || !isOneSpaceApart(word, words[index+1]) {
			spans = append(spans, newSpan(words[start:index+1]))
			start = index + 1
		}
	}
	return spans
}

// isOneSpaceApart allows for monospaced text, whose space is as wide as any other character.
func isOneSpaceApart(left, right document.Word) bool {
	getPitch := func(word document.Word) float64 {
		return (word.Right - word.Left) / float64(utf8.RuneCountInString(word.Text))
	}
	gap, pitch := right.Left-left.Right, getPitch(left)
	isMonospaced := math.Abs(getPitch(right)-pitch) <= maxPitchDeviation*pitch && math.Abs(gap-pitch) <= (spaceTolerance-1)*pitch
	return isMonospaced || gap <= max(maxWordGap*left.Height, spaceTolerance*left.SpaceWidth)
}

func newSpan(words []document.Word) Span {
	texts := lo.Map(words, func(word document.Word, _ int) string { return word.Text })
	return Span{Text: strings.Join(texts, " "), Left: words[0].Left, Right: words[len(words)-1].Right, words: words}
}

// attachAffixes joins a detached "Rp" or sign to the number on its right, which keeps its position.
// A "-" that is distant, or under another of columnNames, is the placeholder of another column.
func attachAffixes(spans, columnNames []Span) []Span {
	spans = slices.Clone(spans)
	for index := len(spans) - 2; index >= 0; index-- {
		affix, number := spans[index], &spans[index+1]
		if len(findOverlaps(columnNames, mergeSpans(affix, *number))) > 1 {
			continue
		}
		unit := strings.Trim(affix.Text, "+-−( ")
		isSign := unit == "" && (affix.Text != "-" || number.Left-affix.Right <= maxSignGap*affix.words[0].Height)
		if (isSign || vocabulary.Values.GetLabel(unit) == vocabulary.ValueRupiah) && cell.IsAmount(number.Text) {
			number.Text = joinText(affix.Text, number.Text)
			spans = slices.Delete(spans, index, index+1)
		}
	}
	return spans
}

// getGap returns the distance between the centres of two lines, in line heights.
func getGap(upper, lower Line) float64 {
	return (lower.y - upper.y) / max(upper.height, lower.height)
}
