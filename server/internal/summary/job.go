package summary

import (
	"context"
	"time"

	"github.com/google/uuid"

	"beres/server/internal/jobs"
	"beres/server/internal/postgres"
)

const (
	// workerCount leaves most of the connection pool to requests.
	workerCount    = 4
	claimBatchSize = 100
	// leaseDuration is the delay before a summary that failed, or whose replica stopped, is retried.
	leaseDuration = 2 * time.Minute
)

// WriteAllDue writes every summary that is due. Replicas that call it concurrently share the work.
func (s *Service) WriteAllDue(ctx context.Context) error {
	claimBatch := func() ([]uuid.UUID, error) {
		now := s.store.Now()
		return s.store.Queries.ClaimDueSummaries(ctx, postgres.ClaimDueSummariesParams{
			Now: now, RetryAt: now.Add(leaseDuration), BatchSize: claimBatchSize,
		})
	}
	return jobs.ClaimAndRunTasks(workerCount, claimBatch, func(userID uuid.UUID) error { return s.writeAndReschedule(ctx, userID) })
}
