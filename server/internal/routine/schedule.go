package routine

import (
	"context"
	"errors"
	"fmt"
	"reflect"
	"time"

	"cloud.google.com/go/civil"
	"github.com/jackc/pgx/v5/pgtype"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
)

func isActive(routine domain.Routine) bool {
	return routine.Enabled && routine.DeletedAt == nil
}

// updateSchedule keeps one schedule row for each active routine. Other edits keep a run that is due.
func updateSchedule(ctx context.Context, tx *records.Tx, routine domain.Routine, previous *domain.Routine) error {
	switch {
	case !isActive(routine):
		return tx.Queries.DeleteRoutineSchedule(ctx, postgres.DeleteRoutineScheduleParams{UserID: tx.UserID, RoutineID: routine.ID})
	case previous != nil && isActive(*previous) && reflect.DeepEqual(previous.Schedule, routine.Schedule):
		return nil
	}
	if err := tx.Flush(ctx); err != nil {
		return err
	}
	return scheduleNextRun(ctx, tx, routine)
}

func scheduleNextRun(ctx context.Context, tx *records.Tx, routine domain.Routine) error {
	_, location, err := tx.GetProfileAndLocation(ctx)
	if err != nil {
		return err
	}
	date, _ := routine.Schedule.FindNextDate(tx.Now, location) // A routine always repeats.
	return scheduleRun(ctx, tx, routine, date, location)
}

func scheduleRun(ctx context.Context, tx *records.Tx, routine domain.Routine, date civil.Date, location *time.Location) error {
	return tx.Queries.UpsertRoutineSchedule(ctx, postgres.UpsertRoutineScheduleParams{
		UserID:      tx.UserID,
		RoutineID:   routine.ID,
		NextRunDate: pgtype.Date{Time: date.In(time.UTC), Valid: true},
		NextRunAt:   domain.ToInstant(date, *routine.Schedule.StartTime, location),
	})
}

// moveSchedulesToTimeZone keeps the local date and time of each next run, so that a change of
// time zone neither skips nor repeats one.
func moveSchedulesToTimeZone(ctx context.Context, tx *records.Tx, profile domain.Profile, previous *domain.Profile) error {
	if previous == nil || previous.TimeZone == profile.TimeZone {
		return nil
	}
	location, locationErr := domain.LoadLocation(profile.TimeZone)
	schedules, listErr := tx.Queries.ListRoutineSchedules(ctx, tx.UserID)
	if err := errors.Join(locationErr, listErr); err != nil {
		return fmt.Errorf("move routine schedules: %w", err)
	}
	for _, schedule := range schedules {
		routine, err := records.Get[domain.Routine](ctx, tx, schedule.RoutineID)
		if err == nil {
			err = scheduleRun(ctx, tx, routine, civil.DateOf(schedule.NextRunDate.Time), location)
		}
		// A routine that this transaction deleted still has its row until its own hook runs.
		if err != nil && !domain.HasErrorCode(err, domain.ErrorCodeNotFound) {
			return err
		}
	}
	return nil
}
