package category_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"beres/server/internal/category"
	"beres/server/internal/domain"
)

func TestClassifySpending(t *testing.T) {
	for expected, descriptions := range map[domain.Category][]string{
		"food":          {"makan siang", "lunch pakai gopay", "GRAB*FOOD A-5XK", "TRANSAKSI DEBIT TGL: 01/09 QR 360 00000.00SOTO PAK WIR"},
		"groceries":     {"QRIS INDOMARET CIPETE", "belanja bulanan", "isi ulang galon"},
		"transport":     {"bensin", "Parkir Graha", "GRAB* A-7Q2 JAKARTA"},
		"shopping":      {"TOKOPEDIA JAKARTA ID", "beli sepatu pakai kartu kredit"},
		"bills":         {"top up pulsa", "TRSF E-BANKING DB 70888/LISTRIK 802970632399"},
		"housing":       {"Transfer ke Yusuf uang kos"},
		"health":        {"Belanja Apotek Daun Kelor", "Rumah Sakit Harapan"},
		"education":     {"biaya sekolah"},
		"entertainment": {"NETFLIX.COM", "top up mobile legends"},
		"fees":          {"BIAYA ADM", "Biaya top up GoPay", "Pajak bunga"},
		"cash":          {"TARIKAN ATM 12/09"},
		"transfer":      {"Pembayaran Kartu Kredit BCA", "Isi saldo DompetKita", "Top up OVO via Alfamart", "TRSF E-BANKING DB 1009/FTFVA/WS09014 70001/GO-PAY - 0800"},
		"other":         {"Transfer ke Bagas Pranawa", "Transfer dana ke Budi", "Transfer ke GoPay Budi", "QRIS GOPAY", "Internet Banking ke Sinta"},
	} {
		for _, description := range descriptions {
			assert.Equal(t, expected, category.Classify(description, -100, category.Account{}), description)
		}
	}
}

func TestClassifyMoneyIn(t *testing.T) {
	for description, expected := range map[string]domain.Category{
		"Gaji PT Lintang Rekayasa":        "income",
		"Transfer dari Yusuf ganti makan": "income",
		"Pembayaran invoice 12":           "income",
		"GoPay Top Up":                    "transfer",
		"Refund Tokopedia":                "shopping",
	} {
		assert.Equal(t, expected, category.Classify(description, 100, category.Account{}), description)
	}
}

func TestPaymentOnACardStatementIsATransfer(t *testing.T) {
	actual := category.Classify("PEMBAYARAN - MYBCA", 100, category.Account{IsCreditCard: true})
	assert.Equal(t, domain.CategoryTransfer, actual)
}

func TestMoveBetweenOwnAccountsIsATransfer(t *testing.T) {
	account := category.Account{OwnIdentifiers: []string{"Sinta Dewi", "0001487416"}}
	assert.Equal(t, domain.CategoryTransfer, category.Classify("Transfer BI Fast Ke BCA SINTA DEWI", -100, account))
	assert.Equal(t, domain.CategoryTransfer, category.Classify("Transfer dari 0001487416", 100, account))
	assert.Equal(t, domain.CategoryIncome, category.Classify("Gaji Januari Sinta Dewi", 100, account))
}

func TestFindByName(t *testing.T) {
	for name, expected := range map[string]domain.Category{
		"food": "food", "Makan": "food", "transportasi": "transport", "belanja": "shopping", "tagihan": "bills",
		"personal care": "personalCare", "pemasukan": "income", "kopi kenangan": "", "budi": "",
	} {
		actual, isFound := category.FindByName(name)
		assert.Equal(t, expected, actual, name)
		assert.Equal(t, expected != "", isFound, name)
	}
}

func TestGetMerchantKey(t *testing.T) {
	for description, expected := range map[string]string{
		"TRANSAKSI DEBIT TGL: 01/09 QR 360 00000.00SOTO PAK WIR": "soto pak wir",
		"Pembayaran QRIS SATE TEPI KANAL via BRImo":              "sate tepi kanal",
		"SATE TEPI KANAL BANDUNG ID":                             "sate tepi kanal",
		"TRSF E-BANKING DB 0409/FTSCY/WS28178 BAGAS PRANAWA":     "bagas pranawa",
		"QRIS INDOMARET T4X9 CIPETE":                             "indomaret",
		"Transfer keluar 123":                                    "transfer keluar",
	} {
		assert.Equal(t, expected, category.GetMerchantKey(description))
	}
}

func TestGetMerchantKeyIsIdempotent(t *testing.T) {
	words := rapid.OneOf(rapid.SampledFrom([]string{"go", "food", "ke", "bi", "fast", "12", "Budi"}), rapid.String())
	rapid.Check(t, func(t *rapid.T) {
		key := category.GetMerchantKey(strings.Join(rapid.SliceOf(words).Draw(t, "words"), " "))
		assert.Equal(t, key, category.GetMerchantKey(key))
	})
}
