package table

import (
	"regexp"

	"beres/server/internal/phrase"
	"beres/server/internal/statement/vocabulary"
)

var (
	pageNumberPattern   = regexp.MustCompile(`(?i)\b(halaman|hal|page)\b[ .:]*\d`)
	monthHeadingPattern = regexp.MustCompile(`^\pL+ 20\d\d$`)
	dayPattern          = regexp.MustCompile(`^(\pL+,? )?\d\d?$`)
	// cardHeadingPattern matches the masked number that starts the rows of one card.
	cardHeadingPattern = regexp.MustCompile(`(?i)[\dx*]{4}[- ][\dx*]{2}[x*]{2}[- ][x*]{4}[- ]\d{4}`)
)

// isHeading reports whether a line without an amount stands alone, wherever it is printed.
func isHeading(line Line) bool {
	text := line.GetText()
	tokens := phrase.Tokenize(text)
	label, _ := vocabulary.Labels.MatchPrefix(tokens)
	section := getSection(line)
	return pageNumberPattern.MatchString(text) || cardHeadingPattern.MatchString(text) ||
		vocabulary.Labels.HasLabel(tokens, vocabulary.LabelHeading) ||
		label == vocabulary.LabelOpeningBalance || label == vocabulary.LabelClosingBalance ||
		len(tokens) > 1 && (section == vocabulary.SectionPending || section == vocabulary.SectionSchedule)
}
