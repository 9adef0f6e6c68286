package cell

import (
	"regexp"
	"strconv"
	"strings"
	"time"

	"cloud.google.com/go/civil"

	"beres/server/internal/domain"
	"beres/server/internal/phrase"
	"beres/server/internal/statement/vocabulary"
)

// LeapYear completes a date where only its position in the year matters.
const LeapYear = 2000

// The years that a statement's dates can have.
const (
	MinYear = 1990
	MaxYear = 2100
)

const (
	maxDateLength        = 64
	maxMonthPrefixLength = len(" september ")
	// The spreadsheet serial numbers of 1 January 2000 in the 1904 system and 2060 in the 1900 system.
	minSerial, maxSerial = 35064, 58441
)

// Date is a printed date, before the file's date order and year are known.
type Date struct {
	// Year is 0 if it is not printed.
	Year       int16
	Month, Day int8
	// IsNumeric is true if Day and Month are only the first and second number.
	IsNumeric bool
	// HasShortYear is true if Year was printed with two digits.
	HasShortYear bool
}

// dateForm is a pattern with the indexes of its submatches.
type dateForm struct {
	pattern          *regexp.Regexp
	year, month, day int
	isNumeric        bool
}

// Forms with a year come before their prefixes without one.
var dateForms = []dateForm{
	{regexp.MustCompile(`^(\d{4})[-/. ] ?(\d\d?|[a-z]{3,9})[-/. ] ?(\d\d?)`), 1, 2, 3, false},
	{regexp.MustCompile(`^(\d\d?) ?[-/] ?(\d\d?) ?[-/] ?(\d{4}|\d\d)`), 3, 2, 1, true},
	{regexp.MustCompile(`^(\d\d?)(?:st|nd|rd|th)?[-/. ]*([a-z]{3,9})[-/.,' ]*(\d{4}|\d\d)`), 3, 2, 1, false},
	{regexp.MustCompile(`^([a-z]{3,9})[-/. ]*(\d\d?)(?:st|nd|rd|th)?[-/, ]+(\d{4}|\d\d)`), 3, 1, 2, false},
	{regexp.MustCompile(`^(\d\d?)\.(\d\d?)\.(\d{4}|\d\d)`), 3, 2, 1, true},
	{regexp.MustCompile(`^(\d\d?)[ /](\d\d?) (\d{4})`), 3, 2, 1, true},
	{regexp.MustCompile(`^(20\d\d)(\d\d)(\d\d)(?:\d{6})?`), 1, 2, 3, false},
	{regexp.MustCompile(`^(\d\d)(\d\d)(20\d\d)`), 3, 2, 1, true},
	{regexp.MustCompile(`^(\d\d?)(?:st|nd|rd|th)?[-/. ]*([a-z]{3,9})`), 0, 2, 1, false},
	{regexp.MustCompile(`^([a-z]{3,9})[-/. ]*(\d\d?)(?:st|nd|rd|th)?`), 0, 1, 2, false},
	{regexp.MustCompile(`^(\d\d?)[-/](\d\d?)`), 0, 2, 1, true},
}

var (
	// numberTail matches where a date's last number is the start of a longer number or a time.
	numberTail = regexp.MustCompile(`^[:./,]?\d`)
	// datePrefix matches a weekday or a time before a date.
	datePrefix        = regexp.MustCompile(`^(?:[a-z']+[,. ]+|\d\d?[:.]\d\d(?::\d\d)?(?: ?[a-z]{2,4})?[-,| ]+)`)
	serialPattern     = regexp.MustCompile(`^(\d{5})(?:[.,]\d+)?$`)
	timePattern       = regexp.MustCompile(`^\d\d?([:.]\d\d){1,2}( ?[A-Za-z]{2,4})?$`)
	dottedTimePattern = regexp.MustCompile(`^(?:[01]?\d|2[0-3])\.[0-5]\d\.[0-5]\d`)
)

// Resolve returns the calendar date under order, with defaultYear where none is printed.
// The result can be invalid.
func (d Date) Resolve(order domain.DateOrder, defaultYear int) civil.Date {
	date := civil.Date{Year: int(d.Year), Month: time.Month(d.Month), Day: int(d.Day)}
	if d.Year == 0 {
		date.Year = defaultYear
	}
	if d.IsNumeric && order == domain.DateOrderMonthFirst {
		date.Month, date.Day = time.Month(d.Day), int(d.Month)
	}
	return date
}

