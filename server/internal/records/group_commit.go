package records

import (
	"context"
	"log/slog"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/postgres"
)

// These limits bound how long the members of a group delay each other.
const (
	maxGroupSize      = 32
	maxEditsPerMember = 10
	groupTimeout      = 2 * time.Second
)

// waitingWrite is a member of a group that another request leads.
type waitingWrite struct {
	request     txRequest
	isCommitted chan bool
}

// WriteEdits is WriteWithPrefetch for merging prefetch.Edits. Under load, the small writes of
// several users share one database transaction, since most of a small write's cost is per
// statement and per commit. A write that its group did not commit, for any reason, then runs
// alone. So run may be called twice, and only an error of the second call is returned.
func (s *Store) WriteEdits(ctx context.Context, userID uuid.UUID, prefetch Prefetch, run func(tx *Tx) error) error {
	defer s.lockWriteMutex(userID).Unlock()
	request := txRequest{userID: userID, prefetch: prefetch, run: run}
	if s.canShareTx(prefetch.Edits) && s.commitInGroup(ctx, request) {
		return nil
	}
	return s.runAlone(ctx, postgres.LockUser, request)
}

// canShareTx excludes the entities with hooks, which may be slow or run queries of their own.
func (s *Store) canShareTx(edits []Edit) bool {
	return len(edits) <= maxEditsPerMember && !slices.ContainsFunc(edits, func(edit Edit) bool {
		return len(s.beforeSaveHooks[edit.Key.Entity])+len(s.afterSaveHooks[edit.Key.Entity]) > 0
	})
}

// commitInGroup leads a group as soon as a slot is free, unless another leader takes request
// first. No write waits for a group to fill.
func (s *Store) commitInGroup(ctx context.Context, request txRequest) (isCommitted bool) {
	write := waitingWrite{request: request, isCommitted: make(chan bool, 1)}
	select {
	case s.groupSlots <- struct{}{}:
		s.leadGroup(ctx, s.collectMembers(write))
		<-s.groupSlots
	case s.waitingWrites <- write:
	case <-ctx.Done():
		return false
	}
	return <-write.isCommitted
}

func (s *Store) collectMembers(leader waitingWrite) []waitingWrite {
	members := []waitingWrite{leader}
	for len(members) < maxGroupSize {
		select {
		case member := <-s.waitingWrites:
			members = append(members, member)
		default:
			return members
		}
	}
	return members
}

// leadGroup reports no error or panic: the write that caused it repeats it when it runs alone.
func (s *Store) leadGroup(ctx context.Context, members []waitingWrite) {
	// The leader's client may disconnect, which must not cancel the other members.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), groupTimeout)
	defer cancel()
	requests := lo.Map(members, func(member waitingWrite, _ int) txRequest { return member.request })
	var committedUserIDs []uuid.UUID
	cause, isSuccessful := lo.TryWithErrorValue(func() (err error) {
		committedUserIDs, err = s.runGroup(ctx, postgres.TryLockUsers, requests)
		return err
	})
	if !isSuccessful && len(members) > 1 {
		slog.WarnContext(ctx, "group commit failed; its writes run alone", "writeCount", len(members), "error", cause)
	}
	for _, member := range members {
		member.isCommitted <- slices.Contains(committedUserIDs, member.request.userID)
	}
}
