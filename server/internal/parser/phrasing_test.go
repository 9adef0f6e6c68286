package parser_test

import (
	"strconv"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"beres/server/internal/parser"
)

// formatItem joins the non-zero fields of item with "|". Amounts are in rupiah.
func formatItem(item parser.Item, _ int) string {
	return strings.Join(lo.Compact([]string{
		string(item.Type), item.PersonName, item.Title, item.Facts,
		lo.Ternary(item.AmountMinor == 0, "", strconv.FormatInt(item.AmountMinor/100, 10)),
		lo.Ternary(item.DueDay == 0, "", "day "+strconv.Itoa(item.DueDay)),
		lo.Ternary(item.TransactionDate.IsZero(), "", item.TransactionDate.In(jakarta).Format("Jan 2")),
		lo.Ternary(item.DueDate.IsZero(), "", item.DueDate.In(jakarta).Format("Jan 2")),
		lo.Ternary(item.DueAt.IsZero(), "", item.DueAt.Format("Jan 2 15:04")),
		lo.Ternary(item.EndAt.IsZero(), "", item.EndAt.Format("until 15:04")),
		string(item.Repeat), lo.Ternary(item.Notes == "", "", "notes "+item.Notes),
	}), "|")
}

func assertPhrasings(t *testing.T, expectedByText map[string]string) {
	t.Helper()
	for text, expected := range expectedByText {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, expected, strings.Join(lo.Map(parser.Parse(text, monday).Items, formatItem), "; "))
		})
	}
}

func TestOnlyAnOpeningDateIsShared(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"cuci motor, besok bayar air, setrika baju": "task|cuci motor; task|bayar air|Jan 12; task|setrika baju",
		"halo, besok bayar air, setrika baju":       "task|bayar air|Jan 12; task|setrika baju|Jan 12",
		"besok servis motor, bensin 50rb":           "task|servis motor|Jan 12; expense|bensin|50000|Jan 11",
		"kemarin bensin 50rb, parkir 5rb":           "expense|bensin|50000|Jan 10; expense|parkir|5000|Jan 11",
		"kemarin: bensin 50rb, parkir 5rb":          "expense|bensin|50000|Jan 10; expense|parkir|5000|Jan 10",
		"tiap tgl 1 kos 1jt, wifi 300rb":            "bill|kos|1000000|day 1; bill|wifi|300000|day 1",
	})
}

func TestTimeRangeKeepsATaskATask(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"kerjain skripsi jam 8-10 malam": "task|kerjain skripsi|Jan 11 20:00|notes 20:00–22:00",
		"zorblat besok jam 9-11":         "appointment|zorblat|Jan 12 09:00|until 11:00",
	})
}

func TestPurchasePhrasings(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"beli zorblat":                 "task|beli zorblat",
		"beli zorblat segar":           "grocery|zorblat segar",
		"beli zorblat di apotek":       "grocery|zorblat di apotek",
		"meuli endog jeung cengek":     "grocery|endog; grocery|cengek",
		"beli baterai remote":          "grocery|baterai remote",
		"buy a rice cooker":            "task|buy a rice cooker",
		"beli sabun, sapu, sama tisu":  "grocery|sabun; task|beli sapu; grocery|tisu",
		"beli kopi buat Budi dan Sari": "grocery|kopi buat Budi dan Sari",
		"sabun abis, odol juga":        "grocery|sabun; grocery|odol",
		"grab coffee with Jo at 3":     "appointment|grab coffee with Jo|Jan 11 15:00",
		"pick up the cake":             "task|pick up the cake",
	})
}

func TestSplittingPhrasings(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"zorblat the kettle and oil the hinge":    "task|zorblat the kettle; task|oil the hinge",
		"bawa laptop, charger, dan dokumen besok": "task|bawa laptop, charger, dan dokumen|Jan 12",
		"lunch with sam, mark and dustin at 1":    "appointment|lunch with sam, mark and dustin|Jan 11 13:00",
		"besok jam 7 antar anak jam 9 rapat":      "task|antar anak|Jan 12 07:00; appointment|rapat|Jan 12 09:00",
		"rapat jam 11 dokter jam 2":               "appointment|rapat|Jan 11 11:00; appointment|dokter|Jan 11 14:00",
		"kopi 20rb roti 15rb":                     "expense|kopi|20000|Jan 11; expense|roti|15000|Jan 11",
		"sepatu 500rb diskon 50rb":                "expense|sepatu diskon 50rb|500000|Jan 11",
		"a. cuci mobil\nb) bayar pajak":           "task|cuci mobil; task|bayar pajak",
		"first email Joe, finally buy milk":       "task|email Joe; grocery|milk",
	})
}

