package domain

import (
	"time"

	"cloud.google.com/go/civil"
)

// FindDate returns the first date of the series on or after from. It reports false if the series
// does not repeat and its date is past.
func (s Series) FindDate(from civil.Date) (civil.Date, bool) {
	earliest := getLaterDate(from, s.StartDate)
	switch s.Repeat {
	case RepeatDaily:
		return earliest, true
	case RepeatWeekdays:
		for earliest.Weekday() == time.Saturday || earliest.Weekday() == time.Sunday {
			earliest = earliest.AddDays(1)
		}
		return earliest, true
	case RepeatWeekly:
		return s.StartDate.AddDays((earliest.DaysSince(s.StartDate) + 6) / 7 * 7), true
	case RepeatMonthly:
		return s.findMonthlyDate(earliest, 1), true
	case RepeatYearly:
		return s.findMonthlyDate(earliest, 12), true
	default:
		return s.StartDate, earliest == s.StartDate
	}
}

// findMonthlyDate counts from StartDate, so that a day clamped in a short month is restored in the next.
func (s Series) findMonthlyDate(from civil.Date, intervalMonths int) civil.Date {
	monthCount := countMonthsBetween(s.StartDate, from) / intervalMonths * intervalMonths
	if date := shiftMonth(s.StartDate, monthCount, s.StartDate.Day); !date.Before(from) {
		return date
	}
	return shiftMonth(s.StartDate, monthCount+intervalMonths, s.StartDate.Day)
}

// ListDates returns the dates of the series between from and to, inclusive.
func (s Series) ListDates(from, to civil.Date) []civil.Date {
	dates := []civil.Date{}
	for date, ok := s.FindDate(from); ok && !date.After(to); date, ok = s.FindDate(date.AddDays(1)) {
		dates = append(dates, date)
	}
	return dates
}

// FindNextDate returns the date of the first occurrence after now. One with no time must be after today.
func (s Series) FindNextDate(now time.Time, location *time.Location) (civil.Date, bool) {
	today := ToLocalDate(now, location)
	if s.StartTime != nil && ToInstant(today, *s.StartTime, location).After(now) {
		return s.FindDate(today)
	}
	return s.FindDate(today.AddDays(1))
}

// FindNextDateAt returns today if timeOfDay is after now, and otherwise tomorrow.
func FindNextDateAt(timeOfDay TimeOfDay, now time.Time, location *time.Location) civil.Date {
	date, _ := Series{Repeat: RepeatDaily, StartTime: &timeOfDay}.FindNextDate(now, location)
	return date
}
