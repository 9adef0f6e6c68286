// Package records reads and writes a user's synced records. Every write is validated, encrypted
// and given a revision here, whether it comes from a device or from the server.
package records

import (
	"context"
	"encoding/binary"
	"fmt"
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
	}
}

// Prefetch names what a write will read, so that it is loaded in the round trip that takes the lock.
type Prefetch struct {
	Keys []domain.RecordKey
	// MutationIDs must include the MutationID of each Edit that the write merges.
	MutationIDs []uuid.UUID
}

// Read calls run with a read-only snapshot of the records of userID.
func (s *Store) Read(ctx context.Context, userID uuid.UUID, run func(tx *Tx) error) error {
	return s.runTx(ctx, userID, postgres.ReadSnapshot, Prefetch{}, run)
}

// Write calls run under the row lock of userID and commits unless it fails. The lock serializes
// the user's writes, so revisions follow commit order.
func (s *Store) Write(ctx context.Context, userID uuid.UUID, run func(tx *Tx) error) error {
	return s.WriteWithPrefetch(ctx, userID, Prefetch{}, run)
}

// WriteWithPrefetch is Write for a caller that knows beforehand what it will read.
func (s *Store) WriteWithPrefetch(ctx context.Context, userID uuid.UUID, prefetch Prefetch, run func(tx *Tx) error) error {
	// Waiting here, without a connection, keeps one user's concurrent writes from exhausting the pool.
	mutex := &s.writeMutexes[binary.BigEndian.Uint16(userID[:])]
	mutex.Lock()
	defer mutex.Unlock()

	return s.runTx(ctx, userID, postgres.LockUser, prefetch, func(tx *Tx) error {
		if err := run(tx); err != nil {
			return err
		}
		return tx.commit(ctx)
	})
}

func (s *Store) runTx(ctx context.Context, userID uuid.UUID, mode postgres.TxMode, prefetch Prefetch, run func(tx *Tx) error) error {
	databaseTx, err := postgres.BeginUserTx(ctx, s.pool, userID, mode)
	if err != nil {
		return fmt.Errorf("acquire connection: %w", err)
	}
	defer databaseTx.Close(ctx)

	tx := &Tx{
		UserID:             userID,
		Queries:            databaseTx.Queries,
		store:              s,
		databaseTx:         databaseTx,
		entries:            map[domain.RecordKey]*entry{},
		appliedMutationIDs: map[uuid.UUID]bool{},
	}
	if err := tx.begin(ctx, prefetch); err != nil {
		return err
	}
	return run(tx)
}
