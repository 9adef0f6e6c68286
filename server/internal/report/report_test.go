package report_test

import (
	"encoding/json"
	"strings"
	"testing"
	"unicode/utf16"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
	"beres/server/internal/parser"
	"beres/server/internal/records"
	"beres/server/internal/report"
	"beres/server/internal/servertest"
)

type reportCase struct {
	name     string
	query    parser.Report
	expected string
}

func buildReport(t *testing.T, phone *servertest.Device, locale domain.Locale, query parser.Report) (text string) {
	require.NoError(t, phone.Server.Store.Read(t.Context(), phone.UserID, func(tx *records.Tx) (err error) {
		text, err = report.Build(t.Context(), tx, domain.Profile{Locale: locale, TimeZone: servertest.TimeZone}, query)
		return err
	}))
	return text
}

func runCases(t *testing.T, phone *servertest.Device, locale domain.Locale, cases []reportCase) {
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, buildReport(t, phone, locale, testCase.query))
		})
	}
}

func TestAgendaReports(t *testing.T) {
	runCases(t, signInWithRecords(t), domain.LocaleEn, []reportCase{
		{"today", parser.Report{Kind: parser.ReportAgenda}, "Overdue\n• Servis AC · Fri 8 Jan\n\n" +
			"Appointments\n• Rapat · 14:00\n\nTasks\n• Vitamin · 08:00\n\n" +
			"Bills\n• Internet · Rp300.000 · was due Tue 5 Jan\n• Listrik · Rp350.000 · due Thu 14 Jan\n\n" +
			"Owed to you\n• Budi · Rp400.000 · tiket · was due yesterday\n\nGoals\n• Lari 10K · deadline Mon 18 Jan"},
		{"tomorrow expands repeats", parser.Report{Kind: parser.ReportAgenda, From: servertest.GetJanuaryDate(12), To: servertest.GetJanuaryDate(12)}, "Tasks\n• Vitamin · tomorrow 08:00"},
		{"a future range", parser.Report{Kind: parser.ReportAgenda, From: servertest.GetJanuaryDate(14), To: servertest.GetJanuaryDate(15)}, "Appointments\n• Dokter gigi · Fri 15 Jan 10:00\n\n" +
			"Tasks\n• Vitamin · Thu 14 Jan 08:00\n• Vitamin · Fri 15 Jan 08:00\n\nBills\n• Listrik · Rp350.000 · due Thu 14 Jan"},
		{"a range with today includes what is overdue", parser.Report{Kind: parser.ReportAgenda, From: servertest.GetJanuaryDate(7), To: servertest.GetJanuaryDate(11)}, "Overdue\n• Servis AC · Fri 8 Jan\n\n" +
			"Appointments\n• Rapat · today 14:00\n\nTasks\n• Vitamin · today 08:00\n\n" +
			"Bills\n• Internet · Rp300.000 · was due Tue 5 Jan\n\nOwed to you\n• Budi · Rp400.000 · tiket · was due yesterday"},
		{"a subject with no period", parser.Report{Kind: parser.ReportAgenda, Subject: "dentist"}, "Here's what I found:\n• Dokter gigi · Fri 15 Jan 10:00"},
		{"a subject outside the period", parser.Report{Kind: parser.ReportAgenda, Subject: "meeting", From: servertest.GetJanuaryDate(12), To: servertest.GetJanuaryDate(12)},
			"I found nothing for “meeting”.\n\nTasks\n• Vitamin · tomorrow 08:00"},
		{"overdue", parser.Report{Kind: parser.ReportOverdue}, "Overdue\n• Servis AC · Fri 8 Jan\n• Vitamin · today 08:00\n\n" +
			"Bills\n• Internet · Rp300.000 · was due Tue 5 Jan\n\nOwed to you\n• Budi · Rp400.000 · tiket · was due yesterday"},
	})
}

