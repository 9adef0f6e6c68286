package report_test

import (
	"testing"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"beres/server/internal/domain"
	"beres/server/internal/servertest"
)

var now = servertest.StartTime

// getDay returns a date by its day number, where 1 is 1 January 2027.
func getDay(day int) civil.Date {
	return civil.Date{Year: 2027, Month: time.January, Day: 1}.AddDays(day - 1)
}

func getInstant(day int, timeOfDay string) time.Time {
	return domain.ToInstant(getDay(day), timeOfDay, now.Location())
}

func newItem(itemType domain.ItemType, title string, schedule domain.Schedule) domain.Item {
	return domain.NewItem(uuid.New(), itemType, title, schedule, now, now.Location())
}

func newBill(name string, rupiah int64, dueDay int) domain.Bill {
	return domain.Bill{ID: uuid.New(), Name: name, AmountMinor: rupiah * 100, Currency: domain.CurrencyIDR, DueDay: dueDay, StartMonth: "2027-01", CreatedAt: now}
}

func newExpense(day int, description string, rupiah int64, category domain.Category) domain.Transaction {
	return domain.Transaction{ID: uuid.New(), Date: getDay(day), Description: description, AmountMinor: -rupiah * 100, Category: &category, CreatedAt: now}
}

// signInWithRecords returns a device whose account has a few records for every report.
func signInWithRecords(t *testing.T) *servertest.Device {
	goal := domain.Goal{ID: uuid.New(), Title: "Lari 10K", Deadline: new(getDay(18)), Status: domain.GoalStatusActive, CreatedAt: now}
	openTask, doneTask := servertest.NewTask("Daftar lomba"), servertest.NewTask("Beli sepatu")
	openTask.GoalID, doneTask.GoalID, doneTask.Status = &goal.ID, &goal.ID, domain.ItemStatusDone
	paidBill := newBill("PDAM", 90_000, 12)
	loan := domain.Receivable{ID: uuid.New(), PersonName: "Budi", Purpose: "tiket", AmountMinor: 500_000_00, DueDate: new(getDay(10)), CreatedAt: now}
	savingsGoal := domain.SavingsGoal{ID: uuid.New(), Name: "Umroh", TargetMinor: 30_000_000_00, Currency: domain.CurrencyIDR, Deadline: new(getDay(90)), CreatedAt: now}

	phone := servertest.Start(t).SignIn("user@example.com")
	phone.Create(
		goal, openTask, doneTask,
		newItem(domain.ItemTypeTask, "Servis AC", domain.Schedule{DueDate: getDay(8)}),
		newItem(domain.ItemTypeTask, "Vitamin", domain.Schedule{DueAt: getInstant(11, "08:00"), Repeat: domain.RepeatDaily}),
		newItem(domain.ItemTypeAppointment, "Rapat", domain.Schedule{DueAt: getInstant(4, "14:00"), Repeat: domain.RepeatWeekly}),
		newItem(domain.ItemTypeAppointment, "Dokter gigi", domain.Schedule{DueAt: getInstant(15, "10:00")}),
		newItem(domain.ItemTypeGrocery, "Susu", domain.Schedule{}),
		newBill("Internet", 300_000, 5), newBill("Listrik", 350_000, 14),
		paidBill, domain.NewBillPayment(paidBill.ID, "2027-01", now),
		loan, domain.Repayment{ID: uuid.New(), ReceivableID: loan.ID, Date: getDay(9), AmountMinor: 100_000_00, CreatedAt: now},
		domain.Receivable{ID: uuid.New(), PersonName: "Sari", AmountMinor: 50_000_00, CreatedAt: now},
		savingsGoal, domain.SavingsDeposit{ID: uuid.New(), SavingsGoalID: savingsGoal.ID, Date: getDay(2), AmountMinor: 3_000_000_00, CreatedAt: now},
		newExpense(0, "fotokopi", 9_000, domain.CategoryOther),
		newExpense(1, "QRIS STARBUCKS PIM", 50_000, domain.CategoryFood),
		newExpense(2, "bakso", 25_000, domain.CategoryFood),
		newExpense(3, "bensin", 100_000, domain.CategoryTransport),
		newExpense(4, "tol", 20_000, domain.CategoryTransport),
		newExpense(5, "bayar kartu kredit", 3_000_000, domain.CategoryTransfer),
		domain.MemoryEntry{ID: uuid.New(), Kind: domain.MemoryKindPerson, Name: "Sari", Facts: "istri", CreatedAt: now},
		domain.MemoryEntry{ID: uuid.New(), Kind: domain.MemoryKindThing, Name: "Mobil", Facts: "plat B 1234 XYZ", CreatedAt: now},
	)
	return phone
}
