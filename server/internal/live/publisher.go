package live

import (
	"context"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"tappet/server/internal/store"
)

const (
	// publishInterval is the minimum time between two NOTIFY statements of one instance.
	publishInterval = 20 * time.Millisecond
	notifyTimeout   = 5 * time.Second
)

// Publish signals the account's devices after a commit, without waiting. PostgreSQL takes one
// global lock for a commit that notifies, so the signals of concurrent pushes share a statement.
func (h *Hub) Publish(userID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.unpublishedIDs[userID] = true
	h.hasUnpublished.signal()
}

// runPublisher publishes until ctx ends, and then once more for the last pushes.
func (h *Hub) runPublisher(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			_ = h.notifyUnpublished(context.WithoutCancel(ctx))
			return
		case <-h.hasUnpublished:
		}
		if err := h.notifyUnpublished(context.WithoutCancel(ctx)); err != nil {
			h.logger.Warn("NOTIFY failed", "error", err)
			time.Sleep(reconnectDelay)
		}
		time.Sleep(publishInterval)
	}
}

// notifyUnpublished keeps the accounts for the next attempt if it fails.
func (h *Hub) notifyUnpublished(ctx context.Context) error {
	userIDs := h.takeUnpublishedIDs()
	if len(userIDs) == 0 {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, notifyTimeout)
	defer cancel()
	err := store.NotifyAccounts(h.db.WithContext(ctx), userIDs)
	if err != nil {
		for _, userID := range userIDs {
			h.Publish(userID)
		}
	}
	return err
}

func (h *Hub) takeUnpublishedIDs() []uuid.UUID {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userIDs := slices.Collect(maps.Keys(h.unpublishedIDs))
	clear(h.unpublishedIDs)
	return userIDs
}
