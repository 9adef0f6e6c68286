package proposal

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"beres/server/internal/domain"
	"beres/server/internal/jobs"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
)

// Service closes pending proposals.
type Service struct {
	store *records.Store
}

// NewService returns a Service.
func NewService(store *records.Store) *Service {
	return &Service{store: store}
}

// Approve applies all changes of a pending proposal, or none. Repeating the call changes nothing.
func (s *Service) Approve(ctx context.Context, userID, proposalID uuid.UUID) error {
	return s.closeProposal(ctx, userID, proposalID, domain.ProposalStatusApproved)
}

// Reject closes a pending proposal without applying it. Repeating the call changes nothing.
func (s *Service) Reject(ctx context.Context, userID, proposalID uuid.UUID) error {
	return s.closeProposal(ctx, userID, proposalID, domain.ProposalStatusRejected)
}

// closeProposal returns ErrorCodeProposalClosed if the proposal ends in a status other than decision.
func (s *Service) closeProposal(ctx context.Context, userID, proposalID uuid.UUID, decision domain.ProposalStatus) error {
	var proposal domain.Proposal
	err := s.store.Write(ctx, userID, func(tx *records.Tx) (err error) {
		proposal, err = records.Get[domain.Proposal](ctx, tx, proposalID)
		if err != nil || proposal.Status != domain.ProposalStatusPending {
			return err
		}
		proposal.Status = decision
		if !tx.Now.Before(proposal.ExpiresAt) {
			proposal.Status = domain.ProposalStatusExpired
		}
		if proposal.Status == domain.ProposalStatusApproved {
			for _, change := range proposal.Changes {
				if err := applyChange(ctx, tx, change); err != nil {
					return err
				}
			}
		}
		return records.Save(ctx, tx, proposal)
	})
	if err == nil && proposal.Status != decision {
		return domain.Errorf(domain.ErrorCodeProposalClosed, "proposal %s is %s", proposalID, proposal.Status)
	}
	return err
}

// ExpirePending marks the pending proposals past their expiresAt as expired. It needs no lease,
// because a second replica finds nothing left to change under the user's lock.
func (s *Service) ExpirePending(ctx context.Context) error {
	userIDs, err := s.store.Queries.ListUsersWithExpiredProposals(ctx, s.store.Now())
	if err != nil {
		return fmt.Errorf("list users with expired proposals: %w", err)
	}
	return jobs.RunTasks(userIDs, func(userID uuid.UUID) error {
		return s.store.Write(ctx, userID, func(tx *records.Tx) error { return expireProposals(ctx, tx) })
	})
}

func expireProposals(ctx context.Context, tx *records.Tx) error {
	proposals, err := records.List[domain.Proposal](ctx, tx, wherePending, postgres.WhereAtMost("expires_at", tx.Now))
	if err != nil {
		return err
	}
	for index := range proposals {
		proposals[index].Status = domain.ProposalStatusExpired
	}
	return records.Save(ctx, tx, proposals...)
}
