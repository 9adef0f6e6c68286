package reader_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
	"beres/server/internal/statement/document"
	"beres/server/internal/statement/reader"
)

const header = "Date,Description,Amount\n"

func readText(t *testing.T, text string, options domain.StatementOptions) (reader.Result, error) {
	source, err := document.Decode(t.Context(), []byte(text), "")
	require.NoError(t, err)
	return reader.Read(source, options)
}

func mustReadText(t *testing.T, text string, options ...domain.StatementOptions) *reader.Result {
	result, err := readText(t, text, lo.FirstOrEmpty(options))
	require.NoError(t, err)
	return &result
}

func getAmounts(result *reader.Result) []int64 {
	return lo.Map(result.Rows, func(row reader.Row, _ int) int64 { return row.AmountMinor })
}

func getDates(result *reader.Result) []string {
	return lo.Map(result.Rows, func(row reader.Row, _ int) string { return row.Date.String() })
}

func TestI3NumberFormats(t *testing.T) {
	actual := mustReadText(t, "Tanggal;Keterangan;Jumlah\n2027-01-01;Kopi;-3.000\n2027-01-02;Budi;25,000\n2027-01-03;Bunga;1.111,11\n2027-01-04;Sinta;Rp 1.000")
	assert.Equal(t, []int64{-300_000, 2_500_000, 111_111, 100_000}, getAmounts(actual))
}

func TestI4DateOrderIsDecidedOncePerFile(t *testing.T) {
	expected := []string{"2027-01-03", "2027-01-25"}
	assert.Equal(t, expected, getDates(mustReadText(t, header+"03/01/2027,Kopi,-1000\n25/01/2027,Teh,-2000")))
	assert.Equal(t, expected, getDates(mustReadText(t, header+"01/03/2027,Kopi,-1000\n01/25/2027,Teh,-2000")))
}

func TestI5FileWithoutHeaderKeepsItsFirstRow(t *testing.T) {
	actual := mustReadText(t, "15/01/2027,Transaksi debit,-25000\n16/01/2027,Gaji,9000000")
	assert.Equal(t, []int64{-2_500_000, 900_000_000}, getAmounts(actual))
}

func TestDateOrderOptionResolvesAmbiguousDates(t *testing.T) {
	actual := mustReadText(t, header+"01/02/2027,Kopi,-1000", domain.StatementOptions{DateOrder: new(domain.DateOrderMonthFirst)})
	assert.Equal(t, []string{"2027-01-02"}, getDates(actual))
}

func TestPeriodResolvesAmbiguousDates(t *testing.T) {
	actual := mustReadText(t, "Period: February 2027\n"+header+"01/02/2027,Kopi,-1000")
	assert.Equal(t, []string{"2027-02-01"}, getDates(actual))
}

func TestDatesWithoutAnyYearAreAmbiguous(t *testing.T) {
	_, err := readText(t, header+"28/12,Kopi,-1000", domain.StatementOptions{})
	require.ErrorContains(t, err, "ambiguous_year")
}

func TestYearOptionIsTheYearOfTheLatestRow(t *testing.T) {
	actual := mustReadText(t, header+"28/12,Kopi,-1000\n03/01,Teh,-2000", domain.StatementOptions{Year: new(2027)})
	assert.Equal(t, []string{"2026-12-28", "2027-01-03"}, getDates(actual))
}

func TestUnreadableRowsAreReported(t *testing.T) {
	for _, row := range []string{"2027-01-02,Teh,n/a", "2027-02-30,Teh,-2000", "2027-01-02,Teh,-25,000", ",Teh,-2000", "kemarin,Teh,-2000"} {
		actual := mustReadText(t, header+"2027-01-01,Kopi,-1000\n2027-01-01,Roti,-1000\n"+row+"\n2027-01-03,Susu,-3000")
		assert.Len(t, actual.Rows, 3, row)
		assert.Equal(t, 1, actual.CountSkipped(domain.SkipReasonUnreadable), row)
	}
}

