// Package sharing manages share links and builds the history that their viewers see.
package sharing

import (
	"context"
	"crypto/rand"
	"encoding/hex"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tappet/server/internal/api"
	"tappet/server/internal/apperror"
	"tappet/server/internal/model"
	"tappet/server/internal/store"
)

const tokenByteCount = 16

// CreateLink creates the link request.ID for a bike of userID, or returns it if it exists.
func CreateLink(
	ctx context.Context,
	db *gorm.DB,
	userID, bikeID uuid.UUID,
	request api.ShareLinkRequest,
	now time.Time,
) (model.ShareLink, error) {
	if request.ID == uuid.Nil {
		return model.ShareLink{}, apperror.NewInvalidField("id", "id must be a UUID")
	}
	var link model.ShareLink
	err := store.UpdateAccount(ctx, db, userID, func(tx *gorm.DB) (err error) {
		if _, err := store.FindRecord[model.Bike](tx, userID, bikeID); err != nil {
			return err
		}
		link, err = store.FindRecord[model.ShareLink](tx, userID, request.ID)
		if err == nil && link.BikeID != bikeID {
			return store.ErrIDUnavailable
		}
		if !errors.Is(err, store.ErrIDUnavailable) {
			return err
		}
		link = model.ShareLink{
			Record:    model.NewRecord(request.ID, userID, now),
			BikeID:    bikeID,
			Token:     generateToken(),
			HideCosts: request.HideCosts,
			Active:    true,
		}
		return store.Save(tx, &link)
	})
	return link, err
}

// RevokeLink deactivates a link of userID permanently. A second call changes nothing.
func RevokeLink(ctx context.Context, db *gorm.DB, userID, linkID uuid.UUID, now time.Time) (model.ShareLink, error) {
	var link model.ShareLink
	err := store.UpdateAccount(ctx, db, userID, func(tx *gorm.DB) (err error) {
		link, err = store.FindRecord[model.ShareLink](tx, userID, linkID)
		if err != nil || !link.Active {
			return err
		}
		link.Active = false
		link.RevokedAt = new(model.NewTimestamp(now))
		link.MarkUpdated(now)
		return store.Save(tx, &link)
	})
	return link, err
}

// generateToken uses hexadecimal, since a messaging app can cut punctuation off the end of a URL.
func generateToken() string {
	token := make([]byte, tokenByteCount)
	_, _ = rand.Read(token) // It never returns an error.
	return hex.EncodeToString(token)
}
