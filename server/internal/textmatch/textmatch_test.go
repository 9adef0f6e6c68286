package textmatch_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"beres/server/internal/domain"
	"beres/server/internal/textmatch"
)

var entries = []domain.MemoryEntry{
	{Kind: domain.MemoryKindPerson, Name: "Sari", Facts: "istri saya, alergi udang\nultah 3 Mei"},
	{Kind: domain.MemoryKindPerson, Name: "Pak Budi", Facts: "tetangga"},
	{Kind: domain.MemoryKindPerson, Name: "Rina", Facts: "istri Budi, ultah 9 Juni"},
	{Kind: domain.MemoryKindThing, Name: "Mobil", Facts: "plat B 1234 XYZ"},
	{Kind: domain.MemoryKindThing, Name: "Plat motor", Facts: "B 99 AB"},
}

func getText(text string) string { return text }

func listNames(matches []domain.MemoryEntry) []string {
	return lo.Map(matches, func(entry domain.MemoryEntry, _ int) string { return entry.Name })
}

func TestFindBest(t *testing.T) {
	titles := []string{"Kirim laporan pajak", "Laporan keuangan", "Listrik", "Bayar sekolah", "Dokter gigi", "Café Olé", "Telepon mama"}
	for query, expected := range map[string][]string{
		"laporan":               {"Kirim laporan pajak", "Laporan keuangan"},
		"laporan pajaknya":      {"Kirim laporan pajak"},
		"kirim laporan":         {"Kirim laporan pajak"},
		"the electricity bill":  {"Listrik"},
		"listrik bulan Januari": {"Listrik"},
		"dentist appointment":   {"Dokter gigi"},
		"CAFE":                  {"Café Olé"},
		"call mom":              {"Telepon mama"},
		"laporan magang":        nil,
		"bayar air":             nil,
		"telepon papa":          nil,
		"the":                   nil,
		"":                      nil,
	} {
		assert.Equal(t, expected, textmatch.FindBest(query, titles, getText), query)
	}
}

func TestFindAllRequiresEveryKeyTerm(t *testing.T) {
	descriptions := []string{"QRIS KOPI KENANGAN 0231", "kopi", "KOPI KENANGAN"}
	assert.Equal(t, []string{"QRIS KOPI KENANGAN 0231", "KOPI KENANGAN"}, textmatch.FindAll("kopi kenangan", descriptions, getText))
}

func TestFindMemoryEntries(t *testing.T) {
	for query, expected := range map[string][]string{
		"plat mobil":       {"Mobil"},
		"car plate number": {"Mobil"},
		"plat":             {"Plat motor"},
		"Budi":             {"Pak Budi"},
		"wife's allergy":   {"Sari"},
		"ulang tahun Rina": {"Rina"},
		"alamat Sari":      {"Sari"},
		"nomor paspor":     {},
	} {
		assert.Equal(t, expected, listNames(textmatch.FindMemoryEntries(query, entries)), query)
	}
}

func TestFindPeople(t *testing.T) {
	for name, expected := range map[string][]string{
		"budi":    {"Pak Budi"},
		"istriku": {"Sari"},
		"my wife": {"Sari"},
		"Pak Edi": {},
		"papa":    {},
		"mobil":   {},
		"":        {},
	} {
		assert.Equal(t, expected, listNames(textmatch.FindPeople(name, entries)), name)
	}
}

func TestFindReceivables(t *testing.T) {
	receivables := []domain.Receivable{{PersonName: "Budi", Purpose: "tiket konser"}, {PersonName: "sari"}, {PersonName: "Ibu Ani"}}
	for subject, expected := range map[string][]domain.Receivable{
		"utang Budi": receivables[:1],
		"tiket":      receivables[:1],
		"istri":      receivables[1:2],
		"mama":       nil,
		"Rina":       nil,
	} {
		assert.ElementsMatch(t, expected, textmatch.FindReceivables(subject, receivables, entries), subject)
	}
}
