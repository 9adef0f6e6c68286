package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	"math/big"
	"strings"
	"time"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
	"beres/server/internal/ratelimit"
)

const (
	codeLifetime        = 10 * time.Minute
	maxCodeAttemptCount = 5
	codeValueCount      = 1_000_000
)

// The limits for each address are wide because mobile carriers put many users behind one.
var (
	codesPerEmail      = ratelimit.Limit{Name: "codes per email", MaxCount: 5, Window: 15 * time.Minute}
	dailyCodesPerEmail = ratelimit.Limit{Name: "daily codes per email", MaxCount: 20, Window: 24 * time.Hour}
	codesPerAddress    = ratelimit.Limit{Name: "codes per address", MaxCount: 60, Window: time.Hour}
	attemptsPerAddress = ratelimit.Limit{Name: "attempts per address", MaxCount: 200, Window: time.Hour}
)

// RequestCode emails a new code, which replaces any earlier one.
func (s *Service) RequestCode(ctx context.Context, request domain.SignInCodeRequest, clientIP string) error {
	email := strings.ToLower(request.Email)
	if err := s.limiter.CountAddressRequest(ctx, codesPerAddress, clientIP); err != nil {
		return err
	}
	for _, limit := range []ratelimit.Limit{codesPerEmail, dailyCodesPerEmail} {
		if err := s.limiter.CountRequest(ctx, limit, email); err != nil {
			return err
		}
	}
	number, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return fmt.Errorf("generate sign-in code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	err = s.store.Queries.UpsertSignInCode(ctx, postgres.UpsertSignInCodeParams{
		EmailHash: s.hashEmail(email), CodeHash: s.hashCode(email, code), ExpiresAt: s.store.Now().Add(codeLifetime),
	})
	if err != nil {
		return fmt.Errorf("store sign-in code: %w", err)
	}
	if err := s.codeSender.SendSignInCode(ctx, email, code, resolveLocale(request.Locale)); err != nil {
		slog.ErrorContext(ctx, "send sign-in code", "error", err)
		return domain.Errorf(domain.ErrorCodeMailFailed, "the mail server did not accept the message")
	}
	return nil
}

// consumeCode counts the attempt before it compares, so concurrent guesses share one budget.
func (s *Service) consumeCode(ctx context.Context, email, code string) error {
	rowCount, err := s.store.Queries.CountSignInAttempt(ctx, postgres.CountSignInAttemptParams{
		EmailHash: s.hashEmail(email), Now: s.store.Now(), MaxAttemptCount: maxCodeAttemptCount,
	})
	if err != nil {
		return fmt.Errorf("count sign-in attempt: %w", err)
	}
	if rowCount == 0 {
		return domain.Errorf(domain.ErrorCodeCodeExpired, "code is expired, used, or past %d attempts", maxCodeAttemptCount)
	}
	rowCount, err = s.store.Queries.ConsumeSignInCode(ctx, postgres.ConsumeSignInCodeParams{
		EmailHash: s.hashEmail(email), CodeHash: s.hashCode(email, code),
	})
	if err != nil {
		return fmt.Errorf("consume sign-in code: %w", err)
	}
	if rowCount == 0 {
		return domain.Errorf(domain.ErrorCodeCodeInvalid, "code does not match")
	}
	return nil
}

func (s *Service) hashEmail(email string) []byte {
	return s.keyring.HashLookup("email", email)
}

func (s *Service) hashCode(email, code string) []byte {
	return s.keyring.HashLookup("sign-in code", email, code)
}
