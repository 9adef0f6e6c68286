package temporal

import (
	"cmp"
	"time"

	"cloud.google.com/go/civil"
)

const (
	minutesPerHalfDay = hoursOnDial * minutesPerHour
	minutesPerDay     = hoursPerDay * minutesPerHour
	secondsPerHour    = 3600
	// A bare hour below firstMorningHour is in the afternoon.
	firstMorningHour = 6
	// A morning activity below firstWakingHour is in the afternoon.
	firstWakingHour = 3
	// An hour "malam" below firstEveningHour is after midnight.
	firstEveningHour = 5
	// An hour "siang" from firstNoonHour is before noon.
	firstNoonHour = 9
)

// Occurrence is a resolved Expression. It has either Date or Start, or neither.
type Occurrence struct {
	Date       civil.Date
	Start, End time.Time
}

// Resolve returns the first occurrence of e. impliedHour is the usual hour of the
// activity (19 for dinner), or zero; it decides between am and pm when e does not.
func (e *Expression) Resolve(now time.Time, impliedHour int) Occurrence {
	if e.has(fieldDelay) {
		return e.newOccurrence(now.Add(e.delay))
	}
	if !e.has(dateFields | timeFields | fieldRepeat) {
		return Occurrence{}
	}
	today := civil.DateOf(now)
	date, ok := e.findDate(today, today, forward)
	if !ok {
		return Occurrence{}
	}
	if !e.HasTime() {
		return Occurrence{Date: date}
	}
	minutes, isAmbiguous := e.getStartMinutes(dayPart(impliedHour))
	if e.clock.isCurrent {
		minutes = now.Hour()*minutesPerHour + now.Minute()
	}
	start := e.getInstant(date, minutes, now.Location())
	if !start.Before(now) || e.IsPast {
		return e.newOccurrence(start)
	}
	if isAmbiguous && minutes < minutesPerHalfDay && !e.has(fieldRepeat|fieldWeekday) {
		if evening := e.getInstant(date, minutes+minutesPerHalfDay, now.Location()); evening.After(now) {
			return e.newOccurrence(evening)
		}
	}
	if e.has(fieldRepeat) || !e.has(fieldDay|fieldDayOffset) {
		date, _ = e.findDate(today, today.AddDays(1), forward)
	}
	return e.newOccurrence(e.getInstant(date, minutes, now.Location()))
}

// getStartMinutes returns minutes from midnight. isAmbiguous is true when nothing chose between am and pm.
func (e *Expression) getStartMinutes(impliedPart dayPart) (minutes int, isAmbiguous bool) {
	if !e.has(fieldClock) {
		return int(e.dayPart) * minutesPerHour, false
	}
	part := cmp.Or(e.clock.part, e.dayPart)
	if part == partUnknown && !e.clock.is24Hour && (e.endClock.part != partUnknown || e.endClock.is24Hour) {
		// In "11 to 1pm" the start is the last such hour before the end.
		end := e.endClock.getMinutes(e.endClock.part)
		return (end - getForwardDistance(e.clock.minutes, end, minutesPerHalfDay) + minutesPerDay) % minutesPerDay, false
	}
	hour := e.clock.minutes / minutesPerHour
	if impliedPart == partNoon && hour >= firstMorningHour && hour < firstNoonHour || impliedPart < partNoon && hour == hoursOnDial ||
		impliedPart == partMorning && hour < firstWakingHour {
		impliedPart = partUnknown // "pack lunch at 7" is not the time of the meal, and "alarm at 12" or "at 1" is not at night.
	}
	if part == partUnknown && (impliedPart < partEvening || hour >= firstEveningHour && !e.clock.is24Hour) {
		// With an explicit day, "alarm at 3 today" may still mean the afternoon.
		return e.clock.getMinutes(impliedPart), !e.clock.is24Hour && (impliedPart == partUnknown || e.has(fieldDayOffset))
	}
	return e.clock.getMinutes(part), part == partUnknown && !e.clock.is24Hour
}

// getMinutes returns minutes from midnight. A time after the midnight that ends the day exceeds 24 hours.
func (c clock) getMinutes(part dayPart) int {
	dialMinutes := c.minutes % minutesPerHalfDay
	dialHour := dialMinutes / minutesPerHour
	switch {
	case c.is24Hour && (part == partUnknown || c.minutes >= minutesPerHalfDay):
		return c.minutes
	case part == partUnknown && dialHour >= firstMorningHour,
		part != partUnknown && part < partNoon,
		part == partNoon && dialHour >= firstNoonHour:
		return dialMinutes
	case part >= partEvening && dialHour < firstEveningHour && (part >= partNight || dialHour == 0):
		return dialMinutes + minutesPerDay
	}
	return dialMinutes + minutesPerHalfDay
}

func (e *Expression) getInstant(date civil.Date, minutes int, userLocation *time.Location) time.Time {
	return time.Date(date.Year, date.Month, date.Day, 0, minutes, 0, 0, e.getLocation(userLocation)).In(userLocation)
}

func (e *Expression) getLocation(userLocation *time.Location) *time.Location {
	if e.has(fieldZone) {
		return time.FixedZone("", e.zoneOffsetHours*secondsPerHour)
	}
	return userLocation
}

func (e *Expression) newOccurrence(start time.Time) Occurrence {
	duration := e.duration
	if e.has(fieldEndClock) {
		period := minutesPerHalfDay
		if e.endClock.is24Hour || e.endClock.part != partUnknown {
			period = minutesPerDay
		}
		hour, minute, _ := start.In(e.getLocation(start.Location())).Clock()
		duration = time.Duration(getForwardDistance(hour*minutesPerHour+minute, e.endClock.getMinutes(e.endClock.part), period)) * time.Minute
	}
	if duration == 0 {
		return Occurrence{Start: start}
	}
	return Occurrence{Start: start, End: start.Add(duration)}
}

// getForwardDistance returns to minus from, modulo period, in the range 1 to period.
func getForwardDistance(from, to, period int) int {
	return ((to-from-1)%period+period)%period + 1
}
