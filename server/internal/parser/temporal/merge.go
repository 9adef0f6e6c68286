package temporal

// ConflictsWith reports whether e and other cannot describe the same occurrence.
func (e *Expression) ConflictsWith(other *Expression) bool {
	shared := e.fields & other.fields &^ fieldRepeat
	if e.weekday == other.weekday && e.weekOffset == other.weekOffset {
		shared &^= fieldWeekday
	}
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

// CouldShift reports whether other, such as "next week", would move the weekday that e names.
func (e *Expression) CouldShift(other *Expression) bool {
	return e.has(fieldWeekday) && other.fields == fieldWeekOffset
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
	if e.repeat == repeatDaily && other.has(fieldRepeat) {
		e.repeat = other.repeat // "every day, Monday to Friday"
	}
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
	// Both hours of "malam jam 11 dan jam 2" are at night. After a morning hour, the next may be in the afternoon.
	isLater := e.clock.minutes > other.clock.minutes || e.clock.minutes < firstEveningHour*minutesPerHour
	if other.dayPart >= partEvening && e.HasClock() && isLater {
		e.copyFields(other, fieldDayPart&^e.fields)
	}
}

func (e *Expression) copyFields(other *Expression, fields field) {
	copyIfSet(fields&fieldDayOffset, &e.dayOffset, other.dayOffset)
	copyIfSet(fields&fieldWeekday, &e.weekday, other.weekday)
	copyIfSet(fields&fieldDaysAfter, &e.daysAfter, other.daysAfter)
	copyIfSet(fields&fieldWeekOfMonth, &e.weekOfMonth, other.weekOfMonth)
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