func TestMoneyReports(t *testing.T) {
	runCases(t, signInWithRecords(t), domain.LocaleEn, []reportCase{
		{"unpaid bills", parser.Report{Kind: parser.ReportUnpaidBills},
			"You have Rp650.000 in unpaid bills:\n• Internet · Rp300.000 · was due Tue 5 Jan\n• Listrik · Rp350.000 · due Thu 14 Jan"},
		{"a paid bill", parser.Report{Kind: parser.ReportUnpaidBills, Subject: "water"}, "Nothing to pay for water through 31 Jan."},
		{"receivables", parser.Report{Kind: parser.ReportReceivables},
			"You're still owed Rp450.000:\n• Budi · Rp400.000 · tiket · was due yesterday\n• Sari · Rp50.000"},
		{"a debtor by relation", parser.Report{Kind: parser.ReportReceivables, Subject: "istri"}, "You're still owed Rp50.000:\n• Sari · Rp50.000"},
		{"an unknown debtor", parser.Report{Kind: parser.ReportReceivables, Subject: "Andi"}, "I found nothing owed by Andi."},
		{"spending", parser.Report{Kind: parser.ReportSpending}, "You spent Rp195.000 this month:\n• Transport · Rp120.000\n• Food · Rp75.000"},
		{"spending in a period", parser.Report{Kind: parser.ReportSpending, From: servertest.GetJanuaryDate(-30), To: servertest.GetJanuaryDate(0)}, "You spent Rp9.000 in December 2026:\n• Other · Rp9.000"},
		{"a category", parser.Report{Kind: parser.ReportSpending, Subject: "makan"}, "You spent Rp75.000 on Food this month."},
		{"a part of a category", parser.Report{Kind: parser.ReportSpending, Subject: "bensin"},
			"You spent Rp120.000 on Transport this month.\n\nEntries that mention “bensin” come to Rp100.000."},
		{"a merchant", parser.Report{Kind: parser.ReportSpending, Subject: "Starbucks"}, "You spent Rp50.000 on Starbucks this month."},
		{"an unknown merchant", parser.Report{Kind: parser.ReportSpending, Subject: "Zara"}, "No spending on Zara recorded this month."},
		{"savings", parser.Report{Kind: parser.ReportSavings, Subject: "umrah"},
			"You've saved Rp3.000.000:\n• Umroh · Rp3.000.000 of Rp30.000.000 (10%) · Rp9.000.000 a month to finish by 31 Mar"},
	})
}

func TestIndonesianReports(t *testing.T) {
	runCases(t, signInWithRecords(t), domain.LocaleID, []reportCase{
		{"agenda", parser.Report{Kind: parser.ReportAgenda, From: servertest.GetJanuaryDate(12), To: servertest.GetJanuaryDate(12)}, "Tugas\n• Vitamin · besok 08.00"},
		{"goals", parser.Report{Kind: parser.ReportGoals}, "Targetmu:\n• Lari 10K · 1 dari 2 tugas (50%) · tenggat Senin 18 Jan"},
		{"groceries", parser.Report{Kind: parser.ReportGroceries}, "Daftar belanjamu:\n• Susu"},
		{"memory", parser.Report{Kind: parser.ReportMemory, Subject: "plat mobil"}, "Ini yang kuingat:\n• Mobil · plat B 1234 XYZ"},
	})
}

func TestEveryReportOfAnEmptyAccountHasAMessage(t *testing.T) {
	phone := signInWithRecords(t).Server.SignIn("empty@example.com")
	for kind, expected := range map[parser.ReportKind]string{
		parser.ReportAgenda:      "Nothing due today",
		parser.ReportOverdue:     "Nothing is overdue",
		parser.ReportUnpaidBills: "no bills yet",
		parser.ReportReceivables: "Nobody owes you money",
		parser.ReportSpending:    "No spending recorded this month",
		parser.ReportSavings:     "no savings goals",
		parser.ReportGoals:       "no active goals",
		parser.ReportGroceries:   "grocery list is empty",
		parser.ReportMemory:      "nothing in Memory",
		parser.ReportUnknown:     "You can ask me things like",
	} {
		assert.Contains(t, buildReport(t, phone, domain.LocaleEn, parser.Report{Kind: kind}), expected)
	}
}

func TestLongReportFitsInAMessageAndKeepsEverySection(t *testing.T) {
	phone := signInWithRecords(t)
	phone.Create(lo.Times(50, func(int) domain.Record {
		return servertest.NewItem(domain.ItemTypeTask, strings.Repeat("😀", 100), domain.Schedule{DueDate: servertest.GetJanuaryDate(11)})
	})...)
	actual := buildReport(t, phone, domain.LocaleEn, parser.Report{Kind: parser.ReportAgenda})
	assert.LessOrEqual(t, len(utf16.Encode([]rune(actual))), 2000)
	assert.Regexp(t, `(?s)and \d+ more\n\nBills.*Goals`, actual)
}

func loadToday(t *testing.T, phone *servertest.Device) (today report.Today) {
	require.NoError(t, phone.Server.Store.Read(t.Context(), phone.UserID, func(tx *records.Tx) (err error) {
		today, err = report.LoadToday(t.Context(), tx, lo.Must(tx.GetProfile(t.Context())))
		return err
	}))
	return today
}

func TestTodayListsAnOccurrenceUnderItsRecordID(t *testing.T) {
	phone := signInWithRecords(t)
	meeting, _ := lo.Find(servertest.List[domain.Item](phone), func(item domain.Item) bool { return item.Title == "Rapat" })

	expected := report.TodayItem{ID: meeting.ID.String(), Title: "Rapat", DueDate: "2027-01-11", DueAt: "2027-01-11T14:00:00+07:00", Repeat: "weekly"}
	assert.Equal(t, []report.TodayItem{expected}, loadToday(t, phone).Appointments)
}

func TestTodayHasNoMemoryEntryOrTransaction(t *testing.T) {
	actual := lo.Must(json.Marshal(loadToday(t, signInWithRecords(t))))

	assert.NotRegexp(t, "XYZ|STARBUCKS", string(actual))
}
