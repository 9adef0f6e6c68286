package parser_test

import "testing"

func TestCodeIsAFactWithoutAMarker(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"kode pagar 8812":          "memory|kode pagar|8812",
		"wifi password is kopi123": "memory|wifi password|kopi123",
		"cek kode promo 12345":     "task|cek kode promo 12345",
	})
}

func TestOneMarkerCoversSeveralPeople(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"ingat, Rina alergi kacang dan Budi suka kopi": "memory|Rina|alergi kacang; memory|Budi|suka kopi",
		"ingat, Rina alergi kacang dan udang":          "memory|Rina|alergi kacang dan udang",
	})
}

func TestHabitOfAPersonIsAFact(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"ingat, Mas Adi shift malam tiap Kamis": "memory|Mas Adi|shift malam tiap Kamis",
	})
}

func TestFactKeepsItsPlusSign(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"remember my blood type is O+": "memory|blood type|O+",
	})
}

func TestMonthlyAmountAfterAMarkerIsABill(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"note that rent is 6jt on the 1st of every month": "bill|rent|6000000|day 1",
	})
}
