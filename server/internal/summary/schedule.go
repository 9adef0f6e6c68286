package summary

import (
	"context"
	"fmt"
	"time"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
)

const lastTimeOfDay = "23:59"

// updateSchedule runs after a profile is saved. A new account's first summary is at the next summary time.
func updateSchedule(ctx context.Context, tx *records.Tx, profile domain.Profile, previous *domain.Profile) error {
	if previous != nil && previous.SummaryTime == profile.SummaryTime && previous.TimeZone == profile.TimeZone {
		return nil
	}
	location, err := domain.LoadLocation(profile.TimeZone)
	if err != nil {
		return err
	}
	date := domain.ToLocalDate(tx.Now, location)
	isPendingToday, err := tx.Queries.IsSummaryDue(ctx, postgres.IsSummaryDueParams{
		UserID: tx.UserID, DueBy: domain.ToInstant(date, lastTimeOfDay, location),
	})
	if err != nil {
		return fmt.Errorf("read summary schedule: %w", err)
	}
	// A summary that is pending today stays on today, even if its new time has passed.
	if !isPendingToday {
		date = domain.FindNextDateAt(profile.SummaryTime, tx.Now, location)
	}
	return saveSchedule(ctx, tx, domain.ToInstant(date, profile.SummaryTime, location))
}

func saveSchedule(ctx context.Context, tx *records.Tx, dueAt time.Time) error {
	if err := tx.Queries.UpsertSummarySchedule(ctx, postgres.UpsertSummaryScheduleParams{UserID: tx.UserID, DueAt: dueAt}); err != nil {
		return fmt.Errorf("schedule summary at %s: %w", dueAt, err)
	}
	return nil
}
