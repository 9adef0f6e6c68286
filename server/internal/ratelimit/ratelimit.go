// Package ratelimit counts requests in PostgreSQL, so that a limit holds across replicas.
package ratelimit

import (
	"context"
	"fmt"
	"net/netip"
	"time"

	"beres/server/internal/domain"
	"beres/server/internal/encryption"
	"beres/server/internal/postgres"
)

// One IPv6 subscriber holds a whole /64 network.
const ipv6SubscriberBits = 64

// Limit allows MaxCount requests for each subject in a fixed Window.
type Limit struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

// Limiter enforces limits. It stores subjects only as HMACs.
type Limiter struct {
	queries *postgres.Queries
	keyring *encryption.Keyring
	now     func() time.Time
}

// NewLimiter returns a Limiter.
func NewLimiter(queries *postgres.Queries, keyring *encryption.Keyring, now func() time.Time) *Limiter {
	return &Limiter{queries: queries, keyring: keyring, now: now}
}

// CountRequest returns ErrorCodeRateLimited once subject has exceeded limit.
func (l *Limiter) CountRequest(ctx context.Context, limit Limit, subject string) error {
	now := l.now()
	requestCount, err := l.queries.CountRequest(ctx, postgres.CountRequestParams{
		KeyHash: l.keyring.HashLookup("rate limit", limit.Name, subject), Now: now, ExpiresAt: now.Add(limit.Window),
	})
	if err != nil {
		return fmt.Errorf("count request for limit %q: %w", limit.Name, err)
	}
	if requestCount > limit.MaxCount {
		return domain.Errorf(domain.ErrorCodeRateLimited, "%s: more than %d requests in %s", limit.Name, limit.MaxCount, limit.Window)
	}
	return nil
}

// CountAddressRequest is CountRequest with a client's IP address as the subject.
func (l *Limiter) CountAddressRequest(ctx context.Context, limit Limit, clientIP string) error {
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		clientIP = netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return l.CountRequest(ctx, limit, clientIP)
}

// DeleteExpiredCounters removes the counters whose window has ended.
func (l *Limiter) DeleteExpiredCounters(ctx context.Context) error {
	return l.queries.DeleteExpiredRateLimits(ctx, l.now())
}
