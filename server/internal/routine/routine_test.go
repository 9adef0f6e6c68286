package routine_test

import (
	"net/http"
	"testing"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/internal/domain"
	"beres/server/internal/proposal"
	"beres/server/internal/servertest"
)

const (
	reportInstruction  = "list unpaid bills in chat"
	groceryInstruction = "tambah belanja telur dan beras"
)

var friday = civil.DateOf(servertest.StartTime).AddDays(4)

// newRoutine returns a routine for Fridays at 09:00.
func newRoutine(instruction string) domain.Routine {
	return domain.Routine{
		ID: uuid.New(), Instruction: instruction, Enabled: true, CreatedAt: servertest.StartTime,
		Schedule: domain.Series{Repeat: domain.RepeatWeekly, StartDate: friday, StartTime: new("09:00")},
	}
}

func startWithRoutine(t *testing.T, instruction string) (*servertest.Device, domain.Routine) {
	phone := servertest.Start(t).SignIn("sari@example.com")
	routine := newRoutine(instruction)
	phone.Create(routine)
	return phone, routine
}

func runNow(phone *servertest.Device, routine domain.Routine) servertest.Response {
	return phone.SendJSON(http.MethodPost, "/routines/"+routine.ID.String()+"/run", nil)
}

func approveOnlyProposal(phone *servertest.Device) {
	phone.SendJSON(http.MethodPost, "/proposals/"+servertest.GetOnly[domain.Proposal](phone).ID.String()+"/approve", nil).RequireSuccess()
}

func TestCheckAcceptsOnlyReportsAndAdditions(t *testing.T) {
	phone := servertest.Start(t).SignIn("sari@example.com")
	for expected, instructions := range map[domain.ErrorCode][]string{
		"": {
			reportInstruction, groceryInstruction, "every Friday list unpaid bills in chat", "tiap Sabtu tambah belanja telur dan beras",
			"rekap pengeluaran minggu ini", "tiap Senin dan Kamis tampilkan jadwal", "who owes me money?", "add milk to my shopping list",
			"add task water the plants", "Add a task to clean the fridge", "ingetin bayar arisan", "tambah tugas cuci mobil dan ganti oli",
			"nabung 500rb buat umroh", "tiap Sabtu beli telur", "every Monday add task weekly report",
		},
		domain.ErrorCodeUnsupportedInstruction: {
			"email my boss", "summarize the news", "write a poem", "delete all finished tasks", "hapus semua tugas", "transfer uang ke Budi",
			"what's the weather?", "udah bayar listrik", "hello", "pay my bills", "create a website", "every day order pizza online", "...",
		},
	} {
		for _, instruction := range instructions {
			response := phone.SendJSON(http.MethodPost, "/routines/check", domain.RoutineCheckRequest{Instruction: instruction})
			assert.Equal(t, expected, response.GetErrorCode(), instruction)
		}
	}
}

func TestCheckReturnsTheSchedulesThatAnInstructionStates(t *testing.T) {
	phone := servertest.Start(t).SignIn("sari@example.com")
	for instruction, expected := range map[string][]domain.Series{
		reportInstruction:                             {},
		"every Friday list unpaid bills in chat":      {{Repeat: domain.RepeatWeekly, StartDate: friday, StartTime: new("09:00")}},
		"every Friday add task weekly report":         {{Repeat: domain.RepeatWeekly, StartDate: friday, StartTime: new("09:00")}},
		"tiap Jumat jam 7 malam tambah belanja telur": {{Repeat: domain.RepeatWeekly, StartDate: friday, StartTime: new("19:00")}},
	} {
		response := phone.SendJSON(http.MethodPost, "/routines/check", domain.RoutineCheckRequest{Instruction: instruction})
		assert.Equal(t, expected, servertest.DecodeBody[domain.RoutineCheckResponse](response).Schedules, instruction)
	}
}

