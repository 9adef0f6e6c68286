// Package summary writes each user's morning summary, once for each local date.
package summary

import (
	"context"
	"fmt"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"beres/server/internal/domain"
	"beres/server/internal/parser"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
	"beres/server/internal/report"
)

// Service schedules and writes morning summaries.
type Service struct {
	store *records.Store
}

// NewService returns a Service, and registers the hook that keeps schedules in step with profiles.
func NewService(store *records.Store) *Service {
	records.AfterSave(store, updateSchedule)
	return &Service{store: store}
}

// WriteIfDue writes the summary of userID if its time has come, so that a sync need not wait for the job.
func (s *Service) WriteIfDue(ctx context.Context, userID uuid.UUID) error {
	isDue, err := s.store.Queries.IsSummaryDue(ctx, postgres.IsSummaryDueParams{UserID: userID, DueBy: s.store.Now()})
	if err != nil {
		return fmt.Errorf("read summary schedule: %w", err)
	}
	if !isDue {
		return nil
	}
	return s.writeAndReschedule(ctx, userID)
}

// writeAndReschedule is idempotent. It writes only today's summary, however many days were missed.
func (s *Service) writeAndReschedule(ctx context.Context, userID uuid.UUID) error {
	return s.store.WriteWithPrefetch(ctx, userID, buildPrefetch(userID, s.store.Now()), func(tx *records.Tx) error {
		profile, location, err := tx.GetProfileAndLocation(ctx)
		if err != nil {
			return err
		}
		today := domain.ToLocalDate(tx.Now, location)
		nextDate := domain.FindNextDateAt(profile.SummaryTime, tx.Now, location)
		if nextDate.After(today) {
			if err := CreateIfMissing(ctx, tx, profile, today); err != nil {
				return err
			}
		}
		return saveSchedule(ctx, tx, domain.ToInstant(nextDate, profile.SummaryTime, location))
	})
}

// buildPrefetch names the summaries of three dates, because the user's time zone is not known yet.
func buildPrefetch(userID uuid.UUID, now time.Time) records.Prefetch {
	keys := []domain.RecordKey{{Entity: domain.EntityProfile, ID: userID}}
	for dayOffset := -1; dayOffset <= 1; dayOffset++ {
		id := getSummaryID(userID, civil.DateOf(now.UTC()).AddDays(dayOffset))
		keys = append(keys, domain.RecordKey{Entity: domain.EntitySummary, ID: id})
	}
	return records.Prefetch{Keys: keys}
}

func getSummaryID(userID uuid.UUID, date civil.Date) uuid.UUID {
	return uuid.NewSHA1(userID, []byte("summary "+date.String()))
}

// CreateIfMissing writes the summary of today, the local date of tx.Now, unless it exists.
// The user's row lock makes that check atomic.
func CreateIfMissing(ctx context.Context, tx *records.Tx, profile domain.Profile, today civil.Date) error {
	id := getSummaryID(tx.UserID, today)
	if _, err := records.Get[domain.Summary](ctx, tx, id); !domain.HasErrorCode(err, domain.ErrorCodeNotFound) {
		return err
	}
	body, err := report.Build(ctx, tx, profile, parser.Report{Kind: parser.ReportAgenda})
	if err != nil {
		return err
	}
	return records.Save(ctx, tx, domain.Summary{ID: id, Date: today, Source: domain.SummarySourceApp, Body: body, CreatedAt: tx.Now})
}