func TestStrayQuoteDoesNotJoinRows(t *testing.T) {
	actual := mustReadText(t, header+"2027-01-01,\"Kopi,-1000\n2027-01-02,\"Teh\",-2000\n2027-01-03,Pizza 12\",-3000")
	assert.Equal(t, []int64{-100_000, -200_000, -300_000}, getAmounts(actual))
}

func TestMerchantNamedLikeATotalIsARow(t *testing.T) {
	actual := mustReadText(t, header+"2027-01-01,TOTAL BUAH SEGAR,-1000\n,Total,-1000")
	assert.Len(t, actual.Rows, 1)
	assert.Empty(t, actual.SkippedRows)
}

func TestRowsAfterAPossibleTotalAreReported(t *testing.T) {
	actual := mustReadText(t, header+"2027-01-01,Kopi,-1000\n,Total Buah Segar,-2000\n,Teh,-3000\n2027-01-02,Roti,-4000")
	assert.Equal(t, 2, actual.CountSkipped(domain.SkipReasonUnreadable))
}

func TestMissingRowFailsReconciliation(t *testing.T) {
	expected := reader.Reconciliation{Status: domain.ReconciliationStatusMismatched, DifferenceMinor: 50_000}
	for _, text := range []string{
		"Date,Description,Amount,Balance\n2027-01-01,Kopi,-1000,9000\n2027-01-02,Teh,-2000,6500",
		"Saldo Awal,10000\n" + header + "2027-01-01,Kopi,-1000\nSaldo Akhir,8500",
		"Total Debit,1500\n" + header + "2027-01-01,Kopi,-1000",
	} {
		assert.Equal(t, expected, mustReadText(t, text).Reconciliation, text)
	}
}

func TestBalancesGiveUnsignedAmountsTheirDirection(t *testing.T) {
	actual := mustReadText(t, "Saldo Awal,10000\nDate,Description,Amount,Balance\n2027-01-01,Budi,1000,9000\n2027-01-02,Budi,2000,11000")
	assert.Equal(t, []int64{-100_000, 200_000}, getAmounts(actual))
}

func TestCardExportHasPositivePurchases(t *testing.T) {
	actual := mustReadText(t, header+"2027-01-01,Kopi,1000\n2027-01-02,Teh,2000\n2027-01-03,PAYMENT - THANK YOU,-3000")
	assert.Equal(t, []int64{-100_000, -200_000, 300_000}, getAmounts(actual))
}

func TestLedgerOfSalesIsNotACardExport(t *testing.T) {
	actual := mustReadText(t, header+"2027-01-01,Kopi,1000\n2027-01-02,Teh,2000\n2027-01-03,Bayar supplier,-3000")
	assert.Equal(t, []int64{100_000, 200_000, -300_000}, getAmounts(actual))
}

func TestInvertSignsOptionSwapsDirections(t *testing.T) {
	actual := mustReadText(t, header+"2027-01-01,Kopi,-1000", domain.StatementOptions{InvertSigns: new(true)})
	assert.Equal(t, []int64{100_000}, getAmounts(actual))
}

func TestUndecidedColumnsAreReturnedForMapping(t *testing.T) {
	actual, err := readText(t, "A,B,X,Y\n2027-01-01,Kopi,-1000,-7000", domain.StatementOptions{})
	require.ErrorContains(t, err, "missing_column")
	assert.Equal(t, domain.StatementColumn{Header: "Y", Samples: []string{"-7000"}}, actual.Columns[3])
}

func TestMappingOutsideTheColumnsIsAMissingColumn(t *testing.T) {
	mapping := domain.ColumnMapping{Date: new(0), Description: []int{1}, Amount: new(9)}
	_, err := readText(t, header+"2027-01-01,Kopi,-1000", domain.StatementOptions{Mapping: &mapping})
	require.ErrorContains(t, err, "missing_column")
}
