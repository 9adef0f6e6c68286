package statement_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"beres/server/internal/domain"
	"beres/server/internal/servertest"
)

const sharedRow = "2027-01-05,Soto,-25000"

func TestUndoRemovesOnlyThatImport(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	phone.importFile(buildCSV("2027-01-05,Kopi,-5000"))

	phone.sendDeletion(phone.importFile(loadSample("bca-klikbca.csv"))).RequireSuccess()

	assert.Equal(t, "Kopi", servertest.GetOnly[domain.Transaction](phone.Device).Description)
	assert.Equal(t, "Bank account", servertest.GetOnly[domain.BankAccount](phone.Device).Name)
}

func TestUndoneFileCanBeImportedAgain(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	phone.sendDeletion(phone.importFile(loadSample("plain-20-rows.csv"))).RequireSuccess()

	assertCounts(t, 20, 0, phone.importFile(loadSample("plain-20-rows.csv")))
	assert.Len(t, phone.listTransactions(), 20)
}

func TestUndoMovesSharedRowsToTheOverlappingImport(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	earlier := phone.importFile(buildCSV("2027-01-01,Kopi,-5000", sharedRow))
	later := phone.importFile(buildCSV(sharedRow))

	phone.sendDeletion(earlier).RequireSuccess()

	actual := servertest.GetOnly[domain.Transaction](phone.Device)
	assert.Equal(t, "Soto", actual.Description)
	assert.Equal(t, &later.Statement.ID, actual.StatementID)
	assert.Equal(t, 1, servertest.GetOnly[domain.Statement](phone.Device).RowCount)
}

func TestSharedRowIsDeletedWithItsLastImport(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	content := buildCSV(sharedRow)
	for _, undoOrder := range [][]int{{0, 1, 2}, {2, 1, 0}, {1, 0, 2}} {
		imports := []domain.StatementPreview{phone.importFile(content), phone.importFile(content), phone.importFile(content)}
		for _, index := range undoOrder {
			assert.Len(t, phone.listTransactions(), 1, undoOrder)
			phone.sendDeletion(imports[index]).RequireSuccess()
		}
		assert.Empty(t, phone.listTransactions(), undoOrder)
	}
}

func TestUndoMovesAMergeToTheOverlappingImport(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	phone.Create(newTypedTransaction("2027-01-05", "makan siang", -25_000))
	expected, content := phone.listTransactions(), buildCSV(sharedRow)
	earlier, later := phone.importFile(content), phone.importFile(content)

	phone.sendDeletion(earlier).RequireSuccess()
	assertCounts(t, 0, 1, phone.uploadFile(content))

	phone.sendDeletion(later).RequireSuccess()
	assert.Equal(t, expected, phone.listTransactions())
}
