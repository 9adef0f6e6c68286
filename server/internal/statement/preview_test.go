package statement_test

import (
	"encoding/hex"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"beres/server/internal/domain"
	"beres/server/internal/servertest"
	"beres/server/internal/statement/document"
)

func TestPreviewSummarizesTheFile(t *testing.T) {
	t.Parallel()
	actual := startImporter(t).uploadFile(loadSample("bca-klikbca.csv"))

	assert.Equal(t, "Mutasi Mei", actual.Statement.FileName)
	assert.Equal(t, "2026-09-01 2026-09-20", actual.Statement.StartDate.String()+" "+actual.Statement.EndDate.String())
	assert.Equal(t, []int{14, 0, 2}, []int{actual.NewCount, actual.DuplicateCount, actual.PendingCount})
	assert.Equal(t, []int64{987_500_000, 186_967_500}, []int64{actual.MoneyInMinor, actual.MoneyOutMinor})
	assert.Equal(t, domain.ReconciliationStatusMatched, actual.Reconciliation)
	assert.Equal(t, domain.CategoryFood, actual.SampleRows[0].Category)
	assert.Contains(t, actual.SkippedRows[0].Text, "TOKO ROTI")
	assert.Equal(t, "Bank account 9498", actual.BankAccountName)
	assert.Nil(t, actual.Question)
}

func TestPreviewStoresNoTransaction(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	phone.uploadFile(loadSample("plain-20-rows.csv"))
	assert.Empty(t, phone.listTransactions())
}

func TestAcceptance6ImageOnlyPDFFails(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)

	assert.Equal(t, domain.ErrorCodeNoReadableText, phone.sendUpload(loadSample("image-only.pdf"), "").GetErrorCode())

	actual := servertest.GetOnly[domain.Statement](phone.Device)
	assert.Equal(t, domain.StatementStatusFailed, actual.Status)
	assert.Equal(t, new("no_readable_text"), actual.Error)
}

func TestUnreadableFilesNameTheCause(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	for expected, content := range map[domain.ErrorCode][]byte{
		"unsupported_format": loadSample("legacy-excel.xls"),
		"no_transactions":    loadSample("bca-klikbca-no-activity.csv"),
		"missing_column":     []byte("Date,Description\n2027-01-01,Kopi"),
		"too_large":          make([]byte, document.MaxFileBytes+1),
	} {
		assert.Equal(t, expected, phone.sendUpload(content, "").GetErrorCode())
	}
}

func TestPasswordErrorsLeaveNoStatement(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	content := loadSample("mandiri-livin-password.pdf")

	assert.Equal(t, domain.ErrorCodePasswordRequired, phone.sendUpload(content, "").GetErrorCode())
	assert.Equal(t, domain.ErrorCodeWrongPassword, phone.sendUpload(content, "123").GetErrorCode())
	assert.Empty(t, servertest.List[domain.Statement](phone.Device))
}

func TestDatabaseHoldsNoPasswordOrPlainText(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	content := loadSample("mandiri-livin-password.pdf")
	phone.sendConfirmation(servertest.DecodeBody[domain.StatementPreview](phone.sendUpload(content, "17081990"))).RequireSuccess()
	phone.sendUpload(content, "17081990").RequireSuccess()

	dump := phone.Server.DumpDatabase()

	for _, secret := range []string{"17081990", "BENGKEL", "0000007432145", "Mutasi"} {
		assert.NotContains(t, dump, secret)
		assert.NotContains(t, dump, hex.EncodeToString([]byte(secret)))
	}
}

func TestPreviewAsksWhatTheFileLeavesOpen(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	for question, scenario := range map[domain.StatementQuestion]struct {
		content []byte
		answer  domain.StatementOptions
	}{
		"dateOrder": {buildCSV("01/02/2027,Kopi,-1000"), domain.StatementOptions{DateOrder: new(domain.DateOrderMonthFirst)}},
		"year":      {buildCSV("2 Jan,Kopi,-1000"), domain.StatementOptions{Year: new(2027)}},
		"mapping":   {unnamedColumns, domain.StatementOptions{Mapping: &lastColumnMapping}},
	} {
		preview := phone.uploadFile(scenario.content)
		assert.Equal(t, &question, preview.Question)
		assert.NotEmpty(t, phone.sendConfirmation(preview).GetErrorCode(), question)
		assert.Equal(t, "2027-01-02", phone.changeOptions(preview, scenario.answer).SampleRows[0].Date.String(), question)
	}
}

