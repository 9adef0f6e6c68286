package temporal

import (
	"time"

	"cloud.google.com/go/civil"
)

// The directions in which an incomplete date is searched.
const (
	forward  = 1
	backward = -1
)

// maxSearchSteps covers the longest gap between leap years.
const maxSearchSteps = 8

// IsPossible is false for a date that does not exist: "31 Februari".
func (e *Expression) IsPossible(now time.Time) bool {
	if !e.has(fieldDay) {
		return true
	}
	today := civil.DateOf(now)
	_, exists := e.findCalendarDate(today, today, forward)
	return exists
}

// ResolvePastDate completes an incomplete date by searching backward. The default is today.
func (e *Expression) ResolvePastDate(now time.Time) civil.Date {
	today := civil.DateOf(now.Add(e.delay))
	if date, exists := e.findDate(today, today, backward); exists {
		return date
	}
	return today
}

// ResolveRange returns the inclusive span that e names. Both dates are zero when it names none.
func (e *Expression) ResolveRange(now time.Time, prefersPast bool) (from, to civil.Date) {
	today, direction := civil.DateOf(now), forward
	if prefersPast {
		direction = backward
	}
	date, ok := e.findDate(today, today, direction)
	switch {
	case !ok || !e.HasDate():
		return civil.Date{}, civil.Date{}
	case e.has(fieldSpan) && date.Before(today):
		return date.AddDays(1), today
	case e.has(fieldSpan):
		return today, date
	case e.has(fieldWeekday) && e.weekday == weekend:
		sunday := getMonday(date).AddDays(daysPerWeek - 1)
		return sunday.AddDays(-1), sunday
	case e.has(fieldDay | fieldWeekday | fieldDayOffset):
		return date, date
	case e.has(fieldWeekOffset):
		return getMonday(date), getMonday(date).AddDays(daysPerWeek - 1)
	case e.has(fieldMonth | fieldMonthOffset):
		return clampDate(date.Year, date.Month, 1), clampDate(date.Year, date.Month, lastDayOfMonth)
	}
	return clampDate(date.Year, time.January, 1), clampDate(date.Year, time.December, lastDayOfMonth)
}

// findDate counts offsets from today, and searches for an incomplete date from origin in direction.
func (e *Expression) findDate(today, origin civil.Date, direction int) (civil.Date, bool) {
	if e.IsPast {
		direction = backward
	}
	switch {
	case e.has(fieldDay | fieldMonth | fieldYear):
		return e.findCalendarDate(today, origin, direction)
	case e.has(fieldWeekday):
		switch {
		case e.has(fieldWeekOffset):
			origin, direction = getMonday(today).AddDays(e.weekOffset*daysPerWeek), forward
		case e.IsPast && (e.dayOffset < 0 || !e.has(fieldDayOffset)):
			origin = today.AddDays(-1)
		case e.dayOffset > 0:
			origin = today.AddDays(1) // "besok Senin" is never today.
		}
		for origin.Weekday() != e.weekday && (e.weekday != weekend || !isWeekend(origin)) {
			origin = origin.AddDays(direction)
		}
		return origin.AddDays(e.weeksAfter * daysPerWeek), true
	case e.HasDate():
		origin = clampDate(today.Year+e.yearOffset, today.Month+time.Month(e.monthOffset), today.Day)
		origin = origin.AddDays(e.dayOffset + e.weekOffset*daysPerWeek)
	}
	for e.repeat == repeatWeekdays && isWeekend(origin) {
		origin = origin.AddDays(1)
	}
	return origin, true
}

func (e *Expression) findCalendarDate(today, origin civil.Date, direction int) (civil.Date, bool) {
	year, month, day := origin.Year, origin.Month, lastDayOfMonth
	isFixed := e.has(fieldYear | fieldYearOffset | fieldMonthOffset)
	if isFixed {
		year, month = today.Year+e.yearOffset, today.Month+time.Month(e.monthOffset)
	}
	if e.has(fieldYear) {
		year, month = e.year, time.December
	}
	monthStep := direction
	if e.has(fieldMonth) {
		month, monthStep = e.month, direction*monthsPerYear
	}
	if e.has(fieldDay) {
		day = e.day
	}
	canClamp := day == lastDayOfMonth || e.repeat == repeatMonthly && day <= maxDayOfMonth
	for step := range maxSearchSteps + 1 {
		date := clampDate(year, month+time.Month(step*monthStep), day)
		exists := date.Day == day || canClamp
		isCurrentMonth := !e.has(fieldDay) && date.Year == origin.Year && date.Month == origin.Month
		if isFixed || exists && (date.Compare(origin)*direction >= 0 || isCurrentMonth) {
			return date, exists
		}
	}
	return civil.Date{}, false
}

// clampDate normalizes month and limits day to that month's length.
func clampDate(year int, month time.Month, day int) civil.Date {
	date := civil.DateOf(time.Date(year, month+1, 0, 0, 0, 0, 0, time.UTC))
	if day != lastDayOfMonth {
		date.Day = min(day, date.Day)
	}
	return date
}

func getMonday(date civil.Date) civil.Date {
	return date.AddDays(-(int(date.Weekday()) + daysPerWeek - 1) % daysPerWeek)
}

func isWeekend(date civil.Date) bool {
	weekday := date.Weekday()
	return weekday == time.Saturday || weekday == time.Sunday
}
