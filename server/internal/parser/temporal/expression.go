// Package temporal recognizes dates, times and repeats, and resolves them against the current time.
package temporal

import "time"

// field is a bit set of the components that an Expression specifies.
type field uint32

const (
	fieldDayOffset field = 1 << iota
	fieldWeekday
	fieldWeeksAfter
	fieldWeekOffset
	fieldDay
	fieldMonth
	fieldMonthOffset
	fieldYear
	fieldYearOffset
	fieldClock
	fieldEndClock
	fieldDayPart
	fieldDelay
	fieldDuration
	fieldZone
	fieldRepeat
	// fieldSpan makes an offset cover every day between it and today.
	fieldSpan

	dateFields   = fieldDayOffset | fieldWeekday | fieldWeekOffset | fieldDay | fieldMonth | fieldMonthOffset | fieldYear | fieldYearOffset
	timeFields   = fieldClock | fieldDayPart | fieldDelay
	offsetFields = fieldDayOffset | fieldWeekOffset | fieldMonthOffset | fieldDelay
)

// The labels of the repeat intervals in the lexicon.
const (
	repeatDaily    = "daily"
	repeatWeekdays = "weekdays"
	repeatWeekly   = "weekly"
	repeatMonthly  = "monthly"
	repeatYearly   = "yearly"
)

const (
	daysPerWeek   = 7
	monthsPerYear = 12
	maxDayOfMonth = 31
	// lastDayOfMonth is the day of "akhir bulan".
	lastDayOfMonth = -1
	// weekend is the weekday of "akhir pekan".
	weekend time.Weekday = 7
)

// Expression is a date, time or repeat as typed, before it is resolved.
type Expression struct {
	fields field
	// IsPast is set by wording that refers to the past: "tadi", "last Friday".
	IsPast bool
	// IsUnsupportedRepeat is set by an interval that a record cannot store: "every 2 weeks".
	IsUnsupportedRepeat bool
	// IsDateRange is set by "12-14 Maret", of which only the first day is stored.
	IsDateRange bool

	dayOffset, weekOffset, monthOffset, yearOffset int
	weekday                                        time.Weekday
	weeksAfter                                     int
	day, year                                      int
	month                                          time.Month
	clock, endClock                                clock
	dayPart                                        dayPart
	delay, duration                                time.Duration
	zoneOffsetHours                                int
	repeat                                         string
}

func (e *Expression) has(fields field) bool { return e.fields&fields != 0 }

// HasDate reports whether the expression names a day or a longer period.
func (e *Expression) HasDate() bool { return e.has(dateFields) }

// HasTime reports whether the expression resolves to an instant.
func (e *Expression) HasTime() bool { return e.has(timeFields) }

// HasClock reports whether the expression names an hour.
func (e *Expression) HasClock() bool { return e.has(fieldClock) }

// HasEnd reports whether the expression has an end time or a duration.
func (e *Expression) HasEnd() bool { return e.has(fieldEndClock | fieldDuration) }

// IsRelative reports whether the expression counts from now: "besok", "last week".
func (e *Expression) IsRelative() bool { return e.has(offsetFields) }

// IsEmpty reports whether the expression specifies nothing.
func (e *Expression) IsEmpty() bool { return e.fields == 0 }

// IsDuration reports whether the expression is only a length of time: "selama 2 jam".
func (e *Expression) IsDuration() bool { return e.fields == fieldDuration }

// IsPeriod reports whether the expression names a span with no particular day: "this week", "in March".
func (e *Expression) IsPeriod() bool {
	const periodFields = dateFields &^ (fieldDayOffset | fieldWeekday | fieldDay)
	return e.HasDate() && !e.has(^periodFields) && (e.has(fieldMonth) || e.weekOffset == 0 && e.monthOffset == 0 && e.yearOffset == 0)
}

// Repeat returns the interval's label, or "" for a one-time expression.
func (e *Expression) Repeat() string { return e.repeat }

// DayOfMonth returns the typed day: 31 for the month's last day, and zero when it is absent or out of range.
func (e *Expression) DayOfMonth() int {
	switch {
	case e.day == lastDayOfMonth:
		return maxDayOfMonth
	case e.day > maxDayOfMonth:
		return 0
	}
	return e.day
}

