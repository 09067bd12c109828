// Package live tells an account's connected devices, on every server instance, that they have
// changes to pull. A signal carries no data, so a lost one delays a change and never loses it.
package live

import (
	"context"
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// maxSocketsPerAccount bounds the session checks that one change causes on an instance.
const maxSocketsPerAccount = 50

// subscription holds at most one signal, so a burst of changes causes one pull.
type subscription chan struct{}

func (s subscription) signal() {
	select {
	case s <- struct{}{}:
	default:
	}
}

// Hub connects WebSockets to PostgreSQL's LISTEN and NOTIFY.
type Hub struct {
	db     *gorm.DB
	logger *slog.Logger
	// listening is closed after the first LISTEN.
	listening     chan struct{}
	markListening func()
	closed        chan struct{}

	mutex          sync.Mutex
	subscriptions  map[uuid.UUID]map[subscription]bool
	unpublishedIDs map[uuid.UUID]bool
	hasUnpublished subscription
}

// NewHub returns a Hub that signals nothing until Start.
func NewHub(db *gorm.DB, logger *slog.Logger) *Hub {
	listening := make(chan struct{})
	return &Hub{
		db: db, logger: logger, closed: make(chan struct{}),
		listening: listening, markListening: sync.OnceFunc(func() { close(listening) }),
		subscriptions:  map[uuid.UUID]map[subscription]bool{},
		unpublishedIDs: map[uuid.UUID]bool{},
		hasUnpublished: make(subscription, 1),
	}
}

// Start runs the Hub, which holds one pooled connection. The returned function stops it and makes
// its WebSockets close.
func (h *Hub) Start() (stop func()) {
	ctx, cancel := context.WithCancel(context.Background())
	var workers sync.WaitGroup
	workers.Go(func() { h.runListener(ctx) })
	workers.Go(func() { h.runPublisher(ctx) })
	return func() {
		close(h.closed)
		cancel()
		workers.Wait()
	}
}

func (h *Hub) subscribe(userID uuid.UUID) (created subscription, isAccepted bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if len(h.subscriptions[userID]) >= maxSocketsPerAccount {
		return nil, false
	}
	if h.subscriptions[userID] == nil {
		h.subscriptions[userID] = map[subscription]bool{}
	}
	created = make(subscription, 1)
	h.subscriptions[userID][created] = true
	return created, true
}

func (h *Hub) unsubscribe(userID uuid.UUID, ended subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.subscriptions[userID], ended)
	if len(h.subscriptions[userID]) == 0 {
		delete(h.subscriptions, userID)
	}
}

func (h *Hub) signalAccount(userID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscriber := range h.subscriptions[userID] {
		subscriber.signal()
	}
}

func (h *Hub) signalAllAccounts() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscribers := range h.subscriptions {
		for subscriber := range subscribers {
			subscriber.signal()
		}
	}
}
