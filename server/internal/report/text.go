package report

import (
	"strings"
	"unicode/utf16"

	"github.com/samber/lo"

	"beres/server/internal/translation"
)

const (
	// maxTextLength is the limit of Message.text, which the app counts in UTF-16 code units.
	maxTextLength   = 2000
	maxSectionLines = 30
	maxTitleLength  = 80
	bulletPrefix    = "\n• "
)

// section is one paragraph of a report: a heading and its bulleted lines, if any.
type section struct {
	heading string
	lines   []string
}

// buildMessage returns a section with no lines.
func (b builder) buildMessage(messageID string, data translation.Data) []section {
	return []section{{heading: b.Translate(messageID, data)}}
}

// buildList returns a section with lines, or no section if lines is empty.
func (b builder) buildList(headingID string, data translation.Data, lines []string) []section {
	if len(lines) == 0 {
		return nil
	}
	return []section{{heading: b.Translate(headingID, data), lines: lines}}
}

// renderSections shortens the longest lists until the text fits, and counts the omitted lines.
func (b builder) renderSections(sections []section) string {
	for lineLimit := maxSectionLines; ; lineLimit-- {
		paragraphs := lo.Map(sections, func(s section, _ int) string { return b.renderSection(s, lineLimit) })
		text := strings.Join(paragraphs, "\n\n")
		if lineLimit == 0 || len(utf16.Encode([]rune(text))) <= maxTextLength {
			return text
		}
	}
}

func (b builder) renderSection(s section, lineLimit int) string {
	parts := append([]string{s.heading}, lo.Slice(s.lines, 0, lineLimit)...)
	if omittedCount := len(s.lines) - lineLimit; omittedCount > 0 {
		parts = append(parts, b.Translate("report.more", translation.Data{"Count": omittedCount}))
	}
	return strings.Join(parts, bulletPrefix)
}

// shortenTitle puts title on one line of at most maxTitleLength characters.
func shortenTitle(title string) string {
	characters := []rune(strings.Join(strings.Fields(title), " "))
	if len(characters) > maxTitleLength {
		return string(characters[:maxTitleLength-1]) + "…"
	}
	return string(characters)
}

// formatLine returns title followed by its non-empty details.
func formatLine(title string, details ...string) string {
	return strings.Join(append([]string{shortenTitle(title)}, lo.Compact(details)...), " · ")
}
