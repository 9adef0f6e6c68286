package parser_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"beres/server/internal/parser"
)

func TestReports(t *testing.T) {
	for _, testCase := range []struct {
		text              string
		kind              parser.ReportKind
		subject, from, to string
	}{
		{"besok ada apa?", parser.ReportAgenda, "", "2027-01-12", "2027-01-12"},
		{"jadwal hari ini", parser.ReportAgenda, "", "2027-01-11", "2027-01-11"},
		{"what do I have on Friday?", parser.ReportAgenda, "", "2027-01-15", "2027-01-15"},
		{"what's on my calendar for this weekend", parser.ReportAgenda, "", "2027-01-16", "2027-01-17"},
		{"apa saja jadwal saya minggu depan", parser.ReportAgenda, "", "2027-01-18", "2027-01-24"},
		{"lusa gw sibuk gak", parser.ReportAgenda, "", "2027-01-13", "2027-01-13"},
		{"ada acara apa besok", parser.ReportAgenda, "", "2027-01-12", "2027-01-12"},
		{"what should I do today?", parser.ReportAgenda, "", "2027-01-11", "2027-01-11"},
		{"can you show my open tasks?", parser.ReportAgenda, "", "", ""},
		{"kapan ke dokter gigi?", parser.ReportAgenda, "dokter gigi", "", ""},
		{"kapan servis motor?", parser.ReportAgenda, "servis motor", "", ""},
		{"any overdue tasks?", parser.ReportOverdue, "", "", ""},
		{"tugas yang telat", parser.ReportOverdue, "", "", ""},
		{"tagihan yang belum dibayar", parser.ReportUnpaidBills, "", "", ""},
		{"list unpaid bills in chat", parser.ReportUnpaidBills, "", "", ""},
		{"listrik udah dibayar belum?", parser.ReportUnpaidBills, "listrik", "", ""},
		{"did I pay the rent?", parser.ReportUnpaidBills, "rent", "", ""},
		{"Budi masih utang berapa?", parser.ReportReceivables, "Budi", "", ""},
		{"how much does Sari owe me", parser.ReportReceivables, "Sari", "", ""},
		{"siapa aja yg masih ngutang", parser.ReportReceivables, "", "", ""},
		{"Dika udah bayar belum?", parser.ReportReceivables, "Dika", "", ""},
		{"how much did I spend on food this month?", parser.ReportSpending, "food", "2027-01-01", "2027-01-31"},
		{"rekap pengeluaran minggu ini", parser.ReportSpending, "", "2027-01-11", "2027-01-17"},
		{"Berapa total pengeluaran saya bulan lalu?", parser.ReportSpending, "", "2026-12-01", "2026-12-31"},
		{"kemarin abis berapa buat makan", parser.ReportSpending, "makan", "2027-01-10", "2027-01-10"},
		{"show my spending in November", parser.ReportSpending, "", "2026-11-01", "2026-11-30"},
		{"pengeluaran 7 hari terakhir", parser.ReportSpending, "", "2027-01-05", "2027-01-11"},
		{"what did I spend in the last 2 weeks?", parser.ReportSpending, "", "2026-12-29", "2027-01-11"},
		{"show my agenda for the next 3 days", parser.ReportAgenda, "", "2027-01-11", "2027-01-14"},
		{"tabungan umroh udah berapa?", parser.ReportSavings, "umroh", "", ""},
		{"how much have I saved for the wedding?", parser.ReportSavings, "wedding", "", ""},
		{"gimana progres goal aku?", parser.ReportGoals, "", "", ""},
		{"apa aja yang harus dibeli", parser.ReportGroceries, "", "", ""},
		{"what's on my shopping list", parser.ReportGroceries, "", "", ""},
		{"what do I need to buy?", parser.ReportGroceries, "", "", ""},
		{"plat mobil berapa?", parser.ReportMemory, "plat mobil", "", ""},
		{"Rina alergi apa?", parser.ReportMemory, "Rina alergi", "", ""},
		{"what's the wifi password?", parser.ReportMemory, "wifi password", "", ""},
		{"what do you know about Rina?", parser.ReportMemory, "Rina", "", ""},
		{"tell me my appointments for tomorrow", parser.ReportAgenda, "", "2027-01-12", "2027-01-12"},
		{"bisa tampilkan jadwal besok?", parser.ReportAgenda, "", "2027-01-12", "2027-01-12"},
		{"remind me what i have tomorrow", parser.ReportAgenda, "", "2027-01-12", "2027-01-12"},
		{"besok kosong gak", parser.ReportAgenda, "", "2027-01-12", "2027-01-12"},
		{"ringkasan hari ini", parser.ReportAgenda, "", "2027-01-11", "2027-01-11"},
		{"what do i owe", parser.ReportUnpaidBills, "", "", ""},
		{"berapa yang aku keluarkan untuk bensin bulan ini", parser.ReportSpending, "bensin", "2027-01-01", "2027-01-31"},
		{"sisa tabungan umroh", parser.ReportSavings, "umroh", "", ""},
		{"where did i park", parser.ReportMemory, "park", "", ""},
		{"besok hujan gak?", parser.ReportUnknown, "", "", ""},
		{"what is the capital of France?", parser.ReportUnknown, "", "", ""},
	} {
		t.Run(testCase.text, func(t *testing.T) {
			expected := &parser.Report{Kind: testCase.kind, Subject: testCase.subject}
			if testCase.from != "" {
				expected.From, expected.To = parseDate(testCase.from), parseDate(testCase.to)
			}

			assert.Equal(t, parser.Result{Items: []parser.Item{}, Report: expected}, parser.Parse(testCase.text, monday))
		})
	}
}

func TestHelpRequestIsAGreeting(t *testing.T) {
	for _, text := range []string{"help", "kamu bisa apa aja?", "what can you do?", "mau nanya dong"} {
		assert.Equal(t, parser.Result{Items: []parser.Item{}, SmallTalk: parser.SmallTalkGreeting}, parser.Parse(text, monday), text)
	}
}
