package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"beres/server/dev/standin"
	"beres/server/internal/config"
)

func parseWith(name, value string) (config.Config, error) {
	environment := standin.BuildEnvironment("postgres://localhost/beres", "https://beres.example.com")
	environment["TRUSTED_PROXIES"] = "127.0.0.1"
	environment[name] = value
	return config.ParseProduction(environment)
}

func TestMissingVariableIsNamed(t *testing.T) {
	for _, name := range []string{"DATABASE_URL", "PUBLIC_URL", "TRUSTED_PROXIES", "MASTER_KEYS", "LOOKUP_KEY", "SESSION_KEY", "SMTP_HOST", "SMTP_FROM"} {
		_, err := parseWith(name, "")
		assert.ErrorContains(t, err, name)
	}
}

func TestPublicURLMustBeHTTPSOrigin(t *testing.T) {
	for _, publicURL := range []string{"http://beres.example.com", "https://beres.example.com/api", "beres.example.com"} {
		_, err := parseWith("PUBLIC_URL", publicURL)
		assert.ErrorContains(t, err, "https origin", publicURL)
	}
}

func TestShortSecretIsRefused(t *testing.T) {
	_, err := parseWith("SESSION_KEY", "c2hvcnQ=")

	assert.ErrorContains(t, err, "32 bytes")
}

func TestMasterKeysAreReadByVersion(t *testing.T) {
	actual, err := parseWith("MASTER_KEYS", "1:"+standin.BuildSecret("old")+", 2:"+standin.BuildSecret("new"))

	require.NoError(t, err)
	require.Len(t, actual.MasterKeys, 2)
	assert.NotEqual(t, actual.MasterKeys[1], actual.MasterKeys[2])
}
