package event

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"billwren/internal/database"
)

const (
	subscriptionBufferSize = 256
	reconnectDelay         = time.Second
	// idleTimeout is how long the connection may be silent before it is pinged.
	idleTimeout = 30 * time.Second
	pingTimeout = 5 * time.Second
)

// Hub receives every published event on one connection and passes it to this replica's subscribers.
type Hub struct {
	databaseURL string
	logger      *slog.Logger
	connection  *pgx.Conn

	mutex sync.Mutex
	// subscriptions is indexed by business ID and by user ID.
	subscriptions map[uuid.UUID]map[*Subscription]struct{}
	isStopped     bool
}

// Subscription receives the events of some businesses and the access events of one user.
type Subscription struct {
	// Events is closed when an event may have been missed, so that the client reconnects and refetches.
	Events   <-chan Event
	events   chan Event
	keys     []uuid.UUID
	isClosed bool
}

// OpenHub starts listening, so that no event committed after it returns is missed. Call Run next.
func OpenHub(ctx context.Context, databaseURL string, logger *slog.Logger) (*Hub, error) {
	hub := &Hub{databaseURL: databaseURL, logger: logger, subscriptions: map[uuid.UUID]map[*Subscription]struct{}{}}
	if err := hub.connect(ctx); err != nil {
		return nil, err
	}
	return hub, nil
}

// Run delivers events until ctx ends, reconnecting when the connection fails. It then closes every subscription.
func (h *Hub) Run(ctx context.Context) {
	defer h.closeSubscriptions(true)
	for {
		err := h.receiveEvents(ctx)
		_ = h.connection.Close(context.WithoutCancel(ctx))
		for err != nil {
			if ctx.Err() != nil {
				return
			}
			h.logger.Warn("event listener is disconnected", "error", err)
			select {
			case <-ctx.Done():
			case <-time.After(reconnectDelay):
				err = h.connect(ctx)
			}
		}
		h.closeSubscriptions(false)
	}
}

// Subscribe returns a subscription, which the caller must pass to Unsubscribe.
func (h *Hub) Subscribe(userID uuid.UUID, businessIDs []uuid.UUID) *Subscription {
	events := make(chan Event, subscriptionBufferSize)
	subscription := &Subscription{Events: events, events: events, keys: append([]uuid.UUID{userID}, businessIDs...)}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, key := range subscription.keys {
		if h.subscriptions[key] == nil {
			h.subscriptions[key] = map[*Subscription]struct{}{}
		}
		h.subscriptions[key][subscription] = struct{}{}
	}
	if h.isStopped {
		h.removeSubscription(subscription)
	}
	return subscription
}

// Unsubscribe ends a subscription, if it is still open.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.removeSubscription(subscription)
}

func (h *Hub) connect(ctx context.Context) error {
	connection, err := database.Connect(ctx, h.databaseURL)
	if err != nil {
		return err
	}
	if _, err := connection.Exec(ctx, "LISTEN "+channelName); err != nil {
		return errors.Join(fmt.Errorf("listen on channel=%s: %w", channelName, err), connection.Close(ctx))
	}
	h.connection = connection
	return nil
}

// receiveEvents returns only with an error.
func (h *Hub) receiveEvents(ctx context.Context) error {
	for {
		waitContext, cancelWait := context.WithTimeout(ctx, idleTimeout)
		notification, err := h.connection.WaitForNotification(waitContext)
		cancelWait()
		if errors.Is(err, context.DeadlineExceeded) {
			pingContext, cancelPing := context.WithTimeout(ctx, pingTimeout)
			err = h.connection.Ping(pingContext)
			cancelPing()
		}
		if err != nil {
			return err
		}
		if notification != nil {
			h.deliverPayload(notification.Payload)
		}
	}
}

func (h *Hub) deliverPayload(payload string) {
	events, err := decodePayload(payload)
	if err != nil {
		h.logger.Error("event payload is malformed", "error", err)
		return
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, event := range events {
		key := event.BusinessID
		if event.Type == TypeAccess {
			key = event.ID
		}
		for subscription := range h.subscriptions[key] {
			select {
			case subscription.events <- event:
			default:
				h.removeSubscription(subscription)
			}
		}
	}
}

func (h *Hub) closeSubscriptions(isStopping bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isStopped = isStopping
	for _, subscriptions := range h.subscriptions {
		for subscription := range subscriptions {
			h.removeSubscription(subscription)
		}
	}
}

// removeSubscription requires the mutex.
func (h *Hub) removeSubscription(subscription *Subscription) {
	if subscription.isClosed {
		return
	}
	subscription.isClosed = true
	close(subscription.events)
	for _, key := range subscription.keys {
		delete(h.subscriptions[key], subscription)
		if len(h.subscriptions[key]) == 0 {
			delete(h.subscriptions, key)
		}
	}
}
