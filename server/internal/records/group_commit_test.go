package records_test

import (
	"context"
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
	"beres/server/internal/records"
	"beres/server/internal/servertest"
)

// startTwoUsers returns a device of each of two users, whose pushes wait for CommitGroup.
func startTwoUsers(t *testing.T) (server *servertest.Server, sari, budi *servertest.Device) {
	t.Helper()
	server = servertest.Start(t)
	sari = server.SignIn("sari@example.com")
	// Users whose ids start with the same two bytes share a write mutex, and so never a group.
	for index := 0; budi == nil || [2]byte(budi.UserID[:]) == [2]byte(sari.UserID[:]); index++ {
		budi = server.SignIn(fmt.Sprintf("budi%d@example.com", index))
	}
	server.Store.OccupyGroupSlots()
	return server, sari, budi
}

func startPush(device *servertest.Device, mutations ...domain.Mutation) <-chan servertest.Response {
	request := domain.PushRequest{SentAt: device.Server.Clock.Now(), Mutations: mutations}
	return lo.Async(func() servertest.Response { return device.SendJSON(http.MethodPost, "/sync", request) })
}

func startCreate(device *servertest.Device, task domain.Item) <-chan servertest.Response {
	return startPush(device, device.NewMutation(task))
}

// commitPushes runs pushes as one group, which must succeed for each of them.
func commitPushes(ctx context.Context, server *servertest.Server, pushes ...<-chan servertest.Response) {
	server.Store.CommitGroup(ctx, len(pushes))
	for _, push := range pushes {
		(<-push).RequireSuccess()
	}
}

func countCreatingTransactions(t *testing.T, server *servertest.Server) (transactionCount int) {
	t.Helper()
	require.NoError(t, server.Pool.QueryRow(t.Context(), "SELECT count(DISTINCT xmin::text) FROM items").Scan(&transactionCount))
	return transactionCount
}

func TestGroupCommitsInOneTransaction(t *testing.T) {
	server, sari, budi := startTwoUsers(t)

	commitPushes(t.Context(), server, startCreate(sari, servertest.NewTask("task")), startCreate(budi, servertest.NewTask("task")))

	assert.Equal(t, 1, countCreatingTransactions(t, server))
}

func TestGroupKeepsEqualIDsOfTwoUsersApart(t *testing.T) {
	server, sari, budi := startTwoUsers(t)
	sariTask := servertest.NewTask("original")
	budiTask := sariTask
	budiTask.Notes = new("of Budi")
	servertest.Seed(sari, sariTask)
	servertest.Seed(budi, budiTask)
	sariTask.Title, budiTask.Title = "by Sari", "by Budi"
	sariRename, budiRename := sari.NewMutation(sariTask, "title"), budi.NewMutation(budiTask, "title")
	budiRename.ID = sariRename.ID
	commitPushes(t.Context(), server, startPush(sari, sariRename))

	commitPushes(t.Context(), server, startPush(sari, sariRename), startPush(budi, budiRename))

	assert.Equal(t, sariTask, servertest.GetOnly[domain.Item](sari))
	assert.Equal(t, budiTask, servertest.GetOnly[domain.Item](budi))
}

func TestGroupAdvancesEachMembersOwnCursor(t *testing.T) {
	server, sari, budi := startTwoUsers(t)
	servertest.Seed(budi, servertest.NewTask("raises the revision"))
	cursors := map[*servertest.Device]string{sari: sari.Pull("").Cursor, budi: budi.Pull("").Cursor}

	for range 2 {
		commitPushes(t.Context(), server, startCreate(sari, servertest.NewTask("task")), startCreate(budi, servertest.NewTask("task")))

		for device, cursor := range cursors {
			page := device.Pull(cursor)
			assert.Len(t, page.Records[domain.EntityItem], 1)
			cursors[device] = page.Cursor
		}
	}
}

