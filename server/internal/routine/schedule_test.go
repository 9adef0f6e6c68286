package routine_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"beres/server/internal/domain"
	"beres/server/internal/servertest"
)

const week = 7 * 24 * time.Hour

var firstRunAt = domain.ToInstant(friday, "09:00", servertest.StartTime.Location())

// countRunsAt runs the jobs at offset from firstRunAt, and returns the number of reports posted so far.
func countRunsAt(phone *servertest.Device, offset time.Duration) int {
	phone.Server.Clock.Set(firstRunAt.Add(offset))
	phone.Server.RunJobs()
	return len(servertest.List[domain.Message](phone))
}

func setTimeZone(phone *servertest.Device, timeZone string) {
	profile := servertest.GetOnly[domain.Profile](phone)
	profile.TimeZone = timeZone
	phone.Update(profile, "timeZone")
}

func TestRoutineRunsOnceOnEachScheduledDay(t *testing.T) {
	phone, _ := startWithRoutine(t, reportInstruction)

	assert.Equal(t, 0, countRunsAt(phone, -time.Minute))
	assert.Equal(t, 1, countRunsAt(phone, 0))
	assert.Equal(t, 1, countRunsAt(phone, week-time.Minute))
	assert.Equal(t, 2, countRunsAt(phone, week))
}

func TestRoutineRunsOnceWithTwoServers(t *testing.T) {
	phone, _ := startWithRoutine(t, reportInstruction)
	replica := phone.Server.StartReplica()
	replica.Clock.Set(firstRunAt)

	var jobs sync.WaitGroup
	jobs.Go(phone.Server.RunJobs)
	jobs.Go(replica.RunJobs)
	jobs.Wait()

	assert.Len(t, servertest.List[domain.Message](phone), 1)
}

func TestRoutineRunsOnceAfterDowntime(t *testing.T) {
	phone, _ := startWithRoutine(t, reportInstruction)

	assert.Equal(t, 1, countRunsAt(phone, 2*week+time.Hour))
	assert.Equal(t, 1, countRunsAt(phone, 2*week+2*time.Hour))
}

func TestDisabledRoutineDoesNotRunOrCatchUp(t *testing.T) {
	phone, routine := startWithRoutine(t, reportInstruction)
	routine.Enabled = false
	phone.Update(routine, "enabled")
	assert.Equal(t, 0, countRunsAt(phone, time.Hour))

	routine.Enabled = true
	phone.Update(routine, "enabled")

	assert.Equal(t, 0, countRunsAt(phone, 2*time.Hour))
	assert.Equal(t, 1, countRunsAt(phone, week))
}

func TestDeletedRoutineDoesNotRun(t *testing.T) {
	phone, routine := startWithRoutine(t, reportInstruction)
	routine.DeletedAt = &servertest.StartTime
	phone.Update(routine, "deletedAt")

	assert.Equal(t, 0, countRunsAt(phone, 0))
}

func TestChangedScheduleMovesTheNextRun(t *testing.T) {
	phone, routine := startWithRoutine(t, reportInstruction)
	routine.Schedule.StartTime = new("11:00")
	phone.Update(routine, "schedule")

	assert.Equal(t, 0, countRunsAt(phone, time.Hour))
	assert.Equal(t, 1, countRunsAt(phone, 2*time.Hour))
}

func TestRunNowKeepsTheScheduledRun(t *testing.T) {
	phone, routine := startWithRoutine(t, reportInstruction)

	runNow(phone, routine).RequireSuccess()

	assert.Equal(t, 2, countRunsAt(phone, 0))
}

func TestRoutineKeepsItsLocalTimeInAnotherZone(t *testing.T) {
	phone, _ := startWithRoutine(t, reportInstruction)

	setTimeZone(phone, "Asia/Makassar")

	assert.Equal(t, 0, countRunsAt(phone, -61*time.Minute))
	assert.Equal(t, 1, countRunsAt(phone, -time.Hour))
}

func TestWestwardZoneChangeDoesNotRepeatARun(t *testing.T) {
	phone, _ := startWithRoutine(t, reportInstruction)
	countRunsAt(phone, 0)

	setTimeZone(phone, "Asia/Dubai")

	assert.Equal(t, 1, countRunsAt(phone, 4*time.Hour))
}
