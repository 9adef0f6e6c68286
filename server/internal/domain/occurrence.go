package domain

import (
	"cmp"
	"slices"
	"time"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"
)

// noTimeSortKey sorts after every TimeOfDay.
const noTimeSortKey = "99:99"

// IsOpen reports whether the item is neither finished nor deleted.
func (r Item) IsOpen() bool {
	return r.Status == ItemStatusOpen && r.DeletedAt == nil
}

// getScheduleLocation returns the zone that set a repeating item's instants, since it keeps its
// local time. For a one-time item, or a zone that this server does not know, it returns location.
func (r Item) getScheduleLocation(location *time.Location) *time.Location {
	if r.Recurrence != nil {
		if scheduleLocation, err := LoadLocation(r.Recurrence.TimeZone); err == nil {
			return scheduleLocation
		}
	}
	return location
}

// GetDueDate returns the local date of the stored occurrence, or nil if the item has no date.
func (r Item) GetDueDate(location *time.Location) *civil.Date {
	if r.DueAt == nil {
		return r.DueDate
	}
	return new(ToLocalDate(*r.DueAt, r.getScheduleLocation(location)))
}

// GetDueTime returns the local time of the stored occurrence, or "" if the item has no time.
func (r Item) GetDueTime(location *time.Location) TimeOfDay {
	if r.DueAt == nil {
		return ""
	}
	return ToLocalTime(*r.DueAt, r.getScheduleLocation(location))
}

// moveTo keeps the item's duration and its series. An empty timeOfDay means no time.
func (r Item) moveTo(date civil.Date, timeOfDay TimeOfDay, location *time.Location) Item {
	moved := r
	moved.DueAt, moved.DueDate, moved.EndAt = nil, &date, nil
	if timeOfDay != "" {
		moved.DueAt, moved.DueDate = new(ToInstant(date, timeOfDay, location)), nil
		if r.DueAt != nil && r.EndAt != nil {
			moved.EndAt = new(moved.DueAt.Add(r.EndAt.Sub(*r.DueAt)))
		}
	}
	if r.Recurrence != nil {
		moved.Recurrence = new(*r.Recurrence)
		moved.Recurrence.TimeZone = location.String()
	}
	return moved
}

// Localize returns the item with the DueAt and EndAt that are in effect in location.
func (r Item) Localize(location *time.Location) Item {
	if r.DueAt == nil || r.Recurrence == nil || r.Recurrence.TimeZone == location.String() {
		return r
	}
	return r.moveTo(*r.GetDueDate(location), r.GetDueTime(location), location)
}

// buildOccurrence returns a copy of a repeating item as the occurrence of its series on date.
func (r Item) buildOccurrence(date civil.Date, location *time.Location) Item {
	occurrence := r.moveTo(date, lo.FromPtr(r.Recurrence.Series.StartTime), location)
	occurrence.Recurrence.OccurrenceDate = date
	return occurrence
}

// findLaterDate returns the first date of the series that follows this occurrence and is from or later.
func (r Recurrence) findLaterDate(from civil.Date) (civil.Date, bool) {
	return r.Series.FindDate(getLaterDate(from, r.OccurrenceDate.AddDays(1)))
}

// ListOccurrences returns the localized occurrences between from and to, inclusive: the stored one
// and, while the item is open, the later ones of its series. All have the item's ID.
func (r Item) ListOccurrences(from, to civil.Date, location *time.Location) []Item {
	var occurrences []Item
	if dueDate := r.GetDueDate(location); dueDate != nil && IsDateInRange(*dueDate, from, to) {
		occurrences = append(occurrences, r.Localize(location))
	}
	if r.Recurrence == nil || !r.IsOpen() {
		return occurrences
	}
	for _, date := range r.Recurrence.Series.ListDates(from, to) {
		if date.After(r.Recurrence.OccurrenceDate) {
			occurrences = append(occurrences, r.buildOccurrence(date, location))
		}
	}
	SortByDue(occurrences, location)
	return occurrences
}

// GetCurrentOccurrence returns the localized occurrence that an edit applies to. A repeating
// appointment needs no completion, so a past one advances to its first date from today.
func (r Item) GetCurrentOccurrence(now time.Time, location *time.Location) Item {
	today := ToLocalDate(now, location)
	isPast := CompareOptionalDates(r.GetDueDate(location), &today) < 0
	if r.Type == ItemTypeAppointment && r.Recurrence != nil && r.IsOpen() && isPast {
		if date, ok := r.Recurrence.findLaterDate(today); ok {
			return r.buildOccurrence(date, location)
		}
	}
	return r.Localize(location)
}

// SortByDue sorts items by date, time and creation. No time sorts last in its day, and no date last of all.
func SortByDue(items []Item, location *time.Location) {
	slices.SortStableFunc(items, func(a, b Item) int {
		if order := CompareOptionalDates(a.GetDueDate(location), b.GetDueDate(location)); order != 0 {
			return order
		}
		timeOrder := cmp.Compare(cmp.Or(a.GetDueTime(location), noTimeSortKey), cmp.Or(b.GetDueTime(location), noTimeSortKey))
		return cmp.Or(timeOrder, a.CreatedAt.Compare(b.CreatedAt))
	})
}
