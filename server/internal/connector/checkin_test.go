package connector_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
	"beres/server/internal/servertest"
)

func newCheckIn(change object) object {
	return object{"summary": "A quiet day.", "idea": "Book the dentist.", "proposal": newProposal(change)}
}

func (f fixture) listCheckIns() []domain.Summary {
	return lo.Filter(servertest.List[domain.Summary](f.phone), func(summary domain.Summary, _ int) bool {
		return summary.Source == domain.SummarySourceCheckin
	})
}

func TestCheckInSavesSummaryIdeaAndProposal(t *testing.T) {
	f := newFixture(t)

	f.requireOutput("submit_checkin", newCheckIn(addTask))

	actual := f.listCheckIns()
	require.Len(t, actual, 1)
	assert.Equal(t, domain.Summary{
		ID: actual[0].ID, Date: today, Source: domain.SummarySourceCheckin, Body: "A quiet day.", Idea: new("Book the dentist."),
		ClientName: new("Claude"), ProposalID: new(servertest.GetOnly[domain.Proposal](f.phone).ID), CreatedAt: actual[0].CreatedAt,
	}, actual[0])
}

func TestSecondCheckInFailsAlsoFromOtherClient(t *testing.T) {
	f := newFixture(t)
	f.requireOutput("submit_checkin", newCheckIn(addTask))

	assert.Contains(t, f.requireError("submit_checkin", newCheckIn(addTask)), "checkin_exists")
	assert.Contains(t, linkClient(t, f.phone).requireError("submit_checkin", newCheckIn(addTask)), "checkin_exists")
	assert.Len(t, servertest.List[domain.Proposal](f.phone), 1)
}

func TestConcurrentCheckInsSaveOne(t *testing.T) {
	f := newFixture(t)

	errorFlags := parallel.Times(6, func(int) bool {
		_, isError := f.callTool("submit_checkin", newCheckIn(addTask))
		return isError
	})

	assert.Equal(t, 1, lo.Count(errorFlags, false))
	assert.Len(t, f.listCheckIns(), 1)
}

func TestCheckInLimitResetsAtLocalMidnight(t *testing.T) {
	server := servertest.Start(t)
	server.Clock.Set(domain.ToInstant(today, "23:50", location))
	f := linkClient(t, server.SignIn("ayu@example.com"))
	f.requireOutput("submit_checkin", newCheckIn(addTask))

	server.Clock.Advance(20 * time.Minute)
	f.requireOutput("submit_checkin", newCheckIn(addTask))

	assert.Len(t, f.listCheckIns(), 2)
}

func TestFailedCheckInDoesNotCountForDay(t *testing.T) {
	f := newFixture(t)

	f.requireError("submit_checkin", newCheckIn(object{"action": "complete_item", "id": uuid.New()}))
	assert.Equal(t, false, f.requireOutput("get_summary", nil)["hasCheckInToday"])

	f.requireOutput("submit_checkin", newCheckIn(addTask))
	assert.Equal(t, true, f.requireOutput("get_summary", nil)["hasCheckInToday"])
}
