// Package standin replaces the clock, the mail server and the secrets for the dev server and tests.
package standin

import (
	"context"
	"encoding/base64"
	"fmt"
	"log/slog"
	"sync"
	"sync/atomic"
	"time"

	"beres/server/internal/domain"
)

// Mailbox logs and keeps sign-in codes in place of sending them.
type Mailbox struct {
	codes sync.Map
}

// SendSignInCode implements auth.CodeSender.
func (m *Mailbox) SendSignInCode(ctx context.Context, email, code string, _ domain.Locale) error {
	m.codes.Store(email, code)
	slog.WarnContext(ctx, "sign-in code", "email", email, "code", code)
	return nil
}

// GetLastCode returns the last code sent to email, or "".
func (m *Mailbox) GetLastCode(email string) string {
	value, _ := m.codes.Load(email)
	code, _ := value.(string)
	return code
}

// Clock runs at real speed from wherever it was last set.
type Clock struct {
	offset atomic.Int64
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load())).UTC()
}

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) {
	c.offset.Store(int64(time.Until(instant)))
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// BuildSecret returns a publicly known key in the form that the configuration expects.
func BuildSecret(name string) string {
	return base64.StdEncoding.EncodeToString(fmt.Appendf(nil, "%32.32s", "insecure "+name))
}

// BuildEnvironment returns a complete configuration with publicly known keys.
func BuildEnvironment(databaseURL, publicURL string) map[string]string {
	return map[string]string{
		"DATABASE_URL": databaseURL,
		"PUBLIC_URL":   publicURL,
		"MASTER_KEYS":  "1:" + BuildSecret("master key"),
		"LOOKUP_KEY":   BuildSecret("lookup key"),
		"SESSION_KEY":  BuildSecret("session key"),
		"SMTP_HOST":    "localhost",
		"SMTP_FROM":    "dev@beres.test",
	}
}
