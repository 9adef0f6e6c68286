package domain

import (
	"fmt"
	"path"
	"sync"
	"time"

	"cloud.google.com/go/civil"
)

const (
	timeOfDayLayout = "15:04"
	monthLayout     = "2006-01"
)

// locationCache avoids the zone file read of each time.LoadLocation call.
var locationCache sync.Map

// LoadLocation returns the location of an IANA time zone name.
func LoadLocation(name TimeZone) (*time.Location, error) {
	if cached, ok := locationCache.Load(name); ok {
		return cached.(*time.Location), nil
	}
	// time.LoadLocation also accepts "", "Local" and "Asia//Jakarta", which are not IANA names.
	location, err := time.LoadLocation(name)
	if err != nil || name == "Local" || name != path.Clean(name) {
		return nil, fmt.Errorf("unknown time zone %q", name)
	}
	locationCache.Store(name, location)
	return location, nil
}

// ToLocalDate returns the date of instant in location.
func ToLocalDate(instant time.Time, location *time.Location) civil.Date {
	return civil.DateOf(instant.In(location))
}

// ToLocalTime returns the time of day of instant in location.
func ToLocalTime(instant time.Time, location *time.Location) TimeOfDay {
	return instant.In(location).Format(timeOfDayLayout)
}

// ToInstant returns the UTC instant of a local date and time. A time in a DST gap moves forward by
// the gap, and a time that occurs twice means the first; time.Date guarantees neither.
func ToInstant(date civil.Date, timeOfDay TimeOfDay, location *time.Location) time.Time {
	clock, _ := time.Parse(timeOfDayLayout, timeOfDay) // The API schema validates the format.
	wallTime := time.Date(date.Year, date.Month, date.Day, clock.Hour(), clock.Minute(), 0, 0, time.UTC)
	offsetBefore := getOffset(wallTime.AddDate(0, 0, -1), location)
	offsetAfter := getOffset(wallTime.AddDate(0, 0, 1), location)
	for _, offset := range []time.Duration{offsetBefore, offsetAfter} {
		if instant := wallTime.Add(-offset); getOffset(instant, location) == offset {
			return instant
		}
	}
	return wallTime.Add(-offsetBefore)
}

func getOffset(instant time.Time, location *time.Location) time.Duration {
	_, seconds := instant.In(location).Zone()
	return time.Duration(seconds) * time.Second
}

// GetMonth returns the month of date.
func GetMonth(date civil.Date) CalendarMonth {
	return date.In(time.UTC).Format(monthLayout)
}

// GetMonthRange returns the first and the last date of the month of date.
func GetMonthRange(date civil.Date) (first, last civil.Date) {
	return shiftMonth(date, 0, 1), shiftMonth(date, 0, 31)
}

// shiftMonth returns day of the month monthCount months after date, clamped to that month's length.
func shiftMonth(date civil.Date, monthCount, day int) civil.Date {
	shifted := civil.DateOf(time.Date(date.Year, date.Month+time.Month(monthCount)+1, 0, 0, 0, 0, 0, time.UTC))
	shifted.Day = min(shifted.Day, day)
	return shifted
}

// countMonthsBetween returns the difference of the months of from and to, ignoring their days.
func countMonthsBetween(from, to civil.Date) int {
	return (to.Year-from.Year)*12 + int(to.Month-from.Month)
}

func getLaterDate(first, second civil.Date) civil.Date {
	if first.After(second) {
		return first
	}
	return second
}

// IsDateInRange reports whether date is between from and to, inclusive.
func IsDateInRange(date, from, to civil.Date) bool {
	return !date.Before(from) && !date.After(to)
}

// CompareOptionalDates orders dates ascending, with nil last.
func CompareOptionalDates(first, second *civil.Date) int {
	switch {
	case first == nil && second == nil:
		return 0
	case first == nil:
		return 1
	case second == nil:
		return -1
	}
	return first.Compare(*second)
}
