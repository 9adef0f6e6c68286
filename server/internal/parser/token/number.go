package token

import (
	"strconv"

	"beres/server/internal/parser/lexicon"
)

const digitGroupLength = 3

var numberWords = lexicon.NewClassSet(lexicon.Cardinal, lexicon.Hundred)

// ReadInteger reads digits, or number words below 1,000, at index. end equals index when there is no integer.
func (l List) ReadInteger(index int) (value, end int) {
	if l.At(index).Kind == Number {
		if l[index].Value < 0 {
			return 0, index
		}
		return int(l[index].Value), index + 1
	}
	if !l.CanStart(index, &numberWords) {
		return 0, index
	}
	value, end = l.readTens(index)
	if length := l.Match(end, lexicon.Hundred); length > 0 {
		value, end = max(value, 1)*100, end+length
		restStart := end
		if l.At(end).Normal == "and" {
			restStart++
		}
		if rest, restEnd := l.readTens(restStart); restEnd > restStart {
			return value + rest, restEnd
		}
	}
	return value, end
}

// readTens reads number words below 100.
func (l List) readTens(index int) (value, end int) {
	first, length := l.Lookup(index, lexicon.Cardinal)
	value, end = first.Number, index+length
	if ones, onesLength := l.Lookup(end, lexicon.Cardinal); value >= 20 && ones.Number < 10 && !l.Is(end+onesLength, lexicon.Hundred) {
		return value + ones.Number, end + onesLength
	}
	return value, end
}

// ReadOrdinal reads "2nd", "second" or "twenty second" at index. end equals index when there is no ordinal.
func (l List) ReadOrdinal(index int) (value, end int) {
	value, end = l.ReadInteger(index)
	if l.At(index).Kind == Number {
		if l.Is(end, lexicon.OrdinalSuffix) {
			return value, end + 1
		}
		return 0, index
	}
	if ordinal, length := l.Lookup(end, lexicon.Ordinal); length > 0 && (end == index || value >= 20) {
		return value + ordinal.Number, end + length
	}
	return 0, index
}

// ReadSpelledYear reads "dua ribu dua puluh delapan" or "twenty twenty-eight" at index. end equals index when there is no year.
func (l List) ReadSpelledYear(index int) (year, end int) {
	century, length := l.Lookup(index, lexicon.Century)
	if length == 0 {
		return 0, index
	}
	const minRest = 10
	rest, end := l.readTens(index + length)
	if rest < minRest || l.Is(end, lexicon.Hundred, lexicon.Scale) {
		return 0, index
	}
	return century.Number + rest, end
}

// ReadDecimal reads "1,5", "45.000", "setengah" or "two and a half" at index. end equals index when there is no number.
func (l List) ReadDecimal(index int) (value float64, end int) {
	integer, end := l.ReadInteger(index)
	if end == index && l.At(index).Kind == Number {
		parsed, ok := parseDecimal(l[index].Text)
		if !ok {
			return 0, index
		}
		return parsed, index + 1
	}
	percent, length := l.Lookup(end, lexicon.Fraction)
	return float64(integer) + float64(percent.Number)/100, end + length
}

// parseDecimal accepts both locales: "." or "," separates thousands when exactly three digits follow it.
func parseDecimal(text string) (value float64, ok bool) {
	var buffer [24]byte
	digits, hasPoint := buffer[:0], false
	for index := range len(text) {
		switch character := text[index]; {
		case isDigit(rune(character)):
			digits = append(digits, character)
		case character != '.' && character != ',':
			return 0, false
		case measureRun(text[index+1:], isDigit, "") != digitGroupLength:
			if hasPoint {
				return 0, false
			}
			digits, hasPoint = append(digits, '.'), true
		}
	}
	value, err := strconv.ParseFloat(string(digits), 64)
	return value, err == nil
}
