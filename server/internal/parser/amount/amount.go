// Package amount recognizes rupiah amounts.
package amount

import (
	"math"
	"slices"
	"strings"

	"beres/server/internal/domain"
	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

const (
	// maxRupiah keeps the minor units within the integer range of JavaScript.
	maxRupiah = 1e13
	// MaxMinor is the largest amount, in minor units.
	MaxMinor = maxRupiah * domain.MinorUnitsPerRupiah
	// scaleStep is the ratio of each scale to the next smaller one.
	scaleStep = 1000
	// A number without a currency, scale or separator is an amount only as a multiple of the smallest common coin.
	bareAmountStep = 500
	minBareAmount  = 1000
	// The total of a receipt ("87300") has a smaller step.
	receiptAmountStep = 100
	minReceiptAmount  = 10_000
	maxReceiptAmount  = 1_000_000
)

// firstWords are the classes of the words that can start an amount.
var firstWords = lexicon.NewClassSet(lexicon.SlangAmount, lexicon.Currency, lexicon.Cardinal, lexicon.Hundred, lexicon.Fraction, lexicon.SingleScale)

// Recognize replaces each amount phrase with one Amount token. It reuses the storage of tokens.
func Recognize(tokens token.List) token.List {
	index := 0
	for index < len(tokens) && !canStartAmount(tokens, index) {
		index++
	}
	result := tokens[:index]
	for index < len(tokens) {
		rupiah, end := readAmount(result, tokens, index)
		if rupiah < 1 || rupiah > maxRupiah || isOtherNumber(result, tokens[index:], end-index) {
			result = append(result, tokens[index])
			index++
			continue
		}
		result = append(result, tokens[index:end].Collapse(token.Amount, int64(math.Round(rupiah*domain.MinorUnitsPerRupiah))))
		index = end
	}
	return result
}

func canStartAmount(tokens token.List, index int) bool {
	return tokens[index].Kind == token.Number || tokens.CanStart(index, &firstWords)
}

// readAmount returns zero rupiah when no amount starts at index.
func readAmount(preceding, tokens token.List, index int) (rupiah float64, end int) {
	if !canStartAmount(tokens, index) {
		return 0, index
	}
	if _, end := tokens.ReadSpelledYear(index); end > index {
		return 0, index
	}
	if slang, length := tokens.Lookup(index, lexicon.SlangAmount); length > 0 {
		return float64(slang.Number), index + length
	}
	start := index + tokens.Match(index, lexicon.Currency)
	if suffix := tokens.At(start + 1); tokens.At(start).Kind == token.Number && suffix.Normal == "m" && suffix.Separator == 0 {
		return readShortScale(preceding, tokens[start:], start > index), start + 2
	}
	rupiah, end = readScaledNumber(tokens, start)
	if end == start {
		rupiah, end = tokens.ReadDecimal(start)
		if start == index && !tokens.Is(end, lexicon.Currency) && !isBareAmount(tokens.At(start), rupiah) {
			return 0, index
		}
	}
	if tokens.At(end).IsSymbol(",.") && tokens.At(end+1).IsSymbol("-") {
		end += 2
	}
	return rupiah, end + tokens.Match(end, lexicon.AmountSuffix)
}

// readScaledNumber sums terms of descending scale: "1 juta 250 ribu".
func readScaledNumber(tokens token.List, index int) (total float64, end int) {
	end = index
	for previousScale := math.MaxInt; ; {
		count, countEnd := tokens.ReadDecimal(end)
		scale, length := tokens.Lookup(countEnd, lexicon.Scale)
		if countEnd == end {
			count = 1
			scale, length = tokens.Lookup(end, lexicon.SingleScale)
		}
		if length == 0 && total > 0 && tokens.Is(end, lexicon.Fraction) && !tokens.Is(countEnd, lexicon.Unit) && tokens.At(countEnd).Kind != token.Number {
			return total + count*float64(previousScale), countEnd // "dua juta setengah"
		}
		if digits := tokens.At(end); length == 0 && total > 0 && digits.Kind == token.Number && digits.Separator == 0 {
			return total + count/math.Pow10(len(digits.Text))*float64(previousScale), countEnd // "1jt200"
		}
		if length == 0 && total > 0 && isUnscaledRemainder(tokens, count, countEnd) {
			return total + count*float64(previousScale)/scaleStep, countEnd // "dua juta lima ratus"
		}
		if length == 0 || scale.Number >= previousScale {
			return total, end
		}
		total, end, previousScale = total+count*float64(scale.Number), countEnd+length, scale.Number
	}
}

// isUnscaledRemainder reports whether count, which ends at end, continues an amount and counts nothing else.
func isUnscaledRemainder(tokens token.List, count float64, end int) bool {
	const minCount, step = 100, 25
	return count >= minCount && count < scaleStep && math.Mod(count, step) == 0 &&
		(tokens.At(end).Kind != token.Word || tokens.Is(end, lexicon.Preposition, lexicon.Conjunction, lexicon.Currency, lexicon.Every))
}

// readShortScale returns the rupiah of the "1.5m" that starts rest, or zero. "m" means million, miliar, metres or minutes.
func readShortScale(preceding, rest token.List, hasCurrency bool) float64 {
	const million, billion, contextLength = 1e6, 1e9, 6
	context := slices.Concat(preceding[max(0, len(preceding)-contextLength):], rest[:min(len(rest), contextLength)])
	count, _ := rest.ReadDecimal(0)
	isUpperCase := rest[1].Text == "M"
	switch {
	case !hasCurrency && (context.Contains(lexicon.MeasuredInMetres) || preceding.MatchSuffix(lexicon.OffsetPrefix) > 0):
		return 0
	case context.Contains(lexicon.EnglishMoneyWord), (isUpperCase || hasCurrency) && context.Contains(lexicon.BillNoun):
		return count * million
	case (isUpperCase || hasCurrency) && context.Contains(lexicon.PricedInBillions):
		return count * billion
	case hasCurrency, isUpperCase && context.Contains(lexicon.PayVerb, lexicon.BorrowVerb, lexicon.LendVerb):
		return count * million
	}
	return 0
}

func isBareAmount(number *token.Token, value float64) bool {
	if number.Kind != token.Number || number.Text[0] == '0' || value < minBareAmount {
		return false
	}
	return strings.ContainsAny(number.Text, ".,") || math.Mod(value, bareAmountStep) == 0 ||
		value >= minReceiptAmount && value < maxReceiptAmount && math.Mod(value, receiptAmountStep) == 0
}

// isOtherNumber reports whether the first length tokens of rest are a count, identifier or distance:
// "10.000 langkah", "nomor 1500", "lari 5k".
func isOtherNumber(preceding, rest token.List, length int) bool {
	const maxRaceKilometers = 42
	if rest.Is(length, lexicon.CountedNoun) {
		return true
	}
	if length == 1 && rest[0].Kind == token.Number {
		return rest.Is(length, lexicon.Unit) || preceding.MatchSuffix(lexicon.NumberLabel) > 0 && !strings.ContainsAny(rest[0].Text, ".,")
	}
	count, _ := rest.ReadInteger(0)
	isShortForKe := rest.At(1).Separator != 0 && preceding.MatchSuffix(lexicon.HourMarker, lexicon.DayMarker) > 0 // "jam 8 k kantor"
	return rest.At(1).Normal == "k" && count <= maxRaceKilometers &&
		(isShortForKe || preceding.MatchSuffix(lexicon.MeasuredInK) > 0 || rest.Is(length, lexicon.MeasuredInK))
}
