package proposal_test

import (
	"net/http"
	"strings"
	"testing"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
	"beres/server/internal/proposal"
	"beres/server/internal/records"
	"beres/server/internal/servertest"
)

var (
	now     = servertest.StartTime.UTC()
	jakarta = servertest.StartTime.Location()
	monday  = civil.DateOf(servertest.StartTime)
)

// fixture is a signed-in user with one linked client.
type fixture struct {
	*servertest.Device
	t        *testing.T
	clientID uuid.UUID
}

func startFixture(t *testing.T) fixture {
	return linkClient(t, servertest.Start(t).SignIn("sari@example.com"))
}

func linkClient(t *testing.T, phone *servertest.Device) fixture {
	client := domain.ConnectedClient{ID: uuid.New(), Name: "Claude", Scopes: []domain.Scope{}, Status: domain.ClientStatusActive, CreatedAt: now}
	require.NoError(t, phone.Server.Store.Write(t.Context(), phone.UserID, func(tx *records.Tx) error {
		return records.Save(t.Context(), tx, client)
	}))
	return fixture{Device: phone, t: t, clientID: client.ID}
}

func (f fixture) submitDraft(draft proposal.Draft) (created domain.Proposal, err error) {
	draft.ClientID = &f.clientID
	err = f.Server.Store.Write(f.t.Context(), f.UserID, func(tx *records.Tx) error {
		created, err = proposal.Create(f.t.Context(), tx, draft)
		return err
	})
	return created, err
}

func (f fixture) proposeChanges(changes ...domain.RecordChange) uuid.UUID {
	f.t.Helper()
	created, err := f.submitDraft(newDraft(changes...))
	require.NoError(f.t, err)
	return created.ID
}

func sendDecision(device *servertest.Device, proposalID uuid.UUID, decision string) domain.ErrorCode {
	return device.SendJSON(http.MethodPost, "/proposals/"+proposalID.String()+"/"+decision, nil).GetErrorCode()
}

func newDraft(changes ...domain.RecordChange) proposal.Draft {
	return proposal.Draft{ProposerName: "Claude", Summary: "A plan for the week", Changes: changes}
}

func newCreate(record domain.Record) domain.RecordChange {
	return lo.Must(domain.NewCreateChange(record))
}

func newTaskCreate() domain.RecordChange {
	return newCreate(servertest.NewTask("Stretch"))
}

func newUpdate[R domain.Record](previous R, edit func(record *R)) domain.RecordChange {
	record := previous
	edit(&record)
	return lo.Must(domain.NewUpdateChange(previous, record))
}

func newRename(task domain.Item) domain.RecordChange {
	return newUpdate(task, func(item *domain.Item) { item.Title = "Proposed title" })
}

func newGoal() domain.Goal {
	return domain.Goal{ID: uuid.New(), Title: "Run 10K", Status: domain.GoalStatusActive, CreatedAt: now}
}

func newGoalTask(goal domain.Goal) domain.Item {
	task := servertest.NewTask("Buy shoes")
	task.GoalID = &goal.ID
	return task
}

func TestInvalidDraftIsRefusedOnArrival(t *testing.T) {
	f := startFixture(t)
	task, foreignTask, foreignGoal := servertest.NewTask("Mine"), servertest.NewTask("Theirs"), newGoal()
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

func TestPendingProposalsAreCappedPerClient(t *testing.T) {
	f := startFixture(t)
	ids := lo.Times(proposal.MaxPendingCount, func(int) uuid.UUID { return f.proposeChanges(newTaskCreate()) })

	_, err := f.submitDraft(newDraft(newTaskCreate()))
	assert.True(t, domain.HasErrorCode(err, domain.ErrorCodeTooManyProposals), err)

	linkClient(t, f.Device).proposeChanges(newTaskCreate())
	require.Empty(t, sendDecision(f.Device, ids[0], "reject"))
	f.proposeChanges(newTaskCreate())
}

func TestNewProposalIsAnnouncedToDevices(t *testing.T) {
	f := startFixture(t)
	socket := f.OpenSocket()

	f.proposeChanges(newTaskCreate())

	assert.NoError(t, servertest.WaitForEvent(socket, domain.EventTypeProposalCreated))
}
