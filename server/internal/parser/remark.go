package parser

import (
	"strings"

	"cloud.google.com/go/civil"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// contentClasses name something to do or keep.
var contentClasses = []lexicon.Class{
	lexicon.Intent, lexicon.EntryVerb, lexicon.ModifierVerb, lexicon.NounEvent, lexicon.TimedEvent, lexicon.TaskNoun,
	lexicon.Product, lexicon.BillNoun, lexicon.DurableGood, lexicon.PersonalTrait, lexicon.Attribute,
}

// isAddressedGreeting recognizes "makasih Rina".
func isAddressedGreeting(c *clause) bool {
	if c.isPlanned || c.listType != "" || !c.tokens.Is(c.tokens.Skip(0, lexicon.LeadingFiller), lexicon.Greeting, lexicon.Thanks) {
		return false
	}
	rest := trimSymbols(c.words.RemovePhrases(lexicon.Pleasantry, lexicon.StopWord, lexicon.TrailingFiller))
	return len(rest) == 1 && rest[0].IsUnlisted() && c.schedule.IsEmpty() && c.tokens.FindSymbol(",.") < 0 && !startsWithAction(c.words)
}

// isThanksForSomething recognizes "makasih udah diingetin bayar listrik", whose words would otherwise be a request.
func isThanksForSomething(c *clause) bool {
	start := c.tokens.Skip(0, lexicon.LeadingFiller)
	for c.tokens.At(start).IsSymbol(",") {
		start = c.tokens.Skip(start+1, lexicon.LeadingFiller)
	}
	length := c.tokens.Match(start, lexicon.Thanks)
	// "alhamdulillah udah bayar kos" reports a payment.
	return length > 0 && c.tokens[start].Normal != "alhamdulillah" && c.schedule.IsEmpty() && !c.hasAmount() &&
		c.tokens.Is(c.tokens.Skip(start+length, lexicon.TrailingFiller, lexicon.Addressee), lexicon.ThanksLink)
}

// isComment reports whether c is a feeling or opinion with nothing to do or keep: "hari ini panas banget".
func (m *message) isComment(c *clause) bool {
	words := c.words
	if c.isRequest || c.listType != "" || !words.Is(0, lexicon.CommentOpener) && !words.Contains(lexicon.Comment) ||
		c.hasAmount() || c.schedule.HasClock() || c.schedule.Repeat() != "" || getDate(c.schedule.Resolve(m.now, 0)).After(civil.DateOf(m.now)) {
		return false
	}
	mayBeTask := c.isPlanned || startsWithAction(words) || words[0].IsUnlisted() && !strings.HasSuffix(words[0].Text, "nya")
	return (!mayBeTask || words.Is(0, lexicon.Comment, lexicon.CommentOpener)) &&
		!words.RemovePhrases(lexicon.Comment, lexicon.CommentOpener).Contains(contentClasses...)
}

func (m *message) addRemark(c *clause) {
	m.remarks, m.hasComment = append(m.remarks, joinText(c.remark, c.tokens.String())), true
}

// foldBackgrounds makes the statement of "school supplies are on sale, remind me to stock up" the remark of its request.
// It reuses the storage of segments.
func foldBackgrounds(segments []segment) []segment {
	kept := segments[:0]
	for index, current := range segments {
		if index+1 < len(segments) && isBackground(current.clause, segments[index+1].clause) {
			segments[index+1].exclamation = joinText(current.exclamation, current.tokens.String())
		} else {
			kept = append(kept, current)
		}
	}
	return kept
}

// isBackground reports whether c only explains request. A statement about an event, or with the date or object that
// request lacks, is an item.
func isBackground(c, request *clause) bool {
	if !request.followsRequest || c.isPlanned || c.listType != "" || c.hasAmount() ||
		!c.schedule.IsEmpty() && (request.schedule.IsEmpty() || lacksObject(request.words)) {
		return false
	}
	copulaStart, _ := c.tokens.Find(lexicon.Copula)
	isStatement := copulaStart > 0 && c.tokens[copulaStart].Kind == token.Word && !isQuestion(c) && !isDone(c) &&
		!c.words.Contains(lexicon.NounEvent, lexicon.TimedEvent, lexicon.PersonalTrait, lexicon.Attribute, lexicon.OutOfStock)
	return c.words.Is(0, lexicon.Proviso) || isStatement && !startsWithAction(c.words)
}
