package proposal_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
	"beres/server/internal/proposal"
	"beres/server/internal/servertest"
)

func TestInvalidDraftIsRefusedOnArrival(t *testing.T) {
	f := startFixture(t)
	task, foreignTask, foreignGoal := servertest.NewTask("Mine"), servertest.NewTask("Theirs"), servertest.NewGoal("Run 10K")
	f.Create(task)
	f.Server.SignIn("budi@example.com").Create(foreignTask, foreignGoal)
	deletion := newCreate(task)
	deletion.Operation = "delete"
	disguisedDeletion := newUpdate(task, func(item *domain.Item) { item.Title, item.DeletedAt = "Renamed", &now })
	disguisedDeletion.Fields = []string{"title"}
	oneChange := []domain.RecordChange{newTaskCreate()}

	for expected, drafts := range map[domain.ErrorCode]map[string]proposal.Draft{
		domain.ErrorCodeInvalidRequest: {
			"no changes":       newDraft(),
			"too many changes": newDraft(lo.Times(proposal.MaxChangeCount+1, func(int) domain.RecordChange { return newTaskCreate() })...),
			"blank summary":    {Summary: " ", Changes: oneChange},
			"long idea":        {Summary: "Plan", Idea: new(strings.Repeat("x", proposal.MaxTextLength+1)), Changes: oneChange},
		},
		domain.ErrorCodeReadOnly: {
			"delete operation":   newDraft(deletion),
			"disguised deletion": newDraft(disguisedDeletion),
			"profile":            newDraft(newUpdate(servertest.GetOnly[domain.Profile](f.Device), func(p *domain.Profile) { p.SummaryTime = "03:00" })),
			"memory entry":       newDraft(newCreate(domain.MemoryEntry{ID: uuid.New(), Kind: domain.MemoryKindThing, Name: "PIN", CreatedAt: now})),
			"statement row":      newDraft(newCreate(domain.Transaction{ID: uuid.New(), StatementID: new(uuid.New()), Date: monday, CreatedAt: now})),
		},
		domain.ErrorCodeInvalidRecord: {
			"empty title":               newDraft(newCreate(servertest.NewTask(""))),
			"create over a record":      newDraft(newCreate(task)),
			"update with no change":     newDraft(newUpdate(task, func(*domain.Item) {})),
			"two changes to one record": newDraft(newRename(task), newRename(task)),
		},
		domain.ErrorCodeNotFound: {"another user's task": newDraft(newRename(foreignTask))},
		domain.ErrorCodeUnknownReference: {
			"create in another user's goal": newDraft(newCreate(newGoalTask(foreignGoal))),
			"move to another user's goal":   newDraft(newUpdate(task, func(item *domain.Item) { item.GoalID = &foreignGoal.ID })),
		},
	} {
		for name, draft := range drafts {
			_, err := f.submitDraft(draft)
			assert.True(t, domain.HasErrorCode(err, expected), "%s: %v", name, err)
		}
	}
	assert.Empty(t, servertest.List[domain.Proposal](f.Device))
}

func startAtPendingLimit(t *testing.T) (f fixture, proposalIDs []uuid.UUID) {
	f = startFixture(t)
	return f, lo.Times(proposal.MaxPendingCount, func(int) uuid.UUID { return f.proposeChanges(newTaskCreate()) })
}

func TestDraftPastThePendingLimitIsRefused(t *testing.T) {
	f, _ := startAtPendingLimit(t)

	_, err := f.submitDraft(newDraft(newTaskCreate()))

	assert.True(t, domain.HasErrorCode(err, domain.ErrorCodeTooManyProposals), err)
}

func TestPendingLimitIsPerClient(t *testing.T) {
	f, _ := startAtPendingLimit(t)

	_, err := linkClient(t, f.Device).submitDraft(newDraft(newTaskCreate()))

	assert.NoError(t, err)
}

func TestPendingLimitIgnoresARejectedProposal(t *testing.T) {
	f, proposalIDs := startAtPendingLimit(t)
	require.Empty(t, sendDecision(f.Device, proposalIDs[0], "reject"))

	_, err := f.submitDraft(newDraft(newTaskCreate()))

	assert.NoError(t, err)
}

func TestNewProposalIsAnnouncedToDevices(t *testing.T) {
	f := startFixture(t)
	socket := f.OpenSocket()

	f.proposeChanges(newTaskCreate())

	assert.NoError(t, servertest.WaitForEvent(socket, domain.EventTypeProposalCreated))
}
