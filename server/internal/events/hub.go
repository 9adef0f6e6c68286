package events

import (
	"context"
	"log/slog"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"beres/server/internal/domain"
	"beres/server/internal/postgres"
)

const (
	subscriptionBufferSize = 16
	reconnectDelay         = time.Second
)

// Hub delivers published events to the subscribers on this replica.
type Hub struct {
	pool          *pgxpool.Pool
	mutex         sync.Mutex
	subscriptions map[string][]chan domain.EventType
}

// NewHub returns a Hub that delivers while Run is running.
func NewHub(pool *pgxpool.Pool) *Hub {
	return &Hub{pool: pool, subscriptions: map[string][]chan domain.EventType{}}
}

// Subscribe returns the events of userID. The channel closes when events may have been missed,
// so that the device reconnects and syncs.
func (h *Hub) Subscribe(userID uuid.UUID) (events <-chan domain.EventType, unsubscribe func()) {
	key := userID.String()
	subscription := make(chan domain.EventType, subscriptionBufferSize)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscriptions[key] = append(h.subscriptions[key], subscription)
	return subscription, func() { h.removeSubscription(key, subscription) }
}

// Run listens for events until ctx is done, reconnecting after a database failure.
func (h *Hub) Run(ctx context.Context) {
	defer h.closeSubscriptions()
	onListening := func() {}
	for {
		err := postgres.Listen(ctx, h.pool, channelName, onListening, h.deliverPayload)
		onListening = h.closeSubscriptions
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
			slog.WarnContext(ctx, "event listener reconnects", "error", err)
		}
	}
}

func (h *Hub) deliverPayload(payload string) {
	key, eventType, _ := strings.Cut(payload, " ")
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscription := range h.subscriptions[key] {
		select {
		case subscription <- domain.EventType(eventType):
		default: // The buffered events already make the device sync.
		}
	}
}

func (h *Hub) removeSubscription(key string, subscription chan domain.EventType) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscriptions[key] = slices.DeleteFunc(h.subscriptions[key], func(other chan domain.EventType) bool {
		return other == subscription
	})
	if len(h.subscriptions[key]) == 0 {
		delete(h.subscriptions, key)
	}
}

func (h *Hub) closeSubscriptions() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscriptions := range h.subscriptions {
		for _, subscription := range subscriptions {
			close(subscription)
		}
	}
	clear(h.subscriptions)
}
