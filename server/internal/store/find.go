package store

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// FindRecord returns the record id of userID. It returns ErrIDUnavailable, a 404, alike for an
// unknown id and for another account's.
func FindRecord[T any](db *gorm.DB, userID, id uuid.UUID) (T, error) {
	var record T
	err := db.Take(&record, "user_id = ? AND id = ?", userID, id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		err = ErrIDUnavailable
	}
	return record, err
}
