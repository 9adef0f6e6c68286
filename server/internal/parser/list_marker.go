package parser

import (
	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// replaceListMarkers overwrites each "1.", "2)" or "a." with line breaks, also inside a line.
func replaceListMarkers(tokens token.List) {
	lastSecondEntry := len(tokens) - 1
	for lastSecondEntry > 0 && (tokens[lastSecondEntry].Value != 2 || readListNumber(tokens, lastSecondEntry) == 0) {
		lastSecondEntry--
	}
	expectedNumber := 1
	for index := range tokens {
		isLineStart := index == 0 || tokens[index-1].Kind == token.LineBreak
		if !isLineStart && tokens[index].Kind != token.Number {
			continue
		}
		number, length := readListNumber(tokens, index), 0
		// Inside a line, "1." needs a "2." after it, and "jam 2." ends a sentence.
		isInline := number == expectedNumber && (number > 1 || index < lastSecondEntry) &&
			tokens[:index].MatchSuffix(lexicon.HourMarker, lexicon.DayMarker, lexicon.NumberLabel) == 0
		switch {
		case isInline, isLineStart && number > 0:
			length, expectedNumber = 2, number+1
		case index == 0 || tokens[index-1].Text == "\n": // Not after a marker: "1. 2 isi ulang".
			length = matchOtherMarker(tokens[index:])
		}
		for offset := range length {
			tokens[index+offset] = token.Token{Kind: token.LineBreak}
		}
	}
}

// readListNumber returns the number of the "1." or "2)" at index, or zero.
func readListNumber(tokens token.List, index int) int {
	const maxDigitCount = 2
	if tokens[index].Kind != token.Number || len(tokens[index].Text) > maxDigitCount || !tokens.At(index+1).IsSymbol(".)") ||
		index+2 >= len(tokens) || tokens[index+2].Kind == token.LineBreak {
		return 0
	}
	number, _ := tokens.ReadInteger(index)
	return number
}

// matchOtherMarker returns the token count of the "a.", "b)" or number before a verb that starts line.
func matchOtherMarker(line token.List) int {
	first := line.At(0)
	switch {
	case len(line) > 1 && first.Text == "a.": // The tokenizer reads it as an abbreviation.
		return 1
	case len(line) > 2 && first.Kind == token.Word && len(first.Text) == 1 && line[1].IsSymbol(".)"):
		return 2
	case first.Kind == token.Number && len(first.Text) == 1 && line.Is(1, lexicon.EntryVerb, lexicon.ModifierVerb) && len(line) > 2:
		return 1
	}
	return 0
}
