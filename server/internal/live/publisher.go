package live

import (
	"context"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"tappet/server/internal/store"
)

// publishInterval is the minimum time between two NOTIFY statements of one instance.
const publishInterval = 20 * time.Millisecond

// Publish signals the account's devices after a commit, without waiting. PostgreSQL takes one
// global lock for a commit that notifies, so the signals of concurrent pushes share a statement.
func (h *Hub) Publish(userID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.unpublishedIDs[userID] = true
	h.hasUnpublished.signal()
}

func (h *Hub) runPublisher(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-h.hasUnpublished:
		}
		delay := publishInterval
		userIDs := h.takeUnpublishedIDs()
		if err := store.NotifyAccounts(h.db.WithContext(ctx), userIDs); err != nil && ctx.Err() == nil {
			h.logger.Warn("NOTIFY failed", "error", err)
			delay = reconnectDelay
			for _, userID := range userIDs {
				h.Publish(userID)
			}
		}
		time.Sleep(delay)
	}
}

func (h *Hub) takeUnpublishedIDs() []uuid.UUID {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userIDs := slices.Collect(maps.Keys(h.unpublishedIDs))
	clear(h.unpublishedIDs)
	return userIDs
}
