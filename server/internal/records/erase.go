package records

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/jobs"
	"beres/server/internal/postgres"
)

// deletedContentRetention is how long a deleted record can still be restored.
const deletedContentRetention = 30 * 24 * time.Hour

// ownerFields lists the entities that are only shown as part of another record. Deleting the
// owner hides them, so they are erased with it.
var ownerFields = map[domain.Entity]string{
	domain.EntityMessage:        "replyToId",
	domain.EntityParsedItem:     "messageId",
	domain.EntitySavingsDeposit: "savingsGoalId",
	domain.EntityBillPayment:    "billId",
	domain.EntityRepayment:      "receivableId",
}

// EraseDeletedContent erases, on the server and at each device's next sync, the records that were
// deleted more than 30 days ago. Their rows stay, so that a late create cannot restore them.
func (s *Store) EraseDeletedContent(ctx context.Context) error {
	deletedBefore := s.Now().Add(-deletedContentRetention)
	var failures []error
	for _, entity := range Entities {
		userIDs, err := s.Queries.ListErasureUserIDs(ctx, buildErasureQuery(entity), deletedBefore)
		if err != nil {
			return fmt.Errorf("find deleted %s records: %w", entity, err)
		}
		failures = append(failures, jobs.RunTasks(userIDs, func(userID uuid.UUID) error {
			return s.Write(ctx, userID, func(tx *Tx) error { return tx.eraseRecords(ctx, entity, deletedBefore) })
		}))
	}
	return errors.Join(failures...)
}

func buildErasureQuery(entity domain.Entity) postgres.ErasureQuery {
	definition := definitions[entity]
	if field, isOwned := ownerFields[entity]; isOwned {
		return postgres.NewOwnedErasureQuery(definition.table, field, definitions[definition.references[field]].table)
	}
	return postgres.NewErasureQuery(definition.table)
}

// eraseRecords repeats until nothing is due, because erasing a message makes its replies due.
func (tx *Tx) eraseRecords(ctx context.Context, entity domain.Entity, deletedBefore time.Time) error {
	for {
		ids, err := tx.Queries.ListErasureRecordIDs(ctx, buildErasureQuery(entity), deletedBefore, tx.UserID)
		if err != nil || len(ids) == 0 {
			return err
		}
		keys := lo.Map(ids, func(id uuid.UUID, _ int) domain.RecordKey { return domain.RecordKey{Entity: entity, ID: id} })
		copyKeys, err := tx.findCopies(ctx, ids)
		if err != nil {
			return err
		}
		keys = lo.Union(keys, copyKeys)
		if err := tx.loadEntries(ctx, keys); err != nil {
			return err
		}
		for _, key := range keys {
			if err := tx.eraseEntry(tx.entries[key]); err != nil {
				return err
			}
		}
		if err := tx.Flush(ctx); err != nil {
			return err
		}
	}
}

// findCopies returns the cards and proposals that hold a copy of a record with one of ids.
func (tx *Tx) findCopies(ctx context.Context, ids []uuid.UUID) ([]domain.RecordKey, error) {
	idSet := lo.Keyify(ids)
	isCopy := func(change domain.RecordChange) bool {
		var record struct{ ID uuid.UUID }
		return json.Unmarshal(change.Record, &record) == nil && lo.HasKey(idSet, record.ID)
	}
	cards, cardsErr := List[domain.ParsedItem](ctx, tx)
	proposals, proposalsErr := List[domain.Proposal](ctx, tx)
	cardKeys := lo.FilterMap(cards, func(card domain.ParsedItem, _ int) (domain.RecordKey, bool) {
		return card.Key(), isCopy(card.Change) || slices.ContainsFunc(card.Choices, isCopy)
	})
	proposalKeys := lo.FilterMap(proposals, func(proposal domain.Proposal, _ int) (domain.RecordKey, bool) {
		return proposal.Key(), slices.ContainsFunc(proposal.Changes, isCopy)
	})
	return slices.Concat(cardKeys, proposalKeys), errors.Join(cardsErr, proposalsErr)
}

func (tx *Tx) eraseEntry(entry *entry) error {
	var values map[string]any
	if err := json.Unmarshal(entry.content, &values); err != nil {
		return fmt.Errorf("decode %s %s: %w", entry.key.Entity, entry.key.ID, err)
	}
	values[DeletedAtField] = tx.Now
	return tx.bufferEntry(entry, nil, values)
}
