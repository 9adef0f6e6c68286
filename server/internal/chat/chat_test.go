package chat_test

import (
	"math/rand/v2"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
	"beres/server/internal/servertest"
)

const threeItemText = "beli susu, telur and call dentist tomorrow 10am"

// oversizedFactText has a fact that is longer than a memory entry can hold.
var oversizedFactText = "ingat, Rina suka " + strings.Repeat("x", 1200)

func TestAcceptance1MessageBecomesThreeItemsAfterSaveAll(t *testing.T) {
	phone := startPhone(t)

	actual := sendText(phone, threeItemText)

	assert.Equal(t, domain.MessageStatusParsed, actual.message.Status)
	assert.Empty(t, actual.replies)
	assert.Empty(t, servertest.List[domain.Item](phone))

	saveCards(t, phone, actual.cards)

	items := servertest.List[domain.Item](phone)
	require.Equal(t, []string{"grocery Susu", "grocery Telur", "appointment Call dentist"},
		lo.Map(items, func(item domain.Item, _ int) string { return string(item.Type) + " " + item.Title }))
	assert.Equal(t, servertest.GetJanuaryInstant(12, "10:00"), *items[2].DueAt)
	assert.Equal(t, actual.message.ID, *items[2].MessageID)
}

func TestP3DatesCountFromWhenAndWhereTheMessageWasTyped(t *testing.T) {
	phone := startPhone(t)
	message := servertest.NewMessage("besok jam 9 rapat")
	message.TypedAt = servertest.GetJanuaryInstant(11, "06:30")
	phone.Server.Clock.Advance(24 * time.Hour)

	card := getOnlyCard(t, pushMessage(phone, message))

	assert.Equal(t, servertest.GetJanuaryInstant(12, "09:00"), *decodeRecord[domain.Item](card.Change.Record).DueAt)
}

func TestS8SaveAllOnTwoDevicesSavesEachRecordOnce(t *testing.T) {
	phone := startPhone(t)
	tablet := phone.Server.SignIn("sari@example.com")
	phoneCards := sendText(phone, threeItemText).cards
	tabletCards := servertest.List[domain.ParsedItem](tablet)

	saveCards(t, phone, phoneCards)
	saveCards(t, tablet, tabletCards)

	assert.Len(t, servertest.List[domain.Item](tablet), 3)
}

func TestResentMessageIsParsedOnce(t *testing.T) {
	phone := startPhone(t)
	message := servertest.NewMessage(threeItemText)
	expected := pushMessage(phone, message).cards

	pushMessage(phone, message)
	retried := pushMessage(phone, message, "status")

	assert.Equal(t, domain.MessageStatusParsed, retried.message.Status)
	assert.Equal(t, expected, servertest.List[domain.ParsedItem](phone))
}

func TestMessageSentAsParsingIsParsed(t *testing.T) {
	message := servertest.NewMessage("beli susu")
	message.Status = domain.MessageStatusParsing

	assert.Len(t, pushMessage(startPhone(t), message).cards, 1)
}

func TestMessageWithAnInvalidCardFailsAndKeepsItsText(t *testing.T) {
	text := "beli susu\n" + oversizedFactText

	actual := sendText(startPhone(t), text)

	assert.Equal(t, domain.MessageStatusFailed, actual.message.Status)
	assert.Equal(t, text, actual.message.Text)
	assert.Empty(t, actual.cards)
}

func TestFailedMessageCanBeEditedAndRetried(t *testing.T) {
	phone := startPhone(t)
	message := servertest.NewMessage(oversizedFactText)
	require.Equal(t, domain.MessageStatusFailed, pushMessage(phone, message).message.Status)

	message.Text = "ingat, Rina suka bunga"
	actual := pushMessage(phone, message, "text", "status")

	assert.Equal(t, domain.MessageStatusParsed, actual.message.Status)
	assert.Len(t, actual.cards, 1)
}

func TestEditedMessageReplacesItsPendingCardsAndReplies(t *testing.T) {
	phone := startPhone(t)
	message := servertest.NewMessage("beli susu, telur\nbesok ada apa?")
	require.Len(t, pushMessage(phone, message).replies, 1)

	message.Text = "beli roti"
	expected := pushMessage(phone, message, "text", "status")

	assert.Equal(t, getOnlyCard(t, expected), servertest.GetOnly[domain.ParsedItem](phone))
	assert.Equal(t, expected.message, servertest.GetOnly[domain.Message](phone))
}

