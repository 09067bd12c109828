// Package model holds the GORM models. A synced model marshals to its schema in openapi.yaml.
//
// Read synced models with GORM, and write them only through package store, which records the
// change for the account's devices.
package model

import (
	"time"

	"github.com/google/uuid"
)

// User is an account. Email is lower case, and AuthSubject is the Google `sub` claim.
type User struct {
	ID            uuid.UUID `gorm:"type:uuid"`
	Email         string
	EmailVerified bool
	AuthSubject   *string
	TimeZone      string
	CreatedAt     time.Time
}
