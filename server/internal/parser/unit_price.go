package parser

import (
	"beres/server/internal/parser/amount"
	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// multiplyUnitPrice returns a copy of words whose amount is the total of "2 x 25rb", "25rb x 2" or "2 tiket @25rb".
// The count stays and the operator is removed. It returns words itself when the amount is not a unit price.
func multiplyUnitPrice(words token.List) token.List {
	index := words.FindKind(token.Amount)
	count, operatorStart, operatorEnd := findMultiplier(words, index)
	if count < 1 || words[index].Value > amount.MaxMinor/int64(count) {
		return words
	}
	if words.At(words.Skip(max(index+1, operatorEnd), lexicon.AmountPrefix)).Kind == token.Amount {
		return words.RemoveRange(min(index, operatorStart), max(index+1, operatorEnd)) // "2 x 25rb = 50rb" states the total.
	}
	result := words.RemoveRange(operatorStart, operatorEnd)
	result[result.FindKind(token.Amount)].Value *= int64(count)
	return result
}

// findMultiplier returns the count for the amount at index, or zero, and the bounds of its operator.
func findMultiplier(words token.List, index int) (count, operatorStart, operatorEnd int) {
	const maxCountLength = 2 // "3 porsi"
	// In "ojek 2x 30rb", "2x" means "twice" and the amount is already the total.
	isFrequency := words.At(index-1).Separator == 0 && words.At(index).Separator != 0
	switch {
	case words.Is(index-1, lexicon.Times) && !isFrequency:
		return findCount(words[max(0, index-maxCountLength-1):index]), index - 1, index
	case words.Is(index+1, lexicon.Times):
		count, _ = words.ReadInteger(index + 2)
		return count, index + 1, index + 2
	}
	start, end := index-words[:index].MatchSuffix(lexicon.PerUnit), index+1+words.Match(index+1, lexicon.PerUnit)
	switch {
	case start < index:
		return findCount(words[:start]), start, index
	case end > index+1 && !words[index+1].IsSymbol("@"): // "50rb @ Starbucks" names a place.
		return findCount(words[:index]), index + 1, end
	}
	return 0, 0, 0
}

// findCount returns the only number of words. It returns zero for a label ("lantai 3") and for several numbers ("2 aqua 600 ml").
func findCount(words token.List) int {
	index := words.FindKind(token.Number)
	if index < 0 || words.Is(index-1, lexicon.NumberLabel) || words.Is(index+1, lexicon.PackageSizeUnit) || words[index+1:].FindKind(token.Number) >= 0 {
		return 0
	}
	const maxCountAfterNoun = 10 // A larger number is a model: "iphone 13 @ 9jt".
	count, _ := words.ReadInteger(index)
	if index == len(words)-1 && count > maxCountAfterNoun {
		return 0
	}
	return count
}
