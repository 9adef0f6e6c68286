package servertest

import (
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"beres/server/internal/domain"
)

// GetJanuaryDate returns a date in the month of StartTime. A day outside 1 to 31 is in another month.
func GetJanuaryDate(day int) civil.Date {
	return civil.DateOf(StartTime).AddDays(day - StartTime.Day())
}

// GetJanuaryInstant returns the UTC instant of timeOfDay in TimeZone on GetJanuaryDate(day).
func GetJanuaryInstant(day int, timeOfDay domain.TimeOfDay) time.Time {
	return domain.ToInstant(GetJanuaryDate(day), timeOfDay, StartTime.Location())
}

// NewItem returns an open item created at StartTime.
func NewItem(itemType domain.ItemType, title string, schedule domain.Schedule) domain.Item {
	return domain.NewItem(uuid.New(), itemType, title, schedule, StartTime.UTC(), StartTime.Location())
}

// NewTask returns an open task with no date.
func NewTask(title string) domain.Item {
	return NewItem(domain.ItemTypeTask, title, domain.Schedule{})
}

// NewGoal returns an active goal with no deadline.
func NewGoal(title string) domain.Goal {
	return domain.Goal{ID: uuid.New(), Title: title, Status: domain.GoalStatusActive, CreatedAt: StartTime.UTC()}
}

// NewMessage returns a queued user message typed at StartTime.
func NewMessage(text string) domain.Message {
	return domain.Message{
		ID: uuid.New(), Role: domain.MessageRoleUser, Status: domain.MessageStatusQueued,
		Text: text, TypedAt: StartTime.UTC(), TimeZone: TimeZone, CreatedAt: StartTime.UTC(),
	}
}
