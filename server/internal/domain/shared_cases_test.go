package domain_test

import (
	"cmp"
	_ "embed"
	"encoding/json"
	"testing"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
)

// The app's src/domain/sharedCases.test.ts runs the same cases.
//
//go:embed testdata/rules.json
var casesFile []byte

var (
	defaults = decodeSection[struct {
		ID       domain.ID
		Now      time.Time
		TimeZone string
	}]("defaults")
	jakarta = loadLocation("")
)

func decodeSection[T any](name string) (section T) {
	var sections map[string]json.RawMessage
	lo.Must0(json.Unmarshal(casesFile, &sections))
	lo.Must0(json.Unmarshal(sections[name], &section))
	return section
}

func runCases[T any](t *testing.T, section string, check func(*testing.T, T)) {
	names := decodeSection[[]struct{ Name string }](section)
	for index, testCase := range decodeSection[[]T](section) {
		t.Run(names[index].Name, func(t *testing.T) { check(t, testCase) })
	}
}

func loadLocation(name string) *time.Location {
	return lo.Must(domain.LoadLocation(cmp.Or(name, defaults.TimeZone)))
}

func applyDefaults(item domain.Item) domain.Item {
	item.ID = defaults.ID
	item.Type = cmp.Or(item.Type, domain.ItemTypeTask)
	item.Status = cmp.Or(item.Status, domain.ItemStatusOpen)
	return item
}

func assertSameDueFields(t *testing.T, expected, actual domain.Item) {
	t.Helper()
	assert.Equal(t, lo.FromPtr(expected.DueAt).UTC(), lo.FromPtr(actual.DueAt).UTC())
	assert.Equal(t, lo.FromPtr(expected.EndAt).UTC(), lo.FromPtr(actual.EndAt).UTC())
	assert.Equal(t, expected.DueDate, actual.DueDate)
}

func TestToInstant(t *testing.T) {
	type testCase struct {
		Date           civil.Date
		Time, TimeZone string
		Expected       time.Time
	}
	runCases(t, "localTimes", func(t *testing.T, c testCase) {
		assert.Equal(t, c.Expected.UTC(), domain.ToInstant(c.Date, c.Time, loadLocation(c.TimeZone)))
	})
}

func TestSeriesDates(t *testing.T) {
	type testCase struct {
		Series   domain.Series
		From, To civil.Date
		Expected []civil.Date
	}
	runCases(t, "series", func(t *testing.T, c testCase) {
		assert.Equal(t, c.Expected, c.Series.ListDates(c.From, c.To))
	})
}

func TestCompleteItem(t *testing.T) {
	type testCase struct {
		Now          time.Time
		TimeZone     string
		Item         domain.Item
		ExpectedNext []domain.Item
	}
	runCases(t, "completions", func(t *testing.T, c testCase) {
		now, location := cmp.Or(c.Now, defaults.Now), loadLocation(c.TimeZone)
		completed, next := domain.CompleteItem(applyDefaults(c.Item), now, location)
		assert.Equal(t, domain.ItemStatusDone, completed.Status)
		require.Equal(t, len(c.ExpectedNext) > 0, next != nil)
		for _, expected := range c.ExpectedNext {
			assert.Equal(t, expected.ID, next.ID)
			assertSameDueFields(t, expected, *next)
			_, next = domain.CompleteItem(*next, now, location)
		}
	})
}

func TestLocalize(t *testing.T) {
	type testCase struct {
		TimeZone       string
		Item, Expected domain.Item
	}
	runCases(t, "localizations", func(t *testing.T, c testCase) {
		assertSameDueFields(t, c.Expected, c.Item.Localize(loadLocation(c.TimeZone)))
	})
}

func TestGetCurrentBillPeriod(t *testing.T) {
	type testCase struct {
		Bill       domain.Bill
		PaidMonths []string
		Today      civil.Date
		Expected   domain.BillPeriod
	}
	runCases(t, "bills", func(t *testing.T, c testCase) {
		payments := lo.Map(c.PaidMonths, func(month string, _ int) domain.BillPayment {
			return domain.NewBillPayment(c.Bill.ID, month, defaults.Now)
		})
		c.Expected.Bill = c.Bill
		assert.Equal(t, c.Expected, domain.GetCurrentBillPeriod(c.Bill, payments, c.Today))
	})
}

