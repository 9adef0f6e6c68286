package auth

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
)

const (
	defaultTimeZone    = "Asia/Jakarta"
	defaultSummaryTime = "07:00"
)

// SignIn exchanges a code for a session, creating the account on first use.
func (s *Service) SignIn(ctx context.Context, request domain.SignInRequest, clientIP string) (domain.Session, error) {
	request.Email = strings.ToLower(request.Email)
	if err := s.limiter.CountAddressRequest(ctx, attemptsPerAddress, clientIP); err != nil {
		return domain.Session{}, err
	}
	if err := s.consumeCode(ctx, request.Email, request.Code); err != nil {
		return domain.Session{}, err
	}
	userID, err := s.EnsureAccount(ctx, request.Email, resolveLocale(request.Locale), lo.FromPtr(request.TimeZone))
	if err != nil {
		return domain.Session{}, err
	}
	return s.StartSession(ctx, userID)
}

// EnsureAccount returns the id of the user with the lowercase email. locale and timeZone apply
// only to a new account.
func (s *Service) EnsureAccount(ctx context.Context, email string, locale domain.Locale, timeZone string) (uuid.UUID, error) {
	newUserID := uuid.New()
	key := s.keyring.GenerateDataKey(newUserID)
	userID, err := s.store.Queries.UpsertUser(ctx, postgres.UpsertUserParams{
		ID: newUserID, EmailHash: s.hashEmail(email), WrappedKey: key.Ciphertext, MasterKeyVersion: key.MasterKeyVersion, Now: s.store.Now(),
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("upsert user: %w", err)
	}
	if _, err := domain.LoadLocation(timeZone); err != nil {
		timeZone = defaultTimeZone
	}
	return userID, s.store.Write(ctx, userID, func(tx *records.Tx) error {
		if _, err := tx.GetProfile(ctx); !domain.HasErrorCode(err, domain.ErrorCodeNotFound) {
			return err
		}
		return records.Save(ctx, tx, domain.Profile{
			ID:          userID,
			Email:       email,
			Locale:      locale,
			TimeZone:    timeZone,
			SummaryTime: defaultSummaryTime,
			AiMode:      domain.AiModeBuiltin,
			CreatedAt:   tx.Now,
		})
	})
}

func resolveLocale(locale *domain.Locale) domain.Locale {
	if locale == nil || !locale.Valid() {
		return domain.LocaleEn
	}
	return *locale
}
