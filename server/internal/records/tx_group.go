package records

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
)

// txRequest is one call of Read or Write.
type txRequest struct {
	userID   uuid.UUID
	prefetch Prefetch
	run      func(tx *Tx) error
}

// txGroup is a database transaction with one Tx for each of its users, usually one. Each of its
// statements reads or writes the rows of all of them.
type txGroup struct {
	databaseTx    *postgres.UserTx
	txByUserID    map[uuid.UUID]*Tx
	unfetchedKeys map[domain.Entity][]postgres.RowKey
}

// runGroup runs requests, each of a different user, in one database transaction. It skips the
// users that mode omits, and returns the others. An error of any request rolls back all of them.
func (s *Store) runGroup(ctx context.Context, mode postgres.TxMode, requests []txRequest) (completedUserIDs []uuid.UUID, err error) {
	userIDs := lo.Map(requests, func(request txRequest, _ int) uuid.UUID { return request.userID })
	databaseTx, err := postgres.BeginUserTx(ctx, s.pool, userIDs, mode)
	if err != nil {
		return nil, fmt.Errorf("acquire connection: %w", err)
	}
	defer databaseTx.Close(ctx)

	group := &txGroup{databaseTx: databaseTx, txByUserID: map[uuid.UUID]*Tx{}, unfetchedKeys: map[domain.Entity][]postgres.RowKey{}}
	for _, userID := range userIDs {
		group.txByUserID[userID] = newTx(s, group, userID)
	}
	if err := group.prefetch(ctx, requests); err != nil {
		return nil, err
	}
	for _, request := range requests {
		if user, isSelected := databaseTx.Users[request.userID]; isSelected {
			if err := group.txByUserID[user.ID].execute(ctx, user, request.run); err != nil {
				return nil, err
			}
			completedUserIDs = append(completedUserIDs, user.ID)
		}
	}
	if mode == postgres.ReadSnapshot {
		return completedUserIDs, nil
	}
	if err := group.commit(ctx); err != nil {
		return nil, fmt.Errorf("commit the writes of users %s: %w", completedUserIDs, err)
	}
	return completedUserIDs, nil
}

// prefetch is the first round trip. Its reads follow the statement that takes the locks, so they
// see what the previous holder of a lock committed.
func (g *txGroup) prefetch(ctx context.Context, requests []txRequest) error {
	var sessionKeys, mutationKeys []postgres.RowKey
	for _, request := range requests {
		tx := g.txByUserID[request.userID]
		tx.addEntries(request.prefetch.Keys)
		for _, edit := range request.prefetch.Edits {
			tx.addEntries(edit.listKeys())
			mutationKeys = append(mutationKeys, postgres.RowKey{UserID: tx.UserID, ID: edit.MutationID})
		}
		if request.prefetch.SessionID != uuid.Nil {
			sessionKeys = append(sessionKeys, postgres.RowKey{UserID: tx.UserID, ID: request.prefetch.SessionID})
		}
	}
	if len(sessionKeys) > 0 {
		g.databaseTx.QueueLoadSessions(sessionKeys, func(key postgres.RowKey, expiresAt time.Time) {
			g.txByUserID[key.UserID].SessionExpiresAt = expiresAt
		})
	}
	if len(mutationKeys) > 0 {
		g.databaseTx.QueueFindAppliedMutations(mutationKeys, func(key postgres.RowKey) {
			g.txByUserID[key.UserID].appliedMutationIDs[key.ID] = true
		})
	}
	return g.fetchRows(ctx)
}

// fetchRows loads unfetchedKeys into the fetchedRows of each Tx.
func (g *txGroup) fetchRows(ctx context.Context) error {
	for entity, keys := range g.unfetchedKeys {
		g.databaseTx.QueueLoadRecords(definitions[entity].table, string(entity), keys, func(row postgres.VersionedRow) {
			g.txByUserID[row.UserID].fetchedRows[domain.RecordKey{Entity: entity, ID: row.ID}] = row
		})
	}
	clear(g.unfetchedKeys)
	if err := g.databaseTx.Send(ctx); err != nil {
		return fmt.Errorf("load records of users %s: %w", lo.Keys(g.txByUserID), err)
	}
	return nil
}

// queueWrites queues the records saved since the last flush, each after those that it references.
func (g *txGroup) queueWrites() error {
	writes := map[domain.Entity][]postgres.RecordWrite{}
	for _, tx := range g.txByUserID {
		if err := tx.appendWrites(writes); err != nil {
			return err
		}
	}
	for _, entity := range Entities {
		if len(writes[entity]) > 0 {
			g.databaseTx.QueueUpsertRecords(definitions[entity].table, string(entity), writes[entity])
		}
	}
	return nil
}

func (g *txGroup) commit(ctx context.Context) error {
	if err := g.queueWrites(); err != nil {
		return err
	}
	var advances []postgres.RevisionAdvance
	for _, tx := range g.txByUserID {
		if len(tx.savedEntries) > 0 && len(tx.mutationIDs) == 0 {
			// A write by the server needs an id too, for cursors to name.
			tx.mutationIDs = []uuid.UUID{uuid.New()}
		}
		if len(tx.mutationIDs) > 0 {
			advances = append(advances, postgres.RevisionAdvance{UserID: tx.UserID, Revision: tx.revision, MutationIDs: tx.mutationIDs, AppliedAt: tx.Now})
			tx.Publish(domain.EventTypeChanged)
		}
	}
	if len(advances) > 0 {
		g.databaseTx.QueueAdvanceRevisions(advances)
	}
	if err := g.databaseTx.Commit(ctx); err != nil {
		return err
	}
	for _, tx := range g.txByUserID {
		for _, callback := range tx.commitCallbacks {
			callback()
		}
	}
	return nil
}
