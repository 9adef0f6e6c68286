package parser_test

import (
	"strings"
	"testing"
	"time"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/parser"
)

var (
	jakarta = lo.Must(time.LoadLocation("Asia/Jakarta"))
	// monday is the default time at which a message is typed.
	monday = parseInstant("2027-01-11 10:00")
)

func parseInstant(text string) time.Time {
	return lo.Must(time.ParseInLocation("2006-01-02 15:04", text, jakarta))
}

func parseDate(text string) civil.Date {
	return lo.Must(civil.ParseDate(text))
}

func assertItems(t *testing.T, text string, expected ...parser.Item) {
	t.Helper()
	assert.Equal(t, parser.Result{Items: expected}, parser.Parse(text, monday))
}

func TestMixedMessageGivesGroceriesAndAnAppointment(t *testing.T) {
	assertItems(t, "beli susu, telur and call dentist tomorrow 10am",
		parser.Item{Type: parser.TypeGrocery, Title: "susu"},
		parser.Item{Type: parser.TypeGrocery, Title: "telur"},
		parser.Item{Type: parser.TypeAppointment, Title: "call dentist", DueAt: parseInstant("2027-01-12 10:00")})
}

func TestP1NamesAreNotDates(t *testing.T) {
	assertItems(t, "top up e-money, ke Pasar Minggu beli martabak",
		parser.Item{Type: parser.TypeTask, Title: "top up e-money"},
		parser.Item{Type: parser.TypeTask, Title: "ke Pasar Minggu beli martabak"})
}

func TestP2FractionIsNotADate(t *testing.T) {
	assertItems(t, "beli telur 1/2 kg", parser.Item{Type: parser.TypeGrocery, Title: "telur 1/2 kg"})
}

func TestP3RelativeDateCountsFromTheLocalTimeOfTyping(t *testing.T) {
	typedAt := time.Date(2027, time.January, 10, 23, 30, 0, 0, time.UTC).In(jakarta)

	actual := parser.Parse("besok jam 9 rapat", typedAt).Items

	assert.Equal(t, []parser.Item{{Type: parser.TypeAppointment, Title: "rapat", DueAt: parseInstant("2027-01-12 09:00")}}, actual)
}

func TestP4PassedMorningHourIsTomorrow(t *testing.T) {
	actual := parser.Parse("minum obat jam 9 pagi", parseInstant("2027-01-11 09:05")).Items

	assert.Equal(t, []parser.Item{{Type: parser.TypeTask, Title: "minum obat", DueAt: parseInstant("2027-01-12 09:00")}}, actual)
}

func TestExplicitPastTimeIsKept(t *testing.T) {
	assertItems(t, "hari ini jam 7 pagi minum obat", parser.Item{Type: parser.TypeTask, Title: "minum obat", DueAt: parseInstant("2027-01-11 07:00")})
}

func TestImpossibleDateStaysInTheTitle(t *testing.T) {
	assertItems(t, "bayar pajak 31 Feb jam 9",
		parser.Item{Type: parser.TypeTask, Title: "bayar pajak 31 Feb jam 9", Warnings: []parser.Warning{parser.WarningImpossibleDate}})
}

func TestUnsupportedRepeatStaysInTheTitle(t *testing.T) {
	assertItems(t, "clean the tank every 2 weeks",
		parser.Item{Type: parser.TypeTask, Title: "clean the tank every 2 weeks", Warnings: []parser.Warning{parser.WarningUnsupportedRepeat}})
}

func TestClampedMonthlyRepeatKeepsTheTypedDay(t *testing.T) {
	actual := parser.Parse("bayar kos tiap tanggal 31", parseInstant("2027-02-03 10:00")).Items

	expected := parser.Item{Type: parser.TypeTask, Title: "bayar kos", DueDate: parseDate("2027-02-28"), Repeat: parser.RepeatMonthly, RepeatDay: 31}
	assert.Equal(t, []parser.Item{expected}, actual)
}

func TestTextOverTheTitleLimitGoesToNotes(t *testing.T) {
	text := "tulis" + strings.Repeat(" lorem ipsum", 30)

	actual := parser.Parse(text, monday).Items

	require.Len(t, actual, 1)
	assert.Len(t, actual[0].Title, 197)
	assert.Equal(t, text, actual[0].Title+" "+actual[0].Notes)
}

