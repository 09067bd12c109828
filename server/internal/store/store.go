// Package store is the only writer of synced records. It gives every write the account's next
// change number, and implements the push and pull of the sync protocol.
package store

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tappet/server/internal/api"
	"tappet/server/internal/apperror"
	"tappet/server/internal/model"
)

// NotificationChannel is the LISTEN/NOTIFY channel. Each payload is the id of a changed account.
const NotificationChannel = "account_changed"

// MaxRecordCount is the limit on an account's records, tombstones excluded.
const MaxRecordCount = 50_000

// Errors that a client may see.
var (
	// errAccountMissing makes the client retry, so that authentication tells a deletion from a restore.
	errAccountMissing = apperror.New(api.ErrorCodeServiceUnavailable, "the account was removed during the request")
	// ErrIDUnavailable means that an id belongs to another account, another entity or a tombstone.
	ErrIDUnavailable      = apperror.NewNotFound("record")
	ErrRecordLimitReached = apperror.NewLimitExceeded(api.ErrorCodeRecordLimitReached, MaxRecordCount,
		fmt.Sprintf("an account holds at most %d records", MaxRecordCount))
)

// UpdateAccount runs update in a transaction that holds the account's write lock, so no push
// changes a record between the reads of update and its calls of Save. Keep update short.
func UpdateAccount(ctx context.Context, db *gorm.DB, userID uuid.UUID, update func(tx *gorm.DB) error) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockAccount(tx, userID); err != nil {
			return err
		}
		return update(tx)
	})
}

func lockAccount(tx *gorm.DB, userID uuid.UUID) error {
	result := tx.Exec("SELECT FROM users WHERE id = ? FOR NO KEY UPDATE", userID)
	if result.Error == nil && result.RowsAffected == 0 {
		return errAccountMissing
	}
	return result.Error
}

// Save creates or replaces record inside the transaction tx, and notifies the account's devices
// at commit. It neither validates record nor sets UpdatedAt; see model.Record.MarkUpdated.
func Save(tx *gorm.DB, record model.Synced) error {
	common, target := record.GetRecord(), getEntityOf(record)
	if err := lockAccount(tx, common.UserID); err != nil {
		return err
	}
	writer := newAccountWriter(tx, common.UserID, true)
	if err := writer.load(nil, model.UUIDs{common.ID}); err != nil {
		return err
	}
	stored, exists := writer.latest[common.ID]
	switch {
	case writer.isIDTaken(common.ID, target.name) || stored.IsDeleted:
		return ErrIDUnavailable
	case !exists && writer.recordCount >= MaxRecordCount:
		return ErrRecordLimitReached
	case !exists:
		writer.recordCount++
	}
	if err := writer.saveRecords(target, record); err != nil {
		return err
	}
	if err := writer.writeChanges(); err != nil {
		return err
	}
	return NotifyAccount(tx, common.UserID)
}

// NotifyAccount makes the account's live connections check their sessions and signal a change.
// Call it after ending a session or deleting the account. In a transaction it acts at commit.
func NotifyAccount(db *gorm.DB, userID uuid.UUID) error {
	return NotifyAccounts(db, model.UUIDs{userID})
}

// NotifyAccounts is NotifyAccount for many accounts in one statement.
func NotifyAccounts(db *gorm.DB, userIDs model.UUIDs) error {
	return db.Exec("SELECT pg_notify(?, id::text) FROM unnest(?::uuid[]) AS id", NotificationChannel, userIDs).Error
}

// CreateUser inserts user and its default preferences inside the transaction tx.
func CreateUser(tx *gorm.DB, user *model.User, unit api.DistanceUnit, currency string) error {
	if err := tx.Create(user).Error; err != nil {
		return err
	}
	soonDistance := 500
	if unit == api.DistanceUnitKm {
		soonDistance = 800
	}
	return Save(tx, &model.ReminderPrefs{
		Record:           model.NewRecord(user.ID, user.ID, user.CreatedAt),
		Email:            true,
		SoonDistance:     soonDistance,
		SoonDistanceUnit: string(unit),
		SoonDays:         30,
		OdoCheckDays:     14,
		BatteryCheckDays: 30,
		UnitDefault:      string(unit),
		CurrencyDefault:  currency,
	})
}
