package chat_test

import (
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"beres/server/internal/domain"
	"beres/server/internal/servertest"
)

func TestPayingABillCreatesItsPaymentWithTheDerivedID(t *testing.T) {
	phone := startPhone(t)

	sendAndSave(t, phone, "listrik 350rb tiap tanggal 20", "udah bayar listrik")

	expected := domain.NewBillPayment(servertest.GetOnly[domain.Bill](phone).ID, "2027-01", now)
	assert.Equal(t, expected, servertest.GetOnly[domain.BillPayment](phone))
}

func TestPayingAPaidBillGetsAReplyAndNoCard(t *testing.T) {
	phone := startPhone(t)
	sendAndSave(t, phone, "listrik 350rb tiap tanggal 20", "udah bayar listrik")

	actual := sendText(phone, "udah bayar listrik")

	assert.Empty(t, actual.cards)
	assert.Contains(t, getOnlyReply(t, actual), "already marked as paid")
}

func TestPaymentWithNoBillCompletesTheTaskToPay(t *testing.T) {
	phone := startPhone(t)
	phone.Create(servertest.NewTask("cari kos"), servertest.NewTask("bayar kos"))

	card := getOnlyCard(t, sendText(phone, "udah bayar kos"))

	assert.Equal(t, "bayar kos", decodeRecord[domain.Item](card.Change.Previous).Title)
	assert.Empty(t, card.Choices)
}

func TestRepaymentBelongsToThePersonsReceivable(t *testing.T) {
	phone := startPhone(t)

	sendAndSave(t, phone, "Budi pinjam 200rb", "Budi bayar 100rb")

	actual := servertest.GetOnly[domain.Repayment](phone)
	assert.Equal(t, servertest.GetOnly[domain.Receivable](phone).ID, actual.ReceivableID)
	assert.Equal(t, int64(100_000_00), actual.AmountMinor)
}

func TestFullRepaymentCoversTheBalanceOfEachLoan(t *testing.T) {
	phone := startPhone(t)
	sendAndSave(t, phone, "Budi pinjam 200rb", "Budi bayar 50rb", "Budi pinjam 30rb")

	for _, text := range []string{"Budi udah lunas", "Budi bayar 180rb"} {
		amounts := lo.Map(sendText(phone, text).cards, func(card domain.ParsedItem, _ int) int64 {
			return decodeRecord[domain.Repayment](card.Change.Record).AmountMinor
		})
		assert.ElementsMatch(t, []int64{150_000_00, 30_000_00}, amounts, text)
	}
}

func TestPartialRepaymentOffersEachLoan(t *testing.T) {
	phone := startPhone(t)
	sendAndSave(t, phone, "Budi pinjam 200rb", "Budi pinjam 300rb")

	assert.Len(t, getOnlyCard(t, sendText(phone, "Budi bayar 100rb")).Choices, 2)
}

func TestCompletionCardChangesOnlyTheStatus(t *testing.T) {
	phone := startPhone(t)
	phone.Create(servertest.NewTask("kirim laporan"))

	change := getOnlyCard(t, sendText(phone, "laporan udah selesai")).Change

	assert.Equal(t, []string{"completedAt", "status"}, change.Fields)
	assert.Equal(t, domain.ItemStatusDone, decodeRecord[domain.Item](change.Record).Status)
	assert.Equal(t, servertest.GetOnly[domain.Item](phone), decodeRecord[domain.Item](change.Previous))
}

func TestUpdateOffersEachMatchingOpenItem(t *testing.T) {
	phone := startPhone(t)
	finished := servertest.NewTask("laporan lama")
	finished.Status = domain.ItemStatusDone
	phone.Create(servertest.NewTask("laporan pajak"), servertest.NewTask("laporan keuangan"), servertest.NewTask("cuci mobil"), finished)

	card := getOnlyCard(t, sendText(phone, "laporan udah selesai"))

	assert.ElementsMatch(t, []string{"laporan pajak", "laporan keuangan"}, listChoices(card, func(item domain.Item) string { return item.Title }))
	assert.Equal(t, card.Choices[0], card.Change)
}

