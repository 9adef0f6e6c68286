package datasync_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
	"beres/server/internal/servertest"
)

func sendMessage(device *servertest.Device, text string) domain.Message {
	message := servertest.NewMessage(text)
	device.Create(message)
	return message
}

func TestDeletedContentIsErasedAfter30Days(t *testing.T) {
	phone, tablet, task := startTwoDevices(t)
	phone.Push(buildDeletion(phone, task, 0))

	phone.Server.Clock.Advance(29 * 24 * time.Hour)
	phone.Server.RunJobs()
	require.Empty(t, tablet.Pull("").Erased)
	phone.Server.Clock.Advance(2 * 24 * time.Hour)
	phone.Server.RunJobs()

	assert.Equal(t, []domain.RecordKey{task.Key()}, tablet.Pull("").Erased)
}

func TestLaterEditRestoresErasedRecord(t *testing.T) {
	phone, tablet, task := startTwoDevices(t)
	phone.Push(buildDeletion(phone, task, 0))
	phone.Server.Clock.Advance(31 * 24 * time.Hour)
	phone.Server.RunJobs()

	tablet.Push(buildRename(tablet, task, "edited offline", time.Hour))

	assert.Equal(t, "edited offline", servertest.GetOnly[domain.Item](phone).Title)
}

func TestCardsAndRepliesAreErasedWithTheirMessage(t *testing.T) {
	phone := servertest.Start(t).SignIn(email)
	for _, text := range []string{"beli susu", "halo"} {
		message := sendMessage(phone, text)
		message.DeletedAt = &servertest.StartTime
		phone.Update(message, "deletedAt")
	}
	cursor := phone.Pull("").Cursor

	phone.Server.Clock.Advance(31 * 24 * time.Hour)
	phone.Server.RunJobs()

	actual := lo.CountValuesBy(phone.Pull(cursor).Erased, func(key domain.RecordKey) domain.Entity { return key.Entity })
	assert.Equal(t, map[domain.Entity]int{domain.EntityMessage: 3, domain.EntityParsedItem: 1}, actual)
}

func TestCopyInCardIsErasedWithItsRecord(t *testing.T) {
	phone, _, task := startTwoDevices(t)
	sendMessage(phone, "move original to friday")
	card := servertest.GetOnly[domain.ParsedItem](phone)
	phone.Push(buildDeletion(phone, task, 0))

	phone.Server.Clock.Advance(31 * 24 * time.Hour)
	phone.Server.RunJobs()

	assert.ElementsMatch(t, []domain.RecordKey{task.Key(), card.Key()}, phone.Pull("").Erased)
}
