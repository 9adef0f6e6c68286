package oauth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
	"beres/server/internal/ratelimit"
	"beres/server/internal/records"
)

var (
	lookupsPerUser    = ratelimit.Limit{Name: "connection codes per user", MaxCount: 10, Window: 15 * time.Minute}
	lookupsPerAddress = ratelimit.Limit{Name: "connection codes per address", MaxCount: 200, Window: time.Hour}
)

// LookUpRequest returns the pending request that shows userCode, and reserves it for userID.
func (s *Service) LookUpRequest(ctx context.Context, userID uuid.UUID, userCode, clientIP string) (domain.ConnectionRequest, error) {
	if err := s.limiter.CountRequest(ctx, lookupsPerUser, userID.String()); err != nil {
		return domain.ConnectionRequest{}, err
	}
	if err := s.limiter.CountAddressRequest(ctx, lookupsPerAddress, clientIP); err != nil {
		return domain.ConnectionRequest{}, err
	}
	row, err := s.store.Queries.ClaimOAuthRequest(ctx, postgres.ClaimOAuthRequestParams{
		UserID: userID, UserCodeHash: s.hashUserCode(userCode), Now: s.store.Now(),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return domain.ConnectionRequest{}, domain.Errorf(domain.ErrorCodeCodeInvalid, "code matches no pending connection request")
	}
	if err != nil {
		return domain.ConnectionRequest{}, fmt.Errorf("claim authorization request: %w", err)
	}
	return domain.ConnectionRequest{
		ID:           row.ID,
		ClientName:   row.ClientName,
		RedirectHost: getRedirectHost(row.RedirectUri),
		IsLoopback:   loopbackPattern.MatchString(row.RedirectUri),
		Scopes:       convertScopes(row.Scopes),
		ExpiresAt:    row.ExpiresAt,
	}, nil
}

// DecideRequest approves or denies a request that userID looked up. Repeating a decision changes nothing.
func (s *Service) DecideRequest(ctx context.Context, userID, requestID uuid.UUID, isApproved bool) error {
	return s.store.Write(ctx, userID, func(tx *records.Tx) error {
		request, err := tx.Queries.GetUserOAuthRequest(ctx, postgres.GetUserOAuthRequestParams{ID: requestID, UserID: userID, Now: tx.Now})
		switch {
		case errors.Is(err, pgx.ErrNoRows):
			return domain.Errorf(domain.ErrorCodeCodeExpired, "connection request %s is expired or was not looked up by this user", requestID)
		case err != nil:
			return fmt.Errorf("load authorization request %s: %w", requestID, err)
		case request.IsApproved != nil && *request.IsApproved != isApproved:
			return domain.Errorf(domain.ErrorCodeCodeExpired, "connection request %s already has the opposite decision", requestID)
		case request.IsApproved != nil:
			return nil
		}
		err = tx.Queries.DecideOAuthRequest(ctx, postgres.DecideOAuthRequestParams{ID: requestID, IsApproved: isApproved, ExpiresAt: tx.Now.Add(requestLifetime)})
		if err != nil || !isApproved {
			return err
		}
		return s.createConnection(ctx, tx, request)
	})
}

func (s *Service) createConnection(ctx context.Context, tx *records.Tx, request postgres.OauthRequest) error {
	err := records.Save(ctx, tx, domain.ConnectedClient{
		ID:           request.ID,
		Name:         request.ClientName,
		RedirectHost: getRedirectHost(request.RedirectUri),
		Scopes:       convertScopes(request.Scopes),
		Status:       domain.ClientStatusActive,
		CreatedAt:    tx.Now,
	})
	if err != nil {
		return err
	}
	if err := tx.Flush(ctx); err != nil {
		return err
	}
	if err := tx.Queries.ClearOAuthClientExpiry(ctx, parseRegistrationID(request.ClientID)); err != nil {
		return fmt.Errorf("clear expiry of OAuth client: %w", err)
	}
	return tx.Queries.InsertOAuthGrant(ctx, postgres.InsertOAuthGrantParams{
		ID:            request.ID,
		UserID:        tx.UserID,
		ClientID:      request.ClientID,
		RedirectUri:   request.RedirectUri,
		CodeChallenge: request.CodeChallenge,
		Scopes:        request.Scopes,
		Resource:      s.resource,
		ExpiresAt:     tx.Now.Add(requestLifetime + authorizationCode.lifetime),
	})
}

// RevokeConnection destroys the tokens of a connected client and marks it revoked.
func (s *Service) RevokeConnection(ctx context.Context, userID, connectionID uuid.UUID) error {
	return s.store.Write(ctx, userID, func(tx *records.Tx) error {
		connection, err := records.Get[domain.ConnectedClient](ctx, tx, connectionID)
		if err != nil {
			return err
		}
		if err := tx.Queries.DeleteOAuthGrant(ctx, postgres.DeleteOAuthGrantParams{ID: connectionID, UserID: userID}); err != nil {
			return fmt.Errorf("delete grant %s: %w", connectionID, err)
		}
		connection.Status = domain.ClientStatusRevoked
		return records.Save(ctx, tx, connection)
	})
}
