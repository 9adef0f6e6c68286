package datasync_test

import (
	"net/http"
	"testing"
	"time"

	"cloud.google.com/go/civil"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
	"beres/server/internal/servertest"
)

const email = "sari@example.com"

// startTwoDevices returns two devices of one user, and a task that both have.
func startTwoDevices(t *testing.T) (phone, tablet *servertest.Device, task domain.Item) {
	t.Helper()
	server := servertest.Start(t)
	phone, tablet, task = server.SignIn(email), server.SignIn(email), servertest.NewTask("original")
	phone.Create(task)
	return phone, tablet, task
}

func buildRename(device *servertest.Device, task domain.Item, title string, age time.Duration) domain.Mutation {
	task.Title = title
	mutation := device.NewMutation(task, "title")
	mutation.ChangedAt = mutation.ChangedAt.Add(-age)
	return mutation
}

func buildDeletion(device *servertest.Device, task domain.Item, age time.Duration) domain.Mutation {
	task.DeletedAt = &servertest.StartTime
	mutation := device.NewMutation(task, "deletedAt")
	mutation.ChangedAt = mutation.ChangedAt.Add(-age)
	return mutation
}

func TestS2EditsToDifferentFieldsBothSurvive(t *testing.T) {
	phone, tablet, task := startTwoDevices(t)

	phone.Push(buildRename(phone, task, "renamed", 0))
	task.Status = domain.ItemStatusDone
	tablet.Update(task, "status")

	actual := servertest.GetOnly[domain.Item](phone)
	assert.Equal(t, "renamed", actual.Title)
	assert.Equal(t, domain.ItemStatusDone, actual.Status)
}

func TestEarlierEditLosesEvenIfItArrivesLast(t *testing.T) {
	phone, tablet, task := startTwoDevices(t)

	phone.Push(buildRename(phone, task, "later", time.Minute))
	tablet.Push(buildRename(tablet, task, "earlier", time.Hour))

	assert.Equal(t, "later", servertest.GetOnly[domain.Item](phone).Title)
}

func TestS3LaterEditRestoresDeletedRecord(t *testing.T) {
	phone, tablet, task := startTwoDevices(t)

	phone.Push(buildDeletion(phone, task, time.Hour))
	tablet.Push(buildRename(tablet, task, "edited", 0))

	assert.Equal(t, "edited", servertest.GetOnly[domain.Item](phone).Title)
}

func TestS3EarlierEditLeavesRecordDeleted(t *testing.T) {
	phone, tablet, task := startTwoDevices(t)

	phone.Push(buildDeletion(phone, task, 0))
	tablet.Push(buildRename(tablet, task, "edited", time.Hour))

	assert.Empty(t, servertest.List[domain.Item](phone))
}

func TestS4ReplayedMutationChangesNothing(t *testing.T) {
	phone, tablet, task := startTwoDevices(t)
	rename := buildRename(phone, task, "first", 0)
	phone.Push(rename)
	tablet.Push(buildRename(tablet, task, "second", 0))

	rename.ChangedAt = phone.Server.Clock.Now()
	response := phone.Push(rename)

	assert.Empty(t, response.Rejections)
	assert.Equal(t, "second", servertest.GetOnly[domain.Item](phone).Title)
}

func TestReplayedMutationReturnsTheRecord(t *testing.T) {
	phone, _, task := startTwoDevices(t)
	rename := buildRename(phone, task, "renamed", 0)

	first, replay := phone.Push(rename), phone.Push(rename)

	require.Len(t, first.Records[domain.EntityItem], 1)
	assert.Equal(t, first.Records, replay.Records)
}

func TestS5FastClockDoesNotWin(t *testing.T) {
	phone, tablet, task := startTwoDevices(t)
	fastRename := buildRename(phone, task, "from the fast clock", -time.Hour)
	phone.Server.Clock.Advance(10 * time.Minute)
	tablet.Push(buildRename(tablet, task, "ten minutes later", 0))

	request := domain.PushRequest{SentAt: phone.Server.Clock.Now().Add(time.Hour), Mutations: []domain.Mutation{fastRename}}
	phone.SendJSON(http.MethodPost, "/sync", request).RequireSuccess()

	assert.Equal(t, "ten minutes later", servertest.GetOnly[domain.Item](phone).Title)
}

func TestEditsOfOneDeviceApplyInQueueOrder(t *testing.T) {
	phone, _, task := startTwoDevices(t)

	phone.Push(buildRename(phone, task, "sent slowly", 0))
	phone.Push(buildRename(phone, task, "typed during that request", 2*time.Second))

	assert.Equal(t, "typed during that request", servertest.GetOnly[domain.Item](phone).Title)
}

func TestScheduleFieldsMergeAsOne(t *testing.T) {
	phone, tablet, task := startTwoDevices(t)
	withTime, withDate := task, task
	withTime.DueAt = &servertest.StartTime
	withDate.DueDate = &civil.Date{Year: 2027, Month: time.March, Day: 1}

	phone.Update(withTime, "dueAt")
	tablet.Update(withDate, "dueDate")

	assert.Equal(t, withDate, servertest.GetOnly[domain.Item](phone))
}

func TestS8SecondCreateDoesNotOverwrite(t *testing.T) {
	phone, tablet, task := startTwoDevices(t)

	task.Title = "created again"
	tablet.Create(task)

	assert.Equal(t, "original", servertest.GetOnly[domain.Item](phone).Title)
}

func TestCreateDoesNotRestoreDeletedRecord(t *testing.T) {
	phone, tablet, task := startTwoDevices(t)

	phone.Push(buildDeletion(phone, task, time.Hour))
	tablet.Create(task)

	assert.Empty(t, servertest.List[domain.Item](phone))
}
