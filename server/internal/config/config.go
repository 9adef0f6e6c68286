// Package config reads and validates the server's environment.
package config

import (
	"errors"
	"fmt"
	"net/url"
	"strconv"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/go-playground/validator/v10"

	"beres/server/internal/encryption"
	"beres/server/internal/llm"
	"beres/server/internal/mail"
)

// Config is described variable by variable in docs/deployment.md.
type Config struct {
	ListenAddress          string            `env:"LISTEN_ADDRESS" envDefault:":8080"`
	PublicURL              string            `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies         []string          `env:"TRUSTED_PROXIES"`
	DatabaseURL            string            `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int32             `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16" validate:"min=2"`
	MasterKeys             MasterKeys        `env:"MASTER_KEYS,notEmpty"`
	MasterKeyVersion       int               `env:"MASTER_KEY_VERSION" envDefault:"1"`
	LookupKey              encryption.Secret `env:"LOOKUP_KEY,notEmpty"`
	SessionKey             encryption.Secret `env:"SESSION_KEY,notEmpty"`
	SMTP                   mail.Config       `envPrefix:"SMTP_"`
	Providers              llm.Config
}

// MasterKeys holds the master keys by version.
type MasterKeys map[int]encryption.Secret

// UnmarshalText reads comma-separated VERSION:BASE64 pairs.
func (k *MasterKeys) UnmarshalText(text []byte) error {
	*k = MasterKeys{}
	for index, pair := range strings.Split(string(text), ",") {
		versionText, secretText, _ := strings.Cut(strings.TrimSpace(pair), ":")
		var secret encryption.Secret
		version, err := strconv.Atoi(versionText)
		if err != nil || secret.UnmarshalText([]byte(secretText)) != nil {
			return fmt.Errorf("entry %d must be VERSION:KEY, with a 32-byte KEY in base64", index+1)
		}
		(*k)[version] = secret
	}
	return nil
}

// Parse reads a Config from environment.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	config.PublicURL = strings.TrimSuffix(config.PublicURL, "/")
	return config, validator.New().Struct(config)
}

// ParseProduction is Parse for a server that is reachable from the internet.
func ParseProduction(environment map[string]string) (Config, error) {
	config, err := Parse(environment)
	if err != nil {
		return Config{}, err
	}
	if publicURL, err := url.Parse(config.PublicURL); err != nil || config.PublicURL != "https://"+publicURL.Host {
		return Config{}, fmt.Errorf("PUBLIC_URL %q must be an https origin with no path", config.PublicURL)
	}
	if len(config.TrustedProxies) == 0 {
		return Config{}, errors.New("TRUSTED_PROXIES must name the TLS proxy, or all users would share its rate limits")
	}
	return config, nil
}
