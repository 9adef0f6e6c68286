package chat

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/samber/lo"

	"beres/server/internal/aikey"
	"beres/server/internal/domain"
	"beres/server/internal/llm"
	"beres/server/internal/parser"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
	"beres/server/internal/textmatch"
)

const (
	// maxAttemptCount bounds what a request that keeps failing on our side costs the user.
	maxAttemptCount     = 3
	maxMemoryEntryCount = 10
)

// modelCall holds all that is sent to a provider.
type modelCall struct {
	credential llm.Credential
	input      llm.Input
}

// finishFunc saves the outcome of a parse request.
type finishFunc func(ctx context.Context, tx *records.Tx, message domain.Message) error

func (s *Service) parseWithOwnKey(ctx context.Context, request postgres.ParseRequest) error {
	finish, err := s.callProvider(ctx, request)
	if err != nil {
		return err
	}
	return s.store.Write(ctx, request.UserID, func(tx *records.Tx) error {
		rowCount, err := tx.Queries.DeleteParseRequest(ctx, postgres.DeleteParseRequestParams{UserID: tx.UserID, ID: request.ID})
		if err != nil {
			return fmt.Errorf("delete parse request %s: %w", request.ID, err)
		}
		// With no row, the message was queued again or another replica answered it during the call.
		message, err := findWaitingMessage(ctx, tx, request)
		if err != nil || message == nil || rowCount == 0 {
			return err
		}
		return finish(ctx, tx, *message)
	})
}

// callProvider calls the user's provider and returns the step that saves the outcome.
func (s *Service) callProvider(ctx context.Context, request postgres.ParseRequest) (finishFunc, error) {
	if request.AttemptCount > maxAttemptCount {
		return useBuiltInParser(new(domain.FallbackReasonProviderUnavailable)), nil
	}
	var call *modelCall
	err := s.store.Read(ctx, request.UserID, func(tx *records.Tx) (err error) {
		call, err = loadModelCall(ctx, tx, request)
		return err
	})
	if err != nil || call == nil {
		return useBuiltInParser(nil), err
	}
	result, err := s.model.Parse(ctx, call.credential, call.input)
	if providerError, ok := errors.AsType[*llm.ProviderError](err); ok {
		slog.WarnContext(ctx, "provider call failed", "provider", call.credential.Provider, "error", providerError)
		return useBuiltInParser(&providerError.Reason), nil
	}
	if errors.Is(err, llm.ErrInvalidReply) {
		return failMessage, nil
	}
	return func(ctx context.Context, tx *records.Tx, message domain.Message) error {
		return answerMessage(ctx, tx, message, func(string, time.Time) parser.Result { return result })
	}, err
}

func useBuiltInParser(reason *domain.FallbackReason) finishFunc {
	return func(ctx context.Context, tx *records.Tx, message domain.Message) error {
		message.FallbackReason = reason
		return answerMessage(ctx, tx, message, parser.Parse)
	}
}

// findWaitingMessage returns nil if the message of request is deleted or already answered.
func findWaitingMessage(ctx context.Context, tx *records.Tx, request postgres.ParseRequest) (*domain.Message, error) {
	message, err := records.Get[domain.Message](ctx, tx, request.MessageID)
	if err != nil && !domain.HasErrorCode(err, domain.ErrorCodeNotFound) {
		return nil, err
	}
	return lo.Ternary(isWaiting(message), &message, nil), nil
}

// loadModelCall returns nil if the message no longer waits, or the user no longer uses an own key.
func loadModelCall(ctx context.Context, tx *records.Tx, request postgres.ParseRequest) (*modelCall, error) {
	message, err := findWaitingMessage(ctx, tx, request)
	if err != nil || message == nil {
		return nil, err
	}
	profile, err := tx.GetProfile(ctx)
	if err != nil || !usesOwnKey(profile) {
		return nil, err
	}
	key, err := aikey.LoadKey(ctx, tx)
	if err != nil {
		return nil, err
	}
	entries, err := records.List[domain.MemoryEntry](ctx, tx)
	if err != nil {
		return nil, err
	}
	// Each entry is matched alone, because a search of all returns only the best.
	mentioned := lo.Filter(entries, func(entry domain.MemoryEntry, _ int) bool {
		return len(textmatch.FindMemoryEntries(message.Text, []domain.MemoryEntry{entry})) > 0
	})
	typedAt, err := getTypedAt(*message)
	return &modelCall{
		credential: llm.Credential{Provider: profile.AiKey.Provider, Key: key},
		input:      llm.Input{Text: message.Text, TypedAt: typedAt, Memory: lo.Slice(mentioned, 0, maxMemoryEntryCount)},
	}, err
}
