package proposal_test

import (
	"net/http"
	"testing"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"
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
	servertest.Seed(phone, client)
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

func newGoalTask(goal domain.Goal) domain.Item {
	task := servertest.NewTask("Buy shoes")
	task.GoalID = &goal.ID
	return task
}

func (f fixture) approveChanges(changes ...domain.RecordChange) {
	f.t.Helper()
	require.Empty(f.t, sendDecision(f.Device, f.proposeChanges(changes...), "approve"))
}

func (f fixture) getStatus() domain.ProposalStatus {
	return servertest.GetOnly[domain.Proposal](f.Device).Status
}

func (f fixture) listItems() []domain.Item {
	return servertest.List[domain.Item](f.Device)
}
