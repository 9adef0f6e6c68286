package statement_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"beres/server/internal/domain"
	"beres/server/internal/servertest"
)

func newRule(merchant string, category domain.Category) domain.CategoryRule {
	return domain.CategoryRule{ID: uuid.New(), Merchant: merchant, Category: category, CreatedAt: servertest.StartTime}
}

func (i importer) listCategories() []domain.Category {
	return lo.Map(i.listTransactions(), func(transaction domain.Transaction, _ int) domain.Category { return *transaction.Category })
}

func TestI6CardPaymentIsNotCountedTwice(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	phone.importFile(append([]byte("Tagihan Kartu Kredit\n"), buildCSV(
		"2027-01-02,TOKOPEDIA,2.000.000", "2027-01-03,SUPERINDO,1.000.000", "2027-01-09,PEMBAYARAN - MYBCA,3.000.000 CR")...))
	phone.importFile(buildCSV("2027-01-09,KARTU KREDIT/PL 0100 BCA CARD,-3.000.000"))

	assert.Equal(t, int64(300_000_000), domain.SummarizeSpending(phone.listTransactions()).TotalMinor)
	assert.Equal(t, []domain.Category{"shopping", "groceries", "transfer", "transfer"}, phone.listCategories())
}

func TestTransferToAnImportedAccountIsATransfer(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	phone.importFile(loadSample("bca-klikbca.csv"))

	rows := phone.uploadFile(buildCSV("2027-01-02,Transfer ke BCA 0004859498,-1000", "2027-01-02,Transfer ke BCA 0001112223,-1000")).SampleRows

	assert.Equal(t, []domain.Category{"transfer", "other"}, []domain.Category{rows[0].Category, rows[1].Category})
}

func TestTypedTransactionGetsACategoryAndAMerchant(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	phone.Create(newTypedTransaction("2027-01-05", "Makan siang", -25_000))

	actual := phone.listTransactions()[0]

	assert.Equal(t, new(domain.CategoryFood), actual.Category)
	assert.Equal(t, new("makan siang"), actual.Merchant)
}

func TestChosenCategoryIsKept(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	lunch := newTypedTransaction("2027-01-05", "makan siang", -25_000)
	lunch.Category = new(domain.CategoryTravel)
	phone.Create(lunch)
	assert.Equal(t, []domain.Category{"travel"}, phone.listCategories())
}

func TestNewestRuleAppliesToTypedAndImportedTransactions(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	newest := newRule("QRIS Toko Maju 0812", domain.CategoryGroceries)
	newest.CreatedAt = newest.CreatedAt.Add(time.Minute)
	phone.Create(newest, newRule("toko maju", domain.CategoryHealth), newTypedTransaction("2027-01-01", "Toko Maju", -1000))

	phone.importFile(buildCSV("2027-01-09,KARTU DEBIT TOKO MAJU JAKARTA,-2000"))

	assert.Equal(t, []domain.Category{"groceries", "groceries"}, phone.listCategories())
}

func TestSpendingRuleLeavesIncomeAlone(t *testing.T) {
	t.Parallel()
	phone := startImporter(t)
	phone.Create(newRule("budi", domain.CategoryHousing))
	phone.importFile(buildCSV("2027-01-09,Transfer ke Budi,-2000", "2027-01-10,Transfer dari Budi,3000"))
	assert.Equal(t, []domain.Category{"housing", "income"}, phone.listCategories())
}