func TestSyncRefusesAnUnsupportedInstruction(t *testing.T) {
	phone, routine := startWithRoutine(t, reportInstruction)
	routine.Instruction = "email my boss"

	rejections := phone.Push(phone.NewMutation(newRoutine("email my boss")), phone.NewMutation(routine, "instruction")).Rejections

	require.Len(t, rejections, 2)
	for _, rejection := range rejections {
		assert.Equal(t, domain.ErrorCodeUnsupportedInstruction, rejection.Error.Code)
	}
	assert.Equal(t, reportInstruction, servertest.GetOnly[domain.Routine](phone).Instruction)
}

func TestRunPostsTheReportToChatAndKeepsItAsTheLastResult(t *testing.T) {
	phone, routine := startWithRoutine(t, reportInstruction)
	phone.Create(domain.Bill{
		ID: uuid.New(), Name: "Listrik", AmountMinor: 350_000_00, Currency: domain.CurrencyIDR, DueDay: 5, StartMonth: "2027-01", CreatedAt: servertest.StartTime,
	})

	runNow(phone, routine).RequireSuccess()

	message, actual := servertest.GetOnly[domain.Message](phone), servertest.GetOnly[domain.Routine](phone)
	assert.Equal(t, domain.MessageRoleAssistant, message.Role)
	assert.Contains(t, message.Text, "Listrik")
	assert.Equal(t, message.Text, *actual.LastResult)
	assert.Equal(t, message.CreatedAt, *actual.LastRunAt)
}

func TestRunAddsItemsOnlyThroughAProposal(t *testing.T) {
	phone, routine := startWithRoutine(t, groceryInstruction)

	runNow(phone, routine).RequireSuccess()

	assert.Equal(t, &routine.ID, servertest.GetOnly[domain.Proposal](phone).RoutineID)
	assert.Equal(t, "Sent for your approval: telur, beras", *servertest.GetOnly[domain.Routine](phone).LastResult)
	require.Empty(t, servertest.List[domain.Item](phone))
	approveOnlyProposal(phone)
	assert.Equal(t, []string{"Telur", "Beras"}, lo.Map(servertest.List[domain.Item](phone), func(item domain.Item, _ int) string { return item.Title }))
}

func TestProposedItemTakesNoScheduleFromTheRoutinesOwn(t *testing.T) {
	phone, routine := startWithRoutine(t, "tiap Sabtu beli telur")

	runNow(phone, routine).RequireSuccess()
	approveOnlyProposal(phone)

	actual := servertest.GetOnly[domain.Item](phone)
	assert.Nil(t, actual.Recurrence)
	assert.Nil(t, actual.DueDate)
}

func TestRunIsSkippedWhileTooManyOfItsProposalsArePending(t *testing.T) {
	phone, routine := startWithRoutine(t, groceryInstruction)

	for range proposal.MaxPendingCount + 1 {
		runNow(phone, routine).RequireSuccess()
	}

	assert.Len(t, servertest.List[domain.Proposal](phone), proposal.MaxPendingCount)
	assert.Contains(t, *servertest.GetOnly[domain.Routine](phone).LastResult, "Skipped")
}

func TestRunDoesNotGuessAmongSavingsGoals(t *testing.T) {
	phone, routine := startWithRoutine(t, "nabung 500rb")
	for _, name := range []string{"Umroh", "Laptop"} {
		phone.Create(domain.SavingsGoal{ID: uuid.New(), Name: name, TargetMinor: 1, Currency: domain.CurrencyIDR, CreatedAt: servertest.StartTime})
	}

	runNow(phone, routine).RequireSuccess()

	assert.Empty(t, servertest.List[domain.Proposal](phone))
	assert.Contains(t, *servertest.GetOnly[domain.Routine](phone).LastResult, "full name")
}

func TestAnotherUserCannotRunARoutine(t *testing.T) {
	phone, routine := startWithRoutine(t, reportInstruction)

	assert.Equal(t, domain.ErrorCodeNotFound, runNow(phone.Server.SignIn("budi@example.com"), routine).GetErrorCode())
	assert.Nil(t, servertest.GetOnly[domain.Routine](phone).LastRunAt)
}
