package report_test

import (
	"testing"

	"github.com/google/uuid"

	"beres/server/internal/domain"
	"beres/server/internal/servertest"
)

var now = servertest.StartTime

func newBill(name string, rupiah int64, dueDay int) domain.Bill {
	return domain.Bill{ID: uuid.New(), Name: name, AmountMinor: rupiah * 100, Currency: domain.CurrencyIDR, DueDay: dueDay, StartMonth: "2027-01", CreatedAt: now}
}

func newExpense(day int, description string, rupiah int64, category domain.Category) domain.Transaction {
	return domain.Transaction{ID: uuid.New(), Date: servertest.GetJanuaryDate(day), Description: description, AmountMinor: -rupiah * 100, Category: &category, CreatedAt: now}
}

// signInWithRecords returns a device whose account has a few records for every report.
func signInWithRecords(t *testing.T) *servertest.Device {
	goal := domain.Goal{ID: uuid.New(), Title: "Lari 10K", Deadline: new(servertest.GetJanuaryDate(18)), Status: domain.GoalStatusActive, CreatedAt: now}
	openTask, doneTask := servertest.NewTask("Daftar lomba"), servertest.NewTask("Beli sepatu")
	openTask.GoalID, doneTask.GoalID, doneTask.Status = &goal.ID, &goal.ID, domain.ItemStatusDone
	paidBill := newBill("PDAM", 90_000, 12)
	loan := domain.Receivable{ID: uuid.New(), PersonName: "Budi", Purpose: "tiket", AmountMinor: 500_000_00, DueDate: new(servertest.GetJanuaryDate(10)), CreatedAt: now}
	savingsGoal := domain.SavingsGoal{ID: uuid.New(), Name: "Umroh", TargetMinor: 30_000_000_00, Currency: domain.CurrencyIDR, Deadline: new(servertest.GetJanuaryDate(90)), CreatedAt: now}

	phone := servertest.Start(t).SignIn("user@example.com")
	phone.Create(
		goal, openTask, doneTask,
		servertest.NewItem(domain.ItemTypeTask, "Servis AC", domain.Schedule{DueDate: servertest.GetJanuaryDate(8)}),
		servertest.NewItem(domain.ItemTypeTask, "Vitamin", domain.Schedule{DueAt: servertest.GetJanuaryInstant(11, "08:00"), Repeat: domain.RepeatDaily}),
		servertest.NewItem(domain.ItemTypeAppointment, "Rapat", domain.Schedule{DueAt: servertest.GetJanuaryInstant(4, "14:00"), Repeat: domain.RepeatWeekly}),
		servertest.NewItem(domain.ItemTypeAppointment, "Dokter gigi", domain.Schedule{DueAt: servertest.GetJanuaryInstant(15, "10:00")}),
		servertest.NewItem(domain.ItemTypeGrocery, "Susu", domain.Schedule{}),
		newBill("Internet", 300_000, 5), newBill("Listrik", 350_000, 14),
		paidBill, domain.NewBillPayment(paidBill.ID, "2027-01", now),
		loan, domain.Repayment{ID: uuid.New(), ReceivableID: loan.ID, Date: servertest.GetJanuaryDate(9), AmountMinor: 100_000_00, CreatedAt: now},
		domain.Receivable{ID: uuid.New(), PersonName: "Sari", AmountMinor: 50_000_00, CreatedAt: now},
		savingsGoal, domain.SavingsDeposit{ID: uuid.New(), SavingsGoalID: savingsGoal.ID, Date: servertest.GetJanuaryDate(2), AmountMinor: 3_000_000_00, CreatedAt: now},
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
