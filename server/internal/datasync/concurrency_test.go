package datasync_test

import (
	"fmt"
	"sync"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"beres/server/internal/domain"
	"beres/server/internal/servertest"
)

func TestConcurrentEditsOnTwoReplicasAllSurvive(t *testing.T) {
	const userCount, taskCount = 8, 10
	server := servertest.Start(t)
	replica := server.StartReplica()
	expectedTasks := map[*servertest.Device][]domain.Item{}
	var writers sync.WaitGroup

	for userIndex := range userCount {
		address := fmt.Sprintf("user%d@example.com", userIndex)
		phone, tablet := server.SignIn(address), replica.SignIn(address)
		tasks := lo.Times(taskCount, func(int) domain.Item { return servertest.NewTask("original") })
		servertest.Seed(phone, tasks...)
		for _, task := range tasks {
			task.Title, task.Notes = "renamed", new("annotated")
			expectedTasks[phone] = append(expectedTasks[phone], task)
			writers.Go(func() { phone.Update(task, "title") })
			writers.Go(func() { tablet.Update(task, "notes") })
		}
	}
	writers.Wait()

	for phone, expected := range expectedTasks {
		assert.ElementsMatch(t, expected, servertest.List[domain.Item](phone))
	}
}

func TestConcurrentReplayOnTwoReplicasIsAcknowledgedByBoth(t *testing.T) {
	phone, _, task := startTwoDevices(t)
	retryingPhone := &servertest.Device{Session: phone.Session, Server: phone.Server.StartReplica()}

	for index := range 20 {
		rename := buildRename(phone, task, fmt.Sprint("title ", index), 0)
		retry := lo.Async(func() domain.PushResponse { return retryingPhone.Push(rename) })

		assert.Equal(t, phone.Push(rename), <-retry)
	}
}
