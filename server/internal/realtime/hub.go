// Package realtime relays PostgreSQL notifications to WebSocket clients.
package realtime

import (
	"sync"

	"github.com/google/uuid"

	"brackish/server/internal/domain"
)

var errNotListening = &domain.Error{Code: domain.CodeUnavailable, Message: "the LISTEN connection to the database is down"}

// subscription is one client's interest in one farm. Its signals coalesce, so a slow client
// never blocks the hub.
type subscription struct {
	userID uuid.UUID
	// revisions holds the latest revision that has not been sent.
	revisions chan int64
	// accessChanges signals that the session or membership may have ended.
	accessChanges chan struct{}
	// closed is closed when notifications may have been missed.
	closed chan struct{}
}

// Hub holds this instance's subscriptions.
type Hub struct {
	mutex       sync.Mutex
	isListening bool
	// farmIDs maps each subscription to its farm.
	farmIDs map[*subscription]uuid.UUID
}

// NewHub returns a hub that refuses clients until a Listener is connected.
func NewHub() *Hub {
	return &Hub{farmIDs: map[*subscription]uuid.UUID{}}
}

func (h *Hub) subscribe(caller domain.Caller) (*subscription, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isListening {
		return nil, errNotListening
	}
	subscriber := &subscription{
		userID:        caller.UserID,
		revisions:     make(chan int64, 1),
		accessChanges: make(chan struct{}, 1),
		closed:        make(chan struct{}),
	}
	h.farmIDs[subscriber] = caller.FarmID
	return subscriber, nil
}

func (h *Hub) unsubscribe(subscriber *subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.farmIDs, subscriber)
}

// setListening closes every subscription when listening stops, so that clients reconnect and sync.
func (h *Hub) setListening(isListening bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = isListening
	if isListening {
		return
	}
	for subscriber := range h.farmIDs {
		close(subscriber.closed)
	}
	clear(h.farmIDs)
}

func (h *Hub) publishRevision(farmID uuid.UUID, revision int64) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscriber, subscribedFarmID := range h.farmIDs {
		if subscribedFarmID != farmID {
			continue
		}
		select {
		case <-subscriber.revisions:
		default:
		}
		subscriber.revisions <- revision
	}
}

func (h *Hub) publishAccessChange(userOrFarmID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscriber, farmID := range h.farmIDs {
		if subscriber.userID != userOrFarmID && farmID != userOrFarmID {
			continue
		}
		select {
		case subscriber.accessChanges <- struct{}{}:
		default:
		}
	}
}
