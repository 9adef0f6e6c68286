package connector_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"beres/server/internal/domain"
	"beres/server/internal/servertest"
)

func TestProposalChangesDataOnlyOnApproval(t *testing.T) {
	f := newFixture(t)

	f.requireOutput("create_proposal", newProposal(addTask))
	f.proposeAndDecide("reject", addTask)
	assert.Empty(t, servertest.List[domain.Item](f.phone))

	f.proposeAndDecide("approve", addTask)
	assert.Equal(t, "Call the dentist", servertest.GetOnly[domain.Item](f.phone).Title)
}

func TestProposalNamingOtherUsersRecordFails(t *testing.T) {
	f := newFixture(t)
	task := servertest.NewTask("Other user's task")
	goal := servertest.NewGoal("Other user's goal")
	f.server.SignIn("budi@example.com").Create(task, goal)

	for _, change := range []object{
		{"action": "update_item", "id": task.ID, "title": "Renamed"},
		{"action": "complete_item", "id": task.ID},
		{"action": "update_goal", "id": goal.ID, "title": "Renamed"},
		{"action": "add_task", "title": "Task", "goalId": goal.ID},
	} {
		assert.Contains(t, f.requireError("create_proposal", newProposal(addTask, change)), "changes[1]: not_found")
	}
	assert.Empty(t, servertest.List[domain.Proposal](f.phone))
}

func TestInvalidChangeFailsWithItsCause(t *testing.T) {
	f := newFixture(t)
	task := servertest.NewTask("Task")
	f.phone.Create(task)

	for expected, change := range map[string]object{
		"delete_item":                           {"action": "delete_item", "id": task.ID},
		"deletedAt":                             {"action": "update_item", "id": task.ID, "deletedAt": "2027-01-11T00:00:00Z"},
		"update_item does not accept notes":     {"action": "update_item", "id": task.ID, "notes": "Replaced"},
		"changes no field":                      {"action": "update_item", "id": task.ID},
		"add_bill needs dueDay":                 {"action": "add_bill", "title": "Wifi", "amountRupiah": 1},
		"add_task does not accept amountRupiah": lo.Assign(addTask, object{"amountRupiah": 1}),
		"endTime needs time":                    {"action": "add_appointment", "title": "Call", "date": "2027-01-12", "endTime": "10:00"},
		"2027-02-30":                            lo.Assign(addTask, object{"date": "2027-02-30"}),
		"item.dueDate":                          lo.Assign(addTask, object{"date": "0001-01-01"}),
		"25:00":                                 lo.Assign(addTask, object{"time": "25:00"}),
		"maxLength":                             lo.Assign(addTask, object{"title": strings.Repeat("a", 201)}),
		"title":                                 lo.Assign(addTask, object{"title": " "}),
		"maximum":                               {"action": "add_savings_goal", "title": "Trip", "amountRupiah": 1e17},
	} {
		assert.Contains(t, f.requireError("create_proposal", newProposal(change)), expected)
	}
}

func TestProposalHasAtMost20Changes(t *testing.T) {
	assert.Contains(t, newFixture(t).requireError("create_proposal", newProposal(slices.Repeat([]object{addTask}, 21)...)), "maxItems")
}

func TestPendingProposalsAreCappedPerClient(t *testing.T) {
	f := newFixture(t)
	for range 10 {
		f.requireOutput("create_proposal", newProposal(addTask))
	}

	assert.Contains(t, f.requireError("create_proposal", newProposal(addTask)), "too_many_proposals")
	linkClient(t, f.phone).requireOutput("create_proposal", newProposal(addTask))
}