var (
	unnamedColumns    = []byte("A,B,X,Y\n2027-01-02,Kopi,-1000,-7000")
	lastColumnMapping = domain.ColumnMapping{Date: new(0), Description: []int{1}, Amount: new(3)}
)

func TestConfirmedMappingIsRememberedForItsLayout(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	phone.importFile(unnamedColumns, domain.StatementOptions{Mapping: &lastColumnMapping})

	assert.Equal(t, int64(900_000), phone.uploadFile([]byte("A,B,X,Y\n2027-02-02,Teh,-2000,-9000")).MoneyOutMinor)
	assert.NotNil(t, phone.uploadFile([]byte("A,B,Y,X\n2027-02-02,Teh,-2000,-9000")).Question)
}

func TestConfirmedBankAccountIsPreselectedByItsNumber(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	phone.importFile(loadSample("bca-klikbca.csv"), domain.StatementOptions{BankAccountName: new("Gajian")})

	assert.Equal(t, "Gajian", phone.uploadFile(append([]byte("Account No,0004859498\n"), buildCSV("2027-01-02,Kopi,-1000")...)).BankAccountName)
	assert.Equal(t, "Mandiri 2931", phone.uploadFile(loadSample("mandiri-livin.xlsx")).BankAccountName)
}

func TestInvalidOptionsAreRejected(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	preview := phone.uploadFile(buildCSV("2 Jan,Kopi,-1000"))
	for _, options := range []domain.StatementOptions{{Year: new(27)}, {DateOrder: new(domain.DateOrder("yearFirst"))}} {
		assert.Equal(t, domain.ErrorCodeInvalidRequest, phone.sendOptions(preview, options).GetErrorCode())
	}
}

func TestAbandonedPreviewIsDeleted(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	imported := phone.importFile(buildCSV("2027-01-02,Kopi,-1000"))
	phone.uploadFile(buildCSV("2027-01-03,Teh,-1000"))

	phone.Server.Clock.Advance(25 * time.Hour)
	phone.Server.RunJobs()

	assert.Equal(t, imported.Statement.ID, servertest.GetOnly[domain.Statement](phone.Device).ID)
	assert.Regexp(t, `COPY public.statement_uploads .*\n\\\.`, phone.Server.DumpDatabase())
}

func TestAnotherUsersStatementIsNotFound(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	preview := phone.uploadFile(loadSample("plain-20-rows.csv"))
	otherUser := importer{phone.Server.SignIn("budi@example.com")}

	assert.Equal(t, domain.ErrorCodeNotFound, otherUser.sendOptions(preview, domain.StatementOptions{}).GetErrorCode())
	assert.Equal(t, domain.ErrorCodeNotFound, otherUser.sendConfirmation(preview).GetErrorCode())
	assert.Equal(t, domain.ErrorCodeNotFound, otherUser.sendDeletion(preview).GetErrorCode())
}

func TestPreviewListsUnreadableRows(t *testing.T) {
	t.Parallel()
	actual := startImporter(t).uploadFile(buildCSV("2027-01-05,Kopi,-5000", "2027-01-06,Teh,n/a"))
	assert.Equal(t, 1, actual.UnreadableCount)
	assert.Equal(t, []domain.SkippedRow{{Reason: domain.SkipReasonUnreadable, Text: "2027-01-06 Teh n/a"}}, actual.SkippedRows)
}

func TestPreviewStatesTheReconciliationDifference(t *testing.T) {
	t.Parallel()
	actual := startImporter(t).uploadFile(buildCSV("2027-01-05,Kopi,-5000", "Total Debit,7000"))
	assert.Equal(t, domain.ReconciliationStatusMismatched, actual.Reconciliation)
	assert.EqualValues(t, 200_000, actual.DifferenceMinor)
}