func TestUnlistedHeadingGoesToNotes(t *testing.T) {
	assertItems(t, "persiapan camping:\n- cek tenda", parser.Item{Type: parser.TypeTask, Title: "cek tenda", Notes: "persiapan camping"})
}

func TestEmptyListEntryGivesNoItem(t *testing.T) {
	assertItems(t, "belanja:\n- telur\n-\ndan", parser.Item{Type: parser.TypeGrocery, Title: "telur"})
}

func TestWordsBeforeTheBuyingVerbGoToNotes(t *testing.T) {
	assertItems(t, "pulang kerja beli susu", parser.Item{Type: parser.TypeGrocery, Title: "susu", Notes: "pulang kerja"})
}

func TestPastedInvitationIsOneAppointment(t *testing.T) {
	assertItems(t, "Rapat PKK\nHari: Sabtu, 16 Januari\nPukul: 16.00\nTempat: Balai RW",
		parser.Item{Type: parser.TypeAppointment, Title: "Rapat PKK Tempat: Balai RW", DueAt: parseInstant("2027-01-16 16:00")})
}

func TestReceivableTitleIsItsPurpose(t *testing.T) {
	assertItems(t, "Reno owes me 120rb buat tiket futsal",
		parser.Item{Type: parser.TypeReceivable, Title: "tiket futsal", PersonName: "Reno", AmountMinor: 120_000_00})
}

func TestMakingAnArtifactIsATask(t *testing.T) {
	assertItems(t, "buat presentasi besok jam 9", parser.Item{Type: parser.TypeTask, Title: "buat presentasi", DueAt: parseInstant("2027-01-12 09:00")})
}

func TestIncomeIsNotAnExpense(t *testing.T) {
	assertItems(t, "dapet bonus 2jt", parser.Item{Type: parser.TypeTask, Title: "dapet bonus 2jt"})
}

func TestRoutineTitleParsesAsItsInstruction(t *testing.T) {
	groceries := parser.Result{Items: []parser.Item{{Type: parser.TypeGrocery, Title: "telur"}, {Type: parser.TypeGrocery, Title: "beras"}}}
	tomorrow := parseDate("2027-01-12")
	for text, expected := range map[string]parser.Result{
		"tiap Sabtu tambah belanja telur dan beras":              groceries,
		"every Saturday add telur and beras to my shopping list": groceries,
		"every Friday list unpaid bills in chat":                 {Items: []parser.Item{}, Report: &parser.Report{Kind: parser.ReportUnpaidBills}},
		"weekly recap of my spending every Sunday":               {Items: []parser.Item{}, Report: &parser.Report{Kind: parser.ReportSpending}},
		"tiap malam kasih tau jadwal besok":                      {Items: []parser.Item{}, Report: &parser.Report{Kind: parser.ReportAgenda, From: tomorrow, To: tomorrow}},
	} {
		t.Run(text, func(t *testing.T) {
			items := parser.Parse(text, monday).Items

			require.Len(t, items, 1)
			require.Equal(t, parser.TypeRoutine, items[0].Type)
			assert.Equal(t, expected, parser.Parse(items[0].Title, monday))
		})
	}
}

func TestSmallTalk(t *testing.T) {
	for text, expected := range map[string]parser.SmallTalk{
		"pagi":                       parser.SmallTalkGreeting,
		"halo Beres, apa kabar?":     parser.SmallTalkGreeting,
		"Good evening!":              parser.SmallTalkGreeting,
		"makasih yaa udah diingetin": parser.SmallTalkThanks,
		"thanks for your help":       parser.SmallTalkThanks,
		"makasih Rina":               parser.SmallTalkThanks,
		"no thanks":                  parser.SmallTalkThanks,
		"gak jadi deh":               parser.SmallTalkThanks,
		"oke sip":                    parser.SmallTalkThanks,
		"👍":                          parser.SmallTalkThanks,
		"aku lagi sedih":             "",
		"...":                        "",
	} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, parser.Result{Items: []parser.Item{}, SmallTalk: expected}, parser.Parse(text, monday))
		})
	}
}

func TestGreetingIsNotATimeOfDay(t *testing.T) {
	assertItems(t, "Pagi, besok cuci motor", parser.Item{Type: parser.TypeTask, Title: "cuci motor", DueDate: parseDate("2027-01-12")})
}
