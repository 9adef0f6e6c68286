package translation

import (
	"fmt"
	"strings"

	"cloud.google.com/go/civil"

	"beres/server/internal/domain"
)

var relativeDayMessageIDs = map[int]string{-1: "date.yesterday", 0: "date.today", 1: "date.tomorrow"}

// FormatDay returns "yesterday", "today", "tomorrow" or a date with its weekday, such as "Fri 15 Jan".
func (t Translator) FormatDay(date, today civil.Date) string {
	if messageID, ok := relativeDayMessageIDs[date.DaysSince(today)]; ok {
		return t.Translate(messageID, nil)
	}
	return t.Translate("date.weekday."+date.Weekday().String(), nil) + " " + t.FormatDate(date, today)
}

// FormatDate returns "15 Jan", with the year if it is not that of today.
func (t Translator) FormatDate(date, today civil.Date) string {
	return appendYear(fmt.Sprintf("%d %s", date.Day, t.Translate("date.shortMonth."+date.Month.String(), nil)), date, today)
}

// formatMonth returns the month of date, such as "January", with the year if it is not that of today.
func (t Translator) formatMonth(date, today civil.Date) string {
	return appendYear(t.Translate("date.month."+date.Month.String(), nil), date, today)
}

// FormatPeriod returns an adverbial for an inclusive range: "today", "on Fri 15 Jan", "this month",
// "in December 2026" or "from 11 Jan to 17 Jan".
func (t Translator) FormatPeriod(from, to, today civil.Date) string {
	monthStart, monthEnd := domain.GetMonthRange(from)
	isWholeMonth := from == monthStart && to == monthEnd
	_, isRelativeDay := relativeDayMessageIDs[from.DaysSince(today)]
	switch {
	case from == to && isRelativeDay:
		return t.FormatDay(from, today)
	case from == to:
		return t.Translate("date.onDay", Data{"Day": t.FormatDay(from, today)})
	case isWholeMonth && domain.IsDateInRange(today, from, to):
		return t.Translate("date.thisMonth", nil)
	case isWholeMonth:
		return t.Translate("date.inMonth", Data{"Month": t.formatMonth(from, today)})
	}
	return t.Translate("date.range", Data{"From": t.FormatDate(from, today), "To": t.FormatDate(to, today)})
}

// FormatTime returns "14:30" in English and "14.30" in Indonesian.
func (t Translator) FormatTime(timeOfDay domain.TimeOfDay) string {
	return strings.Replace(timeOfDay, ":", t.Translate("date.timeSeparator", nil), 1)
}

func appendYear(text string, date, today civil.Date) string {
	if date.Year == today.Year {
		return text
	}
	return fmt.Sprintf("%s %d", text, date.Year)
}
