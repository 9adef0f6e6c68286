package demo

import (
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"beres/server/internal/domain"
)

func buildPlans(days calendar) []domain.Record {
	newGoal := func(title, notes string, dayOffset int) domain.Goal {
		return domain.Goal{
			ID: uuid.New(), Title: title, Notes: &notes, Deadline: new(days.getDate(dayOffset)),
			Status: domain.GoalStatusActive, CreatedAt: days.now,
		}
	}
	race := newGoal("Lari 10K di Jakarta Marathon", "Target di bawah 65 menit.", 48)
	exam := newGoal("IELTS 7.5", "For the LPDP application.", 6)
	shop := newGoal("Buka toko kue online", "Mulai dari pre-order tiap weekend.", 140)

	task, grocery, appointment := domain.ItemTypeTask, domain.ItemTypeGrocery, domain.ItemTypeAppointment
	getInstant := func(dayOffset, hour, minute int) *time.Time { return new(days.getInstant(dayOffset, hour, minute)) }
	items := []domain.Item{
		{Type: task, Title: "Perpanjang STNK motor", DueDate: new(days.getDate(-2))},
		{Type: task, Title: "Kirim laporan bulanan ke Bu Ratna", DueAt: getInstant(0, 16, 0)},
		{Type: task, Title: "Book flights to Jogja", DueDate: new(days.getDate(0))},
		{Type: task, Title: "Transfer uang kas RT", DueDate: new(days.getDate(0)), CompletedAt: &days.now},
		makeRepeating(domain.Item{Type: task, Title: "Minum vitamin", DueAt: getInstant(0, 20, 0)}, domain.RepeatDaily),
		{Type: task, Title: "Servis AC kamar", DueDate: new(days.getDate(4))},
		{Type: task, Title: "Cari kado buat Mama"},
		{Type: task, Title: "Beli sepatu lari", GoalID: &race.ID, CompletedAt: getInstant(-9, 19, 0)},
		{Type: task, Title: "Daftar race", GoalID: &race.ID, DueDate: new(days.getDate(3))},
		{Type: task, Title: "Lari 5K tanpa berhenti", GoalID: &race.ID},
		{Type: task, Title: "Long run 8K", GoalID: &race.ID},
		{Type: task, Title: "Book the test", GoalID: &exam.ID, CompletedAt: getInstant(-20, 9, 0)},
		{Type: task, Title: "Finish Cambridge book 18", GoalID: &exam.ID, CompletedAt: getInstant(-3, 21, 0)},
		{Type: task, Title: "Mock speaking test", GoalID: &exam.ID, DueAt: getInstant(2, 19, 30)},
		{Type: grocery, Title: "Beras 5 kg"},
		{Type: grocery, Title: "Minyak goreng"},
		{Type: grocery, Title: "Oat milk"},
		{Type: grocery, Title: "Cabai rawit 1/4 kg"},
		{Type: grocery, Title: "Sabun cuci piring", CompletedAt: &days.now},
		makeRepeating(domain.Item{Type: appointment, Title: "Weekly sync tim produk", DueAt: getInstant(0, 11, 0), EndAt: getInstant(0, 12, 0)}, domain.RepeatWeekly),
		{Type: appointment, Title: "Dinner with Rina", DueAt: getInstant(0, 19, 0)},
		{Type: appointment, Title: "Kontrol dokter gigi", DueAt: getInstant(2, 10, 0)},
		{Type: appointment, Title: "Kondangan Dimas & Ayu", DueDate: new(days.getDate(5))},
	}

	seeds := []domain.Record{race, exam, shop}
	for index, item := range items {
		item.ID, item.Status = uuid.New(), domain.ItemStatusOpen
		item.CreatedAt = days.getInstant(-21, 8, index)
		if item.CompletedAt != nil {
			item.Status = domain.ItemStatusDone
		}
		if item.DueAt != nil || item.DueDate != nil {
			item.Reminder = &domain.Reminder{}
		}
		seeds = append(seeds, item)
	}
	return seeds
}

func makeRepeating(item domain.Item, repeat domain.Repeat) domain.Item {
	date := civil.DateOf(*item.DueAt)
	item.Recurrence = &domain.Recurrence{
		Series:         domain.Series{Repeat: repeat, StartDate: date, StartTime: new(item.DueAt.Format("15:04"))},
		SeriesID:       uuid.New(),
		OccurrenceDate: date,
		TimeZone:       timeZone,
	}
	return item
}
