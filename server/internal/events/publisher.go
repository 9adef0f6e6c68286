// Package events tells a user's devices to sync, across server replicas, through LISTEN/NOTIFY.
package events

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
)

const (
	channelName = "user_events"
	queueSize   = 10_000
	// NOTIFY takes a database-wide lock until its commit, so events are sent in batches and
	// outside the transactions that cause them.
	batchInterval = 10 * time.Millisecond
)

// Publisher sends events to every replica. An event is only a hint: a device that misses one
// gets the change at its next sync.
type Publisher struct {
	queries  *postgres.Queries
	payloads chan string
}

// NewPublisher returns a Publisher that sends while Run is running.
func NewPublisher(queries *postgres.Queries) *Publisher {
	return &Publisher{queries: queries, payloads: make(chan string, queueSize)}
}

// Publish queues an event for the devices of userID without blocking.
func (p *Publisher) Publish(userID uuid.UUID, eventType domain.EventType) {
	select {
	case p.payloads <- userID.String() + " " + string(eventType):
	default:
		slog.Warn("event queue is full", "queueSize", queueSize)
	}
}

// Run sends queued events until ctx is done.
func (p *Publisher) Run(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case payload := <-p.payloads:
			p.sendBatch(ctx, payload)
			time.Sleep(batchInterval)
		}
	}
}

func (p *Publisher) sendBatch(ctx context.Context, firstPayload string) {
	payloads := []string{firstPayload}
	for range len(p.payloads) {
		payloads = append(payloads, <-p.payloads)
	}
	err := p.queries.NotifyChannel(ctx, postgres.NotifyChannelParams{Channel: channelName, Payloads: lo.Uniq(payloads)})
	if err != nil && ctx.Err() == nil {
		slog.ErrorContext(ctx, "publish events", "eventCount", len(payloads), "error", err)
	}
}
