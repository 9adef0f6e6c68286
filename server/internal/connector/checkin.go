package connector

import (
	"context"

	"github.com/google/uuid"
	"github.com/modelcontextprotocol/go-sdk/mcp"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
)

var checkInTool = &mcp.Tool{
	Name:  "submit_checkin",
	Title: "Send the morning check-in",
	Description: "Posts the daily check-in to the user's Today screen: a short summary of the day, one idea and one proposal. " +
		"Call get_summary first, and write in the user's language. It is accepted once per local day; " +
		"use create_proposal for anything more. The proposal changes nothing until the user approves it in the Beres app.",
	InputSchema: buildInputSchema[checkInInput](),
	Annotations: proposingAnnotations,
}

type checkInInput struct {
	Summary  longText      `json:"summary" jsonschema:"Two to four sentences of plain text about the user's day. No Markdown."`
	Idea     shortText     `json:"idea" jsonschema:"One practical suggestion for today, in one or two sentences."`
	Proposal proposalInput `json:"proposal" jsonschema:"One proposal that acts on the idea."`
}

func submitCheckIn(ctx context.Context, call toolCall, input checkInInput) (proposalOutput, error) {
	today := call.getLocalDate()
	hasCheckIn, err := hasCheckInToday(ctx, call)
	if err != nil {
		return proposalOutput{}, err
	}
	if hasCheckIn {
		return proposalOutput{}, domain.Errorf(domain.ErrorCodeCheckinExists, "the user already has a check-in for %s; do not retry today", today)
	}
	idea := new(string(input.Idea))
	saved, err := saveProposal(ctx, call, input.Proposal, idea)
	if err != nil {
		return proposalOutput{}, err
	}
	return describeProposal(saved, call.location), records.Save(ctx, call.tx, domain.Summary{
		ID:         uuid.New(),
		Date:       today,
		Source:     domain.SummarySourceCheckin,
		Body:       string(input.Summary),
		ClientName: &call.client.Name,
		Idea:       idea,
		ProposalID: &saved.ID,
		CreatedAt:  call.tx.Now,
	})
}

func hasCheckInToday(ctx context.Context, call toolCall) (bool, error) {
	checkIns, err := records.List[domain.Summary](ctx, call.tx,
		postgres.WhereEqual("date", call.getLocalDate().String()),
		postgres.WhereEqual("source", string(domain.SummarySourceCheckin)))
	return len(checkIns) > 0, err
}