func TestGetBillStartMonth(t *testing.T) {
	type testCase struct {
		DueDay   int
		Today    civil.Date
		Expected string
	}
	runCases(t, "billStartMonths", func(t *testing.T, c testCase) {
		assert.Equal(t, c.Expected, domain.GetBillStartMonth(c.DueDay, c.Today))
	})
}

func TestBillPaymentIDIsDerived(t *testing.T) {
	testCase := decodeSection[struct{ Month, ExpectedID string }]("billPayment")
	assert.Equal(t, testCase.ExpectedID, domain.NewBillPayment(defaults.ID, testCase.Month, defaults.Now).ID.String())
}

func TestBuildAgenda(t *testing.T) {
	type testCase struct {
		Date     civil.Date
		TimeZone string
		Records  domain.AgendaRecords
		Expected map[string][]string
	}
	runCases(t, "agendas", func(t *testing.T, c testCase) {
		c.Records.Items = lo.Map(c.Records.Items, func(item domain.Item, _ int) domain.Item { return applyDefaults(item) })
		agenda := domain.BuildAgenda(c.Records, c.Date, loadLocation(c.TimeZone))
		getTitle := func(item domain.Item, _ int) string { return item.Title }
		actual := map[string][]string{
			"overdueTasks": lo.Map(agenda.OverdueTasks, getTitle),
			"dueTasks":     lo.Map(agenda.DueTasks, getTitle),
			"appointments": lo.Map(agenda.Appointments, getTitle),
			"bills":        lo.Map(agenda.Bills, func(period domain.BillPeriod, _ int) string { return period.Bill.Name }),
			"receivables":  lo.Map(agenda.Receivables, func(balance domain.ReceivableBalance, _ int) string { return balance.Receivable.PersonName }),
			"goals":        lo.Map(agenda.Goals, func(goal domain.Goal, _ int) string { return goal.Title }),
		}
		assert.Equal(t, c.Expected, lo.OmitBy(actual, func(_ string, titles []string) bool { return len(titles) == 0 }))
	})
}

func TestGetGoalProgress(t *testing.T) {
	type testCase struct {
		Items    []domain.Item
		Expected domain.GoalProgress
	}
	runCases(t, "goals", func(t *testing.T, c testCase) {
		for index := range c.Items {
			c.Items[index].ID, c.Items[index].GoalID = uuid.New(), &defaults.ID
		}
		unlinkedItem := applyDefaults(domain.Item{})
		assert.Equal(t, c.Expected, domain.GetGoalProgress(defaults.ID, append(c.Items, unlinkedItem)))
	})
}

func TestGetSavingsProgress(t *testing.T) {
	type testCase struct {
		Goal     domain.SavingsGoal
		Deposits []domain.SavingsDeposit
		Expected domain.SavingsProgress
	}
	runCases(t, "savings", func(t *testing.T, c testCase) {
		otherDeposit := domain.SavingsDeposit{SavingsGoalID: uuid.New(), AmountMinor: 700}
		today := domain.ToLocalDate(defaults.Now, jakarta)
		assert.Equal(t, c.Expected, domain.GetSavingsProgress(c.Goal, append(c.Deposits, otherDeposit), today))
	})
}

func TestGetReceivableBalance(t *testing.T) {
	type testCase struct {
		Receivable           domain.Receivable
		Repayments           []domain.Repayment
		ExpectedBalanceMinor int64
	}
	runCases(t, "receivables", func(t *testing.T, c testCase) {
		otherRepayment := domain.Repayment{ReceivableID: uuid.New(), AmountMinor: 700}
		actual := domain.GetReceivableBalance(c.Receivable, append(c.Repayments, otherRepayment))
		assert.Equal(t, c.ExpectedBalanceMinor, actual.BalanceMinor)
	})
}

func TestSummarizeSpending(t *testing.T) {
	type testCase struct {
		Transactions []domain.Transaction
		Expected     domain.Spending
	}
	runCases(t, "spending", func(t *testing.T, c testCase) {
		assert.Equal(t, c.Expected, domain.SummarizeSpending(c.Transactions))
	})
}

func TestFormatRupiah(t *testing.T) {
	for expected, amountMinor := range decodeSection[map[string]int64]("rupiah") {
		assert.Equal(t, expected, domain.FormatRupiah(amountMinor))
	}
}
