package records

import (
	"context"

	"github.com/samber/lo"
)

// OccupyGroupSlots makes every later write that can share a transaction wait for CommitGroup.
func (s *Store) OccupyGroupSlots() {
	for range cap(s.groupSlots) {
		s.groupSlots <- struct{}{}
	}
}

// CommitGroup waits for memberCount writes and leads them as one group.
func (s *Store) CommitGroup(ctx context.Context, memberCount int) {
	s.leadGroup(ctx, lo.Times(memberCount, func(int) waitingWrite { return <-s.waitingWrites }))
}
