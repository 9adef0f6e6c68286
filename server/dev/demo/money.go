package demo

import (
	"slices"

	"github.com/google/uuid"

	"beres/server/internal/domain"
)

func buildMoney(days calendar) []domain.Record {
	return slices.Concat(
		buildSavings(days, "Umroh", 35_000_000, 330, 6_000_000, 4_500_000, 3_500_000),
		buildSavings(days, "Dana darurat", 30_000_000, 500, 18_000_000, 4_000_000),
		buildSavings(days, "Laptop baru", 15_000_000, 150, 2_250_000),
		buildBill(days, "Kos", 1_800_000, -6, true),
		buildBill(days, "Listrik", 420_000, 2, false),
		buildBill(days, "Wifi IndiHome", 350_000, 9, false),
		buildBill(days, "BPJS Kesehatan", 150_000, 14, false),
		buildReceivable(days, "Budi", "Tiket konser", 750_000, 250_000, 0),
		buildReceivable(days, "Sari", "Patungan kado", 185_000, 0, 8),
		buildTransactions(days),
	)
}

func buildSavings(days calendar, name string, targetRupiah int64, deadlineOffset int, depositsRupiah ...int64) []domain.Record {
	goal := domain.SavingsGoal{
		ID: uuid.New(), Name: name, TargetMinor: targetRupiah * domain.MinorUnitsPerRupiah, Currency: domain.CurrencyIDR,
		Deadline: new(days.getDate(deadlineOffset)), CreatedAt: days.now,
	}
	seeds := []domain.Record{goal}
	for index, rupiah := range depositsRupiah {
		seeds = append(seeds, domain.SavingsDeposit{
			ID: uuid.New(), SavingsGoalID: goal.ID, AmountMinor: rupiah * domain.MinorUnitsPerRupiah,
			Date: days.getDate(-4 - 30*index), CreatedAt: days.now,
		})
	}
	return seeds
}

func buildBill(days calendar, name string, rupiah int64, dueOffset int, isPaid bool) []domain.Record {
	dueAt := days.getInstant(dueOffset, 0, 0)
	bill := domain.Bill{
		ID: uuid.New(), Name: name, AmountMinor: rupiah * domain.MinorUnitsPerRupiah, Currency: domain.CurrencyIDR,
		DueDay: dueAt.Day(), StartMonth: domain.GetMonth(days.getDate(dueOffset)), CreatedAt: days.now,
	}
	if !isPaid {
		return []domain.Record{bill}
	}
	return []domain.Record{bill, domain.NewBillPayment(bill.ID, bill.StartMonth, dueAt)}
}

func buildReceivable(days calendar, personName, purpose string, rupiah, repaidRupiah int64, dueOffset int) []domain.Record {
	receivable := domain.Receivable{
		ID: uuid.New(), PersonName: personName, Purpose: purpose, AmountMinor: rupiah * domain.MinorUnitsPerRupiah,
		DueDate: new(days.getDate(dueOffset)), CreatedAt: days.getInstant(-12, 12, 0),
	}
	if repaidRupiah == 0 {
		return []domain.Record{receivable}
	}
	return []domain.Record{receivable, domain.Repayment{
		ID: uuid.New(), ReceivableID: receivable.ID, AmountMinor: repaidRupiah * domain.MinorUnitsPerRupiah,
		Date: days.getDate(-3), CreatedAt: days.now,
	}}
}

// buildTransactions repeats each pattern over the last two months. The server assigns the categories.
func buildTransactions(days calendar) []domain.Record {
	const dayCount = 60
	patterns := []struct {
		description  string
		rupiah       int64
		intervalDays int
	}{
		{"Kopi Kenangan", -28_000, 4},
		{"Gojek GoRide", -19_500, 3},
		{"Makan siang warteg", -32_000, 3},
		{"Superindo Tebet", -286_400, 9},
		{"SPBU Pertamina", -60_000, 8},
		{"Tokopedia", -249_000, 17},
		{"Netflix", -120_000, 30},
		{"Apotek K-24", -74_500, 26},
		{"Gaji PT Nusantara Digital", 12_500_000, 30},
	}
	var seeds []domain.Record
	for index, pattern := range patterns {
		for age := index; age < dayCount; age += pattern.intervalDays {
			seeds = append(seeds, domain.Transaction{
				ID: uuid.New(), Description: pattern.description, AmountMinor: pattern.rupiah * domain.MinorUnitsPerRupiah,
				Date: days.getDate(-age), CreatedAt: days.now,
			})
		}
	}
	return seeds
}
