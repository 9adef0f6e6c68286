package parser_test

import "testing"

func TestInlineNumberedListSplits(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"besok 1. cuci 2. masak":        "task|cuci|Jan 12; task|masak|Jan 12",
		"belanja 1) telur 2) susu":      "grocery|telur; grocery|susu",
		"1 bayar listrik\n2 cuci motor": "task|bayar listrik; task|cuci motor",
	})
}

func TestNumberThatEndsASentenceIsNoListMarker(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"ke lantai 1. ambil paket di lantai 2. pulang": "task|ke lantai 1; task|ambil paket di lantai 2; task|pulang",
	})
}

func TestArrowSlashAndDashSeparateItems(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"cuci motor -> isi bensin": "task|cuci motor; task|isi bensin",
		"gym 5pm / call Ana 7pm":   "task|gym|Jan 11 17:00; appointment|call Ana|Jan 11 19:00",
		"cuci baju - jemur kasur":  "task|cuci baju; task|jemur kasur",
	})
}

func TestDashBeforeADetailSeparatesNothing(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"bayar listrik - 350rb":       "expense|bayar listrik|350000|Jan 11",
		"Budi - pinjam 50rb":          "receivable|Budi|50000",
		"beli susu - yang full cream": "grocery|susu - yang full cream",
		"goal - learn to surf":        "goal|learn to surf",
	})
}

func TestNounsSplitInAList(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"tomorrow: passport photos, bank": "task|passport photos|Jan 12; task|bank|Jan 12",
		"dishes, laundry, taxes":          "task|dishes; task|laundry; task|taxes",
	})
}

func TestConjunctionBetweenNamesSeparatesNothing(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"undang rina dan dodi ke rapat kamis jam 3": "task|undang rina dan dodi ke rapat|Jan 14 15:00",
		"Tom and Mark are in town friday":           "task|Tom and Mark are in town|Jan 15",
	})
}

func TestGivenNameIsNoFunctionWord(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"call Dan tomorrow": "task|call Dan|Jan 12",
		"iron dan's shirt":  "task|iron dan's shirt",
	})
}

func TestInitialsDoNotEndASentence(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"email the C. T. O. tomorrow": "task|email the C. T. O.|Jan 12",
	})
}

func TestOmittedVerbIsRestored(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"bayar listrik tgl 12 dan air tgl 15": "task|bayar listrik|Jan 12; task|bayar air|Jan 15",
		"call Ana at 2 and Bob at 3":          "appointment|call Ana|Jan 11 14:00; appointment|call Bob|Jan 11 15:00",
	})
}

func TestVerbWithNoObjectKeepsItsReason(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"hp rusak, servis besok":              "task|hp rusak, servis|Jan 12",
		"the tap is leaking, fix it saturday": "task|the tap is leaking, fix it|Jan 16",
	})
}

func TestRestockQuantityJoinsItsProduct(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"beras tinggal dikit, beli 10kg": "grocery|beras 10kg",
	})
}

func TestStapleIsNoPartOfACompound(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"beli saus kecap": "grocery|saus; grocery|kecap",
		"beli saus keju":  "grocery|saus keju",
	})
}

func TestCommentGivesNoItem(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"hari ini panas banget":                   "",
		"aku lagi sedih":                          "",
		"that was fast":                           "",
		"it was good chatting with you":           "",
		"makasih ya udah diingetin bayar listrik": "",
	})
}

func TestCommentBesideAnItemBecomesNotes(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"lagi males, cuci motor besok aja": "task|cuci motor|Jan 12|notes lagi males",
	})
}

func TestCommentAboutAThingIsATask(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"laptop panas":               "task|laptop panas",
		"your passport expires soon": "task|your passport expires soon",
	})
}
