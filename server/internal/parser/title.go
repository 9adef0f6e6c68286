package parser

import (
	"slices"
	"strings"
	"unicode/utf16"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// maxTitleLength is in UTF-16 code units, which is how the app counts characters.
const maxTitleLength = 200

// trimSymbols removes emoji, separating punctuation, empty brackets and enclosing quotes from both ends.
func trimSymbols(words token.List) token.List {
	const symbols = ",.;:!?-–—*•·>~=|+&/…_[]"
	const quotes = `"“”`
	for len(words) > 0 {
		last := len(words) - 1
		switch {
		case words[0].Kind == token.Emoji || words[0].IsSymbol(symbols):
			words = words[1:]
		case words[0].IsSymbol("(") && words.At(1).IsSymbol(")"):
			words = words[2:]
		case last > 0 && words[0].IsSymbol(quotes) && words[1:].FindSymbol(quotes) == last-1:
			words = words[1:last]
		case words[last].Kind == token.Emoji || words[last].IsSymbol(symbols) || words[last].IsSymbol("("),
			words[last].IsSymbol(")") && words.At(last-1).Kind == token.Punctuation:
			words = words[:last]
		default:
			return words
		}
	}
	return words
}

// trimPhrases removes symbols and phrases of classes from both ends.
func trimPhrases(words token.List, classes ...lexicon.Class) token.List {
	for {
		count := len(words)
		words = trimSymbols(words)
		words = words[words.Skip(0, classes...):]
		words = words[:len(words)-words.MatchSuffix(classes...)]
		if len(words) == count {
			return words
		}
	}
}

// removeAmount removes the first amount and the words that introduce it: "sebesar Rp50.000".
func removeAmount(words token.List) token.List {
	index := words.FindKind(token.Amount)
	if index < 0 {
		return words
	}
	start := index
	for words[:start].MatchSuffix(lexicon.AmountPrefix) > 0 {
		start -= words[:start].MatchSuffix(lexicon.AmountPrefix)
	}
	return trimSymbols(words.RemoveRange(start, index+1))
}

func removeTemporalTokens(words token.List) token.List {
	return slices.DeleteFunc(slices.Clone(words), func(t token.Token) bool { return t.Kind == token.Temporal })
}

// joinText separates two optional texts with a line break.
func joinText(first, second string) string {
	if first == "" || second == "" {
		return first + second
	}
	return first + "\n" + second
}

// limitTitle moves the end of a long title to the notes.
func limitTitle(item *Item) {
	if title, overflow := splitTitle(item.Title); overflow != "" {
		item.Title, item.Notes = title, joinText(overflow, item.Notes)
	}
}

// splitTitle cuts text at the last space within maxTitleLength, and returns the rest as overflow.
func splitTitle(text string) (title, overflow string) {
	length := 0
	for offset, character := range text {
		if length += utf16.RuneLen(character); length <= maxTitleLength {
			continue
		}
		if space := strings.LastIndexByte(text[:offset+1], ' '); space > 0 {
			return text[:space], text[space+1:]
		}
		return text[:offset], text[offset:]
	}
	return text, ""
}
