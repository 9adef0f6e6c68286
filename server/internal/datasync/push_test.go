package datasync_test

import (
	"encoding/json"
	"strings"
	"testing"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
	"beres/server/internal/servertest"
)

func TestInvalidMutationIsRejectedAlone(t *testing.T) {
	phone := servertest.Start(t).SignIn(email)
	buildTask := func(change func(task *domain.Item)) domain.Mutation {
		task := servertest.NewTask("task")
		change(&task)
		return phone.NewMutation(task)
	}
	buildRaw := func(entity domain.Entity, record string) domain.Mutation {
		mutation := phone.NewMutation(servertest.NewTask("task"))
		mutation.Entity, mutation.Record = entity, json.RawMessage(record)
		return mutation
	}
	profile, now := servertest.GetOnly[domain.Profile](phone), servertest.StartTime
	invalid, readOnly := domain.ErrorCodeInvalidRecord, domain.ErrorCodeReadOnly

	cases := map[string]struct {
		mutation domain.Mutation
		expected domain.ErrorCode
	}{
		"long title":       {buildTask(func(task *domain.Item) { task.Title = strings.Repeat("a", 201) }), invalid},
		"unknown status":   {buildTask(func(task *domain.Item) { task.Status = "later" }), invalid},
		"year zero":        {buildTask(func(task *domain.Item) { task.DueDate = &civil.Date{Month: 1, Day: 1} }), invalid},
		"date and time":    {buildTask(func(task *domain.Item) { task.DueAt, task.DueDate = &now, new(civil.DateOf(now)) }), invalid},
		"unknown goal":     {buildTask(func(task *domain.Item) { task.GoalID = new(uuid.New()) }), domain.ErrorCodeUnknownReference},
		"unknown entity":   {buildRaw("note", `{}`), invalid},
		"wrong JSON type":  {buildRaw(domain.EntityItem, `{"title": 5}`), invalid},
		"server entity":    {phone.NewMutation(domain.Proposal{ID: uuid.New()}, "status"), readOnly},
		"server field":     {phone.NewMutation(profile, "email"), readOnly},
		"profile deletion": {phone.NewMutation(profile, "deletedAt"), readOnly},
		"second profile":   {phone.NewMutation(domain.Profile{ID: uuid.New()}), domain.ErrorCodeNotFound},
		"assistant role":   {phone.NewMutation(domain.Message{ID: uuid.New(), Role: domain.MessageRoleAssistant}), readOnly},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			nextTask := servertest.NewTask("after " + name)

			response := phone.Push(testCase.mutation, phone.NewMutation(nextTask))

			require.Len(t, response.Rejections, 1)
			assert.Equal(t, testCase.mutation.ID, response.Rejections[0].MutationID)
			assert.Equal(t, testCase.expected, response.Rejections[0].Error.Code)
			assert.Contains(t, servertest.List[domain.Item](phone), nextTask)
		})
	}
}

func TestAnotherUsersRecordsAreNotPulled(t *testing.T) {
	phone, _, _ := startTwoDevices(t)

	assert.Empty(t, servertest.List[domain.Item](phone.Server.SignIn("budi@example.com")))
}

func TestAnotherUsersRecordIsNotChangedThroughItsID(t *testing.T) {
	phone, _, task := startTwoDevices(t)
	otherUser := phone.Server.SignIn("budi@example.com")

	otherUser.Push(buildRename(otherUser, task, "overwritten", 0), buildDeletion(otherUser, task, 0))

	assert.Equal(t, task, servertest.GetOnly[domain.Item](phone))
}

func TestAnotherUsersRecordCannotBeReferenced(t *testing.T) {
	server := servertest.Start(t)
	goal := servertest.NewGoal("goal")
	server.SignIn(email).Create(goal)
	otherUser, task := server.SignIn("budi@example.com"), servertest.NewTask("task")
	task.GoalID = &goal.ID

	response := otherUser.Push(otherUser.NewMutation(task))

	require.Len(t, response.Rejections, 1)
	assert.Equal(t, domain.ErrorCodeUnknownReference, response.Rejections[0].Error.Code)
}

func TestPushNotifiesDeviceOnAnotherReplica(t *testing.T) {
	server := servertest.Start(t)
	replica := server.StartReplica()
	phone := server.SignIn(email)
	socket := replica.SignIn(email).OpenSocket()

	phone.Create(servertest.NewTask("task"))

	assert.NoError(t, servertest.WaitForEvent(socket, domain.EventTypeChanged))
}

func TestAssistantMessageCanBeDeletedButNotEdited(t *testing.T) {
	phone := servertest.Start(t).SignIn(email)
	message := sendMessage(phone, "halo")
	reply, _ := lo.Find(servertest.List[domain.Message](phone), func(other domain.Message) bool { return other.ID != message.ID })
	reply.Role, reply.DeletedAt = domain.MessageRoleUser, &servertest.StartTime

	response := phone.Push(phone.NewMutation(reply, "text"), phone.NewMutation(reply, "deletedAt"))

	require.Len(t, response.Rejections, 1)
	assert.Equal(t, message.ID, servertest.GetOnly[domain.Message](phone).ID)
}
