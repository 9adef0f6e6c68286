// Package datasync implements the sync protocol between the server and a user's devices.
package datasync

import (
	"context"
	"time"

	"github.com/google/uuid"

	"beres/server/internal/auth"
	"beres/server/internal/records"
)

// mutationRetention exceeds the lifetime of an idle session. An older cursor costs a full sync.
const mutationRetention = 120 * 24 * time.Hour

// Service pushes and pulls records.
type Service struct {
	store      *records.Store
	sessions   *auth.Service
	beforePull func(ctx context.Context, userID uuid.UUID) error
}

// NewService returns a Service that calls beforePull first in each pull, to write what has become due.
func NewService(store *records.Store, sessions *auth.Service, beforePull func(ctx context.Context, userID uuid.UUID) error) *Service {
	return &Service{store: store, sessions: sessions, beforePull: beforePull}
}

// DeleteOldMutations deletes the ids of mutations older than mutationRetention.
func (s *Service) DeleteOldMutations(ctx context.Context) error {
	return s.store.Queries.DeleteOldAppliedMutations(ctx, s.store.Now().Add(-mutationRetention))
}
