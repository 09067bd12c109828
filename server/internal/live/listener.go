package live

import (
	"context"
	"database/sql/driver"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"

	"tappet/server/internal/store"
)

const reconnectDelay = time.Second

// runListener listens until ctx ends, and reconnects after every failure.
func (h *Hub) runListener(ctx context.Context) {
	for {
		err := h.listen(ctx)
		if ctx.Err() != nil {
			return
		}
		h.logger.Warn("LISTEN connection failed", "error", err)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

func (h *Hub) listen(ctx context.Context) error {
	pool, err := h.db.DB()
	if err != nil {
		return err
	}
	connection, err := pool.Conn(ctx)
	if err != nil {
		return err
	}
	return connection.Raw(func(driverConnection any) error {
		// ErrBadConn closes the connection, which must not return to the pool while it listens.
		return errors.Join(h.receiveNotifications(ctx, driverConnection.(*stdlib.Conn).Conn()), driver.ErrBadConn)
	})
}

func (h *Hub) receiveNotifications(ctx context.Context, connection *pgx.Conn) error {
	if _, err := connection.Exec(ctx, "LISTEN "+store.NotificationChannel); err != nil {
		return err
	}
	// PostgreSQL does not keep the notifications that were sent while no connection listened.
	h.signalAllAccounts()
	h.markListening()
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		if userID, err := uuid.Parse(notification.Payload); err == nil {
			h.signalAccount(userID)
		}
	}
}
