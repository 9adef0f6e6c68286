package oauth

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"regexp"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
)

const (
	claudeRedirectURI  = "https://claude.ai/api/mcp/auth_callback"
	chatGPTRedirectURI = "https://chatgpt.com/connector_platform_oauth_redirect"
)

// No allowed redirect URI has a query or a fragment.
var (
	chatGPTCallbackPattern = regexp.MustCompile(`^https://chatgpt\.com/connector/oauth/[\w-]{1,100}$`)
	loopbackPattern        = regexp.MustCompile(`^(?P<origin>http://(?:localhost|127\.0\.0\.1|\[::1\]))(?::\d{1,5})?(?P<path>/[\w./-]{0,200})?$`)
)

type client struct {
	name         string
	redirectURIs []string
}

// metadataClients holds the known Client ID Metadata Documents, so that the server fetches no URL.
var metadataClients = map[string]client{
	"https://claude.ai/oauth/mcp-oauth-client-metadata":   {"Claude", []string{claudeRedirectURI}},
	"https://claude.ai/oauth/claude-code-client-metadata": {"Claude Code", []string{"http://localhost/callback", "http://127.0.0.1/callback"}},
	"https://chatgpt.com/oauth/client.json":               {"ChatGPT", []string{chatGPTRedirectURI}},
}

func (s *Service) findClient(ctx context.Context, clientID string) (client, error) {
	if known, ok := metadataClients[clientID]; ok {
		return known, nil
	}
	row, err := s.store.Queries.GetOAuthClient(ctx, parseRegistrationID(clientID))
	if errors.Is(err, pgx.ErrNoRows) {
		return client{}, newError(CodeInvalidClient, "client_id is not registered")
	}
	if err != nil {
		return client{}, fmt.Errorf("load OAuth client: %w", err)
	}
	return client{name: row.Name, redirectURIs: row.RedirectUris}, nil
}

// parseRegistrationID returns uuid.Nil, which matches no row, for any other kind of clientID.
func parseRegistrationID(clientID string) uuid.UUID {
	id, err := uuid.Parse(clientID)
	if err != nil {
		return uuid.Nil
	}
	return id
}

// hasRedirectURI compares exactly, apart from the port of a loopback URI (RFC 8252).
func (c client) hasRedirectURI(redirectURI string) bool {
	return slices.ContainsFunc(c.redirectURIs, func(registered string) bool {
		return removeLoopbackPort(registered) == removeLoopbackPort(redirectURI)
	})
}

func removeLoopbackPort(redirectURI string) string {
	return loopbackPattern.ReplaceAllString(redirectURI, "${origin}${path}")
}

func isAllowedRedirectURI(redirectURI string) bool {
	return redirectURI == claudeRedirectURI || redirectURI == chatGPTRedirectURI ||
		chatGPTCallbackPattern.MatchString(redirectURI) || loopbackPattern.MatchString(redirectURI)
}

// getRedirectHost requires an allowed redirectURI.
func getRedirectHost(redirectURI string) string {
	return lo.Must(url.Parse(redirectURI)).Hostname()
}
