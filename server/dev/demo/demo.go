// Package demo creates a development account with a filled garage, dated relative to today.
package demo

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tappet/server/internal/auth"
	"tappet/server/internal/model"
	"tappet/server/internal/store"
)

// Email is the address of the demo account.
const Email = "demo@tappet.test"

// CreateAccountIfAbsent leaves an existing demo account alone. Deleting it in the app and
// restarting the server therefore resets the garage.
func CreateAccountIfAbsent(ctx context.Context, db *gorm.DB, accounts *auth.Service, now time.Time) error {
	err := db.WithContext(ctx).Take(&model.User{}, "email = ?", Email).Error
	if !errors.Is(err, gorm.ErrRecordNotFound) {
		return err
	}
	signIn, err := accounts.SignInVerified(ctx, auth.VerifiedAccount{Email: Email})
	if err != nil {
		return fmt.Errorf("create demo account: %w", err)
	}
	if err := pushGarage(ctx, db, signIn.User.ID, now); err != nil {
		return errors.Join(fmt.Errorf("push demo garage: %w", err), accounts.DeleteUser(ctx, signIn.User.ID))
	}
	return nil
}

// pushGarage uses the sync protocol, so the records pass the same validation as a device's.
func pushGarage(ctx context.Context, db *gorm.DB, userID uuid.UUID, now time.Time) error {
	body, err := json.Marshal(map[string]any{"changes": buildGarage(now)})
	if err != nil {
		return err
	}
	var request store.PushRequest
	if err := json.Unmarshal(body, &request); err != nil {
		return err
	}
	response, err := store.Push(ctx, db, userID, request, now)
	if err != nil {
		return err
	}
	for _, result := range response.Results {
		if result.Error != nil {
			return fmt.Errorf("record %s was rejected: %s", result.ID, result.Error.Message)
		}
	}
	return nil
}
