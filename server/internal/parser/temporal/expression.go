// Package temporal recognizes dates, times and repeats, and resolves them against the current time.
package temporal

import "time"

// field is a bit set of the components that an Expression specifies.
type field uint32

const (
	fieldDayOffset field = 1 << iota
	fieldWeekday
	// fieldDaysAfter moves the date that the other fields name: "2 hari sebelum tgl 20".
	fieldDaysAfter
	// fieldWeekOfMonth selects one weekday of a month: "Jumat kedua".
	fieldWeekOfMonth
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
	// lastWeekOfMonth is the week of "Jumat terakhir".
	lastWeekOfMonth = -1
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
	// isUntil is set by a preposition such as "sampai".
	isUntil bool

	dayOffset, weekOffset, monthOffset, yearOffset int
	weekday                                        time.Weekday
	daysAfter, weekOfMonth                         int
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

// HasWeekday reports whether the expression names a day of the week.
func (e *Expression) HasWeekday() bool { return e.has(fieldWeekday) }

// HasTime reports whether the expression resolves to an instant.
func (e *Expression) HasTime() bool { return e.has(timeFields) }

// HasClock reports whether the expression names an hour.
func (e *Expression) HasClock() bool { return e.has(fieldClock) }

// HasEnd reports whether the expression has an end time or a duration.
func (e *Expression) HasEnd() bool { return e.has(fieldEndClock | fieldDuration) }

// IsRelative reports whether the expression counts from now: "besok", "last week".
func (e *Expression) IsRelative() bool { return e.has(offsetFields) }

// IsAfterToday reports whether the expression counts forward by a day or more: "besok", "next week".
func (e *Expression) IsAfterToday() bool {
	return max(e.dayOffset, e.weekOffset, e.monthOffset, e.yearOffset) > 0
}

// IsEmpty reports whether the expression specifies nothing.
func (e *Expression) IsEmpty() bool { return e.fields == 0 }

// IsDuration reports whether the expression is only a length of time: "selama 2 jam".
func (e *Expression) IsDuration() bool { return e.fields == fieldDuration }

// IsPeriod reports whether the expression names a span with no particular day: "this week", "in March".
func (e *Expression) IsPeriod() bool {
	const periodFields = dateFields &^ (fieldDayOffset | fieldWeekday | fieldDay)
	return e.HasDate() && !e.has(^periodFields) && (e.has(fieldMonth) || e.weekOffset == 0 && e.monthOffset == 0 && e.yearOffset == 0)
}

// Narrows reports whether e selects a day within period: "Rabu" within "minggu ini", or a repeat that starts in March.
func (e *Expression) Narrows(period *Expression) bool {
	return e.has(fieldWeekday|fieldDay) || e.has(fieldRepeat) && period.has(fieldMonth)
}

// EndsRepeat reports whether e says how long the repeat of series lasts: "sampai Jumat", "for the next 7 days".
func (e *Expression) EndsRepeat(series *Expression) bool {
	namesOccurrence := series.repeat == repeatWeekly && e.has(fieldWeekday) || series.repeat == repeatMonthly && e.fields == fieldDay
	return series.has(fieldRepeat) && e.HasDate() && (e.has(fieldSpan) || e.isUntil && !namesOccurrence)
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

// RepeatWeekday makes e weekly when it names a weekday and no interval.
func (e *Expression) RepeatWeekday() {
	if e.has(fieldWeekday) && !e.has(fieldRepeat) {
		e.fields |= fieldRepeat
		e.repeat = repeatWeekly
	}
}

// SetDefaultHour gives e a time when it has none.
func (e *Expression) SetDefaultHour(hour int) {
	if !e.HasTime() {
		e.fields |= fieldDayPart
		e.dayPart = dayPart(hour)
	}
}
