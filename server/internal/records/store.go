// Package records reads and writes a user's synced records. Every write is validated, encrypted
// and given a revision here, whether it comes from a device or from the server.
package records

import (
	"context"
	"encoding/binary"
	"runtime"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"beres/server/internal/domain"
	"beres/server/internal/encryption"
	"beres/server/internal/events"
	"beres/server/internal/postgres"
)

// Store opens transactions on one user's records.
type Store struct {
	// Queries runs outside any transaction. Inside Read or Write, use Tx.Queries.
	Queries *postgres.Queries
	// Now is the server's clock.
	Now func() time.Time

	pool            *pgxpool.Pool
	keyring         *encryption.Keyring
	publisher       *events.Publisher
	beforeSaveHooks map[domain.Entity][]beforeSaveHook
	afterSaveHooks  map[domain.Entity][]afterSaveHook
	// writeMutexes is indexed by the first two bytes of a user id.
	writeMutexes [1 << 16]sync.Mutex
	// groupSlots is a semaphore for the group commits in progress. waitingWrites is unbuffered:
	// its blocked senders are the members of the next group.
	groupSlots    chan struct{}
	waitingWrites chan waitingWrite
}

// NewStore returns a Store with no hooks.
func NewStore(pool *pgxpool.Pool, keyring *encryption.Keyring, publisher *events.Publisher, now func() time.Time) *Store {
	return &Store{
		Queries:         postgres.New(pool),
		Now:             now,
		pool:            pool,
		keyring:         keyring,
		publisher:       publisher,
		beforeSaveHooks: map[domain.Entity][]beforeSaveHook{},
		afterSaveHooks:  map[domain.Entity][]afterSaveHook{},
		groupSlots:      make(chan struct{}, min(runtime.GOMAXPROCS(0), int(pool.Config().MaxConns))),
		waitingWrites:   make(chan waitingWrite),
	}
}

// Prefetch names what a write will read, so that it is loaded in the round trip that takes the lock.
type Prefetch struct {
	Keys []domain.RecordKey
	// SessionID is the session whose expiry Tx.SessionExpiresAt reports.
	SessionID uuid.UUID
	// Edits must include each Edit that the write merges.
	Edits []Edit
}

// Read calls run with a read-only snapshot of the records of userID.
func (s *Store) Read(ctx context.Context, userID uuid.UUID, run func(tx *Tx) error) error {
	return s.runAlone(ctx, postgres.ReadSnapshot, txRequest{userID: userID, run: run})
}

// Write calls run under the row lock of userID and commits unless it fails. The lock serializes
// the user's writes, so revisions follow commit order.
func (s *Store) Write(ctx context.Context, userID uuid.UUID, run func(tx *Tx) error) error {
	return s.WriteWithPrefetch(ctx, userID, Prefetch{}, run)
}

// WriteWithPrefetch is Write for a caller that knows beforehand what it will read.
func (s *Store) WriteWithPrefetch(ctx context.Context, userID uuid.UUID, prefetch Prefetch, run func(tx *Tx) error) error {
	defer s.lockWriteMutex(userID).Unlock()
	return s.runAlone(ctx, postgres.LockUser, txRequest{userID: userID, prefetch: prefetch, run: run})
}

// lockWriteMutex waits without a connection, which keeps one user's concurrent writes from
// exhausting the pool. It also keeps two writes of one user out of the same group.
func (s *Store) lockWriteMutex(userID uuid.UUID) *sync.Mutex {
	mutex := &s.writeMutexes[binary.BigEndian.Uint16(userID[:])]
	mutex.Lock()
	return mutex
}

func (s *Store) runAlone(ctx context.Context, mode postgres.TxMode, request txRequest) error {
	completedUserIDs, err := s.runGroup(ctx, mode, []txRequest{request})
	if err == nil && len(completedUserIDs) == 0 {
		return domain.Errorf(domain.ErrorCodeAccountDeleted, "user %s is deleted", request.userID)
	}
	return err
}
