package statement_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
	"beres/server/internal/servertest"
)

func assertCounts(t *testing.T, expectedNew, expectedDuplicates int, actual domain.StatementPreview) {
	t.Helper()
	assert.Equal(t, expectedNew, actual.NewCount)
	assert.Equal(t, expectedDuplicates, actual.DuplicateCount)
}

func TestAcceptance5SecondImportHasOnlyDuplicates(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	assertCounts(t, 20, 0, phone.importFile(loadSample("plain-20-rows.csv")))
	assertCounts(t, 0, 20, phone.importFile(loadSample("plain-20-rows.csv")))
	assert.Len(t, phone.listTransactions(), 20)
}

func TestI1IdenticalRowsBothStay(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	content := buildCSV("2027-01-05,Parkir,-5000", "2027-01-05,Parkir,-5000")
	assertCounts(t, 2, 0, phone.importFile(content))
	assertCounts(t, 0, 2, phone.importFile(content))
	assert.Len(t, phone.listTransactions(), 2)
}

func TestI2OnlyTheOverlapIsSkipped(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	phone.importFile(buildCSV("2026-12-20,Kopi,-5000", "2026-12-25,Kopi,-5000", "2026-12-31,Roti Tawar,-9000"))

	assertCounts(t, 2, 2, phone.importFile(buildCSV("2026-12-25,Kopi,-5000", "2026-12-31,ROTI  TAWAR,-9000", "2026-12-31,Roti Tawar,-9000", "2027-01-04,Kopi,-5000")))
	assert.Len(t, phone.listTransactions(), 5)
}

func TestSameRowInAnotherBankAccountIsNew(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	content := buildCSV("2027-01-05,Biaya admin,-5000")
	phone.importFile(content, domain.StatementOptions{BankAccountName: new("Jago")})
	preview := phone.uploadFile(content)

	assertCounts(t, 1, 0, phone.changeOptions(preview, domain.StatementOptions{BankAccountName: new("BRI")}))
	assertCounts(t, 0, 1, phone.changeOptions(preview, domain.StatementOptions{BankAccountName: new(" JAGO")}))
}

func TestConcurrentConfirmationsImportEachRowOnce(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	first, second := phone.uploadFile(loadSample("plain-20-rows.csv")), phone.uploadFile(loadSample("plain-20-rows.csv"))

	var requests sync.WaitGroup
	for _, preview := range []domain.StatementPreview{first, first, second, second} {
		requests.Go(func() { assert.Empty(t, phone.sendConfirmation(preview).GetErrorCode()) })
	}
	requests.Wait()

	statements := servertest.List[domain.Statement](phone.Device)
	assert.ElementsMatch(t, []int{20, 0}, []int{statements[0].RowCount, statements[1].RowCount})
	assert.Len(t, phone.listTransactions(), 20)
}

func TestRepeatedImportKeepsAnEdit(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	content := buildCSV("2027-01-05,QRIS 0812,-5000")
	preview := phone.importFile(content)
	expected := phone.listTransactions()[0]
	expected.Description = "Parkir"
	phone.Update(expected, "description")

	phone.sendConfirmation(preview).RequireSuccess()
	phone.importFile(content)

	assert.Equal(t, expected.Description, servertest.GetOnly[domain.Transaction](phone.Device).Description)
}

func TestMergeIsOfferedForTheClosestRowWithinThreeDays(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	phone.Create(newTypedTransaction("2027-01-05", "makan siang", -25_000), newTypedTransaction("2027-01-05", "bensin", -40_000))

	offers := phone.uploadFile(buildCSV("2027-01-02,SOTO,-25000", "2027-01-07,SATE,-25000", "2027-01-09,SPBU,-40000")).MergeOffers

	require.Len(t, offers, 1)
	assert.Equal(t, "makan siang SATE", offers[0].Transaction.Description+" "+offers[0].Row.Description)
}

func TestMerge(t *testing.T) {
	t.Parallel()
	content := buildCSV("2027-01-08,QRIS SOTO,-25000")
	startWithLunch := func(t *testing.T) importer {
		phone := startImporter(t)
		phone.Create(newTypedTransaction("2027-01-05", "makan siang", -25_000))
		return phone
	}
	t.Run("keeps only the typed transaction", func(t *testing.T) {
		phone := startWithLunch(t)
		phone.importFile(content)
		assert.Equal(t, "makan siang", servertest.GetOnly[domain.Transaction](phone.Device).Description)
	})
	t.Run("makes the row a duplicate", func(t *testing.T) {
		phone := startWithLunch(t)
		phone.importFile(content)
		assertCounts(t, 0, 1, phone.uploadFile(content))
	})
	t.Run("keeps both when declined", func(t *testing.T) {
		phone := startWithLunch(t)
		preview := phone.uploadFile(content)
		preview.MergeOffers = nil
		phone.sendConfirmation(preview).RequireSuccess()
		assert.Len(t, phone.listTransactions(), 2)
	})
	t.Run("leaves the typed transaction when undone", func(t *testing.T) {
		phone := startWithLunch(t)
		expected := phone.listTransactions()
		phone.sendDeletion(phone.importFile(content)).RequireSuccess()
		assert.Equal(t, expected, phone.listTransactions())
	})
	t.Run("ignores another user's transaction", func(t *testing.T) {
		phone := startWithLunch(t)
		otherUser := importer{phone.Server.SignIn("budi@example.com")}
		preview := otherUser.uploadFile(content)
		preview.MergeOffers = phone.uploadFile(content).MergeOffers
		otherUser.sendConfirmation(preview).RequireSuccess()
		assert.Nil(t, phone.listTransactions()[0].StatementID)
		assert.Len(t, otherUser.listTransactions(), 1)
	})
}
