package demo

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/domain"
)

func buildAssistantData(days calendar) []domain.Record {
	newMemory := func(kind domain.MemoryKind, name, facts string) domain.MemoryEntry {
		return domain.MemoryEntry{ID: uuid.New(), Kind: kind, Name: name, Facts: facts, CreatedAt: days.now}
	}
	// A queued message is parsed when it is saved, like one from a device.
	newMessage := func(age time.Duration, text string) domain.Message {
		typedAt := days.now.Add(-age)
		return domain.Message{
			ID: uuid.New(), Role: domain.MessageRoleUser, Status: domain.MessageStatusQueued,
			Text: text, TypedAt: typedAt, TimeZone: timeZone, CreatedAt: typedAt,
		}
	}
	daysUntilFriday := int(time.Friday - days.now.Weekday())
	return append(buildCheckIn(days),
		newMemory(domain.MemoryKindPerson, "Rina", "Istri\nAlergi kacang\nUlang tahun 14 Maret"),
		newMemory(domain.MemoryKindPerson, "Budi", "Teman kantor"),
		newMemory(domain.MemoryKindThing, "Plat mobil", "B 1234 XY"),
		domain.Routine{
			ID: uuid.New(), Instruction: "List unpaid bills in chat", Enabled: true, CreatedAt: days.now,
			Schedule: domain.Series{Repeat: domain.RepeatWeekly, StartDate: days.getDate(daysUntilFriday), StartTime: new("09:00")},
		},
		newMessage(9*time.Minute, "Budi masih utang berapa?"),
		newMessage(2*time.Minute, "beli kopi, besok jam 2 meeting sama klien, tadi parkir 10rb"),
	)
}

func buildCheckIn(days calendar) []domain.Record {
	client := domain.ConnectedClient{
		ID: uuid.New(), Name: "Claude", RedirectHost: "claude.ai", Status: domain.ClientStatusActive,
		Scopes:     []domain.Scope{domain.ScopeSummaryRead, domain.ScopeProposalsCreate},
		LastUsedAt: &days.now, CreatedAt: days.getInstant(-14, 20, 0),
	}
	task := domain.Item{
		ID: uuid.New(), Type: domain.ItemTypeTask, Status: domain.ItemStatusOpen, Title: "IELTS writing practice",
		DueAt: new(days.getInstant(1, 20, 0)), Reminder: &domain.Reminder{}, CreatedAt: days.now,
	}
	proposal := domain.Proposal{
		ID: uuid.New(), ClientID: &client.ID, ProposerName: client.Name, Status: domain.ProposalStatusPending,
		Summary:   "Add one writing session before the IELTS test.",
		Idea:      new("Tomorrow evening is free, and the test is six days away."),
		Changes:   []domain.RecordChange{lo.Must(domain.NewCreateChange(task))},
		ExpiresAt: days.now.Add(48 * time.Hour), CreatedAt: days.now,
	}
	return []domain.Record{client, proposal, domain.Summary{
		ID: uuid.New(), Date: days.getDate(0), Source: domain.SummarySourceCheckin, ClientName: &client.Name,
		Body: "A full afternoon: the monthly report is due at 16:00, and the STNK renewal is two days late.",
		Idea: proposal.Idea, ProposalID: &proposal.ID, CreatedAt: days.now,
	}}
}
