package connector

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"cloud.google.com/go/civil"
	"github.com/modelcontextprotocol/go-sdk/mcp"

	"beres/server/internal/domain"
	"beres/server/internal/oauth"
	"beres/server/internal/ratelimit"
	"beres/server/internal/records"
)

// callsPerConnection is not per address, because all users of one vendor share its addresses.
var callsPerConnection = ratelimit.Limit{Name: "tool calls per connection", MaxCount: 60, Window: time.Minute}

// toolCall is the transaction of one tool call, with the caller and the user's settings.
type toolCall struct {
	tx       *records.Tx
	client   domain.ConnectedClient
	profile  domain.Profile
	location *time.Location
}

func (c toolCall) getLocalDate() civil.Date {
	return domain.ToLocalDate(c.tx.Now, c.location)
}

func addTool[Input, Output any](s *Service, tool *mcp.Tool, scope domain.Scope, run func(context.Context, toolCall, Input) (Output, error)) {
	s.toolScopes[tool.Name] = scope
	mcp.AddTool(s.server, tool, func(ctx context.Context, _ *mcp.CallToolRequest, input Input) (*mcp.CallToolResult, Output, error) {
		var output Output
		err := s.runToolCall(ctx, scope, func(call toolCall) (err error) {
			output, err = run(ctx, call, input)
			return err
		})
		return nil, output, hideInternalError(ctx, tool.Name, err)
	})
}

func (s *Service) runToolCall(ctx context.Context, scope domain.Scope, run func(call toolCall) error) (err error) {
	// The SDK runs a tool in its own goroutine, where Gin's recovery does not apply.
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	grant, _ := ctx.Value(grantContextKey{}).(oauth.Grant) // The zero Grant has no scope.
	if err := grant.RequireScope(scope); err != nil {
		return domain.Errorf(domain.ErrorCodeUnauthorized, "%v", err)
	}
	if err := s.limiter.CountRequest(ctx, callsPerConnection, grant.ConnectionID.String()); err != nil {
		return err
	}
	return s.store.Write(ctx, grant.UserID, func(tx *records.Tx) (err error) {
		call := toolCall{tx: tx}
		if call.client, err = markClientUsed(ctx, tx, grant); err != nil {
			return err
		}
		if call.profile, call.location, err = tx.GetProfileAndLocation(ctx); err != nil {
			return err
		}
		return run(call)
	})
}

// markClientUsed checks the status under the user's lock, so that no call commits after a revocation.
func markClientUsed(ctx context.Context, tx *records.Tx, grant oauth.Grant) (domain.ConnectedClient, error) {
	client, err := records.Get[domain.ConnectedClient](ctx, tx, grant.ConnectionID)
	if err != nil {
		return client, err
	}
	if client.Status != domain.ClientStatusActive {
		return client, domain.Errorf(domain.ErrorCodeUnauthorized, "the user revoked this connection")
	}
	client.LastUsedAt = &tx.Now
	return client, records.Save(ctx, tx, client)
}

// hideInternalError passes on only an APIError, because the SDK sends an error's text to the model.
func hideInternalError(ctx context.Context, toolName string, err error) error {
	if _, ok := errors.AsType[*domain.APIError](err); ok || err == nil {
		return err
	}
	slog.ErrorContext(ctx, "tool call failed", "tool", toolName, "error", err)
	return domain.Errorf(domain.ErrorCodeInternal, "internal server error")
}