func TestSchedulePhrasings(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"tedak siten ponakan minggu":                   "appointment|tedak siten ponakan|Jan 17",
		"tukang AC dateng besok jam 10":                "appointment|tukang AC dateng|Jan 12 10:00",
		"lunch 12-1 tomorrow with Dee":                 "appointment|lunch with Dee|Jan 12 12:00|until 13:00",
		"kirim laporan bulan lalu ke bos besok":        "task|kirim laporan bulan lalu ke bos|Jan 12",
		"review Monday's notes tomorrow":               "task|review Monday's notes|Jan 12",
		"STNK habis tgl 20":                            "task|STNK habis|Jan 20",
		"weekdays at 7 pack lunch":                     "task|pack lunch|Jan 12 07:00|weekdays",
		"rabu (13/1) rapat":                            "appointment|rapat|Jan 13",
		"tiap selasa sampai kamis piket":               "task|piket|Jan 12|weekly; task|piket|Jan 13|weekly; task|piket|Jan 14|weekly",
		"puasa tiap senin-kamis":                       "task|puasa|Jan 11|weekly; task|puasa|Jan 14|weekly",
		"tiap jumat rekap stok toko":                   "task|rekap stok toko|Jan 15|weekly",
		"tiap rabu ingetin tagihan yang belum dibayar": "routine|tagihan yang belum dibayar|Jan 13 09:00|weekly",
	})
}

func TestMoneyPhrasings(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"servis mobil 1jt200":                            "expense|servis mobil|1200000|Jan 11",
		"belanja alfamart 87300":                         "expense|belanja alfamart|87300|Jan 11",
		"sarapan 15rb jam 7":                             "expense|sarapan|15000|Jan 11",
		"kirim paket 18rb":                               "expense|kirim paket|18000|Jan 11",
		"tambah tagihan wifi 350rb tiap tanggal 20":      "bill|wifi|350000|day 20",
		"nalangin makan siang dika 35rb":                 "receivable|dika|makan siang|35000",
		"bayarin dulu tiket Sinta 150rb":                 "receivable|Sinta|tiket|150000",
		"paid for Sarah's lunch 60k, she'll pay me back": "receivable|Sarah|lunch|60000",
		"nalangin Dika 40rb, Rio 35rb":                   "receivable|Dika|40000; receivable|Rio|35000",
		"ingat, Budi pinjam 200rb":                       "receivable|Budi|200000",
	})
}

func TestMemoryPhrasings(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"remember that john's birthday is may 5th": "memory|john|birthday is may 5th",
		"inget, si Rio takut anjing":               "memory|Rio|takut anjing",
		"note: gate code 4521":                     "memory|gate code|4521",
		"ingat, dokter Anita praktek senin":        "memory|dokter Anita|praktek senin",
		"simpan dokumen di brankas":                "task|simpan dokumen di brankas",
	})
}

func TestRequestPhrasings(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"hey beres add milk to my shopping list":                                 "grocery|milk",
		"is it possible to add a meeting tomorrow at 2?":                         "appointment|meeting|Jan 12 14:00",
		"bisa ingetin aku bayar listrik besok gak?":                              "task|bayar listrik|Jan 12",
		`can you add "pay rent" to my to do list`:                                "task|pay rent",
		"beri tahu saya tentang rapat besok jam dua":                             "appointment|rapat|Jan 12 14:00",
		"set a meeting reminder for three p m":                                   "appointment|meeting|Jan 11 15:00",
		"set an alarm for seven tomorrow":                                        "task|alarm|Jan 12 07:00",
		"jadwalkan servis mobil hari sabtu":                                      "task|servis mobil|Jan 16",
		"set a goal to run a marathon":                                           "goal|run a marathon",
		"rapat jam 3, ingetin 15 menit sebelumnya":                               "appointment|rapat|Jan 11 15:00|notes 15 menit sebelumnya",
		"ojo lali bayar listrik sesuk":                                           "task|bayar listrik|Jan 12",
		"Yth. Bapak/Ibu, diberitahukan bahwa rapat akan dilaksanakan hari Sabtu": "appointment|rapat|Jan 16",
	})
}
