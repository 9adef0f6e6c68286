package datasync_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
	"beres/server/internal/servertest"
)

func TestPullReturnsOnlyChangesAfterCursor(t *testing.T) {
	phone, tablet, _ := startTwoDevices(t)
	cursor := tablet.Pull("").Cursor

	created := phone.Push(phone.NewMutation(servertest.NewTask("new")))

	assert.Equal(t, created.Records, tablet.Pull(cursor).Records)
}

func TestPagesCoverEveryRecordOnce(t *testing.T) {
	phone := servertest.Start(t).SignIn(email)
	tasks := lo.Times(2500, func(int) domain.Item { return servertest.NewTask("task") })
	servertest.Seed(phone, tasks...)

	require.True(t, phone.Pull("").HasMore)
	assert.Equal(t, tasks, servertest.List[domain.Item](phone))
}

func TestPullMissesNoConcurrentWrite(t *testing.T) {
	const writeCount = 40
	server := servertest.Start(t)
	phone, tablet := server.SignIn(email), server.SignIn(email)
	var writers sync.WaitGroup
	cursor, pulledCount := "", 0
	pull := func() {
		page := tablet.Pull(cursor)
		cursor, pulledCount = page.Cursor, pulledCount+len(page.Records[domain.EntityItem])
	}

	for range writeCount {
		writers.Go(func() { phone.Create(servertest.NewTask("task")) })
		pull()
	}
	writers.Wait()
	pull()

	assert.Equal(t, writeCount, pulledCount)
}

func TestCursorFromBeforeRestoreExpires(t *testing.T) {
	phone, tablet, _ := startTwoDevices(t)
	backup := phone.Server.DumpDatabase()
	lostMutation := tablet.NewMutation(servertest.NewTask("lost in the restore"))
	tablet.Push(lostMutation)
	cursor := phone.Pull("").Cursor

	restored := phone.Server.StartFromDump(backup)
	phone.Server, tablet.Server = restored, restored
	tablet.Push(tablet.NewMutation(servertest.NewTask("reuses the revision")), lostMutation)

	assert.Equal(t, domain.ErrorCodeCursorExpired, phone.SendJSON(http.MethodGet, "/sync?since="+cursor, nil).GetErrorCode())
}

func TestCursorOfIdleUserOutlivesMutationRetention(t *testing.T) {
	phone, _, _ := startTwoDevices(t)
	cursor := phone.Pull("").Cursor

	phone.Server.Clock.Advance(200 * 24 * time.Hour)
	require.NoError(t, phone.Server.Handlers.Sync.DeleteOldMutations(t.Context()))

	assert.Empty(t, phone.Server.SignIn(email).Pull(cursor).Records[domain.EntityItem])
}