func TestCompletionWithNoItemAchievesTheGoal(t *testing.T) {
	phone := startPhone(t)

	sendAndSave(t, phone, "goal: skripsi", "skripsi udah selesai")

	assert.Equal(t, domain.GoalStatusAchieved, servertest.GetOnly[domain.Goal](phone).Status)
}

func TestMoveWithNoItemChangesTheGoalsDeadline(t *testing.T) {
	phone := startPhone(t)

	sendAndSave(t, phone, "goal: skripsi", "pindahin skripsi ke Jumat")

	assert.Equal(t, servertest.GetJanuaryDate(15), *servertest.GetOnly[domain.Goal](phone).Deadline)
}

func TestMoveToAnotherDayKeepsTheTime(t *testing.T) {
	phone := startPhone(t)

	sendAndSave(t, phone, "besok jam 2 siang dokter gigi", "pindahin dokter ke Jumat")

	assert.Equal(t, servertest.GetJanuaryInstant(15, "14:00"), *servertest.GetOnly[domain.Item](phone).DueAt)
}

func TestMoveToAnotherTimeKeepsTheDay(t *testing.T) {
	phone := startPhone(t)

	sendAndSave(t, phone, "besok jam 9 rapat", "rapat diundur jadi jam 3")

	assert.Equal(t, servertest.GetJanuaryInstant(12, "15:00"), *servertest.GetOnly[domain.Item](phone).DueAt)
}

func TestShiftMovesAnItemFromItsOwnTime(t *testing.T) {
	phone := startPhone(t)

	sendAndSave(t, phone, "besok jam 11 malam rapat", "undur rapat 2 jam")

	assert.Equal(t, servertest.GetJanuaryInstant(13, "01:00"), *servertest.GetOnly[domain.Item](phone).DueAt)
}

func TestShiftByDaysMovesAnItemWithNoTime(t *testing.T) {
	phone := startPhone(t)

	sendAndSave(t, phone, "Jumat kirim laporan", "majuin laporan 2 hari")

	assert.Equal(t, servertest.GetJanuaryDate(13), *servertest.GetOnly[domain.Item](phone).DueDate)
}

func TestCancellationCancelsAOneTimeItem(t *testing.T) {
	phone := startPhone(t)

	sendAndSave(t, phone, "besok jam 9 rapat", "batalin rapat")

	assert.Equal(t, domain.ItemStatusCancelled, servertest.GetOnly[domain.Item](phone).Status)
}

func TestCancellationFindsAnItemByItsTime(t *testing.T) {
	phone := startPhone(t)

	sendAndSave(t, phone, "dentist tomorrow 3pm", "cancel my 3pm tomorrow")

	assert.Equal(t, domain.ItemStatusCancelled, servertest.GetOnly[domain.Item](phone).Status)
}

func TestCancellationSkipsOneOccurrenceOfARepeatingItem(t *testing.T) {
	phone := startPhone(t)

	sendAndSave(t, phone, "rapat tiap Selasa jam 9", "batalin rapat")

	actual := servertest.GetOnly[domain.Item](phone)
	assert.Equal(t, domain.ItemStatusOpen, actual.Status)
	assert.Equal(t, servertest.GetJanuaryInstant(19, "09:00"), *actual.DueAt)
}

func TestUpdateWithNoMatchBecomesANewItemWithAnExplanation(t *testing.T) {
	actual := sendText(startPhone(t), "pindahin lemari ke Jumat")

	assert.Equal(t, domain.OperationCreate, getOnlyCard(t, actual).Change.Operation)
	assert.Contains(t, getOnlyReply(t, actual), "“lemari”")
}

func TestUpdatesPastTheLimitAreNamedInAReply(t *testing.T) {
	actual := sendText(startPhone(t), strings.Repeat("laporan udah selesai\n", 20)+"skripsi udah selesai")

	assert.Len(t, actual.cards, 20)
	assert.Contains(t, getOnlyReply(t, actual), "from “skripsi” onward")
}
