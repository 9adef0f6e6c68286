package parser

import (
	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// classifySmallTalk returns the kind to report if the message turns out to hold nothing else.
func classifySmallTalk(tokens token.List, hasComment bool) SmallTalk {
	switch {
	case tokens.Contains(lexicon.Thanks):
		return SmallTalkThanks
	case tokens.Contains(lexicon.Greeting, lexicon.ShortGreeting, lexicon.HelpRequest):
		return SmallTalkGreeting
	case !hasComment && (tokens.FindKind(token.Word) >= 0 || tokens.FindKind(token.Emoji) >= 0):
		return SmallTalkThanks // An acknowledgement such as "oke".
	}
	return ""
}

// trimGreeting removes a leading "Pagi," or "malam kak" before it can be read as a time.
func trimGreeting(tokens token.List) token.List {
	start := tokens.Skip(0, lexicon.Greeting)
	end := tokens.Skip(start+1, lexicon.TrailingFiller, lexicon.Addressee)
	if tokens.Is(start, lexicon.ShortGreeting) && !tokens.At(end).IsAlphanumeric() && !tokens.At(end).IsSymbol(":") {
		return tokens[end:]
	}
	return tokens
}

// isSmallTalk reports whether c is only filler, or a greeting or thanks with no action in it.
func isSmallTalk(c *clause) bool {
	opening := c.tokens.Skip(0, lexicon.LeadingFiller)
	isPolite := c.tokens.Is(opening, lexicon.Greeting, lexicon.Thanks)
	switch {
	case len(c.words) == 0 && c.schedule.IsEmpty() && !c.isRequest:
		return true
	case c.listType != "" || c.hasAmount() || c.schedule.HasClock():
		return false
	case !c.isPlanned && len(c.words) == 0:
		// The date is part of the farewell in "see you tomorrow" and "sampai besok".
		return token.Tokenize(c.tokens.String()).Contains(lexicon.Greeting, lexicon.Thanks)
	case !c.isPlanned && isAcknowledgement(c), c.schedule.IsEmpty() && !c.isRequest && c.words.Match(0, lexicon.HelpRequest) == len(c.words):
		return true
	case c.isRequest:
		return c.tokens.Is(opening, lexicon.Thanks) && c.schedule.IsEmpty() && len(c.words.RemovePhrases(lexicon.Pleasantry)) == 0
	case !isPolite || startsWithAction(c.words):
		return false
	}
	rest := c.words.RemovePhrases(lexicon.Greeting, lexicon.Thanks, lexicon.Pleasantry, lexicon.StopWord, lexicon.TrailingFiller)
	return len(trimSymbols(rest)) == 0
}

// isAcknowledgement reports whether c is one listed acknowledgement, or several conversational words and nothing else.
func isAcknowledgement(c *clause) bool {
	words := c.words
	if words.Match(0, lexicon.Acknowledgement) == len(words) {
		return true
	}
	return len(words) > 1 && c.schedule.IsEmpty() && !words.Is(0, lexicon.Verb, lexicon.Request) &&
		words.Skip(0, lexicon.Acknowledgement, lexicon.Pleasantry, lexicon.TrailingFiller, lexicon.Greeting, lexicon.Thanks) == len(words)
}
