package parser_test

import (
	"testing"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/parser"
)

func TestUpdates(t *testing.T) {
	friday := parseDate("2027-01-15")
	for text, expected := range map[string]parser.Update{
		"udah bayar listrik":                {Action: parser.ActionPayBill, Subject: "listrik"},
		"tagihan air sudah dibayar":         {Action: parser.ActionPayBill, Subject: "air"},
		"kos bulan ini udah lunas":          {Action: parser.ActionPayBill, Subject: "kos"},
		"I just paid the wifi bill":         {Action: parser.ActionPayBill, Subject: "wifi"},
		"I have paid the rent":              {Action: parser.ActionPayBill, Subject: "rent"},
		"Budi bayar 100rb":                  {Action: parser.ActionRepay, Subject: "Budi", AmountMinor: 100_000_00},
		"tadi pak Dedi nyicil utang 50rb":   {Action: parser.ActionRepay, Subject: "pak Dedi", AmountMinor: 50_000_00},
		"Sari paid me back 50k":             {Action: parser.ActionRepay, Subject: "Sari", AmountMinor: 50_000_00},
		"Budi udah lunas":                   {Action: parser.ActionRepay, Subject: "Budi"},
		"utang Dika lunas":                  {Action: parser.ActionRepay, Subject: "Dika"},
		"laporan udah selesai":              {Action: parser.ActionComplete, Subject: "laporan"},
		"udah kirim invoice":                {Action: parser.ActionComplete, Subject: "kirim invoice"},
		"mark the report as done":           {Action: parser.ActionComplete, Subject: "report"},
		"the tax return is done":            {Action: parser.ActionComplete, Subject: "tax return"},
		"finished the slides":               {Action: parser.ActionComplete, Subject: "slides"},
		"pindahin dokter ke Jumat":          {Action: parser.ActionReschedule, Subject: "dokter", Date: friday},
		"can you move dentist to Fri 3pm?":  {Action: parser.ActionReschedule, Subject: "dentist", Date: friday, Time: &civil.Time{Hour: 15}},
		"rapat besok diundur jadi jam 9":    {Action: parser.ActionReschedule, Subject: "rapat", Time: &civil.Time{Hour: 9}},
		"move the standup from 2pm to 4pm":  {Action: parser.ActionReschedule, Subject: "standup", Time: &civil.Time{Hour: 16}},
		"move gym from Monday to Friday":    {Action: parser.ActionReschedule, Subject: "gym", Date: friday},
		"postpone the report until Friday":  {Action: parser.ActionReschedule, Subject: "report", Date: friday},
		"hapus susu dari belanjaan":         {Action: parser.ActionCancel, Subject: "susu"},
		"listrik udah":                      {Action: parser.ActionPayBill, Subject: "listrik"},
		"udah transfer kos":                 {Action: parser.ActionPayBill, Subject: "kos"},
		"got 50k back from Sari":            {Action: parser.ActionRepay, Subject: "Sari", AmountMinor: 50_000_00},
		"cuci motor udah":                   {Action: parser.ActionComplete, Subject: "cuci motor"},
		"kelar laporan":                     {Action: parser.ActionComplete, Subject: "laporan"},
		"susu udah dibeli":                  {Action: parser.ActionComplete, Subject: "susu"},
		"laporan sudah saya kirim":          {Action: parser.ActionComplete, Subject: "laporan kirim"},
		"rapat jadi jam 3":                  {Action: parser.ActionReschedule, Subject: "rapat", Time: &civil.Time{Hour: 15}},
		"could we move the meeting to 4?":   {Action: parser.ActionReschedule, Subject: "meeting", Time: &civil.Time{Hour: 16}},
		"reschedule dentist for friday":     {Action: parser.ActionReschedule, Subject: "dentist", Date: friday},
		"ga usah ingetin bayar kos":         {Action: parser.ActionCancel, Subject: "bayar kos"},
		"hapus telur":                       {Action: parser.ActionCancel, Subject: "telur"},
		"batalin rapat":                     {Action: parser.ActionCancel, Subject: "rapat"},
		"batalin servis motor":              {Action: parser.ActionCancel, Subject: "servis motor"},
		"futsal gak jadi":                   {Action: parser.ActionCancel, Subject: "futsal"},
		"cancel tomorrow's meeting":         {Action: parser.ActionCancel, Subject: "meeting"},
		"hapus pengingat untuk bayar pajak": {Action: parser.ActionCancel, Subject: "bayar pajak"},
		"remove milk from my shopping list": {Action: parser.ActionCancel, Subject: "milk"},
	} {
		t.Run(text, func(t *testing.T) {
			actual := parser.Parse(text, monday)

			require.Len(t, actual.Updates, 1)
			actual.Updates[0].Fallback = nil
			assert.Equal(t, parser.Result{Items: []parser.Item{}, Updates: []parser.Update{expected}}, actual)
		})
	}
}

