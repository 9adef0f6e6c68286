package domain_test

import (
	"testing"
	"time"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"beres/server/internal/domain"
)

func parseDate(text string) civil.Date {
	return lo.Must(civil.ParseDate(text))
}

func parseLocalTime(text string) time.Time {
	return lo.Must(time.ParseInLocation("2006-01-02 15:04", text, jakarta)).UTC()
}

func newItem(itemType domain.ItemType, schedule domain.Schedule) domain.Item {
	return domain.NewItem(defaults.ID, itemType, "Title", schedule, defaults.Now, jakarta)
}

func TestNewItemHasTheDefaultReminder(t *testing.T) {
	assert.Nil(t, newItem(domain.ItemTypeTask, domain.Schedule{}).Reminder)
	assert.Equal(t, &domain.Reminder{}, newItem(domain.ItemTypeTask, domain.Schedule{DueDate: parseDate("2027-01-12")}).Reminder)
	assert.Equal(t, &domain.Reminder{LeadMinutes: 30}, newItem(domain.ItemTypeAppointment, domain.Schedule{DueAt: defaults.Now}).Reminder)
}

func TestNewItemRestoresADayClampedInItsFirstMonth(t *testing.T) {
	item := newItem(domain.ItemTypeTask, domain.Schedule{DueDate: parseDate("2027-02-28"), Repeat: domain.RepeatMonthly, RepeatDay: 31})
	_, next := domain.CompleteItem(item, defaults.Now, jakarta)
	assert.Equal(t, parseDate("2027-02-28"), *item.DueDate)
	assert.Equal(t, parseDate("2027-03-31"), *next.DueDate)
}

func TestNewItemWithOnlyARepeatStartsToday(t *testing.T) {
	assert.Equal(t, parseDate("2027-01-11"), *newItem(domain.ItemTypeTask, domain.Schedule{Repeat: domain.RepeatDaily}).DueDate)
}

func TestNewSeriesUsesLocalValues(t *testing.T) {
	actual := domain.NewSeries(domain.Schedule{DueAt: parseLocalTime("2027-01-15 05:00"), Repeat: domain.RepeatWeekly}, defaults.Now, jakarta)
	assert.Equal(t, domain.Series{Repeat: domain.RepeatWeekly, StartDate: parseDate("2027-01-15"), StartTime: new("05:00")}, actual)
}

func TestA1MoveOccurrenceKeepsTheSeries(t *testing.T) {
	item := newItem(domain.ItemTypeTask, domain.Schedule{DueAt: parseLocalTime("2027-01-11 09:00"), Repeat: domain.RepeatWeekly})
	moved := domain.MoveOccurrence(item, parseDate("2027-01-15"), "", defaults.Now, jakarta)
	assert.Equal(t, parseLocalTime("2027-01-15 09:00"), *moved.DueAt)
	assert.Equal(t, item.Recurrence, moved.Recurrence)
}

func TestMoveOccurrenceMovesTheUpcomingAppointmentOfASeries(t *testing.T) {
	item := newItem(domain.ItemTypeAppointment, domain.Schedule{
		DueAt: parseLocalTime("2026-12-01 09:00"), EndAt: parseLocalTime("2026-12-01 10:00"), Repeat: domain.RepeatWeekly,
	})
	moved := domain.MoveOccurrence(item, civil.Date{}, "15:00", defaults.Now, jakarta)
	assertSameDueFields(t, domain.Item{DueAt: new(parseLocalTime("2027-01-12 15:00")), EndAt: new(parseLocalTime("2027-01-12 16:00"))}, moved)
}

func TestMoveOccurrenceSchedulesAnUndatedTaskAtTheNextSuchTime(t *testing.T) {
	moved := domain.MoveOccurrence(newItem(domain.ItemTypeTask, domain.Schedule{}), civil.Date{}, "09:00", defaults.Now, jakarta)
	assert.Equal(t, parseLocalTime("2027-01-12 09:00"), *moved.DueAt)
	assert.NotNil(t, moved.Reminder)
}

func TestCompleteItemDoesNotModifyItsArgument(t *testing.T) {
	schedule := domain.Schedule{DueDate: parseDate("2027-01-11"), Repeat: domain.RepeatDaily}
	item := newItem(domain.ItemTypeTask, schedule)
	domain.CompleteItem(item, defaults.Now, jakarta)
	assert.Equal(t, newItem(domain.ItemTypeTask, schedule), item)
}
