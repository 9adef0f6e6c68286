package chat_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
	"beres/server/internal/servertest"
)

func TestEachItemTypeBecomesItsEntity(t *testing.T) {
	phone := startPhone(t)
	sendAndSave(t, phone, "target nabung 20jt buat umroh")
	for text, expected := range map[string]domain.Entity{
		"kirim laporan":                          domain.EntityItem,
		"beli susu":                              domain.EntityItem,
		"besok jam 9 rapat":                      domain.EntityItem,
		"makan siang 45rb":                       domain.EntityTransaction,
		"wifi 350rb tiap tanggal 20":             domain.EntityBill,
		"Budi pinjam 200rb":                      domain.EntityReceivable,
		"target nabung 15jt buat laptop":         domain.EntitySavingsGoal,
		"nabung 500rb buat umroh":                domain.EntitySavingsDeposit,
		"goal: run a marathon":                   domain.EntityGoal,
		"ingat, Rina alergi kacang":              domain.EntityMemoryEntry,
		"every Friday list unpaid bills in chat": domain.EntityRoutine,
	} {
		actual := sendText(phone, text)
		assert.Equal(t, []domain.Entity{expected}, listEntities(actual), text)
		saveCards(t, phone, actual.cards)
	}
}

func TestLongTaskKeepsAllWordsInTitleAndNotes(t *testing.T) {
	phone := startPhone(t)
	text := "Kirim" + strings.Repeat(" laporan", 60)

	sendAndSave(t, phone, text)

	task := servertest.GetOnly[domain.Item](phone)
	assert.Equal(t, text, task.Title+" "+*task.Notes)
}

func TestTitleIsCapitalizedUnlessItsCaseMatters(t *testing.T) {
	phone := startPhone(t)
	for text, expected := range map[string]string{
		"jemput Dika":                "Jemput Dika",
		"éclair diambil":             "Éclair diambil",
		"iPhone diservis":            "iPhone diservis",
		"pajak.go.id cek formulir":   "pajak.go.id cek formulir",
		"ani@example.com kirim foto": "ani@example.com kirim foto",
	} {
		card := getOnlyCard(t, sendText(phone, text))
		assert.Equal(t, expected, decodeRecord[domain.Item](card.Change.Record).Title)
	}
}

func TestCardCarriesTheParsersWarning(t *testing.T) {
	card := getOnlyCard(t, sendText(startPhone(t), "water the plants every 2 weeks"))

	assert.Equal(t, []domain.CardWarning{domain.CardWarningUnsupportedRepeat}, card.Warnings)
}

func TestExpenseIsANegativeTransactionWithACategory(t *testing.T) {
	actual := decodeRecord[domain.Transaction](getOnlyCard(t, sendText(startPhone(t), "kemarin makan siang 45rb")).Change.Record)

	assert.Equal(t, int64(-45_000_00), actual.AmountMinor)
	assert.Equal(t, servertest.GetJanuaryDate(10), actual.Date)
	assert.Equal(t, domain.CategoryFood, *actual.Category)
}

func TestExpenseFollowsTheUsersCategoryRule(t *testing.T) {
	phone := startPhone(t)
	phone.Create(domain.CategoryRule{ID: uuid.New(), Merchant: "starbucks", Category: domain.CategoryEntertainment, CreatedAt: now})

	sendAndSave(t, phone, "tadi Starbucks 60rb")

	assert.Equal(t, domain.CategoryEntertainment, *servertest.GetOnly[domain.Transaction](phone).Category)
}

func TestExpenseOffersToPayOnlyTheUnpaidBillThatItNames(t *testing.T) {
	phone := startPhone(t)
	sendAndSave(t, phone, "listrik 350rb tiap tanggal 20", "wifi 300rb tiap tanggal 20", "udah bayar wifi")
	for text, expected := range map[string][]domain.Entity{
		"tadi bayar listrik 362rb":     {domain.EntityTransaction, domain.EntityBillPayment},
		"tadi beli kabel listrik 50rb": {domain.EntityTransaction},
		"tadi bayar wifi 300rb":        {domain.EntityTransaction},
	} {
		assert.Equal(t, expected, listEntities(sendText(phone, text)), text)
	}
}

func TestNewBillIsNotOverdue(t *testing.T) {
	phone := startPhone(t)

	sendAndSave(t, phone, "wifi 350rb tiap tanggal 5")

	assert.Equal(t, "2027-02", servertest.GetOnly[domain.Bill](phone).StartMonth)
}

func TestBillWithNoDayIsDueOnTodaysDay(t *testing.T) {
	phone := startPhone(t)

	sendAndSave(t, phone, "netflix 186rb tiap bulan")

	assert.Equal(t, 11, servertest.GetOnly[domain.Bill](phone).DueDay)
}

func TestReceivableLinksToThePersonRememberedAsThatRelation(t *testing.T) {
	phone := startPhone(t)
	rina := newPerson("Rina", "Istri")
	phone.Create(rina, newPerson("Budi", "Teman kantor"))

	sendAndSave(t, phone, "istri pinjam 200rb")

	actual := servertest.GetOnly[domain.Receivable](phone)
	assert.Equal(t, &rina.ID, actual.PersonID)
	assert.Equal(t, "Rina", actual.PersonName)
}

