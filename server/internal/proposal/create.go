// Package proposal holds the changes that a linked client or a routine suggests until the user decides.
package proposal

import (
	"context"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
)

const (
	// MaxChangeCount is the limit of changes in one proposal.
	MaxChangeCount = 20
	// MaxPendingCount is the limit of pending proposals from one client or routine.
	MaxPendingCount = 10
	// MaxTextLength is the limit of characters in a summary or an idea.
	MaxTextLength = 1000

	lifetime = 48 * time.Hour
)

var wherePending = postgres.WhereEqual("status", domain.ProposalStatusPending)

// Draft is a proposal that has not been validated. It has either a ClientID or a RoutineID.
type Draft struct {
	ClientID     *uuid.UUID
	RoutineID    *uuid.UUID
	ProposerName string
	Summary      string
	Idea         *string
	// The Previous and Fields of an update are ignored and computed from the stored record.
	Changes []domain.RecordChange
}

// Create validates draft and saves it as a pending proposal. On an APIError it has saved nothing.
func Create(ctx context.Context, tx *records.Tx, draft Draft) (domain.Proposal, error) {
	if err := checkSize(draft); err != nil {
		return domain.Proposal{}, err
	}
	if err := checkPendingCount(ctx, tx, draft); err != nil {
		return domain.Proposal{}, err
	}
	changes, err := validateChanges(ctx, tx, draft.Changes)
	if err != nil {
		return domain.Proposal{}, err
	}
	proposal := domain.Proposal{
		ID:           uuid.New(),
		ClientID:     draft.ClientID,
		RoutineID:    draft.RoutineID,
		ProposerName: draft.ProposerName,
		Summary:      draft.Summary,
		Idea:         draft.Idea,
		Changes:      changes,
		Status:       domain.ProposalStatusPending,
		ExpiresAt:    tx.Now.Add(lifetime),
		CreatedAt:    tx.Now,
	}
	if err := records.Save(ctx, tx, proposal); err != nil {
		return domain.Proposal{}, err
	}
	tx.Publish(domain.EventTypeProposalCreated)
	return proposal, nil
}

func checkSize(draft Draft) error {
	switch {
	case len(draft.Changes) == 0 || len(draft.Changes) > MaxChangeCount:
		return domain.Errorf(domain.ErrorCodeInvalidRequest, "changes has %d entries, expected 1 to %d", len(draft.Changes), MaxChangeCount)
	case strings.TrimSpace(draft.Summary) == "" || utf8.RuneCountInString(draft.Summary) > MaxTextLength:
		return domain.Errorf(domain.ErrorCodeInvalidRequest, "summary must have 1 to %d characters", MaxTextLength)
	case utf8.RuneCountInString(lo.FromPtr(draft.Idea)) > MaxTextLength:
		return domain.Errorf(domain.ErrorCodeInvalidRequest, "idea must have at most %d characters", MaxTextLength)
	}
	return nil
}

func checkPendingCount(ctx context.Context, tx *records.Tx, draft Draft) error {
	whereProposer := postgres.WhereEqual("client_id", draft.ClientID)
	if draft.ClientID == nil {
		whereProposer = postgres.WhereEqual("routine_id", draft.RoutineID)
	}
	pending, err := tx.ListJSON(ctx, domain.EntityProposal, whereProposer, wherePending, postgres.WhereAtLeast("expires_at", tx.Now))
	if err != nil {
		return err
	}
	if len(pending) >= MaxPendingCount {
		return domain.Errorf(domain.ErrorCodeTooManyProposals, "%d proposals already wait for the user's decision", len(pending))
	}
	return nil
}
