package temporal_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/parser/temporal"
	"beres/server/internal/parser/token"
)

var monday = time.Date(2027, time.January, 11, 10, 0, 0, 0, time.FixedZone("WIB", 7*3600))

func formatOccurrence(expression temporal.Expression) string {
	occurrence := expression.Resolve(monday, 0)
	text := occurrence.Date.String()
	if !occurrence.Start.IsZero() {
		text = occurrence.Start.Format("2006-01-02 15:04")
	}
	if !occurrence.End.IsZero() {
		text += " for " + occurrence.End.Sub(occurrence.Start).String()
	}
	return strings.TrimSpace(text + " " + expression.Repeat())
}

func TestResolve(t *testing.T) {
	for text, expected := range map[string]string{
		"lusa":                             "2027-01-13",
		"Senin":                            "2027-01-11",
		"Senin jam 9 pagi":                 "2027-01-18 09:00",
		"hari Minggu depan":                "2027-01-24",
		"minggu depan":                     "2027-01-18",
		"a week from Friday":               "2027-01-22",
		"malam Minggu":                     "2027-01-16 19:00",
		"next weekend":                     "2027-01-23",
		"akhir bulan depan":                "2027-02-28",
		"tanggal 5":                        "2027-02-05",
		"29 Februari":                      "2028-02-29",
		"on the twenty first of march":     "2027-03-21",
		"5/3/28":                           "2028-03-05",
		"2027-03-05":                       "2027-03-05",
		"satu setengah jam lagi":           "2027-01-11 11:30",
		"in 1 hr":                          "2027-01-11 11:00",
		"2 hr lagi":                        "2027-01-13",
		"jam 8":                            "2027-01-11 20:00",
		"jam 08.00":                        "2027-01-12 08:00",
		"setengah 1":                       "2027-01-11 12:30",
		"besok jam 1/2 8":                  "2027-01-12 07:30",
		"besok jam 8 kurang seperempat":    "2027-01-12 07:45",
		"besok jam 12 malam":               "2027-01-13 00:00",
		"nanti malam jam 2":                "2027-01-12 02:00",
		"tomorrow at nine oh five p.m.":    "2027-01-12 21:05",
		"besok 14.00 WIT":                  "2027-01-12 12:00",
		"from 11 to 1pm":                   "2027-01-11 11:00 for 2h0m0s",
		"jam 22.00-06.00":                  "2027-01-11 22:00 for 8h0m0s",
		"jam 2 selama satu jam 30 menit":   "2027-01-11 14:00 for 1h30m0s",
		"tiap hari jam 7":                  "2027-01-12 07:00 daily",
		"senin-jumat jam 6":                "2027-01-12 06:00 weekdays",
		"besok Senin":                      "2027-01-18",
		"sesuk jam 7 esuk":                 "2027-01-12 07:00",
		"by EOD besok":                     "2027-01-12",
		"by end of week":                   "2027-01-15",
		"2moro 4p":                         "2027-01-12 16:00",
		"tgl 20-1":                         "2027-01-20",
		"3.2.2027":                         "2027-02-03",
		"besok jam set 8":                  "2027-01-12 07:30",
		"habis isya":                       "2027-01-11 19:00",
		"jam 19.30 s/d selesai":            "2027-01-11 19:30",
		"jam 3 sejam":                      "2027-01-11 15:00 for 1h0m0s",
		"tiap minggu jam 7":                "2027-01-17 07:00 weekly",
		"setiap habis subuh":               "2027-01-12 05:00 daily",
		"Friday's":                         "2027-01-15",
		"in 30m":                           "2027-01-11 10:30",
		"in 1h30m":                         "2027-01-11 11:30",
		"in a half hour":                   "2027-01-11 10:30",
		"besok half 7":                     "2027-01-12 07:30",
		"besok jam 0930":                   "2027-01-12 09:30",
		"645 pm":                           "2027-01-11 18:45",
		"jam 4-an":                         "2027-01-11 16:00",
		"malming":                          "2027-01-16 19:00",
		"tanggal dua lima":                 "2027-01-25",
		"on 8/19":                          "2027-08-19",
		"2 hari sebelum tgl 20":            "2027-01-18",
		"in a month and two days":          "2027-02-13",
		"third Monday of March":            "2027-03-15",
		"Jumat terakhir bulan ini":         "2027-01-29",
		"Senin bulan depan":                "2027-02-01",
		"1 Mei dua ribu dua puluh delapan": "2028-05-01",
		"tiap minggu":                      "2027-01-11 weekly",
		"tiap minggu pagi":                 "2027-01-17 08:00 weekly",
		"on the last day of every month":   "2027-01-31 monthly",
		"setiap tanggal tujuh belas maret": "2027-03-17 yearly",
	} {
		t.Run(text, func(t *testing.T) {
			tokens, expressions := temporal.Recognize(token.Tokenize(text), nil)

			require.Len(t, expressions, len(tokens), "every token is temporal")
			var merged temporal.Expression
			for _, expression := range expressions {
				merged.Merge(&expression)
			}
			assert.Equal(t, expected, formatOccurrence(merged))
		})
	}
}

func TestNamesAndQuantitiesAreNotTemporal(t *testing.T) {
	for _, text := range []string{
		"Pasar Minggu", "jam dinding", "makan siang", "movie night", "weekly report", "novel Senin Pagi", "send it to May", "the sun room",
		"Jl. 17 Agustus", "RT 03/05", "versi 3.15", "slide 10-12", "1/2 kg", "hotel 2 malam", "on the 2nd floor", "the first article", "jam 25",
	} {
		t.Run(text, func(t *testing.T) {
			_, expressions := temporal.Recognize(token.Tokenize(text), nil)

			assert.Empty(t, expressions)
		})
	}
}

func TestUnsupportedRepeat(t *testing.T) {
	for _, text := range []string{
		"every 2 weeks", "3 bulan sekali", "every other Friday", "every first Monday of the month", "tiap Sabtu kedua", "3x sehari",
		"tiap hari kecuali Minggu",
	} {
		t.Run(text, func(t *testing.T) {
			_, expressions := temporal.Recognize(token.Tokenize(text), nil)

			require.Len(t, expressions, 1)
			assert.True(t, expressions[0].IsUnsupportedRepeat)
		})
	}
}
