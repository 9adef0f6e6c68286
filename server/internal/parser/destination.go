package parser

import (
	"slices"

	"beres/server/internal/parser/lexicon"
)

// extractDestination removes "add ... to my shopping list" from around the title, and sets listType.
func (c *clause) extractDestination() {
	start, end := c.words.Find(lexicon.Destination)
	if start < 0 || isQuestion(c) || c.words.Is(0, lexicon.ReportVerb, lexicon.CancelVerb) {
		return
	}
	destination, _ := c.words.Lookup(start, lexicon.Destination)
	listType := ItemType(destination.Label)
	before, after := c.words[:start], c.words[end:]
	isAddedGrocery := listType == TypeGrocery && before.Is(0, lexicon.AddVerb)
	before = before[before.Match(0, lexicon.AddVerb):]
	before = trimPhrases(before[:len(before)-before.MatchSuffix(lexicon.AddVerb)], lexicon.DestinationLink)
	if len(before) > 0 && listType != TypeAppointment {
		switch reason := trimSymbols(after); {
		case reason.Is(0, lexicon.Subordinator, lexicon.Self):
			c.remark, after = joinText(c.remark, reason.String()), nil // "because I'm out of it"
		case !after.At(0).IsAlphanumeric(), after.Is(0, lexicon.Purpose, lexicon.Conjunction, lexicon.TrailingFiller, lexicon.TrailingRequest, lexicon.Thanks):
		case isAddedGrocery:
			c.remark, after = joinText(c.remark, reason.String()), nil // "ke daftar belanja lebaran"
		default:
			return // The words name another list or a place: "ke daftar kontak", "go to the grocery store".
		}
	}
	c.words = slices.Concat(before, after)
	c.listType, c.hasDestination, c.isRequest, c.isPlanned = listType, true, true, true
	c.trimWords()
}
