package temporal

import (
	"beres/server/internal/parser/lexicon"
	"beres/server/internal/parser/token"
)

const (
	minutesPerHour = 60
	hoursPerDay    = 24
	hoursOnDial    = 12
)

// clock is a time of day as typed.
type clock struct {
	minutes int
	part    dayPart
	// is24Hour is set by a leading zero or an hour above 12.
	is24Hour bool
	// isCertain is false for a number that only its context can make a time.
	isCertain bool
	// isCurrent stands for the time of typing: "besok jam segini".
	isCurrent bool
}

// readClockRange reads "jam 9", "10am WIB" or "2 to 4pm".
func (s scanner) readClockRange(index int) (Expression, int) {
	start, end := s.readClock(index)
	if end == 0 {
		return Expression{}, 0
	}
	expression := Expression{fields: fieldClock, clock: start}
	end = s.readZone(end, &expression)
	length := s.Match(end, lexicon.RangeWord)
	if s.Is(index-1, lexicon.Between) {
		length = s.Match(end, lexicon.RangeWord, lexicon.Conjunction)
	}
	if length > 0 {
		if openLength := s.Match(end+length, lexicon.OpenEnd); openLength > 0 {
			end += length + openLength
		} else if stop, stopEnd := s.readClock(end + length); stopEnd > 0 {
			expression.fields |= fieldEndClock
			expression.endClock = stop
			end = s.readZone(stopEnd, &expression)
			start.isCertain = start.isCertain || stop.isCertain || s.followsPhrase || s.Is(index-1, lexicon.Between, lexicon.RangeStart) ||
				s.Is(index-1, lexicon.NounEvent, lexicon.SocialActivity) && s.Is(end, lexicon.RelativeDay, lexicon.Weekday)
		}
	}
	if !start.isCertain && !expression.has(fieldZone) {
		return Expression{}, 0
	}
	return expression, end
}

func (s scanner) readZone(index int, expression *Expression) int {
	zone, length := s.Lookup(index, lexicon.TimeZone)
	if length > 0 {
		expression.fields |= fieldZone
		expression.zoneOffsetHours = zone.Number
	}
	return index + length
}

func (s scanner) readClock(index int) (clock, int) {
	if length := s.Match(index, lexicon.CurrentTime); length > 0 {
		return clock{is24Hour: true, isCertain: true, isCurrent: true}, index + length
	}
	start := index + s.Match(index, lexicon.HourMarker)
	if hour, length := s.Lookup(start, lexicon.NamedHour); length > 0 {
		return clock{minutes: hour.Number * minutesPerHour, is24Hour: true, isCertain: true}, start + length
	}
	result, end := s.readMinutesBeforeHour(start)
	if end == 0 {
		result, end = s.readHourAndMinutes(start)
	}
	isScaled := s.Is(end, lexicon.Scale) && (start == index || s.At(end).Separator == 0) // "k" is "ke" in "jam 8 k kantor".
	if end == 0 || isScaled || s.Is(end, lexicon.Unit) && !s.Is(end, lexicon.Verb) && !s.Is(index, lexicon.NumberPrefix) && !result.isCertain {
		return clock{}, 0
	}
	suffixEnd := s.Skip(end, lexicon.HourSuffix)
	if s.At(end).Normal == "an" && (s.At(end).Separator == 0 || s.At(index).Normal == "jam") {
		suffixEnd++ // "jam 4an", unlike "at 4 an hour before"
	}
	result.isCertain = result.isCertain || start > index || s.Is(end, lexicon.OClock)
	if meridiem, length := s.Lookup(suffixEnd, lexicon.Meridiem); length > 0 {
		result.part, result.isCertain = dayPart(meridiem.Number), true
		return result, s.Skip(suffixEnd+length, lexicon.HourSuffix)
	}
	if meridiem, length := s.Lookup(end, lexicon.ShortMeridiem); length > 0 && s.At(end).Separator == 0 && (result.isCertain || s.followsPhrase || s.continuedFields == fieldClock) {
		result.part, result.isCertain = dayPart(meridiem.Number), true
		return result, end + length
	}
	part, partEnd := s.readPartAfterClock(suffixEnd)
	const maxNightCount = 5 // "hotel 2 malam" counts nights.
	if partEnd == 0 || !result.isCertain && !s.followsPhrase && part == partNight && result.minutes <= maxNightCount*minutesPerHour {
		return result, suffixEnd
	}
	result.part, result.isCertain = part, true
	return result, partEnd
}

