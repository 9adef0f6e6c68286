package routine

import (
	"context"
	"time"

	"github.com/google/uuid"

	"beres/server/internal/domain"
	"beres/server/internal/jobs"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
)

const (
	// workerCount leaves the connection pool to requests and to the morning summaries.
	workerCount = 1
	// leaseDuration is the delay before a run that failed, or whose replica stopped, is retried.
	leaseDuration = 5 * time.Minute
)

// RunAllDue runs each due routine once, however many runs it missed. Replicas share the work.
func (s *Service) RunAllDue(ctx context.Context) error {
	claimBatch := func() ([]postgres.RoutineSchedule, error) {
		now := s.store.Now()
		return s.store.Queries.ClaimDueRoutines(ctx, postgres.ClaimDueRoutinesParams{Now: now, LeasedUntil: now.Add(leaseDuration)})
	}
	return jobs.ClaimAndRunTasks(workerCount, claimBatch, func(schedule postgres.RoutineSchedule) error {
		return s.store.Write(ctx, schedule.UserID, func(tx *records.Tx) error { return runIfDue(ctx, tx, schedule.RoutineID) })
	})
}

// runIfDue checks again under the user's lock, because the routine may have changed since the claim.
func runIfDue(ctx context.Context, tx *records.Tx, routineID uuid.UUID) error {
	isDue, err := tx.Queries.IsRoutineDue(ctx, postgres.IsRoutineDueParams{UserID: tx.UserID, RoutineID: routineID, Now: tx.Now})
	if err != nil || !isDue {
		return err
	}
	routine, err := records.Get[domain.Routine](ctx, tx, routineID)
	if err != nil {
		return err
	}
	if err := runRoutine(ctx, tx, routine); err != nil {
		return err
	}
	return scheduleNextRun(ctx, tx, routine)
}
