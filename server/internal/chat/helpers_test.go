package chat_test

import (
	"encoding/json"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
	"beres/server/internal/records"
	"beres/server/internal/servertest"
)

var now = servertest.StartTime.UTC()

// answer is what POST /sync returned for one message.
type answer struct {
	message domain.Message
	cards   []domain.ParsedItem
	replies []domain.Message
}

func startPhone(tb testing.TB) *servertest.Device {
	return servertest.Start(tb).SignIn("sari@example.com")
}

func newPerson(name, facts string) domain.MemoryEntry {
	return domain.MemoryEntry{ID: uuid.New(), Kind: domain.MemoryKindPerson, Name: name, Facts: facts, CreatedAt: now}
}

func decodeRecord[R any](content json.RawMessage) (record R) {
	lo.Must0(json.Unmarshal(content, &record))
	return record
}

func sendText(phone *servertest.Device, text string) answer {
	return pushMessage(phone, servertest.NewMessage(text))
}

func pushMessage(phone *servertest.Device, message domain.Message, fields ...string) (actual answer) {
	recordSet := phone.Push(phone.NewMutation(message, fields...)).Records
	for _, content := range recordSet[domain.EntityMessage] {
		if returned := decodeRecord[domain.Message](content); returned.ID == message.ID {
			actual.message = returned
		} else if returned.DeletedAt == nil {
			actual.replies = append(actual.replies, returned)
		}
	}
	for _, content := range recordSet[domain.EntityParsedItem] {
		if card := decodeRecord[domain.ParsedItem](content); card.DeletedAt == nil {
			actual.cards = append(actual.cards, card)
		}
	}
	slices.SortFunc(actual.cards, func(a, b domain.ParsedItem) int { return a.Position - b.Position })
	return actual
}

// saveCards syncs each card's record and status, as Save all does.
func saveCards(t *testing.T, phone *servertest.Device, cards []domain.ParsedItem) {
	t.Helper()
	for _, card := range cards {
		card.Status = domain.ParsedItemStatusSaved
		record := lo.Must(records.Decode(card.Change.Entity, card.Change.Record))
		require.Empty(t, phone.Push(phone.NewMutation(record, card.Change.Fields...), phone.NewMutation(card, "status")).Rejections)
	}
}

func sendAndSave(t *testing.T, phone *servertest.Device, texts ...string) {
	t.Helper()
	for _, text := range texts {
		cards := sendText(phone, text).cards
		require.NotEmpty(t, cards, text)
		saveCards(t, phone, cards)
	}
}

func getOnlyCard(t *testing.T, actual answer) domain.ParsedItem {
	t.Helper()
	require.Len(t, actual.cards, 1)
	return actual.cards[0]
}

func getOnlyReply(t *testing.T, actual answer) string {
	t.Helper()
	require.Len(t, actual.replies, 1)
	return actual.replies[0].Text
}

func listEntities(actual answer) []domain.Entity {
	return lo.Map(actual.cards, func(card domain.ParsedItem, _ int) domain.Entity { return card.Change.Entity })
}

func listChoices[R, V any](card domain.ParsedItem, getValue func(R) V) []V {
	return lo.Map(card.Choices, func(choice domain.RecordChange, _ int) V { return getValue(decodeRecord[R](choice.Record)) })
}