// readMinutesBeforeHour reads "setengah 8", "half past seven" and "ten to five".
func (s scanner) readMinutesBeforeHour(index int) (clock, int) {
	offset, hourStart := -minutesPerHour/2, index+1
	word := s.At(index).Normal
	isAbbreviated := (word == "1/2" || word == "set") && s.Is(index-1, lexicon.HourMarker)
	if word == "half" && !s.Is(hourStart, lexicon.MinutesToHour) {
		offset = -offset // "half 7" is 7:30.
	} else if word != "setengah" && !isAbbreviated {
		minutes, end := s.readMinutes(index)
		sign, length := s.Lookup(end, lexicon.MinutesToHour)
		isRange := sign.Number < 0 && !s.Is(index, lexicon.MinuteWord) && (s.At(index).Kind == token.Number || !s.Is(index-1, lexicon.HourMarker))
		if end == index || length == 0 || isRange {
			return clock{}, 0
		}
		offset, hourStart = sign.Number*minutes, end+length
	}
	hour, end := s.ReadInteger(hourStart)
	if hour < 1 || hour > hoursOnDial || word == "half" && s.Is(end, lexicon.Unit, lexicon.Product) {
		return clock{}, 0
	}
	return clock{minutes: addDialMinutes(hour, offset), isCertain: true}, end
}

// readHourAndMinutes reads "14.30", "seven thirty" and "8 kurang 15".
func (s scanner) readHourAndMinutes(index int) (clock, int) {
	hour, end := s.ReadInteger(index)
	if end == index {
		return s.readDigitalClock(index)
	}
	if s.At(end).Separator == 0 && s.Is(end, lexicon.OrdinalSuffix) {
		return clock{}, 0 // "at 22nd of August"
	}
	if hour > hoursPerDay {
		return s.readCompactClock(index)
	}
	result := newClock(s.At(index).Text, hour, 0)
	sign, length := s.Lookup(end, lexicon.HourToMinutes)
	minutes, minutesEnd := s.readMinutes(end + length)
	const minSpokenMinutes = 10
	switch {
	case length > 0 && minutesEnd > end+length:
		result.minutes, end = addDialMinutes(hour, sign.Number*minutes), minutesEnd
	case minutes >= minSpokenMinutes && !s.Is(minutesEnd, lexicon.Month, lexicon.Unit) &&
		(s.At(end).Kind == token.Word || s.Is(minutesEnd, lexicon.Meridiem)):
		result.minutes, end = result.minutes+minutes, minutesEnd
		result.isCertain = s.hasPrefix || s.followsPhrase
	}
	// "by 5" is a time unless a noun follows the number.
	result.isCertain = result.isCertain || hour > 0 && (s.isHourAfterDay(index, end) || hour <= hoursOnDial && s.isHourAfterEvent(index, end)) ||
		s.followsWeakHourMarker(index) &&
			(s.At(end).Kind != token.Word || s.Is(end, lexicon.RelativeDay, lexicon.Weekday, lexicon.TemporalPrefix, lexicon.Every))
	return result, end
}

// readMinutes returns end equal to index when there is no minute count.
func (s scanner) readMinutes(index int) (minutes, end int) {
	if word, length := s.Lookup(index, lexicon.MinuteWord); length > 0 {
		return word.Number, index + length
	}
	minutes, end = s.ReadInteger(index)
	if end == index || minutes >= minutesPerHour {
		return 0, index
	}
	if unit, length := s.Lookup(end, lexicon.TimeUnit); unit.Label == unitMinute {
		end += length
	}
	return minutes, end
}

func newClock(text string, hour, minute int) clock {
	return clock{minutes: hour*minutesPerHour + minute, is24Hour: hour > hoursOnDial || hour == 0 || text[0] == '0'}
}

// addDialMinutes keeps a time before one o'clock on the 12-hour dial: "setengah 1" is 12:30.
func addDialMinutes(hour, offset int) int {
	if hour <= 1 && offset < 0 {
		hour += hoursOnDial
	}
	return hour*minutesPerHour + offset
}
