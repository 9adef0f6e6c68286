package translation

import (
	"io/fs"
	"regexp"
	"slices"
	"testing"

	"cloud.google.com/go/civil"
	"github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"beres/server/internal/domain"
)

// listTemplateFields returns the sorted template fields of each message of locale.
func listTemplateFields(locale domain.Locale) map[string][]string {
	fieldPattern := regexp.MustCompile(`{{\.\w+}}`)
	fieldsByID := map[string][]string{}
	for _, path := range lo.Must(fs.Glob(messageFiles, "messages/*."+string(locale)+".json")) {
		file := lo.Must(i18n.ParseMessageFileBytes(lo.Must(messageFiles.ReadFile(path)), path, nil))
		for _, message := range file.Messages {
			fieldsByID[message.ID] = slices.Compact(slices.Sorted(slices.Values(fieldPattern.FindAllString(message.Other, -1))))
		}
	}
	return fieldsByID
}

func TestLanguagesHaveTheSameMessagesAndFields(t *testing.T) {
	assert.Equal(t, listTemplateFields(domain.LocaleEn), listTemplateFields(domain.LocaleID))
}

func TestTranslateDoesNotEvaluateValues(t *testing.T) {
	assert.Equal(t, "on {{.Day}} <b>", New(domain.LocaleEn).Translate("date.onDay", Data{"Day": "{{.Day}} <b>"}))
}

func TestUnknownLocaleUsesEnglish(t *testing.T) {
	assert.Equal(t, "today", New("").Translate("date.today", nil))
}

func TestFormatPeriod(t *testing.T) {
	today := civil.Date{Year: 2027, Month: 1, Day: 11}
	for _, testCase := range []struct{ from, to, expectedEnglish, expectedIndonesian string }{
		{"2027-01-11", "2027-01-11", "today", "hari ini"},
		{"2027-01-12", "2027-01-12", "tomorrow", "besok"},
		{"2027-01-15", "2027-01-15", "on Fri 15 Jan", "pada Jumat 15 Jan"},
		{"2027-01-01", "2027-01-31", "this month", "bulan ini"},
		{"2026-12-01", "2026-12-31", "in December 2026", "bulan Desember 2026"},
		{"2026-12-28", "2027-01-03", "from 28 Dec 2026 to 3 Jan", "dari 28 Des 2026 sampai 3 Jan"},
	} {
		from, to := lo.Must(civil.ParseDate(testCase.from)), lo.Must(civil.ParseDate(testCase.to))
		assert.Equal(t, testCase.expectedEnglish, New(domain.LocaleEn).FormatPeriod(from, to, today))
		assert.Equal(t, testCase.expectedIndonesian, New(domain.LocaleID).FormatPeriod(from, to, today))
	}
}

func TestFormatTimeUsesTheSeparatorOfTheLanguage(t *testing.T) {
	assert.Equal(t, "14:30", New(domain.LocaleEn).FormatTime("14:30"))
	assert.Equal(t, "14.30", New(domain.LocaleID).FormatTime("14:30"))
}