func TestReceivableOffersEachPersonWithThatName(t *testing.T) {
	phone := startPhone(t)
	phone.Create(newPerson("Budi Santoso", ""), newPerson("Budi Hartono", ""))

	card := getOnlyCard(t, sendText(phone, "Budi pinjam 200rb"))

	assert.ElementsMatch(t, []string{"Budi Santoso", "Budi Hartono"}, listChoices(card, func(r domain.Receivable) string { return r.PersonName }))
}

func TestDepositFindsTheSavingsGoalOfAnEarlierCard(t *testing.T) {
	phone := startPhone(t)

	sendAndSave(t, phone, "target nabung 20jt buat umroh\nnabung 500rb buat umroh")

	assert.Equal(t, servertest.GetOnly[domain.SavingsGoal](phone).ID, servertest.GetOnly[domain.SavingsDeposit](phone).SavingsGoalID)
}

func TestDepositOffersChoicesUnlessOneSavingsGoalMatches(t *testing.T) {
	phone := startPhone(t)
	sendAndSave(t, phone, "target nabung 20jt buat umroh", "target nabung 5jt buat liburan Bali", "target nabung 9jt buat liburan Jepang")
	for text, expectedCount := range map[string]int{
		"nabung 500rb buat umroh": 0, "nabung 500rb buat liburan": 2, "nabung 500rb buat motor": 3, "nabung 500rb": 3,
	} {
		assert.Len(t, getOnlyCard(t, sendText(phone, text)).Choices, expectedCount, text)
	}
}

func TestFirstDepositStartsASavingsGoal(t *testing.T) {
	phone := startPhone(t)
	for text, expectedName := range map[string]string{"nabung 500rb buat umroh": "Umroh", "nabung 500rb": "Savings"} {
		actual := sendText(phone, text)

		require.Equal(t, []domain.Entity{domain.EntitySavingsGoal, domain.EntitySavingsDeposit}, listEntities(actual))
		assert.Equal(t, expectedName, decodeRecord[domain.SavingsGoal](actual.cards[0].Change.Record).Name)
		assert.Contains(t, getOnlyReply(t, actual), "set your target")
	}
}

func TestFirstDepositsForTwoPurposesStartTwoSavingsGoals(t *testing.T) {
	phone := startPhone(t)

	sendAndSave(t, phone, "nabung 400rb buat laptop dan nabung 200rb buat mudik")

	assert.Len(t, servertest.List[domain.SavingsGoal](phone), 2)
}

func TestMemoryCardAddsToTheExistingEntry(t *testing.T) {
	phone := startPhone(t)
	phone.Create(newPerson("Rina", "Istri"))

	sendAndSave(t, phone, "ingat, Rina alergi kacang\ningat istri suka bunga")

	assert.Equal(t, "Istri\nalergi kacang\nsuka bunga", servertest.GetOnly[domain.MemoryEntry](phone).Facts)
}

func TestKnownFactGetsAReplyAndNoCard(t *testing.T) {
	phone := startPhone(t)
	phone.Create(newPerson("Rina", "Alergi kacang"))

	actual := sendText(phone, "ingat, Rina alergi kacang")

	assert.Empty(t, actual.cards)
	assert.Contains(t, getOnlyReply(t, actual), "already remember")
}

func TestFactForAFullEntryStartsAnotherEntry(t *testing.T) {
	phone := startPhone(t)
	phone.Create(newPerson("Rina", strings.Repeat("x", 995)))

	card := getOnlyCard(t, sendText(phone, "ingat, Rina alergi kacang"))

	assert.Equal(t, domain.OperationCreate, card.Change.Operation)
}

func TestMemoryCardTellsPeopleFromThings(t *testing.T) {
	phone := startPhone(t)
	for text, expected := range map[string]domain.MemoryKind{
		"ingat, Rina alergi kacang":      domain.MemoryKindPerson,
		"ingat rina alergi kacang":       domain.MemoryKindPerson,
		"ingat mama suka anggrek":        domain.MemoryKindPerson,
		"remember my plate is B 1234 XY": domain.MemoryKindThing,
		"ingat Password wifi rumah123":   domain.MemoryKindThing,
	} {
		assert.Equal(t, expected, decodeRecord[domain.MemoryEntry](getOnlyCard(t, sendText(phone, text)).Change.Record).Kind, text)
	}
}

func TestRoutineCardHoldsItsSchedule(t *testing.T) {
	phone := startPhone(t)

	sendAndSave(t, phone, "tiap Sabtu tambah belanja telur dan beras")

	expected := domain.Series{Repeat: domain.RepeatWeekly, StartDate: servertest.GetJanuaryDate(16), StartTime: new("09:00")}
	assert.Equal(t, expected, servertest.GetOnly[domain.Routine](phone).Schedule)
}

func TestUnsupportedRoutineBecomesARepeatingTask(t *testing.T) {
	phone := startPhone(t)

	sendAndSave(t, phone, "every morning summarize the news")

	task := servertest.GetOnly[domain.Item](phone)
	assert.Equal(t, "Summarize the news", task.Title)
	assert.Equal(t, domain.RepeatDaily, task.Recurrence.Series.Repeat)
}
