// Package aikey tests, stores and removes the key of the user's own model provider.
package aikey

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/llm"
	"beres/server/internal/postgres"
	"beres/server/internal/ratelimit"
	"beres/server/internal/records"
)

const (
	// rowKind binds the ciphertext to this table.
	rowKind             = "aiKey"
	visibleSuffixLength = 4
)

// keyTestsPerUser keeps the server from being used to check stolen keys in bulk.
var keyTestsPerUser = ratelimit.Limit{Name: "key tests", MaxCount: 10, Window: time.Hour}

var errorCodes = map[domain.FallbackReason]domain.ErrorCode{
	domain.FallbackReasonKeyRejected:         domain.ErrorCodeKeyRejected,
	domain.FallbackReasonNoCredit:            domain.ErrorCodeNoCredit,
	domain.FallbackReasonRateLimited:         domain.ErrorCodeRateLimited,
	domain.FallbackReasonProviderUnavailable: domain.ErrorCodeProviderUnavailable,
}

// Service manages each user's one provider key.
type Service struct {
	store   *records.Store
	limiter *ratelimit.Limiter
	model   *llm.Client
}

// NewService returns a Service.
func NewService(store *records.Store, limiter *ratelimit.Limiter, model *llm.Client) *Service {
	return &Service{store: store, limiter: limiter, model: model}
}

// TestAndSave makes one provider call with the key. Only if it succeeds does it save the key and
// select AiModeOwnKey.
func (s *Service) TestAndSave(ctx context.Context, userID uuid.UUID, request domain.AiKeyRequest) error {
	if !request.Provider.Valid() {
		return domain.Errorf(domain.ErrorCodeInvalidRequest, "provider must be gemini, claude or openrouter")
	}
	if err := s.limiter.CountRequest(ctx, keyTestsPerUser, userID.String()); err != nil {
		return err
	}
	key := strings.TrimSpace(request.Key)
	err := s.model.CheckCredential(ctx, llm.Credential{Provider: request.Provider, Key: key}, s.store.Now())
	if providerError, ok := errors.AsType[*llm.ProviderError](err); ok {
		return domain.Errorf(errorCodes[providerError.Reason], "%s: %v", request.Provider, providerError)
	}
	if err != nil {
		return err
	}
	return s.store.Write(ctx, userID, func(tx *records.Tx) error {
		ciphertext := tx.Key.Encrypt(rowKind, userID, []byte(key))
		if err := tx.Queries.UpsertAiKey(ctx, postgres.UpsertAiKeyParams{UserID: userID, Ciphertext: ciphertext}); err != nil {
			return fmt.Errorf("store key of user %s: %w", userID, err)
		}
		return updateProfile(ctx, tx, &domain.SavedAiKey{
			Provider: request.Provider, Last4: lo.Substring(key, -visibleSuffixLength, visibleSuffixLength),
		})
	})
}

// Delete removes the saved key, if there is one.
func (s *Service) Delete(ctx context.Context, userID uuid.UUID) error {
	return s.store.Write(ctx, userID, func(tx *records.Tx) error {
		if err := tx.Queries.DeleteAiKey(ctx, userID); err != nil {
			return fmt.Errorf("delete key of user %s: %w", userID, err)
		}
		return updateProfile(ctx, tx, nil)
	})
}

// updateProfile sets aiKey, which is nil after a removal, and the aiMode that follows from it.
func updateProfile(ctx context.Context, tx *records.Tx, savedKey *domain.SavedAiKey) error {
	profile, err := tx.GetProfile(ctx)
	if err != nil {
		return err
	}
	profile.AiKey = savedKey
	if savedKey != nil {
		profile.AiMode = domain.AiModeOwnKey
	} else if profile.AiMode == domain.AiModeOwnKey {
		profile.AiMode = domain.AiModeBuiltin
	}
	return records.Save(ctx, tx, profile)
}

// LoadKey returns the decrypted key of a user whose profile has an aiKey.
func LoadKey(ctx context.Context, tx *records.Tx) (string, error) {
	ciphertext, err := tx.Queries.GetAiKey(ctx, tx.UserID)
	if err != nil {
		return "", fmt.Errorf("load key of user %s: %w", tx.UserID, err)
	}
	key, err := tx.Key.Decrypt(rowKind, tx.UserID, ciphertext)
	return string(key), err
}
