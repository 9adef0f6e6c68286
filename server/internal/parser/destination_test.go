package parser_test

import "testing"

func TestDestinationIsRemovedWhateverItsWording(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"stick polishing shoes on our list of errands to complete": "task|polishing shoes",
		"throw capers onto the weekly supermarket list":            "grocery|capers",
		"masukkan sup ke dalam daftar kebutuhan kami":              "grocery|sup",
		"ironing needs to go on my chore list":                     "task|ironing",
	})
}

func TestDestinationMayPrecedeTheEntry(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"on my task list, add dusting":                       "task|dusting",
		"on my task list please add descaling":               "task|descaling",
		"add to my calendar family dinner at 7 friday":       "appointment|family dinner|Jan 15 19:00",
		"di daftar belanja saya tolong tambahkan daun jeruk": "grocery|daun jeruk",
	})
}

func TestNameOfAListBecomesNotes(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"add olives to my Ranch Market list":    "grocery|olives|notes to my Ranch Market list",
		"put sand the door on my workshop list": "task|sand the door|notes on my workshop list",
	})
}

func TestAddingToAListKeptElsewhereIsATask(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"tambahkan Budi ke daftar tamu": "task|tambahkan Budi ke daftar tamu",
		"add Rina to the guest list":    "task|add Rina to the guest list",
	})
}

func TestCalendarEntryWithNoHourFollowsTheRuleForEvents(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"put tennis on my calendar friday":      "task|tennis|Jan 15",
		"put the reunion on my calendar friday": "appointment|reunion|Jan 15",
	})
}

func TestPronounRefersToTheProductsOfItsSentence(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"are lemons on our list? if not, add them": "grocery|lemons|notes are lemons on our list? if not, add them",
	})
}

func TestPronounRequestKeepsOtherWork(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"call the plumber; buy milk, add it to my list": "task|call the plumber; grocery|milk",
	})
}

func TestListThatNothingIsAddedToStaysInTheTitle(t *testing.T) {
	assertPhrasings(t, map[string]string{
		"verify the names on the list": "task|verify the names on the list",
		"go to the grocery friday":     "task|go to the grocery|Jan 15",
		"go to my appointment friday":  "appointment|go to my appointment|Jan 15",
	})
}