// ConflictsWith reports whether e and other cannot describe the same occurrence.
func (e *Expression) ConflictsWith(other *Expression) bool {
	shared := e.fields & other.fields &^ fieldRepeat
	if shared&fieldDayOffset != 0 && e.dayOffset == other.dayOffset {
		return shared != fieldDayOffset
	}
	return shared != 0 || e.has(offsetFields) && other.has(offsetFields)
}

// NamesOtherDay reports whether one of e and other is relative to today and the other is a calendar day.
func (e *Expression) NamesOtherDay(other *Expression) bool {
	const calendarFields = fieldWeekday | fieldDay
	return e.has(fieldDayOffset) && other.has(calendarFields) || e.has(calendarFields) && other.has(fieldDayOffset)
}

// ListWeekdaysUntil returns the weekdays after that of the weekly repeat e and before that of last.
func (e *Expression) ListWeekdaysUntil(last *Expression) []Expression {
	if e.repeat != repeatWeekly || !e.has(fieldWeekday) || !last.has(fieldWeekday) || last.weekday == weekend {
		return nil
	}
	var weekdays []Expression
	for day := (e.weekday + 1) % daysPerWeek; day != last.weekday; day = (day + 1) % daysPerWeek {
		weekdays = append(weekdays, Expression{fields: fieldWeekday, weekday: day})
	}
	return weekdays
}

// Merge copies the components that e lacks from other.
func (e *Expression) Merge(other *Expression) {
	e.copyFields(other, other.fields&^e.fields)
	e.IsUnsupportedRepeat = e.IsUnsupportedRepeat || other.IsUnsupportedRepeat
}

// InheritDate copies the date and repeat of other, without its time, when e has no date.
func (e *Expression) InheritDate(other *Expression) {
	if !e.has(dateFields | fieldDelay | fieldRepeat) {
		e.copyFields(other, other.fields&(dateFields|fieldRepeat))
	}
}

// ShareWith completes e from another occurrence in the same list: "tiap Senin dan Kamis jam 4".
func (e *Expression) ShareWith(other *Expression) {
	missing := other.fields &^ e.fields
	if e.has(fieldDayOffset | fieldWeekday | fieldDay) {
		missing &^= fieldDayOffset | fieldWeekday | fieldDay
	}
	if e.HasTime() {
		missing &^= timeFields | fieldEndClock
	}
	e.copyFields(other, missing)
}

func (e *Expression) copyFields(other *Expression, fields field) {
	copyIfSet(fields&fieldDayOffset, &e.dayOffset, other.dayOffset)
	copyIfSet(fields&fieldWeekday, &e.weekday, other.weekday)
	copyIfSet(fields&fieldWeeksAfter, &e.weeksAfter, other.weeksAfter)
	copyIfSet(fields&fieldWeekOffset, &e.weekOffset, other.weekOffset)
	copyIfSet(fields&fieldDay, &e.day, other.day)
	copyIfSet(fields&fieldMonth, &e.month, other.month)
	copyIfSet(fields&fieldMonthOffset, &e.monthOffset, other.monthOffset)
	copyIfSet(fields&fieldYear, &e.year, other.year)
	copyIfSet(fields&fieldYearOffset, &e.yearOffset, other.yearOffset)
	copyIfSet(fields&fieldClock, &e.clock, other.clock)
	copyIfSet(fields&fieldEndClock, &e.endClock, other.endClock)
	copyIfSet(fields&fieldDayPart, &e.dayPart, other.dayPart)
	copyIfSet(fields&fieldDelay, &e.delay, other.delay)
	copyIfSet(fields&fieldDuration, &e.duration, other.duration)
	copyIfSet(fields&fieldZone, &e.zoneOffsetHours, other.zoneOffsetHours)
	copyIfSet(fields&fieldRepeat, &e.repeat, other.repeat)
	e.fields |= fields
	e.IsPast = e.IsPast || other.IsPast
}

func copyIfSet[T any](selected field, target *T, value T) {
	if selected != 0 {
		*target = value
	}
}

// Overlaps reports whether e and other both name a date or both name an hour.
func (e *Expression) Overlaps(other *Expression) bool {
	const dayFields = dateFields | fieldDelay | fieldRepeat
	return e.has(dayFields) && other.has(dayFields) || e.HasClock() && other.HasClock()
}

// SetDefaultHour gives e a time when it has none.
func (e *Expression) SetDefaultHour(hour int) {
	if !e.HasTime() {
		e.fields |= fieldDayPart
		e.dayPart = dayPart(hour)
	}
}
