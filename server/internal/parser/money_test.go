package parser_test

import "testing"

func TestUnitPriceIsMultiplied(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"kopi 2 x 25rb":       "expense|kopi 2|50000|Jan 11",
		"tiket 3x50k":         "expense|tiket 3|150000|Jan 11",
		"es teh 5rb x 4":      "expense|es teh 4|20000|Jan 11",
		"3 porsi soto @15rb":  "expense|3 porsi soto|45000|Jan 11",
		"2 tickets 75k each":  "expense|2 tickets|150000|Jan 11",
		"fotokopi 20 x 1.500": "expense|fotokopi 20|30000|Jan 11",
	})
}

func TestTotalIsNotMultiplied(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"ojek 2x 30rb":                     "expense|ojek 2x|30000|Jan 11",
		"kopi 2 x 25rb = 50rb":             "expense|kopi 2|50000|Jan 11",
		"cetak foto 3x4 20rb":              "expense|cetak foto 3x4|20000|Jan 11",
		"iphone 13 @ 9jt":                  "expense|iphone 13|9000000|Jan 11",
		"susu 250 ml @8rb":                 "expense|susu 250 ml|8000|Jan 11",
		"cicilan hp 12 x 500rb tiap tgl 5": "bill|cicilan hp 12 x|500000|day 5",
	})
}

func TestMeaningOfMDependsOnNearbyWords(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"rent 4.5m every month on the 1st": "bill|rent|4500000|day 1",
		"rent Rp 4.5m every month":         "bill|rent|4500000",
		"beli tanah Rp2M":                  "expense|beli tanah|2000000000|Jan 11",
		"target nabung 1M buat pensiun":    "savingsGoal|pensiun|1000000000",
		"bayar kos 1.5M":                   "expense|bayar kos|1500000|Jan 11",
		"lent Sue 1.2m":                    "receivable|Sue|1200000",
		"new tires 2 mio":                  "expense|new tires|2000000|Jan 11",
		"bought 5m cable 40k":              "expense|bought 5m cable|40000|Jan 11",
		"beli kain 2m":                     "task|beli kain 2m",
	})
}

func TestLoanWithoutALendingVerb(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"gave Tom a 200k loan":                    "receivable|Tom|200000",
		"kasih Budi pinjaman 200rb":               "receivable|Budi|200000",
		"paid 90k for Dina's ticket, she owes me": "receivable|Dina|ticket|90000",
		"gave Tom 200k":                           "expense|gave Tom|200000|Jan 11",
	})
}

func TestBorrowerNames(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"Nina and Leo owe me 50k each":     "receivable|Nina|50000; receivable|Leo|50000",
		"Dika sama Rio masing2 utang 30rb": "receivable|Dika|30000; receivable|Rio|30000",
		"ibu kos pinjam 100rb":             "receivable|ibu kos|100000",
	})
}

func TestAmountContinuesThePreviousClause(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"mau nabung buat laptop, target 8jt":           "savingsGoal|laptop|8000000",
		"servis laptop besok, budget 300rb":            "task|servis laptop, budget 300rb|Jan 12",
		"KPR 3jt tiap tgl 7, cicilan mobil 2jt tgl 15": "bill|KPR|3000000|day 7; bill|cicilan mobil|2000000|day 15",
	})
}

func TestCorrectedAmountIsNotNewSpending(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"eh makan siang kemarin harusnya 45rb": "task|makan siang kemarin harusnya 45rb",
		"indihome naik jadi 400rb":             "task|indihome naik jadi 400rb",
		"ralat, bensin tadi 35rb":              "task|ralat, bensin tadi 35rb",
		"kopi tadi 25rb bukan 20rb":            "task|kopi tadi 25rb bukan 20rb",
		"lunch should be 60k":                  "task|lunch should be 60k",
	})
}

func TestDepositDependsOnTheWordsAroundTheAmount(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"put 250k toward the Bali trip": "savingsDeposit|Bali trip|250000",
		"gas 2 tabung 44rb":             "expense|gas 2 tabung|44000|Jan 11",
		"paid 250k toward the rent":     "expense|paid toward the rent|250000|Jan 11",
	})
}

func TestMoneyOfSomebodyElseIsNoExpense(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"Nina paid for my lunch 60k": "task|Nina paid for my lunch 60k",
		"Fina nitip 100rb":           "task|Fina nitip 100rb",
		"mama kasih uang 500rb":      "task|mama kasih uang 500rb",
		"ditraktir bos makan 200rb":  "task|ditraktir bos makan 200rb",
	})
}

func TestIncomeNounDependsOnItsModifier(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"gaji 8jt masuk": "task|gaji 8jt masuk",
		"gaji ART 2jt":   "expense|gaji ART|2000000|Jan 11",
	})
}

func TestBonIsADebtOnlyAfterAName(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"Mang Asep bon kopi 12rb": "receivable|Mang Asep|kopi|12000",
		"bon bensin 50rb":         "expense|bon bensin|50000|Jan 11",
	})
}

func TestBorrowerNameOmitsTheRole(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"lent my cousin Dita 2jt":    "receivable|Dita|2000000",
		"temen gw Andi pinjem 250rb": "receivable|Andi|250000",
		"piutang toko Makmur 3jt":    "receivable|toko Makmur|3000000",
	})
}

func TestBorrowerList(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"nalangin Budi, Sari, Tono masing-masing 30rb": "receivable|Budi|30000; receivable|Sari|30000; receivable|Tono|30000",
		"piutang\n- andi 200rb\n- Bu Eka 75rb":         "receivable|andi|200000; receivable|Bu Eka|75000",
	})
}

func TestLargeAmountToSaveIsAGoal(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"save 20jt for a laptop": "savingsGoal|laptop|20000000",
		"save 500k for a laptop": "savingsDeposit|laptop|500000",
	})
}

func TestSavingsContinueWithoutAVerb(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"nabung 100rb buat hp dan 200rb buat motor":     "savingsDeposit|hp|100000; savingsDeposit|motor|200000",
		"target nabung 5jt buat hp dan 20jt buat motor": "savingsGoal|hp|5000000; savingsGoal|motor|20000000",
	})
}

func TestAmountMayFollowAWordWithoutASpace(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"parkir2rb bensin20rb": "expense|parkir|2000|Jan 11; expense|bensin|20000|Jan 11",
	})
}

func TestDateOfWhatWasBoughtStaysInTheTitle(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"beli tiket buat sabtu 150rb":             "expense|beli tiket buat sabtu|150000|Jan 11",
		"paid 2jt for next month's rent":          "expense|paid for next month's rent|2000000|Jan 11",
		"paid deposit 1jt for the trip next week": "expense|paid deposit for the trip next week|1000000|Jan 11",
	})
}

func TestDeadlineBeforeAMonthExcludesIt(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"mau nabung 5jt buat laptop sebelum Juni": "savingsGoal|laptop|5000000|May 31",
		"save up 5jt for a laptop by June":        "savingsGoal|laptop|5000000|Jun 30",
	})
}

func TestMentionedGoalIsNoSavingsGoal(t *testing.T) {
	assertPhrasings(t, map[string]string{"beli sepatu lari buat target 10K besok": "task|beli sepatu lari buat target 10K|Jan 12"})
}

func TestPurchaseDatedInARecentMonthIsAnExpense(t *testing.T) {
	assertPhrasings(t, map[string]string{"sepatu 400rb 20 November": "expense|sepatu|400000|Nov 20"})
}
