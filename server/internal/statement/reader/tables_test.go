package reader_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
)

func TestExtraColumnsAreNotPartOfTheDescription(t *testing.T) {
	for _, text := range []string{
		"Date,Description,Amount,Remarks\n2027-01-01,Kopi,-1000,checked",
		"Date,Account,Name,Description,Amount\n2027-01-01,0011223344,SARI UTAMI,Kopi,-1000",
	} {
		assert.Equal(t, "Kopi", mustReadText(t, text).Rows[0].Description, text)
	}
}

func TestRemarksStayWithoutAnotherNamedDescription(t *testing.T) {
	actual := mustReadText(t, "Date,Transaction,Amount,Remarks\n2027-01-01,QRIS,-1000,Kopi")
	assert.Equal(t, "QRIS Kopi", actual.Rows[0].Description)
}

func TestEmptyDescriptionColumnIsAMissingColumn(t *testing.T) {
	_, err := readText(t, header+"2027-01-01,,-1000\n2027-01-02,,-2000", domain.StatementOptions{})
	require.ErrorContains(t, err, "missing_column")
}

func TestDatedBalancesAndSubtotalsAreNotRows(t *testing.T) {
	for _, label := range []string{"BALANCE CARRIED FORWARD", "SUB TOTAL", "Subtotal", "Saldo Akhir Bulan Ini"} {
		assert.Len(t, mustReadText(t, header+"2027-01-01,Kopi,-1000\n2027-01-31,"+label+",9000").Rows, 1, label)
	}
}

func TestFiguresUnderSummaryLabelsAreNotRows(t *testing.T) {
	actual := mustReadText(t, header+"2027-01-01,Kopi,-1000\nSaldo Awal,Total Debit,Saldo Akhir\n900000,1000,899000")
	assert.Empty(t, actual.SkippedRows)
	assert.Equal(t, domain.ReconciliationStatusMatched, actual.Reconciliation.Status)
}

func TestUndatedRowWithAPaymentMethodIsNotATotal(t *testing.T) {
	actual := mustReadText(t, "Date,Description,Method,Amount\n2027-01-01,,,\n,Total Buah Segar,Cash,-1000\n,Kopi,Cash,-2000")
	assert.Equal(t, []int64{-100_000, -200_000}, getAmounts(actual))
}

func TestStatusCanFollowOtherWords(t *testing.T) {
	actual := mustReadText(t, "Date,Description,Amount,Status\n2027-01-01,Budi,-1000,Transfer gagal\n2027-01-02,Budi,-2000,Transfer berhasil")
	assert.Equal(t, []int64{-200_000}, getAmounts(actual))
}

func TestMarkInParenthesesIsNotAMinus(t *testing.T) {
	actual := mustReadText(t, header+"2027-01-01,Budi,1000 (D)\n2027-01-02,Budi,2000 (K)")
	assert.Equal(t, []int64{-100_000, 200_000}, getAmounts(actual))
}

func TestEachAccountHasItsOwnRunningBalance(t *testing.T) {
	const columns = "\nDate,Description,Amount,Balance\n"
	actual := mustReadText(t, "No. Rekening: 7001112223"+columns+"2027-01-01,Kopi,-1000,9000\n2027-01-02,Teh,-2000,7000\n"+
		"No. Rekening: 7001119999"+columns+"2027-01-01,Roti,-3000,50000")
	assert.Equal(t, domain.ReconciliationStatusMatched, actual.Reconciliation.Status)
}

func TestCurrencyInATitleAppliesToThatAccountOnly(t *testing.T) {
	actual := mustReadText(t, "Tabungan (USD) 7001112223\n"+header+"2027-01-01,Hosting,-12.50\n"+
		"No. Rekening: 7001119999\n"+header+"2027-01-01,Kopi,-1000")
	assert.Equal(t, []int64{-100_000}, getAmounts(actual))
}

func TestCurrencyInAnAdvertisementIsIgnored(t *testing.T) {
	actual := mustReadText(t, "Buka tabungan USD sekarang lewat WhatsApp 081100001111\n"+header+"2027-01-01,Kopi,-1000")
	assert.Empty(t, actual.SkippedRows)
}

func TestPayLaterBillHasPositivePurchases(t *testing.T) {
	assert.Equal(t, []int64{-100_000}, getAmounts(mustReadText(t, "Tagihan SPayLater\n"+header+"2027-01-01,Kopi,1000")))
}