func TestShiftHasASignedLength(t *testing.T) {
	for text, expectedMinutes := range map[string]int{
		"undur rapat 1 jam":              60,
		"rapat dimajuin 30 menit":        -30,
		"tunda rapat 2 hari":             2 * 24 * 60,
		"push the rapat back by an hour": 60,
		"move rapat 15 minutes later":    15,
		"move rapat 1 hour earlier":      -60,
	} {
		t.Run(text, func(t *testing.T) {
			actual := parser.Parse(text, monday).Updates

			require.Len(t, actual, 1)
			actual[0].Fallback = nil
			assert.Equal(t, parser.Update{Action: parser.ActionReschedule, Subject: "rapat", ShiftMinutes: expectedMinutes}, actual[0])
		})
	}
}

func TestUpdateFallbackIsTheClauseAsAnItem(t *testing.T) {
	actual := parser.Parse("ojek bayar 20rb", monday).Updates

	require.Len(t, actual, 1)
	expected := &parser.Item{Type: parser.TypeExpense, Title: "ojek bayar", AmountMinor: 20_000_00, TransactionDate: parseDate("2027-01-11")}
	assert.Equal(t, expected, actual[0].Fallback)
}

func TestBoughtGroceriesAreCompletedSeparately(t *testing.T) {
	actual := parser.Parse("udah beli telur dan susu", monday).Updates

	assert.Equal(t, []string{"telur", "susu"}, lo.Map(actual, func(update parser.Update, _ int) string { return update.Subject }))
}

func TestItemsThatResembleUpdatesOrReports(t *testing.T) {
	for text, expected := range map[string]parser.ItemType{
		"udah bayar listrik 350rb":       parser.TypeExpense,
		"invoice PT Maju besok jam 10":   parser.TypeTask,
		"hapus foto lama":                parser.TypeTask,
		"lampu udah mati ganti":          parser.TypeTask,
		"selesai rapat telepon Budi":     parser.TypeTask,
		"geser lemari besok jam 4":       parser.TypeTask,
		"ringkasan bab 3":                parser.TypeTask,
		"mark the essays":                parser.TypeTask,
		"cancel the free trial":          parser.TypeTask,
		"batalin langganan netflix":      parser.TypeTask,
		"pindahin file ke drive besok":   parser.TypeTask,
		"laporan harus selesai Jumat":    parser.TypeTask,
		"tanya Budi kapan rapat":         parser.TypeTask,
		"cek tagihan listrik":            parser.TypeTask,
		"remind me to cancel the dinner": parser.TypeTask,
	} {
		t.Run(text, func(t *testing.T) {
			actual := parser.Parse(text, monday).Items

			require.Len(t, actual, 1)
			assert.Equal(t, expected, actual[0].Type)
		})
	}
}

func TestCancellationByTimeHasNoFallback(t *testing.T) {
	expected := parser.Update{Action: parser.ActionCancel, Subject: "3pm", Date: parseDate("2027-01-11"), Time: &civil.Time{Hour: 15}}

	assert.Equal(t, parser.Result{Items: []parser.Item{}, Updates: []parser.Update{expected}}, parser.Parse("cancel my 3pm", monday))
}

func TestEditThatNoUpdateCanMakeCreatesNothing(t *testing.T) {
	for _, text := range []string{"rename this reminder", "clear my calendar", "ubah pengingat itu"} {
		result := parser.Parse(text, monday)
		assert.Equal(t, parser.Result{Items: []parser.Item{}, Report: &parser.Report{Kind: parser.ReportUnknown}}, result, text)
	}
}

func TestEditOfAThingNamedLikeARecordIsATask(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"change the alarm battery": "task|change the alarm battery",
		"edit the event poster":    "task|edit the event poster",
	})
}
