package proposal_test

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
	"beres/server/internal/servertest"
)

func TestAcceptance10RejectLeavesTheListsUnchanged(t *testing.T) {
	f := startFixture(t)

	require.Empty(t, sendDecision(f.Device, f.proposeChanges(newTaskCreate()), "reject"))

	assert.Empty(t, f.listItems())
	assert.Equal(t, domain.ProposalStatusRejected, f.getStatus())
}

func TestAcceptance10ApproveAddsTheTask(t *testing.T) {
	f := startFixture(t)
	task := servertest.NewTask("Stretch")

	f.approveChanges(newCreate(task))

	assert.Equal(t, []domain.Item{task}, f.listItems())
	assert.Equal(t, domain.ProposalStatusApproved, f.getStatus())
}

func TestChangeMayReferenceAnEarlierChange(t *testing.T) {
	f := startFixture(t)
	goal := servertest.NewGoal("Run 10K")

	f.approveChanges(newCreate(goal), newCreate(newGoalTask(goal)))

	assert.Equal(t, &goal.ID, f.listItems()[0].GoalID)
}

func TestA1MovedWeeklyTaskContinuesOnItsOwnWeekday(t *testing.T) {
	f := startFixture(t)
	task := domain.NewItem(uuid.New(), domain.ItemTypeTask, "Report", domain.Schedule{DueDate: monday, Repeat: domain.RepeatWeekly}, now, jakarta)
	f.Create(task)
	friday := monday.AddDays(4)

	f.approveChanges(newUpdate(task, func(item *domain.Item) { *item = domain.MoveOccurrence(*item, friday, "", now, jakarta) }))
	moved := f.listItems()[0]
	require.Equal(t, friday, *moved.DueDate)
	f.approveChanges(newUpdate(moved, func(item *domain.Item) { item.Status = domain.ItemStatusDone }))

	open := lo.Filter(f.listItems(), func(item domain.Item, _ int) bool { return item.IsOpen() })
	require.Len(t, open, 1)
	assert.Equal(t, monday.AddDays(7), *open[0].DueDate)
}

func TestA2ConcurrentApprovalsApplyOnce(t *testing.T) {
	f := startFixture(t)
	task := servertest.NewTask("Report")
	f.Create(task)
	// A second application would find the renamed task and answer proposal_outdated.
	proposalID := f.proposeChanges(newRename(task), newTaskCreate())

	var approvals sync.WaitGroup
	for _, device := range []*servertest.Device{f.Device, f.Server.StartReplica().SignIn("sari@example.com")} {
		approvals.Go(func() { assert.Empty(t, sendDecision(device, proposalID, "approve")) })
	}
	approvals.Wait()

	assert.Len(t, f.listItems(), 2)
}

func TestA3ProposalIsOutdatedAfterAConflictingEdit(t *testing.T) {
	for field, edit := range map[string]func(item *domain.Item){
		"dueDate":   func(item *domain.Item) { item.DueDate = new(monday.AddDays(2)) },
		"dueAt":     func(item *domain.Item) { item.DueAt = &now },
		"deletedAt": func(item *domain.Item) { item.DeletedAt = &now },
	} {
		t.Run(field, func(t *testing.T) {
			f := startFixture(t)
			task := servertest.NewTask("Report")
			f.Create(task)
			proposalID := f.proposeChanges(newTaskCreate(), newUpdate(task, func(item *domain.Item) { item.DueDate = &monday }))
			edit(&task)
			f.Update(task, field)
			expected := f.listItems()

			assert.Equal(t, domain.ErrorCodeProposalOutdated, sendDecision(f.Device, proposalID, "approve"))
			assert.Equal(t, expected, f.listItems())
			assert.Equal(t, domain.ProposalStatusPending, f.getStatus())
		})
	}
}

func TestApprovalKeepsAnEditToAnotherField(t *testing.T) {
	f := startFixture(t)
	task := servertest.NewTask("Report")
	f.Create(task)
	proposalID := f.proposeChanges(newRename(task))
	task.Notes = new("Ask Budi")
	f.Update(task, "notes")

	require.Empty(t, sendDecision(f.Device, proposalID, "approve"))

	task.Title = "Proposed title"
	assert.Equal(t, []domain.Item{task}, f.listItems())
}

func TestProposalIsOutdatedOnceAReferencedRecordIsDeleted(t *testing.T) {
	f := startFixture(t)
	goal, task := servertest.NewGoal("Run 10K"), servertest.NewTask("Stretch")
	f.Create(goal, task)
	createID := f.proposeChanges(newCreate(newGoalTask(goal)))
	updateID := f.proposeChanges(newUpdate(task, func(item *domain.Item) { item.GoalID = &goal.ID }))

	goal.DeletedAt = &now
	f.Update(goal, "deletedAt")

	assert.Equal(t, domain.ErrorCodeProposalOutdated, sendDecision(f.Device, createID, "approve"))
	assert.Equal(t, domain.ErrorCodeProposalOutdated, sendDecision(f.Device, updateID, "approve"))
}

func TestRejectedProposalCannotBeApproved(t *testing.T) {
	f := startFixture(t)
	proposalID := f.proposeChanges(newTaskCreate())
	require.Empty(t, sendDecision(f.Device, proposalID, "reject"))

	assert.Equal(t, domain.ErrorCodeProposalClosed, sendDecision(f.Device, proposalID, "approve"))
	assert.Empty(t, f.listItems())
}

func TestJobExpiresAProposalAfter48Hours(t *testing.T) {
	f := startFixture(t)
	f.proposeChanges(newTaskCreate())

	f.Server.Clock.Advance(47 * time.Hour)
	f.Server.RunJobs()
	assert.Equal(t, domain.ProposalStatusPending, f.getStatus())

	f.Server.Clock.Advance(time.Hour)
	f.Server.RunJobs()
	assert.Equal(t, domain.ProposalStatusExpired, f.getStatus())
}

func TestLateApprovalExpiresTheProposal(t *testing.T) {
	f := startFixture(t)
	proposalID := f.proposeChanges(newTaskCreate())
	f.Server.Clock.Advance(48 * time.Hour)

	assert.Equal(t, domain.ErrorCodeProposalClosed, sendDecision(f.Device, proposalID, "approve"))
	assert.Equal(t, domain.ProposalStatusExpired, f.getStatus())
	assert.Empty(t, f.listItems())
}

func TestAnotherUserCannotDecide(t *testing.T) {
	f := startFixture(t)
	proposalID := f.proposeChanges(newTaskCreate())
	otherUser := f.Server.SignIn("budi@example.com")

	assert.Equal(t, domain.ErrorCodeNotFound, sendDecision(otherUser, proposalID, "approve"))
	assert.Equal(t, domain.ErrorCodeNotFound, sendDecision(otherUser, proposalID, "reject"))
	assert.Equal(t, domain.ProposalStatusPending, f.getStatus())
}
