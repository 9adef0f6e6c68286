package parser_test

import "testing"

func TestCommandFrameIsRemovedFromTheTitle(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"setup a recurring reminder for me to oil the gate":   "task|oil the gate",
		"saya butuh sebuah notifikasi untuk bayar retribusi":  "task|bayar retribusi",
		"pasang alarm jam 4 buat sahur":                       "task|sahur|Jan 12 04:00",
		"add a quick event titled budget talk on friday at 2": "appointment|budget talk|Jan 15 14:00",
		"create a passport renewal reminder":                  "task|passport renewal",
	})
}

func TestRecordNounWithItsOwnModifierIsNoFrame(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"bikin notifikasi push":     "task|bikin notifikasi push",
		"pasang alarm rumah":        "task|pasang alarm rumah",
		"buat peringatan hari guru": "task|buat peringatan hari guru",
	})
}

func TestRequestWithNoSubjectIsItsOwnTitle(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"could you remind me in 40 minutes please": "task|remind me|Jan 11 10:40",
		"tolong pasang pengingat lusa":             "task|pengingat|Jan 13",
		"set timer 10 menit":                       "task|timer|Jan 11 10:10",
	})
}

func TestVerbAfterARequestIsForTheUser(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"remind me to make a vet appointment on friday":    "task|make a vet appointment|Jan 15",
		"ingetin bikin janji dokter besok":                 "task|bikin janji dokter|Jan 12",
		"remind me to zorblat at the office tomorrow at 9": "task|zorblat at the office|Jan 12 09:00",
	})
}

func TestTrailingRequestIsRemoved(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"i have a webinar on thursday at 3 send me a reminder": "appointment|webinar|Jan 14 15:00",
		"ada arisan sabtu tolong jadwalkan":                    "appointment|arisan|Jan 16",
	})
}

func TestRequestToRemindSomebodyElseStays(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"ingetin Budi bayar utang": "task|ingetin Budi bayar utang",
		"ingatkan dia soal kunci":  "task|ingatkan dia soal kunci",
	})
}

func TestLeadTimeIsANoteOnlyWithADate(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"remind me about the audit friday at 2 an hour before": "appointment|audit|Jan 15 14:00|notes an hour before",
		"remind me a week before the lease ends":               "task|a week before the lease ends",
	})
}

func TestReasonAfterADestinationBecomesNotes(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"put capers on my grocery list because we ran out": "grocery|capers|notes because we ran out",
		"add rice to the shopping list, if it is missing":  "grocery|rice|notes if it is missing",
	})
}

func TestNameOfAShoppingListBecomesNotes(t *testing.T) {
	assertPhrasings(t, map[string]string{"tambahkan kurma ke daftar belanja lebaran": "grocery|kurma|notes lebaran"})
}

func TestUnknownListStaysInTheTitle(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"tambahkan Rudi ke daftar tamu": "task|tambahkan Rudi ke daftar tamu",
		"drive to the grocery outlet":   "task|drive to the grocery outlet",
	})
}

func TestCalendarEntryIsAnAppointmentOnlyForAnEventOrAnHour(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"put Ana's birthday on my calendar for 3 May":    "appointment|Ana's birthday|May 3",
		"add deep work to my calendar tomorrow at 9":     "appointment|deep work|Jan 12 09:00",
		"add insurance renewal to my calendar for 3 May": "task|insurance renewal|May 3",
	})
}

func TestMakingAMealIsATask(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"make dinner at 6":          "task|make dinner|Jan 11 18:00",
		"bikin sarapan besok jam 6": "task|bikin sarapan|Jan 12 06:00",
	})
}

func TestFrameNeedsNoLinkBeforeAScheduledAction(t *testing.T) {
	assertPhrasings(t, map[string]string{"bunyikan alarm minum obat besok jam 7": "task|minum obat|Jan 12 07:00"})
}

func TestNamingPhraseIntroducesTheTitle(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"set an alarm at 9 tomorrow and name it laundry":   "task|laundry|Jan 12 09:00",
		"buat pengingat besok dan beri judul setor sampah": "task|setor sampah|Jan 12",
	})
}

func TestPossessiveAfterARequestStays(t *testing.T) {
	assertPhrasings(t, map[string]string{"remind me about my exam friday": "appointment|my exam|Jan 15"})
}

func TestStatementBeforeARequestBecomesNotes(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"tyres are on sale, remind me to order two on friday": "task|order two|Jan 15|notes tyres are on sale",
		"when it rains, remind me to cover the bike":          "task|cover the bike|notes when it rains",
	})
}

func TestExclamationWithNoItemOfItsOwnBecomesNotes(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"Paspor! ya\nbeli susu":                                  "grocery|susu|notes Paspor!",
		"Bridgestone! tyres are on sale, remind me to order two": "task|order two|notes Bridgestone!\ntyres are on sale",
	})
}

func TestConditionAfterAGroceryBecomesNotes(t *testing.T) {
	assertPhrasings(t, map[string]string{"buy rice whenever it is cheap": "grocery|rice|notes whenever it is cheap"})
}
