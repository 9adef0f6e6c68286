package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
	"beres/server/internal/records"
)

const (
	sessionIdleTimeout     = 90 * 24 * time.Hour
	sessionRenewalInterval = 24 * time.Hour
)

// Session is one signed-in device.
type Session struct {
	ID     uuid.UUID `json:"sid"`
	UserID uuid.UUID `json:"uid"`
}

// sessionClaims has no expiry: the session row decides, so a sign-out takes effect at once.
type sessionClaims struct {
	jwt.RegisteredClaims
	Session
}

// StartSession returns a token for userID, whose identity the caller has established.
func (s *Service) StartSession(ctx context.Context, userID uuid.UUID) (domain.Session, error) {
	session := Session{ID: uuid.New(), UserID: userID}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, sessionClaims{Session: session}).SignedString(s.sessionKey)
	if err != nil {
		return domain.Session{}, fmt.Errorf("sign session token: %w", err)
	}
	// The user's lock orders this insert against the account's deletion.
	err = s.store.Write(ctx, userID, func(tx *records.Tx) error {
		return tx.Queries.InsertSession(ctx, postgres.InsertSessionParams{
			ID: session.ID, UserID: userID, ExpiresAt: tx.Now.Add(sessionIdleTimeout),
		})
	})
	return domain.Session{Token: token, UserID: userID}, err
}

// Authenticate returns the active session that token names.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims sessionClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.sessionKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}))
	if err != nil {
		return Session{}, domain.Errorf(domain.ErrorCodeUnauthorized, "session token is missing or invalid")
	}
	return claims.Session, s.CheckSession(ctx, claims.Session)
}

// CheckSession renews session if it is active. Otherwise it returns ErrorCodeUnauthorized, or
// ErrorCodeAccountDeleted, on which the device erases its data.
func (s *Service) CheckSession(ctx context.Context, session Session) error {
	now := s.store.Now()
	expiresAt, err := s.store.Queries.GetSessionExpiry(ctx, postgres.GetSessionExpiryParams{ID: session.ID, UserID: session.UserID, Now: now})
	if errors.Is(err, pgx.ErrNoRows) {
		return s.explainEndedSession(ctx, session)
	}
	if err != nil {
		return fmt.Errorf("load session %s: %w", session.ID, err)
	}
	renewedExpiry := now.Add(sessionIdleTimeout)
	if renewedExpiry.Sub(expiresAt) < sessionRenewalInterval {
		return nil
	}
	return s.store.Queries.RenewSession(ctx, postgres.RenewSessionParams{ID: session.ID, ExpiresAt: renewedExpiry})
}

// EndSession signs one device out.
func (s *Service) EndSession(ctx context.Context, session Session) error {
	return s.store.Write(ctx, session.UserID, func(tx *records.Tx) error {
		tx.Publish(domain.EventTypeSessionEnded)
		return tx.Queries.DeleteSession(ctx, session.ID)
	})
}
