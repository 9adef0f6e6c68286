package table

import (
	"slices"

	"github.com/samber/lo"

	"beres/server/internal/statement/vocabulary"
)

// rowStyle is how a document arranges the lines of a row.
type rowStyle struct {
	// hasLeadingLines is true if a row's text can start above both its date and its amount.
	hasLeadingLines bool
	// hasDateBelow is true if a row's date is under its amount.
	hasDateBelow bool
	// hasAmountLast is true if a row starts with its date and ends with its amount.
	hasAmountLast bool
	maxLineGap    float64
}

// detectRowStyle divides the blocks at their widest gaps, and sees where that puts the text of rows.
func detectRowStyle(blocks []*pageBlock) rowStyle {
	leadingVotes, amountLastVotes := 0, 0
	var lineGaps []float64
	for _, block := range blocks {
		block.findRows(rowStyle{hasLeadingLines: true, maxLineGap: maxHeaderLineGap})
		leadingVotes += lo.SumBy(block.rows, block.getLeadingVote)
		amountLastVotes += lo.SumBy(lo.Range(len(block.lines)), block.getAmountLastVote)
		lineGaps = append(lineGaps, block.getContinuationGaps()...)
	}
	style := rowStyle{hasLeadingLines: leadingVotes > 0, hasAmountLast: amountLastVotes > 0, maxLineGap: defaultLineGap}
	style.hasDateBelow = hasDatesBelowAmounts(blocks)
	if len(lineGaps) > 0 {
		slices.Sort(lineGaps)
		// The upper quartile, since the half-line offsets of centred rows are among the gaps.
		style.maxLineGap = max(defaultLineGap, equalGapFactor*lineGaps[len(lineGaps)*3/4])
	}
	return style
}

// hasDatesBelowAmounts reports whether amounts and dates alternate, starting with an amount and
// ending with a date.
func hasDatesBelowAmounts(blocks []*pageBlock) bool {
	lines := lo.FlatMap(blocks, func(block *pageBlock, _ int) []bodyLine {
		return lo.Filter(block.lines, func(line bodyLine, _ int) bool {
			return (line.hasDate || line.hasAmount) && vocabulary.Labels.GetLabel(line.Spans[0].Text) == ""
		})
	})
	return lo.FirstOrEmpty(lines).hasAmount && lo.LastOrEmpty(lines).hasDate &&
		!lo.SomeBy(lines, func(line bodyLine) bool { return line.hasDate && line.hasAmount })
}

// getLeadingVote returns 1 if row clearly has text above its amount, -1 if it clearly has text only
// below, and 0 if its gaps do not tell.
func (b *pageBlock) getLeadingVote(row pageRow) int {
	isWider := func(outer, inner int) bool {
		return outer > 0 && outer < len(b.lines) && b.getGapAbove(outer) > equalGapFactor*b.getGapAbove(inner)
	}
	hasLeading, hasTrailing := row.start < row.anchor, row.end > row.anchor+1
	isCentred := hasTrailing && b.getAsymmetry(row) <= maxAsymmetry
	switch {
	case hasLeading && b.hasDescription(row.start) && (isWider(row.start, row.anchor) || row.start == 0 && isCentred):
		return 1
	case hasLeading && b.getGapAbove(row.anchor) < maxOverlappingGap:
		return 1
	case !hasLeading && hasTrailing && (row.start == 0 || isWider(row.end, row.anchor+1) || b.hasAmount(row.start-1)):
		return -1
	default:
		return 0
	}
}

// getAmountLastVote judges by the line above a date, which is the last line of the row before.
func (b *pageBlock) getAmountLastVote(index int) int {
	switch {
	case index == 0 || !b.hasDate(index) || b.isStandalone(index-1):
		return 0
	case !b.hasAmount(index - 1):
		return -1
	default:
		return lo.Ternary(!b.hasAmount(index) && b.hasDescription(index), 1, 0)
	}
}

// getContinuationGaps returns the gap under each amount that description text follows, where that
// text is no closer to the next row.
func (b *pageBlock) getContinuationGaps() []float64 {
	return lo.FilterMap(lo.DropRight(b.rows, 1), func(row pageRow, _ int) (float64, bool) {
		next := row.anchor + 1
		return b.getGapAbove(next), !b.hasAmount(next) && !b.hasDate(next) && b.hasDescription(next) && !b.isStandalone(next) &&
			b.getGapAbove(next) <= equalGapFactor*b.getGapAbove(next+1)
	})
}
