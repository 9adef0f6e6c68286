package temporal

import (
	"time"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"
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
	case e.has(fieldDay), e.has(fieldMonth|fieldYear) && !e.has(fieldWeekday|fieldRepeat):
		date, exists := e.findCalendarDate(today, origin, direction)
		return date.AddDays(e.daysAfter), exists
	case e.has(fieldMonth | fieldYear), e.has(fieldMonthOffset) && e.has(fieldWeekday):
		// "every Wednesday in March" starts with that month.
		if date, _ := e.findCalendarDate(today, origin, direction); direction == forward && clampDate(date.Year, date.Month, 1).After(origin) {
			origin = clampDate(date.Year, date.Month, 1)
		}
	case e.HasDate() && !e.has(fieldWeekday):
		origin = clampDate(today.Year+e.yearOffset, today.Month+time.Month(e.monthOffset), today.Day)
		origin = origin.AddDays(e.dayOffset + e.weekOffset*daysPerWeek + e.daysAfter)
	}
	if e.has(fieldWeekday) {
		return e.findWeekday(today, origin, direction).AddDays(e.daysAfter), true
	}
	for e.repeat == repeatWeekdays && isWeekend(origin) {
		origin = origin.AddDays(1)
	}
	return origin, true
}

func (e *Expression) findWeekday(today, origin civil.Date, direction int) civil.Date {
	switch {
	case e.has(fieldWeekOffset):
		origin, direction = getMonday(today).AddDays(e.weekOffset*daysPerWeek), forward
	case e.IsPast && (e.dayOffset < 0 || !e.has(fieldDayOffset)):
		origin = today.AddDays(-1)
	case e.dayOffset > 0:
		origin = today.AddDays(1) // "besok Senin" is never today.
	}
	weekday := origin.Weekday()
	if e.weekday == weekend && (weekday == time.Saturday || weekday == time.Sunday) {
		return origin
	}
	target := e.weekday
	if target == weekend {
		target = lo.Ternary(direction == forward, time.Saturday, time.Sunday)
	}
	date := origin.AddDays(direction * ((direction*int(target-weekday) + daysPerWeek) % daysPerWeek))
	for e.has(fieldWeekOfMonth) && !isInWeekOfMonth(date, e.weekOfMonth) {
		date = date.AddDays(direction * daysPerWeek)
	}
	return date
}

func isInWeekOfMonth(date civil.Date, week int) bool {
	if week == lastWeekOfMonth {
		return date.AddDays(daysPerWeek).Month != date.Month
	}
	return (date.Day-1)/daysPerWeek+1 == week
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
