package temporal

import (
	"strconv"
	"strings"
	"time"

	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

// readNumericDate reads "5/3", "5/3/28", "5-3-2028", "5.3.2028" and "2028-03-05".
func (s scanner) readNumericDate(index int, hasMarker bool) (Expression, int) {
	if s.At(index).Kind != token.Number {
		return Expression{}, 0
	}
	text, end := s.At(index).Text, index+1
	if s.At(index+1).IsSymbol("-") && s.At(index+3).IsSymbol("-") && s.At(index+4).Kind == token.Number {
		text, end = text+"/"+s.At(index+2).Text+"/"+s.At(index+4).Text, index+5
	} else if hasMarker && s.isDayAndMonth(index) {
		text, end = text+"/"+s.At(index+2).Text, index+3
	}
	if dot := strings.LastIndexByte(text, '.'); strings.Count(text, ".") == 2 && (len(text[dot+1:]) == yearDigitCount || strings.IndexByte(text, '.') == yearDigitCount) {
		text = strings.ReplaceAll(text, ".", "/")
	}
	isFraction := s.Is(index, lexicon.CommonFraction) && (s.Is(end, lexicon.Product) || s.List[:index].MatchSuffix(lexicon.Product) > 0)
	if !strings.Contains(text, "/") || !hasMarker && (isFraction || s.Is(end, lexicon.Unit)) {
		return Expression{}, 0
	}
	var numbers []int
	for part := range strings.SplitSeq(text, "/") {
		number, err := strconv.Atoi(part)
		if err != nil {
			return Expression{}, 0
		}
		numbers = append(numbers, number)
	}
	if numbers[0] <= monthsPerYear && numbers[1] > monthsPerYear && (hasMarker || s.hasPrefix || s.Is(index-1, lexicon.Copula) || s.Is(end, lexicon.HourMarker)) {
		numbers[0], numbers[1] = numbers[1], numbers[0] // "on 8/19" can only be month first.
	}
	expression := Expression{fields: fieldDay | fieldMonth, day: numbers[0], month: time.Month(numbers[1]), year: minYear}
	if len(numbers) == 3 {
		expression.fields |= fieldYear
		expression.year = numbers[2]
		if numbers[0] >= minYear {
			expression.year, expression.day = numbers[0], numbers[2]
		} else if expression.year < 100 {
			expression.year += minYear
		}
	}
	if len(numbers) > 3 || expression.day < 1 || expression.day > maxDayOfMonth || expression.month < time.January ||
		expression.month > time.December || expression.year < minYear || expression.year > maxYear {
		return Expression{}, 0
	}
	return expression, end
}

// isDayAndMonth separates the date "20-1" from the day ranges "1-20" and "30-2 Maret".
func (s scanner) isDayAndMonth(index int) bool {
	day, _ := s.ReadInteger(index)
	month, end := s.ReadInteger(index + 2)
	return s.At(index+1).IsSymbol("-") && s.At(index+2).Separator == 0 && month > 0 && month <= day && !s.Is(end, lexicon.Month)
}
