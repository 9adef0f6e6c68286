package connector_test

import (
	"encoding/json"
	"testing"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
	"beres/server/internal/servertest"
)

func TestAddActionsConvertLocalTimesAndRupiah(t *testing.T) {
	f := newFixture(t)
	for _, testCase := range []struct {
		change   object
		entity   domain.Entity
		expected object
	}{
		{object{"action": "add_task", "title": "Tax", "date": "2027-01-12", "notes": "Form 1770"},
			domain.EntityItem, object{"dueDate": "2027-01-12", "dueAt": nil, "notes": "Form 1770"}},
		{object{"action": "add_task", "title": "Vitamin", "time": "09:00"},
			domain.EntityItem, object{"dueAt": "2027-01-12T02:00:00Z", "reminder": object{"leadMinutes": 0.0}}},
		{object{"action": "add_appointment", "title": "Flight", "date": "2027-01-12", "time": "23:00", "endTime": "01:00"},
			domain.EntityItem, object{"type": "appointment", "dueAt": "2027-01-12T16:00:00Z", "endAt": "2027-01-12T18:00:00Z"}},
		{object{"action": "add_grocery", "title": "Susu"},
			domain.EntityItem, object{"type": "grocery", "title": "Susu"}},
		{object{"action": "add_goal", "title": "IELTS", "date": "2027-06-01"},
			domain.EntityGoal, object{"deadline": "2027-06-01", "status": "active"}},
		{object{"action": "add_savings_goal", "title": "Umrah", "amountRupiah": 30_000_000},
			domain.EntitySavingsGoal, object{"targetMinor": 3e9, "deadline": nil}},
		{object{"action": "add_bill", "title": "Wifi", "amountRupiah": 350_000, "dueDay": 5},
			domain.EntityBill, object{"amountMinor": 35e6, "startMonth": "2027-02"}},
		{object{"action": "add_receivable", "personName": "Budi", "title": "Lunch", "amountRupiah": 50_000},
			domain.EntityReceivable, object{"personName": "Budi", "purpose": "Lunch", "amountMinor": 5e6}},
	} {
		cursor := f.phone.Pull("").Cursor
		f.proposeAndDecide("approve", testCase.change)

		var actual object
		require.NoError(t, json.Unmarshal(f.phone.Pull(cursor).Records[testCase.entity][0], &actual))
		assert.Subset(t, actual, testCase.expected)
	}
}

func (f fixture) listOpenDueDates() []civil.Date {
	return lo.FilterMap(servertest.List[domain.Item](f.phone), func(item domain.Item, _ int) (civil.Date, bool) {
		return *item.GetDueDate(location), item.IsOpen()
	})
}

func TestA1MovedWeeklyTaskContinuesOnItsWeekday(t *testing.T) {
	f := newFixture(t)
	f.proposeAndDecide("approve", object{"action": "add_task", "title": "Report", "date": today, "repeat": "weekly"})
	taskID := servertest.GetOnly[domain.Item](f.phone).ID

	f.proposeAndDecide("approve", object{"action": "update_item", "id": taskID, "date": today.AddDays(4)})
	assert.Equal(t, []civil.Date{today.AddDays(4)}, f.listOpenDueDates())

	f.proposeAndDecide("approve", object{"action": "complete_item", "id": taskID})
	assert.Equal(t, []civil.Date{today.AddDays(7)}, f.listOpenDueDates())
}

func TestRenamingItemKeepsItsSchedule(t *testing.T) {
	f := newFixture(t)
	f.phone.Create(servertest.NewItem(domain.ItemTypeAppointment, "Meeting", domain.Schedule{DueDate: today.AddDays(-7), Repeat: domain.RepeatWeekly}))
	expected := servertest.GetOnly[domain.Item](f.phone)
	expected.Title = "Team meeting"

	f.proposeAndDecide("approve", object{"action": "update_item", "id": expected.ID, "title": expected.Title})

	assert.Equal(t, expected, servertest.GetOnly[domain.Item](f.phone))
}

func TestUpdateGoalChangesOnlyDeadline(t *testing.T) {
	f := newFixture(t)
	expected := servertest.NewGoal("IELTS")
	f.phone.Create(expected)
	expected.Deadline = new(today.AddDays(30))

	f.proposeAndDecide("approve", object{"action": "update_goal", "id": expected.ID, "date": expected.Deadline})

	assert.Equal(t, expected, servertest.GetOnly[domain.Goal](f.phone))
}

func TestAddedTaskBelongsToGoal(t *testing.T) {
	f := newFixture(t)
	goal := servertest.NewGoal("IELTS")
	f.phone.Create(goal)

	f.proposeAndDecide("approve", object{"action": "add_task", "title": "Practice", "goalId": goal.ID})

	assert.Equal(t, &goal.ID, servertest.GetOnly[domain.Item](f.phone).GoalID)
}

func TestApprovalAppliesEveryChange(t *testing.T) {
	f := newFixture(t)

	f.proposeAndDecide("approve", addTask, object{"action": "add_grocery", "title": "Susu"})

	assert.Len(t, servertest.List[domain.Item](f.phone), 2)
}

func TestBillIsPaidOldestMonthFirstUntilNoneIsUnpaid(t *testing.T) {
	f := newFixture(t)
	bill := domain.Bill{ID: uuid.New(), Name: "Wifi", AmountMinor: 100, Currency: domain.CurrencyIDR, DueDay: 12, StartMonth: "2026-12", CreatedAt: servertest.StartTime}
	f.phone.Create(bill)
	change := object{"action": "mark_bill_paid", "id": bill.ID}

	f.proposeAndDecide("approve", change)
	assert.Equal(t, "2026-12", servertest.GetOnly[domain.BillPayment](f.phone).Month)

	f.proposeAndDecide("approve", change)
	assert.Contains(t, f.requireError("create_proposal", newProposal(change)), "already paid for 2027-01")
}

func TestReceivableIsSettled(t *testing.T) {
	f := newFixture(t)
	f.proposeAndDecide("approve", object{"action": "add_receivable", "personName": "Budi", "amountRupiah": 50_000})

	f.proposeAndDecide("approve", object{"action": "settle_receivable", "id": servertest.GetOnly[domain.Receivable](f.phone).ID})

	assert.True(t, servertest.GetOnly[domain.Receivable](f.phone).Settled)
}
