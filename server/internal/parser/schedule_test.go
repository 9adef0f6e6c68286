package parser_test

import "testing"

func TestDayPartStartsTheNextEntry(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"tomorrow morning gym, afternoon groceries": "task|gym|Jan 12 08:00; task|groceries|Jan 12 15:00",
	})
}

func TestListedHoursShareOnlyANightPart(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"tiap malam jam 11 dan jam 2 cek bayi": "task|cek bayi|Jan 11 23:00|daily; task|cek bayi|Jan 12 02:00|daily",
		"besok pagi jam 7 dan jam 2 cek stok":  "task|cek stok|Jan 12 07:00; task|cek stok|Jan 12 14:00",
	})
}

func TestUnsupportedRepeatIsDueOnItsWeekday(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"every second Friday at 4 payroll":   "task|every second Friday payroll|Jan 15 16:00",
		"tiap Rabu ketiga bayar iuran":       "task|tiap Rabu ketiga bayar iuran|Jan 20",
		"every 2 weeks remind me to descale": "task|every 2 weeks descale",
	})
}

func TestEndOfARepeatStaysInTheTitle(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"minum obat tiap hari sampai jumat":  "task|minum obat sampai jumat|Jan 11|daily",
		"stretch daily for the next 10 days": "task|stretch for the next 10 days|Jan 11|daily",
		"swim every Friday in March":         "task|swim in March|Mar 5|weekly",
	})
}

func TestNumberAfterAnUnnumberedEventIsAnHour(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"dentist 4": "appointment|dentist|Jan 11 16:00",
		"kuis 2":    "task|kuis 2",
	})
}

func TestLengthBesideAnEventIsItsDuration(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"30-minute call with Tom at 3": "appointment|call with Tom|Jan 11 15:00|until 15:30",
		"rapat 2 jam besok jam 9":      "appointment|rapat|Jan 12 09:00|until 11:00",
		"kelas 3 jam 11":               "appointment|kelas 3|Jan 11 11:00",
	})
}

func TestActivityDecidesTheHalfOfTheDay(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"besok tidur jam 10":           "task|tidur|Jan 12 22:00",
		"besok pel kamar tidur jam 10": "task|pel kamar tidur|Jan 12 10:00",
		"alarm at 12":                  "task|alarm|Jan 11 12:00",
		"alarm at 3 today":             "task|alarm|Jan 11 15:00",
	})
}

func TestSlashListsWeekdays(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"water plants Wed/Fri": "task|water plants|Jan 13; task|water plants|Jan 15",
	})
}

func TestPossessiveDateLeavesItsPreposition(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"buy wine for Saturday's dinner": "grocery|wine for dinner|Jan 16",
	})
}

func TestTripToACityIsAnAppointment(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"berangkat ke Jogja jumat jam 8 malam": "appointment|berangkat ke Jogja|Jan 15 20:00",
		"ke bank besok jam 9":                  "task|ke bank|Jan 12 09:00",
	})
}

func TestCurrentTimeOnAnotherDay(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"besok jam segini cek oven":              "task|cek oven|Jan 12 10:00",
		"check the logs friday at the same time": "task|check the logs|Jan 15 10:00",
	})
}

func TestAlarmIsInTheMorningFromThree(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"pasang alarm jam 1": "task|alarm|Jan 11 13:00",
		"pasang alarm jam 5": "task|alarm|Jan 12 05:00",
	})
}

func TestWeekOfAPurposeDoesNotMoveTheWeekday(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"Sabtu cetak brosur untuk bazar minggu depan": "task|cetak brosur untuk bazar minggu depan|Jan 16",
	})
}

func TestDatedBirthdayIsAnAppointment(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"besok ulang tahun nenek":      "appointment|ulang tahun nenek|Jan 12",
		"birthday gift for Ana friday": "task|birthday gift for Ana|Jan 15",
	})
}

func TestAlarmTakesACompactHourOrALength(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"set an alarm for 0545":  "task|alarm|Jan 12 05:45",
		"set an alarm for 1720h": "task|alarm|Jan 11 17:20",
		"set a 25 min timer":     "task|timer|Jan 11 10:25",
	})
}

func TestOrdinalAfterAtIsADate(t *testing.T) {
	assertPhrasings(t, map[string]string{"renew the lease at 21st of march": "task|renew the lease|Mar 21"})
}

func TestRecurringReminderRepeatsItsWeekday(t *testing.T) {
	assertPhrasings(t, map[string]string{"set a recurring reminder for thursday to water the ferns": "task|water the ferns|Jan 14|weekly"})
}

func TestDateOfAPurposeYieldsToALaterDate(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"iron shirts for tomorrow tonight":     "task|iron shirts for tomorrow|Jan 11 19:00",
		"siapin bahan buat Sabtu besok jam 10": "task|siapin bahan|Jan 16 10:00",
	})
}

func TestDateOfATopicStaysInTheTitle(t *testing.T) {
	assertPhrasings(t, map[string]string{"email Jo about next week's visit": "task|email Jo about next week's visit"})
}

func TestNoonOutranksThePartOfTheDay(t *testing.T) {
	assertPhrasings(t, map[string]string{"feed the fish tomorrow morning at noon": "task|feed the fish|Jan 12 12:00"})
}

func TestOnlyEndsAListOfDays(t *testing.T) {
	assertPhrasings(t, map[string]string{"stretch at 7am on Saturday and Sunday only": "task|stretch|Jan 16 07:00; task|stretch|Jan 17 07:00"})
}