// IsValidIn reports whether the date exists under order.
func (d Date) IsValidIn(order domain.DateOrder) bool {
	return d.Resolve(order, LeapYear).IsValid()
}

// ParseDate parses a date with an optional weekday, time or second date around it.
func ParseDate(text string) (Date, bool) {
	if len(text) > maxDateLength || !HasDigit(text) {
		return Date{}, false
	}
	text = strings.ToLower(text)
	date, length := matchDate(text)
	if length == 0 {
		prefix := datePrefix.FindString(text)
		if prefix == "" || !IsDateFragment(prefix) {
			return Date{}, false
		}
		return ParseDate(text[len(prefix):])
	}
	return date, IsDateFragment(text[length:])
}

// IsDate reports whether ParseDate accepts text.
func IsDate(text string) bool {
	_, ok := ParseDate(text)
	return ok
}

// IsDottedTime reports whether text can be a time such as 10.12.26, which is also a valid date.
func IsDottedTime(text string) bool {
	return dottedTimePattern.MatchString(text)
}

// IsTimeOrEmpty reports whether text is a date cell that leaves the date out.
func IsTimeOrEmpty(text string) bool {
	return text == "" || timePattern.MatchString(text)
}

// IsDateFragment reports whether text holds nothing but parts of a date or time.
func IsDateFragment(text string) bool {
	for _, token := range phrase.Tokenize(text) {
		if !HasDigit(token) && vocabulary.Calendar.GetLabel(token) == "" {
			return false
		}
	}
	return true
}

// ParseSerialDate parses a spreadsheet's count of days since epoch.
func ParseSerialDate(text string, epoch civil.Date) (civil.Date, bool) {
	match := serialPattern.FindStringSubmatch(text)
	if match == nil {
		return civil.Date{}, false
	}
	serial := parseDatePart(match[1])
	return epoch.AddDays(serial), serial >= minSerial && serial <= maxSerial
}

// FindDates returns the dates in running text.
func FindDates(text string) []Date {
	text = strings.ToLower(text)
	var dates []Date
	for offset := 0; offset < len(text); offset++ {
		if offset > 0 && !phrase.IsSeparator(rune(text[offset-1])) {
			continue
		}
		if date, length := matchDate(text[offset:]); length > 0 {
			dates = append(dates, date)
			offset += length
		}
	}
	return dates
}

// ParseMonth returns the number of a month's name, or 0.
func ParseMonth(name string) time.Month {
	month, _ := strconv.Atoi(vocabulary.Calendar.GetLabel(name)) // Other labels are not months.
	return time.Month(month)
}

// matchDate returns the date at the start of lower-case text and its length in bytes, or 0.
func matchDate(text string) (Date, int) {
	if text == "" || !HasDigit(text[:1]) && !startsWithMonth(text) {
		return Date{}, 0
	}
	for _, form := range dateForms {
		match := form.pattern.FindStringSubmatch(text)
		if match == nil || numberTail.MatchString(text[len(match[0]):]) {
			continue
		}
		date := Date{Month: int8(parseDatePart(match[form.month])), Day: int8(parseDatePart(match[form.day])), IsNumeric: form.isNumeric}
		if form.year > 0 {
			if len(match[form.year]) == 2 && startsWithMonth(text[len(match[0]):]) {
				continue // "01 Jan 02 Jan" is two dates.
			}
			date.Year, date.HasShortYear = parseYear(match[form.year]), len(match[form.year]) == 2
		}
		isValid := date.IsValidIn(domain.DateOrderDayFirst) || date.IsValidIn(domain.DateOrderMonthFirst)
		if isValid && (form.year == 0 || date.Year >= MinYear && date.Year <= MaxYear) {
			return date, len(match[0])
		}
		// Only digits without separators can fit a later form; "29 Feb 2027" must not lose its year.
		if strings.Trim(match[0], digits) != "" {
			break
		}
	}
	return Date{}, 0
}

func startsWithMonth(text string) bool {
	tokens := phrase.Tokenize(text[:min(len(text), maxMonthPrefixLength)])
	return len(tokens) > 0 && ParseMonth(tokens[0]) != 0
}

func parseDatePart(text string) int {
	if number, err := strconv.Atoi(text); err == nil {
		return number
	}
	return int(ParseMonth(text))
}

func parseYear(text string) int16 {
	if len(text) == 2 {
		text = "20" + text
	}
	return int16(parseDatePart(text))
}
