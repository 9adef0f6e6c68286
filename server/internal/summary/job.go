package summary

import (
	"context"
	"errors"
	"fmt"
	"time"

	"golang.org/x/sync/errgroup"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
)

const (
	// workerCount leaves most of the connection pool to requests.
	workerCount    = 4
	claimBatchSize = 100
	// claimTimeout is the delay before a summary that failed, or whose replica stopped, is retried.
	claimTimeout = 2 * time.Minute
)

// WriteAllDue writes every summary that is due. Replicas that call it concurrently share the work.
func (s *Service) WriteAllDue(ctx context.Context) error {
	var workers errgroup.Group
	workers.SetLimit(workerCount)
	for {
		now := s.store.Now()
		userIDs, err := s.store.Queries.ClaimDueSummaries(ctx, postgres.ClaimDueSummariesParams{
			Now: now, RetryAt: now.Add(claimTimeout), BatchSize: claimBatchSize,
		})
		if err != nil {
			return errors.Join(fmt.Errorf("claim due summaries: %w", err), workers.Wait())
		}
		if len(userIDs) == 0 {
			return workers.Wait()
		}
		for _, userID := range userIDs {
			// One user's failure does not stop the others.
			workers.Go(func() error {
				err := s.writeAndReschedule(ctx, userID)
				if err != nil && !domain.HasErrorCode(err, domain.ErrorCodeAccountDeleted) {
					return fmt.Errorf("write summary of user %s: %w", userID, err)
				}
				return nil
			})
		}
	}
}
