package connector

import (
	"context"
	"fmt"
	"time"

	"github.com/modelcontextprotocol/go-sdk/mcp"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/proposal"
)

// ChatGPT requires these hints, and the protocol's defaults are destructive and open-world.
var proposingAnnotations = &mcp.ToolAnnotations{DestructiveHint: new(false), OpenWorldHint: new(false)}

var proposalTool = &mcp.Tool{
	Name:  "create_proposal",
	Title: "Propose changes",
	Description: "Proposes adding or updating the user's tasks, groceries, appointments, goals, savings goals, bills or receivables. " +
		"Nothing changes until the user approves the whole proposal in the Beres app, within 48 hours. It cannot delete. " +
		"Call get_summary first for the local date and for ids. Put related changes in one proposal, with one change for each record. " +
		`Example: {"summary": "Call the dentist tomorrow.", "changes": [{"action": "add_task", "title": "Call the dentist", "date": "2027-03-02", "time": "10:00"}]}`,
	InputSchema: buildInputSchema[proposalInput](),
	Annotations: proposingAnnotations,
}

type proposalInput struct {
	Summary shortText     `json:"summary" jsonschema:"One plain sentence, in the user's language, that says what the changes do."`
	Changes []changeInput `json:"changes"`
}

type proposalOutput struct {
	ProposalID string `json:"proposalId"`
	ExpiresAt  string `json:"expiresAt"`
	NextStep   string `json:"nextStep"`
}

func createProposal(ctx context.Context, call toolCall, input proposalInput) (proposalOutput, error) {
	saved, err := saveProposal(ctx, call, input, nil)
	return describeProposal(saved, call.location), err
}

func saveProposal(ctx context.Context, call toolCall, input proposalInput, idea *string) (domain.Proposal, error) {
	changes, err := lo.MapErr(input.Changes, func(entry changeInput, index int) (domain.RecordChange, error) {
		change, err := convertChange(ctx, call, entry)
		if err != nil {
			return change, fmt.Errorf("changes[%d]: %w", index, err)
		}
		return change, nil
	})
	if err != nil {
		return domain.Proposal{}, err
	}
	return proposal.Create(ctx, call.tx, proposal.Draft{
		ClientID: &call.client.ID, ProposerName: call.client.Name, Summary: string(input.Summary), Idea: idea, Changes: changes,
	})
}

func describeProposal(saved domain.Proposal, location *time.Location) proposalOutput {
	return proposalOutput{
		ProposalID: saved.ID.String(),
		ExpiresAt:  saved.ExpiresAt.In(location).Format(time.RFC3339),
		NextStep:   "Nothing has changed yet. The user approves or rejects the proposal in the Beres app, under Proposals.",
	}
}
