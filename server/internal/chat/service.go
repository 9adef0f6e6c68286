// Package chat answers the user's messages with cards to confirm and with replies.
package chat

import (
	"context"
	"time"

	"beres/server/internal/domain"
	"beres/server/internal/llm"
	"beres/server/internal/parser"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
)

// Service parses each user message that is saved as queued.
type Service struct {
	store *records.Store
	model *llm.Client
	// newRequests passes committed requests to RunWorker.
	newRequests chan postgres.ParseRequest
}

// NewService returns a Service and registers its hook. The caller must start RunWorker.
func NewService(store *records.Store, model *llm.Client) *Service {
	s := &Service{store: store, model: model, newRequests: make(chan postgres.ParseRequest, requestBufferSize)}
	records.AfterSave(store, s.handleSavedMessage)
	return s
}

func (s *Service) handleSavedMessage(ctx context.Context, tx *records.Tx, message domain.Message, previous *domain.Message) error {
	if !isWaiting(message) {
		return nil
	}
	// A second device retried the same text. New cards would save its records twice.
	if previous != nil && previous.Status == domain.MessageStatusParsed && previous.Text == message.Text {
		message.Status = domain.MessageStatusParsed
		return records.Save(ctx, tx, message)
	}
	if previous != nil && !isWaiting(*previous) {
		if err := deleteAnswer(ctx, tx, message); err != nil {
			return err
		}
	}
	profile, err := tx.GetProfile(ctx)
	if err != nil {
		return err
	}
	message.FallbackReason = nil
	if usesOwnKey(profile) {
		return s.enqueueMessage(ctx, tx, message)
	}
	return answerMessage(ctx, tx, message, parser.Parse)
}

func isWaiting(message domain.Message) bool {
	isUnparsed := message.Status == domain.MessageStatusQueued || message.Status == domain.MessageStatusParsing
	return isUnparsed && message.Role == domain.MessageRoleUser && message.DeletedAt == nil
}

func usesOwnKey(profile domain.Profile) bool {
	return profile.AiMode == domain.AiModeOwnKey && profile.AiKey != nil
}

// getTypedAt returns the time from which the relative dates of message count.
func getTypedAt(message domain.Message) (time.Time, error) {
	location, err := domain.LoadLocation(message.TimeZone)
	if err != nil {
		return time.Time{}, err
	}
	return message.TypedAt.In(location), nil
}