func TestQuestionIsAnsweredFromTheUsersData(t *testing.T) {
	phone := startPhone(t)
	sendAndSave(t, phone, "Budi pinjam 200rb")

	actual := sendText(phone, "Budi masih utang berapa?")

	assert.Contains(t, getOnlyReply(t, actual), "Rp200.000")
	assert.Empty(t, actual.cards)
}

func TestReplySortsAfterAMessageFromAFastClock(t *testing.T) {
	message := servertest.NewMessage("halo")
	message.CreatedAt = now.Add(time.Hour)

	reply := pushMessage(startPhone(t), message).replies[0]

	assert.Equal(t, message.ID, *reply.ReplyToID)
	assert.True(t, reply.CreatedAt.After(message.CreatedAt))
}

func TestMessageWithNoItemGetsAReplyInTheUsersLanguage(t *testing.T) {
	phone := startPhone(t)
	profile := servertest.GetOnly[domain.Profile](phone)
	for locale, cases := range map[domain.Locale]map[string]string{
		domain.LocaleEn: {"hello": "Buy milk and eggs", "thanks": "Happy to help", "...": "nothing to save"},
		domain.LocaleID: {"halo": "Beli susu dan telur", "makasih": "Siap!", "...": "Tidak ada yang bisa dicatat"},
	} {
		profile.Locale = locale
		phone.Update(profile, "locale")
		for text, expected := range cases {
			assert.Contains(t, getOnlyReply(t, sendText(phone, text)), expected)
		}
	}
}

func TestAgendaQuestionWithNoPeriodListsLaterAndUndatedItems(t *testing.T) {
	phone := startPhone(t)
	sendAndSave(t, phone, "kirim laporan", "besok jam 9 rapat", "beli susu")

	for text, expected := range map[string]string{
		"tugasku apa aja?":  "Nothing due today\n\nUpcoming\n• Rapat · tomorrow 09:00\n\nNo date\n• Kirim laporan",
		"hari ini ada apa?": "Nothing due today",
	} {
		assert.Equal(t, expected, getOnlyReply(t, sendText(phone, text)))
	}
}

func TestAnotherUsersRecordsAreNotMatched(t *testing.T) {
	phone := startPhone(t)
	sendAndSave(t, phone, "listrik 350rb tiap tanggal 20")

	actual := sendText(phone.Server.SignIn("budi@example.com"), "udah bayar listrik")

	assert.Equal(t, []domain.Entity{domain.EntityItem}, listEntities(actual))
}

func TestAnotherUserCannotEditACard(t *testing.T) {
	phone := startPhone(t)
	card := getOnlyCard(t, sendText(phone, "beli susu"))
	otherUser := phone.Server.SignIn("budi@example.com")

	card.Status = domain.ParsedItemStatusDropped

	assert.Len(t, otherUser.Push(otherUser.NewMutation(card, "status")).Rejections, 1)
	assert.Equal(t, domain.ParsedItemStatusPending, servertest.GetOnly[domain.ParsedItem](phone).Status)
}

func TestMessageTypedAtTheEndOfTheCalendarFails(t *testing.T) {
	phone := startPhone(t)
	for _, text := range []string{"besok jam 9 rapat", "bayar pajak bulan depan"} {
		message := servertest.NewMessage(text)
		message.TypedAt = time.Date(9999, time.December, 31, 12, 0, 0, 0, time.UTC)
		assert.Equal(t, domain.MessageStatusFailed, pushMessage(phone, message).message.Status, text)
	}
}

func TestRandomTextGetsAnAnswerWhoseCardsCanBeSaved(t *testing.T) {
	phone := startPhone(t)
	fragments := strings.Split("beli|susu|Budi|Rina|pinjam|bayar|udah|selesai|listrik|nabung|target|buat|umroh|ingat|alergi|tiap|bulan|Jumat|"+
		"tanggal 31|besok|jam 25|jam 9-11|31 Feb|200rb|1,5jt|Rp0|rapat|pindahin|ke|batalin|rekap|tambah|berapa|,|?|\n|dan|🙂|\x00|{{.Name}}", "|")
	random := rand.New(rand.NewPCG(7, 11))
	for range 200 {
		text := strings.Join(lo.Times(1+random.IntN(8), func(int) string { return fragments[random.IntN(len(fragments))] }), " ")

		actual := sendText(phone, text)

		require.Equal(t, domain.MessageStatusParsed, actual.message.Status, "%q", text)
		require.Positive(t, len(actual.cards)+len(actual.replies), "%q", text)
		saveCards(t, phone, actual.cards)
	}
}
