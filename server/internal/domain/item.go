package domain

import (
	"cmp"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
)

const appointmentLeadMinutes = 30

// Schedule holds the parsed schedule of a new item or routine. Absent values are zero.
type Schedule struct {
	// DueAt takes precedence over DueDate.
	DueAt   time.Time
	DueDate civil.Date
	EndAt   time.Time
	Repeat  Repeat
	// RepeatDay is the day of a monthly repeat whose first occurrence is clamped (31 in February).
	RepeatDay int
}

// getFirstDate returns the local date of the schedule, or today if it has none.
func (s Schedule) getFirstDate(now time.Time, location *time.Location) civil.Date {
	if !s.DueAt.IsZero() {
		return ToLocalDate(s.DueAt, location)
	}
	return cmp.Or(s.DueDate, ToLocalDate(now, location))
}

// NewSeries returns the series that has the date of schedule as an occurrence.
func NewSeries(schedule Schedule, now time.Time, location *time.Location) Series {
	firstDate := schedule.getFirstDate(now, location)
	series := Series{Repeat: cmp.Or(schedule.Repeat, RepeatNone), StartDate: firstDate}
	if !schedule.DueAt.IsZero() {
		series.StartTime = new(ToLocalTime(schedule.DueAt, location))
	}
	isClamped := schedule.RepeatDay > firstDate.Day && shiftMonth(firstDate, 0, schedule.RepeatDay) == firstDate
	if series.Repeat == RepeatMonthly && isClamped {
		// StartDate defines the day of the series, and the month before a short month has 31 days.
		series.StartDate = shiftMonth(firstDate, -1, schedule.RepeatDay)
	}
	return series
}

// NewItem returns an open item. One with a date, a time or a repeat has the default reminder.
func NewItem(id ID, itemType ItemType, title string, schedule Schedule, now time.Time, location *time.Location) Item {
	item := Item{ID: id, Type: itemType, Title: title, Status: ItemStatusOpen, CreatedAt: now}
	switch {
	case !schedule.DueAt.IsZero():
		item.DueAt = new(schedule.DueAt.UTC())
		if schedule.EndAt.After(schedule.DueAt) {
			item.EndAt = new(schedule.EndAt.UTC())
		}
	case !schedule.DueDate.IsZero():
		item.DueDate = &schedule.DueDate
	}
	if series := NewSeries(schedule, now, location); series.Repeat != RepeatNone {
		date, _ := series.FindDate(schedule.getFirstDate(now, location))
		item.Recurrence = &Recurrence{Series: series, SeriesID: id}
		item = item.buildOccurrence(date, location)
	}
	if item.GetDueDate(location) != nil {
		item.Reminder = newDefaultReminder(itemType)
	}
	return item
}

func newDefaultReminder(itemType ItemType) *Reminder {
	if itemType == ItemTypeAppointment {
		return &Reminder{LeadMinutes: appointmentLeadMinutes}
	}
	return &Reminder{}
}

// MoveOccurrence moves the current occurrence of item and keeps its series. A zero date keeps the
// item's date, and an empty timeOfDay its time. A first date adds the default reminder.
func MoveOccurrence(item Item, date civil.Date, timeOfDay TimeOfDay, now time.Time, location *time.Location) Item {
	occurrence := item.GetCurrentOccurrence(now, location)
	if dueDate := occurrence.GetDueDate(location); dueDate != nil {
		return occurrence.moveTo(cmp.Or(date, *dueDate), cmp.Or(timeOfDay, occurrence.GetDueTime(location)), location)
	}
	if date.IsZero() {
		if timeOfDay == "" {
			return item
		}
		date = FindNextDateAt(timeOfDay, now, location)
	}
	occurrence.Reminder = cmp.Or(item.Reminder, newDefaultReminder(item.Type))
	return occurrence.moveTo(date, timeOfDay, location)
}

// CompleteItem marks item done. For a repeating item, next is the first future occurrence. Its ID
// derives from item.ID, so that every device and the server create the same record.
func CompleteItem(item Item, now time.Time, location *time.Location) (completed Item, next *Item) {
	if item.Status == ItemStatusDone {
		return item, nil
	}
	// A task's schedule fields stay unchanged, so that a concurrent move wins the merge.
	if item.Type == ItemTypeAppointment {
		item = item.GetCurrentOccurrence(now, location)
	}
	completed = item
	completed.Status, completed.CompletedAt = ItemStatusDone, &now
	return completed, NewNextOccurrence(item, now, location)
}

// NewNextOccurrence returns the record that follows a finished item, or nil if it does not repeat.
func NewNextOccurrence(item Item, now time.Time, location *time.Location) *Item {
	if item.Recurrence == nil || item.Recurrence.Series.Repeat == RepeatNone {
		return nil
	}
	futureDate, _ := item.Recurrence.Series.FindNextDate(now, location)
	date, _ := item.Recurrence.findLaterDate(futureDate)
	next := item.buildOccurrence(date, location)
	next.ID = uuid.NewSHA1(item.ID, []byte("next"))
	next.Status, next.CompletedAt, next.CreatedAt = ItemStatusOpen, nil, now
	return &next
}
