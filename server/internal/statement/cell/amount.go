// Package cell parses the amounts and dates that statements print.
package cell

import (
	"regexp"
	"strconv"
	"strings"

	"golang.org/x/text/unicode/norm"

	"beres/server/internal/phrase"
	"beres/server/internal/statement/vocabulary"
)

// Sign is the direction of money.
type Sign int8

// The signs, which are also the factors of an amount.
const (
	Negative Sign = -1
	Unsigned Sign = 0
	Positive Sign = 1
)

const (
	digits          = "0123456789"
	maxAmountLength = 48
	maxWholeDigits  = 15
)

// Amount is a printed sum of money.
type Amount struct {
	// Minor is the absolute value, in hundredths.
	Minor int64
	// Sign comes from a plus, a minus or parentheses.
	Sign Sign
	// Mark comes from a word such as DB or CR.
	Mark Sign
	// Unit is rupiah, foreign currency, points or "".
	Unit vocabulary.Value
}

var (
	exponentPattern = regexp.MustCompile(`^\d(\.\d+)?[eE][-+]?\d{1,2}$`)
	// ",-" stands for zero cents and is not a trailing minus.
	signReplacer = strings.NewReplacer(",-", "", ".-", "", "−", "-", "–", "-")
)

// GetSignedMinor returns the value as a balance: negative with a minus or a debit mark.
func (a Amount) GetSignedMinor() int64 {
	if a.Sign == Negative || a.Mark == Negative {
		return -a.Minor
	}
	return a.Minor
}

// ParseAmount parses text such as "-Rp25.000", "1,234.00 DB" or "(1.111,11)".
func ParseAmount(text string) (Amount, bool) {
	if len(text) > maxAmountLength {
		return Amount{}, false
	}
	text = norm.NFKC.String(text)
	start, end := strings.IndexAny(text, digits), strings.LastIndexAny(text, digits)+1
	if start < 0 {
		return Amount{}, false
	}
	prefix, number, suffix := text[:start], text[start:end], text[end:]
	if strings.TrimLeft(prefix, "+-") == "." {
		number = "0." + number
	}
	minor, ok := parseNumber(number)
	amount := Amount{Minor: minor}
	if !ok || !amount.parseAffixes(unwrapAffix(strings.ReplaceAll(prefix, ".", " "))+" "+unwrapAffix(suffix)) {
		return Amount{}, false
	}
	return amount, true
}

// IsAmount reports whether ParseAmount accepts text.
func IsAmount(text string) bool {
	_, ok := ParseAmount(text)
	return ok
}

// IsFormattedAmount excludes bare digits, which can be an account, telephone or page number.
func IsFormattedAmount(text string) bool {
	return IsAmount(text) && strings.ContainsAny(text, ".,")
}

// IsBlank reports whether text is empty or a placeholder such as "-" or "Rp -".
func IsBlank(text string) bool {
	text = strings.Trim(text, "-–—. ")
	return text == "" || strings.EqualFold(text, "Rp")
}

// HasDigit reports whether text contains an ASCII digit.
func HasDigit(text string) bool {
	return strings.ContainsAny(text, digits)
}

// ParseMark returns the direction that text such as "DB", "K" or "Pemasukan" names.
func ParseMark(text string) Sign {
	switch value := vocabulary.Values.GetLabel(text); {
	case value == vocabulary.ValueDebitMark:
		return Negative
	case value == vocabulary.ValueCreditMark || text == "+":
		return Positive
	default:
		return Unsigned
	}
}

// unwrapAffix removes the opening parenthesis of a mark such as "(CR)". Only one that encloses the number is a minus.
func unwrapAffix(affix string) string {
	if before, after, _ := strings.Cut(affix, "("); strings.Contains(after, ")") {
		return before + " " + after
	}
	return affix
}

func (a *Amount) parseAffixes(affixes string) bool {
	for _, char := range signReplacer.Replace(affixes) {
		switch {
		case char == '-' || char == '(':
			a.Sign = Negative
		case char == '+':
			a.Sign = Positive
		case strings.ContainsRune("$€£¥", char):
			a.Unit = vocabulary.ValueForeignCurrency
		case phrase.IsSeparator(char) && !strings.ContainsRune(" .)*", char):
			return false
		}
	}
	for _, word := range phrase.Tokenize(affixes) {
		switch value := vocabulary.Values.GetLabel(word); value {
		case vocabulary.ValueDebitMark, vocabulary.ValueCreditMark:
			a.Mark = ParseMark(word)
		case vocabulary.ValueRupiah, vocabulary.ValueForeignCurrency, vocabulary.ValuePoints:
			a.Unit = value
		default:
			return false
		}
	}
	return true
}

func parseNumber(number string) (int64, bool) {
	if strings.ContainsAny(number, "eE") && exponentPattern.MatchString(number) {
		value, _ := strconv.ParseFloat(number, 64) // The pattern admits only valid floats.
		number = strconv.FormatFloat(value, 'f', 2, 64)
	}
	if strings.Trim(number, digits+".,' ") != "" {
		return 0, false
	}
	grouped, fraction := splitFraction(number)
	whole, ok := removeGrouping(grouped)
	if !ok || len(strings.TrimLeft(whole, "0")) > maxWholeDigits {
		return 0, false
	}
	thousandths, err := strconv.ParseInt(whole+(fraction + "000")[:3], 10, 64)
	return (thousandths + 5) / 10, err == nil && strings.Trim(fraction, digits) == ""
}

// splitFraction decides per value whether the last point or comma is the decimal separator.
// Rupiah has two decimals, so in "25.000" and "25,000" it separates thousands.
func splitFraction(number string) (whole, fraction string) {
	index := strings.LastIndexAny(number, ".,")
	if index < 0 {
		return number, ""
	}
	if _, isGrouped := removeGrouping(number); isGrouped && number[0] != '0' {
		return number, ""
	}
	if strings.IndexByte(number, number[index]) != index {
		return number, "" // A decimal separator occurs once.
	}
	return number[:index], number[index+1:]
}

// removeGrouping fails unless one separator divides number into groups of three digits.
func removeGrouping(number string) (string, bool) {
	index := strings.IndexAny(number, ".,' ")
	if index < 0 {
		return number, true
	}
	groups := strings.Split(number, number[index:index+1])
	for _, group := range groups[1:] {
		if len(group) != 3 || strings.Trim(group, digits) != "" {
			return "", false
		}
	}
	return strings.Join(groups, ""), index <= 3
}
