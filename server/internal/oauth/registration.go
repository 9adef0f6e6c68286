package oauth

import (
	"cmp"
	"context"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/postgres"
	"beres/server/internal/ratelimit"
)

const (
	maxClientNameLength = 100
	maxRedirectURICount = 10
	// unapprovedClientLifetime applies until a user approves the client. It then never expires.
	unapprovedClientLifetime = 30 * 24 * time.Hour
)

var newClientsPerAddress = ratelimit.Limit{Name: "new OAuth clients per address", MaxCount: 100, Window: time.Hour}

// ClientMetadata holds the fields of RFC 7591 that the server reads. It ignores all others.
type ClientMetadata struct {
	ClientName   string   `json:"client_name"`
	RedirectURIs []string `json:"redirect_uris"`
}

// Registration is the response of RFC 7591.
type Registration struct {
	ClientMetadata
	ClientID                string   `json:"client_id"`
	GrantTypes              []string `json:"grant_types"`
	ResponseTypes           []string `json:"response_types"`
	TokenEndpointAuthMethod string   `json:"token_endpoint_auth_method"`
}

// RegisterClient registers a public client. Equal metadata yields the same client id, because
// Claude registers again for each connection.
func (s *Service) RegisterClient(ctx context.Context, metadata ClientMetadata, clientIP string) (Registration, error) {
	if err := validateClientMetadata(metadata); err != nil {
		return Registration{}, err
	}
	metadata.ClientName = cmp.Or(strings.TrimSpace(metadata.ClientName), getRedirectHost(metadata.RedirectURIs[0]))
	id := uuid.NewSHA1(uuid.Nil, s.keyring.HashLookup("oauth client", metadata.ClientName, strings.Join(metadata.RedirectURIs, " ")))
	return Registration{
		ClientMetadata:          metadata,
		ClientID:                id.String(),
		GrantTypes:              []string{grantTypeCode, grantTypeRefreshToken},
		ResponseTypes:           []string{responseTypeCode},
		TokenEndpointAuthMethod: authMethodNone,
	}, s.saveClient(ctx, id, metadata, clientIP)
}

func validateClientMetadata(metadata ClientMetadata) error {
	switch {
	case len(metadata.RedirectURIs) == 0 || len(metadata.RedirectURIs) > maxRedirectURICount:
		return newError(CodeInvalidRedirectURI, "redirect_uris must have 1 to %d entries", maxRedirectURICount)
	case !lo.EveryBy(metadata.RedirectURIs, isAllowedRedirectURI):
		return newError(CodeInvalidRedirectURI, "each of redirect_uris must be a Claude or ChatGPT callback, or an http loopback URI with no query")
	case utf8.RuneCountInString(metadata.ClientName) > maxClientNameLength || !lo.EveryBy([]rune(metadata.ClientName), unicode.IsGraphic):
		return newError(CodeInvalidClientMetadata, "client_name must have at most %d characters and no control character", maxClientNameLength)
	}
	return nil
}

// saveClient rate limits only new rows, because all users of one vendor share its addresses.
func (s *Service) saveClient(ctx context.Context, id uuid.UUID, metadata ClientMetadata, clientIP string) error {
	expiresAt := s.store.Now().Add(unapprovedClientLifetime)
	rowCount, err := s.store.Queries.RenewOAuthClient(ctx, postgres.RenewOAuthClientParams{ID: id, ExpiresAt: expiresAt})
	if err != nil || rowCount > 0 {
		return err
	}
	if err := s.limiter.CountAddressRequest(ctx, newClientsPerAddress, clientIP); err != nil {
		return err
	}
	return s.store.Queries.InsertOAuthClient(ctx, postgres.InsertOAuthClientParams{
		ID: id, Name: metadata.ClientName, RedirectUris: metadata.RedirectURIs, ExpiresAt: expiresAt,
	})
}
