package cell_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"pgregory.net/rapid"

	"beres/server/internal/domain"
	"beres/server/internal/statement/cell"
)

func TestParseAmount(t *testing.T) {
	for text, expected := range map[string]int64{
		"-Rp25.000": -2_500_000, "Rp. 1.500,-": 150_000, "(1,234.50)": -123_450, "1.000,00-": -100_000, "−12": -1200,
		"1,234.00 DB": -123_400, "355,000CR": 35_500_000, ".50": 50, "1 234,5": 123_450, "2.75E+04": 2_750_000,
		"1234.567": 123_457, "0.125": 13, "443.82999999999998": 44_383, "１２": 1200,
	} {
		actual, ok := cell.ParseAmount(text)
		require.True(t, ok, text)
		assert.Equal(t, expected, actual.GetSignedMinor(), text)
	}
}

func TestParseAmountRejectsOtherText(t *testing.T) {
	for _, text := range []string{"", "-", "NaN", "#DIV/0!", "about 100", "1,75%", "01/02", "1.23.456", "10:15", "1e99", "99999999999999999999"} {
		assert.False(t, cell.IsAmount(text), text)
	}
}

func TestParseAmountReadsBothNumberFormats(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		expected := rapid.Int64Range(0, 1e14).Draw(t, "minor")
		for locale, decimalSeparator := range map[language.Tag]string{language.Indonesian: ",", language.English: "."} {
			text := fmt.Sprintf("%s%s%02d", message.NewPrinter(locale).Sprint(expected/100), decimalSeparator, expected%100)
			actual, _ := cell.ParseAmount(text)
			assert.Equal(t, expected, actual.Minor, text)
		}
	})
}

func TestParseDate(t *testing.T) {
	for _, text := range []string{
		"2026-08-05", "2026-08-05T23:10:00+07:00", "20260805", "05082026", "05/08/26 09:35:37", "5.8.2026", "05-AGT-26",
		"Rabu, 5 Agustus 2026 07.57 WIB", "Aug 5th, 2026", "05Aug2026", "10:15 05/08/2026", "05/08", "05 Agu 10:15", "05 Agu 06 Agu",
	} {
		date, ok := cell.ParseDate(text)
		require.True(t, ok, text)
		assert.Equal(t, "2026-08-05", date.Resolve(domain.DateOrderDayFirst, 2026).String(), text)
	}
}

func TestParseDateRejectsOtherText(t *testing.T) {
	for _, text := range []string{"", "PEND", "31/02/2026", "29 Feb 2027", "Juli 2026", "07.57", "1.234.567", "21 Cineplex", "01/08 SALDO"} {
		assert.False(t, cell.IsDate(text), text)
	}
}
