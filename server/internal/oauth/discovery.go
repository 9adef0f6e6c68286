package oauth

import (
	"fmt"
	"strings"

	"github.com/modelcontextprotocol/go-sdk/oauthex"
)

// The paths that the discovery documents and the redirects name.
const (
	ResourcePath         = "/mcp"
	ResourceMetadataPath = "/.well-known/oauth-protected-resource"
	ServerMetadataPath   = "/.well-known/oauth-authorization-server"
	RegistrationPath     = "/oauth/register"
	AuthorizationPath    = "/oauth/authorize"
	RequestPathPrefix    = "/oauth/requests/"
	TokenPath            = "/oauth/token"
)

const (
	responseTypeCode      = "code"
	challengeMethodS256   = "S256"
	authMethodNone        = "none"
	grantTypeCode         = "authorization_code"
	grantTypeRefreshToken = "refresh_token"
)

// GetResourceMetadata returns the document of RFC 9728.
func (s *Service) GetResourceMetadata() oauthex.ProtectedResourceMetadata {
	return oauthex.ProtectedResourceMetadata{
		Resource:               s.resource,
		ResourceName:           "Beres",
		AuthorizationServers:   []string{s.issuer},
		ScopesSupported:        supportedScopes,
		BearerMethodsSupported: []string{"header"},
	}
}

// GetServerMetadata returns the document of RFC 8414. oauthex.AuthServerMeta would add an empty jwks_uri.
func (s *Service) GetServerMetadata() map[string]any {
	return map[string]any{
		"issuer":                                s.issuer,
		"authorization_endpoint":                s.issuer + AuthorizationPath,
		"token_endpoint":                        s.issuer + TokenPath,
		"registration_endpoint":                 s.issuer + RegistrationPath,
		"scopes_supported":                      append([]string{"offline_access"}, supportedScopes...),
		"response_types_supported":              []string{responseTypeCode},
		"grant_types_supported":                 []string{grantTypeCode, grantTypeRefreshToken},
		"code_challenge_methods_supported":      []string{challengeMethodS256},
		"token_endpoint_auth_methods_supported": []string{authMethodNone},
		"client_id_metadata_document_supported": true,

		"authorization_response_iss_parameter_supported": true,
	}
}

// BuildChallenge returns a WWW-Authenticate value. errorCode is empty for a request with no token.
func (s *Service) BuildChallenge(errorCode string) string {
	challenge := fmt.Sprintf("Bearer resource_metadata=%q, scope=%q",
		s.issuer+ResourceMetadataPath+ResourcePath, strings.Join(supportedScopes, " "))
	if errorCode != "" {
		challenge += fmt.Sprintf(", error=%q", errorCode)
	}
	return challenge
}

// checkResource accepts an empty resource, which clients of MCP revision 2025-03-26 send.
func (s *Service) checkResource(resource string) *Error {
	if resource != "" && !strings.EqualFold(strings.TrimSuffix(resource, "/"), s.resource) {
		return newError(CodeInvalidTarget, "resource must be %s", s.resource)
	}
	return nil
}
