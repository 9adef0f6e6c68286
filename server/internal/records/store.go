// Package records reads and writes a user's synced records. Every write is validated, encrypted
// and given a revision here, whether it comes from a device or from the server.
package records

import (
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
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

// Read calls run with a read-only snapshot of the records of userID.
func (s *Store) Read(ctx context.Context, userID uuid.UUID, run func(tx *Tx) error) error {
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	return pgx.BeginTxFunc(ctx, s.pool, options, func(databaseTx pgx.Tx) error {
		tx, err := s.openTx(ctx, databaseTx, userID, postgres.New(databaseTx).GetUser)
		if err != nil {
			return err
		}
		return run(tx)
	})
}

// Write calls run under the row lock of userID and commits unless it fails. The lock serializes
// the user's writes, so revisions follow commit order.
func (s *Store) Write(ctx context.Context, userID uuid.UUID, run func(tx *Tx) error) error {
	tx, err := s.commitWrite(ctx, userID, run)
	if err != nil {
		return err
	}
	for _, callback := range tx.commitCallbacks {
		callback()
	}
	return nil
}

func (s *Store) commitWrite(ctx context.Context, userID uuid.UUID, run func(tx *Tx) error) (tx *Tx, err error) {
	// Waiting here, without a connection, keeps one user's concurrent writes from exhausting the pool.
	mutex := &s.writeMutexes[binary.BigEndian.Uint16(userID[:])]
	mutex.Lock()
	defer mutex.Unlock()

	err = pgx.BeginFunc(ctx, s.pool, func(databaseTx pgx.Tx) (err error) {
		if tx, err = s.openTx(ctx, databaseTx, userID, postgres.New(databaseTx).LockUser); err != nil {
			return err
		}
		if err := run(tx); err != nil {
			return err
		}
		return tx.prepareCommit(ctx)
	})
	return tx, err
}

type userQuery func(ctx context.Context, userID uuid.UUID) (postgres.User, error)

func (s *Store) openTx(ctx context.Context, databaseTx pgx.Tx, userID uuid.UUID, queryUser userQuery) (*Tx, error) {
	user, err := queryUser(ctx, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, domain.Errorf(domain.ErrorCodeAccountDeleted, "user %s is deleted", userID)
	}
	if err != nil {
		return nil, fmt.Errorf("load user %s: %w", userID, err)
	}
	key, err := s.keyring.UnwrapDataKey(userID, encryption.WrappedKey{Ciphertext: user.WrappedKey, MasterKeyVersion: user.MasterKeyVersion})
	if err != nil {
		return nil, err
	}
	return &Tx{
		UserID:         userID,
		Now:            s.Now(),
		Queries:        postgres.New(databaseTx),
		Key:            key,
		LastMutationID: user.LastMutationID,
		LastMutationAt: user.LastMutationAt,
		store:          s,
		databaseTx:     databaseTx,
		revision:       user.Revision,
		entries:        map[domain.RecordKey]*entry{},
	}, nil
}
