package table

import (
	"cmp"
	"math"
	"regexp"
	"slices"

	"github.com/samber/lo"

	"beres/server/internal/statement/vocabulary"
)

const (
	// Lines closer than this overlap vertically, as the cells of one centred row do.
	maxOverlappingGap = 0.8
	maxHeaderLineGap  = 2.6
	// maxHeaderLineDistance is how many lines a header extends above or below its main line.
	maxHeaderLineDistance = 4
	// A group name is off the midpoint of its two columns by at most this share of their distance.
	maxGroupOffset     = 0.2
	maxHeaderSpanCount = 30
)

// fieldValuePattern matches the value in a field such as "Tanggal Awal : 01-Aug-2026".
var fieldValuePattern = regexp.MustCompile(`: *\d|\d{4}`)

// pageHeader is a table header at lines[start:end] of a page.
type pageHeader struct {
	start, end int
	columns    []Span
}

// findPageHeaders returns the headers of a page that satisfy isAccepted.
func findPageHeaders(lines []Line, isAccepted func(*Header) bool) []pageHeader {
	var headers []pageHeader
	for index := 0; index < len(lines); index++ {
		names := getSpanTexts(lines[index].Spans)
		if len(names) < 2 || !canBeHeader(names) || fieldValuePattern.MatchString(names[0]) || len(lo.Compact(newHeader(names).Roles)) < 2 {
			continue
		}
		start, end := index, index+1
		for start > max(index-maxHeaderLineDistance, lo.LastOrEmpty(headers).end) && isUpperHeaderLine(lines[start-1], lines[start]) {
			start--
		}
		for end < min(index+maxHeaderLineDistance+1, len(lines)) && isHeaderLine(lines[end], getGap(lines[end-1], lines[end])) &&
			(getGap(lines[end-1], lines[end]) < defaultLineGap || getSection(lines[end]) == "") {
			end++
		}
		if columns := mergeHeaderLines(lines[start:end]); isAccepted(newHeader(getSpanTexts(columns))) {
			headers = append(headers, pageHeader{start: start, end: end, columns: columns})
			index = end - 1
		}
	}
	return headers
}

func canBeHeader(names []string) bool {
	return len(names) <= maxHeaderSpanCount && !slices.ContainsFunc(names, isDateOrAmount)
}

func isHeaderLine(line Line, gap float64) bool {
	names := getSpanTexts(line.Spans)
	maxGap := lo.Ternary(len(names) > 1, maxHeaderLineGap, defaultLineGap)
	return canBeHeader(names) && !slices.ContainsFunc(names, fieldValuePattern.MatchString) &&
		(gap < maxOverlappingGap || gap <= maxGap && isHeaderWording(names) || gap <= defaultLineGap && len(names) > minColumnCount)
}

// isUpperHeaderLine excludes a title, which starts at the table's left edge.
func isUpperHeaderLine(line, below Line) bool {
	gap, first := getGap(line, below), line.Spans[0]
	if len(line.Spans) > 1 || gap < maxOverlappingGap {
		return isHeaderLine(line, gap)
	}
	if vocabulary.Columns.GetLabel(first.Text) == vocabulary.RoleDate {
		return gap <= maxHeaderLineGap
	}
	return first.Left > below.Spans[0].Right && isHeaderLine(line, gap)
}

// mergeHeaderLines stacks the spans of a header's lines into one span per column. A group name such
// as "Mutasi" over "Debit" and "Kredit" becomes a prefix of both.
func mergeHeaderLines(lines []Line) []Span {
	var columns []Span
	for index, line := range lines {
		for _, span := range line.Spans {
			parts := []Span{span}
			if members := findGroupMembers(span, lines, index); members != nil {
				parts = lo.Map(members, func(member Span, _ int) Span { return Span{Text: span.Text, Left: member.Left, Right: member.Right} })
			}
			for _, part := range parts {
				columns = stackSpan(columns, part)
			}
		}
	}
	slices.SortFunc(columns, func(a, b Span) int { return cmp.Compare(a.Left, b.Left) })
	return columns
}

func stackSpan(columns []Span, span Span) []Span {
	overlapped := findOverlaps(columns, span)
	if len(overlapped) == 0 {
		return append(columns, span)
	}
	columns[overlapped[0]] = mergeSpans(columns[overlapped[0]], span)
	return columns
}

// findGroupMembers returns the spans that group, on lines[lineIndex], covers or is centred between.
func findGroupMembers(group Span, lines []Line, lineIndex int) []Span {
	for _, lower := range lines[lineIndex+1:] {
		if overlapped := findOverlaps(lower.Spans, group); len(overlapped) > 1 {
			return lower.Spans[overlapped[0] : overlapped[0]+len(overlapped)]
		}
		for index := 1; index < len(lower.Spans) && getGap(lines[lineIndex], lower) >= maxOverlappingGap; index++ {
			pair := lower.Spans[index-1 : index+1]
			left, right := pair[0].getCenter(), pair[1].getCenter()
			hasOwnName := lo.SomeBy(lines[lineIndex].Spans, func(other Span) bool {
				return other.Left != group.Left && len(findOverlaps(pair, other)) > 0
			})
			if !hasOwnName && math.Abs(group.getCenter()-(left+right)/2) <= maxGroupOffset*(right-left) {
				return pair
			}
		}
	}
	return nil
}
