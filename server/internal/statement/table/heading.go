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
	// A transfer note such as "saldo awal arisan" or "info cicilan motor" only starts like a heading.
	words := getLabelWords(text)
	label, _ := vocabulary.Labels.MatchPrefix(words)
	isBalance := (label == vocabulary.LabelOpeningBalance || label == vocabulary.LabelClosingBalance) &&
		(len(line.Spans) > 1 || vocabulary.Labels.CountMatchedTokens(words) == len(words))
	section := getSection(line)
	isSection := (section == vocabulary.SectionPending || section == vocabulary.SectionSchedule) &&
		len(tokens) > 1 && vocabulary.Sections.CountMatchedTokens(tokens) == len(tokens)
	return isBalance || isSection || pageNumberPattern.MatchString(text) || cardHeadingPattern.MatchString(text) ||
		vocabulary.Labels.HasLabel(tokens, vocabulary.LabelHeading)
}
