package parser_test

import "testing"

func TestNewVerbStartsAnItemWithoutASeparator(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"beli susu bayar listrik":           "grocery|susu; task|bayar listrik",
		"buy milk call mom":                 "grocery|milk; task|call mom",
		"cuci motor isi bensin ambil paket": "task|cuci motor; task|isi bensin; task|ambil paket",
	})
}

func TestDescribingVerbStartsNoItem(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"beli roti isi coklat":         "grocery|roti isi coklat",
		"kirim struk bayar listrik":    "task|kirim struk bayar listrik",
		"beli beras bayar tunai":       "grocery|beras bayar tunai",
		"bayar parkir ambil paket 5rb": "expense|bayar parkir ambil paket|5000|Jan 11",
	})
}

func TestDateAfterACommaBelongsToTheNextItem(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"misa sabtu jam 5, minggu latihan koor jam 11": "appointment|misa|Jan 16 17:00; appointment|latihan koor|Jan 17 11:00",
	})
}

func TestBareNumberIsAnHourInContext(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"dentist tmr 11":                        "appointment|dentist|Jan 12 11:00",
		"movie night saturday 8":                "appointment|movie night|Jan 16 20:00",
		"schedule gym for six tomorrow evening": "task|gym|Jan 12 18:00",
		"schedule dinner for two tomorrow at 7": "appointment|dinner for two|Jan 12 19:00",
		"beli telur besok 10":                   "grocery|telur 10|Jan 12",
		"bsk jam 8 k bank":                      "task|k bank|Jan 12 08:00",
	})
}

func TestListedDaysAndHoursGiveOneItemEach(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"tiap tanggal 1 dan 15 cek stok": "task|cek stok|Feb 1|monthly; task|cek stok|Jan 15|monthly",
		"minum obat jam 13 dan 19":       "task|minum obat|Jan 11 13:00; task|minum obat|Jan 11 19:00",
		"gym wed sat 6am":                "task|gym|Jan 13 06:00; task|gym|Jan 16 06:00",
		"bayar kos tgl 5, 12 bulan":      "task|bayar kos, 12 bulan|Feb 5",
	})
}

func TestDayPartUsesItsContext(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"floss nightly":                          "task|floss|Jan 11 19:00|daily",
		"ngaji besok pagi habis subuh":           "task|ngaji|Jan 12 05:00",
		"subuh besok berangkat":                  "task|berangkat|Jan 12 05:00",
		"servis AC sabtu pagi, siangnya ke mall": "task|servis AC|Jan 16 08:00; task|ke mall|Jan 16 12:00",
	})
}

func TestReasonAndOccasionBecomeNotes(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"anak demam, beli paracetamol sirup": "grocery|paracetamol sirup|notes anak demam",
		"pick up some bread on the way home": "grocery|bread|notes on the way home",
	})
}

func TestSecondGoalMarkerRemovesNoWords(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"goal: naikin omzet target: 10 klien baru": "goal|naikin omzet target: 10 klien baru",
	})
}

func TestLinkingWordsAreRemovedFromTheTitle(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"library books are due on the 19th":     "task|library books|Jan 19",
		"check who the owner is tomorrow":       "task|check who the owner is|Jan 12",
		"groceries came to 612k":                "expense|groceries|612000|Jan 11",
		"150k on petrol":                        "expense|petrol|150000|Jan 11",
		"dp catering 2jt udah dibayar":          "expense|dp catering|2000000|Jan 11",
		"kos 1jt sebulan, bayar tiap tanggal 3": "bill|kos|1000000|day 3",
		"coffee with dan tomorrow at 10":        "appointment|coffee with dan|Jan 12 10:00",
		"nonton bareng bestie sabtu jam 4":      "appointment|nonton bareng bestie|Jan 16 16:00",
	})
}

func TestDictatedCommandIsRemovedFromTheTitle(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"saya minta diingatkan lusa untuk membayar iuran": "task|membayar iuran|Jan 13",
		"belikan saya roti":                                    "grocery|roti",
		"shopping list eggs flour":                             "grocery|eggs; grocery|flour",
		"tiap pagi kirimin jadwal hari ini":                    "routine|kirimin jadwal hari ini|Jan 12 08:00|daily",
		"remind me later to email bob":                         "task|email bob",
		"put down dentist for the fourteenth at eleven":        "appointment|dentist|Jan 14 11:00",
		"block my calendar from 1 to 3 tomorrow for deep work": "appointment|deep work|Jan 12 13:00|until 15:00",
		"saya ingin menambahkan rapat guru besok":              "appointment|rapat guru|Jan 12",
		"buatkan jadwal olahraga setiap sabtu":                 "task|olahraga|Jan 16|weekly",
		"make a note that the wifi password is kopi123":        "memory|wifi password|kopi123",
	})
}

func TestMemorySubjectIncludesItsWholeName(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"ingat, cucu saya Alif alergi susu":   "memory|Alif|cucu saya alergi susu",
		"ingat, Pak RT suka kopi":             "memory|Pak RT|suka kopi",
		"ingat, toko Sinar tutup hari Minggu": "memory|toko Sinar|tutup hari Minggu",
	})
}

func TestMultiplierIsAGroceryQuantity(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"milk x2, eggs x12": "grocery|milk x2; grocery|eggs x12",
		"2x aqua galon":     "grocery|2x aqua galon",
	})
}

func TestDateMayFollowANumberLabel(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"tes TOEFL 30 jan jam 8":      "appointment|tes TOEFL|Jan 30 08:00",
		"antar kue ke Jl. 17 Agustus": "task|antar kue ke Jl. 17 Agustus",
	})
}

func TestAcronymIsNotAWeekday(t *testing.T) {
	assertPhrasings(t, map[string]string{"input data KMS": "task|input data KMS", "input data kms": "task|input data|Jan 14"})
}

func TestConversationGivesNoItems(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"oke deh kalo gitu":      "",
		"sore min":               "",
		"udah itu aja makasih":   "",
		"cool, see you tomorrow": "",
		"sampai besok ya":        "",
		"sorry salah kirim":      "",
	})
}
