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

var errSessionEnded = errors.New("session has ended")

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

// ParseToken returns the session that token names, which may have ended. The caller must go on
// to CheckSession or WriteInSession.
func (s *Service) ParseToken(token string) (Session, error) {
	var claims sessionClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.sessionKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}))
	if err != nil {
		return Session{}, domain.Errorf(domain.ErrorCodeUnauthorized, "session token is missing or invalid")
	}
	return claims.Session, nil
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
	return s.renewSessionIfDue(ctx, session, expiresAt)
}

// WriteInSession is CheckSession and Store.WriteEdits in one transaction, which saves a round trip.
func (s *Service) WriteInSession(ctx context.Context, session Session, edits []records.Edit, run func(tx *records.Tx) error) error {
	var expiresAt time.Time
	err := s.store.WriteEdits(ctx, session.UserID, records.Prefetch{SessionID: session.ID, Edits: edits}, func(tx *records.Tx) error {
		if expiresAt = tx.SessionExpiresAt; !expiresAt.After(tx.Now) {
			return errSessionEnded
		}
		return run(tx)
	})
	// The store also reports a user who is merely missing as deleted, and that device must keep its data.
	if errors.Is(err, errSessionEnded) || domain.HasErrorCode(err, domain.ErrorCodeAccountDeleted) {
		return s.explainEndedSession(ctx, session)
	}
	if err != nil {
		return err
	}
	return s.renewSessionIfDue(ctx, session, expiresAt)
}

func (s *Service) renewSessionIfDue(ctx context.Context, session Session, expiresAt time.Time) error {
	renewedExpiry := s.store.Now().Add(sessionIdleTimeout)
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