func TestGroupNotifiesEachMember(t *testing.T) {
	server, sari, budi := startTwoUsers(t)
	sariSocket, budiSocket := sari.OpenSocket(), budi.OpenSocket()

	commitPushes(t.Context(), server, startCreate(sari, servertest.NewTask("task")), startCreate(budi, servertest.NewTask("task")))

	assert.NoError(t, servertest.WaitForEvent(sariSocket, domain.EventTypeChanged))
	assert.NoError(t, servertest.WaitForEvent(budiSocket, domain.EventTypeChanged))
}

func TestGroupOutlivesItsLeadersRequest(t *testing.T) {
	server, sari, budi := startTwoUsers(t)
	leaderCtx, cancel := context.WithCancel(t.Context())
	cancel()

	commitPushes(leaderCtx, server, startCreate(sari, servertest.NewTask("task")), startCreate(budi, servertest.NewTask("task")))

	assert.Equal(t, 1, countCreatingTransactions(t, server))
}

func TestGroupDoesNotWaitForLockedUser(t *testing.T) {
	server, sari, budi := startTwoUsers(t)
	var budiPush <-chan servertest.Response

	require.NoError(t, server.StartReplica().Store.Write(t.Context(), budi.UserID, func(*records.Tx) error {
		budiPush = startCreate(budi, servertest.NewTask("waits"))
		sariPush := startCreate(sari, servertest.NewTask("task"))
		server.Store.CommitGroup(t.Context(), 2)
		assert.Len(t, servertest.List[domain.Item](sari), 1)
		assert.Empty(t, servertest.List[domain.Item](budi))
		(<-sariPush).RequireSuccess()
		return nil
	}))

	(<-budiPush).RequireSuccess()
	assert.Len(t, servertest.List[domain.Item](budi), 1)
}

func TestFailureOfOneMemberAffectsNoOther(t *testing.T) {
	cases := map[string]struct {
		// breakSQL is formatted with the id of the failing member's user.
		breakSQL string
		expected domain.ErrorCode
	}{
		"ended session":  {"DELETE FROM sessions WHERE user_id = '%s'", domain.ErrorCodeUnauthorized},
		"corrupt key":    {"UPDATE users SET wrapped_key = 'corrupt' WHERE id = '%s'", domain.ErrorCodeInternal},
		"database error": {"ALTER TABLE items ADD CHECK (user_id <> '%s')", domain.ErrorCodeInternal},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			server, sari, budi := startTwoUsers(t)
			_, err := server.Pool.Exec(t.Context(), fmt.Sprintf(testCase.breakSQL, budi.UserID))
			require.NoError(t, err)
			task, orphan := servertest.NewTask("task"), servertest.NewTask("orphan")
			orphan.GoalID = new(uuid.New())
			sariPush, budiPush := startPush(sari, sari.NewMutation(task), sari.NewMutation(orphan)), startCreate(budi, task)

			server.Store.CommitGroup(t.Context(), 2)

			assert.Equal(t, testCase.expected, (<-budiPush).GetErrorCode())
			assert.Len(t, servertest.DecodeBody[domain.PushResponse](<-sariPush).Rejections, 1)
			assert.Equal(t, task, servertest.GetOnly[domain.Item](sari))
			assert.Equal(t, 1, countCreatingTransactions(t, server))
		})
	}
}

func TestPanicOfOneMemberAffectsNoOther(t *testing.T) {
	server, sari, budi := startTwoUsers(t)
	sariPush := startCreate(sari, servertest.NewTask("task"))
	hasPanicked := lo.Async(func() bool {
		return assert.Panics(t, func() {
			_ = server.Store.WriteEdits(t.Context(), budi.UserID, records.Prefetch{}, func(*records.Tx) error { panic("defect") })
		})
	})

	server.Store.CommitGroup(t.Context(), 2)

	<-hasPanicked
	(<-sariPush).RequireSuccess()
	assert.Len(t, servertest.List[domain.Item](sari), 1)
}

func TestEditWithHookJoinsNoGroup(t *testing.T) {
	_, sari, _ := startTwoUsers(t)

	sari.Create(servertest.NewMessage("beli susu"))

	assert.Len(t, servertest.List[domain.ParsedItem](sari), 1)
}
