// Package statement imports bank statements: upload, preview, confirm and undo.
package statement

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"golang.org/x/sync/semaphore"

	"beres/server/internal/ratelimit"
	"beres/server/internal/records"
	"beres/server/internal/statement/document"
)

// A replica works on this many bytes of statements at once, which bounds its memory.
const (
	workCapacityBytes = 16 << 20
	minWorkBytes      = 2 << 20
)

var requestsPerUser = ratelimit.Limit{Name: "statement", MaxCount: 300, Window: time.Hour}

// Service imports statements and categorizes transactions.
type Service struct {
	store    *records.Store
	limiter  *ratelimit.Limiter
	capacity *semaphore.Weighted
}

// NewService returns a Service and registers its hooks with store.
func NewService(store *records.Store, limiter *ratelimit.Limiter) *Service {
	records.BeforeSave(store, completeTransaction)
	records.BeforeSave(store, completeCategoryRule)
	return &Service{store: store, limiter: limiter, capacity: semaphore.NewWeighted(workCapacityBytes)}
}

// reserveCapacity counts a request of userID and waits until the replica has capacity for sizeBytes.
func (s *Service) reserveCapacity(ctx context.Context, userID uuid.UUID, sizeBytes int64) (release func(), err error) {
	if err := s.limiter.CountRequest(ctx, requestsPerUser, userID.String()); err != nil {
		return nil, err
	}
	weight := lo.Clamp(sizeBytes, minWorkBytes, document.MaxFileBytes)
	return func() { s.capacity.Release(weight) }, s.capacity.Acquire(ctx, weight)
}
