package connector_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"beres/server/internal/domain"
	"beres/server/internal/servertest"
)

func TestSummaryHasLocalDateAndIDs(t *testing.T) {
	f := newFixture(t)
	task := servertest.NewItem(domain.ItemTypeTask, "Send the report", domain.Schedule{DueDate: today})
	f.phone.Create(task)

	assert.Subset(t, f.requireOutput("get_summary", nil), object{
		"date": "2027-01-11", "weekday": "Monday", "timeZone": "Asia/Jakarta", "language": "en",
		"dueTasks": []any{object{"id": task.ID.String(), "title": "Send the report", "dueDate": "2027-01-11"}},
	})
}

func TestSummaryOmitsPrivateData(t *testing.T) {
	f := newFixture(t)
	task := servertest.NewItem(domain.ItemTypeTask, "Send the report", domain.Schedule{DueDate: today})
	task.Notes = new("Private note")
	f.phone.Create(task,
		domain.MemoryEntry{ID: uuid.New(), Kind: domain.MemoryKindPerson, Name: "Private person", CreatedAt: servertest.StartTime},
		domain.Transaction{ID: uuid.New(), Date: today, Description: "Private purchase", AmountMinor: -100, CreatedAt: servertest.StartTime},
	)
	f.server.SignIn("budi@example.com").Create(servertest.NewItem(domain.ItemTypeTask, "Private task", domain.Schedule{DueDate: today}))

	text, _ := f.callTool("get_summary", nil)

	assert.Contains(t, text, "Send the report")
	assert.NotContains(t, text, "Private")
}

func TestSummaryCountsEntriesOmittedFromLongList(t *testing.T) {
	f := newFixture(t)
	f.phone.Create(lo.Times(60, func(int) domain.Record {
		return servertest.NewItem(domain.ItemTypeTask, "Task", domain.Schedule{DueDate: today})
	})...)

	summary := f.requireOutput("get_summary", nil)

	assert.Len(t, summary["dueTasks"], 50)
	assert.EqualValues(t, 10, summary["omittedCount"])
}
