package chat

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"

	"beres/server/internal/domain"
	"beres/server/internal/llm"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
)

const (
	// leaseDuration outlasts the provider calls for one message.
	leaseDuration      = llm.MaxParseDuration + 10*time.Second
	requestBufferSize  = 1024
	maxConcurrentCalls = 256
)

// enqueueMessage leaves message to RunWorker, because a provider must not be called under the user's lock.
func (s *Service) enqueueMessage(ctx context.Context, tx *records.Tx, message domain.Message) error {
	if message.Status == domain.MessageStatusQueued {
		// This save runs the hook again, which then stores the request.
		message.Status = domain.MessageStatusParsing
		return records.Save(ctx, tx, message)
	}
	if err := tx.Flush(ctx); err != nil {
		return err
	}
	request, err := tx.Queries.UpsertParseRequest(ctx, postgres.UpsertParseRequestParams{
		UserID: tx.UserID, MessageID: message.ID, LeasedUntil: tx.Now.Add(leaseDuration),
	})
	if err != nil {
		return fmt.Errorf("store parse request of message %s: %w", message.ID, err)
	}
	tx.AfterCommit(func() {
		select {
		case s.newRequests <- request:
		default: // ResumeInterrupted takes the request when its lease ends.
		}
	})
	return nil
}

// RunWorker sends the messages queued on this replica to their providers, until ctx is done.
func (s *Service) RunWorker(ctx context.Context) {
	var calls errgroup.Group
	calls.SetLimit(maxConcurrentCalls)
	for {
		select {
		case request := <-s.newRequests:
			calls.Go(func() error {
				s.runRequest(ctx, request)
				return nil
			})
		case <-ctx.Done():
			_ = calls.Wait() // No call returns an error.
			return
		}
	}
}

// ResumeInterrupted finishes the messages whose replica stopped before it could answer them.
func (s *Service) ResumeInterrupted(ctx context.Context) error {
	now := s.store.Now()
	requests, err := s.store.Queries.ClaimParseRequests(ctx, postgres.ClaimParseRequestsParams{
		Now: now, LeasedUntil: now.Add(leaseDuration), MaxCount: maxConcurrentCalls,
	})
	if err != nil {
		return fmt.Errorf("claim parse requests: %w", err)
	}
	var calls sync.WaitGroup
	for _, request := range requests {
		calls.Go(func() { s.runRequest(ctx, request) })
	}
	calls.Wait()
	return nil
}

// runRequest logs a failure. The request then keeps its row, and is retried when its lease ends.
func (s *Service) runRequest(ctx context.Context, request postgres.ParseRequest) {
	// Unlike a handler's goroutine, this one has no recovery middleware.
	defer func() {
		if recover() != nil {
			slog.ErrorContext(ctx, "panic in a parse request", "messageId", request.MessageID, "stack", string(debug.Stack()))
		}
	}()
	err := s.parseWithOwnKey(ctx, request)
	if err != nil && ctx.Err() == nil && !domain.HasErrorCode(err, domain.ErrorCodeAccountDeleted) {
		slog.ErrorContext(ctx, "parse request failed", "messageId", request.MessageID, "error", err)
	}
}
